// These are the only components of the list whose text updates on a clock tick.
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { useClockValue } from '../../../context/ClockContext';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { formatElapsedTime, formatRelativeTime } from '../../../utils/timeSpanFormat';
import { countDaysBetween, getDateKey } from '../../../utils/zonedTime';

export function CountdownLabel({ timestamp, todayKey, isShort, ...textProps }) {
  const { timeZone } = useTimeFormat();
  const dayCount = countDaysBetween(todayKey, getDateKey(timestamp, timeZone));
  const label = useClockValue(now => formatRelativeTime(timestamp - now, { dayCount, isShort }));
  return (
    <AppText size="caption" color="textMuted" {...textProps}>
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
