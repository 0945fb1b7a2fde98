// When the registered alarms end if the app never runs again.
import { CALENDAR_WINDOW_DAYS } from '../../constants/limits';
import { DAY_MS } from '../../constants/time';
import { getDateKey, resolveWallClock } from '../../utils/zonedTime';
import { getFireTime } from '../alarms/record';

/** The hour is fixed, so that the syncs of one day give the same time. */
function getNoonOfLastWindowDay(now, timeZone) {
  const dateKey = getDateKey(now + CALENDAR_WINDOW_DAYS * DAY_MS, timeZone);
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
  now,
  timeZone,
}) {
  const endTime = Math.min(
    registeredUntil ?? Infinity,
    setUntil === null ? Infinity : getLastFireTime(upcomingAlarms, setUntil),
    hasEnabledCalendar ? getNoonOfLastWindowDay(now, timeZone) : Infinity,
  );
  return [endTime - DAY_MS, endTime].find(time => Number.isFinite(time) && time > now) ?? null;
}
