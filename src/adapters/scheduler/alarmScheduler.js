import { createAlarmKitScheduler, isAlarmKitAvailable } from './alarmKit/scheduler';
import { createNotifeeScheduler } from './notifee/scheduler';

/** @returns {import('../contracts').AlarmScheduler} */
export function createAlarmScheduler() {
  return isAlarmKitAvailable() ? createAlarmKitScheduler() : createNotifeeScheduler();
}
