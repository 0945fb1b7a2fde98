import { getSeriesKeys } from '../../src/domain/events/identity';

/** Returns the record that Skip series stores for `occurrence`, a device event. */
export function buildSkippedSeries({ id, calendarId, title }) {
  return { id: `skipped-${title}`, title, seriesKeys: getSeriesKeys({ calendarId, sourceId: id }) };
}
