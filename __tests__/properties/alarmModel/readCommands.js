// Reads of the calendars that fail or mislead.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { getFireTime, getRowKey, isScheduled } from './alarmStates';
import { isAtCapacity } from './invariants';
import { publishRows } from './meetings';
import { CALENDARS } from './simulation';
import { syncNow } from './syncCommands';

function setCalendarAccess(simulation, { access }) {
  const { device, model } = simulation;
  const { setPermission, setReadMode, setCalendars } = device.calendarSource.controls;
  setPermission(access === 'revoked' ? 'denied' : 'granted');
  setReadMode(access === 'failing' ? 'fail' : 'succeed');
  setCalendars(CALENDARS.map(calendar => ({ ...calendar, isVisible: access !== 'hidden' })));
  model.calendarAccess = access;
  publishRows(simulation);
}

// Each returns the rows of one read, after which the provider lists the meetings again.
const DISRUPTIONS = {
  emptyRead: () => [],
  unparseableRows: rows => rows.map(row => ({ ...row, startDate: 'unparseable' })),
  newRowIds: rows => rows.map(row => ({ ...row, id: `new-${row.id}` })),
};

async function disruptOneRead(simulation, { disruption }) {
  simulation.disarmFault();
  if (!(await syncNow(simulation))) {
    return;
  }
  const listScheduledAlarms = () => simulation.getStoredAlarms().filter(isScheduled);
  const alarmsBefore = listScheduledAlarms();
  const { getEvents, setEvents } = simulation.device.calendarSource.controls;
  setEvents(DISRUPTIONS[disruption](getEvents()));
  simulation.model.calendarAccess = disruption === 'unparseableRows' ? 'failing' : 'disrupted';
  await syncNow(simulation);
  simulation.model.calendarAccess = 'normal';
  publishRows(simulation);
  await syncNow(simulation);
  const describeAlarms = alarms =>
    new Set(
      alarms
        .filter(alarm => getFireTime(alarm) > simulation.getTime())
        .map(alarm => `${getRowKey(alarm)} ${alarm.soundId}`),
    );
  // At capacity, alarms with equal times may replace each other.
  if (!isAtCapacity(alarmsBefore) && !isAtCapacity(simulation.getStoredAlarms())) {
    const message = `${disruption} changed the alarms`;
    assert.deepEqual(describeAlarms(listScheduledAlarms()), describeAlarms(alarmsBefore), message);
  }
}

export const READ_COMMANDS = {
  setCalendarAccess: {
    weight: 3,
    parameters: {
      access: fc.constantFrom(...Array(10).fill('normal'), 'revoked', 'failing', 'hidden', 'empty'),
    },
    runsWithoutProcess: true,
    run: setCalendarAccess,
  },
  disruptOneRead: {
    weight: 2,
    parameters: { disruption: fc.constantFrom(...Object.keys(DISRUPTIONS)) },
    run: disruptOneRead,
  },
};
