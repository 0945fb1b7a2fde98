import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ClockTime } from '../../../components/ClockTime';
import { Icon } from '../../../components/Icon';
import { useClockValue } from '../../../context/ClockContext';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { getFireTime } from '../../../domain/alarms/record';
import { selectIsAlarmPermitted } from '../../../store/device/selectors';
import { formatAlarmZoneTime } from '../alarmZoneTime';
import { OpenButton } from './AlarmActionButtons';
import { AlarmBadges } from './AlarmBadges';
import { AlarmSummaryButton } from './AlarmSummaryButton';
import { CountdownLabel } from './CountdownLabels';

function useUpcomingStatus(alarm) {
  const canRing = useSelector(selectIsAlarmPermitted);
  const didNotRing = useClockValue(now => !canRing && now >= getFireTime(alarm));
  if (didNotRing) {
    return 'didNotRing';
  }
  return alarm.snoozeCount > 0 ? 'snoozed' : 'scheduled';
}

export function UpcomingCard({ alarm, ...summaryProps }) {
  const status = useUpcomingStatus(alarm);
  const alarmZoneTime = formatAlarmZoneTime(alarm, useTimeFormat());
  // With large text, Open does not fit beside the time.
  const isOpenInCorner = !useHasLargeText();
  const fireTime = getFireTime(alarm);

  return (
    <Card isFlush>
      <AlarmSummaryButton
        alarm={alarm}
        status={status}
        alarmZoneTime={alarmZoneTime}
        className="px-4 pb-4 pt-3.5"
        {...summaryProps}
      >
        <View className={alarm.link && isOpenInCorner ? 'pr-20' : ''}>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <ClockTime timestamp={fireTime} size="time" periodColor="textSecondary" />
            <CountdownLabel
              fireTime={fireTime}
              weight="medium"
              color={status === 'didNotRing' ? 'dangerText' : 'primary'}
            />
          </View>
          <AppText weight="medium" numberOfLines={2}>
            {alarm.title}
          </AppText>
        </View>
        {alarmZoneTime && (
          <View className="flex-row items-center gap-1.5 pt-1">
            <Icon icon={faGlobe} size={12} color="textMuted" />
            <AppText size="label" color="textSecondary" className="flex-1">
              {alarmZoneTime}
            </AppText>
          </View>
        )}
        <AlarmBadges alarm={alarm} status={status} />
      </AlarmSummaryButton>
      <OpenButton
        alarm={alarm}
        variant="secondary"
        size="small"
        className={isOpenInCorner ? 'absolute right-4 top-5' : 'mx-4 mb-4'}
      />
    </Card>
  );
}
