import { addDaysToDateKey, getDateKey, resolveWallClock } from '../../utils/zonedTime';

const LAST_AFTERNOON_HOUR = 6;

// Each takes an hour from 0 to 11. An hour from 24 on is in the night that follows the date.
const HOUR_BY_PERIOD = {
  am: hour => hour,
  pm: hour => hour + 12,
  morning: hour => hour,
  afternoon: hour => (hour >= 10 ? hour : hour + 12),
  evening: hour => (hour <= 2 ? hour + 24 : hour + 12),
  night: hour => (hour <= 5 ? hour : hour + 12),
};

/** Returns the period of the start of a range whose end is in `period`: '9 to 5 in the evening'. */
export function getRangeStartPeriod(start, end, period) {
  const [startHour, endHour] = [start, end].map(({ hour }) => HOUR_BY_PERIOD[period](hour % 12));
  // '9 to 12 in the morning' ends at noon.
  const endsAtNoon = end.hour === 12 && period === 'morning';
  if (startHour <= endHour || endsAtNoon) {
    return period;
  }
  return endHour >= 12 ? 'am' : 'pm';
}

/** Returns the hours from midnight that `clock` can mean, the usual one first. */
function listHours({ hour, isLiteral, period, periodHint, prefersMorning }, hasDate) {
  const halfDayHour = hour % 12;
  if (
    hour === 0 ||
    hour > 12 ||
    (isLiteral && period !== 'pm' && period !== 'evening' && period !== 'afternoon')
  ) {
    return [hour];
  }
  if (period) {
    return [HOUR_BY_PERIOD[period](halfDayHour)];
  }
  const hasHint = hasDate && periodHint && hour !== 12;
  const isUsuallyAfternoon = hour === 12 || (!prefersMorning && hour <= LAST_AFTERNOON_HOUR);
  const isAfternoon = hasHint ? periodHint === 'evening' : isUsuallyAfternoon;
  return isAfternoon ? [halfDayHour + 12, halfDayHour] : [halfDayHour, halfDayHour + 12];
}

function resolveUndated(clock, resolveOn, { now, timeZone }) {
  const todayKey = getDateKey(now, timeZone);
  const findNext = hour =>
    [0, 1, 2]
      .map(dayCount => resolveOn(addDaysToDateKey(todayKey, dayCount), hour % 24))
      .find(timestamp => timestamp > now);
  const timestamps = listHours(clock, false).map(findNext);
  return clock.prefersMorning ? timestamps : timestamps.sort((first, second) => first - second);
}

function resolveDated(clock, dateKeys, resolveOn, { now }) {
  const hours = listHours(clock, true);
  const timestampsByDate = dateKeys.map(dateKey => hours.map(hour => resolveOn(dateKey, hour)));
  const upcoming = timestampsByDate.find(([usual]) => usual > now);
  if (upcoming) {
    return upcoming;
  }
  // 'Today at 9' after 09:00 is 21:00, and 'tonight at 2am' is tomorrow's date.
  const laterHours =
    clock.isNightly && hours[0] <= LAST_AFTERNOON_HOUR ? [hours[0] + 24] : hours.slice(1);
  const later = laterHours
    .map(hour => resolveOn(dateKeys[0], hour))
    .filter(timestamp => timestamp > now);
  return later.length > 0 ? later : timestampsByDate[0];
}

/**
 * Returns `{ startAt, alternativeStartAt }` for `clock` in `timeZone`: on the first of `dateKeys`
 * where it is still ahead or, if `dateKeys` is null, the next time that a clock shows it.
 */
export function resolveClock(clock, dateKeys, { now, timeZone }) {
  const resolveOn = (dateKey, hour) =>
    resolveWallClock({ dateKey, hour, minute: clock.minute }, timeZone, now);
  const [startAt, alternative] = dateKeys
    ? resolveDated(clock, dateKeys, resolveOn, { now })
    : resolveUndated(clock, resolveOn, { now, timeZone });
  return { startAt, alternativeStartAt: alternative > now ? alternative : null };
}
