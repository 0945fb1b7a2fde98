import {
  buildCalendarEvent,
  buildCalendarRecord,
  PERSONAL_CALENDAR,
  WORK_CALENDAR,
} from '../sampleData/buildCalendarEvent';
import { createScenarioTimes } from '../sampleData/scenarioTimes';
import { seedStorage } from '../sampleData/seedStorage';

const CALENDARS = [
  WORK_CALENDAR,
  { ...WORK_CALENDAR, id: '3', title: 'Design team', color: '#10B981' },
  PERSONAL_CALENDAR,
  { ...PERSONAL_CALENDAR, id: '4', title: 'Family', color: '#EC4899' },
  { id: '5', title: 'Birthdays', color: '#A855F7', accountName: null },
];

function listEvents({ getDateInDays, getTimeInDays }) {
  const getStart = (...time) => Date.parse(getTimeInDays(...time));
  const standUps = [1, 2, 3, 4].map(dayCount => ({
    title: 'Stand-up',
    start: getStart(dayCount, 9, 30),
    notes: 'https://meet.google.com/abc-defg-hij',
  }));
  return [
    { title: 'Design review', start: getStart(1, 14), offsets: [0, -15], location: 'Room 4' },
    ...standUps,
    { title: 'Vendor pitch', start: getStart(2, 16), isDeclined: true },
    { calendarId: '2', title: 'Dentist', start: getStart(3, 11), offsets: [-60] },
    { calendarId: '3', title: 'Critique', start: getStart(4, 15), offsets: [-5] },
    { calendarId: '4', title: 'School play', start: getStart(5, 18), offsets: [-1440, -60] },
    { calendarId: '5', title: "Mum's birthday", start: getDateInDays(9), offsets: [-1440] },
  ].map((fields, index) => buildCalendarEvent({ id: `event-${index}`, ...fields }));
}

export const scenario = {
  description: 'Five calendars in three accounts, two of them synced.',
  setUp(adapters) {
    const { controls } = adapters.calendarSource;
    controls.setPermission('granted');
    controls.setCalendars(CALENDARS);
    controls.setEvents(listEvents(createScenarioTimes(adapters)));
    seedStorage(adapters, {
      calendars: [buildCalendarRecord(WORK_CALENDAR), buildCalendarRecord(PERSONAL_CALENDAR)],
    });
  },
};
