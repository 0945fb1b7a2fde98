// The meetings as their organisers know them, and the user's choices for each. The app sees only
// the provider's rows. A row's notes hold its meeting's key, by which an alarm is attributed.
import { buildCalendarEvent } from '../../../dev/sampleData/buildCalendarEvent';
import { DAY_MS } from '../../../src/constants/time';
import { createOccurrenceId } from '../../../src/domain/events/identity';
import { getFiringKey, isPending } from './alarmStates';

export const CALL_LINK = 'https://zoom.us/j/1234567890';

// Sync lists the events that start in this range around the current time.
export const READ_BEFORE_MS = 2 * DAY_MS;
export const READ_AFTER_MS = 80 * DAY_MS;

export const RETENTION_MS = 30 * DAY_MS;

export const NO_CHOICES = {
  // Null follows the calendar. A timing is an offset in minutes, or `{ fireAt, startAt }` when fixed.
  timings: null,
  deletedOffsets: [],
  isImported: false,
  isNightAllowed: false,
  editedFields: {},
};

export function createMeeting(key, fields) {
  return {
    key,
    title: `Meeting ${key}`,
    status: 'confirmed',
    // The id that the occurrences of a series share, and the start that identifies one of them.
    uid: key,
    originalStart: null,
    seriesTitle: null,
    rowVersion: 0,
    choices: NO_CHOICES,
    // True once the specification allows more than one outcome, as after an interrupted edit.
    isIndeterminate: false,
    // The kinds of change since sync last listed the meeting: 'row', 'identity' or 'details'.
    unsyncedChanges: new Set(),
    // The earliest start that the app may have stored, from which its retention counts.
    earliestStartTime: Date.parse(fields.start),
    rungStarts: new Set(),
    // The firing keys of the alarms that were pending before the meeting rang for their start.
    keysBeforeRing: new Set(),
    // When an overtaken alarm was set to ring at once, which is ahead after the clock is set back.
    moveSyncTimes: new Set(),
    // The ids of the skipped-series records that the user created for this meeting's series.
    skipIds: [],
    ...fields,
  };
}

/** A one-off meeting is a series of one here. */
export const listSeriesMeetings = ({ model }, { uid }) =>
  model.meetings.filter(other => other.uid === uid);

export function updateChoices(meeting, changes) {
  meeting.choices = { ...meeting.choices, ...changes };
}

export const isFixed = timing => typeof timing === 'object';

/** A choice may expire at any sync from RETENTION_MS after the start. */
export function applyElapsedTime(simulation) {
  const now = simulation.getTime();
  for (const meeting of simulation.model.meetings) {
    meeting.isIndeterminate ||=
      meeting.choices !== NO_CHOICES && now >= meeting.earliestStartTime + RETENTION_MS;
    for (const timing of meeting.choices.timings?.filter(isFixed) ?? []) {
      timing.hasPassed ||= timing.fireAt <= now;
    }
  }
}

/** Without a stable id, a vanished meeting that returns with another title and start is a new one. */
export function markUnidentifiableMeetings(simulation) {
  for (const { content, startAt } of simulation
    .getStoredRecords('event')
    .filter(event => event.isMissing)) {
    const meeting = simulation.model.meetings.find(({ key }) => key === content.notes);
    meeting.isIndeterminate ||=
      !meeting.hasStableId && meeting.title !== content.title && meeting.start !== startAt;
  }
}

export const isAllDay = meeting => !meeting.start.includes('T');

export function isInReadRange({ start }, now) {
  return Date.parse(start) > now - READ_BEFORE_MS && Date.parse(start) < now + READ_AFTER_MS;
}

export function createRows(meeting) {
  const { uid, originalStart, status, title, start } = meeting;
  const appendStart = id => (originalStart ? createOccurrenceId(id, originalStart) : id);
  return (status === 'deleted' ? [] : meeting.calendarIds).map(calendarId =>
    buildCalendarEvent({
      id: appendStart(`${uid}-${calendarId}-${meeting.rowVersion}`),
      stableId: meeting.hasStableId ? appendStart(uid) : null,
      calendarId,
      start: isAllDay(meeting) ? start : Date.parse(start),
      title: status === 'cancelledByTitle' ? `Canceled: ${title}` : title,
      notes: meeting.key,
      url: meeting.link,
      offsets: meeting.offsets,
      isUnanswered: meeting.isUnanswered,
      isDeclined: status === 'declined',
    }),
  );
}

export function publishRows({ device, model }) {
  const rows = model.calendarAccess === 'empty' ? [] : model.meetings.flatMap(createRows);
  device.calendarSource.controls.setEvents(rows);
}

/** Undefined for a manual alarm, which includes a detached one. */
export function findMeeting({ model }, alarm) {
  return alarm.source === 'manual' ? undefined : model.meetingsByAlarmId.get(alarm.id);
}

/** A deleted row loses its notes, so each attribution is remembered. */
export function attributeAlarms({ model }, alarms) {
  for (const { id, notes, fireAt, updatedAt } of alarms.filter(alarm => alarm.notes)) {
    const meeting = model.meetings.find(({ key }) => key === notes);
    model.meetingsByAlarmId.set(id, meeting);
    if (fireAt === updatedAt) {
      meeting.moveSyncTimes.add(Date.parse(fireAt));
    }
  }
}

export function recordAlarmsBeforeRing(simulation, alarms) {
  for (const alarm of alarms.filter(isPending)) {
    const meeting = findMeeting(simulation, alarm);
    if (meeting && !meeting.rungStarts.has(alarm.sourceStartAt)) {
      meeting.keysBeforeRing.add(getFiringKey(alarm.id, alarm.fireAt));
    }
  }
}
