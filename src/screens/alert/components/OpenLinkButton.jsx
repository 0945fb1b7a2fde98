import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { LIMITED_FONT_SCALE, SHADOW } from '../../../constants/designTokens';
import { ICON_BY_LINK_KIND } from '../../../constants/iconMaps';
import { describeLink } from '../../../domain/links/description';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';

export function OpenLinkButton({ url, onPress }) {
  const { t } = useTranslation();
  const { kind, label, host } = describeLink(url);
  const isCompact = useIsCompactLayout();
  const destination = label === host || isCompact ? host : t('alert.labelAndHost', { label, host });
  const textProps = {
    color: 'alertMiddle',
    numberOfLines: 1,
    maxFontSizeMultiplier: LIMITED_FONT_SCALE,
  };
  return (
    <PressableSurface
      accessibilityLabel={t('alert.openHost', { host: destination })}
      onPress={onPress}
      className="min-h-20 flex-row items-center justify-center gap-3 rounded-full bg-white px-8"
      style={SHADOW.floating}
    >
      <Icon icon={ICON_BY_LINK_KIND[kind]} size={26} color="alertMiddle" />
      <View className="shrink">
        <AppText size="time" weight="bold" {...textProps}>
          {t('alert.open')}
        </AppText>
        {/* A long `host` is truncated at its start, to keep its domain visible. */}
        <AppText size="label" weight="medium" ellipsizeMode="head" {...textProps}>
          {destination}
        </AppText>
      </View>
    </PressableSurface>
  );
}
