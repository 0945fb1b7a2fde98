import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/IconButton';
import { useClockValue } from '../../../context/ClockContext';
import { getFireTime } from '../../../domain/alarms/record';
import { canRingAtStart } from '../../../domain/alarms/responses';
import { alertPresented } from '../../../store/alert/actions';
import { OpenButton, ResponseButton, StopButton } from './AlarmActionButtons';
import { AlarmBadges } from './AlarmBadges';
import { AlarmSummaryButton } from './AlarmSummaryButton';
import { AlertingHeadline } from './AlertingHeadline';
import { RingingCountdownLabel } from './CountdownLabels';

export function RingingCard({ alarm, ...summaryProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isEventAhead = useClockValue(now => canRingAtStart(alarm, now));
  const snoozeProps = { alarm, variant: 'plainOnDark', size: 'small', className: 'grow' };
  return (
    <View className="rounded-card bg-danger">
      <AlarmSummaryButton alarm={alarm} className="p-4 pb-3" {...summaryProps}>
        <AlertingHeadline icon={faBell} title={alarm.title} color="white">
          <RingingCountdownLabel fireTime={getFireTime(alarm)} />
        </AlertingHeadline>
        <AlarmBadges alarm={alarm} tone="onDanger" />
      </AlarmSummaryButton>
      <IconButton
        icon={faExpand}
        variant="onDanger"
        size="small"
        accessibilityLabel={t('alarms.actions.expand')}
        className="absolute end-4 top-5"
        onPress={() => dispatch(alertPresented(alarm.id))}
      />
      <View className="flex-row flex-wrap gap-2.5 px-4">
        <OpenButton alarm={alarm} variant="whiteOnDanger" className="grow" />
        <StopButton alarm={alarm} className="grow" />
      </View>
      <View className="flex-row flex-wrap gap-y-3 px-1 py-2">
        <ResponseButton kind="snooze" icon={faClock} {...snoozeProps} />
        {isEventAhead && <ResponseButton kind="ringAtStart" icon={faBell} {...snoozeProps} />}
      </View>
    </View>
  );
}
