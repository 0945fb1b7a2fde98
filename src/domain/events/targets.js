// When an event should ring. A target is `{ timing, fireAt }`, with `fireAt` as a timestamp.
import { CALENDAR_WINDOW_DAYS } from '../../constants/limits';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { getFireTime, isCancelled, isPending, isSynced, isUnfired } from '../alarms/record';
import { getCopyKey } from './identity';
import { getEventContent, isAllDay, isManual } from './record';
import { getTimings, isSilenced, shouldMute } from './ringRules';
import { isFixedTiming } from './timings';

export const getWindowEnd = windowStart => windowStart + CALENDAR_WINDOW_DAYS * DAY_MS;

const getEarliestTime = (event, context) => (isSynced(event) ? context.syncedAfter : context.now);

/** The user set a fixed time to ring then, so the pause does not apply to it. */
export const getEarliestTimeOfTiming = (event, timing, context) =>
  isFixedTiming(timing) ? context.now : getEarliestTime(event, context);

const isForCurrentStart = (alarm, event) =>
  alarm.sourceStartAt === event.startAt || isFixedTiming(alarm.timing);

/** Deleting the row of an alarm that a wrong clock skipped does not keep it from ringing. */
export const hasFired = alarm =>
  !isPending(alarm) && !(isCancelled(alarm) && alarm.alertedAt === null);

function findTarget(event, timing, alarms, context) {
  const ownAlarms = alarms.filter(alarm => alarm.timing === timing);
  if (ownAlarms.some(alarm => hasFired(alarm) && isForCurrentStart(alarm, event))) {
    return null;
  }
  const pendingAlarms = ownAlarms.filter(isPending);
  const earliestTime = getEarliestTimeOfTiming(event, timing, context);
  const fireAt = context.resolveTiming(event, timing);
  if (fireAt > earliestTime) {
    const isWindowed = event.chosenTimings === null && pendingAlarms.length === 0;
    return isWindowed && fireAt > getWindowEnd(earliestTime) ? null : { timing, fireAt };
  }
  // The timing has passed. A late alarm that stands in for it stays, and so does an overdue one.
  const lateAlarm = pendingAlarms.find(
    alarm =>
      isForCurrentStart(alarm, event) &&
      (getFireTime(alarm) > earliestTime ||
        (isUnfired(alarm) && getFireTime(alarm) <= context.now)),
  );
  return lateAlarm ? { timing, fireAt: getFireTime(lateAlarm) } : null;
}

/** An alarm of a copy counts. One for another start does not, so a postponed event rings again. */
function hasRungForStart(event, alarms, { allAlarms, now }) {
  const hasRung = alarm => hasFired(alarm) || (isCancelled(alarm) && getFireTime(alarm) <= now);
  const copyKey = getCopyKey(event.startAt, getEventContent(event));
  const isOfCopy = alarm =>
    alarm.sourceStartAt === event.startAt && getCopyKey(alarm.sourceStartAt, alarm) === copyKey;
  return (
    alarms.some(alarm => hasRung(alarm) && alarm.sourceStartAt === event.startAt) ||
    allAlarms.some(alarm => hasRung(alarm) && isOfCopy(alarm))
  );
}

/**
 * The one alarm of an event whose timings have all passed unrung. The event must be timed and still
 * ahead, unless a move overtook an alarm that the user added: that one takes the start.
 */
function findLateTarget(event, timings, alarms, context) {
  const startTime = context.resolveTiming(event, 0);
  const earliestTime = getEarliestTime(event, context);
  const timing = timings.find(candidate => !isFixedTiming(candidate)) ?? timings[0];
  const isOvertaken = alarms.some(alarm => isUnfired(alarm) && !isForCurrentStart(alarm, event));
  const isTimedAndAhead = !isAllDay(event) && startTime > earliestTime;
  if (
    timing === undefined ||
    isManual(event) ||
    !(isTimedAndAhead || (isOvertaken && !isSynced(event))) ||
    timings.some(candidate => context.resolveTiming(event, candidate) > earliestTime) ||
    hasRungForStart(event, alarms, context)
  ) {
    return null;
  }
  if (!isTimedAndAhead) {
    return { timing, fireAt: startTime };
  }
  const immediateTarget = { timing, fireAt: context.now };
  if (isOvertaken && earliestTime === context.now && !shouldMute(event, immediateTarget, context)) {
    return immediateTarget;
  }
  if (alarms.some(alarm => !isPending(alarm) && alarm.sourceStartAt > event.startAt)) {
    return null;
  }
  return { timing, fireAt: [startTime - MINUTE_MS, startTime].find(time => time > earliestTime) };
}

/** `alarms` are those of `event`, and `context.allAlarms` those of all events. */
export function listTargets(event, alarms, context) {
  const timings = isSilenced(event, context) ? [] : getTimings(event, context);
  const targets = timings.map(timing => findTarget(event, timing, alarms, context)).filter(Boolean);
  return targets.length > 0
    ? targets
    : [findLateTarget(event, timings, alarms, context)].filter(Boolean);
}
