import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import {
  alertLinkOpenFailed,
  alertLinkOpenFinished,
  alertLinkOpenRequested,
  alertLinkRetryRequested,
} from '../links/actions';
import { snoozeFailed } from '../scheduler/actions';
import {
  alertClosed,
  alertPresented,
  lockScreenAlertOpened,
  responseFailureDismissed,
} from './actions';

const slice = createSlice({
  name: 'alert',
  initialState: {
    presentedAlarmId: null,
    // Actions and link launches in progress. The lock-screen alert stays open until they end.
    operationCount: 0,
    // The lock-screen alert also stays open until the user dismisses this failure.
    responseFailure: null,
  },
  reducers: {
    alarmActionStarted(state) {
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
      .addCase(alertLinkOpenFinished, state => {
        state.operationCount -= 1;
      })
      .addCase(snoozeFailed, (state, { payload: title }) => {
        state.responseFailure = { kind: 'snooze', title };
      })
      .addCase(alertLinkOpenFailed, (state, { payload: { trigger, url, isExpired } }) => {
        if (!isExpired) {
          state.responseFailure = { kind: 'open', title: trigger.title, trigger, url };
        }
      })
      .addMatcher(isAnyOf(alertLinkOpenRequested, alertLinkRetryRequested), state => {
        state.operationCount += 1;
      })
      // The app's own screens have shown a failure from before the lock-screen alert opened.
      .addMatcher(
        isAnyOf(responseFailureDismissed, alertLinkRetryRequested, lockScreenAlertOpened),
        state => {
          state.responseFailure = null;
        },
      );
  },
});

export const alertReducer = slice.reducer;
export const { alarmActionStarted, alarmActionFinished } = slice.actions;
