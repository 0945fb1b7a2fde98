import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../components/IconButton';
import { TabHeader } from '../../../components/TabHeader';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { selectAlertingAlarms } from '../../../store/alarms/selectors';
import { selectRingingAlerts } from '../../../store/alert/selectors';
import { AlarmNotices } from './AlarmNotices';
import { RingingBar } from './RingingBar';

export function AlarmListHeader({ todayKey, showsNotices, hasPast, isShowingPast, onTogglePast }) {
  const { t } = useTranslation();
  const { capitalizeDate, formatDateKey } = useTimeFormat();
  const listedAlarms = useSelector(selectAlertingAlarms);
  const unlistedAlerts = useSelector(selectRingingAlerts).filter(
    ({ id }) => !listedAlarms.some(alarm => alarm.id === id),
  );
  return (
    <View className="px-5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <TabHeader
            title={t('alarms.title')}
            subtitle={capitalizeDate(formatDateKey(todayKey, 'fullDay'))}
          />
        </View>
        {hasPast && (
          <IconButton
            icon={faClockRotateLeft}
            variant={isShowingPast ? 'solid' : 'card'}
            accessibilityLabel={t(isShowingPast ? 'alarms.showUpcoming' : 'alarms.showPast')}
            onPress={onTogglePast}
          />
        )}
      </View>
      {unlistedAlerts.map(alarm => (
        <RingingBar key={alarm.id} alarm={alarm} className="mb-3" />
      ))}
      {showsNotices && <AlarmNotices />}
    </View>
  );
}
