import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TabHeader } from '../../../components/TabHeader';
import { selectAlertingAlarms } from '../../../store/alarms/selectors';
import { selectRingingAlerts } from '../../../store/alert/selectors';
import { AlarmNotices } from './AlarmNotices';
import { NextAlarmCountdownLabel } from './CountdownLabels';
import { RingingBar } from './RingingBar';

export function AlarmListHeader({ todayKey, showsNotices }) {
  const { t } = useTranslation();
  const listedAlarms = useSelector(selectAlertingAlarms);
  const unlistedAlerts = useSelector(selectRingingAlerts).filter(
    ({ id }) => !listedAlarms.some(alarm => alarm.id === id),
  );
  return (
    <>
      <TabHeader
        title={t('alarms.title')}
        subtitle={<NextAlarmCountdownLabel todayKey={todayKey} />}
      />
      {unlistedAlerts.map(alarm => (
        <RingingBar key={alarm.id} alarm={alarm} className="mb-3" />
      ))}
      {showsNotices && <AlarmNotices />}
    </>
  );
}
