// Derives the alarms of one event from its record. Every edit and every sync goes through here.
import { toIsoString } from '../../utils/zonedTime';
import {
  createAlarm,
  getFireTime,
  isCancelled,
  isMuted,
  isPending,
  rescheduleAlarm,
} from '../alarms/record';
import { applyTransition } from '../alarms/transitions';
import { getEventContent, hasEditedContent, isAllDay, isCustomized, isManual } from './record';
import { shouldMute } from './ringRules';
import { updateSnoozes } from './snoozes';
import { listTargets } from './targets';
import { isFixedTiming } from './timings';

/** The fields that all alarms of `event` share, whatever their state. */
function getSharedFields(event) {
  return {
    ...getEventContent(event),
    eventId: event.id,
    soundId: event.soundId,
    source: event.source,
    sourceId: event.sourceId,
    sourceCalendarId: event.calendarId,
    contentEdited: hasEditedContent(event),
    isCustomized: isCustomized(event),
  };
}

function getTimingFields(event, timing, context) {
  return {
    timing,
    timeZone: isAllDay(event) ? context.timeZone : event.timeZone,
    sourceStartAt: event.startAt,
    sourceAlertOffsetMin: typeof timing === 'number' && !isManual(event) ? timing : null,
    userEdited: isFixedTiming(timing),
  };
}

/** Returns `alarm` itself when it has these values already. */
function updateFields(alarm, fields, now) {
  const isCurrent = Object.keys(fields).every(field => alarm[field] === fields[field]);
  return isCurrent ? alarm : { ...alarm, ...fields, updatedAt: toIsoString(now) };
}

/** Moves the pending `alarm` to `target`, or creates one when `alarm` is undefined. */
function applyTarget(event, target, alarm, context) {
  const { now, createId } = context;
  const { timing, fireAt } = target;
  const fields = { ...getSharedFields(event), ...getTimingFields(event, timing, context) };
  const isMutedTarget = shouldMute(event, target, context);
  if (alarm && getFireTime(alarm) === fireAt && isMuted(alarm) === isMutedTarget) {
    return updateFields(alarm, fields, now);
  }
  const systemAlarmId = createId();
  const scheduledAlarm = alarm
    ? rescheduleAlarm({ ...alarm, ...fields }, { fireAt, systemAlarmId, now })
    : createAlarm({ ...fields, id: createId(), systemAlarmId, fireAt: toIsoString(fireAt), now });
  return isMutedTarget ? applyTransition(scheduledAlarm, 'mute', now) : scheduledAlarm;
}

/** A corrected clock can schedule a second alarm of one timing, for an earlier start. */
function findOwnAlarm({ timing, fireAt }, pendingAlarms) {
  const alarms = pendingAlarms.filter(alarm => alarm.timing === timing);
  return alarms.find(alarm => getFireTime(alarm) === fireAt) ?? alarms[0];
}

/** A target keeps the alarm of its timing, or else takes over one whose timing is gone. */
function derivePendingAlarms(event, alarms, context) {
  const targets = listTargets(event, alarms, context);
  const pendingAlarms = alarms.filter(isPending);
  const ownAlarms = targets.map(target => findOwnAlarm(target, pendingAlarms));
  const spareAlarms = pendingAlarms.filter(alarm => !ownAlarms.includes(alarm));
  return targets.map((target, index) =>
    applyTarget(event, target, ownAlarms[index] ?? spareAlarms.shift(), context),
  );
}

function deriveFiredAlarm(event, alarm, { now }) {
  return isCancelled(alarm) ? alarm : updateFields(alarm, getSharedFields(event), now);
}

/**
 * Returns the alarms that `event` should have, given the `previousAlarms` that it has. An alarm
 * that needs no change is returned as the same object.
 */
export function deriveAlarms(event, previousAlarms, context) {
  const alarms = updateSnoozes(event, previousAlarms, context);
  const firedAlarms = alarms.filter(alarm => !isPending(alarm));
  return [
    ...firedAlarms.map(alarm => deriveFiredAlarm(event, alarm, context)),
    ...derivePendingAlarms(event, alarms, context),
  ];
}
