// Before iOS 26.1 an alarm is a notification with five follow-ups.
import { createNotifeeDevice } from './createNotifeeDevice';
import { createAlarmScheduler } from '../../src/adapters/scheduler/alarmScheduler';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import { waitUntilIdle } from '../support/startTestProcess';
import { buildTrigger, pickReportedFields, START_TIME } from './buildTrigger';

const buildHourlyTrigger = index => buildTrigger(index, { fireAt: START_TIME + index * HOUR_MS });
const trigger = buildHourlyTrigger(1);
const getSixTimes = ringAt => [0, 30, 60, 90, 120, 150].map(delay => ringAt + delay * SECOND_MS);

let alarmSystem;
let notifee;
let scheduler;
let unsubscribe;

function getRingTimes({ id }) {
  return notifee
    .getScheduledRequests()
    .filter(({ notification }) => notification.ios.threadId === id)
    .map(request => request.trigger.timestamp);
}

const getRequestCounts = indexes =>
  indexes.map(index => getRingTimes(buildHourlyTrigger(index)).length);

async function registerTriggers(indexes) {
  for (const index of indexes) {
    await scheduler.registerTrigger(buildHourlyTrigger(index));
  }
}

const createRange = count => Array.from({ length: count }, (_, index) => index + 1);

/** Delivers the first notification and one follow-up. Returns the follow-up's id. */
async function ringTwice() {
  jest.setSystemTime(trigger.fireAt + 30 * SECOND_MS);
  await notifee.deliverDueTriggers();
  return [...notifee.state.displayed.keys()][1];
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  ({ alarmSystem, notifee } = createNotifeeDevice());
  scheduler = createAlarmScheduler();
  unsubscribe = scheduler.subscribe(async () => {});
  await scheduler.registerTrigger(trigger);
});

afterEach(() => unsubscribe());

test('five follow-ups are 30 seconds apart', () => {
  expect(getRingTimes(trigger)).toEqual(getSixTimes(trigger.fireAt));
});

test('follow-ups take the changed content of their alarm', async () => {
  const sound = { kind: 'system', fileName: 'harp.wav' };
  await scheduler.registerTrigger({ ...trigger, title: 'Renamed', body: 'Room 4', sound });

  expect(notifee.getScheduledRequests()).toMatchObject(
    Array(6).fill({
      notification: { title: 'Renamed', body: 'Room 4', ios: { sound: 'harp.wav' } },
    }),
  );
});

test('registering an unchanged alarm creates no request', async () => {
  const createRequest = jest.spyOn(notifee.nativeModule, 'createTriggerNotification');
  await scheduler.registerTrigger(trigger);

  expect(createRequest).not.toHaveBeenCalled();
});

test('an alarm that is rung late has follow-ups from then on', async () => {
  const lateTime = trigger.fireAt + 3 * MINUTE_MS;
  jest.setSystemTime(lateTime);
  await scheduler.ringNow(trigger);

  expect(getRingTimes(trigger)).toEqual(getSixTimes(lateTime).slice(1));
});

test('an alarm with follow-ups is listed once', async () => {
  await ringTwice();

  expect(await scheduler.listTriggers()).toEqual([
    { ...pickReportedFields(trigger), isDelivered: true },
  ]);
});

test('notifications that stay displayed after a reboot do not count as ringing', async () => {
  await ringTwice();
  alarmSystem.reboot();

  expect(await scheduler.listTriggers()).toEqual([]);
});

test('cancelling an alarm removes its follow-ups', async () => {
  await scheduler.cancelTrigger(trigger.id);

  expect(notifee.getScheduledRequests()).toEqual([]);
});

describe('any response removes all six', () => {
  test.each([
    ['Stop on the first', () => notifee.pressAction(trigger.id, 'stop')],
    ['Snooze on a follow-up', id => notifee.pressAction(id, 'snooze')],
    ['a tap', id => notifee.pressBody(id)],
    ['Clear', id => notifee.swipeAway(id)],
    ['a response in the app', () => scheduler.silenceAlert(trigger.id)],
  ])('%s', async (_, respond) => {
    await respond(await ringTwice());
    await waitUntilIdle();

    expect(notifee.getScheduledRequests()).toEqual([]);
    expect(notifee.state.displayed.size).toBe(0);
  });

  test('also while another alarm is being registered', async () => {
    await ringTwice();
    await Promise.all([registerTriggers([2, 3]), scheduler.silenceAlert(trigger.id)]);

    expect(getRequestCounts([1, 2, 3])).toEqual([0, 6, 6]);
  });
});

test("a press on a follow-up reports the alarm's trigger", async () => {
  await notifee.pressAction(await ringTwice(), 'stop');
  await waitUntilIdle();

  expect(await scheduler.getPendingActions()).toMatchObject([
    { kind: 'stop', trigger: pickReportedFields(trigger) },
  ]);
});

describe('at the trigger limit', () => {
  test.each([
    ['nearest', indexes => indexes],
    ['furthest', indexes => indexes.reverse()],
  ])('the nearest four have follow-ups when the %s is registered first', async (_, sort) => {
    await registerTriggers(sort(createRange(scheduler.triggerLimit)));

    expect(getRequestCounts(createRange(43))).toEqual([6, 6, 6, 6, ...Array(39).fill(1)]);
  });

  test('a notice keeps its slot, even when it is the oldest request', async () => {
    await scheduler.cancelTrigger(trigger.id);
    await notifee.nativeModule.createTriggerNotification(
      { id: 'notice', ios: {} },
      { timestamp: START_TIME + HOUR_MS },
    );
    await registerTriggers(createRange(63));

    expect(notifee.state.requests.has('notice')).toBe(true);
    expect(notifee.getAlarmRequests()).toHaveLength(63);
  });

  test('a response passes the follow-ups on to the next alarm', async () => {
    await registerTriggers(createRange(scheduler.triggerLimit));
    await notifee.pressAction(await ringTwice(), 'stop');
    await waitUntilIdle();

    expect(getRequestCounts([1, 2, 3, 4, 5])).toEqual([0, 6, 6, 6, 6]);
  });

  test('a ringing alarm keeps its follow-ups', async () => {
    await ringTwice();
    await registerTriggers(createRange(scheduler.triggerLimit + 1).slice(1));

    expect(getRingTimes(trigger)).toEqual(getSixTimes(trigger.fireAt).slice(2));
  });
});

test('a notification of version 1.0.0 gets follow-ups and keeps its time', async () => {
  const oldTrigger = buildHourlyTrigger(2);
  await notifee.nativeModule.createTriggerNotification(
    {
      id: oldTrigger.id,
      title: oldTrigger.title,
      data: { trigger: JSON.stringify(pickReportedFields(oldTrigger)) },
      ios: { categoryId: 'alarm', interruptionLevel: 'timeSensitive', sound: 'chime.wav' },
    },
    { type: 0, timestamp: oldTrigger.fireAt, repeatFrequency: -1 },
  );
  await scheduler.cancelTrigger(trigger.id);

  expect(notifee.getScheduledRequests().map(request => request.trigger.timestamp)).toEqual(
    getSixTimes(oldTrigger.fireAt),
  );
});
