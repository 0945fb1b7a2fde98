import { createSelector } from '@reduxjs/toolkit';
import { getNextTransitionTime } from '../../domain/alarms/reconciliation';
import {
  compareByFireTime,
  isAwaitingResponse,
  isCancelled,
  isFinished,
} from '../../domain/alarms/record';
import { selectIsAlarmPermitted } from '../device/selectors';

export const selectAlarmsById = state => state.alarms.alarmsById;
export const selectAlarmById = (state, id) => state.alarms.alarmsById[id];
export const selectUnsavedIds = state => state.alarms.unsavedIds;
export const selectWriteError = state =>
  selectUnsavedIds(state).length > 0 ? 'writeFailed' : null;

/** Includes the hidden cancelled records. */
export const selectAllAlarms = createSelector(selectAlarmsById, alarmsById =>
  Object.values(alarmsById),
);

export const selectAlertingAlarms = createSelector(selectAllAlarms, alarms =>
  alarms.filter(isAwaitingResponse).sort(compareByFireTime).reverse(),
);

export const selectUpcomingAlarms = createSelector(selectAllAlarms, alarms =>
  alarms.filter(alarm => alarm.state === 'scheduled').sort(compareByFireTime),
);

export const selectPastAlarms = createSelector(selectAllAlarms, alarms =>
  alarms
    .filter(alarm => isFinished(alarm) && !isCancelled(alarm))
    .sort(compareByFireTime)
    .reverse(),
);

export const selectNextTransitionTime = createSelector(
  selectAllAlarms,
  selectIsAlarmPermitted,
  (alarms, isPermitted) =>
    alarms.reduce(
      (earliestTime, alarm) => Math.min(earliestTime, getNextTransitionTime(alarm, isPermitted)),
      Infinity,
    ),
);
