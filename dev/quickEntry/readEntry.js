import { parseQuickEntry } from '../../src/domain/quickEntry/parseQuickEntry';
import { getWallClock } from '../../src/utils/zonedTime';

/** Monday 11 January 2027, 10:05 in London. */
export const ENTRY_OPTIONS = {
  now: Date.UTC(2027, 0, 11, 10, 5),
  timeZone: 'Europe/London',
  locale: 'en-GB',
};

/** Returns `timestamp` in London as 'MM-DD HH:MM', with the year if it is not 2027, or null. */
export function formatLondonTime(timestamp) {
  if (timestamp === null) {
    return null;
  }
  const { dateKey, hour, minute } = getWallClock(timestamp, ENTRY_OPTIONS.timeZone);
  const time = [hour, minute].map(value => String(value).padStart(2, '0')).join(':');
  return `${dateKey.replace('2027-', '')} ${time}`;
}

/** Returns the result of `parseQuickEntry`, with `time` as `formatLondonTime` gives it. */
export function readEntry(text, options) {
  const entry = parseQuickEntry(text, { ...ENTRY_OPTIONS, ...options });
  return { ...entry, time: formatLondonTime(entry.startAt) };
}
