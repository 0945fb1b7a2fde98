import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { getFireTime } from '../../../domain/alarms/record';
import { AlarmBadges } from './AlarmBadges';
import { AlarmSummaryButton } from './AlarmSummaryButton';
import { CountdownLabel } from './CountdownLabels';

export function PastCard({ alarm, todayKey, ...summaryProps }) {
  const { formatDayAndTime } = useTimeFormat();
  const fireTime = getFireTime(alarm);
  return (
    <Card isFlush>
      <AlarmSummaryButton
        alarm={alarm}
        status={alarm.state}
        todayKey={todayKey}
        className="p-4"
        {...summaryProps}
      >
        <AppText weight="medium" color="textSecondary" numberOfLines={2}>
          {alarm.title}
        </AppText>
        <View className="flex-row flex-wrap justify-between gap-x-2 pt-0.5">
          <AppText size="label" color="textMuted">
            {formatDayAndTime(fireTime, todayKey)}
          </AppText>
          <CountdownLabel fireTime={fireTime} color="textMuted" />
        </View>
        <AlarmBadges alarm={alarm} status={alarm.state} linkTone="neutral" />
      </AlarmSummaryButton>
    </Card>
  );
}
