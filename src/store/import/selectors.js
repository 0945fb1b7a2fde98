import { createSelector } from '@reduxjs/toolkit';
import { mapItemKeysToAlarmIds } from '../../domain/import/items';
import { selectAllAlarms } from '../alarms/selectors';
import { selectEnabledCalendarCount } from '../calendars/selectors';
import { selectIsStorageReady } from '../storage/selectors';

/** 'calendar' or 'reminder', or null while the Import tab is not on screen. */
export const selectVisibleSource = state => state.import.visibleSource;

/** Null until the first read, and 'unavailable' on a device without reminders. */
export const selectReminderPermission = state => state.import.reminderPermission;

export const selectIsImportRefreshing = state => state.import.isRefreshing;
export const selectIsReadingLater = state => state.import.isReadingLater;
export const selectImportList = (state, source) => state.import.lists[source];

export const selectImportRows = (state, source) => selectImportList(state, source).rows;

export const selectShouldSuggestSync = (state, source) =>
  source === 'calendar' &&
  selectImportList(state, source).status === 'ready' &&
  selectIsStorageReady(state) &&
  selectEnabledCalendarCount(state) === 0;

// Without alarm permission, an alarm stays scheduled after its time.
const selectAlarmIdByItemKey = createSelector(
  selectAllAlarms,
  (state, source) => selectImportList(state, source).readAt,
  (alarms, now) => mapItemKeysToAlarmIds(alarms.filter(({ fireAt }) => Date.parse(fireAt) > now)),
);

/** The id of the next imported or synced alarm that will ring for `item`, or undefined. */
export const selectItemAlarmId = (state, item) =>
  selectAlarmIdByItemKey(state, item.source).get(item.key);
