// What the user does in the Editor.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { createSavePayload, setFormTime, toggleTiming } from '../../../src/domain/editor/form';
import { createFormTime } from '../../../src/domain/editor/formTime';
import { createImportDraft } from '../../../src/domain/import/items';
import { alarmSaveRequested } from '../../../src/store/alarms/actions';
import { selectAlarmEvent, selectEditorForm } from '../../../src/store/events/selectors';
import { defaultSoundChangeRequested } from '../../../src/store/soundLibrary/actions';
import { toIsoString } from '../../../src/utils/zonedTime';
import { getFireTime, getFiringKey, isPending, isScheduled } from './alarmStates';
import { getAlignedTime, indexArbitrary, pickItem } from './arbitraries';
import { moveMeeting, startArbitrary } from './calendarCommands';
import { createRows, findMeeting, NO_CHOICES, publishRows, updateChoices } from './meetings';
import { getRingTime } from './ringTimes';
import { allowFiringAt, confirmManualAlarms, describeRow, listEventIds, sendRowEdit } from './rows';
import { syncNow } from './syncCommands';

const EDITED_LINK = 'https://example.org/mine';

const isTimeEdit = ({ changedFields }) =>
  ['startAt', 'timings'].some(field => changedFields.includes(field));

function openForm(simulation, options) {
  const newId = simulation.device.idGenerator.createId();
  return simulation.select(selectEditorForm, { ...options, newId, now: simulation.getTime() });
}

function pickTime(simulation, form, minutes) {
  return setFormTime(form, createFormTime(getAlignedTime(simulation, minutes), form.time.timeZone));
}

/** Converts the form's timings, in which a fixed time is an ISO instant, to the model's. */
function convertTimings({ startAt, timings }, previousTimings) {
  return timings.map(timing => {
    if (typeof timing === 'number') {
      return timing;
    }
    const fireAt = Date.parse(timing);
    return { ...previousTimings?.find(other => other.fireAt === fireAt), fireAt, startAt };
  });
}

function listRingTimes(simulation, values) {
  const timeZone = simulation.getTimeZone();
  return convertTimings(values)
    .map(timing => getRingTime(values.startAt, timing, timeZone))
    .filter(time => time > simulation.getTime());
}

async function createAlarm(simulation, { minutes, timings, ...fields }) {
  const initialForm = openForm(simulation, {});
  const form = { ...pickTime(simulation, initialForm, minutes), ...fields, timings };
  const payload = createSavePayload(initialForm, form);
  const ringTimes = listRingTimes(simulation, payload.values);
  ringTimes.forEach(time => allowFiringAt(simulation, time));
  if ((await simulation.sendRequest(alarmSaveRequested(payload))) === 'confirmed') {
    const alarms = simulation.getStoredAlarms().filter(({ eventId }) => eventId === form.eventId);
    assert.deepEqual(new Set(alarms.map(getFireTime)), new Set(ringTimes), 'Wrong saved times');
    confirmManualAlarms(simulation, { eventIds: [form.eventId] });
  }
}

function applyEdit(simulation, form, meeting, { minutes, timing, ...fields }) {
  if (minutes) {
    return pickTime(simulation, form, minutes);
  }
  if (timing !== undefined) {
    return toggleTiming(form, timing);
  }
  // The key keeps the alarms of different meetings from becoming duplicates.
  const title = fields.title && [fields.title, meeting?.key].join(' ').trim();
  return { ...form, ...fields, ...(title && { title }) };
}

/** A new time on a synced meeting that would not ring makes it an imported one, which does. */
function recordConversionToImport(simulation, meeting, { eventId }) {
  const event = simulation.getStoredRecords('event').find(({ id }) => id === eventId);
  if (event?.source === 'calendar' && !meeting.choices.isImported) {
    updateChoices(meeting, { isImported: true });
    // An import is not followed into a calendar that is off.
    meeting.isIndeterminate ||= !meeting.calendarIds.includes(event.calendarId);
  }
}

/** The times of a manual form with another start become fixed times of a meeting in its row. */
function getMeetingValues(simulation, { source, values }, ownAlarm, eventsBefore) {
  const { eventId, sourceStartAt: startAt } = ownAlarm;
  if (source || values.startAt === startAt) {
    // The row can hold another occurrence, whose fixed time counts from its own start.
    const event = eventsBefore.find(({ id }) => id === eventId);
    return { ...values, startAt: event?.startAt ?? values.startAt };
  }
  const getTime = timing => getRingTime(values.startAt, timing, simulation.getTimeZone());
  return { startAt, timings: values.timings.map(getTime).map(toIsoString) };
}

function recordEdit(simulation, meeting, { alarm, rowAlarms, eventsBefore }, payload) {
  const { values, changedFields, isDetached } = payload;
  const ownAlarm = [alarm, ...rowAlarms].find(other => findMeeting(simulation, other) === meeting);
  const { editedFields, timings, isNightAllowed } = meeting.choices;
  const entries = ['title', 'link', 'soundId']
    .filter(field => changedFields.includes(field))
    .map(field => [field, values[field]]);
  updateChoices(meeting, { editedFields: { ...editedFields, ...Object.fromEntries(entries) } });
  if (isTimeEdit(payload)) {
    const meetingValues = getMeetingValues(simulation, payload, ownAlarm, eventsBefore);
    updateChoices(meeting, {
      timings: convertTimings(meetingValues, timings),
      isNightAllowed: isNightAllowed || alarm.state === 'muted',
    });
    meeting.rungStarts.clear();
    recordConversionToImport(simulation, meeting, ownAlarm);
  }
  if (isDetached) {
    updateChoices(meeting, { timings: [] });
  }
}

