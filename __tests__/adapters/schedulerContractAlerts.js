import { SECOND_MS } from '../../src/constants/time';
import { buildTrigger, pickReportedFields } from './buildTrigger';

const trigger = buildTrigger(1);
const triggerWithLink = buildTrigger(1, { link: 'https://example.org/call' });
const simultaneousTrigger = buildTrigger(2, { fireAt: trigger.fireAt });

export function describeDelivery(device) {
  describe('delivery', () => {
    test.each([0, 250])('does not fire before a time with %i ms', async milliseconds => {
      const fireAt = trigger.fireAt + milliseconds;
      await device.scheduler.registerTrigger({ ...trigger, fireAt });
      await device.advanceTo(fireAt - 1);

      expect(await device.driver.isAlerting(trigger.id)).toBe(false);
    });

    test('tells the app that a trigger has fired', async () => {
      await device.scheduler.registerTrigger(trigger);
      device.events.length = 0;
      await device.advanceTo(trigger.fireAt);

      expect([
        { type: 'delivered', trigger: pickReportedFields(trigger) },
        { type: 'changed' },
      ]).toContainEqual(device.events[0]);
    });

    test('lists a trigger that fired while JavaScript was not running as delivered', async () => {
      await device.scheduler.registerTrigger(trigger);
      await device.restartProcess(() => device.advanceTo(trigger.fireAt));

      expect(await device.scheduler.listTriggers()).toEqual([
        { ...pickReportedFields(trigger), isDelivered: true },
      ]);
    });

    test('silences one of two simultaneous alerts', async () => {
      await device.scheduler.registerTrigger(simultaneousTrigger);
      await device.fireTrigger(trigger);
      await device.scheduler.silenceAlert(trigger.id);

      expect(await device.driver.isAlerting(trigger.id)).toBe(false);
      expect(await device.driver.isAlerting(simultaneousTrigger.id)).toBe(true);
      expect(await device.scheduler.listTriggers()).toMatchObject([{ id: simultaneousTrigger.id }]);
    });

    test('cancelTrigger leaves an alert ringing', async () => {
      await device.fireTrigger(trigger);
      await device.scheduler.cancelTrigger(trigger.id);

      expect(await device.driver.isAlerting(trigger.id)).toBe(true);
    });

    test('sends no event after unsubscribing', async () => {
      device.unsubscribe();
      await device.fireTrigger(trigger);

      expect(device.events).toEqual([]);
    });
  });
}

export function describeActions(device) {
  const PRESSES = [
    ['stop', trigger],
    ['snooze', trigger],
    ['open', triggerWithLink],
  ];

  describe('actions', () => {
    test.each(PRESSES)('reports %s with its trigger and press time', async (kind, firedTrigger) => {
      const pressedAt = firedTrigger.fireAt + 20 * SECOND_MS;
      await device.fireTrigger(firedTrigger);
      await device.advanceTo(pressedAt);
      await device.driver.pressAction(firedTrigger.id, kind);

      const [action] = await device.readActions();
      expect(action).toMatchObject({ kind, pressedAt });
      expect(action.trigger).toEqual(pickReportedFields(firedTrigger));
    });

    test.each(PRESSES)('%s ends the alert without JavaScript', async (kind, firedTrigger) => {
      await device.fireTrigger(firedTrigger);
      await device.restartProcess(() => device.driver.pressAction(firedTrigger.id, kind));

      expect(await device.driver.isAlerting(firedTrigger.id)).toBe(false);
    });

    test.each(PRESSES)(
      'reports %s that was pressed while JavaScript was not running',
      async (kind, firedTrigger) => {
        await device.fireTrigger(firedTrigger);
        await device.restartProcess(() => device.driver.pressAction(firedTrigger.id, kind));

        expect(await device.readActions()).toMatchObject([
          { kind, trigger: pickReportedFields(firedTrigger) },
        ]);
      },
    );

    test('reports a duplicate press with the same trigger', async () => {
      await device.fireTrigger(trigger);
      await device.driver.pressAction(trigger.id, 'stop');
      await device.driver.repeatLastPress();

      const actions = await device.readActions();
      expect(
        new Set(
          actions.map(action => `${action.kind} ${action.trigger.id} ${action.trigger.fireAt}`),
        ),
      ).toEqual(new Set([`stop ${trigger.id} ${trigger.fireAt}`]));
    });

    test('a duplicate snooze press schedules no second trigger', async () => {
      await device.fireTrigger(trigger);
      await device.driver.pressAction(trigger.id, 'snooze');
      const expectedIds = await device.getScheduledIds();
      await device.driver.repeatLastPress();

      expect(await device.getScheduledIds()).toEqual(expectedIds);
    });

    test('reports exactly the snooze that native code has scheduled, if any', async () => {
      await device.fireTrigger(trigger);
      await device.driver.pressAction(trigger.id, 'snooze');

      const [{ nextTrigger }] = await device.readActions();
      expect(await device.scheduler.listTriggers()).toMatchObject(
        nextTrigger ? [{ ...nextTrigger, previousFireAt: trigger.fireAt }] : [],
      );
    });

    test('reports presses oldest first', async () => {
      await device.scheduler.registerTrigger(simultaneousTrigger);
      await device.fireTrigger(trigger);
      await device.restartProcess(async () => {
        await device.driver.pressAction(simultaneousTrigger.id, 'stop');
        await device.advanceTo(trigger.fireAt + SECOND_MS);
        await device.driver.pressAction(trigger.id, 'stop');
      });

      const actions = await device.readActions();
      expect(actions.map(action => action.trigger.id)).toEqual([
        simultaneousTrigger.id,
        trigger.id,
      ]);
    });

    test('keeps pending actions until they are acknowledged', async () => {
      await device.fireTrigger(trigger);
      await device.driver.pressAction(trigger.id, 'stop');
      const actions = await device.scheduler.getPendingActions();
      expect(actions).toHaveLength(1);
      await device.restartProcess();
      expect(await device.scheduler.getPendingActions()).toEqual(actions);

      await device.scheduler.acknowledgeActions(actions.map(action => action.actionId));

      expect(await device.scheduler.getPendingActions()).toEqual([]);
    });
  });
}
