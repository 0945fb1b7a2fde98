import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'scheduler',
  initialState: {
    isReconciled: false,
    unregisteredCount: 0,
    hasSchedulingFailure: false,
    // The delivered triggers that have not timed out. See withoutRecord.js.
    ringingTriggers: [],
  },
  reducers: {
    alarmsReconciled(state) {
      state.isReconciled = true;
    },
    triggersUpdated(state, { payload }) {
      Object.assign(state, payload);
    },
    ringingTriggersRead(state, { payload }) {
      state.ringingTriggers = payload;
    },
  },
});

export const schedulerReducer = slice.reducer;
export const { alarmsReconciled, triggersUpdated, ringingTriggersRead } = slice.actions;
