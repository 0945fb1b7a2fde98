import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useClockValue } from '../../../context/ClockContext';
import { useTimeFormat, useTodayKey } from '../../../context/TimeFormatContext';
import {
  createFormTime,
  findOtherOccurrence,
  isSkippedTime,
} from '../../../domain/editor/formTime';
import { getUtcOffsetMinutes } from '../../../utils/zonedTime';

function RepeatedTimeNote({ time: { fireAt, timeZone }, otherTime, onPick }) {
  const { t } = useTranslation();
  const { formatClockTime } = useTimeFormat();
  const isOtherAhead = useClockValue(now => otherTime > now);
  const occurrence = fireAt < otherTime ? 'first' : 'second';
  return (
    <View className="items-start gap-2 pb-3">
      <AppText size="label" color="warningText">
        {t(`editor.repeatedTime.${occurrence}.note`, { time: formatClockTime(fireAt, timeZone) })}
      </AppText>
      {isOtherAhead && (
        <Button
          label={t(`editor.repeatedTime.${occurrence}.switch`)}
          variant="secondary"
          size="small"
          onPress={() => onPick(createFormTime(otherTime, timeZone))}
        />
      )}
    </View>
  );
}

/** Explains a `time` that the clocks skip or repeat, or that reads differently in the device zone. */
export function TimeNotes({ time, onPick }) {
  const { t } = useTranslation();
  const { timeZone: deviceTimeZone, formatClockTime, formatDayAndTime } = useTimeFormat();
  const todayKey = useTodayKey();
  const { fireAt, timeZone } = time;
  const otherTime = findOtherOccurrence(time);
  const differsFromDevice =
    timeZone !== deviceTimeZone &&
    getUtcOffsetMinutes(fireAt, timeZone) !== getUtcOffsetMinutes(fireAt, deviceTimeZone);

  return (
    <>
      {isSkippedTime(time) && (
        <AppText size="label" color="warningText" className="pb-3">
          {t('editor.status.skippedTime', { time: formatClockTime(fireAt, timeZone) })}
        </AppText>
      )}
      {otherTime !== null && <RepeatedTimeNote time={time} otherTime={otherTime} onPick={onPick} />}
      {differsFromDevice && (
        <AppText size="label" color="textSecondary" className="pb-3 text-center">
          {t('editor.status.deviceTime', { time: formatDayAndTime(fireAt, todayKey) })}
        </AppText>
      )}
    </>
  );
}
