// Devices give all occurrences of a series one id, so the app adds the occurrence's original start.
const SEPARATOR = '|';

export const createOccurrenceId = (seriesId, originalStartDate) =>
  seriesId + SEPARATOR + originalStartDate;

export const isOccurrenceId = eventId => eventId.includes(SEPARATOR);

/** True for an occurrence whose start differs from the original start in its id. */
export const isMovedOccurrence = ({ sourceId, startAt }) => !sourceId.endsWith(SEPARATOR + startAt);

/** Returns `eventId` itself for a one-off event. */
export const getSeriesId = eventId =>
  isOccurrenceId(eventId) ? eventId.slice(0, eventId.lastIndexOf(SEPARATOR)) : eventId;

/** The provider's current row of an event. It changes when the provider re-inserts the event. */
export const getRowKey = ({ calendarId, sourceId }) => `${calendarId}\n${sourceId}`;

/** Returns the keys under which the series of an occurrence is known, and none for other events. */
export function getSeriesKeys({ calendarId, sourceId, stableId }) {
  if (!sourceId || !isOccurrenceId(sourceId)) {
    return [];
  }
  const rowKey = getRowKey({ calendarId, sourceId: getSeriesId(sourceId) });
  return stableId ? [rowKey, getSeriesId(stableId)] : [rowKey];
}

/** Equal for the copies of one meeting in several calendars. */
export const getCopyKey = (startAt, { title, link }) => `${startAt}\n${title}\n${link}`;

export const getEventCopyKey = ({ startAt, content }) => getCopyKey(startAt, content);
