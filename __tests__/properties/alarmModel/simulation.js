// A fake phone, the app's process on it, and the model of what the user has been promised.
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
    // The fields that the user saw saved, by alarm id.
    confirmedFieldsById: new Map(),
    deletedIds: new Set(),
    // Each deleted synced alarm, with the ids that were stored at that time.
    deletedAlerts: [],
    // Firing keys that have fired, and those that a Stop, Delete or time edit has ruled out.
    firedKeys: new Set(),
    forbiddenKeys: new Set(),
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
  const seenTriggers = new WeakSet();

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

    /** Arms `{ type, callIndex }` for the device call with that index, counted from now. */
    armFault(nextFault) {
      fault = nextFault && { ...nextFault };
      simulation.hasFaulted = false;
    },
    launch() {
      appProcess = startFaultyProcess(device, takeFault);
    },
    kill() {
      appProcess?.stop();
      appProcess = null;
    },
    async settle() {
      await waitForMacrotask();
      if (appProcess?.isDead) {
        simulation.kill();
      }
    },
    dispatch: action => appProcess.store.dispatch(action),
    /** Resolves to true if the user saw `request` succeed. */
    async confirm(request) {
      let isConfirmed = false;
      simulation.dispatch(request).then(({ error }) => {
        isConfirmed = !error;
      });
      await simulation.settle();
      return isConfirmed;
    },
  };

  function takeFault() {
    if (fault === null || fault.callIndex-- !== 0) {
      return null;
    }
    simulation.hasFaulted = true;
    simulation.model.isReconciled = false;
    return fault.type;
  }

  system.subscribe(() => {
    for (const { trigger, isSounding } of system.getAlerts()) {
      if (isSounding && !seenTriggers.has(trigger)) {
        seenTriggers.add(trigger);
        simulation.firings.push({ trigger, firedAt: simulation.getTime() });
      }
    }
  });
  return simulation;
}

/** Returns the item of `items` that the arbitrary `index` stands for, or undefined. */
export function pickItem(items, index) {
  return items[index % items.length];
}
