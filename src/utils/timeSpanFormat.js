import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/time';
import { i18n } from '../localization/i18n';
import { padTwoDigits } from './timeFormat';

const MONTH_MS = (365 * DAY_MS) / 12;
const MAX_SHORT_SPAN_WITH_MINUTES_MS = 10 * HOUR_MS;
const MAX_DAYS_WITH_HOURS = 2;
const MAX_DAYS_WITHOUT_MONTHS = 60;

function formatUnits(countByUnit) {
  return Object.entries(countByUnit)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => i18n.t(`common.span.${unit}`, { count }))
    .join(i18n.t('common.separators.units'));
}

/**
 * Formats a duration as '45 s', '2 h 45 min', '1 day 6 h', '12 days' or '1 year 2 months'.
 * Minutes round up, so a countdown equals the difference between the two clock readings.
 */
export function formatTimeSpan(durationMs) {
  const seconds = Math.max(1, Math.ceil(durationMs / SECOND_MS));
  if (seconds < 60) {
    return formatUnits({ seconds });
  }
  const roundedMs = Math.ceil(durationMs / MINUTE_MS) * MINUTE_MS;
  const days = Math.floor(roundedMs / DAY_MS);
  const hours = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
  if (days === 0) {
    return formatUnits({ hours, minutes: (roundedMs % HOUR_MS) / MINUTE_MS });
  }
  if (days <= MAX_DAYS_WITH_HOURS) {
    return formatUnits({ days, hours });
  }
  if (days <= MAX_DAYS_WITHOUT_MONTHS) {
    return formatUnits({ days: Math.round(roundedMs / DAY_MS) });
  }
  const months = Math.round(roundedMs / MONTH_MS);
  return formatUnits({ years: Math.floor(months / 12), months: months % 12 });
}

/** Formats an elapsed time in whole minutes. Null under a minute. */
export function formatElapsedTime(durationMs) {
  return durationMs < MINUTE_MS ? null : formatTimeSpan(durationMs - (durationMs % MINUTE_MS));
}

/** Formats less than a day for a narrow column: '24 min', '1 h 54' or '21 h'. */
function formatShortTimeSpan(durationMs) {
  const minuteCount = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0 || minutes === 0) {
    return formatTimeSpan(durationMs);
  }
  return durationMs < MAX_SHORT_SPAN_WITH_MINUTES_MS
    ? i18n.t('common.span.hoursAndMinutes', { hours, minutes: padTwoDigits(minutes) })
    : formatUnits({ hours });
}

function formatDayCount(days, isShort) {
  if (days <= MAX_DAYS_WITHOUT_MONTHS) {
    return formatUnits({ days });
  }
  const years = Math.round(days / 365);
  return isShort && days >= 365 ? formatUnits({ years }) : formatTimeSpan(days * DAY_MS);
}

/**
 * Formats a time that is `offsetMs` and `dayCount` calendar days from now as 'in 24 min' or
 * '3 days ago'. From 24 hours on it counts calendar days, as people do.
 */
export function formatRelativeTime(offsetMs, { dayCount, isShort = false }) {
  const key = offsetMs > 0 ? 'common.relativeTime.future' : 'common.relativeTime.past';
  const durationMs = Math.abs(offsetMs);
  // A day on which daylight saving ends has 25 hours.
  if (durationMs >= DAY_MS && dayCount !== 0) {
    return i18n.t(key, { span: formatDayCount(Math.abs(dayCount), isShort) });
  }
  if (offsetMs > 0) {
    return i18n.t(key, { span: (isShort ? formatShortTimeSpan : formatTimeSpan)(durationMs) });
  }
  const span = formatElapsedTime(durationMs - (durationMs < HOUR_MS ? 0 : durationMs % HOUR_MS));
  return span ? i18n.t(key, { span }) : i18n.t('common.relativeTime.justNow');
}
