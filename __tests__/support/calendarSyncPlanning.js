// Runs the pure sync plan on in-memory records.
import {
  buildCalendarEvent,
  PERSONAL_CALENDAR,
  WORK_CALENDAR,
} from '../../dev/sampleData/buildCalendarEvent';
import { DAY_MS } from '../../src/constants/time';
import { planCalendarSync } from '../../src/domain/sync/plan';

export const NOW = Date.parse('2027-01-10T10:00:00.000Z');
export const START = NOW + DAY_MS;
export const NO_CHANGES = { create: [], update: [], cancel: [] };

let idCount = 0;

export const buildEvent = fields => buildCalendarEvent({ start: START, ...fields });

export function planSync(input) {
  return planCalendarSync({
    alarms: [],
    events: [],
    deletedEvents: [],
    calendarIds: [WORK_CALENDAR.id, PERSONAL_CALENDAR.id],
    now: NOW,
    timeZone: 'Europe/London',
    createId: () => `id-${(idCount += 1)}`,
    untitledTitle: 'Untitled event',
    ...input,
  });
}

/** Returns every record after a sync. */
export function applySync({ alarms = [], ...input }) {
  const { create, update, cancel } = planSync({ alarms, ...input });
  const keptAlarms = alarms
    .filter(alarm => !cancel.includes(alarm.id))
    .map(alarm => update.find(({ id }) => id === alarm.id) ?? alarm);
  return [...keptAlarms, ...create];
}

/** Returns the alarm that a first sync creates for `event`, with `fields` changed. */
export function createSyncedAlarm(event, fields) {
  return { ...planSync({ events: [event] }).create[0], ...fields };
}

export const getFireTimes = alarms => alarms.map(alarm => Date.parse(alarm.fireAt));
