// Edits of the device's calendars, and syncs.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { buildCalendarEvent } from '../../../dev/sampleData/buildCalendarEvent';
import { calendarToggleRequested, syncRequested } from '../../../src/store/calendars/actions';
import { toIsoString } from '../../../src/utils/zonedTime';
import {
  assertAlarmsMatchEvents,
  assertSyncPreservedAlarms,
  getDeviceSnapshot,
} from './invariants';
import { CALENDARS } from './simulation';
import { getAlignedTime, linkArbitrary, titleArbitrary } from './editCommands';

const eventIdArbitrary = fc.constantFrom('a', 'b', 'c', 'd');
const calendarArbitrary = fc.constantFrom(...CALENDARS);

function replaceEvent({ device }, id, events) {
  const { getEvents, setEvents } = device.calendarSource.controls;
  setEvents([...getEvents().filter(event => event.id !== id), ...events]);
}

function putEvent(simulation, { minutes, isAllDay, id, ...fields }) {
  const startTime = getAlignedTime(simulation, minutes);
  const start = isAllDay ? toIsoString(startTime).slice(0, 10) : startTime;
  const calendarId = CALENDARS[id < 'c' ? 0 : 1].id;
  replaceEvent(simulation, id, [buildCalendarEvent({ id, calendarId, start, ...fields })]);
}

function setCalendarAccess({ device }, { access }) {
  const { setPermission, setReadMode, setCalendars } = device.calendarSource.controls;
  setPermission(access === 'revoked' ? 'denied' : 'granted');
  setReadMode(access === 'failing' ? 'fail' : 'succeed');
  setCalendars(CALENDARS.map(calendar => ({ ...calendar, isVisible: access !== 'hidden' })));
  device.calendarAccess = access;
}

async function syncNow(simulation) {
  if (!simulation.model.isReconciled) {
    await simulation.sendRequest(syncRequested());
    return;
  }
  const alarmsBefore = simulation.getStoredAlarms();
  const isConfirmed = await simulation.sendRequest(syncRequested());
  const snapshot = getDeviceSnapshot(simulation);
  assertSyncPreservedAlarms(alarmsBefore, snapshot.alarms);
  if ((simulation.device.calendarAccess ?? 'normal') !== 'normal') {
    assert.deepEqual(snapshot.alarms, alarmsBefore, 'A failed or hidden read changed alarms');
  } else if (isConfirmed && !simulation.hasFaulted) {
    assertAlarmsMatchEvents(
      simulation,
      CALENDARS.map(({ id }) => id),
    );
    simulation.setFault(null);
    await simulation.sendRequest(syncRequested());
    assert.deepEqual(getDeviceSnapshot(simulation), snapshot, 'A repeated sync had an effect');
  }
}

function toggleCalendar(simulation, { calendar: { id, title, color }, enabled }) {
  return simulation.sendRequest(calendarToggleRequested({ calendarId: id, title, color, enabled }));
}

/**
 * With `isSyncedImmediately`, `syncNow` and its assertions follow `applyChange`. Otherwise a launch
 * often syncs the change first, without those assertions.
 */
function createChangeCommand(weight, parameters, applyChange) {
  return {
    weight,
    parameters: { ...parameters, isSyncedImmediately: fc.boolean() },
    runsWithoutProcess: true,
    async run(simulation, { isSyncedImmediately, ...change }) {
      applyChange(simulation, change);
      if (isSyncedImmediately && simulation.isRunning()) {
        await syncNow(simulation);
      }
    },
  };
}

const falseBiasedArbitrary = fc.constantFrom(false, false, false, false, true);

export const CALENDAR_COMMANDS = {
  putEvent: createChangeCommand(
    12,
    {
      id: eventIdArbitrary,
      minutes: fc.constantFrom(-10, 5, 10, 20, 60, 1440, 3000, 80000, 100000, 200000),
      offsets: fc.constantFrom([], [0], [0, -15], [0, -15], [0, -15, -1440]),
      title: titleArbitrary,
      url: linkArbitrary,
      isAllDay: falseBiasedArbitrary,
      isDeclined: falseBiasedArbitrary,
    },
    putEvent,
  ),
  deleteEvent: createChangeCommand(1, { id: eventIdArbitrary }, (simulation, { id }) =>
    replaceEvent(simulation, id, []),
  ),
  setCalendarAccess: createChangeCommand(
    2,
    { access: fc.constantFrom('normal', 'normal', 'normal', 'revoked', 'failing', 'hidden') },
    setCalendarAccess,
  ),
  toggleCalendar: {
    weight: 1,
    parameters: { calendar: calendarArbitrary, enabled: fc.boolean() },
    run: toggleCalendar,
  },
  syncNow: { weight: 3, parameters: {}, run: syncNow },
};
