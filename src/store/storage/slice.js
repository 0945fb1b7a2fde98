import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'storage',
  initialState: { status: 'loading', unreadableRecords: [] },
  reducers: {
    storageLoaded(state, { payload }) {
      state.status = 'ready';
      state.unreadableRecords = payload.unreadableRecords;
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
export const { storageLoaded, storageLoadFailed, unreadableRecordDiscarded } = slice.actions;
