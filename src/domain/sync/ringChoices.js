// What each "Ring for" choice of a calendar would do this week.
import { DAY_MS } from '../../constants/time';
import { hasCancellationPrefix } from '../events/cancellation';
import { getRowKey } from '../events/identity';
import { createEvent, getEventContent } from '../events/record';
import { getCalendarOffsets, getTimings, shouldMute } from '../events/ringRules';
import { createListing, createSource } from '../events/source';
import { createTimingResolver } from '../events/timings';

export { RING_FOR_CHOICES } from '../storage/schema';

export const RING_OFFSETS = [0, -1, -5, -10, -15, -30, -60];

export const getWeekRange = now => ({ startAt: now, endAt: now + 7 * DAY_MS });

/**
 * Returns an event for each of `deviceEvents`, with the user's choices from `storedEvents`.
 * The generator yields wherever the caller may pause it.
 */
export function* readWeekEvents(deviceEvents, { storedEvents, untitledTitle, scanText }) {
  const storedEventsByRowKey = new Map(storedEvents.map(event => [getRowKey(event), event]));
  const events = [];
  for (const deviceEvent of deviceEvents) {
    if (!deviceEvent.isUnreadable && !hasCancellationPrefix(deviceEvent.title)) {
      const source = createSource(createListing(deviceEvent, untitledTitle), scanText(deviceEvent));
      const storedEvent = storedEventsByRowKey.get(getRowKey(source));
      events.push(createEvent({ source: 'calendarSync', ...storedEvent, ...source }));
    }
    yield;
  }
  return events;
}

/**
 * Returns the `count` of `events` that would still ring with `choice`, which is
 * `{ ringFor, ringOffset }`, and the `next` alarm as `{ title, fireAt }` or null.
 */
export function summarizeRingChoice(events, choice, { now, timeZone }) {
  const resolveTiming = createTimingResolver(timeZone);
  const listFireTimes = event =>
    getTimings(event, { calendarsById: { [event.calendarId]: choice } })
      .map(timing => ({ timing, fireAt: resolveTiming(event, timing) }))
      .filter(target => target.fireAt > now && !shouldMute(event, target, { timeZone }))
      .map(({ fireAt }) => fireAt);
  const firstAlarms = events
    .filter(event => getCalendarOffsets(event, choice).length > 0)
    .map(event => ({
      title: getEventContent(event).title,
      fireAt: Math.min(...listFireTimes(event)),
    }))
    .filter(({ fireAt }) => fireAt < Infinity)
    .sort((first, second) => first.fireAt - second.fireAt);
  return { count: firstAlarms.length, next: firstAlarms[0] ?? null };
}
