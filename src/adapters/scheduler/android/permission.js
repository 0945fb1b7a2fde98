import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { AlarmSystem } from '../../../../modules/alarm-system';
import { ALARM_CHANNEL_ID } from './payload';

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

export async function getPermission() {
  const blockingSetting = await findBlockingSetting();
  if (blockingSetting === null) {
    return 'granted';
  }
  // notifee reports a permission that was never requested as denied.
  const canPrompt =
    blockingSetting === 'notifications' && (await AlarmSystem.canPromptForNotifications());
  return canPrompt ? 'undetermined' : 'denied';
}

export async function requestPermission() {
  if ((await getPermission()) === 'undetermined') {
    await notifee.requestPermission();
    await AlarmSystem.recordNotificationPrompt();
  }
  return getPermission();
}

export async function openPermissionSettings() {
  const blockingSetting = await findBlockingSetting();
  if (blockingSetting === 'exactAlarms') {
    await notifee.openAlarmPermissionSettings();
  } else {
    await notifee.openNotificationSettings(
      blockingSetting === 'channel' ? ALARM_CHANNEL_ID : undefined,
    );
  }
}
