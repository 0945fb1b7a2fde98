import { buildAlarmHistory } from './alarmHistory';
import { buildCalendarRecord, PERSONAL_CALENDAR, WORK_CALENDAR } from './buildCalendarEvent';
import { seedRemoteWorkerCalendar } from './remoteWorkerCalendar';
import { advanceToMondayMorning, createScenarioTimes } from './scenarioTimes';
import { seedAlarms } from './seedAlarms';
import { seedStorage } from './seedStorage';

/**
 * Sets up 09:05 on a Monday in the UK: the remote worker's synced calendars, two manual alarms and
 * a month of past ones. Returns the events and the result of `createScenarioTimes`.
 */
export async function seedRemoteWorkerMonday(adapters, { workOffsets = [-1] } = {}) {
  adapters.deviceLocale.controls.set({ uses24HourClock: true, languageTag: 'en-GB' });
  await advanceToMondayMorning(adapters);
  const times = createScenarioTimes(adapters);
  const events = seedRemoteWorkerCalendar(adapters, { workOffsets });
  seedStorage(adapters, {
    calendars: [buildCalendarRecord(WORK_CALENDAR), buildCalendarRecord(PERSONAL_CALENDAR)],
    alarms: buildAlarmHistory({
      now: adapters.clock.getTime(),
      timeZone: times.timeZone,
      scheduledCount: 0,
      pastCount: 60,
    }),
  });
  seedAlarms(adapters, [
    { title: 'Call the landlord', fireAt: times.getTimeInDays(0, 13, 5) },
    { title: 'Renew passport', fireAt: times.getTimeInDays(5, 10) },
  ]);
  return { events, times };
}
