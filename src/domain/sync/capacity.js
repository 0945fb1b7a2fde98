import { MAX_SCHEDULED_ALARMS } from '../../constants/limits';
import { isDateKey } from '../../utils/zonedTime';
import { isEvictable } from '../alarms/capacity';
import { getFireTime } from '../alarms/record';

/**
 * The time at which sync would recreate `alarm`. After a time zone change it differs from the fire
 * time of an all-day alarm, which the next sync would otherwise rank differently once evicted.
 */
function getRankingTime(alarm, { getFireAt }) {
  return isDateKey(alarm.sourceStartAt)
    ? getFireAt({ startDate: alarm.sourceStartAt, isAllDay: true }, alarm.sourceAlertOffsetMin)
    : getFireTime(alarm);
}

/**
 * Shares the capacity, nearest first, between the evictable alarms and the new `alerts`.
 * Returns the alerts that fit, the ids of the evicted alarms, and how many of both are left out.
 */
export function allocateCapacity(alarms, alerts, context) {
  const scheduledAlarms = alarms.filter(alarm => alarm.state === 'scheduled');
  const evictableAlarms = scheduledAlarms.filter(isEvictable);
  // A snooze may exceed the limit. Nothing is evicted unless a nearer alert takes its slot.
  const freeSlotCount = Math.max(0, MAX_SCHEDULED_ALARMS - scheduledAlarms.length);
  const slotCount = evictableAlarms.length + freeSlotCount;
  // The sort is stable, so an existing alarm wins a tie and a repeated sync changes nothing.
  const candidates = [
    ...evictableAlarms.map(alarm => ({
      fireAt: getRankingTime(alarm, context),
      alarmId: alarm.id,
    })),
    ...alerts,
  ].sort((first, second) => first.fireAt - second.fireAt);
  const skippedCandidates = candidates.slice(slotCount);
  return {
    acceptedAlerts: candidates.slice(0, slotCount).filter(candidate => !candidate.alarmId),
    evictedIds: skippedCandidates.map(candidate => candidate.alarmId).filter(Boolean),
    skippedCount: skippedCandidates.length,
  };
}
