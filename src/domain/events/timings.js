// A timing says when one alarm of an event rings. It is a number of minutes from the start
// (negative before it), EVENING_BEFORE, or an ISO instant for a time that was set on the pickers.
import { MINUTE_MS } from '../../constants/time';
import {
  addDaysToDateKey,
  getDateKey,
  isDateKey,
  isSupportedTimeZone,
  resolveWallClock,
} from '../../utils/zonedTime';
import { createAlertTimeResolver } from './alertTime';

export const EVENING_BEFORE = 'eveningBefore';

const EVENING_HOUR = 20;

export const isFixedTiming = timing => typeof timing === 'string' && timing !== EVENING_BEFORE;

export const getOffsetMinutes = (fireAt, startTime) => Math.round((fireAt - startTime) / MINUTE_MS);

/** An all-day event, and one whose zone the device does not know, uses `deviceTimeZone`. */
export function getEventTimeZone({ startAt, timeZone }, deviceTimeZone) {
  return !isDateKey(startAt) && isSupportedTimeZone(timeZone) ? timeZone : deviceTimeZone;
}

function getEveningBefore(event, deviceTimeZone) {
  const { startAt } = event;
  const timeZone = getEventTimeZone(event, deviceTimeZone);
  const startKey = isDateKey(startAt) ? startAt : getDateKey(Date.parse(startAt), timeZone);
  const dateKey = addDaysToDateKey(startKey, -1);
  return resolveWallClock({ dateKey, hour: EVENING_HOUR, minute: 0 }, timeZone);
}

/**
 * Returns `resolveTiming({ startAt, timeZone }, timing)`, which gives a timestamp. Only the times
 * of an all-day event depend on `deviceTimeZone`.
 */
export function createTimingResolver(deviceTimeZone) {
  const resolveAlertTime = createAlertTimeResolver(deviceTimeZone);
  return function resolveTiming(event, timing) {
    if (timing === EVENING_BEFORE) {
      return getEveningBefore(event, deviceTimeZone);
    }
    return isFixedTiming(timing) ? Date.parse(timing) : resolveAlertTime(event.startAt, timing);
  };
}

/**
 * Turns each fixed time for which `shouldRelease(timing)` holds into the lead time that it had
 * when it was set, so that it follows the event again.
 */
export function releaseFixedTimings(event, shouldRelease, { resolveTiming }) {
  if (event.fixedForStartAt === null) {
    return event;
  }
  const startTime = resolveTiming({ ...event, startAt: event.fixedForStartAt }, 0);
  const timings = event.chosenTimings.map(timing =>
    isFixedTiming(timing) && shouldRelease(timing)
      ? getOffsetMinutes(Date.parse(timing), startTime)
      : timing,
  );
  return chooseTimings(event, timings, event.fixedForStartAt);
}

/** `fixedForStartAt` is the start of the event that the user saw when setting a fixed time. */
export function chooseTimings(event, timings, fixedForStartAt = event.startAt) {
  return {
    ...event,
    chosenTimings: [...new Set(timings)],
    fixedForStartAt: timings.some(isFixedTiming) ? fixedForStartAt : null,
  };
}
