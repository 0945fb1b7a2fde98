import { countFreeSlots, rankEvictableAlarms } from '../alarms/capacity';

/**
 * Shares the capacity, nearest first, between the evictable `alarms` and the new `alerts`.
 * Returns the alerts that fit, the ids of the evicted alarms, and how many of both are skipped.
 */
export function allocateCapacity(alarms, alerts, { resolveAlertTime }) {
  const evictableAlarms = rankEvictableAlarms(alarms, resolveAlertTime);
  const slotCount = evictableAlarms.length + countFreeSlots(alarms);
  // Only an alarm has an `id`. The sort is stable, so an alarm precedes an alert with the same
  // `fireAt`, and a repeated sync changes nothing.
  const candidates = [...evictableAlarms, ...alerts].sort(
    (first, second) => first.fireAt - second.fireAt,
  );
  const skippedCandidates = candidates.slice(slotCount);
  return {
    acceptedAlerts: candidates.slice(0, slotCount).filter(candidate => !candidate.id),
    evictedIds: skippedCandidates.map(candidate => candidate.id).filter(Boolean),
    skippedCount: skippedCandidates.length,
  };
}
