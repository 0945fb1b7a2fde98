import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { alertLinkOpenFinished, alertLinkOpenRequested } from '../links/actions';
import {
  alertClosed,
  alertPresented,
  lockScreenAlertOpened,
  snoozeFailed,
  snoozeFailureDismissed,
} from './actions';

const slice = createSlice({
  name: 'alert',
  initialState: {
    presentedAlarmId: null,
    silencedTriggerIds: [],
    // Actions and link launches in progress. The lock-screen alert stays open until they end.
    operationCount: 0,
    // The lock-screen alert also stays open until the user dismisses this failure.
    failedSnoozeTitle: null,
  },
  reducers: {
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
      .addCase(alertPresented, (state, { payload: alarmId }) => {
        state.presentedAlarmId = alarmId;
      })
      .addCase(alertClosed, state => {
        state.presentedAlarmId = null;
      })
      .addCase(alertLinkOpenRequested, state => {
        state.operationCount += 1;
      })
      .addCase(alertLinkOpenFinished, state => {
        state.operationCount -= 1;
      })
      .addCase(snoozeFailed, (state, { payload: title }) => {
        state.failedSnoozeTitle = title;
      })
      // A failure from before the lock-screen alert opened was shown in a toast.
      .addMatcher(isAnyOf(snoozeFailureDismissed, lockScreenAlertOpened), state => {
        state.failedSnoozeTitle = null;
      });
  },
});

export const alertReducer = slice.reducer;
export const { alarmActionStarted, alarmActionFinished } = slice.actions;
