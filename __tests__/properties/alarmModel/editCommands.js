// The user's edits.
import fc from 'fast-check';
import { MINUTE_MS } from '../../../src/constants/time';
import { MANUAL_SOURCE_FIELDS } from '../../../src/domain/alarms/record';
import { alarmDeleteRequested, alarmSaveRequested } from '../../../src/store/alarms/actions';
import { defaultSoundChangeRequested } from '../../../src/store/soundLibrary/actions';
import { toIsoString } from '../../../src/utils/zonedTime';
import { getFiringKey, pickItem } from './simulation';

// Few distinct values make duplicates and simultaneous alarms frequent.
export const titleArbitrary = fc.constantFrom('Exam', 'Call');
export const linkArbitrary = fc.constantFrom(null, 'https://example.org/call');
const minutesArbitrary = fc.constantFrom(5, 10, 15, 30, 60, 1440, 100000);
const soundArbitrary = fc.constantFrom('harp', 'pulse');
export const indexArbitrary = fc.nat(20);

export function getGridTime(simulation, minutesAhead) {
  const gridMs = 5 * MINUTE_MS;
  return Math.ceil(simulation.getTime() / gridMs) * gridMs + minutesAhead * MINUTE_MS;
}

function forgetField(model, id, field) {
  delete model.confirmedFieldsById.get(id)?.[field];
}

async function createAlarm(simulation, { minutes, title, link }) {
  const id = simulation.device.idGenerator.createId();
  const fields = { title, link, fireAt: toIsoString(getGridTime(simulation, minutes)) };
  const values = { ...fields, ...MANUAL_SOURCE_FIELDS, timeZone: 'UTC' };
  if (await simulation.confirm(alarmSaveRequested({ id, values, changedFields: [] }))) {
    simulation.model.confirmedFieldsById.set(id, fields);
  }
}

async function editAlarm(simulation, { index, edit: { minutes, isDetached, ...changes } }) {
  const { model } = simulation;
  const alarm = pickItem(simulation.getVisibleAlarms(), index);
  if (!alarm) {
    return;
  }
  const { id } = alarm;
  if (minutes) {
    changes.fireAt = toIsoString(getGridTime(simulation, minutes));
  }
  const isTimeChanged = minutes && changes.fireAt !== alarm.fireAt;
  if (isTimeChanged) {
    // The user may choose a time again that they ruled out before.
    model.forbiddenKeys.delete(getFiringKey(id, changes.fireAt));
    model.firedKeys.delete(getFiringKey(id, changes.fireAt));
  }
  const changedFields = Object.keys(changes);
  // An unconfirmed edit may or may not be stored.
  changedFields.forEach(field => forgetField(model, id, field));
  const values = { ...alarm, ...changes };
  if (await simulation.confirm(alarmSaveRequested({ id, values, changedFields, isDetached }))) {
    if (alarm.source === 'manual' && alarm.state === 'scheduled') {
      model.confirmedFieldsById.set(id, { ...model.confirmedFieldsById.get(id), ...changes });
    }
    if (isTimeChanged) {
      model.forbiddenKeys.add(getFiringKey(id, alarm.fireAt));
    }
  }
}

async function deleteAlarm(simulation, { index }) {
  const { model } = simulation;
  const alarm = pickItem(simulation.getVisibleAlarms(), index);
  const knownIds = simulation.getStoredAlarms().map(({ id }) => id);
  model.confirmedFieldsById.delete(alarm?.id);
  if (alarm && (await simulation.confirm(alarmDeleteRequested(alarm.id)))) {
    model.deletedIds.add(alarm.id);
    if (alarm.source === 'calendarSync') {
      model.deletedAlerts.push({ alarm, knownIds });
    }
    model.forbiddenKeys.add(getFiringKey(alarm.id, alarm.fireAt));
  }
}

const editArbitrary = fc.oneof(
  fc.record({ minutes: minutesArbitrary }),
  fc.record({ title: titleArbitrary }),
  fc.record({ soundId: soundArbitrary }),
  fc.record({ isDetached: fc.constant(true) }),
);

export const EDIT_COMMANDS = {
  createAlarm: {
    weight: 6,
    parameters: { minutes: minutesArbitrary, title: titleArbitrary, link: linkArbitrary },
    run: createAlarm,
  },
  editAlarm: {
    weight: 8,
    parameters: { index: indexArbitrary, edit: editArbitrary },
    run: editAlarm,
  },
  deleteAlarm: { weight: 2, parameters: { index: indexArbitrary }, run: deleteAlarm },
  changeDefaultSound: {
    weight: 1,
    parameters: { soundId: soundArbitrary },
    run: (simulation, { soundId }) => simulation.confirm(defaultSoundChangeRequested(soundId)),
  },
};
