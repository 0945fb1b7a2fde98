// The user's responses to ringing alarms, in the app and on the system alert.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { alarmActionRequested } from '../../../src/store/alert/actions';
import { selectRingingAlerts } from '../../../src/store/alert/selectors';
import { reconcileRequested } from '../../../src/store/scheduler/actions';
import { toIsoString } from '../../../src/utils/zonedTime';
import { getFireTime, getFiringKey, isScheduled, isUnfired } from './alarmStates';
import { indexArbitrary, pickItem } from './arbitraries';
import { getDeviceSnapshot } from './invariants';
import { findMeeting } from './meetings';
import { allowFiringAt, deleteConfirmedFieldsAt } from './rows';
import { syncNow } from './syncCommands';

const SYSTEM_KINDS = ['stop', 'open', 'snooze'];

/** Returns when the alarm rings again after a press of `kind`, or null. */
function getNextFireTime(simulation, kind, alarm) {
  if (kind === 'ringAtStart') {
    return Date.parse(alarm.sourceStartAt);
  }
  return kind === 'snooze' ? simulation.getTime() + 5 * MINUTE_MS : null;
}

/** Records that alarm `alarmId` must not fire at `fireAt` again, unless that is its next time. */
function recordResponse({ model }, alarmId, fireAt, nextFireTime) {
  if (fireAt !== nextFireTime) {
    model.cancelledKeys.add(getFiringKey(alarmId, fireAt));
  }
}

function assertOpenEndedSnoozes(simulation, { eventId }) {
  const isActive = alarm => alarm.state === 'alerting' || (isScheduled(alarm) && !isUnfired(alarm));
  const alarms = simulation.getStoredAlarms().filter(alarm => alarm.eventId === eventId);
  assert(!alarms.some(isActive), `Open left an alarm of event ${eventId} ringing or snoozed`);
}

/** A snooze until the start keeps its time only while the app knows no other start. */
function confirmSnooze(simulation, alarm, fireAt) {
  const meeting = findMeeting(simulation, alarm);
  const isStartCurrent = meeting?.start === fireAt && meeting.unsyncedChanges.size === 0;
  if (!meeting || fireAt !== alarm.sourceStartAt || isStartCurrent) {
    simulation.model.confirmedFieldsById.set(alarm.id, { fireAt });
  }
}

export async function pressButton(simulation, alarm, kind) {
  const nextFireTime = alarm && getNextFireTime(simulation, kind, alarm);
  const canRingAtStart =
    alarm?.sourceStartAt.includes('T') && nextFireTime >= simulation.getTime() + 5 * SECOND_MS;
  if (!alarm || (kind === 'ringAtStart' && !canRingAtStart)) {
    return;
  }
  deleteConfirmedFieldsAt(simulation, getFireTime(alarm));
  allowFiringAt(simulation, nextFireTime);
  const isStored = simulation.getVisibleAlarms().some(({ id }) => id === alarm.id);
  // An earlier press that the app has failed to read takes precedence.
  const pendingActions = await simulation.device.alarmScheduler.getPendingActions();
  const outcome = await simulation.sendRequest(alarmActionRequested({ kind, alarm }));
  if (outcome !== 'confirmed' || !isStored || pendingActions.length > 0) {
    return;
  }
  recordResponse(simulation, alarm.id, getFireTime(alarm), nextFireTime);
  if (nextFireTime) {
    confirmSnooze(simulation, alarm, toIsoString(nextFireTime));
  } else if (kind === 'open' && alarm.source === 'manual') {
    assertOpenEndedSnoozes(simulation, alarm);
  }
}

const pressInApp = (simulation, { index, kind }) =>
  pressButton(simulation, pickItem(simulation.select(selectRingingAlerts), index), kind);

async function pressSystemAlert(simulation, { index, kind }) {
  const alert = pickItem(simulation.system.getAlerts(), index);
  if (!alert?.isVisible || !alert.actions.includes(kind)) {
    return;
  }
  const { trigger } = alert;
  const { model } = simulation;
  const pressedAt = simulation.getTime();
  const nextFireTime = getNextFireTime(simulation, kind);
  deleteConfirmedFieldsAt(simulation, trigger.fireAt);
  allowFiringAt(simulation, nextFireTime);
  simulation.system.pressAction(trigger.id, kind);
  await simulation.waitUntilIdle();
  if (simulation.isRunning() && model.isReconciled) {
    recordResponse(simulation, trigger.alarmId, trigger.fireAt, nextFireTime);
    model.handledActions.push({ kind, trigger, pressedAt });
  }
}

async function repeatSystemAction(simulation, { index }) {
  const action = pickItem(simulation.model.handledActions, index);
  const getState = () => {
    const { alarms, openedLinks } = getDeviceSnapshot(simulation);
    return { alarm: alarms.find(({ id }) => id === action.trigger.alarmId), openedLinks };
  };
  // The event causes a reconcile and a sync, whose own effects, such as a purge, must not count.
  await simulation.sendRequest(reconcileRequested());
  await syncNow(simulation);
  if (action && simulation.model.isReconciled) {
    const stateBefore = getState();
    simulation.system.emitEvent({ type: 'action', action });
    await simulation.waitUntilIdle();
    assert.deepEqual(getState(), stateBefore, 'A repeated action had an effect');
  }
}

export const RESPONSE_COMMANDS = {
  pressInApp: {
    weight: 7,
    parameters: { index: indexArbitrary, kind: fc.constantFrom(...SYSTEM_KINDS, 'ringAtStart') },
    run: pressInApp,
  },
  pressSystemAlert: {
    weight: 7,
    parameters: { index: indexArbitrary, kind: fc.constantFrom(...SYSTEM_KINDS) },
    runsWithoutProcess: true,
    run: pressSystemAlert,
  },
  repeatSystemAction: { weight: 1, parameters: { index: indexArbitrary }, run: repeatSystemAction },
};
