// A fake device, the app's process on it, and the model of the expected state.
import { setImmediate as waitForMacrotask } from 'node:timers/promises';
import {
  buildCalendarRecord,
  PERSONAL_CALENDAR,
  WORK_CALENDAR,
} from '../../../dev/sampleData/buildCalendarEvent';
import { selectAllAlarms } from '../../../src/store/alarms/selectors';
import { createTestDevice, readStoredRecords } from '../../support/startTestProcess';
import { startFaultyProcess } from './faultyProcess';

export const CALENDARS = [WORK_CALENDAR, PERSONAL_CALENDAR];

export const getFiringKey = (alarmId, fireAt) => `${alarmId} ${new Date(fireAt).toISOString()}`;

function createModel() {
  return {
    // The fields of each successful Save, by alarm id.
    confirmedFieldsById: new Map(),
    deletedIds: new Set(),
    // Each deleted synced alarm, with the ids that were stored at that time.
    deletedAlerts: [],
    // Firing keys that have fired, and those that a Stop, Delete or time edit has cancelled.
    firedKeys: new Set(),
    cancelledKeys: new Set(),
    // Presses on the system alert that the app has handled, for replay as duplicates.
    handledActions: [],
    // False from a fault, or a change that the app cannot see, until the next complete reconcile.
    isReconciled: false,
  };
}

export async function createSimulation({ platform, systemLimit }) {
  const calendars = CALENDARS.map(calendar => buildCalendarRecord(calendar));
  const device = await createTestDevice({ platform, calendars });
  const system = device.alarmScheduler.controls;
  system.setSystemLimit(systemLimit);
  device.calendarSource.controls.setPermission('granted');
  device.calendarSource.controls.setCalendars(CALENDARS);

  let appProcess = null;
  let fault = null;
  const recordedTriggers = new WeakSet();

  const simulation = {
    device,
    system,
    systemLimit,
    model: createModel(),
    firings: [],
    hasFaulted: false,
    getTime: () => device.clock.getTime(),
    isRunning: () => appProcess !== null,
    select: selector => selector(appProcess.store.getState()),
    getVisibleAlarms: () =>
      simulation.select(selectAllAlarms).filter(alarm => alarm.state !== 'cancelled'),
    getStoredAlarms: () => readStoredRecords(device).alarms,

    /** Injects a fault of `type` into device call number `callIndex`, counted from 0 at this call. */
    setFault(nextFault) {
      fault = nextFault && { ...nextFault };
      simulation.hasFaulted = false;
    },
    launch() {
      appProcess = startFaultyProcess(device, consumeFault);
    },
    kill() {
      appProcess?.stop();
      appProcess = null;
    },
    async waitUntilIdle() {
      await waitForMacrotask();
      if (appProcess?.isDead) {
        simulation.kill();
      }
    },
    dispatch: action => appProcess.store.dispatch(action),
    /** Resolves to true if `request` resolved without an error before the process became idle or died. */
    async sendRequest(request) {
      let isConfirmed = false;
      simulation.dispatch(request).then(({ error }) => {
        isConfirmed = !error;
      });
      await simulation.waitUntilIdle();
      return isConfirmed;
    },
  };

  function consumeFault() {
    if (fault === null || fault.callIndex-- !== 0) {
      return null;
    }
    simulation.hasFaulted = true;
    simulation.model.isReconciled = false;
    return fault.type;
  }

  system.subscribe(() => {
    for (const { trigger, isSounding } of system.getAlerts()) {
      if (isSounding && !recordedTriggers.has(trigger)) {
        recordedTriggers.add(trigger);
        simulation.firings.push({ trigger, firedAt: simulation.getTime() });
      }
    }
  });
  return simulation;
}

/** Returns the item at `index` modulo the length of `items`, or undefined when `items` is empty. */
export function pickItem(items, index) {
  return items[index % items.length];
}
