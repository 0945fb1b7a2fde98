import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  TriggerType,
} from '@notifee/react-native';
import { escapeUTF8 } from 'entities/escape';
import { SNOOZE_MINUTES } from '../../../constants/limits';
import { lightPalette } from '../../../constants/palette';
import { MINUTE_MS } from '../../../constants/time';
import { getTimeoutTime } from '../../../domain/alarms/timeout';
import { getTriggerPayload } from '../../../domain/triggers/payload';
import { i18n } from '../../../localization/i18n';
import { getActions } from '../notifee/payload';

export const ALARM_CHANNEL_ID = 'alarms';
const SERVICE_CHANNEL_ID = 'alarm-sound';
const ALERT_ACTIVITY = 'app.onthedot.alarm.AlarmActivity';

function escapeHtml(text) {
  return escapeUTF8(text).replace(/\r?\n/g, '<br>');
}

/** Both channels are silent: a channel sound uses the stream that silent mode mutes. */
export function buildChannels() {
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

/** Everything that Kotlin needs to ring and snooze without JavaScript. TriggerJson.kt reads it. */
export function serializeNativeTrigger(trigger) {
  return JSON.stringify({
    ...getTriggerPayload(trigger),
    body: trigger.body,
    timeoutMs: getTimeoutTime(trigger.fireAt) - trigger.fireAt,
    snoozeDurationMs: SNOOZE_MINUTES * MINUTE_MS,
    isSoundImported: trigger.sound.kind === 'imported',
    soundFileName: trigger.sound.fileName,
    stopLabel: i18n.t('notification.stop'),
    snoozeLabel: i18n.t('notification.snooze'),
    openLabel: i18n.t('notification.open'),
    ringingLabel: i18n.t('notification.ringing'),
    missedLabel: i18n.t('notification.missed'),
  });
}

/** Kotlin replaces this notification on delivery. Its buttons work if Android drops that update. */
export function buildNotifeeRequest(trigger) {
  const body = trigger.body ? escapeHtml(trigger.body) : null;
  const notification = {
    id: trigger.id,
    title: escapeHtml(trigger.title),
    ...(body && { body }),
    data: { trigger: serializeNativeTrigger(trigger) },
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
