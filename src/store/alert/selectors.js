import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getNextTransitionTime } from '../../domain/alarms/reconciliation';
import { compareByFireTime, removeDuplicates } from '../../domain/alarms/record';
import { selectAlarmsAwaitingResponse, selectNextTransitionTime } from '../alarms/selectors';
import { selectRetryTime, selectSilencedTriggerIds } from '../scheduler/selectors';
import { selectAlertsWithoutRecord } from '../scheduler/withoutRecord';

export const selectPresentedAlarmId = state => state.alert.presentedAlarmId;

/** `{ kind: 'snooze', title }`, `{ kind: 'open', title, trigger, url }` or null. */
export const selectResponseFailure = state => state.alert.responseFailure;

/** One item for each distinct alarm that rings now, also before and after a failed load. */
export const selectRingingAlerts = createSelector(
  selectAlarmsAwaitingResponse,
  selectAlertsWithoutRecord,
  selectSilencedTriggerIds,
  (alertingAlarms, alertsWithoutRecord, silencedIds) =>
    removeDuplicates([
      ...alertingAlarms.filter(alarm => alarm.state === 'alerting'),
      ...alertsWithoutRecord,
    ])
      .filter(alarm => !silencedIds.includes(alarm.systemAlarmId))
      .sort(compareByFireTime),
  // Every refresh stores a new trigger list, and a new result would render the whole alarm list.
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Includes the timeouts of alerts that have no record. */
export const selectNextRefreshTime = state =>
  Math.min(
    selectNextTransitionTime(state),
    selectRetryTime(state),
    ...selectRingingAlerts(state).map(alarm => getNextTransitionTime(alarm, true)),
  );

export const selectIsAlertPresented = state =>
  selectPresentedAlarmId(state) !== null && selectRingingAlerts(state).length > 0;

export const selectIsAlertFinished = state =>
  state.alert.operationCount === 0 &&
  selectResponseFailure(state) === null &&
  selectRingingAlerts(state).length === 0;
