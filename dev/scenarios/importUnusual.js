import { WORK_CALENDAR } from '../sampleData/buildCalendarEvent';
import { buildInvitation } from '../sampleData/invitations';
import { createScenarioTimes } from '../sampleData/scenarioTimes';
import { seedStorage } from '../sampleData/seedStorage';

export const scenario = {
  description: 'Events with no title, long text or a bad date, and an overdue reminder.',
  setUp(adapters) {
    const { calendarSource, reminderSource } = adapters;
    const { getTimeInDays } = createScenarioTimes(adapters);
    const events = [
      { title: null },
      {
        title: 'Annual review of the regional partnership programme and its budget. '.repeat(8),
        location: 'The Old Library, University of Example, 1 College Road, Exampleton',
        notes: 'Papers: https://example.org/papers',
      },
      {
        title: 'Steering committee',
        location: 'Microsoft Teams Meeting',
        notes: buildInvitation({ variant: 1, length: 100000, isHtml: true }),
      },
      { title: '项目周会 🎉', notes: '入会链接：https://meeting.tencent.com/dm/Example。请准时。' },
      { title: 'Damaged event', startDate: 'not a date' },
    ];
    seedStorage(adapters);
    calendarSource.controls.setPermission('granted');
    calendarSource.controls.setCalendars([WORK_CALENDAR]);
    calendarSource.controls.setEvents(
      events.map((event, index) => ({
        id: `event-${index}`,
        calendarId: WORK_CALENDAR.id,
        startDate: getTimeInDays(1, 9 + index),
        ...event,
      })),
    );
    reminderSource.controls.setPermission('granted');
    reminderSource.controls.setReminders([
      { id: 'books', title: 'Return the library books', dueDate: getTimeInDays(-12, 12, 30) },
      { id: 'visa', title: 'Book at www.example.org/visa', dueDate: getTimeInDays(400, 8) },
    ]);
  },
};
