import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { getFireTime } from '../../../domain/alarms/record';
import { alarmDismissRequested } from '../../../store/alarms/actions';
import { OpenButton, RequestButton, ResponseButton } from './AlarmActionButtons';
import { AlarmBadges } from './AlarmBadges';
import { AlarmSummaryButton } from './AlarmSummaryButton';
import { AlertingHeadline } from './AlertingHeadline';
import { CountdownLabel } from './CountdownLabels';

export function MissedCard({ alarm, todayKey, ...summaryProps }) {
  const { formatDayAndTime } = useTimeFormat();
  const fireTime = getFireTime(alarm);
  const buttonProps = { alarm, size: 'compact', variant: 'onDangerTint', className: 'grow' };
  return (
    <View className="rounded-card bg-danger-tint">
      <AlarmSummaryButton alarm={alarm} todayKey={todayKey} className="p-4 pb-3" {...summaryProps}>
        <AlertingHeadline icon={faBellSlash} title={alarm.title} color="text">
          <AppText size="label" color="dangerText">
            {`${formatDayAndTime(fireTime, todayKey)} · `}
            <CountdownLabel
              timestamp={fireTime}
              todayKey={todayKey}
              size="label"
              color="dangerText"
            />
          </AppText>
        </AlertingHeadline>
        <AlarmBadges alarm={alarm} tone="onDangerTint" />
      </AlarmSummaryButton>
      <View className="flex-row flex-wrap gap-2 px-4 pb-4">
        <OpenButton {...buttonProps} icon={undefined} variant="danger" />
        <ResponseButton {...buttonProps} kind="snooze" />
        <RequestButton {...buttonProps} name="dismiss" request={alarmDismissRequested} />
      </View>
    </View>
  );
}
