import { DAY_MS } from '../../constants/time';
import { isUnrecordedSnooze } from '../alarms/responses';
import {
  compareByFireTime,
  getFireTime,
  isFinished,
  isSynced,
  removeDuplicates,
} from '../alarms/record';
import { isTimedOut } from '../alarms/timeout';

const isSetByUser = alarm => !isSynced(alarm) || alarm.isCustomized;

/** Among duplicates, prefers one with its own sound, then the user's, then one that is registered. */
function findDistinctFutureAlarms(alarms, pendingIds, now) {
  const getRank = alarm =>
    (alarm.soundId ? 0 : 4) +
    (isSetByUser(alarm) ? 0 : 2) +
    (pendingIds.has(alarm.systemAlarmId) ? 0 : 1);
  const futureAlarms = alarms
    .filter(alarm => alarm.state === 'scheduled' && getFireTime(alarm) > now)
    .sort((first, second) =>
      first.fireAt === second.fireAt && getRank(first) !== getRank(second)
        ? getRank(first) - getRank(second)
        : compareByFireTime(first, second),
    );
  return removeDuplicates(futureAlarms);
}

/** Lower is first: the next 24 hours, then what the user set or edited, then the rest. */
function getPriority(alarm, now) {
  if (getFireTime(alarm) <= now + DAY_MS) {
    return 0;
  }
  return isSetByUser(alarm) ? 1 : 2;
}

/** Returns the time up to which every one of `futureAlarms` is registered, or null if all are. */
function getRegisteredUntil(futureAlarms, selectedIds) {
  const gapIndex = futureAlarms.findIndex(alarm => !selectedIds.has(alarm.systemAlarmId));
  return gapIndex < 0 ? null : getFireTime(futureAlarms[Math.max(gapIndex - 1, 0)]);
}

/**
 * True if `trigger` belongs to an alarm that has fired, or is about to, and has no stored response.
 * A delivered trigger also counts after its timeout, so that its notification stays displayed, unless
 * `ringsUntilSilenced` is true.
 */
function isUnansweredTrigger(trigger, alarm, { now, ringsUntilSilenced }) {
  if (isUnrecordedSnooze(trigger, alarm)) {
    return trigger.previousFireAt <= now;
  }
  if (alarm?.systemAlarmId !== trigger.id || isFinished(alarm)) {
    return false;
  }
  const hasTimedOut = isTimedOut(trigger.fireAt, now);
  return trigger.isDelivered
    ? !(hasTimedOut && ringsUntilSilenced)
    : trigger.fireAt <= now && !hasTimedOut;
}

/**
 * Returns the `operations` that make the system hold the distinct alarms that fit `triggerLimit`,
 * in execution order, with `registeredUntil` and the `omittedSnoozeIds`. An operation is
 * `{ type: 'silence' | 'cancel', alarmId, triggerId }` or `{ type: 'register', alarmId, alarm }`.
 * `isRegistrationCurrent(alarm)` tells whether a listed trigger has the alarm's current content.
 */
export function planTriggers({
  alarmsById,
  triggers,
  unreadableAlarmIds,
  triggerLimit,
  ringsUntilSilenced,
  isRegistrationCurrent,
  now,
}) {
  const isProtected = trigger =>
    unreadableAlarmIds.includes(trigger.alarmId) ||
    isUnansweredTrigger(trigger, alarmsById[trigger.alarmId], { now, ringsUntilSilenced });
  const createRemoval = (type, { id, alarmId }) => ({ type, alarmId, triggerId: id });

  const pendingTriggers = triggers.filter(trigger => !trigger.isDelivered);
  const deliveredTriggers = triggers.filter(trigger => trigger.isDelivered);
  const pendingIds = new Set(pendingTriggers.map(trigger => trigger.id));
  const deliveredIds = new Set(deliveredTriggers.map(trigger => trigger.id));

  const futureAlarms = findDistinctFutureAlarms(Object.values(alarmsById), pendingIds, now).filter(
    alarm => !deliveredIds.has(alarm.systemAlarmId),
  );
  const availableCount = Math.max(0, triggerLimit - pendingTriggers.filter(isProtected).length);
  const selectedAlarms = [...futureAlarms]
    .sort((first, second) => getPriority(first, now) - getPriority(second, now))
    .slice(0, availableCount);
  const selectedIds = new Set(selectedAlarms.map(alarm => alarm.systemAlarmId));

  const registrations = selectedAlarms
    .filter(alarm => !pendingIds.has(alarm.systemAlarmId) || !isRegistrationCurrent(alarm))
    .map(alarm => ({ type: 'register', alarmId: alarm.id, alarm }));
  const cancellations = pendingTriggers
    .filter(trigger => !selectedIds.has(trigger.id) && !isProtected(trigger))
    .map(trigger => createRemoval('cancel', trigger));
  const silenceOperations = deliveredTriggers
    .filter(trigger => !isProtected(trigger))
    .map(trigger => createRemoval('silence', trigger));

  // A replaced trigger is cancelled after its replacement is registered, unless `triggerLimit`
  // would be exceeded.
  const addedCount = selectedAlarms.filter(alarm => !pendingIds.has(alarm.systemAlarmId)).length;
  const overflowCount = Math.max(0, pendingTriggers.length + addedCount - triggerLimit);
  return {
    operations: [
      ...silenceOperations,
      ...cancellations.slice(0, overflowCount),
      ...registrations,
      ...cancellations.slice(overflowCount),
    ],
    omittedSnoozeIds: futureAlarms
      .filter(alarm => alarm.snoozeCount > 0 && !selectedIds.has(alarm.systemAlarmId))
      .map(alarm => alarm.id),
    registeredUntil: getRegisteredUntil(futureAlarms, selectedIds),
  };
}
