import { RETENTION_MS } from '../../constants/limits';
import { toIsoString } from '../../utils/zonedTime';
import { findDuplicates, getFireTime, isFinished, rescheduleAlarm } from './record';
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

function applyClock(alarm, { now, isPermitted, createId }) {
  const fireAt = getFireTime(alarm);
  if (alarm.state === 'missed' && alarm.alertedAt === null && now < fireAt) {
    // A clock that was wrongly set forward skipped this alarm, and the clock is now corrected.
    const { snoozeCount } = alarm;
    return rescheduleAlarm(alarm, { fireAt, systemAlarmId: createId(), snoozeCount, now });
  }
  if (now < getNextTransitionTime(alarm, isPermitted)) {
    return alarm;
  }
  return isTimedOut(fireAt, now) ? applyTransition(alarm, 'timeout', now) : fireAlarm(alarm, now);
}

/** An alert that is showing has fired, even if the clock was set back after its delivery. */
function applyDelivery(alarmsById, trigger, { now, isPermitted }) {
  const alarm = alarmsById.get(trigger.alarmId);
  if (!isPermitted || alarm?.systemAlarmId !== trigger.id || now >= trigger.fireAt) {
    return [];
  }
  return findDuplicates([...alarmsById.values()], alarm).map(other => fireAlarm(other, now));
}

function isExpired(alarm, cutoffTime) {
  return alarm.fireAt < cutoffTime && (alarm.sourceStartAt ?? '') < cutoffTime && isFinished(alarm);
}

/**
 * Brings `alarms` up to date with the system's `triggers` and the clock, and purges old ones.
 * `context` is `{ now, isPermitted, createId }`.
 */
export function planReconciliation(alarms, triggers, context) {
  const activeAlarms = alarms.filter(alarm => !isFinished(alarm));
  const alarmsById = new Map(activeAlarms.map(alarm => [alarm.id, alarm]));
  const update = nextAlarms => nextAlarms.forEach(alarm => alarmsById.set(alarm.id, alarm));

  for (const trigger of triggers.filter(({ isDelivered }) => isDelivered)) {
    update(applyDelivery(alarmsById, trigger, context));
  }
  update([...alarmsById.values()].map(alarm => applyClock(alarm, context)));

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
