import { MAX_SCHEDULED_ALARMS } from '../../constants/limits';
import { isDateKey } from '../../utils/zonedTime';
import { compareByFireTime, getFireTime, isSynced, isUnfired } from './record';

/** True if `alarm` may be removed at capacity, because a later sync can recreate it exactly. */
function isEvictable(alarm) {
  return (
    isSynced(alarm) &&
    isUnfired(alarm) &&
    !alarm.userEdited &&
    !alarm.contentEdited &&
    alarm.soundId === null
  );
}

/** A snooze may exceed MAX_SCHEDULED_ALARMS, and the result is then 0. */
export function countFreeSlots(alarms) {
  const scheduledCount = alarms.filter(alarm => alarm.state === 'scheduled').length;
  return Math.max(0, MAX_SCHEDULED_ALARMS - scheduledCount);
}

/**
 * Returns `{ id, fireAt }` of each evictable alarm, nearest first. `fireAt` is the time at which
 * sync would recreate the alarm, so that its rank is the same before and after an eviction. For an
 * all-day event that is `resolveAlertTime(startDate, offsetMinutes)` in the device's time zone,
 * which differs from the stored time after a time zone change.
 */
export function rankEvictableAlarms(alarms, resolveAlertTime) {
  return alarms
    .filter(isEvictable)
    .map(alarm => ({
      id: alarm.id,
      fireAt: isDateKey(alarm.sourceStartAt)
        ? resolveAlertTime(alarm.sourceStartAt, alarm.sourceAlertOffsetMin)
        : getFireTime(alarm),
    }))
    .sort(compareByFireTime);
}

/** Returns the ids to remove so that one more alarm can be scheduled, or null if none is evictable. */
export function findIdsToEvict(alarms, resolveAlertTime) {
  if (countFreeSlots(alarms) > 0) {
    return [];
  }
  const furthestAlarm = rankEvictableAlarms(alarms, resolveAlertTime).pop();
  return furthestAlarm ? [furthestAlarm.id] : null;
}
