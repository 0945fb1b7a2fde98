import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { AlarmSystem } from '../../../../modules/alarm-system';
import { isTimedOut } from '../../../domain/alarms/timeout';
import {
  ALARM_CHANNEL_ID,
  buildAndroidChannels,
  buildAndroidRequest,
  parseTriggers,
} from './payload';

// AlarmManager reports its per-app limit only in the message of an IllegalStateException.
const ALARM_LIMIT_PATTERN = /Maximum limit of concurrent alarms/;
// Android silently drops a notification while the app shows 25 (50 on some versions).
const MAX_MISSED_NOTIFICATIONS = 10;

/** Returns the first system setting that keeps an alarm from ringing, or null. */
async function findBlockingSetting() {
  const settings = await notifee.getNotificationSettings();
  if (settings.authorizationStatus !== AuthorizationStatus.AUTHORIZED) {
    return 'notifications';
  }
  if (settings.android.alarm !== AndroidNotificationSetting.ENABLED) {
    return 'exactAlarms';
  }
  return (await notifee.isChannelBlocked(ALARM_CHANNEL_ID)) ? 'channel' : null;
}

async function getPermission() {
  const blockingSetting = await findBlockingSetting();
  if (blockingSetting === null) {
    return 'granted';
  }
  // notifee reports a permission that was never requested as denied.
  const canPrompt =
    blockingSetting === 'notifications' && (await AlarmSystem.canPromptForNotifications());
  return canPrompt ? 'undetermined' : 'denied';
}

async function promptForPermission() {
  await notifee.requestPermission();
  await AlarmSystem.recordNotificationPrompt();
}

async function openPermissionSettings() {
  const blockingSetting = await findBlockingSetting();
  if (blockingSetting === 'exactAlarms') {
    await notifee.openAlarmPermissionSettings();
  } else {
    await notifee.openNotificationSettings(
      blockingSetting === 'channel' ? ALARM_CHANNEL_ID : undefined,
    );
  }
}

async function tryCreateTrigger(trigger) {
  const { notification, schedule } = buildAndroidRequest(trigger);
  try {
    await notifee.createTriggerNotification(notification, schedule);
    return true;
  } catch (error) {
    if (!ALARM_LIMIT_PATTERN.test(error.message)) {
      throw error;
    }
    // notifee stores `trigger.id` before it calls AlarmManager, and would list it as pending.
    await notifee.cancelTriggerNotification(trigger.id);
    return false;
  }
}

/**
 * Keeps the newest MAX_MISSED_NOTIFICATIONS timed-out notifications. After a boot, Android delivers
 * every overdue trigger at once.
 */
async function cancelExcessNotifications() {
  const excessIds = parseTriggers(await notifee.getDisplayedNotifications())
    .filter(trigger => isTimedOut(trigger.fireAt, Date.now()))
    .sort((first, second) => second.fireAt - first.fireAt)
    .slice(MAX_MISSED_NOTIFICATIONS)
    .map(trigger => trigger.id);
  if (excessIds.length > 0) {
    await notifee.cancelDisplayedNotifications(excessIds);
  }
}

async function getRingingTriggers() {
  const serializedTriggers = await AlarmSystem.getRingingTriggers();
  return serializedTriggers.map(serializedTrigger => JSON.parse(serializedTrigger));
}

async function getPendingActions() {
  const serializedActions = await AlarmSystem.getPendingActions();
  return serializedActions
    .map(serializedAction => JSON.parse(serializedAction))
    .map(action => ({ ...action, trigger: JSON.parse(action.trigger) }))
    .sort((first, second) => first.pressedAt - second.pressedAt);
}

/** notifee schedules and shows the alert; the AlarmSystem module plays it and records presses. */
export const androidNotifications = {
  triggerLimit: Infinity,
  configure: () => notifee.createChannels(buildAndroidChannels()),
  getPermission,
  promptForPermission,
  openPermissionSettings,
  tryCreateTrigger,
  cancelExcessNotifications,
  getRingingTriggers,
  stopSound: id => AlarmSystem.stopAlarmSound(id),
  getPendingActions,
  acknowledgeActions: actionIds => AlarmSystem.acknowledgeActions(actionIds),
};
