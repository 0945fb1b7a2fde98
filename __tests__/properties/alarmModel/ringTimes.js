// When a meeting should ring, from the meeting, the user's choices and the stored settings.
import { fromZonedTime, getTimezoneOffset } from 'date-fns-tz';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { getOrCreateEntry } from '../../../src/utils/mapEntries';
import { getFireTime, isPending, isSynced } from './alarmStates';
import { CALL_LINK, isAllDay, isFixed } from './meetings';

const allDayTimes = new Map();

export function readSettings(simulation) {
  const [{ pausedUntil }] = simulation.getStoredRecords('settings');
  return {
    now: simulation.getTime(),
    timeZone: simulation.getTimeZone(),
    calendars: simulation.getStoredRecords('calendar').filter(({ enabled }) => enabled),
    skipIds: simulation.getStoredRecords('series').map(({ id }) => id),
    pauseEnd: pausedUntil
      ? fromZonedTime(`${pausedUntil}T00:00`, simulation.getTimeZone()).getTime()
      : 0,
  };
}

export const listEnabledCalendars = (meeting, { calendars }) =>
  calendars.filter(({ calendarId }) => meeting.calendarIds.includes(calendarId));

/** True if sync, as opposed to an import, may give `meeting` an alarm. */
export const isSyncable = (meeting, settings) =>
  meeting.status === 'confirmed' &&
  listEnabledCalendars(meeting, settings).length > 0 &&
  !meeting.skipIds.some(id => settings.skipIds.includes(id));

export function listCalendarOffsets(meeting, { ringFor, ringOffset }) {
  if (ringFor === 'alerts') {
    return meeting.offsets;
  }
  const isIncluded = !isAllDay(meeting) && (ringFor === 'all' || meeting.link === CALL_LINK);
  return isIncluded ? [ringOffset] : [];
}

export function listTimings(meeting, settings) {
  const { timings, deletedOffsets } = meeting.choices;
  return (
    timings ??
    listEnabledCalendars(meeting, settings)
      .flatMap(calendar => listCalendarOffsets(meeting, calendar))
      .filter(offset => !deletedOffsets.includes(offset))
  );
}

/** `start` is an ISO instant, or the date of an all-day meeting, which counts from 09:00. */
export function getRingTime(start, timing, timeZone) {
  if (isFixed(timing)) {
    return timing.fireAt;
  }
  if (!isAllDay({ start })) {
    return Date.parse(start) + timing * MINUTE_MS;
  }
  const wallClock = new Date(Date.parse(start) + 9 * HOUR_MS + timing * MINUTE_MS).toISOString();
  return getOrCreateEntry(allDayTimes, wallClock + timeZone, () =>
    fromZonedTime(wallClock.slice(0, -1), timeZone).getTime(),
  );
}

/** Returns the lead time that the fixed `timing` had. For an all-day meeting it depends on the zone. */
export const getFixedOffset = ({ fireAt, startAt }, timeZone) =>
  (fireAt - getRingTime(startAt, 0, timeZone)) / MINUTE_MS;

/** The pause applies neither to an import nor to a fixed time. */
export function isTimingAhead({ start, choices }, timing, { now, timeZone, pauseEnd }) {
  const time = getRingTime(start, timing, timeZone);
  return time > now && (choices.isImported || isFixed(timing) || time >= pauseEnd);
}

export function isNight(time, timeZone) {
  const hour = new Date(time + getTimezoneOffset(timeZone, time)).getUTCHours();
  return hour >= 22 || hour < 7;
}

/** True for an alarm that replaces an alert whose time has passed. */
export function isLateAlarm(simulation, alarm) {
  const { sourceStartAt, timing, userEdited } = alarm;
  const getAlertTime = () =>
    userEdited ? Date.parse(timing) : getRingTime(sourceStartAt, timing, simulation.getTimeZone());
  return isSynced(alarm) && isPending(alarm) && getFireTime(alarm) !== getAlertTime();
}
