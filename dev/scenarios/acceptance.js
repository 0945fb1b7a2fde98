import { createScenarioTimes } from '../sampleData/scenarioTimes';
import { seedStorage } from '../sampleData/seedStorage';

export const scenario = {
  description: 'One event and one reminder to import, with access granted and sync off.',
  setUp(adapters) {
    const { calendarSource, reminderSource } = adapters;
    const { getTimeInDays } = createScenarioTimes(adapters);
    seedStorage(adapters);
    calendarSource.controls.setPermission('granted');
    calendarSource.controls.setCalendars([
      { id: 'work', title: 'Work', color: '#3B82F6', accountName: 'sam@example.org' },
    ]);
    calendarSource.controls.setEvents([
      {
        id: 'design-review',
        calendarId: 'work',
        title: 'Design review',
        startDate: getTimeInDays(1, 14),
        endDate: getTimeInDays(1, 15),
        location: 'Room 4',
        notes: 'Join the call: https://us02web.zoom.us/j/81234567890',
        alarms: [{ relativeOffset: 0 }, { relativeOffset: -15 }],
      },
    ]);
    reminderSource.controls.setPermission('granted');
    reminderSource.controls.setReminders([
      {
        id: 'call-the-clinic',
        title: 'Call the clinic',
        dueDate: getTimeInDays(1, 10),
        url: 'https://example.org/clinic',
      },
    ]);
  },
};
