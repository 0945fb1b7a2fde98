import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'storage',
  initialState: { status: 'loading', unreadableRecords: [], migrationWrites: [] },
  reducers: {
    storageLoaded(state, { payload }) {
      state.status = 'ready';
      state.unreadableRecords = payload.unreadableRecords;
      state.migrationWrites = payload.migrationWrites;
    },
    migrationWritesCompleted(state, { payload: completedCount }) {
      state.migrationWrites = state.migrationWrites.slice(completedCount);
    },
    storageLoadFailed(state) {
      state.status = 'failed';
    },
    unreadableRecordDiscarded(state, { payload: key }) {
      state.unreadableRecords = state.unreadableRecords.filter(record => record.key !== key);
    },
  },
});

export const storageReducer = slice.reducer;
export const {
  migrationWritesCompleted,
  storageLoaded,
  storageLoadFailed,
  unreadableRecordDiscarded,
} = slice.actions;
