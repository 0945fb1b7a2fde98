// What a change of its event does to a snoozed alarm.
import { getFireTime, isMuted, isPending, isSnoozed, isSynced } from '../alarms/record';
import { canRingAtStart, replaceTrigger } from '../alarms/responses';
import { applyTransition } from '../alarms/transitions';
import { isManual } from './record';
import { getTimings, shouldMute } from './ringRules';

/** The snooze of a synced event that is gone is muted, so that it survives one empty read. */
function updateMuting(event, alarm, context) {
  if (isSynced(event) && event.isMissing) {
    return applyTransition(alarm, 'mute', context.now);
  }
  return isMuted(alarm) && getFireTime(alarm) > context.now
    ? replaceTrigger(alarm, context)
    : alarm;
}

/** True for a "Ring at start" snooze until a start that `event` no longer has. */
const isForPreviousStart = (event, alarm) =>
  isSnoozed(alarm) &&
  alarm.fireAt === alarm.sourceStartAt &&
  alarm.sourceStartAt !== event.startAt &&
  !isManual(event);

/** True if the move from `previousStartAt` gives `event` a new alarm, or has given it one. */
function hasAlarmFromMove(event, previousStartAt, alarms, context) {
  const isAhead = (startAt, timing) =>
    context.resolveTiming({ ...event, startAt }, timing) > context.now;
  return (
    alarms.some(alarm => isPending(alarm) && alarm.sourceStartAt === event.startAt) ||
    getTimings(event, context).some(
      timing => isAhead(event.startAt, timing) && !isAhead(previousStartAt, timing),
    )
  );
}

/**
 * Returns a snooze until the new start, or else an unfired alarm, which follows the move like any
 * other. It has a new id, so that the trigger of `alarm` cannot be recovered as its snooze.
 */
function replaceSnooze(event, alarm, alarms, context) {
  const { now, createId } = context;
  const { startAt } = event;
  const canMove =
    canRingAtStart({ sourceStartAt: startAt }, now) &&
    !shouldMute(event, { timing: 0, fireAt: Date.parse(startAt) }, context) &&
    !hasAlarmFromMove(event, alarm.sourceStartAt, alarms, context);
  const fields = canMove ? { fireAt: startAt, sourceStartAt: startAt } : { snoozeCount: 0 };
  return replaceTrigger({ ...alarm, ...fields, id: createId() }, context);
}

/** Returns the `alarms` of `event`, with its snoozes muted, resumed or replaced. */
export function updateSnoozes(event, alarms, context) {
  return alarms
    .map(alarm => (alarm.snoozeCount > 0 ? updateMuting(event, alarm, context) : alarm))
    .map(alarm =>
      isForPreviousStart(event, alarm) ? replaceSnooze(event, alarm, alarms, context) : alarm,
    );
}
