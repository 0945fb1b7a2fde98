// What the list shows. A row is `{ alarm, status }`, where `status` is a key of `alarms.states`.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { DAY_MS } from '../../constants/time';
import { compareByFireTime, getFireTime, isSnoozed } from '../../domain/alarms/record';
import {
  selectAlertingAlarms,
  selectMutedAlarms,
  selectPastAlarms,
  selectUpcomingAlarms,
} from '../../store/alarms/selectors';
import { selectPauseEnd, selectSetUntil } from '../../store/calendars/selectors';
import { selectIsAlarmPermitted } from '../../store/device/selectors';
import { selectAlarmStatus, selectStartingAlarms } from '../../store/events/selectors';
import { selectSilenceReason } from '../../store/readiness/selectors';
import { selectRegisteredUntil } from '../../store/scheduler/selectors';

const CAPACITY_WARNING_MS = 7 * DAY_MS;
const STABLE_RESULT = {
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

/** The alarms whose time has passed without alarm permission. They stay 'scheduled'. */
const selectOverdueAlarms = createSelector(
  selectUpcomingAlarms,
  selectIsAlarmPermitted,
  (state, now) => now,
  (alarms, isPermitted, now) =>
    isPermitted ? [] : alarms.filter(alarm => getFireTime(alarm) <= now),
  STABLE_RESULT,
);

const selectFutureAlarms = createSelector(
  selectUpcomingAlarms,
  selectMutedAlarms,
  selectOverdueAlarms,
  (upcoming, muted, overdue) =>
    [...upcoming.slice(overdue.length), ...muted].sort(compareByFireTime),
);

function selectFutureStatus(state, alarm) {
  const status = isSnoozed(alarm) ? 'snoozed' : selectAlarmStatus(state, alarm.id);
  return selectSilenceReason(state, alarm.id) ?? status ?? 'scheduled';
}

const selectFutureStatuses = createSelector(
  state => state,
  selectFutureAlarms,
  (state, alarms) => alarms.map(alarm => selectFutureStatus(state, alarm)),
  STABLE_RESULT,
);

const selectUpcomingRows = createSelector(
  selectFutureAlarms,
  selectFutureStatuses,
  (alarms, statuses) => alarms.map((alarm, index) => ({ alarm, status: statuses[index] })),
);

const createRow = alarm => ({ alarm, status: alarm.state });

const selectPastRows = createSelector(
  selectPastAlarms,
  selectOverdueAlarms,
  selectStartingAlarms,
  (past, overdue, starting) =>
    [
      ...past.filter(alarm => !starting.includes(alarm)).map(createRow),
      ...overdue.map(alarm => ({ alarm, status: 'didNotRing' })),
    ].sort((first, second) => compareByFireTime(second.alarm, first.alarm)),
);

/** The time up to which every alarm is set, or null if neither the app nor the system omits one. */
export function selectCapacityEnd(state) {
  const times = [selectSetUntil(state), selectRegisteredUntil(state)].filter(Boolean);
  return times.length > 0 ? Math.min(...times) : null;
}

export const selectIsCapacityEndNear = (state, now) =>
  (selectCapacityEnd(state) ?? Infinity) < now + CAPACITY_WARNING_MS;

/** The input of `buildListItems`. The oldest ringing alarm is first, so a new one moves no Stop. */
export const selectListSections = createSelector(
  selectAlertingAlarms,
  selectStartingAlarms,
  selectUpcomingRows,
  selectPastRows,
  selectIsAlarmPermitted,
  (state, now) => now < selectPauseEnd(state),
  (state, now) => selectCapacityEnd(state) !== null && !selectIsCapacityEndNear(state, now),
  (alerting, starting, upcoming, past, isAlarmPermitted, isPaused, hasCapacityRow) => ({
    ringing: alerting
      .filter(alarm => alarm.state === 'alerting')
      .map(createRow)
      .reverse(),
    missed: alerting.filter(alarm => alarm.state === 'missed').map(createRow),
    starting: starting.map(createRow),
    upcoming,
    past,
    isAlarmPermitted,
    isPaused,
    hasCapacityRow,
  }),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
