import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faCircleUp } from '@fortawesome/free-solid-svg-icons/faCircleUp';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { selectResponseFailure } from '../../../store/alert/selectors';
import { selectHasSchedulingFailure } from '../../../store/scheduler/selectors';
import { calendarAccessRequested } from '../../../store/calendars/actions';
import { selectIsSyncPaused } from '../../../store/calendars/selectors';
import { alarmPermissionRequested } from '../../../store/device/actions';
import { selectIsAlarmPermitted } from '../../../store/device/selectors';
import { selectDamagedRecordCount, selectNewerRecordCount } from '../../../store/storage/selectors';
import { selectIsCapacityEndNear } from '../selectors';
import { useClockSelector } from '../useClockSelector';
import { CapacityBanner } from './CapacityNotice';
import { DamagedRecordsNotice } from './DamagedRecordsNotice';
import { LinkFailureNotice } from './LinkFailureNotice';

export function AlarmNotices() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const canRing = useSelector(selectIsAlarmPermitted);
  const isSyncPaused = useSelector(selectIsSyncPaused);
  const isCapacityEndNear = useClockSelector(selectIsCapacityEndNear);
  const hasSchedulingFailure = useSelector(selectHasSchedulingFailure);
  const responseFailure = useSelector(selectResponseFailure);
  const damagedCount = useSelector(selectDamagedRecordCount);
  const newerCount = useSelector(selectNewerRecordCount);

  return (
    <>
      {responseFailure?.kind === 'open' && <LinkFailureNotice failure={responseFailure} />}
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
      {isCapacityEndNear && <CapacityBanner />}
    </>
  );
}
