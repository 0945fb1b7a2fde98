// When the registered alarms end if the app never runs again.
import { DAY_MS } from '../../constants/time';
import { getDateKey, resolveWallClock } from '../../utils/zonedTime';
import { getFireTime } from '../alarms/record';
import { getWindowEnd } from '../events/targets';

/** The hour is fixed, so that the syncs of one day give the same time. */
function getNoonOfLastWindowDay(windowStart, timeZone) {
  const dateKey = getDateKey(getWindowEnd(windowStart), timeZone);
  return resolveWallClock({ dateKey, hour: 12, minute: 0 }, timeZone);
}

function getLastFireTime(upcomingAlarms, setUntil) {
  return Math.max(...upcomingAlarms.map(getFireTime).filter(fireAt => fireAt <= setUntil));
}

/**
 * Returns when to ask the user to open the app, or null. That is a day before the earliest of the
 * system's limit (`registeredUntil`), the capacity (`setUntil`) and the end of the sync window, or
 * that time itself when it is less than a day ahead.
 */
export function getRunOutNoticeTime({
  upcomingAlarms,
  registeredUntil,
  setUntil,
  hasEnabledCalendar,
  pauseEnd,
  now,
  timeZone,
}) {
  const endTime = Math.min(
    registeredUntil ?? Infinity,
    setUntil === null ? Infinity : getLastFireTime(upcomingAlarms, setUntil),
    hasEnabledCalendar ? getNoonOfLastWindowDay(Math.max(now, pauseEnd ?? 0), timeZone) : Infinity,
  );
  return [endTime - DAY_MS, endTime].find(time => Number.isFinite(time) && time > now) ?? null;
}
