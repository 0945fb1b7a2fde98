import { selectAllAlarms, selectUpcomingAlarms } from '../alarms/selectors';
import { selectCalendarPermission, selectEnabledCalendarCount } from '../calendars/selectors';
import {
  selectAlarmPermission,
  selectCapabilities,
  selectReadinessChecks,
} from '../device/selectors';
import { selectStorageStatus, selectUnreadableRecords } from '../storage/selectors';

/** The report's header. It comes from the store, so that a device call that hangs cannot block it. */
export function selectStatusByTopic(state) {
  return {
    permissions: {
      alarms: selectAlarmPermission(state),
      calendar: selectCalendarPermission(state),
    },
    readiness: {
      ...selectCapabilities(state),
      ...Object.fromEntries(
        selectReadinessChecks(state).map(({ id, isOk }) => [id, isOk ? 'ok' : 'failed']),
      ),
    },
    storage: {
      status: selectStorageStatus(state),
      alarmCount: selectAllAlarms(state).length,
      upcomingCount: selectUpcomingAlarms(state).length,
      unreadableCount: selectUnreadableRecords(state).length,
      enabledCalendarCount: selectEnabledCalendarCount(state),
    },
  };
}
