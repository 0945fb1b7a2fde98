// A phone registers notification triggers, and is then upgraded to an iOS with AlarmKit.
import { createAlarmKitDevice } from '../../adapters/createAlarmKitDevice';
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { createAlarmScheduler } from '../../../src/adapters/scheduler/alarmScheduler';
import { MINUTE_MS } from '../../../src/constants/time';
import { alarmDeleteRequested } from '../../../src/store/alarms/actions';
import { actOnDevice, readStoredRecords, renderApp, START_TIME } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';

const FIRE_TIME = START_TIME + 30 * MINUTE_MS;

let alarm;
let app;
let device;

function getFireTimes() {
  return {
    notifications: device.notifee.getAlarmRequests().map(({ trigger }) => trigger.timestamp),
    alarmKit: device.alarmKit.getAlarms().map(({ request }) => request.fireAt),
  };
}

function allowAlarms() {
  return pressButton(/^Alarms can't ring/);
}

async function pressNotificationAction(kind) {
  jest.setSystemTime(FIRE_TIME);
  await actOnDevice(device.notifee.deliverDueTriggers);
  await actOnDevice(() => device.notifee.pressAction(alarm.systemAlarmId, kind));
}

beforeEach(async () => {
  device = createAlarmKitDevice();
  device.notifee.state.permission = 'granted';
  device.alarmKit.setPermission('undetermined');
  jest.spyOn(device.nativeModule, 'isAlarmKitAvailable').mockReturnValueOnce(false);
  alarm = buildAlarm({ fireAt: FIRE_TIME, now: START_TIME });

  const installScheduler = adapters => {
    adapters.alarmScheduler = createAlarmScheduler();
  };
  const appBeforeUpgrade = await renderApp({ alarms: [alarm], setUpDevice: installScheduler });
  installScheduler(appBeforeUpgrade.adapters);
  app = await appBeforeUpgrade.restart();
});

test('keeps the notification until AlarmKit is authorized', () => {
  expect(getFireTimes()).toEqual({ notifications: [FIRE_TIME], alarmKit: [] });
});

test('keeps the notification when the user refuses AlarmKit', async () => {
  device.alarmKit.setPromptAnswer('denied');
  await allowAlarms();

  expect(getFireTimes()).toEqual({ notifications: [FIRE_TIME], alarmKit: [] });
});

test('moves the alarm to AlarmKit when the user allows it', async () => {
  await allowAlarms();

  expect(getFireTimes()).toEqual({ notifications: [], alarmKit: [FIRE_TIME] });
});

test('moves the alarm to AlarmKit after a grant in the system settings', async () => {
  device.alarmKit.setPermission('granted');
  await app.moveToForeground();

  expect(getFireTimes()).toEqual({ notifications: [], alarmKit: [FIRE_TIME] });
});

test('keeps the notification when AlarmKit rejects the alarm', async () => {
  jest.spyOn(device.nativeModule, 'scheduleSystemAlarm').mockRejectedValue(new Error('Failed'));
  await allowAlarms();

  expect(getFireTimes()).toEqual({ notifications: [FIRE_TIME], alarmKit: [] });
});

test('cancels the notification of a deleted alarm', async () => {
  await actOnDevice(() => app.store.dispatch(alarmDeleteRequested(alarm.id)));

  expect(getFireTimes()).toEqual({ notifications: [], alarmKit: [] });
});

test('applies Stop from the notification', async () => {
  await pressNotificationAction('stop');

  expect(readStoredRecords(app.adapters).alarms).toMatchObject([{ state: 'stopped' }]);
});

test('snoozes with a notification while AlarmKit is not authorized', async () => {
  await pressNotificationAction('snooze');

  expect(getFireTimes()).toEqual({ notifications: [FIRE_TIME + 5 * MINUTE_MS], alarmKit: [] });
});
