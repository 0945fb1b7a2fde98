import { View } from 'react-native';
import { LIMITED_FONT_SCALE } from '../constants/designTokens';
import { useConventions } from '../context/ConventionsContext';
import { useTimeFormat } from '../context/TimeFormatContext';
import { AppText } from './AppText';

const PERIOD_SIZE_BY_SIZE = { headline: 'caption', hero: 'body', clock: 'time' };

/** A time of day with a smaller AM or PM. */
export function ClockTime({ timestamp, size, color = 'text', periodColor = color }) {
  const { digits, period } = useTimeFormat().formatClockParts(timestamp);
  const rowClass = useConventions().isPeriodFirst ? 'flex-row-reverse justify-end' : 'flex-row';
  return (
    <View className={`${rowClass} items-baseline ${size === 'headline' ? 'gap-0.5' : 'gap-1'}`}>
      <AppText isTight size={size} weight="bold" color={color}>
        {digits}
      </AppText>
      {period && (
        <AppText
          size={PERIOD_SIZE_BY_SIZE[size]}
          weight="bold"
          color={periodColor}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {period}
        </AppText>
      )}
    </View>
  );
}
