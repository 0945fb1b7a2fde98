import { createNotifeeDevice } from './createNotifeeDevice';
import { Platform } from 'react-native';
import { createAlarmScheduler } from '../../src/adapters/scheduler/alarmScheduler';
import { buildTrigger, pickReportedFields, START_TIME } from './buildTrigger';
import { describeSchedulerContract } from './schedulerContract';

const CHARACTERS_BY_ENTITY = { amp: '&', lt: '<', gt: '>' };

/** What Android's Html.fromHtml leaves of `html`. */
function renderHtml(html) {
  return html
    .replace(/<[^>]*>/g, '')
    .replace(/&(amp|lt|gt);/g, (_, entity) => CHARACTERS_BY_ENTITY[entity]);
}

function createNotifeeDriver() {
  const { notifee, alarmSystem } = createNotifeeDevice();
  return {
    ...notifee,
    startProcess() {
      notifee.setProcessState('foreground');
      return createAlarmScheduler();
    },
    killProcess: () => notifee.setProcessState('terminated'),
    setPermission(permission) {
      notifee.state.permission = permission;
      alarmSystem.state.wasPrompted = permission !== 'undetermined';
    },
    setPromptAnswer(answer) {
      notifee.state.promptAnswer = answer;
    },
    getScheduledTriggers: () =>
      notifee.getScheduledRequests().map(({ notification, trigger }) => ({
        id: notification.id,
        fireAt: trigger.timestamp,
        title: renderHtml(notification.title),
        soundFileName: notification.data.soundFileName,
      })),
    async isAlerting(id) {
      const ringingTriggers = await alarmSystem.nativeModule.getRingingTriggers();
      return notifee.state.displayed.has(id) || ringingTriggers.some(json => json.includes(id));
    },
    limitCapacity: () => 500,
    loseSchedule: notifee.forceStop,
  };
}

if (Platform.OS === 'android') {
  describeSchedulerContract('notifee', createNotifeeDriver, { listsUnscheduledTriggers: true });
}

describe('notifee events', () => {
  const trigger = buildTrigger(1);
  let notifee;
  let scheduler;
  let handler;
  let unsubscribe;

  beforeEach(async () => {
    jest.useFakeTimers({ now: START_TIME });
    ({ notifee } = createNotifeeDevice());
    scheduler = createAlarmScheduler();
    handler = jest.fn(async () => {});
    unsubscribe = scheduler.subscribe(handler);
    await scheduler.registerTrigger(trigger);
  });

  afterEach(() => unsubscribe());

  async function deliverTrigger() {
    jest.setSystemTime(trigger.fireAt);
    await notifee.deliverDueTriggers();
    handler.mockClear();
  }

  test('creating a trigger is not an event', () => {
    expect(handler).not.toHaveBeenCalled();
  });

  test('swiping the alert away is not an event', async () => {
    await deliverTrigger();
    await notifee.swipeAway(trigger.id);

    expect(handler).not.toHaveBeenCalled();
  });

  test.each(['foreground', 'background'])('reports a tap on the body in the %s', async state => {
    await deliverTrigger();
    notifee.setProcessState(state);
    await notifee.pressBody(trigger.id);

    expect(handler.mock.calls).toEqual([
      [{ type: 'pressed', trigger: pickReportedFields(trigger) }],
    ]);
  });

  test('a background event reaches no handler after unsubscribing', async () => {
    await deliverTrigger();
    unsubscribe();
    notifee.setProcessState('background');
    await notifee.pressAction(trigger.id, 'stop');

    expect(handler).not.toHaveBeenCalled();
  });

  test('lists a trigger once while it is both pending and displayed', async () => {
    notifee.state.displayed.set(trigger.id, notifee.state.requests.get(trigger.id).notification);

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
