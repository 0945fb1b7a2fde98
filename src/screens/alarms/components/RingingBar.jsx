import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TouchDelay } from '../../../components/TouchDelay';
import { LIMITED_FONT_SCALE, SHADOW } from '../../../constants/designTokens';
import { OpenButton, StopButton } from './AlarmActionButtons';

const TEXT_PROPS = { color: 'white', numberOfLines: 1, maxFontSizeMultiplier: LIMITED_FONT_SCALE };
const BUTTON_PROPS = { size: 'small', icon: undefined, maxFontScale: LIMITED_FONT_SCALE };

/** Open and Stop for a ringing `alarm` whose card is not on screen. It ignores the first touches. */
export function RingingBar({ alarm, className }) {
  const { t } = useTranslation();
  return (
    <View className={`rounded-card bg-danger ${className}`} style={SHADOW.floating}>
      <TouchDelay key={alarm.id} className="flex-row items-center gap-2 px-4 py-3">
        <View className="flex-1">
          <AppText size="caption" weight="medium" {...TEXT_PROPS}>
            {t('alarms.countdown.ringing')}
          </AppText>
          <AppText weight="bold" {...TEXT_PROPS}>
            {alarm.title}
          </AppText>
        </View>
        <OpenButton alarm={alarm} variant="whiteOnDanger" {...BUTTON_PROPS} />
        <StopButton alarm={alarm} {...BUTTON_PROPS} />
      </TouchDelay>
    </View>
  );
}
