import { createSelector } from '@reduxjs/toolkit';
import { isMuted } from '../../domain/alarms/record';
import { getPauseEnd } from '../../domain/events/ringRules';
import { groupCalendars } from '../../domain/sync/calendarGroups';
import { findCalendarAlarms } from '../../domain/sync/scope';
import { selectAllAlarms, selectHasUpcomingImport } from '../alarms/selectors';
import { selectTimeZone } from '../device/selectors';

/** Null until the first read. */
export const selectCalendarPermission = state => state.calendars.permission;

export const selectCalendarListStatus = state => state.calendars.listStatus;
export const selectSyncError = state => state.calendars.syncError;

/** `{ added, moved, updated, removed }` of the latest sync, or null if it read no calendar. */
export const selectSyncCounts = state => state.calendars.syncCounts;

/** The time of the first alarm that the capacity left out, or null. */
export const selectSetUntil = state => state.calendars.summary.setUntil;

/** The local date on which synced alarms ring again, or null. It can be in the past. */
export const selectPausedUntil = state => state.settings.pausedUntil;

export const selectPauseEnd = createSelector(selectPausedUntil, selectTimeZone, getPauseEnd);

export const selectPausedEventCount = state => state.calendars.summary.pausedCount;

export const selectCalendarsById = state => state.calendars.recordsById;

/** Null for a manual alarm, a reminder, and a calendar that has no colour. */
export const selectCalendarColor = (state, calendarId) =>
  (
    selectCalendarsById(state)[calendarId] ??
    state.calendars.deviceCalendars.find(({ id }) => id === calendarId)
  )?.color ?? null;

export const selectEnabledCalendars = createSelector(selectCalendarsById, recordsById =>
  Object.values(recordsById).filter(record => record.enabled),
);

/** The enabled calendars that ring for event alerts, and have events but no alerts. */
export const selectCalendarsWithoutAlerts = createSelector(
  selectEnabledCalendars,
  state => state.calendars.summary.calendarIdsWithoutAlerts,
  (records, calendarIds) =>
    records.filter(
      record => record.ringFor === 'alerts' && calendarIds.includes(record.calendarId),
    ),
);

export const selectEnabledCalendarIds = createSelector(selectEnabledCalendars, records =>
  records.map(record => record.calendarId),
);

export const selectEnabledCalendarCount = state => selectEnabledCalendars(state).length;

/** True while a calendar syncs or an imported alarm follows its event. */
export const selectIsFollowingCalendars = state =>
  selectEnabledCalendarCount(state) > 0 || selectHasUpcomingImport(state, 'calendar');

const selectIsAccessMissing = state => (selectCalendarPermission(state) ?? 'granted') !== 'granted';

/** True when alarms have stopped following their events because access was revoked. */
export const selectIsSyncAccessRevoked = state =>
  selectIsAccessMissing(state) && selectIsFollowingCalendars(state);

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
  (alarms, calendarId) =>
    findCalendarAlarms(alarms, calendarId).filter(alarm => !isMuted(alarm)).length,
);
