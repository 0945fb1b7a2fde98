// Tells which listed event each stored event is. Providers delete and re-insert rows, split series
// and renumber calendars, so a row id alone is no identity.
import { groupBy } from '../../utils/grouping';
import { isSynced } from '../alarms/record';
import { getRowKey, isMovedOccurrence, isOccurrenceId } from '../events/identity';
import { isImported } from '../events/record';

const restrictToCalendar = ({ getKey, ...rule }) => ({
  ...rule,
  getKey: item => getKey(item) && `${item.calendarId}\n${getKey(item)}`,
});

// The title of an untitled event is translated, so it changes with the app's language.
const getTitleKey = ({ title, isUntitled }) => (isUntitled ? '' : title);

const hasCompatibleStableId = (event, listing) =>
  !event.stableId || !listing.stableId || event.stableId === listing.stableId;

const SAME_ROW = {
  getKey: getRowKey,
  // The row id of a deleted event can be given to another one.
  accepts: (event, listing) =>
    hasCompatibleStableId(event, listing) &&
    (!event.isMissing || event.startAt === listing.startAt),
};
const SAME_STABLE_ID = { getKey: ({ stableId }) => stableId };
const SAME_TITLE_AND_START = { getKey: item => `${getTitleKey(item)}\n${item.startAt}` };
const SAME_ID_AND_TITLE = {
  getKey: item => `${item.sourceId}\n${getTitleKey(item)}`,
  accepts: hasCompatibleStableId,
};
const SAME_TITLE_AND_DAY = {
  getKey: ({ dayKey }) => dayKey,
  // An occurrence that was moved there, or that the previous read listed beside the event, is
  // another one.
  accepts: (event, listing) =>
    !isMovedOccurrence(listing) && !event.sameTitleStarts.includes(listing.startAt),
  mustBeUnique: true,
};

// Each rule applies to the events and listings that the rules before it left unmatched.
const MATCH_RULES = [
  restrictToCalendar(SAME_ID_AND_TITLE),
  restrictToCalendar(SAME_STABLE_ID),
  restrictToCalendar(SAME_TITLE_AND_START),
  SAME_ROW,
  SAME_STABLE_ID,
  SAME_TITLE_AND_START,
  SAME_ID_AND_TITLE,
  restrictToCalendar(SAME_TITLE_AND_DAY),
  SAME_TITLE_AND_DAY,
];

const isInDisabledCalendar = (event, { calendarsById }) =>
  isSynced(event) && calendarsById[event.calendarId]?.enabled === false;

/** A synced event moves only to an enabled calendar, and a reminder to no calendar. */
function canRingFrom(event, listing, context) {
  if (listing.calendarId === event.calendarId) {
    return !isInDisabledCalendar(event, context);
  }
  return (
    event.calendarId !== null &&
    listing.calendarId !== null &&
    (isImported(event) || Boolean(context.calendarsById[listing.calendarId]?.enabled))
  );
}

// An event stays in a calendar that is off only if no enabled calendar lists it.
const MATCH_PASSES = [
  { includesEvent: () => true, allows: canRingFrom },
  {
    includesEvent: isInDisabledCalendar,
    allows: (event, listing) => listing.calendarId === event.calendarId,
  },
].flatMap(pass => MATCH_RULES.map(rule => ({ ...rule, ...pass })));

function findPairs(pass, events, listings, context) {
  const { getKey, allows, accepts = () => true, mustBeUnique } = pass;
  const eventsByKey = groupBy(events.filter(getKey), getKey);
  const candidates = listings.filter(listing => eventsByKey.has(getKey(listing)));
  const pairs = new Map();
  groupBy(candidates, getKey).forEach((keyListings, key) => {
    const keyEvents = eventsByKey.get(key);
    const freeListings = new Set(keyListings);
    for (const event of keyEvents) {
      const matches = [...freeListings].filter(
        listing => allows(event, listing, context) && accepts(event, listing),
      );
      const isAmbiguous = mustBeUnique && (keyEvents.length > 1 || matches.length > 1);
      if (matches.length > 0 && !isAmbiguous) {
        pairs.set(matches[0], event);
        freeListings.delete(matches[0]);
      }
    }
  });
  return pairs;
}

/** Returns a key for the title and the local day of an occurrence, and null for other events. */
export function getOccurrenceDayKey(item, getDayIndex) {
  return isOccurrenceId(item.sourceId)
    ? `${getTitleKey(item)}\n${getDayIndex(item.startAt)}`
    : null;
}

/**
 * Returns the Map `eventsByListing` and the `unmatchedListings`. Each listing has a `dayKey`.
 * The generator yields wherever the caller may pause it.
 */
export function* matchEvents(events, listings, context) {
  const eventsByListing = new Map();
  let unmatchedEvents = events.map(event => {
    const titledEvent = { ...event, title: event.content.title };
    return { ...titledEvent, dayKey: getOccurrenceDayKey(titledEvent, context.getDayIndex) };
  });
  let unmatchedListings = listings;
  for (const pass of MATCH_PASSES) {
    const passEvents = unmatchedEvents.filter(event => pass.includesEvent(event, context));
    if (passEvents.length > 0) {
      const pairs = findPairs(pass, passEvents, unmatchedListings, context);
      const matchedEvents = new Set(pairs.values());
      pairs.forEach((event, listing) => eventsByListing.set(listing, event));
      unmatchedEvents = unmatchedEvents.filter(event => !matchedEvents.has(event));
      unmatchedListings = unmatchedListings.filter(listing => !pairs.has(listing));
      yield;
    }
  }
  return { eventsByListing, unmatchedListings };
}
