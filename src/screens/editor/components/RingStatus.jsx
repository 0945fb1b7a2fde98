import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { DAY_MS } from '../../../constants/time';
import { useClockValue } from '../../../context/ClockContext';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { getFireTime, isSnoozed } from '../../../domain/alarms/record';
import { validateFireTime } from '../../../domain/alarms/validation';
import { getRingTimes, getValidatedTime } from '../../../domain/editor/form';
import { selectAlarmById } from '../../../store/alarms/selectors';
import { selectSilenceReason } from '../../../store/readiness/selectors';
import { formatTimeSpan } from '../../../utils/timeSpanFormat';
import { getDateKey } from '../../../utils/zonedTime';

// A weekday is unambiguous only within this time of the last alarm.
const MAX_WEEKDAY_DISTANCE_MS = 6 * DAY_MS;

function StatusText({ isWarning = false, children }) {
  return (
    <AppText size="label" weight="bold" color={isWarning ? 'warningText' : 'primary'}>
      {children}
    </AppText>
  );
}

function Countdown({ fireAt }) {
  const { t } = useTranslation();
  const span = useClockValue(now => formatTimeSpan(fireAt - now));
  return <StatusText>{t('editor.status.ringsIn', { span })}</StatusText>;
}

function RingTimeList({ ringTimes, timeZone }) {
  const { t } = useTranslation();
  const { formatClockTime, formatDateKey } = useTimeFormat();
  const hasWeekdays = ringTimes.at(-1) - ringTimes[0] < MAX_WEEKDAY_DISTANCE_MS;
  const texts = ringTimes.map(fireAt =>
    t('editor.status.ringTime', {
      day: formatDateKey(getDateKey(fireAt, timeZone), hasWeekdays ? 'weekday' : 'shortDay'),
      time: formatClockTime(fireAt, timeZone),
    }),
  );
  return (
    <StatusText>
      {t('editor.status.ringTimes', {
        count: texts.length,
        times: texts.slice(0, -1).join(t('editor.status.separator')),
        lastTime: texts.at(-1),
      })}
    </StatusText>
  );
}

function selectSnoozeTime(state, alarmId) {
  const alarm = selectAlarmById(state, alarmId);
  return alarm && isSnoozed(alarm) ? getFireTime(alarm) : null;
}

/** When the alarms of `schedule` ring, or the reason why none would. */
export function RingStatus({ alarmId, schedule, isTimeChanged }) {
  const { t } = useTranslation();
  const snoozeTime = useSelector(state => selectSnoozeTime(state, alarmId));
  const silenceReason = useSelector(state => selectSilenceReason(state, alarmId));
  const allTimes = useMemo(() => getRingTimes(schedule, -Infinity), [schedule]);
  const validatedTime = useMemo(() => getValidatedTime(schedule), [schedule]);
  const pastCount = useClockValue(now => allTimes.filter(fireAt => fireAt <= now).length);
  const errorCode = useClockValue(now => isTimeChanged && validateFireTime(validatedTime, now));
  const ringTimes = allTimes.slice(pastCount);

  if (silenceReason && !isTimeChanged) {
    return <StatusText isWarning>{t(`alarms.states.${silenceReason}`)}</StatusText>;
  }
  if (snoozeTime !== null && !isTimeChanged) {
    return <Countdown fireAt={snoozeTime} />;
  }
  if (errorCode || ringTimes.length === 0) {
    return <StatusText isWarning>{t(`editor.status.${errorCode || 'finished'}`)}</StatusText>;
  }
  return (
    <>
      {ringTimes.length === 1 ? (
        <Countdown fireAt={ringTimes[0]} />
      ) : (
        <RingTimeList ringTimes={ringTimes} timeZone={schedule.time.timeZone} />
      )}
      {isTimeChanged && pastCount > 0 && (
        <AppText size="label" color="warningText">
          {t('editor.status.pastTimings', { count: pastCount })}
        </AppText>
      )}
    </>
  );
}
