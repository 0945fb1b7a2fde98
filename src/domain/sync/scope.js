// Which events a sync reads and which alarms it may change.
import { CALENDAR_WINDOW_DAYS } from '../../constants/limits';
import { DAY_MS } from '../../constants/time';
import { isCancelled, isSynced, isUnfired } from '../alarms/record';
import { isOccurrenceId } from '../events/identity';

// CALENDAR_WINDOW_DAYS limits the alert's time, which can be up to 28 days before its event's start
// or after it, so the read range is wider.
const READ_DAYS_BEFORE = 2;
const READ_DAYS_AFTER = CALENDAR_WINDOW_DAYS + 28;

export const getEventKey = ({ calendarId, id }) => `${calendarId}\n${id}`;

export const getSourceEventKey = alarm =>
  getEventKey({ calendarId: alarm.sourceCalendarId, id: alarm.sourceId });

export function getReadRange(now) {
  return { startAt: now - READ_DAYS_BEFORE * DAY_MS, endAt: now + READ_DAYS_AFTER * DAY_MS };
}

/** Returns the alarms that are removed when the user turns `calendarId` off. */
export function findCalendarAlarms(alarms, calendarId) {
  return alarms.filter(
    alarm => alarm.sourceCalendarId === calendarId && isSynced(alarm) && isUnfired(alarm),
  );
}

/**
 * True if sync can tell whether the alarm's event was deleted. False when `sourceStartAt` is before
 * `startAt`, and for an occurrence of a series after `endAt` (the clock was set back), because
 * `getEventById` cannot find an occurrence.
 */
function canVerifyEvent({ sourceId, sourceStartAt }, { startAt, endAt }) {
  const eventStartAt = Date.parse(sourceStartAt);
  return eventStartAt >= startAt && (eventStartAt <= endAt || !isOccurrenceId(sourceId));
}

/**
 * Returns `{ calendarId, id }` of each event that a record refers to and `events` lacks. It has
 * either moved out of the read range or been deleted.
 */
export function findMissingEvents({ alarms, events, calendarIds, now }) {
  const readRange = getReadRange(now);
  const missingByKey = new Map(
    alarms
      .filter(alarm => isSynced(alarm) && calendarIds.includes(alarm.sourceCalendarId))
      .filter(alarm => isUnfired(alarm) || isCancelled(alarm))
      .filter(alarm => canVerifyEvent(alarm, readRange))
      .map(alarm => [
        getSourceEventKey(alarm),
        { calendarId: alarm.sourceCalendarId, id: alarm.sourceId },
      ]),
  );
  events.forEach(event => missingByKey.delete(getEventKey(event)));
  return [...missingByKey.values()];
}
