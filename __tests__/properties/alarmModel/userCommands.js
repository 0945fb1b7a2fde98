// What the user does in the app and on the system alert.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { MINUTE_MS } from '../../../src/constants/time';
import { MANUAL_SOURCE_FIELDS } from '../../../src/domain/alarmRecord';
import {
  alarmDeleteRequested,
  alarmDismissRequested,
  alarmSaveRequested,
  reconcileRequested,
} from '../../../src/store/alarms/actions';
import { selectAlertingAlarms } from '../../../src/store/alarms/selectors';
import { alarmActionRequested } from '../../../src/store/alert/actions';
import { selectRingingAlerts } from '../../../src/store/alert/selectors';
import { defaultSoundChangeRequested } from '../../../src/store/sounds/actions';
import { toIsoString } from '../../../src/utils/zonedTime';
import { getDeviceSnapshot } from './invariants';
import { getFiringKey, pickItem } from './simulation';

// Few distinct values make duplicates and simultaneous alarms frequent.
export const titleArbitrary = fc.constantFrom('Exam', 'Call');
export const linkArbitrary = fc.constantFrom(null, 'https://example.org/call');
const minutesArbitrary = fc.constantFrom(5, 10, 15, 30, 60, 1440, 100000);
const soundArbitrary = fc.constantFrom('harp', 'pulse');
const indexArbitrary = fc.nat(20);
const kindArbitrary = fc.constantFrom('stop', 'open', 'snooze');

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

/** A response ends the promise about the time and, through retention, about the record. */
function releaseAlarmsAt({ model }, fireAt) {
  for (const [id, fields] of model.confirmedFieldsById) {
    if (fields.fireAt === undefined || Date.parse(fields.fireAt) === fireAt) {
      model.confirmedFieldsById.delete(id);
    }
  }
}

async function dismissAlarm(simulation, { index }) {
  const alarms = simulation.select(selectAlertingAlarms).filter(({ state }) => state === 'missed');
  const alarm = pickItem(alarms, index);
  if (!alarm) {
    return;
  }
  releaseAlarmsAt(simulation, Date.parse(alarm.fireAt));
  if (await simulation.confirm(alarmDismissRequested(alarm.id))) {
    simulation.model.forbiddenKeys.add(getFiringKey(alarm.id, alarm.fireAt));
  }
}

async function pressInApp(simulation, { index, kind }) {
  const alarm = pickItem(simulation.select(selectRingingAlerts), index);
  if (!alarm) {
    return;
  }
  releaseAlarmsAt(simulation, Date.parse(alarm.fireAt));
  const isStored = simulation.getVisibleAlarms().some(({ id }) => id === alarm.id);
  // An earlier press that the app has failed to read takes precedence.
  const pendingActions = await simulation.device.alarmScheduler.getPendingActions();
  const isConfirmed = await simulation.confirm(alarmActionRequested({ kind, alarm }));
  if (!isConfirmed || !isStored || pendingActions.length > 0) {
    return;
  }
  simulation.model.forbiddenKeys.add(getFiringKey(alarm.id, alarm.fireAt));
  if (kind === 'snooze') {
    const fireAt = toIsoString(simulation.getTime() + 5 * MINUTE_MS);
    simulation.model.firedKeys.delete(getFiringKey(alarm.id, fireAt));
    simulation.model.forbiddenKeys.delete(getFiringKey(alarm.id, fireAt));
    simulation.model.confirmedFieldsById.set(alarm.id, { fireAt });
  }
}

async function pressSystemAlert(simulation, { index, kind }) {
  const alert = pickItem(simulation.system.getAlerts(), index);
  if (!alert?.isVisible || !alert.actions.includes(kind)) {
    return;
  }
  const { trigger } = alert;
  const { model } = simulation;
  const pressedAt = simulation.getTime();
  releaseAlarmsAt(simulation, trigger.fireAt);
  model.firedKeys.delete(getFiringKey(trigger.alarmId, pressedAt + 5 * MINUTE_MS));
  model.forbiddenKeys.delete(getFiringKey(trigger.alarmId, pressedAt + 5 * MINUTE_MS));
  simulation.system.pressAction(trigger.id, kind);
  await simulation.settle();
  if (simulation.isRunning() && model.isReconciled) {
    model.forbiddenKeys.add(getFiringKey(trigger.alarmId, trigger.fireAt));
    model.handledActions.push({ kind, trigger, pressedAt });
  }
}

async function repeatSystemAction(simulation, { index }) {
  const action = pickItem(simulation.model.handledActions, index);
  const getState = () => {
    const { alarms, openedLinks } = getDeviceSnapshot(simulation);
    return { alarm: alarms.find(({ id }) => id === action.trigger.alarmId), openedLinks };
  };
  // The event causes a reconcile, whose own effects, such as a purge, must not count.
  await simulation.confirm(reconcileRequested());
  if (action && simulation.model.isReconciled) {
    const stateBefore = getState();
    simulation.system.emitEvent({ type: 'action', action });
    await simulation.settle();
    // The sync that follows an action may change a synced alarm for its own reasons.
    if (stateBefore.alarm?.source === 'manual') {
      assert.deepEqual(getState(), stateBefore, 'A repeated action had an effect');
    }
  }
}

const editArbitrary = fc.oneof(
  fc.record({ minutes: minutesArbitrary }),
  fc.record({ title: titleArbitrary }),
  fc.record({ soundId: soundArbitrary }),
  fc.record({ isDetached: fc.constant(true) }),
);

export const USER_COMMANDS = {
  createAlarm: {
    weight: 6,
    parameters: { minutes: minutesArbitrary, title: titleArbitrary, link: linkArbitrary },
    run: createAlarm,
  },
  editAlarm: {
    weight: 5,
    parameters: { index: indexArbitrary, edit: editArbitrary },
    run: editAlarm,
  },
  deleteAlarm: { weight: 2, parameters: { index: indexArbitrary }, run: deleteAlarm },
  dismissAlarm: { weight: 1, parameters: { index: indexArbitrary }, run: dismissAlarm },
  changeDefaultSound: {
    weight: 1,
    parameters: { soundId: soundArbitrary },
    run: (simulation, { soundId }) => simulation.confirm(defaultSoundChangeRequested(soundId)),
  },
  pressInApp: {
    weight: 5,
    parameters: { index: indexArbitrary, kind: kindArbitrary },
    run: pressInApp,
  },
  pressSystemAlert: {
    weight: 7,
    parameters: { index: indexArbitrary, kind: kindArbitrary },
    runsWithoutProcess: true,
    run: pressSystemAlert,
  },
  repeatSystemAction: { weight: 2, parameters: { index: indexArbitrary }, run: repeatSystemAction },
};
