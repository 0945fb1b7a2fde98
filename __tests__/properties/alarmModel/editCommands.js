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

export function getAlignedTime(simulation, minutesAhead) {
  const intervalMs = 5 * MINUTE_MS;
  return Math.ceil(simulation.getTime() / intervalMs) * intervalMs + minutesAhead * MINUTE_MS;
}

function deleteConfirmedField(model, id, field) {
  delete model.confirmedFieldsById.get(id)?.[field];
}

async function createAlarm(simulation, { minutes, title, link }) {
  const id = simulation.device.idGenerator.createId();
  const fields = { title, link, fireAt: toIsoString(getAlignedTime(simulation, minutes)) };
  const values = { ...fields, ...MANUAL_SOURCE_FIELDS, timeZone: 'UTC' };
  if (await simulation.sendRequest(alarmSaveRequested({ id, values, changedFields: [] }))) {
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
    changes.fireAt = toIsoString(getAlignedTime(simulation, minutes));
  }
  const isTimeChanged = minutes && changes.fireAt !== alarm.fireAt;
  if (isTimeChanged) {
    // The new `fireAt` may equal one that has fired or was cancelled.
    model.cancelledKeys.delete(getFiringKey(id, changes.fireAt));
    model.firedKeys.delete(getFiringKey(id, changes.fireAt));
  }
  const changedFields = Object.keys(changes);
  // An unconfirmed edit may or may not be stored.
  changedFields.forEach(field => deleteConfirmedField(model, id, field));
  const values = { ...alarm, ...changes };
  if (await simulation.sendRequest(alarmSaveRequested({ id, values, changedFields, isDetached }))) {
    if (alarm.source === 'manual' && alarm.state === 'scheduled') {
      model.confirmedFieldsById.set(id, { ...model.confirmedFieldsById.get(id), ...changes });
    }
    if (isTimeChanged) {
      model.cancelledKeys.add(getFiringKey(id, alarm.fireAt));
    }
  }
}

async function deleteAlarm(simulation, { index }) {
  const { model } = simulation;
  const alarm = pickItem(simulation.getVisibleAlarms(), index);
  const knownIds = simulation.getStoredAlarms().map(({ id }) => id);
  model.confirmedFieldsById.delete(alarm?.id);
  if (alarm && (await simulation.sendRequest(alarmDeleteRequested(alarm.id)))) {
    model.deletedIds.add(alarm.id);
    if (alarm.source === 'calendarSync') {
      model.deletedAlerts.push({ alarm, knownIds });
    }
    model.cancelledKeys.add(getFiringKey(alarm.id, alarm.fireAt));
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
    run: (simulation, { soundId }) => simulation.sendRequest(defaultSoundChangeRequested(soundId)),
  },
};
