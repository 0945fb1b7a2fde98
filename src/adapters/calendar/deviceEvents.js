import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { createOccurrenceId } from '../../domain/events/identity';
import { ALL_DAY_ALERT_HOUR } from '../../domain/events/alertTime';
import { toIsoString } from '../../utils/zonedTime';

const HALF_DAY_MS = DAY_MS / 2;

function readAlerts(reader, payload, startAt) {
  const isAllDay = Boolean(payload.allDay);
  return (payload.alarms ?? [])
    .filter(reader.isTimedAlert)
    .map(({ date }) => (date ? Math.round((Date.parse(date) - startAt) / MINUTE_MS) : 0))
    .filter(Number.isFinite)
    .map(minutesAfterStart => reader.getOffsetMinutes(minutesAfterStart, isAllDay))
    .map(offset => ({
      // Devices count an all-day offset from midnight, and the app counts it from 09:00.
      relativeOffset: isAllDay && offset !== 0 ? offset - ALL_DAY_ALERT_HOUR * 60 : offset,
    }));
}

/**
 * Converts library payloads to device events with the platform's `reader`. Cancelled, declined and
 * unparseable events are omitted, and so are those of a calendar outside `calendarIdByNativeId`.
 * @returns {import('../contracts').DeviceEvent[]}
 */
export function convertEventPayloads({ payloads, calendarIdByNativeId, reader, timeZone }) {
  const dateKeyByTimestamp = new Map();

  // Reading the date at midday keeps it right when EventKit and JavaScript disagree on the zone.
  function formatEventDate(timestamp, isAllDay) {
    if (!isAllDay) {
      return toIsoString(timestamp);
    }
    if (!dateKeyByTimestamp.has(timestamp)) {
      dateKeyByTimestamp.set(timestamp, reader.getDateKey(timestamp + HALF_DAY_MS, timeZone));
    }
    return dateKeyByTimestamp.get(timestamp);
  }

  function convertPayload(payload) {
    const isAllDay = Boolean(payload.allDay);
    const startAt = Date.parse(payload.startDate);
    const occurrence = reader.getOccurrence(payload);
    if (Number.isNaN(startAt) || Number.isNaN(occurrence?.originalStartAt)) {
      return [];
    }
    // An all-day event ends at midnight after its last day, or one second before.
    const endAt = Date.parse(payload.endDate) - (isAllDay ? DAY_MS : 0);
    return {
      id: occurrence
        ? createOccurrenceId(
            occurrence.seriesId,
            formatEventDate(occurrence.originalStartAt, isAllDay),
          )
        : payload.id,
      calendarId: calendarIdByNativeId.get(payload.calendar.id),
      title: payload.title || null,
      startDate: formatEventDate(startAt, isAllDay),
      endDate: formatEventDate(endAt > startAt ? endAt : startAt, isAllDay),
      isAllDay,
      url: payload.url || null,
      location: payload.location || null,
      notes: payload.notes || payload.description || null,
      alarms: readAlerts(reader, payload, startAt),
    };
  }

  return payloads
    .filter(payload => calendarIdByNativeId.has(payload.calendar?.id) && reader.isAttended(payload))
    .flatMap(convertPayload);
}
