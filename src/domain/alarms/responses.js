// How a press on Stop, Open or Snooze changes the stored alarms. Each function returns the changed
// alarms, and none when the press is a duplicate or belongs to an earlier fire time.
import { SNOOZE_MINUTES } from '../../constants/limits';
import { MINUTE_MS } from '../../constants/time';
import { findDuplicates, getFireTime, isFinished, rescheduleAlarm } from './record';
import { applyTransition } from './transitions';

export function getSnoozeTime(pressedAt) {
  return pressedAt + SNOOZE_MINUTES * MINUTE_MS;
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

function findRingingGroup(alarmsById, alarm, now) {
  return findDuplicates([...alarmsById.values()], alarm)
    .filter(duplicate => !isFinished(duplicate))
    .map(duplicate => applyTransition(duplicate, 'fire', now));
}

function snoozeGroup(alarmsById, pressedAlarm, nextTrigger, { now, createId }) {
  return findRingingGroup(alarmsById, pressedAlarm, now).map(alarm =>
    rescheduleAlarm(applyTransition(alarm, 'snooze', now), {
      fireAt: nextTrigger.fireAt,
      systemAlarmId: alarm.id === pressedAlarm.id ? nextTrigger.id : createId(),
      snoozeCount: alarm.snoozeCount + 1,
      now,
    }),
  );
}

/** Records a snooze whose trigger was registered but whose write never happened. */
export function recoverSnooze(alarmsById, trigger, context) {
  const alarm = alarmsById.get(trigger.alarmId);
  return isUnrecordedSnooze(trigger, alarm) ? snoozeGroup(alarmsById, alarm, trigger, context) : [];
}

function isActionCurrent({ trigger, pressedAt }, alarm) {
  if (alarm === undefined || isFinished(alarm) || getFireTime(alarm) !== trigger.fireAt) {
    return false;
  }
  // A press on the alarm's own trigger counts even if JavaScript did not see it fire. One on a
  // replaced trigger with the same time counts only if it was made while the alarm was due.
  const wasDue = alarm.state !== 'scheduled' && pressedAt >= trigger.fireAt;
  return alarm.systemAlarmId === trigger.id || wasDue;
}

export function applyAction(alarmsById, action, context) {
  const alarm = alarmsById.get(action.trigger.alarmId);
  if (!isActionCurrent(action, alarm)) {
    return [];
  }
  if (action.kind === 'snooze') {
    const nextTrigger = action.nextTrigger ?? {
      id: context.createId(),
      fireAt: getSnoozeTime(action.pressedAt),
    };
    return snoozeGroup(alarmsById, alarm, nextTrigger, context);
  }
  return findRingingGroup(alarmsById, alarm, context.now).map(duplicate =>
    applyTransition(duplicate, action.kind, context.now),
  );
}
