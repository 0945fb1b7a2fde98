import { createSelector } from '@reduxjs/toolkit';
import { getNextTransitionTime } from '../../domain/alarms/reconciliation';
import {
  compareByFireTime,
  findDuplicates,
  isAwaitingResponse,
  isCancelled,
  isFinished,
  isMuted,
  isPending,
  removeDuplicates,
} from '../../domain/alarms/record';
import { selectIsAlarmPermitted } from '../device/selectors';

export const selectAlarmsById = state => state.alarms.alarmsById;
export const selectAlarmById = (state, id) => state.alarms.alarmsById[id];
export const selectUnsavedIds = state => state.alarms.unsavedIds;
export const selectWriteError = state =>
  selectUnsavedIds(state).length > 0 ? 'writeFailed' : null;

/** Includes duplicates and the hidden records. */
export const selectAllAlarms = createSelector(selectAlarmsById, alarmsById =>
  Object.values(alarmsById),
);

/** The ringing and the missed alarms, with their duplicates. */
export const selectAlarmsAwaitingResponse = createSelector(selectAllAlarms, alarms =>
  alarms.filter(isAwaitingResponse),
);

/** Returns one alarm for each row, earliest first. */
const listRows = (alarms, isListed) =>
  removeDuplicates(alarms.filter(isListed).sort(compareByFireTime));

export const selectAlertingAlarms = createSelector(selectAllAlarms, alarms =>
  listRows(alarms, isAwaitingResponse).reverse(),
);

export const selectUpcomingAlarms = createSelector(selectAllAlarms, alarms =>
  listRows(alarms, alarm => alarm.state === 'scheduled'),
);

/** The unanswered invitations that will not ring at night, not even through a duplicate. */
export const selectMutedAlarms = createSelector(
  selectAllAlarms,
  selectUpcomingAlarms,
  (alarms, upcomingAlarms) =>
    listRows(alarms, alarm => isMuted(alarm) && isPending(alarm)).filter(
      alarm => findDuplicates(upcomingAlarms, alarm).length === 0,
    ),
);

/** `source` is 'calendar' or 'reminder'. */
export const selectHasUpcomingImport = (state, source) =>
  selectAllAlarms(state).some(alarm => alarm.source === source && isPending(alarm));

export const selectPastAlarms = createSelector(selectAllAlarms, alarms =>
  listRows(alarms, alarm => isFinished(alarm) && !isCancelled(alarm) && !isMuted(alarm)).reverse(),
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
