// The calendars of a remote worker with 35 meetings a week.
import { createOccurrenceId } from '../../src/domain/events/identity';
import { buildCalendarEvent, PERSONAL_CALENDAR, WORK_CALENDAR } from './buildCalendarEvent';
import { buildInvitation } from './invitations';
import { createScenarioTimes } from './scenarioTimes';

const EVENT_COUNT = 400;
const WORKDAYS = [1, 2, 3, 4, 5];
const [ZOOM_NOTES, TEAMS_NOTES, MEET_NOTES] = [0, 1, 2].map(variant =>
  buildInvitation({ variant, length: 3000, isHtml: variant === 1 }),
);
const ZOOM = { notes: ZOOM_NOTES };
const TEAMS = { notes: TEAMS_NOTES, location: 'Microsoft Teams Meeting' };
const MEET = { notes: MEET_NOTES };
const PERSONAL = { calendarId: PERSONAL_CALENDAR.id };

// `weekdays` counts from Sunday as 0. `time` is [hour, minute].
const SERIES = [
  { title: 'Team stand-up', weekdays: WORKDAYS, time: [9, 30], ...MEET },
  { title: '1:1 with Priya', weekdays: [1], time: [10, 0], ...TEAMS },
  { title: '1:1 with Tomás', weekdays: [3], time: [10, 0], ...TEAMS },
  { title: 'Design critique', weekdays: [2, 4], time: [10, 0], ...MEET },
  { title: 'Release check-in', weekdays: WORKDAYS, time: [16, 30], ...TEAMS },
  { title: 'Sprint review', weekdays: [5], time: [10, 0], ...ZOOM },
  { title: 'Support handover', weekdays: [1, 3, 5], time: [17, 15], ...MEET },
  { title: 'Regional all-hands', weekdays: [3], time: [3, 0], isUnanswered: true, ...ZOOM },
  { title: 'Lunch', weekdays: WORKDAYS, time: [12, 30] },
  { title: 'Focus time', weekdays: [2, 4], time: [8, 0] },
  { title: 'Swimming', weekdays: [6], time: [8, 30], location: 'Lido', offsets: [], ...PERSONAL },
];

// Single events take these times, and their content in turn from SINGLE_MEETINGS.
const SINGLE_MEETING_SLOTS = [
  { weekdays: WORKDAYS, time: [11, 0] },
  { weekdays: WORKDAYS, time: [14, 0] },
  { weekdays: WORKDAYS, time: [15, 30] },
  { weekdays: [4], time: [13, 15] },
];
const SINGLE_MEETINGS = [
  { title: 'Customer call', ...TEAMS },
  { title: 'Budget review', location: 'Room 4, second floor' },
  { title: 'Interview: senior engineer', ...ZOOM },
  { title: 'Roadmap planning', ...MEET },
  { title: 'FW: [External] Contoso × Northwind quarterly business review (part 2)', ...TEAMS },
  { title: 'Vendor demo', isUnanswered: true, ...ZOOM },
  { title: 'Incident review', ...MEET },
  { title: 'Pairing with Zoë', ...ZOOM },
  { title: 'Security training', isDeclined: true, ...TEAMS },
  { title: 'Hiring sync', ...MEET },
  { title: 'Onboarding: Müller GmbH', ...TEAMS },
];

// An event without `time` lasts all day.
const DATED_EVENTS = [
  { dayCount: 2, time: [14, 45], title: 'Dentist', location: '12 Mill Lane', offsets: [-60] },
  { dayCount: 5, title: "Mum's birthday", offsets: [-30] },
  { dayCount: 12, time: [19, 0], title: 'School play', offsets: [-1440, -60] },
  { dayCount: 21, title: 'Tax return due', url: 'https://example.org/tax', offsets: [-1440] },
  { dayCount: 33, title: 'Bank holiday', offsets: [] },
  { dayCount: 40, time: [8, 40], title: 'Flight to Lisbon', location: 'Terminal 2', offsets: [] },
];

function listDayEvents({ getDateInDays, getTimeInDays }, dayCount) {
  const dateKey = getDateInDays(dayCount);
  const weekday = new Date(dateKey).getUTCDay();
  const getStart = time => (time ? getTimeInDays(dayCount, ...time) : dateKey);
  const occurrences = SERIES.flatMap(({ weekdays, time, ...fields }, index) => {
    const start = getStart(time);
    const id = createOccurrenceId(`series-${index}`, start);
    return weekdays.includes(weekday) ? { id, start, ...fields } : [];
  });
  const singleMeetings = SINGLE_MEETING_SLOTS.flatMap(({ weekdays, time }, index) => {
    const fields = SINGLE_MEETINGS[(dayCount * 3 + index) % SINGLE_MEETINGS.length];
    const id = `meeting-${dayCount}-${index}`;
    return weekdays.includes(weekday) ? { id, start: getStart(time), ...fields } : [];
  });
  const datedEvents = DATED_EVENTS.filter(event => event.dayCount === dayCount).map(
    ({ dayCount: _, time, ...fields }) => ({
      id: `personal-${dayCount}`,
      start: getStart(time),
      ...PERSONAL,
      ...fields,
    }),
  );
  return [...datedEvents, ...occurrences, ...singleMeetings];
}

/**
 * Fills the fake device's Work and Personal calendars with 400 events from today on, and returns
 * them. `workOffsets` are the alerts of every Work event: [] gives a calendar without alerts.
 */
export function seedRemoteWorkerCalendar(adapters, { workOffsets = [-10] } = {}) {
  const times = createScenarioTimes(adapters);
  const fieldsList = [];
  for (let dayCount = 0; fieldsList.length < EVENT_COUNT; dayCount += 1) {
    fieldsList.push(...listDayEvents(times, dayCount));
  }
  const events = fieldsList
    .slice(0, EVENT_COUNT)
    .map(fields => buildCalendarEvent({ offsets: workOffsets, ...fields }));
  const { controls } = adapters.calendarSource;
  controls.setPermission('granted');
  controls.setCalendars([WORK_CALENDAR, PERSONAL_CALENDAR]);
  controls.setEvents(events);
  return events;
}
