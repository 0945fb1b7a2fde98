import { AppRegistry } from 'react-native';
import { getTriggerPayload } from '../../../domain/triggers/payload';
import { convertNotifeeEvent, subscribeToNotifee } from '../notifee/events';
import { listNativeTriggers } from './nativeRecords';

// HeadlessTasks.kt runs this task, in the foreground too.
const ALARM_EVENT_TASK = 'OnTheDotAlarmEvent';

/** @returns {Promise<import('../../contracts').SchedulerEvent>} */
async function convertNativeEvent({ type, triggerId }) {
  const triggers = type === 'changed' ? [] : await listNativeTriggers();
  const trigger = triggers.find(({ id, isDelivered }) => id === triggerId && isDelivered);
  return trigger ? { type, trigger: getTriggerPayload(trigger) } : { type: 'changed' };
}

export function subscribeToEvents(handler) {
  let isSubscribed = true;

  AppRegistry.registerHeadlessTask(ALARM_EVENT_TASK, () => async nativeEvent => {
    // After a failed read, the reconcile of a plain change reads again and logs the cause.
    const event = await convertNativeEvent(nativeEvent).catch(() => ({ type: 'changed' }));
    if (isSubscribed) {
      await handler(event);
    }
  });
  // Kotlin receives notifee's deliveries and presses itself, and reports those that count.
  const unsubscribeFromNotifee = subscribeToNotifee(async notifeeEvent => {
    const event = convertNotifeeEvent(notifeeEvent);
    if (event?.type === 'changed') {
      await handler(event);
    }
  });
  return () => {
    isSubscribed = false;
    unsubscribeFromNotifee();
  };
}
