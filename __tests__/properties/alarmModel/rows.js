// What a row of the list stands for, and what the model may assume after an edit of it.
import { selectUnsavedIds } from '../../../src/store/alarms/selectors';
import { getFireTime, getFiringKey, getRowKey, isPending, isScheduled } from './alarmStates';
import { findMeeting } from './meetings';
import { listEnabledCalendars, readSettings } from './ringTimes';

const isUpcoming = alarm => isPending(alarm) || isScheduled(alarm);

/** Returns the duplicate `alarms` of the row of `alarm`, their `meetings` and their `eventIds`. */
export function describeRow(simulation, alarm) {
  const alarms = simulation
    .getVisibleAlarms()
    .filter(
      other => getRowKey(other) === getRowKey(alarm) && isUpcoming(other) === isUpcoming(alarm),
    );
  const meetings = new Set(alarms.map(other => findMeeting(simulation, other)).filter(Boolean));
  return { alarms, meetings: [...meetings], eventIds: alarms.map(({ eventId }) => eventId) };
}

/** An edit applies to its row, so a copy of the meeting with other alarms may keep those. */
export function coversAllCopies(simulation, meeting, calendarIds) {
  return listEnabledCalendars(meeting, readSettings(simulation)).every(({ calendarId }) =>
    calendarIds.includes(calendarId),
  );
}

export const listEventIds = (simulation, meeting) =>
  simulation
    .getVisibleAlarms()
    .filter(alarm => findMeeting(simulation, alarm) === meeting)
    .map(({ eventId }) => eventId);

const listEventAlarms = (simulation, { eventIds }) =>
  simulation.getVisibleAlarms().filter(({ eventId }) => eventIds.includes(eventId));

/**
 * Sends `request`, which edits `row`, and returns whether it was confirmed. A rejected edit must
 * change nothing, and an interrupted one may or may not be stored.
 */
export async function sendRowEdit(simulation, row, request) {
  const { confirmedFieldsById } = simulation.model;
  const editedIds = listEventAlarms(simulation, row).map(({ id }) => id);
  const calendarIds = row.alarms.map(alarm => alarm.sourceCalendarId);
  const partialMeetings = row.meetings.filter(
    meeting => !coversAllCopies(simulation, meeting, calendarIds),
  );
  const outcome = await simulation.sendRequest(request);
  if (outcome !== 'rejected') {
    editedIds.forEach(id => confirmedFieldsById.delete(id));
    for (const meeting of outcome === 'interrupted' ? row.meetings : partialMeetings) {
      meeting.isIndeterminate = true;
    }
  }
  return outcome === 'confirmed';
}

/** Records the manual alarms of `row` as the user sees them, which only the user may change. */
export function confirmManualAlarms(simulation, row) {
  const alarms = simulation.isRunning() ? listEventAlarms(simulation, row) : [];
  for (const alarm of alarms.filter(other => other.source === 'manual' && isScheduled(other))) {
    const { id, title, link, soundId, fireAt } = alarm;
    // Until the write of a snooze is retried, only its trigger records it.
    const isUnsavedSnooze = !isPending(alarm) && simulation.select(selectUnsavedIds).includes(id);
    if (getFireTime(alarm) > simulation.getTime() && !isUnsavedSnooze) {
      simulation.model.confirmedFieldsById.set(id, { title, link, soundId, fireAt });
    }
  }
}

/** Stops checking the alarms that are due at `fireAt`, which a response or a move can change. */
export function deleteConfirmedFieldsAt({ model }, fireAt) {
  for (const [id, fields] of model.confirmedFieldsById) {
    if (getFireTime(fields) === fireAt) {
      model.confirmedFieldsById.delete(id);
    }
  }
}

/** Lets every alarm fire at `fireAt`, which can equal an earlier fire time of the same alarm. */
export function allowFiringAt({ model }, fireAt) {
  const isAtTime = key => key.endsWith(getFiringKey('', fireAt));
  [...model.firedRowKeys.keys()].filter(isAtTime).forEach(key => model.firedRowKeys.delete(key));
  [...model.cancelledKeys].filter(isAtTime).forEach(key => model.cancelledKeys.delete(key));
}

/** The simulated clock stands still between steps, so a ring that a move causes can repeat a fire time. */
export function allowImmediateFiring({ model, getTime }, meeting) {
  for (const [key, rowKey] of model.firedRowKeys) {
    if (key.endsWith(getFiringKey('', getTime())) && rowKey?.includes(` ${meeting.key} `)) {
      model.firedRowKeys.delete(key);
    }
  }
}

/** An alarm rings again if one of `previousAlerts` has ended without a completed response. */
export function allowRingingAgain({ model, system }, previousAlerts) {
  const currentIds = system.getAlerts().map(({ trigger }) => trigger.id);
  for (const { trigger } of previousAlerts.filter(
    alert => !currentIds.includes(alert.trigger.id),
  )) {
    model.firedRowKeys.delete(getFiringKey(trigger.alarmId, trigger.fireAt));
  }
}
