// The alarms, events and reminders of a typical week.
import { getAlarmContent } from '../../src/domain/alarms/content';
import { extractSourceContent } from '../../src/domain/events/content';
import { toIsoString } from '../../src/utils/zonedTime';
import { buildCalendarRecord } from './buildCalendarEvent';
import { buildSound } from './buildSound';
import { INVITATIONS } from './invitations';
import { createScenarioTimes } from './scenarioTimes';
import { seedAlarms } from './seedAlarms';
import { seedStorage } from './seedStorage';

const CALENDARS = [
  { id: 'work', title: 'Work', color: '#3B82F6', accountName: 'sam@example.org' },
  { id: 'personal', title: 'Personal', color: '#F59E0B', accountName: 'sam@example.com' },
  { id: 'deadlines', title: 'Deadlines', color: '#A855F7', accountName: 'sam@example.com' },
];
const SYNCED_CALENDARS = CALENDARS.slice(0, 2);
const TERMINAL_MAP_LINK = 'https://www.google.com/maps/search/?api=1&query=Terminal%202';

function listEvents({ getDateInDays, getTimeInDays, getTimeInMinutes }) {
  const work = { calendarId: 'work' };
  const personal = { calendarId: 'personal' };
  return [
    {
      ...work,
      title: 'Interview with the design team',
      startDate: getTimeInMinutes(165),
      notes: `Three portfolio pieces, then questions.\n\n${INVITATIONS.zoomWithPasscodeInLink.block}`,
      alarms: [{ relativeOffset: 0 }],
    },
    {
      ...work,
      title: 'Budget planning',
      startDate: getTimeInMinutes(300),
      location: 'Room 12',
      notes: `Figures: https://example.org/budget\n\n${INVITATIONS.meet.block}`,
    },
    {
      ...personal,
      title: 'Flight to Lisbon',
      startDate: getTimeInDays(1, 8, 40),
      location: 'Terminal 2',
    },
    {
      ...personal,
      title: 'Dentist',
      startDate: getTimeInDays(1, 14, 15),
      location: '12 Mill Lane',
    },
    {
      calendarId: 'deadlines',
      title: 'Tax return due',
      startDate: getDateInDays(3),
      url: 'https://example.org/tax',
    },
    {
      ...work,
      title: 'Customer demo',
      startDate: getTimeInDays(3, 9, 30),
      notes: INVITATIONS.webex.block,
    },
    { ...work, title: 'Team lunch', startDate: getTimeInDays(3, 13), location: 'Canteen' },
    { ...personal, title: 'Eye test', startDate: getTimeInDays(200, 11) },
  ].map((event, index) => ({ id: `event-${index}`, ...event }));
}

function listAlarms({ getTimeInDays }, reminder) {
  return [
    { title: 'Leave for the airport', fireAt: getTimeInDays(1, 6, 10), link: TERMINAL_MAP_LINK },
    {
      title: reminder.title,
      fireAt: reminder.dueDate,
      source: 'reminder',
      sourceId: reminder.id,
      sourceStartAt: reminder.dueDate,
      sourceAlertOffsetMin: 0,
    },
    {
      title: 'Statistics final exam',
      fireAt: getTimeInDays(9, 8, 30),
      notes: 'Hall B. Bring ID and calculator.',
    },
    {
      title: 'Ticket sale opens',
      fireAt: getTimeInDays(12, 9),
      timeZone: 'Asia/Tokyo',
      link: 'https://example.org/tickets',
    },
    { title: 'Renew passport', fireAt: getTimeInDays(800, 9) },
    {
      title: 'Online check-in',
      fireAt: getTimeInDays(-1, 8, 40),
      link: 'https://example.org/check-in',
      state: 'opened',
    },
    { title: 'Collect the parcel', fireAt: getTimeInDays(-3, 17), state: 'stopped' },
  ];
}

export function buildQuarterlyReviewFields(
  { getTimeInMinutes },
  elapsedMinutes,
  joinText = INVITATIONS.zoom.block,
) {
  const content = getAlarmContent(
    extractSourceContent({
      title: 'Quarterly review',
      location: 'Room 4, second floor',
      notes: `Bring the Q4 figures. Finance presents first, then open questions.\n\n${joinText}`,
    }),
  );
  return {
    ...content,
    fireAt: getTimeInMinutes(-elapsedMinutes),
    source: 'calendar',
    sourceId: 'quarterly-review',
    sourceCalendarId: 'work',
    sourceStartAt: getTimeInMinutes(10 - elapsedMinutes),
    sourceAlertOffsetMin: -10,
  };
}

export function seedTypicalWeek(adapters) {
  const { calendarSource, clock, reminderSource, soundFiles } = adapters;
  const times = createScenarioTimes(adapters);
  const reminders = [
    { id: 'clinic', title: 'Call the clinic', dueDate: times.getTimeInDays(1, 16, 30) },
    {
      id: 'rent',
      title: 'Pay the rent',
      dueDate: times.getTimeInDays(4, 9),
      notes: 'https://example.org/pay',
    },
  ];
  const sounds = [
    buildSound({ name: 'Voice note', durationSec: 8 }),
    buildSound({ name: 'Guitar intro', durationSec: 21 }),
  ];

  calendarSource.controls.setPermission('granted');
  calendarSource.controls.setCalendars(CALENDARS);
  calendarSource.controls.setEvents(listEvents(times));
  reminderSource.controls.setPermission('granted');
  reminderSource.controls.setReminders(reminders);
  soundFiles.controls.addFiles(sounds);
  seedStorage(adapters, {
    sounds,
    calendars: SYNCED_CALENDARS.map(calendar =>
      buildCalendarRecord(calendar, { lastSyncAt: toIsoString(clock.getTime()) }),
    ),
  });
  seedAlarms(adapters, listAlarms(times, reminders[0]));
}
