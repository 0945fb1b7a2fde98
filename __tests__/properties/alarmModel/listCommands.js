// What the user does on a row of the list, and on the toast that follows a deletion.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import {
  alarmDeleteRequested,
  alarmDismissRequested,
  alarmUnmuteRequested,
  alarmUpdateRequested,
  deletionUndoRequested,
  missedAlarmsDismissRequested,
  seriesSkipRequested,
} from '../../../src/store/alarms/actions';
import { selectAlarmStatus, selectLastDeletion } from '../../../src/store/events/selectors';
import { getFireTime, getFiringKey, isPending, isSynced } from './alarmStates';
import { indexArbitrary, pickItem } from './arbitraries';
import { isAtCapacity } from './invariants';
import { findMeeting, isFixed, isInReadRange, listSeriesMeetings, updateChoices } from './meetings';
import {
  getFixedOffset,
  isTimingAhead,
  listCalendarOffsets,
  listEnabledCalendars,
  listTimings,
  readSettings,
} from './ringTimes';
import { confirmManualAlarms, describeRow, sendRowEdit } from './rows';

/** Deleting one alarm leaves the meeting's others. Deleting its only one silences the meeting. */
function getChoicesAfterDeletion(simulation, meeting, rowAlarms) {
  const settings = readSettings(simulation);
  const isTimingOf = (timing, alarm) =>
    isFixed(timing)
      ? alarm.userEdited && Date.parse(alarm.timing) === timing.fireAt
      : alarm.sourceAlertOffsetMin === timing;
  const isOwn = alarm => findMeeting(simulation, alarm) === meeting;
  const isDeleted = timing => rowAlarms.some(alarm => isOwn(alarm) && isTimingOf(timing, alarm));
  const timings = listTimings(meeting, settings);
  const keptTimings = timings.filter(timing => !isDeleted(timing));
  const alarms = simulation
    .getStoredAlarms()
    .filter(alarm => isOwn(alarm) && alarm.sourceStartAt === meeting.start);
  const hasOtherAlarm = keptTimings.some(
    timing =>
      isTimingAhead(meeting, timing, settings) || alarms.some(alarm => isTimingOf(timing, alarm)),
  );
  const { choices } = meeting;
  return hasOtherAlarm && choices.timings === null
    ? { deletedOffsets: [...choices.deletedOffsets, ...timings.filter(isDeleted)] }
    : { timings: hasOtherAlarm ? keptTimings : [] };
}

/** False if the app may know other timings for `meeting`, or for one of its copies, than the model. */
function hasKnownTimings(simulation, meeting) {
  const calendars = listEnabledCalendars(meeting, readSettings(simulation));
  const offsetLists = calendars.map(calendar => String(listCalendarOffsets(meeting, calendar)));
  const { timings } = meeting.choices;
  return (
    (meeting.unsyncedChanges.size === 0 || timings?.length === 1) &&
    (timings ? !timings.some(timing => timing.hasPassed) : new Set(offsetLists).size === 1) &&
    simulation.model.isReconciled
  );
}

function setDeleted({ model }, alarms, isDeleted) {
  const methodName = isDeleted ? 'add' : 'delete';
  for (const { id, fireAt } of alarms) {
    model.deletedIds[methodName](id);
    model.cancelledKeys[methodName](getFiringKey(id, fireAt));
  }
}

async function undoDeletion(simulation, row, alarm) {
  const describeAlarm = ({ systemAlarmId, updatedAt, ...fields }) => fields;
  const isRestorable =
    simulation.model.isReconciled &&
    getFireTime(alarm) > simulation.getTime() &&
    !isAtCapacity([...simulation.getStoredAlarms(), ...row.alarms]);
  setDeleted(simulation, row.alarms, false);
  // An alert that the deletion silenced rings again.
  row.alarms.forEach(({ id, fireAt }) =>
    simulation.model.firedRowKeys.delete(getFiringKey(id, fireAt)),
  );
  const isUndone = await sendRowEdit(simulation, row, deletionUndoRequested(alarm.id));
  if (isUndone && isRestorable && !simulation.overlapsSync) {
    const restoredAlarm = simulation.getStoredAlarms().find(({ id }) => id === alarm.id);
    assert(restoredAlarm, `Undo did not restore alarm ${alarm.id}`);
    // The deletion ended the alert, and the clock has been set back before its fire time. After a
    // fault, the next reconcile schedules it.
    const isResetPending = simulation.hasFaulted && restoredAlarm.state === 'alerting';
    const changes = alarm.state === 'alerting' &&
      !isResetPending && { state: 'scheduled', alertedAt: null };
    const expectedFields = describeAlarm({ ...alarm, ...changes });
    assert.deepEqual(describeAlarm(restoredAlarm), expectedFields, 'Undo changed the alarm');
    confirmManualAlarms(simulation, row);
  }
  return isUndone;
}

