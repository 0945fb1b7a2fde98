import notifee, { AndroidImportance, IOSNotificationSetting } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { AlarmSystem } from '../../../modules/alarm-system';
import { isAlarmKitAvailable } from './alarmKit/scheduler';
import { ALARM_CHANNEL_ID } from './android/payload';

// Android does not let the alarm volume reach zero, so its lowest step (1 of 7) counts as too low.
const MIN_ALARM_VOLUME_RATIO = 0.2;
// From Android 12, hibernation force-stops an unused app and so cancels its alarms.
const HIBERNATION_API_LEVEL = 31;
const XIAOMI_BRAND_PATTERN = /xiaomi|redmi|poco/i;

/** Android shows a full-screen alert only from a channel that the user left at high importance. */
async function isChannelImportanceLowered() {
  const channel = await notifee.getChannel(ALARM_CHANNEL_ID);
  return channel !== null && channel.importance < AndroidImportance.HIGH;
}

async function getAndroidChecks() {
  const status = await AlarmSystem.getReadinessStatus();
  const isFullScreenOk = status.canUseFullScreenIntent && !(await isChannelImportanceLowered());
  const checks = [
    { id: 'fullScreen', isOk: isFullScreenOk },
    { id: 'alarmVolume', isOk: status.alarmVolumeRatio >= MIN_ALARM_VOLUME_RATIO },
    { id: 'doNotDisturb', isOk: !status.doesDoNotDisturbBlockAlarms },
    { id: 'batteryRestriction', isOk: !status.isBackgroundRestricted },
  ];
  if (Platform.Version >= HIBERNATION_API_LEVEL) {
    checks.push({ id: 'hibernation', isOk: status.isHibernationExempt });
  }
  const { Manufacturer, Brand } = Platform.constants;
  if (XIAOMI_BRAND_PATTERN.test(`${Manufacturer} ${Brand}`)) {
    // No API reports these permissions, so the check passes once the user has seen their page.
    checks.push({ id: 'xiaomiPermissions', isOk: status.wereVendorSettingsOpened });
  }
  return checks;
}

async function openFullScreenSettings() {
  const { canUseFullScreenIntent } = await AlarmSystem.getReadinessStatus();
  if (canUseFullScreenIntent) {
    await notifee.openNotificationSettings(ALARM_CHANNEL_ID);
  } else {
    await AlarmSystem.openFullScreenIntentSettings();
  }
}

async function openVendorSettings() {
  await Linking.openSettings();
  await AlarmSystem.recordVendorSettingsOpened();
}

function openAndroidSettings(checkId) {
  switch (checkId) {
    case 'fullScreen':
      return openFullScreenSettings();
    case 'alarmVolume':
      return Linking.sendIntent('android.settings.SOUND_SETTINGS');
    case 'doNotDisturb':
      return Linking.sendIntent('android.settings.ZEN_MODE_PRIORITY_SETTINGS');
    case 'xiaomiPermissions':
      return openVendorSettings();
    default:
      // The app's own page has the battery and the unused-app settings.
      return Linking.openSettings();
  }
}

async function getIosNotificationChecks() {
  const settings = await notifee.getNotificationSettings();
  return [
    { id: 'notificationSound', isOk: settings.ios.sound !== IOSNotificationSetting.DISABLED },
  ];
}

/** @returns {import('../contracts').AlarmReadiness} */
export function createAlarmReadiness() {
  if (Platform.OS === 'android') {
    return {
      capabilities: { ringsInSilentMode: true, showsFullScreen: true },
      getChecks: getAndroidChecks,
      openSettings: openAndroidSettings,
    };
  }
  const hasAlarmKit = isAlarmKitAvailable();
  return {
    capabilities: { ringsInSilentMode: hasAlarmKit, showsFullScreen: hasAlarmKit },
    getChecks: hasAlarmKit ? async () => [] : getIosNotificationChecks,
    openSettings: () => Linking.openSettings(),
  };
}
