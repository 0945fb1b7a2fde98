// Which events need a stored record.
import isEqual from 'fast-deep-equal';
import { RETENTION_MS } from '../../constants/limits';
import { groupBy } from '../../utils/grouping';
import { isCancelled, isSynced } from '../alarms/record';
import { getEventCopyKey } from './identity';
import { getChoices, hasChoices, isManual } from './record';
import { isInSkippedSeries, isSilenced } from './ringRules';

function isPaused(event, context) {
  const startTime = context.resolveTiming(event, 0);
  return isSynced(event) && startTime > context.now && startTime <= context.syncedAfter;
}

const hasNoRow = (event, context) => isSilenced(event, context) || isPaused(event, context);

/**
 * A copy without a record starts with another copy's choices. So a copy needs its record when its
 * choices differ, and a silenced or paused one gives its record up when they are equal: it has no
 * row, and would miss the user's next edit. Any other paused event keeps its record, so that Resume
 * does not depend on a successful read.
 */
function needsOwnRecord(event, copies, context) {
  if (!hasChoices(event) && event.suspendedAlarms.length === 0) {
    return copies.some(hasChoices) || (isPaused(event, context) && !isSilenced(event, context));
  }
  const canStandIn = copy =>
    !copy.isMissing && !hasNoRow(copy, context) && isEqual(getChoices(copy), getChoices(event));
  return !(hasNoRow(event, context) && copies.some(canStandIn));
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
      (isRetained && (isInSkippedSeries(event, context) || needsOwnRecord(event, copies, context)))
    );
  }
  return events.filter(event => !needsRecord(event));
}
