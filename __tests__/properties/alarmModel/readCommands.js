// Reads of the calendars that fail or mislead.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../../../src/constants/time';
import { getFireTime, getRowKey, isScheduled, isUnfired } from './alarmStates';
import { isAtCapacity } from './invariants';
import { findMeeting, publishRows } from './meetings';
import { isStandIn } from './ringTimes';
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

/**
 * After an empty read a meeting is new, and gets a stand-in only as its one alarm, a minute before
 * the start. Returns the meetings whose stand-in is another one, or that have an overdue alarm.
 */
function listMeetingsWithHistory(simulation) {
  const alarms = simulation.getStoredAlarms();
  const hasOtherRow = alarm =>
    alarms.some(
      other =>
        findMeeting(simulation, other) === findMeeting(simulation, alarm) &&
        other.sourceStartAt === alarm.sourceStartAt &&
        other.fireAt !== alarm.fireAt,
    );
  const isOrdinary = alarm =>
    getFireTime(alarm) === Date.parse(alarm.sourceStartAt) - MINUTE_MS && !hasOtherRow(alarm);
  const isOverdue = alarm => isUnfired(alarm) && getFireTime(alarm) <= simulation.getTime();
  return alarms
    .filter(alarm => isOverdue(alarm) || (isStandIn(simulation, alarm) && !isOrdinary(alarm)))
    .map(alarm => findMeeting(simulation, alarm));
}

async function disruptOneRead(simulation, { disruption }) {
  simulation.disarmFault();
  if (!(await syncNow(simulation))) {
    return;
  }
  const listFutureAlarms = () =>
    simulation
      .getStoredAlarms()
      .filter(alarm => isScheduled(alarm) && getFireTime(alarm) > simulation.getTime());
  const alarmsBefore = listFutureAlarms();
  const meetings = disruption === 'emptyRead' ? listMeetingsWithHistory(simulation) : [];
  const mayChange = alarm =>
    isStandIn(simulation, alarm) && meetings.includes(findMeeting(simulation, alarm));
  const { getEvents, setEvents } = simulation.device.calendarSource.controls;
  setEvents(DISRUPTIONS[disruption](getEvents()));
  simulation.model.calendarAccess = disruption === 'unparseableRows' ? 'failing' : 'disrupted';
  await syncNow(simulation);
  simulation.model.calendarAccess = 'normal';
  publishRows(simulation);
  await syncNow(simulation);
  // At capacity, alarms with equal times may change places. An alarm that a move took beyond the
  // window comes back when the window reaches it.
  const describeAlarms = alarms =>
    new Set(
      alarms
        .filter(alarm => getFireTime(alarm) <= simulation.getTime() + 60 * DAY_MS)
        .filter(alarm => !mayChange(alarm))
        .map(alarm => `${getRowKey(alarm)} ${alarm.soundId}`),
    );
  if (!isAtCapacity(alarmsBefore) && !isAtCapacity(simulation.getStoredAlarms())) {
    const message = `${disruption} changed the alarms`;
    assert.deepEqual(describeAlarms(listFutureAlarms()), describeAlarms(alarmsBefore), message);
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
