// Hermes caches the device time zone, so local Date getters are wrong after travel. Every function
// here takes the zone explicitly. A date key is a plain date in the form 'YYYY-MM-DD'.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';

const formatterByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formatterByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatterByTimeZone.get(timeZone);
}

export function toIsoString(timestamp) {
  return new Date(timestamp).toISOString();
}

export function isDateKey(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text);
}

export function addDaysToDateKey(dateKey, dayCount) {
  return toIsoString(Date.parse(dateKey) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(fromDateKey, toDateKey) {
  return (Date.parse(toDateKey) - Date.parse(fromDateKey)) / DAY_MS;
}

/** Returns `{ dateKey, hour, minute }` as a clock in `timeZone` shows `timestamp`. */
export function getWallClock(timestamp, timeZone) {
  const text = getFormatter(timeZone).format(timestamp);
  const [month, day, year, hour, minute] = text.match(/\d+/g);
  // Some engines format midnight as hour 24 of the same date.
  return { dateKey: `${year}-${month}-${day}`, hour: Number(hour) % 24, minute: Number(minute) };
}

export function getDateKey(timestamp, timeZone) {
  return getWallClock(timestamp, timeZone).dateKey;
}

function readWallClockAsUtc({ dateKey, hour, minute }) {
  return Date.parse(dateKey) + hour * HOUR_MS + minute * MINUTE_MS;
}

function getOffsetAtWallTime(wallTime, timeZone) {
  return wallTime - fromZonedTime(toIsoString(wallTime).slice(0, -1), timeZone).getTime();
}

/**
 * Returns the timestamp at which a clock in `timeZone` shows `wallClock`. A time that a
 * daylight-saving change skips resolves forward. A repeated time resolves to its first
 * occurrence after `notBefore`. `hour` and `minute` may lie outside their usual ranges.
 */
export function resolveWallClock(wallClock, timeZone, notBefore = -Infinity) {
  const wallTime = readWallClockAsUtc(wallClock);
  const withEarlierOffset = wallTime - getOffsetAtWallTime(wallTime - DAY_MS, timeZone);
  const withLaterOffset = wallTime - getOffsetAtWallTime(wallTime + DAY_MS, timeZone);
  if (withEarlierOffset === withLaterOffset) {
    return withEarlierOffset;
  }
  const occurrences = [withEarlierOffset, withLaterOffset].filter(
    timestamp => readWallClockAsUtc(getWallClock(timestamp, timeZone)) === wallTime,
  );
  return (
    occurrences.find(timestamp => timestamp > notBefore) ?? occurrences[0] ?? withEarlierOffset
  );
}

export function getStartOfDay(dateKey, timeZone) {
  return resolveWallClock({ dateKey, hour: 0, minute: 0 }, timeZone);
}

export function floorToMinute(timestamp) {
  return Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
}

/** Returns how many minutes `timeZone` is ahead of UTC at `timestamp`. */
export function getUtcOffsetMinutes(timestamp, timeZone) {
  const wallTime = readWallClockAsUtc(getWallClock(timestamp, timeZone));
  return (wallTime - floorToMinute(timestamp)) / MINUTE_MS;
}

/** A phone's time zone database can be older than a zone's name. */
export function isSupportedTimeZone(timeZone) {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}
