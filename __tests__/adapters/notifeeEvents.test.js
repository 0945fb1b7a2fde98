import { createNotifeeDevice } from './createNotifeeDevice';
import { Platform } from 'react-native';
import { createAlarmScheduler } from '../../src/adapters/scheduler/alarmScheduler';
import { buildTrigger, pickReportedFields, START_TIME } from './buildTrigger';

describe('notifee events', () => {
  const trigger = buildTrigger(1);
  let notifee;
  let shownAlerts;
  let scheduler;
  let handler;
  let unsubscribe;

  beforeEach(async () => {
    jest.useFakeTimers({ now: START_TIME });
    const device = createNotifeeDevice();
    notifee = device.notifee;
    // On Android, Kotlin replaces notifee's notification.
    shownAlerts = Platform.OS === 'android' ? device.alarmSystem : notifee;
    scheduler = createAlarmScheduler();
    handler = jest.fn(async () => {});
    unsubscribe = scheduler.subscribe(handler);
    await scheduler.registerTrigger(trigger);
  });

  afterEach(() => unsubscribe());

  async function deliverTrigger() {
    jest.setSystemTime(trigger.fireAt);
    await shownAlerts.deliverDueTriggers();
    handler.mockClear();
  }

  test('creating a trigger is not an event', () => {
    expect(handler).not.toHaveBeenCalled();
  });

  test('swiping the alert away is not an event', async () => {
    await deliverTrigger();
    await shownAlerts.swipeAway(trigger.id);

    expect(handler).not.toHaveBeenCalled();
  });

  test.each(['foreground', 'background'])('reports a tap on the body in the %s', async state => {
    await deliverTrigger();
    notifee.setProcessState(state);
    await shownAlerts.pressBody(trigger.id);

    expect(handler.mock.calls).toEqual([
      [{ type: 'pressed', trigger: pickReportedFields(trigger) }],
    ]);
  });

  test('a background event reaches no handler after unsubscribing', async () => {
    await deliverTrigger();
    unsubscribe();
    notifee.setProcessState('background');
    await shownAlerts.pressAction(trigger.id, 'stop');

    expect(handler).not.toHaveBeenCalled();
  });

  test('lists a trigger once while it is both pending and displayed', async () => {
    const request = notifee.state.requests.get(trigger.id);
    await deliverTrigger();
    notifee.state.requests.set(trigger.id, request);

    expect(await scheduler.listTriggers()).toMatchObject([{ id: trigger.id, isDelivered: true }]);
  });

  test('does not list a notification that is not an alarm', async () => {
    notifee.state.displayed.set('1', { id: '1', title: 'An alarm is ringing' });

    expect(await scheduler.listTriggers()).toMatchObject([{ id: trigger.id }]);
  });

  test('rejects a time that has passed, and does not throw synchronously', async () => {
    const registration = scheduler.registerTrigger(buildTrigger(2, { fireAt: START_TIME }));

    await expect(registration).rejects.toThrow('must be in the future');
  });
});
