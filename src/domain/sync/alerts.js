// The rules for one alert of one event, given the records that share its key.
import { CALENDAR_WINDOW_DAYS } from '../../constants/limits';
import { DAY_MS } from '../../constants/time';
import { getDateKey } from '../../utils/zonedTime';
import { getFireTime, isCancelled, isUnfired, rescheduleAlarm } from '../alarms/record';

const hasFired = alarm => !isUnfired(alarm) && !isCancelled(alarm);

const hasFiredForStart = ({ event, records }) =>
  records.some(record => hasFired(record) && record.sourceStartAt === event.startDate);

function isEventAhead({ isAllDay, startDate }, { now, timeZone }) {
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

/** An event that moves after its alarm fired keeps the sound of that alarm. */
export function getInheritedSoundId({ records }) {
  return findLatestRecord(records)?.soundId ?? null;
}

/** A key has two unfired alarms when a corrected clock revives a missed one that has a successor. */
export function findUnfiredAlarm({ records }) {
  return findLatestRecord(records.filter(isUnfired));
}

/**
 * Returns the unfired `alarm` at the time that its event now implies, or null to remove it. A move
 * is a changed `sourceStartAt`, so a time zone change does not move an all-day event's alarm.
 */
export function followEventTime(alarm, alert, context) {
  const { event, fireAt } = alert;
  const { now, timeZone, createId } = context;
  if (alarm.sourceStartAt === event.startDate) {
    return alarm;
  }
  const followedAlarm = { ...alarm, sourceStartAt: event.startDate };
  if (alarm.userEdited || fireAt === getFireTime(alarm)) {
    return followedAlarm;
  }
  if (hasFiredForStart(alert) || (fireAt <= now && !isEventAhead(event, context))) {
    return null;
  }
  const movedAlarm = rescheduleAlarm(
    { ...followedAlarm, timeZone },
    { fireAt, systemAlarmId: createId(), now },
  );
  return fireAt > now ? movedAlarm : { ...movedAlarm, state: 'missed' };
}

/** Retention counts from `sourceStartAt`, so a cancelled record follows its postponed event. */
export function followPostponement(cancelledRecord, event) {
  const isPostponed = Date.parse(event.startDate) > Date.parse(cancelledRecord.sourceStartAt);
  return isPostponed ? { ...cancelledRecord, sourceStartAt: event.startDate } : cancelledRecord;
}
