import { MINUTE_MS } from '../../constants/time';
import { getOrCreateEntry } from '../../utils/mapEntries';
import { getDateKey, isDateKey, resolveWallClock, toIsoString } from '../../utils/zonedTime';

/** The local hour from which the alert offsets of an all-day event count. */
export const ALL_DAY_ALERT_HOUR = 9;

/** True from 22:00 to 06:59. `hour` is a local hour from 0 to 23. */
export const isNightHour = hour => hour >= 22 || hour < 7;

/**
 * Returns the timestamp of an alert. `startDate` is an ISO instant, or a date key for an all-day
 * event, whose offset is wall-clock time: one day before 09:00 is 09:00 across a clock change too.
 */
export function getAlertTime({ startDate, offsetMinutes, timeZone }) {
  if (isDateKey(startDate)) {
    const wallClock = { dateKey: startDate, hour: ALL_DAY_ALERT_HOUR, minute: offsetMinutes };
    return resolveWallClock(wallClock, timeZone);
  }
  return Date.parse(startDate) + offsetMinutes * MINUTE_MS;
}

/**
 * Returns `getAlertTime` for `timeZone` as `(startDate, offsetMinutes) => timestamp`. All-day times
 * are cached, because they need Intl, which is slow.
 */
export function createAlertTimeResolver(timeZone) {
  const allDayTimes = new Map();
  return (startDate, offsetMinutes) => {
    const computeTime = () => getAlertTime({ startDate, offsetMinutes, timeZone });
    return isDateKey(startDate)
      ? getOrCreateEntry(allDayTimes, `${startDate} ${offsetMinutes}`, computeTime)
      : computeTime();
  };
}

/** Returns a predicate for the events that overlap the range. An all-day `endDate` is inclusive. */
export function createEventRangeFilter({ startAt, endAt, timeZone }) {
  const dateKeyRange = [getDateKey(startAt, timeZone), getDateKey(endAt, timeZone)];
  const instantRange = [toIsoString(startAt), toIsoString(endAt)];
  return ({ startDate, endDate, isAllDay }) => {
    const [rangeStart, rangeEnd] = isAllDay ? dateKeyRange : instantRange;
    return startDate <= rangeEnd && endDate >= rangeStart;
  };
}
