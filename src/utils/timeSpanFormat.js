import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/time';
import { i18n } from '../localization/i18n';

const MONTH_MS = (365 * DAY_MS) / 12;
const MAX_DAYS_WITH_HOURS = 2;
const MAX_DAYS_WITHOUT_MONTHS = 60;

function formatUnits(countByUnit) {
  return Object.entries(countByUnit)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => i18n.t(`common.span.${unit}`, { count }))
    .join(' ');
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

/** Formats an elapsed time in whole minutes, or whole days after the first. Null under a minute. */
export function formatElapsedTime(durationMs) {
  const unitMs = durationMs < DAY_MS ? MINUTE_MS : DAY_MS;
  return durationMs < MINUTE_MS ? null : formatTimeSpan(durationMs - (durationMs % unitMs));
}