/** With `moveMinutes`, the meeting moves and is synced while the Editor is open. */
async function editAlarm(simulation, { index, edit, moveMinutes }) {
  const openedAlarm = pickItem(simulation.getVisibleAlarms(), index);
  const meeting = openedAlarm && findMeeting(simulation, openedAlarm);
  if (!openedAlarm || (edit.isDetached && !meeting)) {
    return;
  }
  const initialForm = openForm(simulation, { alarmId: openedAlarm.id });
  if (meeting && moveMinutes !== null) {
    moveMeeting(simulation, meeting, { minutes: moveMinutes });
    publishRows(simulation);
    await syncNow(simulation);
  }
  const alarm =
    simulation.isRunning() && simulation.getVisibleAlarms().find(({ id }) => id === openedAlarm.id);
  if (alarm) {
    const form = applyEdit(simulation, initialForm, meeting, edit);
    await saveEdit(simulation, alarm, createSavePayload(initialForm, form));
  }
}

async function saveEdit(simulation, alarm, payload) {
  const row = describeRow(simulation, alarm);
  const startAt = payload.source
    ? simulation.select(selectAlarmEvent, alarm.id).startAt
    : payload.values.startAt;
  const values = { ...payload.values, startAt };
  const ringTimes = listRingTimes(simulation, values);
  const isTimeChanged = isTimeEdit(payload);
  if (isTimeChanged) {
    ringTimes.forEach(time => allowFiringAt(simulation, time));
  }
  // A sync that overlaps the Save can move the events after it.
  const target = {
    alarm,
    rowAlarms: row.alarms,
    eventsBefore: simulation.getStoredRecords('event'),
  };
  if (await sendRowEdit(simulation, row, alarmSaveRequested(payload))) {
    row.meetings.forEach(meeting =>
      recordEdit(simulation, meeting, target, { ...payload, values }),
    );
    confirmManualAlarms(simulation, row);
    // A detached late alarm does not ring at its timing, and stays as long as that does.
    const keepsTime =
      ringTimes.includes(getFireTime(alarm)) ||
      (startAt === alarm.sourceStartAt && values.timings.includes(alarm.timing));
    const isMoved = isTimeChanged && isPending(alarm) && !keepsTime;
    if (isMoved && alarm.source === 'manual') {
      simulation.model.cancelledKeys.add(getFiringKey(alarm.id, alarm.fireAt));
    }
  }
}

/** Import offers the meetings that are ahead and have no alarm that will ring. */
async function importMeeting(simulation, { index, timings }) {
  const { model } = simulation;
  const alarms = simulation.getVisibleAlarms().filter(isScheduled);
  const meetings = model.meetings.filter(
    meeting =>
      meeting.status === 'confirmed' &&
      !meeting.unsyncedChanges.has('row') &&
      !meeting.unsyncedChanges.has('split') &&
      !alarms.some(alarm => findMeeting(simulation, alarm) === meeting),
  );
  const meeting = model.calendarAccess === 'normal' && pickItem(meetings, index);
  if (!meeting) {
    return;
  }
  const [deviceEvent] = createRows(meeting);
  const draft = createImportDraft({ ...deviceEvent, source: 'calendar' }, 'Untitled event');
  const form = openForm(simulation, { draft });
  const payload = createSavePayload(form, { ...form, timings });
  listRingTimes(simulation, payload.values).forEach(time => allowFiringAt(simulation, time));
  const alarm = { sourceCalendarId: deviceEvent.calendarId };
  const row = { alarms: [alarm], meetings: [meeting], eventIds: listEventIds(simulation, meeting) };
  if (await sendRowEdit(simulation, row, alarmSaveRequested(payload))) {
    const { isNightAllowed } = meeting.choices;
    meeting.choices = { ...NO_CHOICES, isNightAllowed, timings, isImported: true };
    meeting.rungStarts.clear();
  }
}

// Few distinct values make duplicates frequent.
const titleArbitrary = fc.constantFrom('Exam', 'Call');
const minutesArbitrary = fc.constantFrom(5, 10, 15, 30, 60, 1440, 100000);
const soundArbitrary = fc.constantFrom('harp', 'pulse');
const timingsArbitrary = fc.constantFrom([0], [0], [-5], [0, -15], [-5, -1440]);
const editArbitrary = fc.oneof(
  fc.record({ minutes: minutesArbitrary }),
  fc.record({ timing: fc.constantFrom(0, -5, -15) }),
  fc.record({ title: titleArbitrary }),
  fc.record({ link: fc.constant(EDITED_LINK) }),
  fc.record({ soundId: soundArbitrary }),
  fc.record({ isDetached: fc.constant(true) }),
);

export const EDIT_COMMANDS = {
  createAlarm: {
    weight: 4,
    parameters: {
      minutes: minutesArbitrary,
      title: titleArbitrary,
      link: fc.constantFrom('', EDITED_LINK),
      timings: timingsArbitrary,
    },
    run: createAlarm,
  },
  editAlarm: {
    weight: 10,
    parameters: {
      index: indexArbitrary,
      edit: editArbitrary,
      moveMinutes: fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, startArbitrary),
    },
    run: editAlarm,
  },
  importMeeting: {
    weight: 3,
    parameters: { index: indexArbitrary, timings: timingsArbitrary },
    run: importMeeting,
  },
  changeDefaultSound: {
    weight: 1,
    parameters: { soundId: soundArbitrary },
    run: (simulation, { soundId }) => simulation.sendRequest(defaultSoundChangeRequested(soundId)),
  },
};
