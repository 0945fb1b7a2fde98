import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  TriggerType,
} from '@notifee/react-native';
import { lightPalette } from '../../../constants/palette';
import { getTimeoutTime } from '../../../domain/alarms/timeout';
import { getTriggerPayload } from '../../../domain/triggers/payload';
import { i18n } from '../../../localization/i18n';

export const ALARM_CHANNEL_ID = 'alarms';
const SERVICE_CHANNEL_ID = 'alarm-sound';
const ALERT_ACTIVITY = 'app.onthedot.alarm.AlarmActivity';

export function getActions(hasLink) {
  const open = { id: 'open', title: i18n.t('notification.open'), opensApp: true };
  const stop = { id: 'stop', title: i18n.t('notification.stop'), opensApp: false };
  const snooze = { id: 'snooze', title: i18n.t('notification.snooze'), opensApp: false };
  return hasLink ? [open, stop, snooze] : [stop, snooze];
}

// notifee rejects null in `data`, and native code stores the trigger without reading it.
export function serializeTrigger(trigger) {
  return JSON.stringify(getTriggerPayload(trigger));
}

/** Returns null for a notification that is not an alarm, such as the sound service's own. */
export function parseTrigger(notification) {
  const serializedTrigger = notification?.data?.trigger;
  return serializedTrigger ? JSON.parse(serializedTrigger) : null;
}

export function parseTriggers(entries) {
  return entries.map(entry => parseTrigger(entry.notification)).filter(Boolean);
}

function escapeHtml(text) {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\r?\n/g, '<br>');
}

/** Both channels are silent: a channel sound uses the stream that silent mode mutes. */
export function buildAndroidChannels() {
  return [
    {
      id: ALARM_CHANNEL_ID,
      name: i18n.t('notification.channelName'),
      description: i18n.t('notification.channelDescription'),
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      vibration: true,
    },
    {
      id: SERVICE_CHANNEL_ID,
      name: i18n.t('notification.ringingChannelName'),
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false,
    },
  ];
}

export function buildAndroidRequest(trigger) {
  const body = trigger.body ? escapeHtml(trigger.body) : null;
  const notification = {
    id: trigger.id,
    title: escapeHtml(trigger.title),
    ...(body && { body }),
    // RingingAlarm.kt reads these keys, so that the sound starts without JavaScript.
    data: {
      trigger: serializeTrigger(trigger),
      expiresAt: String(getTimeoutTime(trigger.fireAt)),
      soundKind: trigger.sound.kind,
      soundFileName: trigger.sound.fileName,
      serviceTitle: i18n.t('notification.ringing'),
    },
    android: {
      channelId: ALARM_CHANNEL_ID,
      category: AndroidCategory.ALARM,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'ic_notification',
      color: lightPalette.primary,
      ongoing: true,
      autoCancel: false,
      timestamp: trigger.fireAt,
      showTimestamp: true,
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      pressAction: { id: 'default', launchActivity: 'default' },
      fullScreenAction: { id: 'alert', launchActivity: ALERT_ACTIVITY },
      actions: getActions(Boolean(trigger.link)).map(({ id, title, opensApp }) => ({
        title,
        pressAction: opensApp ? { id, launchActivity: 'default' } : { id },
      })),
    },
  };
  const schedule = {
    type: TriggerType.TIMESTAMP,
    timestamp: trigger.fireAt,
    // Doze defers every other alarm type.
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  };
  return { notification, schedule };
}
