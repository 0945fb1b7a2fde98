// What can go wrong around a ring, with the real Android adapters on their fake native modules.
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { SCHEDULER_RETRY_DELAY_MS } from '../../../src/constants/limits';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { selectResponseFailure, selectRingingAlerts } from '../../../src/store/alert/selectors';
import { alertLinkRetryRequested } from '../../../src/store/links/actions';
import { FALLBACK_DELAY_MS } from '../../support/native/android/fakeTriggerRegistry';
import { createAndroidPhone } from '../../support/startAndroidPhone';
import { START_TIME, waitUntilIdle } from '../../support/startTestProcess';

const FIRE_TIME = START_TIME + HOUR_MS;
const LATE_TIME = FIRE_TIME + 3 * MINUTE_MS;
const SNOOZE_TIME = FIRE_TIME + 5 * MINUTE_MS;
const REFUSAL = new Error('Refused');
const flight = buildAlarm({ title: 'Flight', fireAt: FIRE_TIME, link: 'https://example.org/gate' });

let phone;
let app;

const waitForRetry = () => jest.advanceTimersByTimeAsync(SCHEDULER_RETRY_DELAY_MS + SECOND_MS);

beforeEach(async () => {
  phone = createAndroidPhone({ alarms: [flight] });
  app = await phone.startProcess('foreground');
});

describe('a Snooze on the notification that notifee refuses', () => {
  let scheduling;

  beforeEach(async () => {
    phone.setProcessState('background');
    await phone.advanceTo(FIRE_TIME);
    scheduling = jest.spyOn(phone.notifee.nativeModule, 'createTriggerNotification');
    scheduling.mockRejectedValue(REFUSAL);
    await phone.pressButton('snooze');
  });

  test('rings through the fallback', async () => {
    await phone.advanceTo(SNOOZE_TIME + FALLBACK_DELAY_MS);

    expect(phone.system.startedSoundIds).toHaveLength(2);
    expect(phone.readAlarms()).toMatchObject([{ state: 'alerting', snoozeCount: 1 }]);
  });

  test('is retried', async () => {
    expect(phone.getNotifeeFireTimes()).toEqual([]);
    scheduling.mockRestore();
    await waitForRetry();

    expect(phone.getNotifeeFireTimes()).toEqual([SNOOZE_TIME]);
  });
});

describe('an alarm that came due while notifications were denied', () => {
  async function grantPermissionAt(time) {
    phone.setProcessState('background');
    phone.notifee.state.permission = 'denied';
    await phone.advanceTo(FIRE_TIME);
    await phone.advanceTo(time);
    expect(phone.system.startedSoundIds).toEqual([]);
    phone.notifee.state.permission = 'granted';
    await phone.runUntilIdle(() => phone.setProcessState('foreground'));
  }

  test('rings when they are allowed 3 minutes later', async () => {
    await grantPermissionAt(LATE_TIME);

    expect(phone.system.getRingingSounds()).toHaveLength(1);
    expect(app.select(selectRingingAlerts)).toMatchObject([{ title: 'Flight' }]);
  });

  test('is missed in silence when they are allowed 11 minutes later', async () => {
    await grantPermissionAt(FIRE_TIME + 11 * MINUTE_MS);

    expect(phone.system.startedSoundIds).toEqual([]);
    expect(phone.readAlarms()).toMatchObject([{ state: 'missed' }]);
  });
});

test('a reboot during a ring resumes it once when JavaScript runs before the fallback', async () => {
  await phone.advanceTo(FIRE_TIME);
  phone.killProcess();
  phone.system.reboot();
  jest.setSystemTime(LATE_TIME);
  await phone.unlock();
  await phone.advanceTo(LATE_TIME);

  expect(phone.system.startedSoundIds).toHaveLength(2);
  expect(phone.system.getNotifications()).toMatchObject([{ title: 'Flight', isOngoing: true }]);
  expect(phone.readAlarms()).toMatchObject([{ state: 'alerting' }]);
});

test.each([
  [
    'a cancelled unlock',
    () => phone.system.nativeModule.requestUnlock.mockResolvedValueOnce(false),
    () => app.pressOnAlertScreen('open'),
  ],
  [
    'a link that no app handles',
    () => phone.linking.openURL.mockRejectedValueOnce(REFUSAL),
    () => phone.pressButton('open'),
  ],
])(
  '%s leaves the alarm stopped, and a retry opens the link',
  async (_, injectFailure, pressOpen) => {
    await phone.advanceTo(FIRE_TIME);
    injectFailure();
    await pressOpen();
    expect(phone.readAlarms()).toMatchObject([{ state: 'stopped' }]);
    phone.linking.openURL.mockClear();

    await app.dispatch(alertLinkRetryRequested(app.select(selectResponseFailure)));

    expect(phone.linking.openURL.mock.calls).toEqual([[flight.link]]);
  },
);

test.each([
  ['in the app', () => app.pressOnAlertScreen('stop')],
  ['on the notification', () => phone.pressButton('stop')],
])('Stop %s on a full disk holds after a restart', async (_, pressStop) => {
  await phone.advanceTo(FIRE_TIME);
  jest
    .spyOn(phone.nativeModules.RNCAsyncStorage, 'multiSet')
    .mockImplementation((entries, callback) => callback([{ message: 'database or disk is full' }]));
  await pressStop();

  app = await phone.startProcess('foreground');
  await phone.advanceTo(LATE_TIME);

  expect(phone.readAlarms()).toMatchObject([{ state: 'alerting' }]);
  expect(app.getAlarm(flight.id).state).toBe('stopped');
  expect(phone.system.startedSoundIds).toHaveLength(1);
  expect(phone.system.getRingingSounds()).toEqual([]);
});

test('Stop in the app holds when the process dies before its record is written', async () => {
  await phone.advanceTo(FIRE_TIME);
  const writing = jest
    .spyOn(phone.nativeModules.RNCAsyncStorage, 'multiSet')
    .mockImplementation(() => {});
  app.pressOnAlertScreen('stop');
  await waitUntilIdle();
  writing.mockRestore();

  await phone.startProcess('foreground');

  expect(phone.system.startedSoundIds).toHaveLength(1);
  expect(phone.readAlarms()).toMatchObject([{ state: 'stopped' }]);
});

describe.each([
  ['notifee', () => [phone.notifee.nativeModule, 'cancelAllNotificationsWithIds']],
  ['the fallback', () => [phone.system.nativeModule, 'cancelTrigger']],
])('when %s refuses to cancel the old time', (_, getMethod) => {
  test('a move fails, and both paths hold only the stored time', async () => {
    const [nativeModule, methodName] = getMethod();
    const cancel = nativeModule[methodName];
    nativeModule[methodName] = (ids, ...values) =>
      ids.includes(flight.systemAlarmId) ? Promise.reject(REFUSAL) : cancel(ids, ...values);

    const { error } = await app.editAlarm(flight.id, { fireAt: FIRE_TIME + HOUR_MS });

    expect(error).toBe('schedulingFailed');
    expect(phone.getNotifeeFireTimes()).toEqual([FIRE_TIME]);
    expect(phone.system.getFallbackTriggers()).toMatchObject([{ fireAt: FIRE_TIME }]);
  });
});
