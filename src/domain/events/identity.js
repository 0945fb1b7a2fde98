// Devices give all occurrences of a series one id, so the app adds the occurrence's original start.
const SEPARATOR = '|';

export const createOccurrenceId = (seriesId, originalStartDate) =>
  seriesId + SEPARATOR + originalStartDate;

export const isOccurrenceId = eventId => eventId.includes(SEPARATOR);
