import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';
import { buildIosCategories, buildIosRequest } from './payload';

// Beyond this count iOS silently drops the request that was added first, whatever its time.
const SYSTEM_REQUEST_LIMIT = 64;
// Below SYSTEM_REQUEST_LIMIT, so a snooze or an edit can register before another trigger is cancelled.
const TRIGGER_LIMIT = 60;

async function getPermission() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  // A provisional authorization delivers without sound or banner.
  return authorizationStatus === AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

async function tryCreateTrigger(trigger) {
  const pendingIds = await notifee.getTriggerNotificationIds();
  if (pendingIds.length >= SYSTEM_REQUEST_LIMIT && !pendingIds.includes(trigger.id)) {
    return false;
  }
  const { notification, schedule } = buildIosRequest(trigger);
  await notifee.createTriggerNotification(notification, schedule);
  return true;
}

/** The sound belongs to the notification, and a press launches the app and arrives as an event. */
export const iosNotifications = {
  triggerLimit: TRIGGER_LIMIT,
  configure: () => notifee.setNotificationCategories(buildIosCategories()),
  getPermission,
  promptForPermission: () =>
    notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false }),
  openPermissionSettings: () => Linking.openSettings(),
  tryCreateTrigger,
  cancelExcessNotifications: async () => {},
  getRingingTriggers: async () => [],
  stopSound: async () => {},
  getPendingActions: async () => [],
  acknowledgeActions: async () => {},
};
