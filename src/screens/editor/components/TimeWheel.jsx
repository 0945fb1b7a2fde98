import { faKeyboard } from '@fortawesome/free-solid-svg-icons/faKeyboard';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { useConventions } from '../../../context/ConventionsContext';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { padTwoDigits } from '../../../utils/timeFormat';
import { useTimeTyping } from '../useTimeTyping';
import { WHEEL_ROW_HEIGHT } from '../useWheelScroll';
import { TimeInput } from './TimeInput';
import { WheelColumn } from './WheelColumn';

const WHEEL_STYLE = { height: 3 * WHEEL_ROW_HEIGHT };
// Hours are left of minutes in a right-to-left language too.
const DIGITS_STYLE = { direction: 'ltr' };
const BAND_STYLE = { top: WHEEL_ROW_HEIGHT, height: WHEEL_ROW_HEIGHT };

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

/** `onChange` receives `hour` (0 to 23), `minute` or both. A tap on the digits starts typing. */
export function TimeWheel({ hour, minute, inputRef, onChange }) {
  const { t } = useTranslation();
  const { uses24HourClock } = useTimeFormat();
  const rowClass = useConventions().isPeriodFirst ? 'flex-row-reverse' : 'flex-row';
  const options = useMemo(() => {
    const periods = [createOption(t('common.am')), createOption(t('common.pm'))];
    const hours = uses24HourClock ? createPaddedOptions(24) : createTwelveHourOptions(periods);
    return { periods, hours, minutes: createPaddedOptions(60) };
  }, [t, uses24HourClock]);
  const { isTyping, wheelClock, startTyping, endTyping, setClocks } = useTimeTyping(hour, minute);
  const changeHour = useCallback(index => onChange({ hour: index }), [onChange]);
  const changeMinute = useCallback(index => onChange({ minute: index }), [onChange]);

  function changePeriod(index) {
    const setPeriod = clock => ({ ...clock, hour: index * 12 + (clock.hour % 12) });
    const typedClock = setPeriod({ hour, minute });
    setClocks({ typedClock, wheelClock: setPeriod(wheelClock) });
    changeHour(typedClock.hour);
  }

  function changeTypedClock(typedClock) {
    setClocks({ typedClock, wheelClock });
    onChange(typedClock);
  }

  return (
    <View className={`${rowClass} items-center justify-center`} style={WHEEL_STYLE}>
      <View className="absolute inset-x-0 rounded-segment bg-primary-tint" style={BAND_STYLE} />
      {isTyping ? (
        <TimeInput
          ref={inputRef}
          initialClock={wheelClock}
          placeholder={`${options.hours[wheelClock.hour].text}:${padTwoDigits(wheelClock.minute)}`}
          periodStartHour={uses24HourClock ? null : wheelClock.hour - (wheelClock.hour % 12)}
          onChange={changeTypedClock}
          onEnd={endTyping}
        />
      ) : (
        <View className="flex-row items-center" style={DIGITS_STYLE}>
          <WheelColumn
            isLooping
            label={t('editor.wheel.hour')}
            options={options.hours}
            selectedIndex={hour}
            onChange={changeHour}
            onPressSelected={startTyping}
          />
          <AppText aria-hidden allowFontScaling={false} size="time" weight="bold" className="pb-1">
            :
          </AppText>
          <WheelColumn
            isLooping
            label={t('editor.wheel.minute')}
            options={options.minutes}
            selectedIndex={minute}
            onChange={changeMinute}
            onPressSelected={startTyping}
          />
        </View>
      )}
      {!uses24HourClock && (
        <WheelColumn
          label={t('editor.wheel.period')}
          options={options.periods}
          selectedIndex={Math.floor(hour / 12)}
          onChange={changePeriod}
        />
      )}
      {!isTyping && (
        <PressableSurface
          accessibilityLabel={t('editor.wheel.type')}
          onPress={startTyping}
          className="absolute end-0 top-9 h-12 w-12 items-center justify-center"
        >
          <Icon icon={faKeyboard} size={18} color="primary" />
        </PressableSurface>
      )}
    </View>
  );
}
