// The settings that decide which synced events ring: each calendar's "Ring for", the skipped
// series, the pause and the night rule.
import { getStartOfDay, getWallClock } from '../../utils/zonedTime';
import { isSynced } from '../alarms/record';
import { isNightHour } from './alertTime';
import { getSeriesKeys } from './identity';
import { isAllDay } from './record';
import { createTimingResolver, isFixedTiming } from './timings';

/**
 * @typedef {object} EventContext What the functions that plan alarms need besides the records.
 * @property {number} now
 * @property {() => string} createId
 * @property {string} timeZone The device's.
 * @property {(event: object, timing: number | string) => number} resolveTiming
 * @property {Object<string, object>} calendarsById The calendar records.
 * @property {Set<string>} skippedSeriesKeys
 * @property {number} syncedAfter Synced alarms ring only after it: `now`, or the end of the pause.
 *   The sync window counts from it.
 */

export const getSkippedSeriesKeys = series => new Set(series.flatMap(record => record.seriesKeys));

/** `pausedUntil` is a date key or null. Returns the start of that day in `timeZone`, or null. */
export const getPauseEnd = (pausedUntil, timeZone) =>
  pausedUntil && getStartOfDay(pausedUntil, timeZone);

/** @returns {EventContext} */
export function createEventContext({ series, pausedUntil, ...context }) {
  return {
    ...context,
    resolveTiming: createTimingResolver(context.timeZone),
    skippedSeriesKeys: getSkippedSeriesKeys(series),
    syncedAfter: Math.max(context.now, (getPauseEnd(pausedUntil, context.timeZone) ?? 0) - 1),
  };
}

/** Returns the offsets at which a calendar with this choice rings for `event`. */
export function getCalendarOffsets(event, { ringFor = 'alerts', ringOffset } = {}) {
  if (ringFor === 'alerts') {
    return event.alertOffsets;
  }
  return isAllDay(event) || (ringFor === 'calls' && !event.hasCall) ? [] : [ringOffset];
}

/** Returns the timings that the user chose, or else the calendar's without the deleted ones. */
export function getTimings(event, { calendarsById }) {
  return (
    event.chosenTimings ??
    getCalendarOffsets(event, calendarsById[event.calendarId]).filter(
      offset => !event.deletedOffsets.includes(offset),
    )
  );
}

export function isInSkippedSeries(event, { skippedSeriesKeys }) {
  return skippedSeriesKeys.size > 0 && getSeriesKeys(event).some(key => skippedSeriesKeys.has(key));
}

/** A calendar whose record cannot be read does not count as off, so its alarms stay. */
export function isSilenced(event, context) {
  return (
    isSynced(event) &&
    (event.isMissing ||
      context.calendarsById[event.calendarId]?.enabled === false ||
      isInSkippedSeries(event, context))
  );
}

/** Anyone can put an invitation into a calendar, so an unanswered one does not ring at night. */
export function shouldMute(event, { timing, fireAt }, { timeZone }) {
  if (!event.isUnanswered || !isSynced(event) || event.isNightAllowed || isFixedTiming(timing)) {
    return false;
  }
  return isNightHour(getWallClock(fireAt, timeZone).hour);
}
