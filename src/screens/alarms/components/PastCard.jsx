import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { getFireTime } from '../../../domain/alarmRecord';
import { AlarmBadges } from './AlarmBadges';
import { AlarmSummaryButton } from './AlarmSummaryButton';
import { CountdownLabel } from './CountdownLabels';

/** An alarm whose time has passed. `children` are buttons below the summary. */
export function PastCard({ alarm, todayKey, children, ...summaryProps }) {
  const { formatDayAndTime } = useTimeFormat();
  const fireTime = getFireTime(alarm);
  return (
    <Card hasRows>
      <AlarmSummaryButton
        alarm={alarm}
        status={alarm.state}
        todayKey={todayKey}
        className="-mx-4 px-4 py-3.5"
        {...summaryProps}
      >
        <AppText
          weight={children ? 'bold' : 'medium'}
          color={children ? 'text' : 'textSecondary'}
          numberOfLines={2}
        >
          {alarm.title}
        </AppText>
        <View className="flex-row flex-wrap justify-between gap-x-2 pt-0.5">
          <AppText size="label" color="textMuted">
            {formatDayAndTime(fireTime, todayKey)}
          </AppText>
          <CountdownLabel fireTime={fireTime} color="textMuted" />
        </View>
        <AlarmBadges alarm={alarm} status={alarm.state} />
      </AlarmSummaryButton>
      {children && <View className="flex-row flex-wrap gap-2.5 pb-3.5">{children}</View>}
    </Card>
  );
}
