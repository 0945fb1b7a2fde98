// Syncs, and the settings that decide which meetings ring.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { DAY_MS } from '../../../src/constants/time';
import {
  calendarToggleRequested,
  pauseChangeRequested,
  ringChoiceChangeRequested,
  seriesRestoreRequested,
  syncRequested,
} from '../../../src/store/calendars/actions';
import { getDateKey } from '../../../src/utils/zonedTime';
import { indexArbitrary, pickItem } from './arbitraries';
import { assertNothingRemoved, assertSyncPreservedAlarms, getDeviceSnapshot } from './invariants';
import { assertAlarmsMatchMeetings, markMeetingsSynced } from './meetingInvariants';
import { attributeAlarms } from './meetings';
import { CALENDARS } from './simulation';

const UNREADABLE_ACCESS_MODES = ['revoked', 'failing', 'hidden'];

export const calendarArbitrary = fc.constantFrom(...CALENDARS);

/** Call it when a sync has ended. Returns whether that sync read the calendars without a fault. */
export function checkSyncResult(simulation) {
  const { model } = simulation;
  const isComplete = model.isReconciled && model.calendarAccess === 'normal';
  if (isComplete) {
    const storedAlarms = simulation.getStoredAlarms();
    attributeAlarms(simulation, storedAlarms);
    assertAlarmsMatchMeetings(simulation, storedAlarms);
    markMeetingsSynced(simulation);
  }
  return isComplete;
}

export async function syncNow(simulation) {
  const { model } = simulation;
  const wasReconciled = model.isReconciled;
  const alarmsBefore = simulation.getStoredAlarms();
  await simulation.sendRequest(syncRequested());
  if (wasReconciled) {
    const alarmsAfter = simulation.getStoredAlarms();
    assertSyncPreservedAlarms(simulation, alarmsBefore, alarmsAfter);
    if (model.isReconciled && UNREADABLE_ACCESS_MODES.includes(model.calendarAccess)) {
      assertNothingRemoved(alarmsBefore, alarmsAfter);
    }
  }
  return checkSyncResult(simulation);
}

async function repeatSync(simulation) {
  // An alarm that the first sync rings frees a slot for the second.
  if ((await syncNow(simulation)) && simulation.firings.length === 0) {
    const snapshot = getDeviceSnapshot(simulation);
    simulation.disarmFault();
    await simulation.sendRequest(syncRequested());
    assert.deepEqual(getDeviceSnapshot(simulation), snapshot, 'A repeated sync had an effect');
  }
}

async function changeCalendar(simulation, createRequest, fields) {
  if ((await simulation.sendRequest(createRequest(fields))) === 'confirmed') {
    const record = simulation
      .getStoredRecords('calendar')
      .find(({ calendarId }) => calendarId === fields.calendarId);
    assert.deepEqual(
      { ...record, ...fields },
      record,
      'A confirmed calendar setting is not stored',
    );
    checkSyncResult(simulation);
  }
}

function toggleCalendar(simulation, { calendar: { id, title, color }, enabled }) {
  const fields = { calendarId: id, title, color, enabled };
  return changeCalendar(simulation, calendarToggleRequested, fields);
}

function changeRingChoice(simulation, { calendar, ...choice }) {
  const fields = { calendarId: calendar.id, ...choice };
  return changeCalendar(simulation, ringChoiceChangeRequested, fields);
}

/** A `dayCount` of null resumes. */
async function changePause(simulation, { dayCount }) {
  const timeZone = simulation.getTimeZone();
  const dateKey = dayCount && getDateKey(simulation.getTime() + dayCount * DAY_MS, timeZone);
  if ((await simulation.sendRequest(pauseChangeRequested(dateKey))) === 'confirmed') {
    const [{ pausedUntil }] = simulation.getStoredRecords('settings');
    assert.equal(pausedUntil, dateKey);
    checkSyncResult(simulation);
  }
}

async function restoreSeries(simulation, { index }) {
  const listIds = () => simulation.getStoredRecords('series').map(({ id }) => id);
  const id = pickItem(listIds(), index);
  if (id && (await simulation.sendRequest(seriesRestoreRequested(id))) === 'confirmed') {
    assert(!listIds().includes(id), `Restored series ${id} is still skipped`);
    checkSyncResult(simulation);
  }
}

export const SYNC_COMMANDS = {
  repeatSync: { weight: 2, parameters: {}, run: repeatSync },
  toggleCalendar: {
    weight: 2,
    parameters: { calendar: calendarArbitrary, enabled: fc.constantFrom(true, true, false) },
    run: toggleCalendar,
  },
  changeRingChoice: {
    weight: 2,
    parameters: {
      calendar: calendarArbitrary,
      ringFor: fc.constantFrom('alerts', 'alerts', 'calls', 'all'),
      ringOffset: fc.constantFrom(-1, -5),
    },
    run: changeRingChoice,
  },
  changePause: {
    weight: 2,
    parameters: { dayCount: fc.constantFrom(null, null, null, 1, 2) },
    run: changePause,
  },
  restoreSeries: { weight: 1, parameters: { index: indexArbitrary }, run: restoreSeries },
};
