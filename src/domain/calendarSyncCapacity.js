import { MAX_SCHEDULED_ALARMS } from '../constants/limits';
import { canYield } from './alarmCapacity';
import { getFireTime } from './alarmRecord';

/**
 * Shares the capacity, nearest first, between the alarms that can yield and the new `alerts`.
 * Returns the alerts that fit, the ids of the alarms that yield, and how many of both are left out.
 */
export function allocateCapacity(alarms, alerts) {
  const scheduledAlarms = alarms.filter(alarm => alarm.state === 'scheduled');
  const yieldingAlarms = scheduledAlarms.filter(canYield);
  // A snooze may exceed the limit. Nothing yields unless a nearer alert takes its slot.
  const freeSlotCount = Math.max(0, MAX_SCHEDULED_ALARMS - scheduledAlarms.length);
  const slotCount = yieldingAlarms.length + freeSlotCount;
  // The sort is stable, so an existing alarm wins a tie and a repeated sync changes nothing.
  const candidates = [
    ...yieldingAlarms.map(alarm => ({ fireAt: getFireTime(alarm), alarmId: alarm.id })),
    ...alerts,
  ].sort((first, second) => first.fireAt - second.fireAt);
  const skippedCandidates = candidates.slice(slotCount);
  return {
    acceptedAlerts: candidates.slice(0, slotCount).filter(candidate => !candidate.alarmId),
    yieldedIds: skippedCandidates.map(candidate => candidate.alarmId).filter(Boolean),
    skippedCount: skippedCandidates.length,
  };
}
