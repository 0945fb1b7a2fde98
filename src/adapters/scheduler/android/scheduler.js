// notifee schedules each trigger. Kotlin keeps a copy for its fallback, rings whichever of the two
// is delivered first, and stores the presses.
import notifee from '@notifee/react-native';
import { AlarmSystem } from '../../../../modules/alarm-system';
import { getTriggerPayload } from '../../../domain/triggers/payload';
import { i18n } from '../../../localization/i18n';
import { createLimitError } from '../limitError';
import { parseTriggers } from '../notifee/payload';
import { mergeTriggerLists } from '../triggerLists';
import { subscribeToEvents } from './events';
import { getPendingActions, listNativeTriggers, storeAction } from './nativeRecords';
import { buildChannels, buildNotifeeRequest, serializeNativeTrigger } from './payload';
import { getPermission, openPermissionSettings, requestPermission } from './permission';

// AlarmManager reports its per-app limit only in the message of an IllegalStateException.
const ALARM_LIMIT_PATTERN = /Maximum limit of concurrent alarms/;

async function listTriggers() {
  // In this order, a trigger that is delivered between the two reads appears in at least one.
  const notifeeTriggers = parseTriggers(await notifee.getTriggerNotifications()).map(trigger => ({
    ...getTriggerPayload(trigger),
    isDelivered: false,
  }));
  return mergeTriggerLists(notifeeTriggers, await listNativeTriggers());
}

/** Creating an existing id replaces it. Cancelling first is a race that can lose the alarm. */
async function createNotifeeTrigger(trigger) {
  const { notification, schedule } = buildNotifeeRequest(trigger);
  try {
    await notifee.createTriggerNotification(notification, schedule);
  } catch (error) {
    if (!ALARM_LIMIT_PATTERN.test(error.message)) {
      throw error;
    }
    // notifee lists the id before it calls AlarmManager.
    await notifee.cancelTriggerNotification(trigger.id);
    throw createLimitError(trigger.id);
  }
}

async function cancelTrigger(id) {
  await Promise.all([AlarmSystem.cancelTrigger(id), notifee.cancelTriggerNotification(id)]);
}

/** @returns {import('../../contracts').AlarmScheduler} */
export function createAndroidScheduler() {
  let channelLanguage = null;

  async function ensureChannels() {
    if (channelLanguage !== i18n.language) {
      const { language } = i18n;
      await notifee.createChannels(buildChannels());
      channelLanguage = language;
    }
  }

  async function registerTrigger(trigger) {
    await ensureChannels();
    await createNotifeeTrigger(trigger);
    await AlarmSystem.saveTrigger(serializeNativeTrigger(trigger));
  }

  async function ringNow(trigger) {
    await ensureChannels();
    await AlarmSystem.ringTrigger(serializeNativeTrigger(trigger));
    await notifee.cancelTriggerNotification(trigger.id);
  }

  return {
    triggerLimit: Infinity,
    getPermission,
    requestPermission,
    openPermissionSettings,
    listTriggers,
    registerTrigger,
    ringNow,
    cancelTrigger,
    silenceAlert: id => AlarmSystem.silenceTrigger(id),
    getPendingActions,
    storeAction,
    acknowledgeActions: actionIds => AlarmSystem.acknowledgeActions(actionIds),
    subscribe: subscribeToEvents,
  };
}
