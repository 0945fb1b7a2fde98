// Which events need a stored record.
import isEqual from 'fast-deep-equal';
import { RETENTION_MS } from '../../constants/limits';
import { groupBy } from '../../utils/grouping';
import { isCancelled, isSynced } from '../alarms/record';
import { getEventCopyKey } from './identity';
import { getChoices, hasChoices, isManual } from './record';
import { isInSkippedSeries, isSilenced } from './ringRules';

/**
 * A copy without a record starts with another copy's choices. So a copy needs its record when its
 * choices differ, and a silenced one gives its record up when they are equal: it has no row, and
 * would miss the user's next edit.
 */
function needsOwnChoices(event, copies, context) {
  if (!hasChoices(event) && event.suspendedAlarms.length === 0) {
    return copies.some(hasChoices);
  }
  const canStandIn = copy =>
    !copy.isMissing && !isSilenced(copy, context) && isEqual(getChoices(copy), getChoices(event));
  return !(isSynced(event) && isSilenced(event, context) && copies.some(canStandIn));
}

/** Resume derives the alarms from the record, so that it does not depend on a successful read. */
function isPaused(event, context) {
  const startTime = context.resolveTiming(event, 0);
  return startTime > context.now && startTime <= context.syncedAfter && !isSilenced(event, context);
}

/**
 * Returns those of `events` that have no alarm, are not paused, and have no choice or suspended
 * alarm whose retention still runs. `alarmsByEventId` is a Map.
 */
export function findUnneededEvents(events, alarmsByEventId, context) {
  const copiesByKey = groupBy(
    events.filter(event => !isManual(event)),
    getEventCopyKey,
  );
  function needsRecord(event) {
    const alarms = alarmsByEventId.get(event.id) ?? [];
    if (isManual(event)) {
      return !alarms.every(isCancelled);
    }
    const isRetained = context.now < Date.parse(event.startAt) + RETENTION_MS;
    const copies = copiesByKey.get(getEventCopyKey(event));
    return (
      alarms.length > 0 ||
      isPaused(event, context) ||
      (isRetained && (isInSkippedSeries(event, context) || needsOwnChoices(event, copies, context)))
    );
  }
  return events.filter(event => !needsRecord(event));
}
