import { MAX_SCHEDULED_ALARMS } from '../../constants/limits';
import { compareByFireTime, isUnfired } from './record';

/** A later sync recreates an alarm that the user has neither set nor edited. */
const isEvictable = alarm => isUnfired(alarm) && !alarm.isCustomized;

/**
 * Returns the scheduled ones of `alarms` that exceed the capacity, nearest first: the furthest
 * evictable ones and, if those are too few, the furthest that were not scheduled before.
 */
export function findExcessAlarms(alarms, previousAlarmsById) {
  const isNew = alarm => previousAlarmsById[alarm.id]?.state !== 'scheduled';
  const scheduledAlarms = alarms.filter(alarm => alarm.state === 'scheduled');
  // A snooze may have exceeded the limit. Nothing is evicted unless another alarm takes its slot.
  const excessCount = Math.min(
    scheduledAlarms.length - MAX_SCHEDULED_ALARMS,
    scheduledAlarms.filter(isNew).length,
  );
  if (excessCount <= 0) {
    return [];
  }
  // At equal `fireAt` an existing alarm ranks first, so that a repeated sync changes nothing.
  const compareByRank = (first, second) =>
    (first.fireAt === second.fireAt && isNew(first) - isNew(second)) ||
    compareByFireTime(first, second);
  return [
    ...scheduledAlarms.filter(alarm => isNew(alarm) && !isEvictable(alarm)).sort(compareByRank),
    ...scheduledAlarms.filter(isEvictable).sort(compareByRank),
  ]
    .slice(-excessCount)
    .sort(compareByFireTime);
}
