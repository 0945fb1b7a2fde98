import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

const slice = createSlice({
  name: 'device',
  initialState: { locale: null, capabilities: null, alarmPermission: null, readinessChecks: [] },
  reducers: {
    localeRead(state, { payload }) {
      // A new object would render every time label again.
      if (!shallowEqual(state.locale, payload)) {
        state.locale = payload;
      }
    },
    capabilitiesRead(state, { payload }) {
      state.capabilities = payload;
    },
    alarmPermissionRead(state, { payload }) {
      state.alarmPermission = payload;
    },
    readinessChecksRead(state, { payload }) {
      state.readinessChecks = payload;
    },
  },
});

export const deviceReducer = slice.reducer;
export const { localeRead, capabilitiesRead, alarmPermissionRead, readinessChecksRead } =
  slice.actions;
