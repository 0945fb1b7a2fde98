import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableSurface } from '../../../components/PressableSurface';
import { LIMITED_FONT_SCALE } from '../../../constants/designTokens';

export function AlertTopBar({ position, total, onShowNext, onMinimize }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center justify-between px-5">
      <View className="w-10.5">
        {onMinimize && (
          <IconButton
            icon={faChevronDown}
            variant="onDark"
            accessibilityLabel={t('alert.minimize')}
            onPress={onMinimize}
          />
        )}
      </View>
      {total > 1 && (
        <PressableSurface
          accessibilityLabel={t('alert.showNext', { position, total })}
          hitSlop={4}
          onPress={onShowNext}
          className="min-h-10 flex-row items-center gap-2 rounded-full bg-highlight px-4"
        >
          <AppText
            size="label"
            weight="bold"
            color="white"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {t('alert.position', { position, total })}
          </AppText>
          <Icon icon={faChevronRight} size={11} color="white" />
        </PressableSurface>
      )}
      <View className="w-10.5" />
    </View>
  );
}
