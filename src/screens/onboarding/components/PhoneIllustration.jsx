import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BrandMark } from '../../../components/BrandMark';
import { GradientFill } from '../../../components/GradientFill';
import { SHADOW } from '../../../constants/designTokens';

const SCREEN_COLORS = ['alertTop', 'alertMiddle', 'alertBottom'];
const FRAME_STYLE = { width: 152, height: 268, ...SHADOW.floating };

function Caption({ color = 'white', ...textProps }) {
  return (
    <AppText size="label" weight="bold" color={color} allowFontScaling={false} {...textProps} />
  );
}

function FullScreenAlert() {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center pt-4">
      <BrandMark size={36} color="white" dotColor="accent" />
      <Caption size="hero" className="pt-1">
        {t('onboarding.illustration.time')}
      </Caption>
      <Caption>{t('onboarding.illustration.title')}</Caption>
      <View className="mt-auto items-center self-stretch rounded-full bg-white py-2.5">
        <Caption color="alertMiddle">{t('alert.open')}</Caption>
      </View>
      <View className="mt-2 items-center self-stretch rounded-full bg-shade py-2">
        <Caption>{t('alert.stop')}</Caption>
      </View>
    </View>
  );
}

function NotificationAlert() {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center pt-6">
      <Caption size="hero">{t('onboarding.illustration.time')}</Caption>
      <View className="mt-6 flex-row items-center gap-1 self-stretch rounded-segment bg-white px-1.5 py-2">
        <BrandMark size={20} color="alertMiddle" />
        <View>
          <Caption size="caption" color="alertMiddle">
            {t('onboarding.illustration.title')}
          </Caption>
          <Caption size="caption" weight="regular" color="alertMiddle">
            {t('common.appName')}
          </Caption>
        </View>
      </View>
    </View>
  );
}

/** A drawing of the alert that this phone is able to show. */
export function PhoneIllustration({ showsFullScreen }) {
  return (
    <View className="rounded-sheet border border-alert-bottom bg-alert-top p-1" style={FRAME_STYLE}>
      <View className="flex-1 overflow-hidden rounded-card bg-alert-middle">
        <GradientFill colors={SCREEN_COLORS} />
        <View className="flex-1 px-2.5 pb-4 pt-2">
          <View className="h-2.5 w-11 self-center rounded-full bg-highlight" />
          {showsFullScreen ? <FullScreenAlert /> : <NotificationAlert />}
        </View>
      </View>
    </View>
  );
}
