// Which events a sync reads and which alarms it may change.
import { CALENDAR_WINDOW_DAYS } from '../../constants/limits';
import { DAY_MS } from '../../constants/time';
import { isCancelled, isSynced, isUnfired } from '../alarms/record';
import { isOccurrenceId } from '../events/identity';

// The window applies to the alert, which can be four weeks before its event or follow its start.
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
 * False for an event that started before the range. Also false for an occurrence after the range,
 * as when the clock is set back: it has no lookup by id and would count as deleted.
 */
function canVerifyEvent({ sourceId, sourceStartAt }, { startAt, endAt }) {
  const eventStartAt = Date.parse(sourceStartAt);
  return eventStartAt >= startAt && (eventStartAt <= endAt || !isOccurrenceId(sourceId));
}

/**
 * Returns `{ calendarId, id }` of each event that a record follows and `events` lacks. It has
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
