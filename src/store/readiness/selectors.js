// The answer to "will it ring?". Every screen that shows that answer reads `selectProblems`.
import { createSelector } from '@reduxjs/toolkit';
import { isMuted } from '../../domain/alarms/record';
import { selectAlarmById, selectHasUpcomingImport } from '../alarms/selectors';
import {
  selectCalendarGroups,
  selectCalendarListStatus,
  selectIsFollowingCalendars,
  selectIsSyncAccessRevoked,
  selectLastSyncAt,
  selectSyncError,
} from '../calendars/selectors';
import {
  selectAlarmPermission,
  selectIsAlarmPermitted,
  selectReadinessChecks,
} from '../device/selectors';
import { selectStoredEventsById } from '../events/selectors';
import { selectReminderPermission } from '../import/selectors';
import { selectHasSchedulingFailure, selectUnscheduledAlarmIds } from '../scheduler/selectors';
import {
  selectDamagedRecordCount,
  selectNewerRecordCount,
  selectStorageStatus,
} from '../storage/selectors';

/**
 * @typedef {object} Problem
 * @property {string} id
 * @property {'device' | 'storage' | 'calendar' | 'reminder'} scope Where the cause is.
 * @property {number} [count] The number of affected records or calendars.
 * @property {object[]} [calendars] The affected calendars. Without it, all are affected.
 * @property {?string} [lastSyncAt]
 */

const createProblems = (scope, candidates) =>
  candidates.filter(Boolean).map(problem => ({ ...problem, scope }));

const selectDeviceProblems = createSelector(
  selectIsAlarmPermitted,
  selectHasSchedulingFailure,
  selectReadinessChecks,
  (isPermitted, hasSchedulingFailure, checks) =>
    createProblems('device', [
      !isPermitted && { id: 'permission' },
      hasSchedulingFailure && { id: 'schedulingFailed' },
      ...checks.map(({ id, isOk }) => !isOk && { id }),
    ]),
);

const selectStorageProblems = createSelector(
  selectStorageStatus,
  selectDamagedRecordCount,
  selectNewerRecordCount,
  (status, damagedCount, newerCount) =>
    createProblems('storage', [
      status === 'failed' && { id: 'storageUnreadable' },
      damagedCount > 0 && { id: 'damagedRecords', count: damagedCount },
      newerCount > 0 && { id: 'newerRecords', count: newerCount },
    ]),
);

const describeCalendars = (id, calendars) =>
  calendars.length > 0 && { id, count: calendars.length, calendars };

const selectUnsyncedCalendarProblems = createSelector(
  selectCalendarListStatus,
  selectCalendarGroups,
  (listStatus, { accounts, unlistedCalendars }) => {
    const hiddenCalendars = accounts
      .flatMap(account => account.calendars)
      .filter(({ enabled, isHidden }) => enabled && isHidden);
    return [
      describeCalendars('calendarHidden', hiddenCalendars),
      listStatus === 'ready' && describeCalendars('calendarGone', unlistedCalendars),
    ];
  },
);

// Each launch and foreground starts a sync, and each read has a timeout, so a stale sync has an error.
const selectCalendarProblems = createSelector(
  selectIsSyncAccessRevoked,
  state => selectIsFollowingCalendars(state) && Boolean(selectSyncError(state)),
  selectLastSyncAt,
  selectUnsyncedCalendarProblems,
  (isAccessRevoked, hasSyncFailed, lastSyncAt, unsyncedProblems) =>
    createProblems(
      'calendar',
      isAccessRevoked
        ? [{ id: 'calendarAccess' }]
        : [hasSyncFailed && { id: 'syncFailed', lastSyncAt }, ...unsyncedProblems],
    ),
);

const selectReminderProblems = createSelector(
  state => (selectReminderPermission(state) ?? 'granted') !== 'granted',
  state => selectHasUpcomingImport(state, 'reminder'),
  (isAccessMissing, hasUpcomingImport) =>
    createProblems('reminder', [isAccessMissing && hasUpcomingImport && { id: 'reminderAccess' }]),
);

/** Returns every Problem that can keep an alarm from ringing, the widest scope first. */
export const selectProblems = createSelector(
  selectDeviceProblems,
  selectStorageProblems,
  selectCalendarProblems,
  selectReminderProblems,
  (...problemLists) => problemLists.flat(),
);

/** Returns `problem` as it affects the alarms of one event, or false if it does not. */
function narrowProblem(problem, { hasUnscheduledAlarm, isReminder, followedCalendarId }) {
  const { id, scope, calendars } = problem;
  if (calendars) {
    const ownCalendars = calendars.filter(({ calendarId }) => calendarId === followedCalendarId);
    return ownCalendars.length > 0 && { ...describeCalendars(id, ownCalendars), scope };
  }
  const isAffectedByScope = {
    device: id !== 'schedulingFailed' || hasUnscheduledAlarm,
    storage: false,
    calendar: followedCalendarId !== null,
    reminder: isReminder,
  };
  return isAffectedByScope[scope] && problem;
}

/**
 * Returns those of `selectProblems` that affect the alarms of the event `eventId`.
 * `followedCalendarId` is null unless the event follows a calendar.
 */
export const selectEventProblems = createSelector(
  selectProblems,
  (state, eventId) =>
    selectUnscheduledAlarmIds(state).some(id => selectAlarmById(state, id)?.eventId === eventId),
  (state, eventId) => selectStoredEventsById(state)[eventId]?.source === 'reminder',
  (state, eventId, followedCalendarId) => followedCalendarId,
  (problems, hasUnscheduledAlarm, isReminder, followedCalendarId) =>
    problems
      .map(problem =>
        narrowProblem(problem, { hasUnscheduledAlarm, isReminder, followedCalendarId }),
      )
      .filter(Boolean),
);

/** Why the alarm `alarmId` is not set: 'unscheduled' or 'notAccepted'. Otherwise null. */
export function selectSilenceReason(state, alarmId) {
  if (selectUnscheduledAlarmIds(state).includes(alarmId)) {
    return 'unscheduled';
  }
  const alarm = selectAlarmById(state, alarmId);
  return alarm && isMuted(alarm) ? 'notAccepted' : null;
}

export const selectProblemCount = state => selectProblems(state).length;

/** False until the permission and storage have been read, so an empty list can mean "unknown". */
export const selectIsReadinessKnown = state =>
  selectAlarmPermission(state) !== null && selectStorageStatus(state) !== 'loading';
