import { createSlice } from '@reduxjs/toolkit';
import { indexById } from '../../utils/grouping';
import { storageLoaded } from '../storage/slice';

const slice = createSlice({
  name: 'events',
  initialState: {
    eventsById: {},
    // Ids whose stored record may differ from the store after a failed write. The next write retries.
    unsavedIds: [],
    seriesById: {},
    lastDeletion: null,
  },
  reducers: {
    eventsChanged(state, { payload: { upserts, removedIds } }) {
      removedIds.forEach(id => delete state.eventsById[id]);
      Object.assign(state.eventsById, indexById(upserts));
    },
    unsavedEventIdsChanged(state, { payload }) {
      state.unsavedIds = payload;
    },
    seriesSaved(state, { payload }) {
      state.seriesById[payload.id] = payload;
    },
    seriesRemoved(state, { payload: id }) {
      delete state.seriesById[id];
    },
    lastDeletionChanged(state, { payload }) {
      state.lastDeletion = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(storageLoaded, (state, { payload }) => {
      state.eventsById = indexById(payload.events);
      state.seriesById = indexById(payload.series);
    });
  },
});

export const eventsReducer = slice.reducer;
export const {
  eventsChanged,
  unsavedEventIdsChanged,
  seriesSaved,
  seriesRemoved,
  lastDeletionChanged,
} = slice.actions;
