import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { buildCalendarEvent, PERSONAL_CALENDAR, WORK_CALENDAR } from './buildCalendarEvent';
import { buildInvitation } from './invitations';

const TITLES = ['Design review', 'One-to-one', 'Customer call', 'Planning', 'Dentist', 'Lecture'];

/** Fills the fake calendar with `eventCount` events with invitations, spread over 59 days. */
export function seedBusyCalendar({ calendarSource, clock }, eventCount, offsets = []) {
  const firstStart = clock.getTime() + 30 * MINUTE_MS;
  const intervalMinutes = (59 * DAY_MS) / MINUTE_MS / eventCount;
  const notes = [0, 1, 2].map(variant => buildInvitation({ variant, length: 2000 }));
  calendarSource.controls.setPermission('granted');
  calendarSource.controls.setCalendars([WORK_CALENDAR, PERSONAL_CALENDAR]);
  calendarSource.controls.setEvents(
    Array.from({ length: eventCount }, (_, index) =>
      buildCalendarEvent({
        id: `event-${index}`,
        calendarId: (index % 3 === 0 ? PERSONAL_CALENDAR : WORK_CALENDAR).id,
        title: `${TITLES[index % TITLES.length]} ${index}`,
        start: firstStart + Math.round(index * intervalMinutes) * MINUTE_MS,
        location: index % 2 === 0 ? `Room ${index % 40}` : null,
        notes: index % 20 < 3 ? notes[index % 20] : null,
        offsets,
      }),
    ),
  );
}
