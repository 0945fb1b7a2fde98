import { addDaysToDateKey, toIsoString } from '../../utils/zonedTime';

const DAYS_PER_WEEK = 7;
// The next 29 February is at most 8 years away, but an alarm at most 5.
const YEAR_OFFSETS = [0, 1, 2, 3, 4];
const MONTH_OFFSETS = [0, 1, 2];

const getWeekday = dateKey => new Date(dateKey).getUTCDay();
const getDaysSinceMonday = weekday => (weekday + 6) % DAYS_PER_WEEK;
const toDateKey = timestamp => toIsoString(timestamp).slice(0, 10);

/** Returns no key for a day that the month lacks. `month` may exceed 12. */
function createDateKeys(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCDate() === day ? [toDateKey(date)] : [];
}

function listCalendarDates({ year, month, day }, todayKey) {
  const [currentYear, currentMonth] = todayKey.split('-').map(Number);
  if (month > 12) {
    return [];
  }
  if (year) {
    return createDateKeys(year, month, day);
  }
  const dateKeys = month
    ? YEAR_OFFSETS.flatMap(offset => createDateKeys(currentYear + offset, month, day))
    : MONTH_OFFSETS.flatMap(offset => createDateKeys(currentYear, currentMonth + offset, day));
  return dateKeys.filter(dateKey => dateKey >= todayKey).slice(0, 1);
}

function addMonths(dateKey, monthCount) {
  const [year, month, day] = dateKey.split('-').map(Number);
  const lastDayOfMonth = Date.UTC(year, month + monthCount, 0);
  return toDateKey(Math.min(Date.UTC(year, month - 1 + monthCount, day), lastDayOfMonth));
}

function findWeekdayInWeekOf(dateKey, weekday) {
  return addDaysToDateKey(
    dateKey,
    getDaysSinceMonday(weekday) - getDaysSinceMonday(getWeekday(dateKey)),
  );
}

function listWeekdayDates({ weekday, isNextWeek, isAfterToday }, todayKey) {
  if (isNextWeek) {
    return [findWeekdayInWeekOf(addDaysToDateKey(todayKey, DAYS_PER_WEEK), weekday)];
  }
  const dayCount = (weekday - getWeekday(todayKey) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dayCounts = dayCount > 0 ? [dayCount] : [...(isAfterToday ? [] : [0]), DAYS_PER_WEEK];
  return dayCounts.map(count => addDaysToDateKey(todayKey, count));
}

function listNamedDates(date, todayKey) {
  const { day, weekday, dayOffset, monthOffset = 0, swappedDate, isDayDelay, isUnresolved } = date;
  const hasWeekday = weekday !== undefined;
  const matchesWeekday = dateKey => !hasWeekday || getWeekday(dateKey) === weekday;
  if (isUnresolved) {
    return [];
  }
  if (day !== undefined) {
    const readings = hasWeekday && swappedDate ? [date, swappedDate] : [date];
    return readings
      .flatMap(reading => listCalendarDates(reading, todayKey))
      .filter(matchesWeekday)
      .slice(0, 1);
  }
  if (dayOffset !== undefined) {
    const dateKey = addDaysToDateKey(addMonths(todayKey, monthOffset), dayOffset);
    return hasWeekday && isDayDelay
      ? [findWeekdayInWeekOf(dateKey, weekday)]
      : [dateKey].filter(matchesWeekday);
  }
  return hasWeekday ? listWeekdayDates(date, todayKey) : [];
}

/**
 * Returns the date keys that the merged fields of date tokens can mean, earliest first. The list is
 * empty when they name no single day or contradict each other.
 */
export function listDateKeys(date, todayKey) {
  return listNamedDates(date, todayKey).map(dateKey =>
    addDaysToDateKey(dateKey, date.addedDays ?? 0),
  );
}
