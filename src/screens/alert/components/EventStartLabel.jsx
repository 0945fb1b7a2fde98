import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useClockValue } from '../../../context/ClockContext';
import { formatElapsedTime, formatTimeSpan } from '../../../utils/timeSpanFormat';

export function EventStartLabel({ startTime }) {
  const { t } = useTranslation();
  const label = useClockValue(now => {
    if (now < startTime) {
      return t('alert.startsIn', { span: formatTimeSpan(startTime - now) });
    }
    const span = formatElapsedTime(now - startTime);
    return span ? t('alert.startedAgo', { span }) : t('alert.startsNow');
  });
  return (
    <View className="rounded-full bg-accent px-4 py-1.5">
      <AppText size="label" weight="bold" color="onAccent">
        {label}
      </AppText>
    </View>
  );
}
