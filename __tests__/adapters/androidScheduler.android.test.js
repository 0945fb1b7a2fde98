import { createNotifeeDevice } from './createNotifeeDevice';
import { AlarmSystem } from '../../modules/alarm-system';
import { createAlarmScheduler } from '../../src/adapters/scheduler/alarmScheduler';
import { ALERT_TIMEOUT_MS } from '../../src/constants/limits';
import { NATIVE_EVENT_TYPES } from '../support/native/fakeNotifeeEvents';
import { buildTrigger, pickReportedFields, START_TIME } from './buildTrigger';

const trigger = buildTrigger(1);
let notifee;
let alarmSystem;
let scheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  ({ notifee, alarmSystem } = createNotifeeDevice());
  scheduler = createAlarmScheduler();
  // Kotlin's events need a registered task, as they have in the app.
  scheduler.subscribe(jest.fn())();
});

async function registerTrigger(fields) {
  await scheduler.registerTrigger({ ...trigger, ...fields });
  return notifee.state.requests.get(trigger.id);
}

async function fireTrigger() {
  await registerTrigger();
  jest.setSystemTime(trigger.fireAt);
  await alarmSystem.deliverDueTriggers();
}

describe('payload', () => {
  test('schedules an alarm clock', async () => {
    expect((await registerTrigger()).trigger).toEqual({
      type: 0,
      timestamp: trigger.fireAt,
      repeatFrequency: -1,
      alarmManager: { type: 4 },
    });
  });

  test('describes a full-screen alarm that only an action removes', async () => {
    const { notification } = await registerTrigger({
      body: 'Room 4',
      link: 'https://example.org/',
    });

    expect(notification.android).toMatchObject({
      channelId: 'alarms',
      category: 'alarm',
      importance: 4,
      visibility: 1,
      smallIcon: 'ic_notification',
      ongoing: true,
      autoCancel: false,
      timestamp: trigger.fireAt,
      showTimestamp: true,
      style: { type: 1, text: 'Room 4' },
      pressAction: { id: 'default', launchActivity: 'default' },
      fullScreenAction: { id: 'alert', launchActivity: 'app.onthedot.alarm.AlarmActivity' },
      asForegroundService: false,
      lightUpScreen: false,
    });
    expect(notification.android.actions).toEqual([
      { title: 'Open', pressAction: { id: 'open', launchActivity: 'default' } },
      { title: 'Stop', pressAction: { id: 'stop' } },
      { title: 'Snooze 5 min', pressAction: { id: 'snooze' } },
    ]);
  });

  test('omits Open without a link', async () => {
    const { notification } = await registerTrigger();

    expect(notification.android.actions.map(action => action.title)).toEqual([
      'Stop',
      'Snooze 5 min',
    ]);
  });

  test('carries what native code needs to ring', async () => {
    const sound = { kind: 'imported', fileName: 'recording.mp3' };
    const { notification } = await registerTrigger({ sound });

    expect(JSON.parse(notification.data.trigger)).toEqual({
      ...pickReportedFields(trigger),
      body: null,
      timeoutMs: ALERT_TIMEOUT_MS,
      snoozeDurationMs: 300_000,
      isSoundImported: true,
      soundFileName: 'recording.mp3',
      stopLabel: 'Stop',
      snoozeLabel: 'Snooze 5 min',
      openLabel: 'Open',
      ringingLabel: 'An alarm is ringing',
      missedLabel: 'Missed alarm',
    });
  });

  test('escapes the title', async () => {
    const { notification } = await registerTrigger({ title: 'R&D <b>review</b>' });

    expect(notification.title).toBe('R&amp;D &lt;b&gt;review&lt;/b&gt;');
  });

  test('escapes the body and keeps its line breaks', async () => {
    const { notification } = await registerTrigger({ body: 'a < b & c\r\n<img src=x>' });

    const expectedHtml = 'a &lt; b &amp; c<br>&lt;img src=x&gt;';
    expect([notification.body, notification.android.style.text]).toEqual([
      expectedHtml,
      expectedHtml,
    ]);
  });

  test('creates silent channels, of which the alarm channel vibrates at high importance', async () => {
    await registerTrigger();

    const channels = Object.values(notifee.state.channels);
    expect(
      channels.map(({ id, importance, vibration, sound }) => [id, importance, vibration, sound]),
    ).toEqual([
      ['alarms', 4, true, undefined],
      ['alarm-sound', 2, false, undefined],
    ]);
  });

  test('creates the channels again after a failure', async () => {
    jest.spyOn(notifee.nativeModule, 'createChannels').mockRejectedValueOnce(new Error('Failed'));
    await expect(registerTrigger()).rejects.toThrow('Failed');
    await registerTrigger();

    expect(notifee.state.channels).toHaveProperty('alarms');
  });

  test('does not report another scheduling failure as the limit', async () => {
    const error = new Error('Database is full');
    jest.spyOn(notifee.nativeModule, 'createTriggerNotification').mockRejectedValueOnce(error);

    await expect(registerTrigger()).rejects.toBe(error);
  });
});

