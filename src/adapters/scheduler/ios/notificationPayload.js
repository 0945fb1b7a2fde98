// A request is `{ id, ringAt, trigger }`: one notification that iOS delivers at `ringAt`.
import { TriggerType } from '@notifee/react-native';
import { getActions, parseTrigger, serializeTrigger } from '../notifee/payload';

const LINK_CATEGORY_ID = 'alarm-with-link';
const PLAIN_CATEGORY_ID = 'alarm';

function buildCategory(categoryId, hasLink) {
  return {
    id: categoryId,
    actions: getActions(hasLink).map(({ id, title, opensApp }) => ({
      id,
      title,
      foreground: opensApp,
    })),
  };
}

export function buildCategories() {
  return [buildCategory(LINK_CATEGORY_ID, true), buildCategory(PLAIN_CATEGORY_ID, false)];
}

export function buildNotification({ id, trigger }) {
  return {
    id,
    title: trigger.title,
    ...(trigger.body && { body: trigger.body }),
    data: { trigger: serializeTrigger(trigger) },
    ios: {
      categoryId: trigger.link ? LINK_CATEGORY_ID : PLAIN_CATEGORY_ID,
      threadId: trigger.id,
      interruptionLevel: 'timeSensitive',
      sound: trigger.sound.fileName,
    },
  };
}

export function buildSchedule({ ringAt }) {
  return { type: TriggerType.TIMESTAMP, timestamp: ringAt };
}

/** Returns the request of a pending notification, or null if it is not an alarm. */
export function parseRequest({ notification, trigger: schedule }) {
  const trigger = parseTrigger(notification);
  if (!trigger) {
    return null;
  }
  const content = { body: notification.body, sound: { fileName: notification.ios.sound } };
  return { id: notification.id, ringAt: schedule.timestamp, trigger: { ...trigger, ...content } };
}
