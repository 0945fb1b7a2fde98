import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { FALLBACK_DELAY_MS } from '../../support/native/android/fakeTriggerRegistry';
import { startAndroidPhone } from '../../support/startAndroidPhone';
import { START_TIME } from '../../support/startTestProcess';

const FIRE_TIME = START_TIME + HOUR_MS;
const FALLBACK_TIME = FIRE_TIME + FALLBACK_DELAY_MS;
const SNOOZE_TIME = FALLBACK_TIME + 5 * MINUTE_MS;
const flight = buildAlarm({
  title: 'Flight',
  fireAt: FIRE_TIME,
  notes: 'Booking QX7',
  link: 'https://example.org/check-in',
});
const PLAIN_ALERT = {
  title: 'Flight',
  fullScreenActivity: 'PlainAlertActivity',
  buttons: ['Stop', 'Snooze 5 min'],
};

let phone;

beforeEach(async () => {
  phone = await startAndroidPhone({ alarms: [flight] });
});

describe.each(['reboot', 'upgradeSystem'])('after %s', controlName => {
  beforeEach(() => phone.system[controlName]());

  test('the alarm rings before the first unlock, without its notes', async () => {
    await phone.advanceTo(FALLBACK_TIME);

    expect(phone.system.getRingingSounds()).toEqual(['chime.wav']);
    expect(phone.system.getNotifications()).toMatchObject([{ ...PLAIN_ALERT, text: null }]);
  });

  test('the unlock registers the alarm with notifee again without opening the app', async () => {
    await phone.unlock();

    expect(phone.getNotifeeFireTimes()).toEqual([FIRE_TIME]);
  });

  test('an unlock during the ring neither ends nor restarts it', async () => {
    await phone.advanceTo(FALLBACK_TIME);
    await phone.unlock();
    await phone.advanceTo(FALLBACK_TIME + MINUTE_MS);

    expect(phone.system.startedSoundIds).toHaveLength(1);
    expect(phone.system.getRingingSounds()).toHaveLength(1);
    expect(phone.readAlarms()).toMatchObject([{ state: 'alerting' }]);
  });

  test('Stop before the unlock is stored after it, and nothing rings again', async () => {
    await phone.advanceTo(FALLBACK_TIME);
    await phone.pressButton('stop');
    await phone.unlock();
    await phone.advanceTo(FALLBACK_TIME + MINUTE_MS);

    expect(phone.readAlarms()).toMatchObject([{ state: 'stopped' }]);
    expect(phone.system.startedSoundIds).toHaveLength(1);
  });

  test('two snoozes before the unlock both ring, and the app then counts both', async () => {
    await phone.advanceTo(FALLBACK_TIME);
    await phone.pressButton('snooze');
    await phone.advanceTo(SNOOZE_TIME + FALLBACK_DELAY_MS);
    await phone.pressButton('snooze');
    await phone.unlock();

    expect(phone.system.startedSoundIds).toHaveLength(2);
    expect(phone.readAlarms()).toMatchObject([{ state: 'scheduled', snoozeCount: 2 }]);
    expect(phone.getNotifeeFireTimes()).toEqual([SNOOZE_TIME + FALLBACK_DELAY_MS + 5 * MINUTE_MS]);
  });

  test('an alarm that passed while the phone was off is missed in silence', async () => {
    await phone.advanceTo(FIRE_TIME + HOUR_MS);
    await phone.unlock();

    expect(phone.system.startedSoundIds).toEqual([]);
    expect(phone.system.getNotifications()).toMatchObject([{ text: 'Missed alarm' }]);
    expect(phone.readAlarms()).toMatchObject([{ state: 'missed' }]);
  });
});

test('a ring that a reboot interrupted resumes before the unlock', async () => {
  await phone.advanceTo(FIRE_TIME);
  phone.system.reboot();
  await phone.advanceTo(FIRE_TIME + MINUTE_MS);

  expect(phone.system.getRingingSounds()).toHaveLength(1);
  expect(phone.system.getNotifications()).toMatchObject([PLAIN_ALERT]);
});

test("the alarm rings in Auto Backup's process", async () => {
  phone.system.state.isBackupRunning = true;
  await phone.advanceTo(FALLBACK_TIME);

  expect(phone.system.getRingingSounds()).toHaveLength(1);
  expect(phone.system.getNotifications()).toMatchObject([PLAIN_ALERT]);
});

describe('with both paths', () => {
  beforeEach(() => phone.startProcess('background'));

  test('the fallback does not repeat what notifee delivered and the user stopped', async () => {
    await phone.advanceTo(FIRE_TIME);
    await phone.pressButton('stop');
    await phone.advanceTo(FALLBACK_TIME);

    expect(phone.system.startedSoundIds).toHaveLength(1);
    expect(phone.readAlarms()).toMatchObject([{ state: 'stopped' }]);
  });

  test('notifee does not repeat what the fallback delivered and the user stopped', async () => {
    phone.killProcess();
    jest.setSystemTime(FALLBACK_TIME);
    await phone.system.deliverFallback();
    await phone.pressButton('stop');
    await phone.notifee.deliverDueTriggers();
    await phone.startProcess('background');

    expect(phone.system.startedSoundIds).toHaveLength(1);
    expect(phone.system.getNotifications()).toEqual([]);
    expect(phone.notifee.state.displayed.size).toBe(0);
    expect(phone.readAlarms()).toMatchObject([{ state: 'stopped' }]);
  });

  test('a late delivery by notifee leaves one alert with all its buttons', async () => {
    jest.setSystemTime(FALLBACK_TIME);
    await phone.runUntilIdle(phone.system.deliverFallback);
    await phone.runUntilIdle(phone.notifee.deliverDueTriggers);

    expect(phone.system.startedSoundIds).toHaveLength(1);
    expect(phone.system.getNotifications()).toMatchObject([
      { text: 'Booking QX7', buttons: ['Open', 'Stop', 'Snooze 5 min'] },
    ]);
  });
});
