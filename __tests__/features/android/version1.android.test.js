// What version 1.0 left in notifee's database and in its store of presses.
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { FALLBACK_DELAY_MS } from '../../support/native/android/fakeTriggerRegistry';
import { createAndroidPhone } from '../../support/startAndroidPhone';
import { START_TIME } from '../../support/startTestProcess';

const FIRE_TIME = START_TIME + HOUR_MS;
const SNOOZE_TIME = FIRE_TIME + 5 * MINUTE_MS;
const alarm = buildAlarm({ title: 'Flight', fireAt: FIRE_TIME });
const notification = {
  id: alarm.systemAlarmId,
  data: {
    trigger: JSON.stringify({
      id: alarm.systemAlarmId,
      alarmId: alarm.id,
      fireAt: FIRE_TIME,
      previousFireAt: null,
      title: 'Flight',
      link: null,
    }),
    expiresAt: String(FIRE_TIME + 10 * MINUTE_MS),
    soundKind: 'imported',
    soundFileName: 'bell.mp3',
    serviceTitle: 'An alarm is ringing',
  },
};

let phone;

beforeEach(() => {
  phone = createAndroidPhone({ alarms: [alarm] });
});

describe('a trigger', () => {
  beforeEach(() => {
    const trigger = { timestamp: FIRE_TIME };
    phone.notifee.state.requests.set(notification.id, { notification, trigger, isScheduled: true });
  });

  test('rings and snoozes with its own sound before JavaScript has run', async () => {
    await phone.advanceTo(FIRE_TIME);
    await phone.pressButton('snooze');
    await phone.advanceTo(SNOOZE_TIME + FALLBACK_DELAY_MS);

    expect(phone.system.startedSoundIds).toHaveLength(2);
    expect(phone.system.getRingingSounds()).toEqual(['bell.mp3']);
  });

  test('gains a fallback when JavaScript runs', async () => {
    await phone.startProcess('background');

    expect(phone.system.getFallbackTriggers()).toMatchObject([{ id: notification.id }]);
  });
});

test('Snooze on a displayed notification schedules one trigger', async () => {
  jest.setSystemTime(FIRE_TIME);
  phone.notifee.state.displayed.set(notification.id, notification);
  await phone.notifee.pressAction(notification.id, 'snooze');
  await phone.startProcess('background');

  expect(phone.getNotifeeFireTimes()).toEqual([SNOOZE_TIME]);
  expect(phone.system.getFallbackTriggers()).toMatchObject([{ fireAt: SNOOZE_TIME }]);
});

test('a stored Snooze is scheduled and then acknowledged', async () => {
  const actionId = `${notification.id}:snooze`;
  const { trigger } = notification.data;
  const { storedActionsById } = phone.system.state;
  storedActionsById.set(
    actionId,
    JSON.stringify({ actionId, kind: 'snooze', trigger, pressedAt: FIRE_TIME }),
  );
  jest.setSystemTime(FIRE_TIME + MINUTE_MS);
  await phone.startProcess('background');

  expect(phone.getNotifeeFireTimes()).toEqual([SNOOZE_TIME]);
  expect(storedActionsById.size).toBe(0);
});
