import notifee from '@notifee/react-native';
import { androidNotifications as platform } from './android';
import { convertNotifeeEvent, subscribeToNotifee } from './events';
import { parseTriggers } from './payload';

/** @returns {import('../../contracts').AlarmScheduler} */
export function createNotifeeScheduler() {
  let isConfigured = false;

  async function requestPermission() {
    if ((await platform.getPermission()) === 'undetermined') {
      await platform.promptForPermission();
    }
    return platform.getPermission();
  }

  async function listTriggers() {
    // In this order, a trigger that is delivered between two reads appears in at least one.
    const pendingTriggers = parseTriggers(await notifee.getTriggerNotifications());
    const displayedTriggers = parseTriggers(await notifee.getDisplayedNotifications());
    const ringingTriggers = await platform.getRingingTriggers();

    const triggersById = new Map();
    for (const trigger of pendingTriggers) {
      triggersById.set(trigger.id, { ...trigger, isDelivered: false });
    }
    for (const trigger of [...displayedTriggers, ...ringingTriggers]) {
      triggersById.set(trigger.id, { ...trigger, isDelivered: true });
    }
    return [...triggersById.values()];
  }

  async function registerTrigger(trigger) {
    if (!isConfigured) {
      await platform.configure();
      isConfigured = true;
    }
    // Creating an existing id replaces it. Cancelling first is a race that can lose the alarm.
    if (!(await platform.tryCreateTrigger(trigger))) {
      throw Object.assign(new Error(`The system limit rejected trigger ${trigger.id}`), {
        code: 'LIMIT_REACHED',
      });
    }
  }

  async function silenceAlert(id) {
    await Promise.all([platform.stopSound(id), notifee.cancelDisplayedNotification(id)]);
  }

  function subscribe(handler) {
    return subscribeToNotifee(async notifeeEvent => {
      const event = convertNotifeeEvent(notifeeEvent);
      if (event) {
        await handler(event);
      }
      if (event?.type === 'delivered') {
        await platform.cancelExcessNotifications();
      }
    });
  }

  return {
    triggerLimit: platform.triggerLimit,
    getPermission: platform.getPermission,
    requestPermission,
    openPermissionSettings: platform.openPermissionSettings,
    listTriggers,
    registerTrigger,
    cancelTrigger: id => notifee.cancelTriggerNotification(id),
    silenceAlert,
    getPendingActions: platform.getPendingActions,
    acknowledgeActions: platform.acknowledgeActions,
    subscribe,
  };
}
