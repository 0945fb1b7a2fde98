import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { ALERT_TIMEOUT_MS } from '../../../src/constants/limits';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { FALLBACK_DELAY_MS } from '../../support/native/android/fakeTriggerRegistry';
import { startAndroidPhone } from '../../support/startAndroidPhone';
import { START_TIME } from '../../support/startTestProcess';

const FIRE_TIME = START_TIME + HOUR_MS;
const alarms = [buildAlarm({ title: 'Call', fireAt: FIRE_TIME, link: 'https://example.org/call' })];

test('Snooze rings again when JavaScript never starts', async () => {
  const phone = await startAndroidPhone({ alarms });
  await phone.advanceTo(FIRE_TIME);
  await phone.pressButton('snooze');
  expect(phone.system.getRingingSounds()).toEqual([]);

  await phone.advanceTo(FIRE_TIME + 5 * MINUTE_MS + FALLBACK_DELAY_MS);

  expect(phone.system.getRingingSounds()).toHaveLength(1);
});

test('Snooze with JavaScript running schedules one trigger, which rings once', async () => {
  const phone = await startAndroidPhone({ alarms });
  await phone.startProcess('background');
  await phone.advanceTo(FIRE_TIME);
  await phone.pressButton('snooze');
  expect(phone.getNotifeeFireTimes()).toEqual([FIRE_TIME + 5 * MINUTE_MS]);

  await phone.advanceTo(FIRE_TIME + 5 * MINUTE_MS + FALLBACK_DELAY_MS);

  expect(phone.system.startedSoundIds).toHaveLength(2);
});

test('an unanswered alarm leaves a notification that a swipe removes', async () => {
  const phone = await startAndroidPhone({ alarms });
  await phone.advanceTo(FIRE_TIME);
  await phone.advanceTo(FIRE_TIME + ALERT_TIMEOUT_MS);

  expect(phone.system.getRingingSounds()).toEqual([]);
  expect(phone.system.getNotifications()).toMatchObject([
    { title: 'Call', text: 'Missed alarm', isOngoing: false, buttons: ['Open'] },
  ]);
});

test("an older notification's button leaves a newer alarm ringing", async () => {
  const laterAlarm = buildAlarm({ title: 'Exam', fireAt: FIRE_TIME + HOUR_MS });
  const phone = await startAndroidPhone({ alarms: [...alarms, laterAlarm] });
  await phone.advanceTo(FIRE_TIME);
  await phone.advanceTo(FIRE_TIME + HOUR_MS);
  await phone.system.pressAction(alarms[0].systemAlarmId, 'open');
  await phone.startProcess('foreground');

  expect(phone.system.getRingingSounds()).toHaveLength(1);
  expect(Object.fromEntries(phone.readAlarms().map(alarm => [alarm.title, alarm.state]))).toEqual({
    Call: 'opened',
    Exam: 'alerting',
  });
});

test('of 15 alarms that passed, the 10 latest keep a notification', async () => {
  const missedAlarms = Array.from({ length: 15 }, (_, index) =>
    buildAlarm({ title: `Alarm ${index}`, fireAt: FIRE_TIME + index * MINUTE_MS }),
  );
  const phone = await startAndroidPhone({ alarms: missedAlarms });
  await phone.advanceTo(FIRE_TIME + HOUR_MS);

  expect(phone.system.getNotifications().map(({ title }) => title)).toEqual(
    missedAlarms.slice(5).map(({ title }) => title),
  );
});

test('15 simultaneous alarms all keep their notification', async () => {
  const simultaneousAlarms = Array.from({ length: 15 }, (_, index) =>
    buildAlarm({ title: `Alarm ${index}`, fireAt: FIRE_TIME }),
  );
  const phone = await startAndroidPhone({ alarms: simultaneousAlarms });
  await phone.advanceTo(FIRE_TIME + ALERT_TIMEOUT_MS - 1);

  expect(phone.system.getNotifications()).toHaveLength(15);
});
