// These are the only components of the list whose text updates on a clock tick.
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { useClockValue } from '../../../context/ClockContext';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { getFireTime } from '../../../domain/alarms/record';
import { selectUpcomingAlarms } from '../../../store/alarms/selectors';
import { selectIsAlarmPermitted } from '../../../store/device/selectors';
import { formatElapsedTime, formatTimeSpan } from '../../../utils/timeSpanFormat';

export function CountdownLabel({ fireTime, ...textProps }) {
  const { t } = useTranslation();
  const label = useClockValue(now => {
    if (now < fireTime) {
      return t('alarms.countdown.future', { span: formatTimeSpan(fireTime - now) });
    }
    const span = formatElapsedTime(now - fireTime);
    return span ? t('alarms.countdown.past', { span }) : t('alarms.countdown.justNow');
  });
  return (
    <AppText size="label" {...textProps}>
      {label}
    </AppText>
  );
}

export function RingingCountdownLabel({ fireTime }) {
  const { t } = useTranslation();
  const time = useTimeFormat().formatClockTime(fireTime);
  const span = useClockValue(now => formatElapsedTime(now - fireTime));
  const status = span ? t('alarms.countdown.ringingFor', { span }) : t('alarms.countdown.ringing');
  return (
    <AppText size="label" color="white">
      {`${time} · ${status}`}
    </AppText>
  );
}

/** The header's subtitle: the time to the next alarm, or today's date if none will ring. */
export function NextAlarmCountdownLabel({ todayKey }) {
  const { t } = useTranslation();
  const { formatDateKey } = useTimeFormat();
  const alarms = useSelector(selectUpcomingAlarms);
  const canRing = useSelector(selectIsAlarmPermitted);
  const span = useClockValue(now => {
    const nextAlarm = canRing && alarms.find(alarm => getFireTime(alarm) > now);
    return nextAlarm ? formatTimeSpan(getFireTime(nextAlarm) - now) : null;
  });
  return span ? t('alarms.nextAlarm', { span }) : formatDateKey(todayKey, 'fullDay');
}
