import { Platform } from 'react-native';
import { createFakeAdapters } from '../../dev/adapters/createFakeAdapters';
import { describeSchedulerContract } from './schedulerContract';

const SYSTEM_LIMIT = 3;

function createFakeDriver(platform) {
  const { alarmScheduler, clock } = createFakeAdapters({ platform });
  const { controls } = alarmScheduler;
  let lastAction;

  return {
    startProcess: () => alarmScheduler,
    killProcess() {},
    setPermission: controls.setPermission,
    setPromptAnswer: controls.setPromptAnswer,
    deliverDueTriggers: () => clock.controls.advance(0),
    getScheduledTriggers: () =>
      controls.getPendingTriggers().map(({ id, fireAt, title, sound }) => ({
        id,
        fireAt,
        title,
        soundFileName: sound.fileName,
      })),
    isAlerting: id => controls.getAlerts().some(alert => alert.trigger.id === id),
    pressAction(id, kind) {
      const { trigger } = controls.getAlerts().find(alert => alert.trigger.id === id);
      lastAction = { kind, trigger, pressedAt: clock.getTime() };
      return controls.pressAction(id, kind);
    },
    repeatLastPress: () => controls.emitEvent({ type: 'action', action: lastAction }),
    limitCapacity() {
      controls.setSystemLimit(SYSTEM_LIMIT);
      return SYSTEM_LIMIT;
    },
    loseSchedule: controls.forceStop,
    swipeAway: controls.swipeAway,
    reboot: controls.reboot,
  };
}

for (const platform of Platform.select({ android: ['android'], ios: ['ios', 'iosLegacy'] })) {
  describeSchedulerContract(`fake ${platform}`, () => createFakeDriver(platform), {
    listsUnscheduledTriggers: platform === 'android',
  });
}
