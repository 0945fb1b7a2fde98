// A month is the date key of its first day, so months compare as text.
import { addDaysToDateKey, toIsoString } from '../../utils/zonedTime';

export function getMonth(dateKey) {
  return `${dateKey.slice(0, 7)}-01`;
}

export function addMonths(month, monthCount) {
  const date = new Date(month);
  return getMonth(toIsoString(date.setUTCMonth(date.getUTCMonth() + monthCount)));
}

/** Returns the date keys of each week that overlaps `month`. `firstWeekday` is 0 for Sunday. */
export function listWeeks(month, firstWeekday) {
  const leadingDayCount = (new Date(month).getUTCDay() - firstWeekday + 7) % 7;
  const weeks = [];
  let weekStart = addDaysToDateKey(month, -leadingDayCount);
  while (weekStart < addMonths(month, 1)) {
    weeks.push(Array.from({ length: 7 }, (_, index) => addDaysToDateKey(weekStart, index)));
    weekStart = addDaysToDateKey(weekStart, 7);
  }
  return weeks;
}

export function setYear(month, year) {
  return `${year}${month.slice(4)}`;
}

export function clampMonth(month, minMonth, maxMonth) {
  if (month < minMonth) {
    return minMonth;
  }
  return month > maxMonth ? maxMonth : month;
}

export function getYearsInRange(minMonth, maxMonth) {
  const [minYear, maxYear] = [minMonth, maxMonth].map(month => Number(month.slice(0, 4)));
  return Array.from({ length: maxYear - minYear + 1 }, (_, index) => String(minYear + index));
}
