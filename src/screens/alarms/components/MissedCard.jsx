import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { getFireTime } from '../../../domain/alarms/record';
import { DismissButton, OpenButton } from './AlarmActionButtons';
import { AlarmBadges } from './AlarmBadges';
import { AlarmSummaryButton } from './AlarmSummaryButton';
import { AlertingHeadline } from './AlertingHeadline';
import { CountdownLabel } from './CountdownLabels';

export function MissedCard({ alarm, todayKey, ...summaryProps }) {
  const { formatDayAndTime } = useTimeFormat();
  const fireTime = getFireTime(alarm);
  return (
    <View className="rounded-card bg-danger-tint">
      <AlarmSummaryButton
        alarm={alarm}
        status="missed"
        todayKey={todayKey}
        className="p-4 pb-3"
        {...summaryProps}
      >
        <AlertingHeadline icon={faBellSlash} title={alarm.title} color="text">
          <AppText size="label" color="dangerText">
            {`${formatDayAndTime(fireTime, todayKey)} · `}
            <CountdownLabel fireTime={fireTime} color="dangerText" />
          </AppText>
        </AlertingHeadline>
        <AlarmBadges alarm={alarm} status="missed" tone="onDangerTint" />
      </AlarmSummaryButton>
      <View className="flex-row flex-wrap gap-2.5 px-4 pb-4">
        <OpenButton alarm={alarm} variant="danger" className="grow" />
        <DismissButton alarm={alarm} variant="onDangerTint" className="grow" />
      </View>
    </View>
  );
}
