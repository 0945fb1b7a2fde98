import { DAY_MS } from '../../src/constants/time';
import { buildTrigger, pickReportedFields, START_TIME } from './buildTrigger';

export function describeRegistration(device, { listsUnscheduledTriggers }) {
  describe('registration', () => {
    const trigger = buildTrigger(1);

    test('hands the time, title and sound to the system', async () => {
      const sound = { kind: 'imported', fileName: 'recording.caf' };
      await device.scheduler.registerTrigger({ ...trigger, sound });

      expect(await device.driver.getScheduledTriggers()).toEqual([
        {
          id: trigger.id,
          fireAt: trigger.fireAt,
          title: trigger.title,
          soundFileName: sound.fileName,
        },
      ]);
    });

    test.each([
      ['null fields', {}],
      [
        'every field',
        { body: 'Room 4', link: 'https://example.org/?a=1&b=2', previousFireAt: START_TIME },
      ],
      ['a time five years ahead', { fireAt: START_TIME + 5 * 365 * DAY_MS }],
      ['a time with milliseconds', { fireAt: trigger.fireAt + 250 }],
    ])('lists a trigger with %s after a restart', async (_, fields) => {
      await device.scheduler.registerTrigger({ ...trigger, ...fields });
      await device.restartProcess();

      expect(await device.scheduler.listTriggers()).toEqual([
        { ...pickReportedFields({ ...trigger, ...fields }), isDelivered: false },
      ]);
    });

    test('keeps markup in a title as text', async () => {
      const title = 'R&D <b>review</b> &amp; "Q4" 🎉';
      await device.scheduler.registerTrigger({ ...trigger, title });

      expect(await device.driver.getScheduledTriggers()).toMatchObject([{ title }]);
      expect(await device.scheduler.listTriggers()).toMatchObject([{ title }]);
    });

    test('replaces the trigger that has the same id', async () => {
      await device.scheduler.registerTrigger(trigger);
      await device.scheduler.registerTrigger({ ...trigger, title: 'Renamed' });

      expect(await device.driver.getScheduledTriggers()).toMatchObject([{ title: 'Renamed' }]);
    });

    test('cancels only the given trigger', async () => {
      await device.scheduler.registerTrigger(trigger);
      await device.scheduler.registerTrigger(buildTrigger(2));
      await device.scheduler.cancelTrigger(trigger.id);

      expect(await device.getScheduledIds()).toEqual([buildTrigger(2).id]);
      expect(await device.scheduler.listTriggers()).toHaveLength(1);
    });

    test.each(['cancelTrigger', 'silenceAlert'])('%s ignores an unknown id', async methodName => {
      await device.scheduler.registerTrigger(trigger);
      await device.scheduler[methodName](buildTrigger(2).id);

      expect(await device.getScheduledIds()).toEqual([trigger.id]);
    });

    test('silenceAlert leaves a trigger that has not fired', async () => {
      await device.scheduler.registerTrigger(trigger);
      await device.scheduler.silenceAlert(trigger.id);

      expect(await device.getScheduledIds()).toEqual([trigger.id]);
    });

    if (listsUnscheduledTriggers) {
      test('schedules a listed but unscheduled trigger when it is registered again', async () => {
        await device.scheduler.registerTrigger(trigger);
        await device.restartProcess(() => device.driver.loseSchedule());
        expect(await device.scheduler.listTriggers()).toHaveLength(1);
        expect(await device.getScheduledIds()).toEqual([]);

        await device.scheduler.registerTrigger(trigger);

        expect(await device.getScheduledIds()).toEqual([trigger.id]);
      });
    }
  });
}

export function describeSystemLimit(device) {
  describe('at the system limit', () => {
    let capacity;

    beforeEach(async () => {
      capacity = await device.driver.limitCapacity();
      for (let index = 1; index <= capacity; index += 1) {
        await device.scheduler.registerTrigger(buildTrigger(index));
      }
    });

    test('rejects one more trigger with LIMIT_REACHED', async () => {
      await expect(
        device.scheduler.registerTrigger(buildTrigger(capacity + 1)),
      ).rejects.toMatchObject({ code: 'LIMIT_REACHED' });
    });

    test('lists the same triggers after a rejection', async () => {
      const expectedTriggers = await device.scheduler.listTriggers();
      await Promise.allSettled([device.scheduler.registerTrigger(buildTrigger(capacity + 1))]);

      expect(await device.scheduler.listTriggers()).toEqual(expectedTriggers);
    });

    test('accepts a trigger after a cancellation', async () => {
      await device.scheduler.cancelTrigger(buildTrigger(1).id);
      await device.scheduler.registerTrigger(buildTrigger(capacity + 1));

      expect(await device.getScheduledIds()).toContain(buildTrigger(capacity + 1).id);
    });
  });
}

export function describePermission(device) {
  describe('permission', () => {
    test.each(['granted', 'denied', 'undetermined'])('reports %s', async permission => {
      await device.driver.setPermission(permission);

      expect(await device.scheduler.getPermission()).toBe(permission);
    });

    test.each(['granted', 'denied'])('keeps the prompt answer %s', async answer => {
      await device.driver.setPermission('undetermined');
      await device.driver.setPromptAnswer(answer);

      expect(await device.scheduler.requestPermission()).toBe(answer);
      await device.restartProcess();
      expect(await device.scheduler.getPermission()).toBe(answer);
    });

    test('does not prompt again after a denial', async () => {
      await device.driver.setPermission('denied');
      await device.driver.setPromptAnswer('granted');

      expect(await device.scheduler.requestPermission()).toBe('denied');
    });

    test('accepts a trigger while denied and does not ring', async () => {
      await device.driver.setPermission('denied');
      await device.fireTrigger(buildTrigger(1));

      expect(await device.driver.isAlerting(buildTrigger(1).id)).toBe(false);
    });
  });
}
