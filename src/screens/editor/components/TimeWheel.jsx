import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { padTwoDigits } from '../../../utils/timeFormat';
import { WheelColumn } from './WheelColumn';

function createOption(text, spokenText = text) {
  return { text, spokenText };
}

function createPaddedOptions(length) {
  return Array.from({ length }, (_, value) => createOption(padTwoDigits(value), String(value)));
}

// The column has all 24 hours on a 12-hour clock too, so that passing 12 changes AM to PM.
function createTwelveHourOptions(periodOptions) {
  return periodOptions.flatMap(period =>
    Array.from({ length: 12 }, (_, hour) => String(hour || 12)).map(text =>
      createOption(text, `${text} ${period.text}`),
    ),
  );
}

/** `onChange` receives `{ hour }` (0 to 23) or `{ minute }`. */
export function TimeWheel({ hour, minute, onChange }) {
  const { t } = useTranslation();
  const { uses24HourClock } = useTimeFormat();
  const options = useMemo(() => {
    const periods = [createOption(t('common.am')), createOption(t('common.pm'))];
    const hours = uses24HourClock ? createPaddedOptions(24) : createTwelveHourOptions(periods);
    return { periods, hours, minutes: createPaddedOptions(60) };
  }, [t, uses24HourClock]);
  const changeHour = useCallback(index => onChange({ hour: index }), [onChange]);
  const changeMinute = useCallback(index => onChange({ minute: index }), [onChange]);

  return (
    <View className="flex-row items-center justify-center">
      <View className="absolute inset-x-0 top-12 h-12 rounded-segment bg-primary-tint" />
      <WheelColumn
        isLooping
        label={t('editor.wheel.hour')}
        options={options.hours}
        selectedIndex={hour}
        onChange={changeHour}
      />
      <AppText aria-hidden allowFontScaling={false} size="display" weight="bold" className="pb-1">
        :
      </AppText>
      <WheelColumn
        isLooping
        label={t('editor.wheel.minute')}
        options={options.minutes}
        selectedIndex={minute}
        onChange={changeMinute}
      />
      {!uses24HourClock && (
        <WheelColumn
          label={t('editor.wheel.period')}
          options={options.periods}
          selectedIndex={Math.floor(hour / 12)}
          onChange={index => changeHour(index * 12 + (hour % 12))}
        />
      )}
    </View>
  );
}
