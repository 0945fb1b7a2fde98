// The answer to "will it ring?". Every screen that shows that answer reads `selectProblems`.
import { createSelector } from '@reduxjs/toolkit';
import {
  selectCalendarGroups,
  selectCalendarListStatus,
  selectEnabledCalendarCount,
  selectIsSyncPaused,
  selectLastSyncAt,
  selectSyncError,
} from '../calendars/selectors';
import {
  selectAlarmPermission,
  selectIsAlarmPermitted,
  selectReadinessChecks,
} from '../device/selectors';
import { selectHasSchedulingFailure } from '../scheduler/selectors';
import {
  selectDamagedRecordCount,
  selectNewerRecordCount,
  selectStorageStatus,
} from '../storage/selectors';

/**
 * @typedef {object} Problem
 * @property {string} id
 * @property {'device' | 'storage' | 'calendar'} scope 'device' affects every alarm.
 * @property {number} [count] The number of affected records or calendars.
 * @property {string} [name] The title of the first affected calendar.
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
  calendars.length > 0 && { id, count: calendars.length, name: calendars[0].title };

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
  selectIsSyncPaused,
  state => selectEnabledCalendarCount(state) > 0 && Boolean(selectSyncError(state)),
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

/** Returns every Problem that can keep an alarm from ringing, the widest scope first. */
export const selectProblems = createSelector(
  selectDeviceProblems,
  selectStorageProblems,
  selectCalendarProblems,
  (...problemLists) => problemLists.flat(),
);

export const selectProblemCount = state => selectProblems(state).length;

/** False until the permission and storage have been read, so an empty list can mean "unknown". */
export const selectIsReadinessKnown = state =>
  selectAlarmPermission(state) !== null && selectStorageStatus(state) !== 'loading';
