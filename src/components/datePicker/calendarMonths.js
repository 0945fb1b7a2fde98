// A month is the date key of its first day, so months compare as text.
import { toIsoString } from '../../utils/zonedTime';

export function getMonth(dateKey) {
  return `${dateKey.slice(0, 7)}-01`;
}

export function addMonths(month, monthCount) {
  const date = new Date(month);
  return getMonth(toIsoString(date.setUTCMonth(date.getUTCMonth() + monthCount)));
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
