// The Editor's time is `{ fireAt, timeZone, wallClock }`. `fireAt` is the instant to store, in epoch
// milliseconds. `wallClock` is what the pickers show; it differs from `fireAt` only for a time that
// a daylight-saving change skips, so that the pickers can move through the gap in both directions.
// `delayMinutes` is set while the time is a delay from now. `isDateAutomatic` is set while nobody
// has chosen a date, which is then that of the next occurrence of the hour and minute.
import { MINUTE_MS } from '../../constants/time';
import {
  addDaysToDateKey,
  floorToMinute,
  getDateKey,
  getWallClock,
  resolveWallClock,
} from '../../utils/zonedTime';

// The default time has to stay valid while the user fills in the form.
const DEFAULT_TIME_MARGIN_MS = 10 * MINUTE_MS;

export function createFormTime(fireAt, timeZone) {
  return { fireAt, timeZone, wallClock: getWallClock(fireAt, timeZone) };
}

/** Returns the next full hour in `timeZone`. */
export function createDefaultTime(now, timeZone) {
  const earliest = floorToMinute(now + DEFAULT_TIME_MARGIN_MS);
  const { minute } = getWallClock(earliest, timeZone);
  const fireAt = earliest + ((60 - minute) % 60) * MINUTE_MS;
  return { ...createFormTime(fireAt, timeZone), isDateAutomatic: true };
}

function isSameWallClock(first, second) {
  return (
    first.dateKey === second.dateKey && first.hour === second.hour && first.minute === second.minute
  );
}

function findNextDateKey(wallClock, timeZone, now) {
  const todayKey = getDateKey(now, timeZone);
  const isAhead = resolveWallClock({ ...wallClock, dateKey: todayKey }, timeZone, now) > now;
  return isAhead ? todayKey : addDaysToDateKey(todayKey, 1);
}

function resolveFormTime({ wallClock: requestedClock, timeZone, isDateAutomatic }, now) {
  const wallClock = isDateAutomatic
    ? { ...requestedClock, dateKey: findNextDateKey(requestedClock, timeZone, now) }
    : requestedClock;
  const fireAt = resolveWallClock(wallClock, timeZone, now);
  return { fireAt, timeZone, wallClock, isDateAutomatic };
}

/** Within an hour that the clocks repeat, `nextTime` stays in the occurrence that `time` is in. */
function keepOccurrence(time, nextTime, now) {
  const minuteCount = nextTime.wallClock.minute - time.wallClock.minute;
  const fireAt = floorToMinute(time.fireAt) + minuteCount * MINUTE_MS;
  const isSameHour = isSameWallClock(getWallClock(fireAt, time.timeZone), nextTime.wallClock);
  return isSameHour && fireAt > now ? { ...nextTime, fireAt } : nextTime;
}

/** Applies `changes` (any of dateKey, hour and minute). Equal values keep the stored instant. */
export function setWallClock(time, changes, now) {
  const { fireAt, timeZone } = time;
  const wallClock = { ...time.wallClock, ...changes };
  const isDateAutomatic = time.isDateAutomatic && !changes.dateKey;
  if (isSameWallClock(wallClock, time.wallClock)) {
    return { fireAt, timeZone, wallClock, isDateAutomatic };
  }
  return keepOccurrence(time, resolveFormTime({ wallClock, timeZone, isDateAutomatic }, now), now);
}

/** Keeps the wall clock, so that 06:00 in London becomes 06:00 in Tokyo. A delay keeps its instant. */
export function setTimeZone(time, timeZone, now) {
  if (timeZone === time.timeZone) {
    return time;
  }
  return time.delayMinutes
    ? { ...time, ...createFormTime(time.fireAt, timeZone) }
    : resolveFormTime({ ...time, timeZone }, now);
}

/** Adds `minutes` to the delay of `time`, which counts from `now` rounded down to the minute. */
export function addDelay(time, minutes, now) {
  const delayMinutes = (time.delayMinutes ?? 0) + minutes;
  const fireAt = floorToMinute(now) + delayMinutes * MINUTE_MS;
  return { ...createFormTime(fireAt, time.timeZone), delayMinutes, isDateAutomatic: true };
}

export function isSkippedTime({ fireAt, timeZone, wallClock }) {
  return !isSameWallClock(wallClock, getWallClock(fireAt, timeZone));
}

/** Returns the other instant at which the clocks show `time`, or null unless they repeat it. */
export function findOtherOccurrence({ fireAt, timeZone, wallClock }) {
  const firstTime = resolveWallClock(wallClock, timeZone);
  const lastTime = resolveWallClock(wallClock, timeZone, firstTime);
  if (firstTime === lastTime) {
    return null;
  }
  return fireAt < lastTime ? lastTime : firstTime;
}
