import { createSlice } from '@reduxjs/toolkit';
import {
  alertClosed,
  alertLinkOpenFinished,
  alertLinkOpenRequested,
  alertPresented,
} from './actions';

const slice = createSlice({
  name: 'alert',
  initialState: {
    isPresented: false,
    // The system's ringing alerts, which stand in for alarms that storage has not delivered.
    ringingTriggers: [],
    silencedTriggerIds: [],
    // Actions and link launches in progress. The lock-screen alert stays open until they end.
    operationCount: 0,
  },
  reducers: {
    ringingTriggersRead(state, { payload }) {
      state.ringingTriggers = payload;
    },
    alarmActionStarted(state, { payload: triggerIds }) {
      state.silencedTriggerIds.push(...triggerIds);
      state.operationCount += 1;
    },
    alarmActionFinished(state) {
      state.operationCount -= 1;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(alertPresented, state => {
        state.isPresented = true;
      })
      .addCase(alertClosed, state => {
        state.isPresented = false;
      })
      .addCase(alertLinkOpenRequested, state => {
        state.operationCount += 1;
      })
      .addCase(alertLinkOpenFinished, state => {
        state.operationCount -= 1;
      });
  },
});

export const alertReducer = slice.reducer;
export const { ringingTriggersRead, alarmActionStarted, alarmActionFinished } = slice.actions;
