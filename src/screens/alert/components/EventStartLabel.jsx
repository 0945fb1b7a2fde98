import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useClockValue } from '../../../context/ClockContext';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { formatElapsedTime, formatTimeSpan } from '../../../utils/timeSpanFormat';
import { getDateKey } from '../../../utils/zonedTime';

export function EventStartLabel({ startTime }) {
  const { t } = useTranslation();
  const { timeZone, formatClockTime, formatDateKey } = useTimeFormat();
  const label = useClockValue(now => {
    if (now < startTime) {
      const time = formatClockTime(startTime);
      const dateKey = getDateKey(startTime, timeZone);
      return dateKey === getDateKey(now, timeZone)
        ? t('alert.startsAt', { time, span: formatTimeSpan(startTime - now) })
        : t('alert.startsOn', { time, date: formatDateKey(dateKey) });
    }
    const span = formatElapsedTime(now - startTime);
    return span ? t('alert.startedAgo', { span }) : t('alert.startsNow');
  });
  return (
    <View className="max-w-full rounded-card bg-accent px-4 py-1.5">
      <AppText size="label" weight="bold" color="onAccent" className="text-center">
        {label}
      </AppText>
    </View>
  );
}
