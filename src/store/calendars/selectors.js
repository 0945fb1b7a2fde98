import { createSelector } from '@reduxjs/toolkit';
import { groupCalendars } from '../../domain/sync/calendarGroups';
import { findCalendarAlarms } from '../../domain/sync/scope';
import { selectAllAlarms } from '../alarms/selectors';

/** Null until the first read. */
export const selectCalendarPermission = state => state.calendars.permission;

export const selectCalendarListStatus = state => state.calendars.listStatus;
export const selectSyncError = state => state.calendars.syncError;

/** `{ added, moved, updated, removed }` of the latest sync, or null if it read no calendar. */
export const selectSyncCounts = state => state.calendars.syncCounts;

/** The number of alerts that have no alarm because of the capacity limit. */
export const selectSkippedAlertCount = state => state.calendars.skippedCount;

export const selectCalendarRecord = (state, calendarId) => state.calendars.recordsById[calendarId];

export const selectEnabledCalendars = createSelector(
  state => state.calendars.recordsById,
  recordsById => Object.values(recordsById).filter(record => record.enabled),
);

export const selectEnabledCalendarIds = createSelector(selectEnabledCalendars, records =>
  records.map(record => record.calendarId),
);

export const selectEnabledCalendarCount = state => selectEnabledCalendars(state).length;

const selectIsAccessMissing = state => (selectCalendarPermission(state) ?? 'granted') !== 'granted';

/** True when alarms have stopped following their events because access was revoked. */
export const selectIsSyncPaused = state =>
  selectIsAccessMissing(state) && selectEnabledCalendarCount(state) > 0;

/** 'loading', 'ready', or why there is no list: 'denied', 'blocked', 'failed' or 'empty'. */
export function selectCalendarAvailability(state) {
  const { permission, listStatus, deviceCalendars } = state.calendars;
  if (selectIsAccessMissing(state)) {
    return permission === 'blocked' ? 'blocked' : 'denied';
  }
  if (listStatus === 'ready') {
    return deviceCalendars.length > 0 ? 'ready' : 'empty';
  }
  return listStatus === 'failed' ? 'failed' : 'loading';
}

/** The number of enabled calendars that are hidden or no longer listed. */
export function selectUnsyncedCalendarCount(state) {
  const visibleIds = state.calendars.deviceCalendars
    .filter(({ isVisible }) => isVisible)
    .map(({ id }) => id);
  return selectEnabledCalendarIds(state).filter(id => !visibleIds.includes(id)).length;
}

/** 'off', 'running', 'failed', 'partial' or 'done'. Without a result, a sync is queued. */
export function selectSyncStatus(state) {
  const { isSyncing, syncError, syncCounts } = state.calendars;
  if (selectEnabledCalendarCount(state) === 0) {
    return 'off';
  }
  if (isSyncing || !(syncError || syncCounts)) {
    return 'running';
  }
  if (syncError) {
    return 'failed';
  }
  return selectUnsyncedCalendarCount(state) > 0 ? 'partial' : 'done';
}

export const selectLastSyncAt = state =>
  selectEnabledCalendars(state)
    .map(record => record.lastSyncAt)
    .filter(Boolean)
    .sort()
    .pop() ?? null;

export const selectCalendarGroups = createSelector(
  state => state.calendars.deviceCalendars,
  selectEnabledCalendars,
  groupCalendars,
);

export const selectCalendarAlarmCount = createSelector(
  selectAllAlarms,
  (state, calendarId) => calendarId,
  (alarms, calendarId) => findCalendarAlarms(alarms, calendarId).length,
);
