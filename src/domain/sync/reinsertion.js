// A sync updates the row ids of the occurrences that it reads. An occurrence that it no longer reads
// keeps the id of its series, which the provider may since have replaced.
import { removeDuplicates } from '../alarms/record';
import { getSeriesKeys } from '../events/identity';
import { getReadRange } from './scope';

const getSeriesRowKey = event => getSeriesKeys(event)[0];

const isUnstableOccurrence = event => !event.stableId && getSeriesKeys(event).length > 0;

/** Returns the occurrences with the title and link of `event`, in the order of their starts. */
function listSimilarOccurrences({ content }, events) {
  const getSortKey = event => `${event.startAt}\n${event.calendarId}`;
  return events
    .filter(event => isUnstableOccurrence(event) && !event.isMissing)
    .filter(event => event.content.title === content.title && event.content.link === content.link)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** True if the series of `occurrences` alternate, so that they are not one series with new ids. */
function hasConcurrentSeries(occurrences) {
  const keys = removeDuplicates(occurrences, event => event.startAt).map(getSeriesRowKey);
  const runKeys = keys.filter((key, index) => key !== keys[index - 1]);
  return new Set(runKeys).size < runKeys.length;
}

/**
 * Returns the last of `events` in the series that replaced that of `event`. Returns undefined if
 * the series of `event` has a stable id or is still read, or if the replacement is ambiguous.
 */
export function findReinsertedOccurrence(event, events, context) {
  if (!isUnstableOccurrence(event)) {
    return undefined;
  }
  const isStillRead = events.some(
    other =>
      getSeriesRowKey(other) === getSeriesRowKey(event) &&
      !other.isMissing &&
      Date.parse(other.startAt) >= getReadRange(context).startAt,
  );
  const occurrences = listSimilarOccurrences(event, events);
  return isStillRead || hasConcurrentSeries(occurrences) ? undefined : occurrences.pop();
}
