import { buildCalendarRecord, WORK_CALENDAR } from '../sampleData/buildCalendarEvent';
import { seedBusyCalendar } from '../sampleData/busyCalendar';
import { seedStorage } from '../sampleData/seedStorage';

export const scenario = {
  description: 'A synced calendar with more alerts than the limit of 200 alarms.',
  setUp(adapters) {
    seedBusyCalendar(adapters, 360, [-10]);
    seedStorage(adapters, { calendars: [buildCalendarRecord(WORK_CALENDAR)] });
  },
};
