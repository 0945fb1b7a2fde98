// The user's responses to ringing and missed alarms, in the app and on the system alert.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { MINUTE_MS } from '../../../src/constants/time';
import { alarmDismissRequested } from '../../../src/store/alarms/actions';
import { reconcileRequested } from '../../../src/store/scheduler/actions';
import { selectAlertingAlarms } from '../../../src/store/alarms/selectors';
import { alarmActionRequested } from '../../../src/store/alert/actions';
import { selectRingingAlerts } from '../../../src/store/alert/selectors';
import { toIsoString } from '../../../src/utils/zonedTime';
import { indexArbitrary } from './editCommands';
import { getDeviceSnapshot } from './invariants';
import { getFiringKey, pickItem } from './simulation';

const kindArbitrary = fc.constantFrom('stop', 'open', 'snooze');

/**
 * Stops checking the alarms that may be due at `fireAt`: a response can change their `fireAt`, and
 * retention can then delete their records.
 */
function deleteConfirmedFieldsAt({ model }, fireAt) {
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
  deleteConfirmedFieldsAt(simulation, Date.parse(alarm.fireAt));
  if (await simulation.sendRequest(alarmDismissRequested(alarm.id))) {
    simulation.model.cancelledKeys.add(getFiringKey(alarm.id, alarm.fireAt));
  }
}

/** Lets every alarm fire at the snooze time, which can equal one of its earlier fire times. */
function resetSnoozeFiringKeys(simulation, kind) {
  for (const { id } of kind === 'snooze' ? simulation.getStoredAlarms() : []) {
    const key = getFiringKey(id, simulation.getTime() + 5 * MINUTE_MS);
    simulation.model.firedKeys.delete(key);
    simulation.model.cancelledKeys.delete(key);
  }
}

/** Records that alarm `alarmId` must not fire at `fireAt` again. */
function recordResponse(simulation, kind, alarmId, fireAt) {
  simulation.model.cancelledKeys.add(getFiringKey(alarmId, fireAt));
  // After the clock is set back, the snooze time can equal `fireAt`.
  resetSnoozeFiringKeys(simulation, kind);
}

async function pressInApp(simulation, { index, kind }) {
  const alarm = pickItem(simulation.select(selectRingingAlerts), index);
  if (!alarm) {
    return;
  }
  deleteConfirmedFieldsAt(simulation, Date.parse(alarm.fireAt));
  resetSnoozeFiringKeys(simulation, kind);
  const isStored = simulation.getVisibleAlarms().some(({ id }) => id === alarm.id);
  // An earlier press that the app has failed to read takes precedence.
  const pendingActions = await simulation.device.alarmScheduler.getPendingActions();
  const isConfirmed = await simulation.sendRequest(alarmActionRequested({ kind, alarm }));
  if (!isConfirmed || !isStored || pendingActions.length > 0) {
    return;
  }
  recordResponse(simulation, kind, alarm.id, alarm.fireAt);
  if (kind === 'snooze') {
    const fireAt = toIsoString(simulation.getTime() + 5 * MINUTE_MS);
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
  deleteConfirmedFieldsAt(simulation, trigger.fireAt);
  resetSnoozeFiringKeys(simulation, kind);
  simulation.system.pressAction(trigger.id, kind);
  await simulation.waitUntilIdle();
  if (simulation.isRunning() && model.isReconciled) {
    recordResponse(simulation, kind, trigger.alarmId, trigger.fireAt);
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
  await simulation.sendRequest(reconcileRequested());
  if (action && simulation.model.isReconciled) {
    const stateBefore = getState();
    simulation.system.emitEvent({ type: 'action', action });
    await simulation.waitUntilIdle();
    // The sync that follows an action may change a synced alarm for its own reasons.
    if (stateBefore.alarm?.source === 'manual') {
      assert.deepEqual(getState(), stateBefore, 'A repeated action had an effect');
    }
  }
}

export const RESPONSE_COMMANDS = {
  dismissAlarm: { weight: 1, parameters: { index: indexArbitrary }, run: dismissAlarm },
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
