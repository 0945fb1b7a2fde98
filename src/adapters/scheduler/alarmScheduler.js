import { createAlarmKitScheduler, isAlarmKitAvailable } from './alarmKit/scheduler';
import { createNotifeeScheduler } from './notifee/scheduler';

export function createAlarmScheduler() {
  return isAlarmKitAvailable() ? createAlarmKitScheduler() : createNotifeeScheduler();
}
