// Compares a read of the device with the stored events. It runs outside the mutation queue, and its
// result is small whatever the size of the calendars.
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { groupBy } from '../../utils/grouping';
import { getUtcOffsetMinutes, isDateKey } from '../../utils/zonedTime';
import { hasCancellationPrefix } from '../events/cancellation';
import { getRowKey } from '../events/identity';
import { createListing, createSource } from '../events/source';
import { countPausedEvents, findCalendarsWithoutAlerts, findNewSources } from './candidates';
import { getOccurrenceDayKey, matchEvents } from './matching';
import { findVerifiableEvents, isUnreadable } from './scope';
import { addUnreadEvents } from './unreadEvents';

/**
 * @typedef {object} Comparison
 * @property {Map<string, object>} sourcesByEventId The current source of each listed stored event.
 * @property {Set<string>} missingIds The stored events that were deleted, cancelled or declined.
 * @property {object[]} newSources The sources that have no record and may ring.
 * @property {number} pausedCount
 * @property {string[]} calendarIdsWithoutAlerts
 */

/** Intl is too slow to call for each event, so all days are counted with today's UTC offset. */
function createDayIndexReader({ now, timeZone }) {
  const offsetMs = getUtcOffsetMinutes(now, timeZone) * MINUTE_MS;
  return startAt =>
    Math.floor((Date.parse(startAt) + (isDateKey(startAt) ? 0 : offsetMs)) / DAY_MS);
}

/** The reads of one sync can overlap, so a row may arrive twice. */
function* createListings(deviceEvents, { untitledTitle, getDayIndex }) {
  const listingsByRowKey = new Map();
  for (const deviceEvent of deviceEvents) {
    const isReminder = deviceEvent.calendarId === null;
    if (!deviceEvent.isUnreadable && (isReminder || !hasCancellationPrefix(deviceEvent.title))) {
      const listing = createListing(deviceEvent, untitledTitle);
      listing.dayKey = getOccurrenceDayKey(listing, getDayIndex);
      listingsByRowKey.set(getRowKey(listing), listing);
    }
    yield;
  }
  return [...listingsByRowKey.values()];
}

function createSourceReader(listings, scanText) {
  const listingsByDayKey = groupBy(listings, listing => listing.dayKey);
  return function readSource({ dayKey, ...listing }) {
    const sameTitleStarts = (dayKey ? listingsByDayKey.get(dayKey) : [])
      .map(({ startAt }) => startAt)
      .filter(startAt => startAt !== listing.startAt)
      .sort();
    return { ...createSource(listing, scanText(listing.deviceEvent)), sameTitleStarts };
  };
}

/**
 * `deviceEvents` is a successful read of `calendarIds`, in which null stands for the reminders.
 * `readContext` is an EventContext with `untitledTitle` and `scanText`.
 * The generator yields wherever the caller may pause it.
 * @returns {Generator<void, Comparison>}
 */
export function* compareWithRead(events, { deviceEvents, calendarIds }, readContext) {
  const getDayIndex = createDayIndexReader(readContext);
  const listings = yield* createListings(deviceEvents, { ...readContext, getDayIndex });
  const readSource = createSourceReader(listings, readContext.scanText);
  const context = { ...readContext, getDayIndex, readSource };

  const sourcedEvents = events.filter(event => event.sourceId);
  const matches = yield* matchEvents(sourcedEvents, listings, context);
  const sourcesByEventId = new Map();
  for (const [listing, event] of matches.eventsByListing) {
    sourcesByEventId.set(event.id, readSource(listing));
    yield;
  }
  const unreadableEvents = deviceEvents.filter(deviceEvent => deviceEvent.isUnreadable);
  const missingEvents = findVerifiableEvents(events, calendarIds, context).filter(
    event => !sourcesByEventId.has(event.id) && !isUnreadable(event, unreadableEvents),
  );
  const missingIds = new Set(missingEvents.map(event => event.id));
  addUnreadEvents({ sourcesByEventId, missingIds }, sourcedEvents, calendarIds, context);
  return {
    sourcesByEventId,
    missingIds,
    newSources: yield* findNewSources(matches.unmatchedListings, context),
    pausedCount: yield* countPausedEvents(listings, matches.eventsByListing, context),
    calendarIdsWithoutAlerts: findCalendarsWithoutAlerts(listings, context.now),
  };
}
