// The Editor's time is `{ fireAt, timeZone, wallClock }`. `fireAt` is the instant to store, in epoch
// milliseconds. `wallClock` is what the pickers show; it differs from `fireAt` only for a time that
// a daylight-saving change skips, so that the pickers can move through the gap in both directions.
// `delayMinutes` is set while the time is the result of `setDelay`.
import { MINUTE_MS } from '../../constants/time';
import {
  addDaysToDateKey,
  floorToMinute,
  getDateKey,
  getWallClock,
  resolveWallClock,
} from '../../utils/zonedTime';

export const DELAY_PRESET_MINUTES = [15, 60];

// The default time has to stay valid while the user fills in the form.
const DEFAULT_TIME_MARGIN_MS = 10 * MINUTE_MS;

export function createFormTime(fireAt, timeZone) {
  return { fireAt, timeZone, wallClock: getWallClock(fireAt, timeZone) };
}

function resolveFormTime(wallClock, timeZone, now) {
  return { fireAt: resolveWallClock(wallClock, timeZone, now), timeZone, wallClock };
}

function isSameWallClock(first, second) {
  return (
    first.dateKey === second.dateKey && first.hour === second.hour && first.minute === second.minute
  );
}

/** Returns the next full hour in `timeZone`. */
export function createDefaultTime(now, timeZone) {
  const earliest = floorToMinute(now + DEFAULT_TIME_MARGIN_MS);
  const { minute } = getWallClock(earliest, timeZone);
  return createFormTime(earliest + ((60 - minute) % 60) * MINUTE_MS, timeZone);
}

/** Applies `changes` (any of dateKey, hour and minute). Equal values keep the stored instant. */
export function setWallClock(time, changes, now) {
  const wallClock = { ...time.wallClock, ...changes };
  return isSameWallClock(wallClock, time.wallClock)
    ? time
    : resolveFormTime(wallClock, time.timeZone, now);
}

/** Keeps the wall clock, so that 06:00 in London becomes 06:00 in Tokyo. */
export function setTimeZone(time, timeZone, now) {
  return timeZone === time.timeZone ? time : resolveFormTime(time.wallClock, timeZone, now);
}

/** Sets `fireAt` to `delayMinutes` of elapsed time after `now`, rounded down to the minute. */
export function setDelay(time, delayMinutes, now) {
  const fireAt = floorToMinute(now) + delayMinutes * MINUTE_MS;
  return { ...createFormTime(fireAt, time.timeZone), delayMinutes };
}

/** Moves to the date `dayOffset` days after today in the zone of `time`. */
export function setDayOffset(time, dayOffset, now) {
  const dateKey = addDaysToDateKey(getDateKey(now, time.timeZone), dayOffset);
  return { ...setWallClock(time, { dateKey }, now), delayMinutes: null };
}

export function isSkippedTime({ fireAt, timeZone, wallClock }) {
  return !isSameWallClock(wallClock, getWallClock(fireAt, timeZone));
}
