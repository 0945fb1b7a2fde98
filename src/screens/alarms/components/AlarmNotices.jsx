import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faCircleUp } from '@fortawesome/free-solid-svg-icons/faCircleUp';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { SyncCapacityBanner } from '../../../components/SyncCapacityBanner';
import {
  selectHasSchedulingFailure,
  selectUnregisteredCount,
} from '../../../store/scheduler/selectors';
import { calendarAccessRequested } from '../../../store/calendars/actions';
import { selectIsSyncPaused, selectSetUntil } from '../../../store/calendars/selectors';
import { alarmPermissionRequested } from '../../../store/device/actions';
import { selectIsAlarmPermitted } from '../../../store/device/selectors';
import { selectDamagedRecordCount, selectNewerRecordCount } from '../../../store/storage/selectors';
import { DamagedRecordsNotice } from './DamagedRecordsNotice';

export function AlarmNotices() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const canRing = useSelector(selectIsAlarmPermitted);
  const isSyncPaused = useSelector(selectIsSyncPaused);
  const setUntil = useSelector(selectSetUntil);
  const hasSchedulingFailure = useSelector(selectHasSchedulingFailure);
  const unregisteredCount = useSelector(selectUnregisteredCount);
  const damagedCount = useSelector(selectDamagedRecordCount);
  const newerCount = useSelector(selectNewerRecordCount);

  return (
    <>
      {!canRing && (
        <Banner
          icon={faBellSlash}
          title={t('alarms.notices.permission')}
          className="mb-3"
          onPress={() => dispatch(alarmPermissionRequested())}
        />
      )}
      {hasSchedulingFailure && (
        <Banner
          tone="danger"
          title={t('alarms.notices.schedulingFailed')}
          message={t('alarms.notices.schedulingFailedMessage')}
          className="mb-3"
        />
      )}
      {damagedCount > 0 && <DamagedRecordsNotice count={damagedCount} />}
      {newerCount > 0 && (
        <Banner
          icon={faCircleUp}
          title={t('alarms.notices.newer', { count: newerCount })}
          message={t('alarms.notices.newerMessage')}
          className="mb-3"
        />
      )}
      {isSyncPaused && (
        <Banner
          title={t('sync.paused.title')}
          message={t('sync.paused.message')}
          className="mb-3"
          onPress={() => dispatch(calendarAccessRequested())}
        />
      )}
      <SyncCapacityBanner setUntil={setUntil} className="mb-3" />
      {unregisteredCount > 0 && (
        <Banner
          icon={faHourglassHalf}
          title={t('alarms.notices.systemLimit', { count: unregisteredCount })}
          message={t('alarms.notices.systemLimitMessage')}
          className="mb-3"
        />
      )}
    </>
  );
}
