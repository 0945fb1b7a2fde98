// A busy synced calendar before iOS 26.1, where the system holds 64 notifications.
import { createIosSystem } from '../../support/iosSystem';
import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import { syncRequested } from '../../../src/store/calendars/actions';
import { startApp } from '../../support/alarmRequests';
import { buildEvent, createSyncOptions } from '../../support/calendarSyncSteps';
import { START_TIME } from '../../support/startTestProcess';

const FLIGHT_TIME = START_TIME + 21 * DAY_MS + HOUR_MS;
const EVENTS = Array.from({ length: 400 }, (_, index) =>
  buildEvent({
    id: String(index + 1),
    title: `Meeting ${index + 1}`,
    start: START_TIME + (index + 1) * 3 * HOUR_MS,
  }),
);

let system;

beforeEach(async () => {
  const iosSystem = createIosSystem('iosLegacy', createSyncOptions({ events: EVENTS }));
  ({ system } = iosSystem);
  const app = await startApp(iosSystem.appOptions);
  await app.dispatch(syncRequested());
  await app.createAlarm('flight', { title: 'Flight', fireAt: FLIGHT_TIME });
});

test('an alarm that is saved three weeks ahead is registered beside the nearest 42', () => {
  const titles = system.getPendingTriggers().map(({ title }) => title);

  expect(new Set(titles)).toEqual(
    new Set(['Flight', ...EVENTS.slice(0, 42).map(({ title }) => title)]),
  );
});

test('a notice is due before the registered meetings run out, within the 64 requests', () => {
  const requests = system.notifee.getScheduledRequests();
  const notices = requests.filter(({ notification }) => !notification.data?.trigger);
  const lastMeetingTime = Date.parse(EVENTS[41].startDate);

  expect(requests).toHaveLength(64);
  expect(notices).toHaveLength(1);
  expect(notices[0].trigger.timestamp).toBeLessThanOrEqual(lastMeetingTime - DAY_MS);
  expect(notices[0].trigger.timestamp).toBeGreaterThan(lastMeetingTime - 2 * DAY_MS);
});
