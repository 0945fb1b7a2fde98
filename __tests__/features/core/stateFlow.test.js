import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { alarmDismissRequested } from '../../../src/store/alarms/actions';
import { selectAlertingAlarms, selectPastAlarms } from '../../../src/store/alarms/selectors';
import { toIsoString } from '../../../src/utils/zonedTime';
import { startApp } from '../../support/alarmRequests';
import { readStoredRecords, START_TIME } from '../../support/startTestProcess';

const FIRE_AT = START_TIME + HOUR_MS;

function startWithAlarm(fields, options) {
  return startApp({ alarms: [buildAlarm({ id: 'exam', fireAt: FIRE_AT, ...fields })], ...options });
}

test('an alarm stays scheduled until its fire time', async () => {
  const app = await startWithAlarm();
  await app.advanceClock(HOUR_MS - 1);
  expect(app.getAlarm('exam').state).toBe('scheduled');
});

test('an alarm is alerting at its fire time', async () => {
  const app = await startWithAlarm();
  await app.advanceClock(HOUR_MS);
  expect(app.getAlarm('exam').state).toBe('alerting');
});

test('an alarm without a response is missed after 10 minutes', async () => {
  const app = await startWithAlarm();
  await app.advanceClock(HOUR_MS);
  await app.advanceClock(10 * MINUTE_MS);
  expect(app.select(selectAlertingAlarms)).toMatchObject([{ id: 'exam', state: 'missed' }]);
});

test('the sound of a missed alarm has ended', async () => {
  const app = await startWithAlarm();
  await app.advanceClock(HOUR_MS);
  await app.advanceClock(10 * MINUTE_MS);
  expect(app.system.getAlerts().filter(alert => alert.isSounding)).toEqual([]);
});

test('dismissing a missed alarm moves it to Past and removes its alert', async () => {
  const app = await startWithAlarm();
  await app.advanceClock(HOUR_MS + 11 * MINUTE_MS);
  await app.dispatch(alarmDismissRequested('exam'));
  expect(app.select(selectPastAlarms)).toMatchObject([{ id: 'exam', state: 'missed' }]);
  expect(app.system.getAlerts()).toEqual([]);
});

test('swiping the system alert away changes no state', async () => {
  const app = await startWithAlarm();
  await app.advanceClock(HOUR_MS);
  app.system.swipeAway(app.getAlarm('exam').systemAlarmId);
  await app.moveToForeground();
  expect(app.getAlarm('exam').state).toBe('alerting');
});

test('an alarm that came due while the app was killed is alerting after a launch', async () => {
  const app = await startWithAlarm();
  app.kill();
  await app.advanceClock(HOUR_MS + MINUTE_MS);
  expect((await app.restart()).getAlarm('exam').state).toBe('alerting');
});

test('an alarm that came due while the phone was off is missed', async () => {
  const app = await startWithAlarm({ fireAt: START_TIME - HOUR_MS });
  expect(app.getAlarm('exam').state).toBe('missed');
});

test('without permission an overdue alarm stays scheduled and nothing fires', async () => {
  const setUpDevice = adapters => adapters.alarmScheduler.controls.setPermission('denied');
  const app = await startWithAlarm({}, { setUpDevice });
  await app.advanceClock(2 * HOUR_MS);
  await app.moveToForeground();
  expect(app.getAlarm('exam').state).toBe('scheduled');
  expect(app.system.getAlerts()).toEqual([]);
});

test('a stopped alarm does not reopen when the clock is set back', async () => {
  const app = await startWithAlarm();
  await app.advanceClock(HOUR_MS);
  await app.pressOnAlertScreen('stop');
  await app.advanceClock(-HOUR_MS);
  await app.moveToForeground();
  expect(app.getAlarm('exam').state).toBe('stopped');
  expect(app.getTriggerTimes()).toEqual([]);
});

test('an alarm that rang does not ring again when the clock is set back', async () => {
  const app = await startWithAlarm();
  await app.advanceClock(HOUR_MS);
  await app.advanceClock(HOUR_MS);
  await app.advanceClock(-2 * HOUR_MS);
  await app.moveToForeground();
  expect(app.getTriggerTimes()).toEqual([]);
});

test('an alarm that a wrong clock skipped is scheduled again after the correction', async () => {
  const app = await startWithAlarm();
  await app.advanceClock(DAY_MS);
  await app.advanceClock(-DAY_MS);
  await app.moveToForeground();
  expect(app.getTriggerTimes()).toEqual([FIRE_AT]);
});

test('a time zone change keeps the instant', async () => {
  const app = await startWithAlarm();
  app.adapters.deviceLocale.controls.set({ timeZone: 'Asia/Tokyo' });
  await app.moveToForeground();
  expect(app.getTriggerTimes()).toEqual([FIRE_AT]);
});

describe('retention', () => {
  const fireAt = START_TIME - 31 * DAY_MS;
  const dismissedAt = toIsoString(fireAt);

  test.each([
    { state: 'stopped' },
    { state: 'opened' },
    { state: 'cancelled' },
    { state: 'missed', dismissedAt },
  ])('a finished $state alarm is purged after 30 days', async fields => {
    const app = await startWithAlarm({ fireAt, ...fields });
    expect(readStoredRecords(app.adapters).alarms).toEqual([]);
  });

  test('a missed synced alarm is purged although it was not dismissed', async () => {
    const app = await startWithAlarm({ fireAt, state: 'missed', source: 'calendarSync' });
    expect(readStoredRecords(app.adapters).alarms).toEqual([]);
  });

  test('a missed manual alarm stays until it is dismissed', async () => {
    const app = await startWithAlarm({ fireAt, state: 'missed' });
    expect(readStoredRecords(app.adapters).alarms).toHaveLength(1);
  });

  test('the 30 days count from the start of the source event when that is later', async () => {
    const sourceStartAt = toIsoString(fireAt + 7 * DAY_MS);
    const app = await startWithAlarm({ fireAt, state: 'stopped', sourceStartAt });
    expect(readStoredRecords(app.adapters).alarms).toHaveLength(1);
  });
});
