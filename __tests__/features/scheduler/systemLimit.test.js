import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { calendarToggleRequested, syncRequested } from '../../../src/store/calendars/actions';
import { WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { startApp } from '../../support/alarmRequests';
import { buildEvent, createSyncOptions } from '../../support/calendarSyncSteps';
import { START_TIME } from '../../support/startTestProcess';

const FLIGHT_AT = START_TIME + 21 * DAY_MS + MINUTE_MS;

/** Syncs `eventCount` meetings that are three hours apart. */
async function startWithMeetings(platform, eventCount) {
  const events = Array.from({ length: eventCount }, (_, index) =>
    buildEvent({ id: `meeting${index}`, start: START_TIME + (index + 1) * 3 * HOUR_MS }),
  );
  const app = await startApp(createSyncOptions({ platform, events }));
  await app.dispatch(syncRequested());
  return app;
}

const getNoticeTimes = app =>
  app.adapters.notifier.controls.getScheduledNotices().map(({ fireAt }) => fireAt);

test("the user's alarm three weeks ahead is registered beside a busy calendar", async () => {
  const app = await startWithMeetings('iosLegacy', 100);
  await app.createAlarm('flight', { title: 'Flight', fireAt: FLIGHT_AT });
  expect(app.getTriggerTimes()).toContain(FLIGHT_AT);
});

test("the next 24 hours precede the user's later alarms", async () => {
  const app = await startWithMeetings('ios', 3);
  const meetingTimes = app.getTriggerTimes();
  app.system.setSystemLimit(3);
  await app.createAlarm('flight', { title: 'Flight', fireAt: FLIGHT_AT });
  expect(app.getTriggerTimes()).toEqual(meetingTimes);
});

test("the user's alarm keeps its priority when a synced alarm duplicates it", async () => {
  const app = await startWithMeetings('ios', 20);
  const fireAt = app.getTriggerTimes().at(-1);
  await app.createAlarm('review', { title: 'Design review', fireAt });
  app.system
    .getPendingTriggers()
    .forEach(({ id }) => app.adapters.alarmScheduler.cancelTrigger(id));
  app.system.setSystemLimit(10);
  await app.restart();
  expect(app.getTriggerTimes()).toContain(fireAt);
});

describe('the notification that asks to open the app', () => {
  test.each([
    ["the system's limit", 'iosLegacy'],
    ['the capacity', 'android'],
  ])('comes a day before the last alarm within %s', async (_, platform) => {
    const app = await startWithMeetings(platform, 250);
    expect(getNoticeTimes(app)).toEqual([app.getTriggerTimes().at(-1) - DAY_MS]);
  });

  test('comes a day before the sync window ends when every alarm is registered', async () => {
    const app = await startWithMeetings('android', 3);
    expect(getNoticeTimes(app)).toEqual([Date.parse('2027-03-10T12:00:00Z')]);
  });

  test('is cancelled when the last calendar is turned off', async () => {
    const app = await startWithMeetings('android', 3);
    const { id: calendarId, title, color } = WORK_CALENDAR;
    await app.dispatch(calendarToggleRequested({ calendarId, title, color, enabled: false }));
    expect(getNoticeTimes(app)).toEqual([]);
  });
});
