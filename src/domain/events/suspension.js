// A synced event that a read does not list loses its pending alarms. Its record keeps those whose
// time cannot be derived again, so that the next read that lists it restores the same triggers.
import { createAlarm, getFireTime, isSynced, isUnfired } from '../alarms/record';
import { getWindowEnd } from './targets';

/** False for a late alarm, an overdue one, and one that a move took beyond the window. */
function isDerivable(event, alarm, { now, syncedAfter, resolveTiming }) {
  const fireAt = getFireTime(alarm);
  return (
    fireAt === resolveTiming(event, alarm.timing) &&
    fireAt > now &&
    fireAt <= getWindowEnd(syncedAfter)
  );
}

/** Returns `event` as missing. `pendingAlarms` are its own. */
export function markEventMissing(event, pendingAlarms, context) {
  const suspendedAlarms = pendingAlarms
    .filter(alarm => isSynced(alarm) && !isDerivable(event, alarm, context))
    .map(alarm => ({
      id: alarm.id,
      timing: alarm.timing,
      fireAt: alarm.fireAt,
      isOverdue: isUnfired(alarm) && getFireTime(alarm) <= context.now,
    }));
  return { ...event, isMissing: true, suspendedAlarms };
}

/**
 * Returns the `suspendedAlarms` of `event` as pending alarms, which `deriveAlarms` completes. One
 * whose time has passed since the suspension is left out.
 */
export function restoreSuspendedAlarms(event, { now, createId }) {
  return event.suspendedAlarms
    .filter(alarm => alarm.isOverdue || getFireTime(alarm) > now)
    .map(({ id, timing, fireAt }) =>
      createAlarm({
        id,
        timing,
        fireAt,
        eventId: event.id,
        sourceStartAt: event.startAt,
        systemAlarmId: createId(),
        now,
      }),
    );
}
