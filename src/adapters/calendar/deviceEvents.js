import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { createOccurrenceId } from '../../domain/events/identity';
import { ALL_DAY_ALERT_HOUR, isNightHour } from '../../domain/events/alertTime';
import { toIsoString } from '../../utils/zonedTime';

const HALF_DAY_MS = DAY_MS / 2;

/**
 * Devices count an all-day offset from midnight, and the app counts it from ALL_DAY_ALERT_HOUR.
 * An offset at or before midnight that lands in the night is a calendar's default for timed
 * events, such as "30 minutes before", so it keeps its value instead of its time of day.
 */
function convertAllDayOffset(deviceOffset) {
  const hour = new Date(deviceOffset * MINUTE_MS).getUTCHours();
  const isTimedDefault = deviceOffset <= 0 && isNightHour(hour);
  return isTimedDefault ? deviceOffset : deviceOffset - ALL_DAY_ALERT_HOUR * 60;
}

/** The offset of an alert whose date cannot be parsed is NaN. */
function readAlertOffsets(reader, payload, startAt) {
  const isAllDay = Boolean(payload.allDay);
  return (payload.alarms ?? [])
    .filter(reader.isTimedAlert)
    .map(({ date }) => (date ? Math.round((Date.parse(date) - startAt) / MINUTE_MS) : 0))
    .map(minutesAfterStart => reader.getOffsetMinutes(minutesAfterStart, isAllDay))
    .map(offset => (isAllDay ? convertAllDayOffset(offset) : offset));
}

/**
 * Converts library payloads to device events with the platform's `reader`. Cancelled and declined
 * events are omitted, and so are those of a calendar outside `calendarIdByNativeId`.
 * @returns {Array<import('../contracts').DeviceEvent | import('../contracts').UnreadableEvent>}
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
    const calendarId = calendarIdByNativeId.get(payload.calendar.id);
    const occurrence = reader.getOccurrence(payload);
    const rowId = occurrence?.seriesId ?? payload.id;
    const offsets = readAlertOffsets(reader, payload, startAt);
    if ([startAt, occurrence?.originalStartAt, ...offsets].some(Number.isNaN)) {
      return { id: rowId, calendarId, isUnreadable: true };
    }
    const originalStart = occurrence && formatEventDate(occurrence.originalStartAt, isAllDay);
    const appendOriginalStart = id => (originalStart ? createOccurrenceId(id, originalStart) : id);
    const stableId = reader.getStableId(payload);
    // An all-day event ends at midnight after its last day, or one second before.
    const endAt = Date.parse(payload.endDate) - (isAllDay ? DAY_MS : 0);
    return {
      id: appendOriginalStart(rowId),
      stableId: stableId ? appendOriginalStart(stableId) : null,
      calendarId,
      title: payload.title || null,
      startDate: formatEventDate(startAt, isAllDay),
      endDate: formatEventDate(endAt > startAt ? endAt : startAt, isAllDay),
      isAllDay,
      url: payload.url || null,
      location: payload.location || null,
      notes: payload.notes || payload.description || null,
      isUnanswered: reader.isUnanswered(payload),
      alarms: offsets.map(relativeOffset => ({ relativeOffset })),
    };
  }

  return payloads
    .filter(payload => calendarIdByNativeId.has(payload.calendar?.id) && reader.isAttended(payload))
    .map(convertPayload);
}
