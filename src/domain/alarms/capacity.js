import { MAX_SCHEDULED_ALARMS } from '../../constants/limits';
import { compareByFireTime, isSynced, isUnfired } from './record';

/** True if `alarm` may be removed at capacity, because a later sync can recreate it exactly. */
export function isEvictable(alarm) {
  return (
    isSynced(alarm) &&
    isUnfired(alarm) &&
    !alarm.userEdited &&
    !alarm.contentEdited &&
    alarm.soundId === null
  );
}

/** Returns the ids to remove so that one more alarm can be scheduled, or null if none is evictable. */
export function findIdsToEvict(alarms) {
  const scheduledAlarms = alarms.filter(alarm => alarm.state === 'scheduled');
  if (scheduledAlarms.length < MAX_SCHEDULED_ALARMS) {
    return [];
  }
  const furthestAlarm = scheduledAlarms.filter(isEvictable).sort(compareByFireTime).pop();
  return furthestAlarm ? [furthestAlarm.id] : null;
}
