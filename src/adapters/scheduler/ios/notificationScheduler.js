import notifee, { EventType } from '@notifee/react-native';
import { Linking } from 'react-native';
import { i18n } from '../../../localization/i18n';
import { subscribeToNotifee, convertNotifeeEvent } from '../notifee/events';
import { parseTrigger } from '../notifee/payload';
import { TRIGGER_LIMIT } from './followUps';
import { buildCategories } from './notificationPayload';
import {
  cancelNotification,
  endAlert,
  getPermission,
  listNotifications,
  registerNotification,
  removeDisplayedNotifications,
  ringNotification,
  silenceNotification,
} from './notifications';
import { acknowledgeActions, getPendingActions, storeAction } from './pendingActions';

const TAP_OR_CLEAR_EVENT_TYPES = [EventType.PRESS, EventType.DISMISSED];

async function requestPermission() {
  if ((await getPermission()) === 'undetermined') {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  }
  return getPermission();
}

/**
 * The scheduler before iOS 26.1. A press launches the app and arrives as an event.
 * @returns {import('../../contracts').AlarmScheduler}
 */
export function createNotificationScheduler() {
  let lastOperation = Promise.resolve();
  let categoryLanguage = null;

  /** Silencing runs outside the store's queue, and each operation reads and rewrites the requests. */
  function enqueueOperation(operation, parameter) {
    const result = lastOperation.then(() => operation(parameter));
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function enqueueWithCategories(operation, trigger) {
    if (categoryLanguage !== i18n.language) {
      const { language } = i18n;
      await notifee.setNotificationCategories(buildCategories());
      categoryLanguage = language;
    }
    await enqueueOperation(operation, trigger);
  }

  async function silenceAlert(id) {
    await Promise.all([
      removeDisplayedNotifications(id),
      enqueueOperation(silenceNotification, id),
    ]);
  }

  /** Any response removes the follow-ups, even if the store cannot handle it. */
  async function applyResponse({ type, detail }, action) {
    const trigger = parseTrigger(detail.notification);
    if (action) {
      await storeAction(action);
      await silenceAlert(trigger.id);
    } else if (trigger && TAP_OR_CLEAR_EVENT_TYPES.includes(type)) {
      await enqueueOperation(endAlert, trigger.id);
    }
  }

  function subscribe(handler) {
    return subscribeToNotifee(async notifeeEvent => {
      const event = convertNotifeeEvent(notifeeEvent);
      await Promise.all([
        // The store silences the alert of an action too, and logs a failure then.
        Promise.allSettled([applyResponse(notifeeEvent, event?.action)]),
        event && handler(event),
      ]);
    });
  }

  return {
    triggerLimit: TRIGGER_LIMIT,
    getPermission,
    requestPermission,
    openPermissionSettings: () => Linking.openSettings(),
    listTriggers: listNotifications,
    registerTrigger: trigger => enqueueWithCategories(registerNotification, trigger),
    ringNow: trigger => enqueueWithCategories(ringNotification, trigger),
    cancelTrigger: id => enqueueOperation(cancelNotification, id),
    silenceAlert,
    getPendingActions,
    storeAction,
    acknowledgeActions,
    subscribe,
  };
}
