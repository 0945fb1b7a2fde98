// Changes of the device's state and of the app's process.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { MINUTE_MS } from '../../../src/constants/time';
import { reconcileRequested } from '../../../src/store/scheduler/actions';
import { appLaunched } from '../../../src/store/device/actions';
import { getDeviceSnapshot } from './invariants';
import { getFiringKey, pickItem } from './simulation';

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
}

async function repeatReconcile(simulation) {
  await simulation.sendRequest(reconcileRequested());
  if (!simulation.hasFaulted) {
    const snapshot = getDeviceSnapshot(simulation);
    simulation.setFault(null);
    await simulation.sendRequest(reconcileRequested());
    assert.deepEqual(getDeviceSnapshot(simulation), snapshot, 'A repeated reconcile had an effect');
  }
}

function setClockBack(simulation, { minutes }) {
  // An alarm may fire again unless its `alertedAt` is stored or it has a response.
  const observedKeys = simulation
    .getStoredAlarms()
    .filter(alarm => alarm.alertedAt !== null)
    .map(alarm => getFiringKey(alarm.id, alarm.fireAt));
  const { model } = simulation;
  model.firedKeys = new Set(observedKeys.filter(key => model.firedKeys.has(key)));
  model.isReconciled = false;
  simulation.device.clock.controls.advance(-minutes * MINUTE_MS);
}

async function changeTimeZone(simulation, { timeZone }) {
  await openApp(simulation);
  const getFireTimes = () => simulation.getStoredAlarms().map(({ id, fireAt }) => [id, fireAt]);
  const fireTimesBefore = new Map(getFireTimes());
  const wasReconciled = simulation.model.isReconciled;
  simulation.device.deviceLocale.controls.set({ timeZone });
  await openApp(simulation);
  for (const [id, fireAt] of wasReconciled ? getFireTimes() : []) {
    assert.equal(fireAt, fireTimesBefore.get(id) ?? fireAt, 'A time zone change moved an alarm');
  }
}

function killProcess(simulation, { cause }) {
  simulation.kill();
  simulation.model.isReconciled = false;
  simulation.system[cause]?.();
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
    12,
    { minutes: fc.constantFrom(1, 5, 5, 5, 5, 10, 15, 60, 1440, 50000) },
    (simulation, { minutes }) => {
      simulation.device.clock.controls.advance(minutes * MINUTE_MS);
    },
  ),
  setClockBack: createDeviceCommand(2, { minutes: fc.constantFrom(5, 20, 1440) }, setClockBack),
  changeTimeZone: createDeviceCommand(
    1,
    { timeZone: fc.constantFrom('America/New_York', 'Asia/Kolkata', 'Pacific/Kiritimati') },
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
