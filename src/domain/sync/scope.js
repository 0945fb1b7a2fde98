// Which events a sync reads, and for which stored events the read is authoritative.
import { DAY_MS } from '../../constants/time';
import { isPending, isSynced } from '../alarms/record';
import { getRowKey, getSeriesId, isOccurrenceId } from '../events/identity';
import { hasChoices, isImported } from '../events/record';
import { getWindowEnd } from '../events/targets';

// The window applies to the alert, which can be four weeks before its event or follow its start.
const READ_BEFORE_MS = 2 * DAY_MS;
const MAX_ALERT_LEAD_MS = 28 * DAY_MS;

export function getReadRange({ now, syncedAfter }) {
  return {
    startAt: now - READ_BEFORE_MS,
    endAt: getWindowEnd(syncedAfter) + MAX_ALERT_LEAD_MS,
  };
}

/** The margin covers an all-day event, whose local date differs from its date in UTC. */
export const isBeyondReadRange = (event, context) =>
  Date.parse(event.startAt) > getReadRange(context).endAt - DAY_MS;

/** The range in which a sync searches for imported `events` that its own read does not list. */
export function getRangeAround(events) {
  const startTimes = events.map(event => Date.parse(event.startAt));
  return {
    startAt: Math.min(...startTimes) - MAX_ALERT_LEAD_MS,
    endAt: Math.max(...startTimes) + MAX_ALERT_LEAD_MS,
  };
}

/**
 * Returns the calendars whose events are followed. Null stands for the reminders. A choice follows
 * its event while the calendar is off, so that a copy in another calendar can still inherit it.
 */
export function listFollowedCalendarIds(events, enabledCalendarIds) {
  const followedEvents = events.filter(
    event => isImported(event) || (event.calendarId !== null && hasChoices(event)),
  );
  return [...new Set([...enabledCalendarIds, ...followedEvents.map(event => event.calendarId)])];
}

/**
 * False for an event that started before the read range. Also false for a synced occurrence beyond
 * it, as when the clock is set back, because an occurrence has no lookup by id.
 */
export function isCoveredByRead(event, context) {
  return (
    Date.parse(event.startAt) >= getReadRange(context).startAt &&
    (!isBeyondReadRange(event, context) || isImported(event) || !isOccurrenceId(event.sourceId))
  );
}

/** Returns the `events` whose absence from a read of `calendarIds` means that they are gone. */
export function findVerifiableEvents(events, calendarIds, context) {
  return events.filter(
    event =>
      event.sourceId && calendarIds.includes(event.calendarId) && isCoveredByRead(event, context),
  );
}

/** Returns the `events` whose row is not among `deviceEvents`. */
export function findUnlistedEvents(events, deviceEvents) {
  const eventsByRowKey = new Map(events.map(event => [getRowKey(event), event]));
  deviceEvents.forEach(({ calendarId, id }) =>
    eventsByRowKey.delete(getRowKey({ calendarId, sourceId: id })),
  );
  return [...eventsByRowKey.values()];
}

/** True if `event` is, or is an occurrence of, one that the adapter could not parse. */
export function isUnreadable(event, unreadableEvents) {
  return unreadableEvents.some(
    ({ calendarId, id }) =>
      calendarId === event.calendarId && getSeriesId(id) === getSeriesId(event.sourceId),
  );
}

/** Returns the alarms that are removed when the user turns `calendarId` off. */
export function findCalendarAlarms(alarms, calendarId) {
  return alarms.filter(
    alarm => alarm.sourceCalendarId === calendarId && isSynced(alarm) && isPending(alarm),
  );
}
