import { createSlice, freeze } from '@reduxjs/toolkit';

// `status` is 'loading', 'ready', 'failed', 'denied', 'blocked' or 'unavailable'. `pageCount` is
// the number of calendar pages that `items` holds in full.
const EMPTY_LIST = { status: 'loading', items: [], rows: [], readAt: 0, pageCount: 0 };

function endActivity(state) {
  state.isRefreshing = false;
  state.isReadingLater = false;
}

// `source` is 'calendar' or 'reminder'.
const slice = createSlice({
  name: 'import',
  initialState: {
    visibleSource: null,
    reminderPermission: null,
    isRefreshing: false,
    isReadingLater: false,
    lists: { calendar: EMPTY_LIST, reminder: EMPTY_LIST },
  },
  reducers: {
    reminderPermissionRead(state, { payload }) {
      state.reminderPermission = payload;
    },
    importListShown(state, { payload: source }) {
      state.visibleSource = source;
      endActivity(state);
    },
    importListHidden(state) {
      state.visibleSource = null;
    },
    importRefreshRequested(state) {
      state.isRefreshing = true;
    },
    laterEventsRequested(state) {
      state.isReadingLater = true;
    },
    importReadStarted(state, { payload: source }) {
      if (state.lists[source].status !== 'ready' && state.lists[source].items.length === 0) {
        state.lists[source].status = 'loading';
      }
    },
    importItemsRead(state, { payload: { source, items, rows, readAt, pageCount = 0 } }) {
      // Immer does not visit the elements of a frozen array, of which there can be thousands.
      state.lists[source] = {
        status: 'ready',
        items: freeze(items),
        rows: freeze(rows),
        readAt,
        pageCount,
      };
      endActivity(state);
    },
    // The items of an earlier read stay, because they are probably still correct.
    importReadFailed(state, { payload: source }) {
      state.lists[source].status = 'failed';
      endActivity(state);
    },
    laterEventsFailed: endActivity,
    importAccessMissing(state, { payload: { source, status } }) {
      state.lists[source] = { ...EMPTY_LIST, status };
      endActivity(state);
    },
  },
});

export const importReducer = slice.reducer;
export const {
  reminderPermissionRead,
  importListShown,
  importListHidden,
  importRefreshRequested,
  laterEventsRequested,
  importReadStarted,
  importItemsRead,
  importReadFailed,
  laterEventsFailed,
  importAccessMissing,
} = slice.actions;
