// Syncs in a process that has no screen.
import { Platform } from 'react-native';
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { startApp } from '../../support/alarmRequests';
import {
  buildEvent,
  createSyncOptions,
  EVENT_START,
  renderSyncApp,
} from '../../support/calendarSyncSteps';
import { spawnTestProcess, START_TIME } from '../../support/startTestProcess';

const LATER_START = EVENT_START + HOUR_MS;

/** Ends the process as soon as the promise of `deliverEvent` resolves, as the system may. */
async function runHeadlessProcess(adapters, deliverEvent) {
  const { stop } = spawnTestProcess(adapters);
  await deliverEvent();
  stop();
}

async function closeSyncedApp(options) {
  const app = await renderSyncApp(options);
  await app.moveToBackground();
  app.kill();
  const { alarmScheduler, clock } = app.adapters;
  return {
    ...app,
    getAlerts: alarmScheduler.controls.getAlerts,
    advanceClockTo: time => clock.controls.advance(time - clock.getTime()),
  };
}

test('an event that moves while the app is closed rings only at its new time', async () => {
  const { adapters, calendar, getAlerts, advanceClockTo } = await closeSyncedApp({
    isNative: true,
  });
  calendar.setEvents([buildEvent({ start: LATER_START })]);

  await runHeadlessProcess(adapters, adapters.backgroundTask.controls.run);

  await advanceClockTo(EVENT_START);
  expect(getAlerts()).toEqual([]);
  await advanceClockTo(LATER_START);
  expect(getAlerts()).toMatchObject([{ trigger: { fireAt: LATER_START }, isSounding: true }]);
});

test('Stop on a notification syncs before the process may end', async () => {
  // Only a notification action has a handler that the system awaits. AlarmKit has none.
  const app = await closeSyncedApp({ platform: Platform.OS === 'ios' ? 'iosLegacy' : 'android' });
  await app.advanceClockTo(EVENT_START);
  app.calendar.setEvents([buildEvent({ start: LATER_START })]);
  const [{ trigger }] = app.getAlerts();

  await runHeadlessProcess(app.adapters, () =>
    app.adapters.alarmScheduler.controls.pressAction(trigger.id, 'stop'),
  );

  expect(app.getTriggerTimes()).toEqual([LATER_START]);
});

test('Stop on the system alert syncs in a running process', async () => {
  const app = await startApp(createSyncOptions());
  await app.moveToForeground();
  await app.advanceClock(EVENT_START - START_TIME);
  app.adapters.calendarSource.controls.setEvents([buildEvent({ start: LATER_START })]);
  const [{ trigger }] = app.system.getAlerts();
  await app.run(() => app.system.pressAction(trigger.id, 'stop'));
  expect(app.getTriggerTimes()).toEqual([LATER_START]);
});

test('the sync after Snooze leaves the snoozed alarm at its time', async () => {
  const app = await startApp(createSyncOptions());
  await app.moveToForeground();
  await app.advanceClock(EVENT_START - START_TIME);
  await app.pressOnAlertScreen('snooze');
  expect(app.getTriggerTimes()).toEqual([EVENT_START + 5 * MINUTE_MS]);
});

test('the background task uses the current time zone', async () => {
  const app = await startApp(createSyncOptions({ events: [buildEvent({ start: '2027-01-13' })] }));
  app.adapters.deviceLocale.controls.set({ timeZone: 'Asia/Tokyo' });
  await app.adapters.backgroundTask.controls.run();
  expect(app.getTriggerTimes()).toEqual([Date.parse('2027-01-13T00:00:00Z')]);
});

test('the background task refills the triggers although no calendar is on', async () => {
  const alarms = [buildAlarm({ fireAt: EVENT_START })];
  const app = await startApp({ alarms });
  await app.adapters.alarmScheduler.cancelTrigger(alarms[0].systemAlarmId);
  await app.adapters.backgroundTask.controls.run();
  expect(app.getTriggerTimes()).toEqual([EVENT_START]);
});

test('the background task ends when storage cannot be loaded', async () => {
  const setUpCalendar = (controls, { keyValueStorage }) =>
    keyValueStorage.controls.setFailure('read');
  const app = await startApp(createSyncOptions({ setUpCalendar }));
  await app.adapters.backgroundTask.controls.run();
  expect(app.getTriggerTimes()).toEqual([]);
});
