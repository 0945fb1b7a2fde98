// Changes of the device's state and of the app's process.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { MINUTE_MS } from '../../../src/constants/time';
import { reconcileRequested } from '../../../src/store/scheduler/actions';
import { appLaunched } from '../../../src/store/device/actions';
import { getFiringKey } from './alarmStates';
import { pickItem } from './arbitraries';
import { getDeviceSnapshot } from './invariants';
import { isLateAlarm, readSettings } from './ringTimes';
import { allowRingingAgain } from './rows';
import { TIME_ZONES } from './simulation';
import { checkSyncResult } from './syncCommands';

/** Launches the app, or brings it to the foreground. */
export async function openApp(simulation) {
  if (simulation.isRunning()) {
    const { setActive } = simulation.device.appLifecycle.controls;
    setActive(false);
    setActive(true);
  } else {
    simulation.launch();
    simulation.dispatch(appLaunched());
  }
  await simulation.waitUntilIdle();
  simulation.model.isReconciled = !simulation.hasFaulted;
  checkSyncResult(simulation);
}

async function repeatReconcile(simulation) {
  await simulation.sendRequest(reconcileRequested());
  if (!simulation.hasFaulted) {
    const snapshot = getDeviceSnapshot(simulation);
    simulation.disarmFault();
    await simulation.sendRequest(reconcileRequested());
    assert.deepEqual(getDeviceSnapshot(simulation), snapshot, 'A repeated reconcile had an effect');
  }
}

function advanceClock({ device }, { minutes }) {
  device.clock.controls.advance(minutes * MINUTE_MS);
}

function setClockBack(simulation, { minutes }) {
  // An alarm may fire again unless its `alertedAt` is stored or it has a response.
  const observedKeys = simulation
    .getStoredAlarms()
    .filter(alarm => alarm.alertedAt !== null)
    .map(alarm => getFiringKey(alarm.id, alarm.fireAt));
  const { model } = simulation;
  // Another alarm with the same row key may then fire at that time too.
  model.firedRowKeys = new Map(
    observedKeys.filter(key => model.firedRowKeys.has(key)).map(key => [key, null]),
  );
  model.meetings.forEach(meeting => meeting.rungStarts.clear());
  model.timeBeforeSetBack = Math.max(model.timeBeforeSetBack, simulation.getTime());
  model.isReconciled = false;
  simulation.device.clock.controls.advance(-minutes * MINUTE_MS);
}

async function changeTimeZone(simulation, { timeZone }) {
  await openApp(simulation);
  // A pause ends at midnight in the current zone, which decides whether a meeting needs a late alarm.
  const isPauseSet = readSettings(simulation).pauseEnd > 0;
  const getFireTimes = () =>
    simulation
      .getStoredAlarms()
      .filter(({ sourceStartAt }) => sourceStartAt.includes('T'))
      .filter(alarm => !(isPauseSet && isLateAlarm(simulation, alarm)))
      .map(({ id, fireAt }) => [id, fireAt]);
  const fireTimesBefore = new Map(getFireTimes());
  const wasReconciled = simulation.model.isReconciled;
  simulation.device.deviceLocale.controls.set({ timeZone });
  await openApp(simulation);
  for (const [id, fireAt] of wasReconciled ? getFireTimes() : []) {
    assert.equal(
      fireAt,
      fireTimesBefore.get(id) ?? fireAt,
      'A time zone change moved a timed alarm',
    );
  }
}

function killProcess(simulation, { cause }) {
  simulation.kill();
  simulation.model.isReconciled = false;
  const alerts = simulation.system.getAlerts();
  simulation.system[cause]?.();
  allowRingingAgain(simulation, alerts);
}

async function setPermission(simulation, { permission }) {
  // Both systems end the app's process when the user withdraws the permission.
  killProcess(simulation, {});
  simulation.system.setPermission(permission);
}

function swipeAlert({ system }, { index }) {
  const alert = pickItem(system.getAlerts(), index);
  if (alert) {
    system.swipeAway(alert.trigger.id);
  }
}

const createDeviceCommand = (weight, parameters, run) => ({
  weight,
  parameters,
  run,
  runsWithoutProcess: true,
});

export const DEVICE_COMMANDS = {
  advanceClock: createDeviceCommand(
    16,
    { minutes: fc.constantFrom(1, 1, 5, 5, 5, 5, 5, 5, 10, 10, 15, 15, 60, 720, 1440, 50000) },
    advanceClock,
  ),
  setClockBack: createDeviceCommand(2, { minutes: fc.constantFrom(5, 20, 1440) }, setClockBack),
  changeTimeZone: createDeviceCommand(
    1,
    { timeZone: fc.constantFrom(...TIME_ZONES) },
    changeTimeZone,
  ),
  setPermission: createDeviceCommand(
    1,
    { permission: fc.constantFrom('granted', 'granted', 'denied') },
    setPermission,
  ),
  killProcess: createDeviceCommand(
    3,
    { cause: fc.constantFrom('lowMemory', 'forceStop', 'reboot') },
    killProcess,
  ),
  swipeAlert: createDeviceCommand(1, { index: fc.nat(5) }, swipeAlert),
  openApp: createDeviceCommand(5, {}, openApp),
  repeatReconcile: { weight: 2, parameters: {}, run: repeatReconcile },
  runBackgroundTask: {
    weight: 1,
    parameters: {},
    run: ({ device }) => {
      device.backgroundTask.controls.run();
    },
  },
};
