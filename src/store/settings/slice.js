import { createSlice } from '@reduxjs/toolkit';
import { SNOOZE_MINUTES } from '../../constants/limits';
import { DEFAULT_SOUND_ID } from '../../constants/systemSounds';
import { storageLoaded } from '../storage/slice';

const slice = createSlice({
  name: 'settings',
  initialState: {
    defaultSoundId: DEFAULT_SOUND_ID,
    snoozeMinutes: SNOOZE_MINUTES,
    onboardingDone: false,
  },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: builder => {
    builder.addCase(storageLoaded, (state, { payload }) => {
      const hasEarlierUse = payload.alarms.length > 0 || payload.unreadableRecords.length > 0;
      return payload.settings ?? { ...state, onboardingDone: hasEarlierUse };
    });
  },
});

export const settingsReducer = slice.reducer;
export const { settingsChanged } = slice.actions;
