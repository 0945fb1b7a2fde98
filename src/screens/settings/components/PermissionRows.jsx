import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { calendarAccessRequested } from '../../../store/calendars/actions';
import { selectCalendarPermission } from '../../../store/calendars/selectors';
import {
  alarmPermissionRequested,
  readinessSettingsRequested,
} from '../../../store/device/actions';
import { selectAlarmPermission, selectReadinessChecks } from '../../../store/device/selectors';
import { importAccessRequested } from '../../../store/import/actions';
import { selectReminderPermission } from '../../../store/import/selectors';

function PermissionRow({ permission, onRequest, ...rowProps }) {
  const { t } = useTranslation();
  switch (permission) {
    case null:
      return <ListRow {...rowProps} />;
    case 'granted':
      return (
        <ListRow
          value={t('settings.permissions.allowed')}
          trailing={<Icon icon={faCircleCheck} size={18} color="primary" />}
          {...rowProps}
        />
      );
    case 'undetermined':
      return (
        <ListRow
          tone="neutral"
          value={t('settings.permissions.notAsked')}
          onPress={onRequest}
          {...rowProps}
        />
      );
    default:
      return (
        <ListRow
          tone="warning"
          value={t('settings.permissions.notAllowed')}
          onPress={onRequest}
          {...rowProps}
        />
      );
  }
}

export function PermissionRows() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const alarmPermission = useSelector(selectAlarmPermission);
  const calendarPermission = useSelector(selectCalendarPermission);
  const reminderPermission = useSelector(selectReminderPermission);
  const checks = useSelector(selectReadinessChecks);
  const fullScreenCheck = checks.find(({ id }) => id === 'fullScreen');
  const xiaomiCheck = checks.find(({ id }) => id === 'xiaomiPermissions');
  return (
    <RowGroup>
      <PermissionRow
        icon={faClock}
        title={t('settings.permissions.alarms')}
        permission={alarmPermission}
        onRequest={() => dispatch(alarmPermissionRequested())}
      />
      {fullScreenCheck && (
        <PermissionRow
          icon={faExpand}
          title={t('settings.permissions.fullScreen')}
          permission={fullScreenCheck.isOk ? 'granted' : 'denied'}
          onRequest={() => dispatch(readinessSettingsRequested(fullScreenCheck.id))}
        />
      )}
      {/* No API reports these permissions, so the instructions stay after the first visit. */}
      {xiaomiCheck?.isOk && (
        <ListRow
          icon={faMobileScreen}
          title={t('settings.permissions.xiaomi')}
          subtitle={t('settings.problems.xiaomiPermissions.message')}
          onPress={() => dispatch(readinessSettingsRequested(xiaomiCheck.id))}
        />
      )}
      <PermissionRow
        icon={faCalendar}
        title={t('settings.permissions.calendar')}
        permission={calendarPermission}
        onRequest={() => dispatch(calendarAccessRequested())}
      />
      {reminderPermission && reminderPermission !== 'unavailable' && (
        <PermissionRow
          icon={faListCheck}
          title={t('settings.permissions.reminders')}
          permission={reminderPermission}
          onRequest={() => dispatch(importAccessRequested('reminder'))}
        />
      )}
    </RowGroup>
  );
}
