import { Linking, Platform } from 'react-native';
import { AlarmSystem } from '../../../../modules/alarm-system';
import { createNotificationScheduler } from '../ios/notificationScheduler';
import { acknowledgeActions, getPendingActions, storeAction } from '../ios/pendingActions';
import { mergeTriggerLists } from '../triggerLists';
import { cancelAlarm, listAlarms, registerAlarm, ringAlarm, silenceAlarm } from './alarms';

export function isAlarmKitAvailable() {
  return Platform.OS === 'ios' && AlarmSystem.isAlarmKitAvailable();
}

/**
 * A phone that was upgraded from an iOS without AlarmKit still holds notification triggers. They
 * are listed, cancelled and answered like alarms, and each is removed once AlarmKit has accepted
 * its replacement.
 * @returns {import('../../contracts').AlarmScheduler}
 */
export function createAlarmKitScheduler() {
  const notificationScheduler = createNotificationScheduler();

  async function listTriggers() {
    const triggerLists = await Promise.all([notificationScheduler.listTriggers(), listAlarms()]);
    return mergeTriggerLists(...triggerLists);
  }

  async function scheduleTrigger(trigger, scheduleAlarm, scheduleNotification) {
    // Scheduling without authorization would show the system prompt unasked.
    if ((await AlarmSystem.getAlarmPermission()) === 'granted') {
      await scheduleAlarm(trigger);
      await notificationScheduler.cancelTrigger(trigger.id);
    } else if ((await notificationScheduler.getPermission()) === 'granted') {
      await scheduleNotification(trigger);
    }
  }

  async function cancelTrigger(id) {
    await Promise.all([cancelAlarm(id), notificationScheduler.cancelTrigger(id)]);
  }

  async function silenceAlert(id) {
    await Promise.all([silenceAlarm(id), notificationScheduler.silenceAlert(id)]);
  }

  function subscribe(handler) {
    const subscription = AlarmSystem.addListener('onAlarmsChanged', () =>
      handler({ type: 'changed' }),
    );
    const unsubscribeFromNotifications = notificationScheduler.subscribe(handler);
    return () => {
      subscription.remove();
      unsubscribeFromNotifications();
    };
  }

  return {
    triggerLimit: Infinity,
    ringsUntilSilenced: true,
    getPermission: () => AlarmSystem.getAlarmPermission(),
    requestPermission: () => AlarmSystem.requestAlarmPermission(),
    openPermissionSettings: () => Linking.openSettings(),
    listTriggers,
    registerTrigger: trigger =>
      scheduleTrigger(trigger, registerAlarm, notificationScheduler.registerTrigger),
    ringNow: trigger => scheduleTrigger(trigger, ringAlarm, notificationScheduler.ringNow),
    cancelTrigger,
    silenceAlert,
    getPendingActions,
    storeAction,
    acknowledgeActions,
    subscribe,
  };
}
