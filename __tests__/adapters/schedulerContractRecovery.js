// What the app needs to tell an alarm that rang from one that did not, and to make up for it.
import { MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import { buildTrigger, pickReportedFields } from './buildTrigger';

const trigger = buildTrigger(1);
const deliveredEntry = { ...pickReportedFields(trigger), isDelivered: true };
const LATE_TIME = trigger.fireAt + 3 * MINUTE_MS;

async function listDelivered({ scheduler }) {
  return (await scheduler.listTriggers()).filter(({ isDelivered }) => isDelivered);
}

export function describeDeliveryRecord(device) {
  describe('record of a delivery', () => {
    test('outlives a swipe', async () => {
      await device.fireTrigger(trigger);
      await device.driver.swipeAway(trigger.id);

      expect(await listDelivered(device)).toEqual([deliveredEntry]);
    });

    test('exists for an alert that fired and was swiped away without JavaScript', async () => {
      await device.scheduler.registerTrigger(trigger);
      await device.restartProcess(async () => {
        await device.advanceTo(trigger.fireAt);
        await device.driver.swipeAway(trigger.id);
      });

      expect(await listDelivered(device)).toEqual([deliveredEntry]);
    });

    test('ends with silenceAlert, which is not a press', async () => {
      await device.fireTrigger(trigger);
      await device.scheduler.silenceAlert(trigger.id);

      expect(await device.readActions()).toEqual([]);
      expect(await device.scheduler.listTriggers()).toEqual([]);
    });

    test('ends with silenceAlert after a swipe', async () => {
      await device.fireTrigger(trigger);
      await device.driver.swipeAway(trigger.id);
      await device.scheduler.silenceAlert(trigger.id);

      expect(await device.scheduler.listTriggers()).toEqual([]);
    });

    test('does not exist for a cancelled trigger', async () => {
      await device.scheduler.registerTrigger(trigger);
      await device.scheduler.cancelTrigger(trigger.id);
      await device.advanceTo(LATE_TIME);

      expect(await device.scheduler.listTriggers()).toEqual([]);
    });

    test('does not exist for a trigger that was due while permission was denied', async () => {
      await device.scheduler.registerTrigger(trigger);
      await device.driver.setPermission('denied');
      await device.advanceTo(LATE_TIME);
      expect(await listDelivered(device)).toEqual([]);

      await device.driver.setPermission('granted');

      expect(await listDelivered(device)).toEqual([]);
    });

    test('after a reboot exists only if the alert has started again', async () => {
      await device.fireTrigger(trigger);
      await device.driver.swipeAway(trigger.id);
      await device.restartProcess(async () => {
        jest.setSystemTime(LATE_TIME);
        await device.driver.reboot();
      });

      const isAlerting = await device.driver.isAlerting(trigger.id);
      expect(await listDelivered(device)).toEqual(isAlerting ? [deliveredEntry] : []);
    });
  });
}

export function describeRingNow(device) {
  /** AlarmKit needs a few seconds to start an alert. */
  async function ringNow() {
    await device.scheduler.ringNow(trigger);
    await device.advanceTo(Date.now() + 5 * SECOND_MS);
  }

  describe('ringNow', () => {
    test('lists the trigger as delivered when it resolves, with its own fire time', async () => {
      jest.setSystemTime(LATE_TIME);
      await device.scheduler.ringNow(trigger);

      expect(await device.scheduler.listTriggers()).toEqual([deliveredEntry]);
    });

    test('starts an alert whose press reports the trigger', async () => {
      jest.setSystemTime(LATE_TIME);
      await ringNow();
      expect(await device.driver.isAlerting(trigger.id)).toBe(true);

      await device.driver.pressAction(trigger.id, 'stop');

      const [action] = await device.readActions();
      expect(action.trigger).toEqual(pickReportedFields(trigger));
    });

    test('replaces an overdue pending trigger, which does not ring again', async () => {
      await device.scheduler.registerTrigger(trigger);
      jest.setSystemTime(LATE_TIME);
      await device.scheduler.ringNow(trigger);
      await device.scheduler.silenceAlert(trigger.id);
      await device.advanceTo(LATE_TIME + MINUTE_MS);

      expect(await device.driver.isAlerting(trigger.id)).toBe(false);
      expect(await device.scheduler.listTriggers()).toEqual([]);
    });

    test('starts no second alert for a trigger that is sounding', async () => {
      await device.fireTrigger(trigger);
      await ringNow();
      await device.driver.pressAction(trigger.id, 'stop');

      expect(await device.driver.isAlerting(trigger.id)).toBe(false);
    });

    test('a snooze of its alert does not count as delivered', async () => {
      jest.setSystemTime(LATE_TIME);
      await ringNow();
      await device.driver.pressAction(trigger.id, 'snooze');
      await device.readActions();

      expect(await listDelivered(device)).toEqual([]);
    });
  });
}

export function describeStoredActions(device) {
  describe('storeAction', () => {
    const action = { trigger: pickReportedFields(trigger), pressedAt: LATE_TIME };
    const nextTrigger = { id: buildTrigger(2).id, fireAt: LATE_TIME + 5 * MINUTE_MS };

    test.each([
      { ...action, kind: 'stop' },
      { ...action, kind: 'snooze', nextTrigger },
    ])('keeps $kind across a restart until it is acknowledged', async storedAction => {
      await device.scheduler.storeAction(storedAction);
      await device.restartProcess();
      const actions = await device.scheduler.getPendingActions();
      expect(actions).toEqual([{ ...storedAction, actionId: expect.any(String) }]);

      await device.scheduler.acknowledgeActions([actions[0].actionId]);

      expect(await device.scheduler.getPendingActions()).toEqual([]);
    });
  });
}
