import { createNotifeeDevice } from './createNotifeeDevice';
import { createAlarmScheduler } from '../../src/adapters/scheduler/alarmScheduler';
import { describeSchedulerContract } from './schedulerContract';

function createAndroidDriver() {
  const { notifee, alarmSystem } = createNotifeeDevice();
  return {
    ...alarmSystem,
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
      notifee.getScheduledRequests().map(({ notification, trigger }) => {
        const { title, soundFileName } = JSON.parse(notification.data.trigger);
        return { id: notification.id, fireAt: trigger.timestamp, title, soundFileName };
      }),
    async reboot() {
      alarmSystem.reboot();
      await alarmSystem.deliverFallback();
      alarmSystem.unlock();
    },
    limitCapacity: () => 500,
    loseSchedule: notifee.forceStop,
  };
}

describeSchedulerContract('Android', createAndroidDriver, { listsUnscheduledTriggers: true });
