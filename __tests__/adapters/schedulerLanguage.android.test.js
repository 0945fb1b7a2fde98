import { createNotifeeDevice } from './createNotifeeDevice';
import { createAlarmScheduler } from '../../src/adapters/scheduler/alarmScheduler';
import germanNotification from '../../src/localization/de/notification.json';
import { activateLanguage } from '../../src/localization/i18n';
import { buildTrigger, START_TIME } from './buildTrigger';

test("registering in another language renames the channels and the fallback's buttons", async () => {
  jest.useFakeTimers({ now: START_TIME });
  const { notifee, alarmSystem } = createNotifeeDevice();
  const scheduler = createAlarmScheduler();
  await scheduler.registerTrigger(buildTrigger(1));

  activateLanguage('de');
  await scheduler.registerTrigger(buildTrigger(1));

  expect(notifee.state.channels.alarms.name).toBe(germanNotification.channelName);
  expect(alarmSystem.getFallbackTriggers()).toMatchObject([
    { snoozeLabel: germanNotification.snooze },
  ]);
});
