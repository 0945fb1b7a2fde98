// An event of a hidden or unlisted calendar cannot be read, and an imported one outlives its row.
// Where the read lists a copy of it, it follows that copy, so that a move does not leave an alarm at
// the old time.
import { groupBy } from '../../utils/grouping';
import { getEventCopyKey } from '../events/identity';
import { isImported } from '../events/record';

/** The event keeps its own row and alerts. */
function createSourceFromCopy(event, { startAt, content, hasCall }) {
  const { sourceId, calendarId, stableId, alertOffsets } = event;
  return { sourceId, calendarId, stableId, alertOffsets, startAt, content, hasCall };
}

/**
 * Adds the `events` that the read of `calendarIds` did not cover, and that have a copy in it, to
 * `sourcesByEventId` or to `missingIds`.
 */
export function addUnreadEvents({ sourcesByEventId, missingIds }, events, calendarIds, context) {
  const calendarEvents = events.filter(event => event.calendarId !== null);
  const unreadEvents = calendarEvents.filter(
    event =>
      !sourcesByEventId.has(event.id) &&
      (isImported(event) ||
        (!calendarIds.includes(event.calendarId) &&
          context.calendarsById[event.calendarId]?.enabled)),
  );
  const readEvents = calendarEvents.filter(
    ({ id, isMissing }) => sourcesByEventId.has(id) || (missingIds.has(id) && !isMissing),
  );
  const copiesByKey = groupBy(readEvents, getEventCopyKey);
  for (const event of unreadEvents.filter(other => copiesByKey.has(getEventCopyKey(other)))) {
    const listedCopy = copiesByKey
      .get(getEventCopyKey(event))
      .find(({ id }) => sourcesByEventId.has(id));
    if (listedCopy) {
      const source = createSourceFromCopy(event, sourcesByEventId.get(listedCopy.id));
      sourcesByEventId.set(event.id, source);
    } else {
      missingIds.add(event.id);
    }
  }
}
