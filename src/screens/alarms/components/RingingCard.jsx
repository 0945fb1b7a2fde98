import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useIsCompactLayout } from '../../../context/useIsCompactLayout';
import { getFireTime } from '../../../domain/alarmRecord';
import { alertPresented } from '../../../store/alert/actions';
import { OpenButton, StopButton } from './AlarmActionButtons';
import { AlarmBadges } from './AlarmBadges';
import { AlarmSummaryButton } from './AlarmSummaryButton';
import { RingingCountdownLabel } from './CountdownLabels';

export function RingingCard({ alarm, ...summaryProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isCompact = useIsCompactLayout();
  return (
    <View className="rounded-card bg-danger">
      <AlarmSummaryButton alarm={alarm} status="alerting" className="p-4 pb-3" {...summaryProps}>
        <View className="flex-row items-center gap-3 pr-10">
          {!isCompact && (
            <View className="h-11 w-11 items-center justify-center rounded-full bg-white">
              <Icon icon={faBell} size={20} color="danger" />
            </View>
          )}
          <View className="flex-1">
            <AppText size="headline" weight="bold" color="white" numberOfLines={2}>
              {alarm.title}
            </AppText>
            <RingingCountdownLabel fireTime={getFireTime(alarm)} />
          </View>
        </View>
        <AlarmBadges alarm={alarm} status="alerting" />
      </AlarmSummaryButton>
      <IconButton
        icon={faExpand}
        variant="onDanger"
        size="small"
        accessibilityLabel={t('alarms.actions.expand')}
        className="absolute right-4 top-5"
        onPress={() => dispatch(alertPresented())}
      />
      <View className="flex-row flex-wrap gap-2.5 px-4 pb-4">
        <OpenButton alarm={alarm} variant="whiteOnDanger" className="grow" />
        <StopButton alarm={alarm} className="grow" />
      </View>
    </View>
  );
}
