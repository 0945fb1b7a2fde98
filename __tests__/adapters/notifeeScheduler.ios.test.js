import { createNotifeeDevice } from './createNotifeeDevice';
import { Linking } from 'react-native';
import { createAlarmScheduler } from '../../src/adapters/scheduler/alarmScheduler';
import germanNotification from '../../src/localization/de/notification.json';
import { activateLanguage } from '../../src/localization/i18n';
import { buildTrigger, pickReportedFields, START_TIME } from './buildTrigger';
import { describeSchedulerContract } from './schedulerContract';

function createDriver() {
  const device = createNotifeeDevice();
  const { state, setProcessState, getAlarmRequests } = device.notifee;
  return {
    ...device.notifee,
    startProcess() {
      setProcessState('foreground');
      return createAlarmScheduler();
    },
    killProcess: () => setProcessState('terminated'),
    setPermission: permission => Object.assign(state, { permission }),
    setPromptAnswer: promptAnswer => Object.assign(state, { promptAnswer }),
    getScheduledTriggers: () =>
      getAlarmRequests().map(({ notification, trigger: schedule }) => ({
        id: notification.id,
        fireAt: schedule.timestamp,
        title: notification.title,
        soundFileName: notification.ios.sound,
      })),
    isAlerting: id => state.displayed.has(id),
    limitCapacity: () => 63,
    reboot: device.alarmSystem.reboot,
  };
}

describeSchedulerContract('iOS notifications', createDriver, { listsUnscheduledTriggers: false });

const trigger = buildTrigger(1);
let notifee;
let scheduler;

describe('iOS notification scheduler', () => {
  beforeEach(() => {
    jest.useFakeTimers({ now: START_TIME });
    ({ notifee } = createNotifeeDevice());
    scheduler = createAlarmScheduler();
  });

  test('posts a time-sensitive notification with plain text', async () => {
    await scheduler.registerTrigger({ ...trigger, body: 'Q&A <Room 4>' });

    const request = notifee.state.requests.get(trigger.id);
    expect(request.trigger).toEqual({ type: 0, timestamp: trigger.fireAt, repeatFrequency: -1 });
    expect(request.notification).toEqual({
      id: trigger.id,
      title: trigger.title,
      body: 'Q&A <Room 4>',
      data: { trigger: JSON.stringify(pickReportedFields(trigger)) },
      ios: {
        categoryId: 'alarm',
        threadId: trigger.id,
        interruptionLevel: 'timeSensitive',
        sound: 'chime.wav',
        foregroundPresentationOptions: {
          alert: true,
          badge: true,
          sound: true,
          banner: true,
          list: true,
        },
      },
    });
  });

  describe('actions', () => {
    const open = { id: 'open', title: 'Open', foreground: true };
    const stop = { id: 'stop', title: 'Stop', foreground: false };
    const snooze = { id: 'snooze', title: 'Snooze 5 min', foreground: false };

    test.each([
      ['https://example.org/call', [open, stop, snooze]],
      [null, [stop, snooze]],
    ])('with the link %s', async (link, expectedActions) => {
      await scheduler.registerTrigger({ ...trigger, link });

      const { categoryId } = notifee.state.requests.get(trigger.id).notification.ios;
      const category = notifee.state.categories.find(({ id }) => id === categoryId);
      expect(category.actions).toEqual(expectedActions);
    });
  });

  test('registering in another language renames the actions', async () => {
    await scheduler.registerTrigger(trigger);

    activateLanguage('de');
    await scheduler.registerTrigger(trigger);

    expect(notifee.state.categories[0].actions.at(-1).title).toBe(germanNotification.snooze);
  });

  test('replaces a trigger at the system limit', async () => {
    for (let index = 1; index <= 63; index += 1) {
      await scheduler.registerTrigger(buildTrigger(index));
    }
    await scheduler.registerTrigger({ ...trigger, title: 'Renamed' });

    expect(notifee.state.requests.get(trigger.id).notification.title).toBe('Renamed');
  });

  test('prompts for alerts and sound only', async () => {
    notifee.state.permission = 'undetermined';
    await scheduler.requestPermission();

    expect(notifee.nativeModule.requestPermission).toHaveBeenCalledWith(
      expect.objectContaining({ alert: true, sound: true, badge: false, provisional: false }),
    );
  });

  test('opens the settings page of the app for a denied permission', async () => {
    await scheduler.openPermissionSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
