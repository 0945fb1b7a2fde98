import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

const slice = createSlice({
  name: 'scheduler',
  initialState: {
    isReconciled: false,
    registeredUntil: null,
    hasSchedulingFailure: false,
    // The alarms whose trigger the system rejected.
    unscheduledAlarmIds: [],
    // The time of the next reconcile that repeats a failed call or checks a delivery.
    retryAt: null,
    // The triggers that the user answered in this process. Their responses may still be queued.
    silencedTriggerIds: [],
    // The delivered triggers that have not timed out. See withoutRecord.js.
    ringingTriggers: [],
  },
  reducers: {
    reconcileStarted(state) {
      state.retryAt = null;
    },
    retryScheduled(state, { payload: retryAt }) {
      state.retryAt = retryAt;
    },
    triggersSilenced(state, { payload: triggerIds }) {
      state.silencedTriggerIds.push(...triggerIds);
    },
    alarmsReconciled(state) {
      state.isReconciled = true;
    },
    triggersUpdated(state, { payload: { unscheduledAlarmIds = [], ...status } }) {
      Object.assign(state, status);
      // A new array would render every row of the list.
      if (!shallowEqual(state.unscheduledAlarmIds, unscheduledAlarmIds)) {
        state.unscheduledAlarmIds = unscheduledAlarmIds;
      }
    },
    ringingTriggersRead(state, { payload }) {
      state.ringingTriggers = payload;
    },
  },
});

export const schedulerReducer = slice.reducer;
export const {
  reconcileStarted,
  retryScheduled,
  triggersSilenced,
  alarmsReconciled,
  triggersUpdated,
  ringingTriggersRead,
} = slice.actions;
