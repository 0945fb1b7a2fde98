// How Stop, Open and Snooze change the stored alarms. A plan is `{ upserts, removedIds }`.
import { SNOOZE_MINUTES } from '../../constants/limits';
import { MINUTE_MS } from '../../constants/time';
import { findDuplicates, getFireTime, isFinished, rescheduleAlarm } from './record';
import { applyTransition } from './transitions';

export function getSnoozeTime(pressedAt) {
  return pressedAt + SNOOZE_MINUTES * MINUTE_MS;
}

/** False if `action` repeats an applied one or belongs to an earlier fire time of `alarm`. */
export function isActionCurrent({ trigger, pressedAt }, alarm) {
  if (alarm === undefined || isFinished(alarm) || getFireTime(alarm) !== trigger.fireAt) {
    return false;
  }
  // A press on the alarm's own trigger counts even if JavaScript did not see it fire. One on a
  // replaced trigger with the same time counts only if it was made while the alarm was due.
  const wasDue = alarm.state !== 'scheduled' && pressedAt >= trigger.fireAt;
  return alarm.systemAlarmId === trigger.id || wasDue;
}

/** Returns `alarm` and its duplicates after `event`. A press proves that they have fired. */
function applyToDuplicates(alarms, alarm, event, now) {
  return findDuplicates(alarms, alarm)
    .filter(duplicate => !isFinished(duplicate))
    .map(duplicate => applyTransition(applyTransition(duplicate, 'fire', now), event, now));
}

export function planStop(alarms, alarm, { now }) {
  return { upserts: applyToDuplicates(alarms, alarm, 'stop', now), removedIds: [] };
}

export function planOpen(alarms, alarm, { now }) {
  return { upserts: applyToDuplicates(alarms, alarm, 'open', now), removedIds: [] };
}

/** `nextTrigger` is the `{ id, fireAt }` with which `alarm` rings again. */
export function planSnooze(alarms, alarm, nextTrigger, { now, createId }) {
  const upserts = applyToDuplicates(alarms, alarm, 'snooze', now).map(duplicate =>
    rescheduleAlarm(duplicate, {
      fireAt: nextTrigger.fireAt,
      systemAlarmId: duplicate.id === alarm.id ? nextTrigger.id : createId(),
      snoozeCount: duplicate.snoozeCount + 1,
      now,
    }),
  );
  return { upserts, removedIds: [] };
}

/** True if `trigger` was registered for a snooze that `alarm` does not record yet. */
export function isUnrecordedSnooze(trigger, alarm) {
  return (
    alarm !== undefined &&
    !isFinished(alarm) &&
    alarm.systemAlarmId !== trigger.id &&
    getFireTime(alarm) === trigger.previousFireAt
  );
}

/** Records each snooze among `triggers` whose write never happened. */
export function planSnoozeRecovery(alarms, triggers, context) {
  const alarmsById = new Map(alarms.map(alarm => [alarm.id, alarm]));
  for (const trigger of triggers) {
    const alarm = alarmsById.get(trigger.alarmId);
    if (isUnrecordedSnooze(trigger, alarm)) {
      const { upserts } = planSnooze([...alarmsById.values()], alarm, trigger, context);
      upserts.forEach(snoozedAlarm => alarmsById.set(snoozedAlarm.id, snoozedAlarm));
    }
  }
  const upserts = [...alarmsById.values()].filter((alarm, index) => alarm !== alarms[index]);
  return { upserts, removedIds: [] };
}
