import { createSlice } from '@reduxjs/toolkit';
import { indexById } from '../../utils/grouping';
import { storageLoaded } from '../storage/slice';

const slice = createSlice({
  name: 'alarms',
  initialState: {
    alarmsById: {},
    // Ids whose stored record differs from the store after a failed write. Reconcile retries them.
    unsavedIds: [],
  },
  reducers: {
    alarmsChanged(state, { payload: { upserts, removedIds } }) {
      removedIds.forEach(id => delete state.alarmsById[id]);
      upserts.forEach(alarm => {
        state.alarmsById[alarm.id] = alarm;
      });
    },
    unsavedIdsChanged(state, { payload }) {
      state.unsavedIds = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(storageLoaded, (state, { payload }) => {
      state.alarmsById = indexById(payload.alarms);
    });
  },
});

export const alarmsReducer = slice.reducer;
export const { alarmsChanged, unsavedIdsChanged } = slice.actions;
