import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { compareNewestFirst } from '../../utils/sorting';
import { storageLoaded } from '../storage/slice';

export const soundEntities = createEntityAdapter({
  sortComparer: compareNewestFirst,
});

const soundsSlice = createSlice({
  name: 'sounds',
  initialState: soundEntities.getInitialState({
    missingIds: [],
    // 'idle', 'picking' or 'copying'.
    importStatus: 'idle',
    // Tells a slow import that the user has chosen another sound since it started.
    choiceCount: 0,
    // `{ soundId }` while a preview plays.
    preview: null,
  }),
  reducers: {
    soundChosen(state) {
      state.choiceCount += 1;
    },
    soundSaved: soundEntities.setOne,
    soundRemoved: soundEntities.removeOne,
    missingSoundsChanged(state, { payload: missingIds }) {
      state.missingIds = missingIds;
    },
    importStatusChanged(state, { payload: importStatus }) {
      state.importStatus = importStatus;
    },
    previewStarted(state, { payload: soundId }) {
      state.preview = { soundId };
    },
    previewEnded(state) {
      state.preview = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(storageLoaded, (state, { payload }) => {
      soundEntities.setAll(state, payload.sounds);
    });
  },
});

export const {
  soundChosen,
  importStatusChanged,
  missingSoundsChanged,
  previewEnded,
  previewStarted,
  soundRemoved,
  soundSaved,
} = soundsSlice.actions;
export const soundsReducer = soundsSlice.reducer;
