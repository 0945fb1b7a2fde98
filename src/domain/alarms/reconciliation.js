import { RETENTION_MS } from '../../constants/limits';
import { toIsoString } from '../../utils/zonedTime';
import { findDuplicates, getFireTime, isFinished, isSynced } from './record';
import { isEarlyDelivery, replaceTrigger } from './responses';
import { getTimeoutTime, isTimedOut } from './timeout';
import { applyTransition } from './transitions';

/** Returns the time at which the clock next changes the state of `alarm`, or Infinity. */
export function getNextTransitionTime(alarm, isPermitted) {
  if (alarm.state === 'alerting') {
    return getTimeoutTime(getFireTime(alarm));
  }
  return alarm.state === 'scheduled' && isPermitted ? getFireTime(alarm) : Infinity;
}

function fireAlarm(alarm, now) {
  return applyTransition(alarm, 'fire', now, { alertedAt: toIsoString(now) });
}

/** True if a clock that was wrongly set forward skipped `alarm`, and the clock is now corrected. */
function isSkippedByClock(alarm, now) {
  return alarm.state === 'missed' && alarm.alertedAt === null && now < getFireTime(alarm);
}

function applyClock(alarm, context) {
  const { now, isPermitted } = context;
  const fireAt = getFireTime(alarm);
  if (isSkippedByClock(alarm, now)) {
    return replaceTrigger(alarm, context);
  }
  if (now < getNextTransitionTime(alarm, isPermitted)) {
    return alarm;
  }
  return isTimedOut(fireAt, now) ? applyTransition(alarm, 'timeout', now) : fireAlarm(alarm, now);
}

/** Handles an alert that shows before its fire time. Later ones follow from the clock. */
function applyDelivery(alarmsById, trigger, context) {
  const { now, isPermitted } = context;
  const alarm = alarmsById.get(trigger.alarmId);
  // The alert of an alarm that has fired is ahead of its time only because the clock was set back.
  const isNewAlert = alarm?.systemAlarmId === trigger.id && alarm.state === 'scheduled';
  if (!isPermitted || !isNewAlert || now >= trigger.fireAt) {
    return [];
  }
  if (isEarlyDelivery(alarm, now)) {
    return [replaceTrigger(alarm, context)];
  }
  return findDuplicates([...alarmsById.values()], alarm).map(other => fireAlarm(other, now));
}

function isExpired(alarm, cutoffTime) {
  const canExpire = isFinished(alarm) || (isSynced(alarm) && alarm.state === 'missed');
  return canExpire && alarm.fireAt < cutoffTime && (alarm.sourceStartAt ?? '') < cutoffTime;
}

/**
 * Brings `alarms` up to date with the system's `triggers` and the clock, and purges old ones.
 * `context` is `{ now, isPermitted, createId }`.
 */
export function planReconciliation(alarms, triggers, context) {
  const activeAlarms = alarms.filter(
    alarm => !isFinished(alarm) || isSkippedByClock(alarm, context.now),
  );
  const alarmsById = new Map(activeAlarms.map(alarm => [alarm.id, alarm]));
  const replaceAlarms = nextAlarms => nextAlarms.forEach(alarm => alarmsById.set(alarm.id, alarm));

  for (const trigger of triggers.filter(({ isDelivered }) => isDelivered)) {
    replaceAlarms(applyDelivery(alarmsById, trigger, context));
  }
  replaceAlarms([...alarmsById.values()].map(alarm => applyClock(alarm, context)));

  const cutoffTime = toIsoString(context.now - RETENTION_MS);
  const changedAlarms = [...alarmsById.values()].filter(
    (alarm, index) => alarm !== activeAlarms[index],
  );
  return {
    upserts: changedAlarms.filter(alarm => !isExpired(alarm, cutoffTime)),
    removedIds: [...alarms, ...changedAlarms]
      .filter(alarm => isExpired(alarm, cutoffTime))
      .map(alarm => alarm.id),
  };
}
