import notifee, { EventType } from '@notifee/react-native';
import { parseTrigger } from './payload';

const BLOCK_EVENT_TYPES = [EventType.APP_BLOCKED, EventType.CHANNEL_BLOCKED];

/**
 * Returns null for DISMISSED, because a swipe changes no state, and for
 * TRIGGER_NOTIFICATION_CREATED, because reconciling on it would loop.
 * @returns {?import('../../contracts').SchedulerEvent}
 */
export function convertNotifeeEvent({ type, detail }) {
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

/** Calls `handler` with each notifee event, in the foreground and in the background. */
export function subscribeToNotifee(handler) {
  let isSubscribed = true;

  async function handleEvent(notifeeEvent) {
    // notifee has no call that removes a background handler.
    if (isSubscribed) {
      await handler(notifeeEvent);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  const removeForegroundHandler = notifee.onForegroundEvent(handleEvent);
  return () => {
    isSubscribed = false;
    removeForegroundHandler();
  };
}
