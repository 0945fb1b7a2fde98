import { Platform } from 'react-native';
import { createAlarmKitScheduler, isAlarmKitAvailable } from './alarmKit/scheduler';
import { createNotificationScheduler } from './ios/notificationScheduler';
import { createNotifeeScheduler } from './notifee/scheduler';

/** @returns {import('../contracts').AlarmScheduler} */
export function createAlarmScheduler() {
  if (Platform.OS === 'android') {
    return createNotifeeScheduler();
  }
  return isAlarmKitAvailable() ? createAlarmKitScheduler() : createNotificationScheduler();
}
