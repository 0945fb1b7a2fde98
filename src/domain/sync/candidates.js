// Which of the listed events that have no record can get an alarm. Scanning text is the slow step,
// so it ends where the capacity does. The generators yield wherever the caller may pause them.
import { MAX_SCHEDULED_ALARMS } from '../../constants/limits';
import { isDateKey, toIsoString } from '../../utils/zonedTime';
import { isSynced } from '../alarms/record';
import { createEvent } from '../events/record';
import { getCalendarOffsets, getTimings, isInSkippedSeries, shouldMute } from '../events/ringRules';
import { getWindowEnd } from '../events/targets';
import { isFixedTiming } from '../events/timings';

const getCalendar = ({ calendarId }, { calendarsById }) => calendarsById[calendarId];

/** Returns when `listing` would first ring if it had a call, or Infinity. */
function getFirstFireTime(listing, context) {
  const { syncedAfter, resolveTiming } = context;
  const calendar = getCalendar(listing, context);
  const offsets = calendar?.enabled
    ? getCalendarOffsets({ ...listing, hasCall: true }, calendar)
    : [];
  // The start stands for the late alarm of an event whose offsets have all passed.
  const fireTime = [...offsets, 0]
    .map(offset => resolveTiming(listing, offset))
    .find(time => time > syncedAfter);
  return offsets.length > 0 && fireTime <= getWindowEnd(syncedAfter) ? fireTime : Infinity;
}

/** Returns the sources of the nearest `listings` that ring, one more than the capacity holds. */
export function* findNewSources(listings, context) {
  const candidates = [];
  for (const listing of listings) {
    const fireTime = getFirstFireTime(listing, context);
    if (fireTime < Infinity) {
      candidates.push({ listing, fireTime });
    }
    yield;
  }
  candidates.sort((first, second) => first.fireTime - second.fireTime);

  const sources = [];
  let ringingCount = 0;
  for (const { listing } of candidates) {
    if (ringingCount > MAX_SCHEDULED_ALARMS) {
      break;
    }
    const source = context.readSource(listing);
    if (getCalendarOffsets(source, getCalendar(source, context)).length > 0) {
      sources.push(source);
      ringingCount += source.isUnanswered || isInSkippedSeries(source, context) ? 0 : 1;
    }
    yield;
  }
  return sources;
}

/** True if the pause is all that keeps `event` from ringing. A fixed time rings despite it. */
function wouldRingWithoutPause(event, context) {
  const { now, resolveTiming } = context;
  // The start stands for the late alarm that replaces a passed timing.
  const getFireTime = timing =>
    resolveTiming(event, resolveTiming(event, timing) > now ? timing : 0);
  return (
    isSynced(event) &&
    !isInSkippedSeries(event, context) &&
    getTimings(event, context).some(
      timing =>
        !isFixedTiming(timing) &&
        !shouldMute(event, { timing, fireAt: getFireTime(timing) }, context),
    )
  );
}

/**
 * Returns the number of meetings among `listings` that start during the pause and would otherwise
 * ring. `eventsByListing` is a Map to the stored events, which hold the user's choices.
 */
export function* countPausedEvents(listings, eventsByListing, context) {
  const { now, syncedAfter, resolveTiming, timeZone } = context;
  const meetingKeys = new Set();
  for (const listing of syncedAfter > now ? listings : []) {
    const calendar = getCalendar(listing, context);
    const startTime = resolveTiming(listing, 0);
    if (calendar?.enabled && startTime > now && startTime <= syncedAfter) {
      const source = calendar.ringFor === 'calls' ? context.readSource(listing) : listing;
      const event = createEvent({
        source: 'calendarSync',
        timeZone,
        ...eventsByListing.get(listing),
        ...source,
      });
      if (wouldRingWithoutPause(event, context)) {
        meetingKeys.add(`${listing.startAt}\n${listing.title}`);
      }
    }
    yield;
  }
  return meetingKeys.size;
}

/** Returns the ids of the calendars that have timed events ahead, and no alert on any event. */
export function findCalendarsWithoutAlerts(listings, now) {
  const nowText = toIsoString(now);
  const calendarIds = new Set();
  const idsWithAlerts = new Set();
  for (const { calendarId, startAt, alertOffsets } of listings) {
    if (alertOffsets.length > 0) {
      idsWithAlerts.add(calendarId);
    } else if (startAt > nowText && !isDateKey(startAt)) {
      calendarIds.add(calendarId);
    }
  }
  return [...calendarIds].filter(calendarId => !idsWithAlerts.has(calendarId));
}