describe('a swiped alert', () => {
  beforeEach(async () => {
    await fireTrigger();
    await alarmSystem.swipeAway(trigger.id);
  });

  test('is listed while it rings', async () => {
    expect(await scheduler.listTriggers()).toMatchObject([{ id: trigger.id, isDelivered: true }]);
  });

  test('can be silenced', async () => {
    await scheduler.silenceAlert(trigger.id);

    expect(alarmSystem.getRingingSounds()).toEqual([]);
  });
});

test('cancelling a trigger also cancels its fallback', async () => {
  await registerTrigger();
  await scheduler.cancelTrigger(trigger.id);

  expect(alarmSystem.getFallbackTriggers()).toEqual([]);
});

test('a trigger whose fallback could not be cancelled stays listed', async () => {
  await registerTrigger();
  jest.spyOn(AlarmSystem, 'cancelTrigger').mockRejectedValueOnce(new Error('Failed'));
  await expect(scheduler.cancelTrigger(trigger.id)).rejects.toThrow('Failed');

  expect(await scheduler.listTriggers()).toMatchObject([{ id: trigger.id, isDelivered: false }]);
});

describe('events', () => {
  test.each([
    ['granted', { type: 'delivered', trigger: pickReportedFields(trigger) }],
    ['denied', { type: 'changed' }],
  ])('a delivery with permission %s is one event', async (permission, expectedEvent) => {
    const handler = jest.fn();
    const unsubscribe = scheduler.subscribe(handler);
    notifee.state.permission = permission;
    await fireTrigger();

    expect(handler.mock.calls).toEqual([[expectedEvent]]);
    unsubscribe();
  });

  test('the headless task lasts until the handler resolves', async () => {
    await fireTrigger();
    let resolveHandler;
    const unsubscribe = scheduler.subscribe(
      () => new Promise(resolve => (resolveHandler = resolve)),
    );
    notifee.setProcessState('background');
    const onTaskFinished = jest.fn();

    alarmSystem.pressAction(trigger.id, 'snooze').then(onTaskFinished);
    await jest.advanceTimersByTimeAsync(0);
    expect(onTaskFinished).not.toHaveBeenCalled();
    resolveHandler();
    await jest.advanceTimersByTimeAsync(0);

    expect(onTaskFinished).toHaveBeenCalled();
    unsubscribe();
  });

  test('blocking or unblocking notifications is a change', async () => {
    const handler = jest.fn();
    const unsubscribe = scheduler.subscribe(handler);
    await notifee.emit(NATIVE_EVENT_TYPES.appBlocked, { blocked: false });

    expect(handler.mock.calls).toEqual([[{ type: 'changed' }]]);
    unsubscribe();
  });
});

describe('permission', () => {
  test('without exact alarms, is denied and opens their settings page', async () => {
    notifee.state.canScheduleExactAlarms = false;
    await scheduler.openPermissionSettings();

    expect(await scheduler.getPermission()).toBe('denied');
    expect(notifee.nativeModule.openAlarmPermissionSettings).toHaveBeenCalled();
  });

  test('with the alarm channel blocked, is denied and opens the channel page', async () => {
    notifee.state.channels.alarms = { importance: 0 };
    await scheduler.openPermissionSettings();

    expect(await scheduler.getPermission()).toBe('denied');
    expect(notifee.nativeModule.openNotificationSettings).toHaveBeenCalledWith('alarms');
  });

  test('with notifications off, opens the notification page of the app', async () => {
    notifee.state.permission = 'denied';
    await scheduler.openPermissionSettings();

    expect(notifee.nativeModule.openNotificationSettings).toHaveBeenCalledWith(null);
  });
});
