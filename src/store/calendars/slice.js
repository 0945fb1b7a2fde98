import { createSlice } from '@reduxjs/toolkit';
import { storageLoaded } from '../storage/slice';
import { calendarListRetried, calendarSyncOpened, syncRunRequested } from './actions';

const EMPTY_SUMMARY = { setUntil: null, pausedCount: 0, calendarIdsWithoutAlerts: [] };

const slice = createSlice({
  name: 'calendars',
  initialState: {
    permission: null,
    recordsById: {},
    // 'unused' until a sync or the screen needs the list, then 'loading', 'ready' or 'failed'.
    listStatus: 'unused',
    deviceCalendars: [],
    isSyncing: false,
    syncError: null,
    syncCounts: null,
    // What the latest successful sync found.
    summary: EMPTY_SUMMARY,
  },
  reducers: {
    calendarPermissionRead(state, { payload }) {
      state.permission = payload;
    },
    calendarListRead(state, { payload }) {
      state.deviceCalendars = payload;
      state.listStatus = 'ready';
    },
    calendarListFailed(state) {
      // A list that was read before is still the best one to show.
      state.listStatus = state.listStatus === 'ready' ? 'ready' : 'failed';
    },
    calendarRecordSaved(state, { payload }) {
      state.recordsById[payload.calendarId] = payload;
    },
    syncFinished(state, { payload: { error, counts = null, summary = EMPTY_SUMMARY } }) {
      state.isSyncing = false;
      state.syncError = error;
      state.syncCounts = counts;
      state.summary = error ? state.summary : summary;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(storageLoaded, (state, { payload }) => {
        const entries = payload.calendars.map(record => [record.calendarId, record]);
        state.recordsById = Object.fromEntries(entries);
      })
      .addCase(calendarSyncOpened, state => {
        state.listStatus = state.listStatus === 'ready' ? 'ready' : 'loading';
      })
      .addCase(calendarListRetried, state => {
        state.listStatus = 'loading';
      })
      .addCase(syncRunRequested, state => {
        state.isSyncing = true;
      });
  },
});

export const calendarsReducer = slice.reducer;
export const {
  calendarPermissionRead,
  calendarListRead,
  calendarListFailed,
  calendarRecordSaved,
  syncFinished,
} = slice.actions;
