import { getTriggerPayload } from '../../../domain/triggers/payload';
import { i18n } from '../../../localization/i18n';

export function getActions(hasLink) {
  const open = { id: 'open', title: i18n.t('notification.open'), opensApp: true };
  const stop = { id: 'stop', title: i18n.t('notification.stop'), opensApp: false };
  const snooze = { id: 'snooze', title: i18n.t('notification.snooze'), opensApp: false };
  return hasLink ? [open, stop, snooze] : [stop, snooze];
}

// notifee rejects null in `data`.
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
