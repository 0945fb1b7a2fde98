import { createSelector } from '@reduxjs/toolkit';
import { mapItemKeysToAlarmIds } from '../../domain/import/items';
import { createImportRows } from '../../domain/import/rows';
import { selectAllAlarms } from '../alarms/selectors';
import { selectTimeZone } from '../device/selectors';

/** 'calendar' or 'reminder', or null while the Import tab is not on screen. */
export const selectVisibleSource = state => state.import.visibleSource;

export const selectIsImportRefreshing = state => state.import.isRefreshing;
export const selectIsReadingLater = state => state.import.isReadingLater;
export const selectImportList = (state, source) => state.import.lists[source];

export const selectImportRows = createSelector(
  (state, source) => selectImportList(state, source).items,
  (state, source) => selectImportList(state, source).readAt,
  selectTimeZone,
  (items, now, timeZone) => createImportRows({ items, now, timeZone }),
);

const selectAlarmIdByItemKey = createSelector(selectAllAlarms, mapItemKeysToAlarmIds);

/** The id of the next imported or synced alarm that will ring for `item`, or undefined. */
export const selectItemAlarmId = (state, item) => selectAlarmIdByItemKey(state).get(item.key);