/** The skip replaces the single deletion, so that a restore brings back the whole series. */
async function skipSeries(simulation, row, alarm) {
  const meeting = findMeeting(simulation, row.alarms.find(isSynced) ?? alarm);
  const { canSkipSeries } = simulation.select(selectLastDeletion);
  assert.equal(canSkipSeries, row.alarms.some(isSynced) && meeting.seriesTitle !== null);
  if (!canSkipSeries) {
    return false;
  }
  const previousIds = readSettings(simulation).skipIds;
  const isConfirmed = await sendRowEdit(simulation, row, seriesSkipRequested(alarm.id));
  const newIds = readSettings(simulation).skipIds.filter(id => !previousIds.includes(id));
  const wasSkipped =
    meeting.isIndeterminate || meeting.skipIds.some(id => previousIds.includes(id));
  assert(!isConfirmed || wasSkipped || newIds.length === 1, 'The skip is not stored');
  // A row can hold occurrences of both parts of a split series.
  row.alarms
    .filter(isSynced)
    .flatMap(other => listSeriesMeetings(simulation, findMeeting(simulation, other)))
    .forEach(other => other.skipIds.push(...newIds));
  // The app takes the parts of a split for one series if it has not read the split yet, or if it no
  // longer reads this part.
  const parts = simulation.model.meetings.filter(
    other => other.seriesTitle === meeting.seriesTitle,
  );
  const isListed = other =>
    other.status === 'confirmed' && isInReadRange(other, simulation.getTime());
  const isUnread =
    !meeting.hasStableId && !parts.some(other => other.uid === meeting.uid && isListed(other));
  if (
    parts.some(
      other => other.unsyncedChanges.has('split') || (isUnread && other.uid !== meeting.uid),
    )
  ) {
    parts.forEach(other => Object.assign(other, { isIndeterminate: true }));
  }
  return isConfirmed;
}

const FOLLOW_UPS = { undoDeletion, skipSeries };

async function deleteAlarm(simulation, { index, followUp }) {
  const alarm = pickItem(simulation.getVisibleAlarms(), index);
  if (!alarm) {
    return;
  }
  const row = describeRow(simulation, alarm);
  const pendingAlarms = row.alarms.filter(isPending);
  const hasPendingAlarm = meeting =>
    pendingAlarms.some(other => findMeeting(simulation, other) === meeting);
  const changes = row.meetings.filter(hasPendingAlarm).map(meeting => ({
    meeting,
    choices: getChoicesAfterDeletion(simulation, meeting, pendingAlarms),
    isKnown: hasKnownTimings(simulation, meeting),
  }));
  if (!(await sendRowEdit(simulation, row, alarmDeleteRequested(alarm.id)))) {
    return;
  }
  setDeleted(simulation, row.alarms, true);
  const isReverted =
    followUp && simulation.isRunning() && (await FOLLOW_UPS[followUp](simulation, row, alarm));
  for (const { meeting, choices, isKnown } of isReverted ? [] : changes) {
    updateChoices(meeting, choices);
    meeting.isIndeterminate ||= !isKnown;
  }
}

/** Ring on a muted row, or Update on one whose meeting moved away from its fixed time. */
async function pressRowAction(simulation, { index }) {
  const getStatus = alarm => simulation.select(selectAlarmStatus, alarm.id);
  const alarms = simulation
    .getVisibleAlarms()
    .filter(alarm => isPending(alarm) && ['notAccepted', 'eventMoved'].includes(getStatus(alarm)));
  const alarm = pickItem(alarms, index);
  if (!alarm) {
    return;
  }
  const isMuted = getStatus(alarm) === 'notAccepted';
  const row = describeRow(simulation, alarm);
  const request = (isMuted ? alarmUnmuteRequested : alarmUpdateRequested)(alarm.id);
  for (const meeting of (await sendRowEdit(simulation, row, request)) ? row.meetings : []) {
    const timings = meeting.choices.timings?.map(timing =>
      isFixed(timing) ? getFixedOffset(timing, simulation.getTimeZone()) : timing,
    );
    updateChoices(meeting, isMuted ? { isNightAllowed: true } : { timings: timings ?? null });
  }
}

const isMissed = alarm => alarm.state === 'missed' && alarm.dismissedAt === null;

async function dismissAlarms(simulation, { index, isAll }) {
  const missedAlarms = simulation.getVisibleAlarms().filter(isMissed);
  const alarm = pickItem(missedAlarms, index);
  if (!alarm) {
    return;
  }
  const listRingingIds = () =>
    simulation
      .getVisibleAlarms()
      .filter(({ state }) => state === 'alerting')
      .map(({ id }) => id);
  const ringingIds = listRingingIds();
  const dismissedIds = (isAll ? missedAlarms : [alarm]).map(({ id }) => id);
  const request = isAll ? missedAlarmsDismissRequested() : alarmDismissRequested(alarm.id);
  if ((await simulation.sendRequest(request)) === 'confirmed' && simulation.model.isReconciled) {
    const storedAlarms = simulation.getStoredAlarms().filter(({ id }) => dismissedIds.includes(id));
    assert(!storedAlarms.some(isMissed), 'A dismissed alarm is still shown as missed');
    assert(
      ringingIds.every(id => listRingingIds().includes(id)),
      'Dismiss ended a ringing alarm',
    );
  }
}

export const LIST_COMMANDS = {
  deleteAlarm: {
    weight: 6,
    parameters: {
      index: indexArbitrary,
      followUp: fc.constantFrom(null, null, ...Object.keys(FOLLOW_UPS)),
    },
    run: deleteAlarm,
  },
  pressRowAction: { weight: 2, parameters: { index: indexArbitrary }, run: pressRowAction },
  dismissAlarms: {
    weight: 2,
    parameters: { index: indexArbitrary, isAll: fc.boolean() },
    run: dismissAlarms,
  },
};
