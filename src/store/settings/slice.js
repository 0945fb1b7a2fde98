import { createSlice } from '@reduxjs/toolkit';
import { createRecord } from '../../domain/storage/schema';
import { storageLoaded } from '../storage/slice';

const slice = createSlice({
  name: 'settings',
  initialState: createRecord('settings', {}),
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
