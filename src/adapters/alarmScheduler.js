import { createAlarmKitScheduler, isAlarmKitAvailable } from './alarmKitScheduler';
import { createNotifeeScheduler } from './notifeeScheduler';

export function createAlarmScheduler() {
  return isAlarmKitAvailable() ? createAlarmKitScheduler() : createNotifeeScheduler();
}
