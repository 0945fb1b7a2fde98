import { createNotifeeDevice } from './createNotifeeDevice';
import { createAlarmScheduler } from '../../src/adapters/scheduler/alarmScheduler';
import { ALERT_TIMEOUT_MS } from '../../src/constants/limits';
import { buildTrigger, START_TIME } from './buildTrigger';

const triggers = Array.from({ length: 15 }, (_, index) => buildTrigger(index + 1));
const getIds = items => items.map(item => item.id).sort();

/** Delivers all of `dueTriggers` at `deliveryTime`, and returns the ids that stay displayed. */
async function deliverTriggers(dueTriggers, deliveryTime) {
  jest.useFakeTimers({ now: START_TIME });
  const { notifee } = createNotifeeDevice();
  const scheduler = createAlarmScheduler();
  const unsubscribe = scheduler.subscribe(async () => {});
  notifee.setProcessState('background');
  await Promise.all(dueTriggers.map(trigger => scheduler.registerTrigger(trigger)));
  jest.setSystemTime(deliveryTime);
  await notifee.deliverDueTriggers();
  unsubscribe();
  return getIds([...notifee.state.displayed.values()]);
}

test('only the 10 latest missed notifications stay displayed', async () => {
  const displayedIds = await deliverTriggers(triggers, triggers.at(-1).fireAt + ALERT_TIMEOUT_MS);

  expect(displayedIds).toEqual(getIds(triggers.slice(-10)));
});

test('ringing alarms keep their notifications in any number', async () => {
  const { fireAt } = triggers[0];
  const simultaneousTriggers = triggers.map(trigger => ({ ...trigger, fireAt }));

  const displayedIds = await deliverTriggers(simultaneousTriggers, fireAt + ALERT_TIMEOUT_MS - 1);

  expect(displayedIds).toEqual(getIds(triggers));
});
