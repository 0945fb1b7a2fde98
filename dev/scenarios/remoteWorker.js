import {
  buildCalendarRecord,
  PERSONAL_CALENDAR,
  WORK_CALENDAR,
} from '../sampleData/buildCalendarEvent';
import { seedRemoteWorkerCalendar } from '../sampleData/remoteWorkerCalendar';
import { advanceToMondayMorning } from '../sampleData/scenarioTimes';
import { seedStorage } from '../sampleData/seedStorage';

export const scenario = {
  description: 'Monday morning with 400 events in two synced calendars, on a 24-hour clock.',
  async setUp(adapters) {
    adapters.deviceLocale.controls.set({ uses24HourClock: true, languageTag: 'en-GB' });
    await advanceToMondayMorning(adapters);
    seedRemoteWorkerCalendar(adapters, { workOffsets: [-1] });
    seedStorage(adapters, {
      calendars: [buildCalendarRecord(WORK_CALENDAR), buildCalendarRecord(PERSONAL_CALENDAR)],
    });
  },
};
