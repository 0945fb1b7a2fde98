import { createSelector } from '@reduxjs/toolkit';
import { compareByFireTime, removeDuplicates } from '../../domain/alarmRecord';
import { selectAlertingAlarms, selectIsReconciled } from '../alarms/selectors';
import { convertTriggerToAlarm } from '../alarms/triggerContent';
import { selectUnreadableAlarmIds } from '../storage/selectors';

export const selectSilencedTriggerIds = state => state.alert.silencedTriggerIds;

/** True if the store cannot tell the state of the alarm, so that only its trigger describes it. */
export const selectIsAlarmUnavailable = (state, alarmId) =>
  !selectIsReconciled(state) || selectUnreadableAlarmIds(state).includes(alarmId);

const selectUnavailableAlarms = createSelector(
  state => state.alert.ringingTriggers,
  selectIsReconciled,
  selectUnreadableAlarmIds,
  (triggers, isReconciled, unreadableIds) =>
    triggers
      .filter(trigger => !isReconciled || unreadableIds.includes(trigger.alarmId))
      .map(convertTriggerToAlarm),
);

/** One item for each distinct alarm that rings now, also before and after a failed load. */
export const selectRingingAlerts = createSelector(
  selectAlertingAlarms,
  selectUnavailableAlarms,
  selectSilencedTriggerIds,
  (alertingAlarms, unavailableAlarms, silencedIds) =>
    removeDuplicates([
      ...alertingAlarms.filter(alarm => alarm.state === 'alerting'),
      ...unavailableAlarms,
    ])
      .filter(alarm => !silencedIds.includes(alarm.systemAlarmId))
      .sort(compareByFireTime),
);

export const selectIsAlertPresented = state =>
  state.alert.isPresented && selectRingingAlerts(state).length > 0;

export const selectIsAlertFinished = state =>
  state.alert.operationCount === 0 && selectRingingAlerts(state).length === 0;
