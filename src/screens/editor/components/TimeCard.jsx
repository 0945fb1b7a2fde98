import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { FieldError } from '../../../components/FieldError';
import { isAllDay } from '../../../domain/events/record';
import { DateRow } from './DateRow';
import { RingProblems } from './RingProblems';
import { RingStatus } from './RingStatus';
import { TimeNotes } from './TimeNotes';
import { TimeWheel } from './TimeWheel';
import { TimeZoneButton } from './TimeZoneButton';
import { TimingChips } from './TimingChips';

/** `schedule` holds the form's `time`, `timings` and `source`. */
export const TimeCard = memo(function MemoizedTimeCard({
  alarmId,
  eventId,
  followedCalendarId,
  schedule,
  isTimeChanged,
  error,
  actions,
  ref,
  inputRef,
}) {
  const { t } = useTranslation();
  const { time, source } = schedule;
  const { hour, minute } = time.wallClock;
  // An all-day event follows the phone's zone.
  const hasOwnZone = !(source && isAllDay(source));

  return (
    <Card hasRows ref={ref}>
      <DateRow time={time} onSelect={actions.pickDate} />
      <Divider />
      <TimeWheel hour={hour} minute={minute} inputRef={inputRef} onChange={actions.pickClock} />
      <TimeNotes time={time} onPick={actions.pickTime} />
      <Divider />
      <View className="min-h-10 flex-row items-center justify-between gap-3">
        <AppText size="label" weight="bold" className="py-2">
          {t('editor.ring.title')}
        </AppText>
        {hasOwnZone && <TimeZoneButton time={time} onSelect={actions.pickTimeZone} />}
      </View>
      <TimingChips schedule={schedule} onToggle={actions.pickTiming} />
      <View className="gap-1 pb-3 pt-2.5">
        {error ? (
          <FieldError message={error} />
        ) : (
          <RingStatus alarmId={alarmId} schedule={schedule} isTimeChanged={isTimeChanged} />
        )}
        <RingProblems eventId={eventId} followedCalendarId={followedCalendarId} />
      </View>
    </Card>
  );
});
