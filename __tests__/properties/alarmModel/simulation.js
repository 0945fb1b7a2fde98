// A fake device, the app's process on it, and the model of the expected state.
import { setImmediate as waitForMacrotask } from 'node:timers/promises';
import {
  buildCalendarRecord,
  PERSONAL_CALENDAR,
  WORK_CALENDAR,
} from '../../../dev/sampleData/buildCalendarEvent';
import { decodeEntry } from '../../../src/domain/storage/encoding';
import { selectAllAlarms } from '../../../src/store/alarms/selectors';
import { getOrCreateEntry } from '../../../src/utils/mapEntries';
import { createTestDevice } from '../../support/startTestProcess';
import { startFaultyProcess } from './faultyProcess';

export const CALENDARS = [WORK_CALENDAR, PERSONAL_CALENDAR];
export const TIME_ZONES = [
  'Europe/London',
  'America/New_York',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
];

function createModel() {
  return {
    meetings: [],
    meetingsByAlarmId: new Map(),
    calendarAccess: 'normal',
    // The latest time from which the clock was set back.
    timeBeforeSetBack: 0,
    // The fields that the user saw after a successful Save or Snooze, by alarm id.
    confirmedFieldsById: new Map(),
    deletedIds: new Set(),
    // The row key of each firing, by firing key.
    firedRowKeys: new Map(),
    // The firing keys of the alarms that were stored at or after their fire time.
    dueKeys: new Set(),
    // The firing keys that a Stop, Delete or time edit has cancelled.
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
  device.logger = { log() {} };
  const system = device.alarmScheduler.controls;
  system.setSystemLimit(systemLimit);
  device.calendarSource.controls.setPermission('granted');
  device.calendarSource.controls.setCalendars(CALENDARS);

  let appProcess = null;
  let fault = null;
  const recordedTriggers = new WeakSet();
  const decodedEntriesByValue = new Map();

  const simulation = {
    device,
    system,
    systemLimit,
    model: createModel(),
    firings: [],
    hasFaulted: false,
    // True while a sync that the step started runs beside its command.
    overlapsSync: false,
    // When the app last compared the system's triggers with its alarms.
    triggersListedAt: null,
    getTime: () => device.clock.getTime(),
    getTimeZone: () => device.deviceLocale.read().timeZone,
    isRunning: () => appProcess !== null,
    select: (selector, ...parameters) => selector(appProcess.store.getState(), ...parameters),
    getVisibleAlarms: () =>
      simulation.select(selectAllAlarms).filter(alarm => alarm.state !== 'cancelled'),
    getStoredRecords: kind =>
      device.keyValueStorage.controls
        .getEntries()
        .filter(([key]) => key.startsWith(`${kind}:`))
        .map(entry => getOrCreateEntry(decodedEntriesByValue, entry[1], () => decodeEntry(entry)))
        .map(({ record }) => record),
    getStoredAlarms: () => simulation.getStoredRecords('alarm'),

    /** Injects a fault of `type` into device call number `callIndex`, counted from 0 at this call. */
    setFault(nextFault) {
      fault = nextFault && { ...nextFault };
      simulation.hasFaulted = false;
    },
    /** Keeps a fault that has not occurred yet from occurring. */
    disarmFault() {
      fault = null;
    },
    launch() {
      appProcess = startFaultyProcess(device, handleDeviceCall);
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
    /** Resolves to 'confirmed', 'rejected' or, if the process dies before it responds, 'interrupted'. */
    async sendRequest(request) {
      let outcome = 'interrupted';
      appProcess?.store.dispatch(request).then(({ error }) => {
        outcome = error ? 'rejected' : 'confirmed';
      });
      await simulation.waitUntilIdle();
      return outcome;
    },
  };

  function handleDeviceCall(methodName) {
    if (methodName === 'listTriggers') {
      simulation.triggersListedAt = simulation.getTime();
    }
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
