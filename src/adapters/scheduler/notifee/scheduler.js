import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { androidNotifications } from './android';
import { iosNotifications } from './ios';
import { parseTrigger, parseTriggers } from './payload';

const BLOCK_EVENT_TYPES = [EventType.APP_BLOCKED, EventType.CHANNEL_BLOCKED];

/**
 * Returns null for DISMISSED, because a swipe changes no state, and for
 * TRIGGER_NOTIFICATION_CREATED, because reconciling on it would loop.
 * @returns {?import('../../contracts').SchedulerEvent}
 */
function convertNotifeeEvent({ type, detail }) {
  const trigger = parseTrigger(detail.notification);
  if (!trigger) {
    return BLOCK_EVENT_TYPES.includes(type) ? { type: 'changed' } : null;
  }
  switch (type) {
    case EventType.DELIVERED:
      return { type: 'delivered', trigger };
    case EventType.PRESS:
      return { type: 'pressed', trigger };
    case EventType.ACTION_PRESS:
      return {
        type: 'action',
        action: { kind: detail.pressAction.id, trigger, pressedAt: Date.now() },
      };
    default:
      return null;
  }
}

function subscribeToEvents(handler) {
  let isSubscribed = true;

  async function handleEvent(notifeeEvent) {
    const event = convertNotifeeEvent(notifeeEvent);
    // notifee has no call that removes a background handler.
    if (event && isSubscribed) {
      await handler(event);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  const removeForegroundHandler = notifee.onForegroundEvent(handleEvent);
  return () => {
    isSubscribed = false;
    removeForegroundHandler();
  };
}

/** @returns {import('../../contracts').AlarmScheduler} */
export function createNotifeeScheduler() {
  const platform = Platform.OS === 'android' ? androidNotifications : iosNotifications;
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
    return subscribeToEvents(async event => {
      await handler(event);
      if (event.type === 'delivered') {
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
