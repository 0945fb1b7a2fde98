import { createAlarmKitDevice } from './createAlarmKitDevice';
import { Linking } from 'react-native';
import { createAlarmScheduler } from '../../src/adapters/scheduler/alarmScheduler';
import { MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import { getPropertyNames } from '../support/swiftSource';
import { buildTrigger, START_TIME } from './buildTrigger';
import { describeSchedulerContract } from './schedulerContract';

function createDriver() {
  const { alarmKit } = createAlarmKitDevice();
  return {
    ...alarmKit,
    swipeAway: id => alarmKit.swipeAway(id, { runsIntent: false }),
    startProcess: createAlarmScheduler,
    deliverDueTriggers: alarmKit.deliverDueAlarms,
    getScheduledTriggers: () =>
      alarmKit
        .getAlarms()
        .filter(({ isAlerting }) => !isAlerting)
        .map(({ request: { id, fireAt, title, soundFileName } }) => ({
          id,
          fireAt,
          title,
          soundFileName,
        })),
    isAlerting: id =>
      alarmKit.getAlarms().some(({ isAlerting, request }) => isAlerting && request.id === id),
    limitCapacity() {
      alarmKit.setAlarmLimit(3);
      return 3;
    },
  };
}

// The list comes from AlarmKit itself, so it cannot hold an unscheduled trigger.
describeSchedulerContract('AlarmKit', createDriver, { listsUnscheduledTriggers: false });

describe('AlarmKit scheduler', () => {
  const trigger = buildTrigger(1);
  const renamedTrigger = { ...trigger, title: 'Renamed' };
  let alarmKit;
  let nativeModule;
  let scheduler;

  const getTitles = () => alarmKit.getAlarms().map(({ request }) => request.title);

  beforeEach(async () => {
    jest.useFakeTimers({ now: START_TIME });
    ({ alarmKit, nativeModule } = createAlarmKitDevice());
    scheduler = createAlarmScheduler();
    await scheduler.registerTrigger(trigger);
  });

  /** Leaves the state of a process death between scheduling a replacement and cancelling. */
  async function interruptReplacement() {
    jest.spyOn(nativeModule, 'cancelSystemAlarm').mockRejectedValueOnce(new Error('Terminated'));
    await Promise.allSettled([scheduler.registerTrigger(renamedTrigger)]);
  }

  test('sends exactly the properties that the Swift request decodes', () => {
    const [{ request }] = alarmKit.getAlarms();
    expect(Object.keys(request).sort()).toEqual(getPropertyNames('AlarmRequest'));
  });

  test('offers Snooze on an alarm without a link', () => {
    expect(alarmKit.getAlarms()[0].request).toMatchObject({
      buttonAction: 'snooze',
      buttonLabel: 'Snooze 5 min',
      snoozeDurationMs: 300000,
    });
  });

  test('leaves an unchanged alarm in AlarmKit untouched', async () => {
    const [{ systemId }] = alarmKit.getAlarms();
    await createAlarmScheduler().registerTrigger(trigger);

    expect(alarmKit.getAlarms()).toMatchObject([{ systemId }]);
  });

  test('replaces an alarm whose sound has changed', async () => {
    await scheduler.registerTrigger({ ...trigger, sound: { fileName: 'harp.wav' } });

    expect(alarmKit.getAlarms()).toMatchObject([{ request: { soundFileName: 'harp.wav' } }]);
  });

  test('keeps the old alarm when its replacement fails', async () => {
    jest.spyOn(nativeModule, 'scheduleSystemAlarm').mockRejectedValue(new Error('Unavailable'));

    await expect(scheduler.registerTrigger(renamedTrigger)).rejects.toThrow('Unavailable');
    expect(getTitles()).toEqual([trigger.title]);
  });

  test('replaces an alarm at the system limit', async () => {
    alarmKit.setAlarmLimit(1);
    await scheduler.registerTrigger(renamedTrigger);

    expect(getTitles()).toEqual(['Renamed']);
  });

  test('lists one trigger after an interrupted replacement', async () => {
    await interruptReplacement();

    expect(getTitles()).toHaveLength(2);
    expect(await scheduler.listTriggers()).toHaveLength(1);
  });

  test('completes an interrupted replacement at the next registration', async () => {
    await interruptReplacement();
    await scheduler.registerTrigger(renamedTrigger);

    expect(getTitles()).toEqual(['Renamed']);
  });

  test('cancels both alarms of an interrupted replacement', async () => {
    await interruptReplacement();
    await scheduler.cancelTrigger(trigger.id);

    expect(getTitles()).toEqual([]);
  });

  describe('ringing an overdue alarm', () => {
    const advanceClock = durationMs => jest.setSystemTime(Date.now() + durationMs);

    /** Each schedule call takes `latencyMs`. Returns the alarms of AlarmKit a minute afterwards. */
    async function ringWithLatency(latencyMs) {
      const { scheduleSystemAlarm } = nativeModule;
      nativeModule.scheduleSystemAlarm = requestJson => {
        advanceClock(latencyMs);
        return scheduleSystemAlarm(requestJson);
      };
      jest.setSystemTime(trigger.fireAt + MINUTE_MS);
      await scheduler.ringNow(trigger);
      advanceClock(MINUTE_MS);
      alarmKit.deliverDueAlarms();
      return alarmKit.getAlarms();
    }

    test('rings once when the schedule call takes longer than the delay', async () => {
      expect(await ringWithLatency(5 * SECOND_MS)).toMatchObject([{ isAlerting: true }]);
    });

    test('does not ring when the process was suspended beyond the timeout', async () => {
      expect(await ringWithLatency(60 * MINUTE_MS)).toMatchObject([{ isAlerting: false }]);
    });
  });

  test('does not call AlarmKit before authorization, which would prompt', async () => {
    alarmKit.setPermission('undetermined');
    await scheduler.registerTrigger(buildTrigger(2));

    expect(getTitles()).toEqual([trigger.title]);
  });

  test("opens the app's page in Settings to fix the permission", async () => {
    await scheduler.openPermissionSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
