// What each "Ring for" choice of a calendar would do this week.
import { DAY_MS } from '../../constants/time';
import { getWallClock } from '../../utils/zonedTime';
import { isNightHour } from '../events/alertTime';
import { hasCancellationPrefix } from '../events/cancellation';
import { getCalendarOffsets } from '../events/ringRules';
import { createListing, createSource } from '../events/source';
import { createTimingResolver } from '../events/timings';

export { RING_FOR_CHOICES } from '../storage/schema';

export const RING_OFFSETS = [0, -1, -5, -10, -15, -30, -60];

export const getWeekRange = now => ({ startAt: now, endAt: now + 7 * DAY_MS });

/** Returns the sources of `deviceEvents`. The generator yields wherever the caller may pause it. */
export function* readWeekEvents(deviceEvents, { untitledTitle, scanText }) {
  const sources = [];
  for (const deviceEvent of deviceEvents) {
    if (!deviceEvent.isUnreadable && !hasCancellationPrefix(deviceEvent.title)) {
      sources.push(createSource(createListing(deviceEvent, untitledTitle), scanText(deviceEvent)));
    }
    yield;
  }
  return sources;
}

/**
 * Returns the `count` of `events` that would still ring with `choice`, which is
 * `{ ringFor, ringOffset }`, and the `next` alarm as `{ title, fireAt }` or null.
 */
export function summarizeRingChoice(events, choice, { now, timeZone }) {
  const resolveTiming = createTimingResolver(timeZone);
  const isMuted = (event, fireAt) =>
    event.isUnanswered && isNightHour(getWallClock(fireAt, timeZone).hour);
  const firstAlarms = events
    .map(event => ({
      title: event.content.title,
      fireAt: getCalendarOffsets(event, choice)
        .map(offset => resolveTiming(event, offset))
        .find(fireAt => fireAt > now && !isMuted(event, fireAt)),
    }))
    .filter(({ fireAt }) => fireAt !== undefined)
    .sort((first, second) => first.fireAt - second.fireAt);
  return { count: firstAlarms.length, next: firstAlarms[0] ?? null };
}
