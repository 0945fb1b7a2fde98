import { Platform } from 'react-native';
import { createAlarmKitScheduler, isAlarmKitAvailable } from './alarmKit/scheduler';
import { createAndroidScheduler } from './android/scheduler';
import { createNotificationScheduler } from './ios/notificationScheduler';

/** @returns {import('../contracts').AlarmScheduler} */
export function createAlarmScheduler() {
  if (Platform.OS === 'android') {
    return createAndroidScheduler();
  }
  return isAlarmKitAvailable() ? createAlarmKitScheduler() : createNotificationScheduler();
}
