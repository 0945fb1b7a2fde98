// The rules for one alert of one event. `records` are the stored alarms with the alert's calendar
// id, event id and offset.
import { CALENDAR_WINDOW_DAYS } from '../../constants/limits';
import { DAY_MS } from '../../constants/time';
import { getDateKey } from '../../utils/zonedTime';
import { getFireTime, isCancelled, isUnfired, rescheduleAlarm } from '../alarms/record';
import { applyTransition } from '../alarms/transitions';

const hasFired = alarm => !isUnfired(alarm) && !isCancelled(alarm);

const hasFiredForStart = ({ event, records }) =>
  records.some(record => hasFired(record) && record.sourceStartAt === event.startDate);

function isEventUpcoming({ isAllDay, startDate }, { now, timeZone }) {
  return isAllDay ? startDate >= getDateKey(now, timeZone) : Date.parse(startDate) > now;
}

/** Returns whether `alert`, as `{ event, offsetMinutes, fireAt, records }`, needs a new alarm. */
export function needsAlarm(alert, now) {
  return (
    alert.fireAt > now &&
    alert.fireAt <= now + CALENDAR_WINDOW_DAYS * DAY_MS &&
    alert.records.every(hasFired) &&
    !hasFiredForStart(alert)
  );
}

function findLatestRecord(records) {
  return [...records].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  )[0];
}

/** Returns the `soundId` for an alarm that replaces the fired `records` of a moved event. */
export function getInheritedSoundId({ records }) {
  return findLatestRecord(records)?.soundId ?? null;
}

/**
 * Returns the newest unfired alarm in `records`. `records` holds two unfired alarms when the clock
 * was set back after a replacement alarm was created.
 */
export function findUnfiredAlarm({ records }) {
  return findLatestRecord(records.filter(isUnfired));
}

/**
 * Returns the unfired `alarm` at the time that its event now implies, or null to remove it. A move
 * is a changed `sourceStartAt`, so a time zone change does not move an all-day event's alarm.
 */
export function updateAlarmTime(alarm, alert, context) {
  const { event, fireAt } = alert;
  const { now, timeZone, createId } = context;
  if (alarm.sourceStartAt === event.startDate) {
    return alarm;
  }
  const updatedAlarm = { ...alarm, sourceStartAt: event.startDate };
  if (alarm.userEdited || fireAt === getFireTime(alarm)) {
    return updatedAlarm;
  }
  if (hasFiredForStart(alert) || (fireAt <= now && !isEventUpcoming(event, context))) {
    return null;
  }
  const movedAlarm = rescheduleAlarm(
    { ...updatedAlarm, timeZone },
    { fireAt, systemAlarmId: createId(), now },
  );
  return fireAt > now ? movedAlarm : applyTransition(movedAlarm, 'timeout', now);
}

/**
 * Sets `sourceStartAt` to the start of a postponed `event`. Retention counts from that field, and
 * sync would recreate the alarm if `cancelledRecord` expired before the event.
 */
export function updateCancelledRecord(cancelledRecord, event) {
  const isPostponed = Date.parse(event.startDate) > Date.parse(cancelledRecord.sourceStartAt);
  return isPostponed ? { ...cancelledRecord, sourceStartAt: event.startDate } : cancelledRecord;
}
