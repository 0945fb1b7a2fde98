import { WORK_CALENDAR } from '../../dev/sampleData/buildCalendarEvent';
import { installFakeCalendarModule } from './native/fakeCalendarModule';

/** Returns the real calendarSource, with the `controls` of its fake native module. */
export function createNativeCalendarSource() {
  const controls = installFakeCalendarModule();
  const { createCalendarSource } = require('../../src/adapters/calendar/calendarSource');
  return { ...createCalendarSource(), controls };
}

/** Returns the device events that the real adapter makes of the work calendar's raw `payloads`. */
export function readEventPayloads(payloads, query) {
  const calendarSource = createNativeCalendarSource();
  calendarSource.controls.setPermission('granted');
  calendarSource.controls.setCalendars([WORK_CALENDAR]);
  calendarSource.controls.setEventPayloads(payloads);
  return calendarSource.getEvents({
    calendarIds: [WORK_CALENDAR.id],
    startAt: Date.parse('2027-01-01T00:00:00Z'),
    endAt: Date.parse('2027-04-01T00:00:00Z'),
    timeZone: 'Europe/London',
    ...query,
  });
}

export async function readAlertOffsets(payload, query) {
  const [event] = await readEventPayloads([payload], query);
  return event.alarms.map(alert => alert.relativeOffset);
}
