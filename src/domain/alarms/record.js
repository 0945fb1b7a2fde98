import { toIsoString } from '../../utils/zonedTime';
import { createRecord } from '../storage/schema';
import { applyTransition } from './transitions';

function inferTiming(alarm) {
  const { fireAt, sourceStartAt, sourceAlertOffsetMin: offset } = alarm;
  if (sourceStartAt === null || (offset === null && fireAt === sourceStartAt)) {
    return 0;
  }
  return offset === null || (isSynced(alarm) && alarm.userEdited) ? fireAt : offset;
}

/** Returns the fields that tie `alarm` to its event, inferred from its format 1 fields. */
export function inferEventFields(alarm) {
  const { id, sourceId, sourceCalendarId, userEdited, contentEdited, soundId } = alarm;
  return {
    eventId: sourceId === null ? id : `${sourceCalendarId ?? alarm.source}/${sourceId}`,
    timing: inferTiming(alarm),
    sourceStartAt: alarm.sourceStartAt ?? alarm.fireAt,
    isCustomized: !isSynced(alarm) || userEdited || contentEdited || soundId !== null,
  };
}

/** `fields` holds at least `id`, `systemAlarmId`, `title`, `fireAt` (ISO) and `timeZone`. */
export function createAlarm({ now, ...fields }) {
  const createdAt = toIsoString(now);
  const alarm = createRecord('alarm', { createdAt, updatedAt: createdAt, ...fields });
  return alarm.eventId ? alarm : { ...alarm, ...inferEventFields(alarm) };
}

export function rescheduleAlarm(alarm, { fireAt, systemAlarmId, now, snoozeCount = 0 }) {
  return applyTransition(alarm, 'reschedule', now, {
    fireAt: toIsoString(fireAt),
    systemAlarmId,
    snoozeCount,
    alertedAt: null,
    dismissedAt: null,
  });
}

export function getFireTime(alarm) {
  return Date.parse(alarm.fireAt);
}

export function isSynced(alarm) {
  return alarm.source === 'calendarSync';
}

/** True for an edited synced alarm, and for an import, which can be edited before its first Save. */
export function hasUserContent(alarm) {
  return alarm.source !== 'manual' && (alarm.contentEdited || !isSynced(alarm));
}

/** True for the hidden record that the deletion of a fired alarm leaves. */
export function isCancelled(alarm) {
  return alarm.state === 'cancelled';
}

export function isSnoozed(alarm) {
  return alarm.state === 'scheduled' && alarm.snoozeCount > 0;
}

export function isUnfired(alarm) {
  return alarm.state === 'scheduled' && alarm.snoozeCount === 0;
}

/** True for an alarm that a rule keeps silent. It has no trigger. */
export function isMuted(alarm) {
  return alarm.state === 'muted';
}

/** True for an alarm that has not fired, whether it is scheduled or muted. */
export function isPending(alarm) {
  return (alarm.state === 'scheduled' || isMuted(alarm)) && alarm.snoozeCount === 0;
}

/** True from the fire time until the user stops, opens, snoozes or dismisses the alarm. */
export function isAwaitingResponse(alarm) {
  return alarm.state === 'alerting' || (alarm.state === 'missed' && alarm.dismissedAt === null);
}

export function isFinished(alarm) {
  return alarm.state !== 'scheduled' && !isAwaitingResponse(alarm);
}

/** Alarms with equal keys fire once, and an action on one of them applies to all. */
function getDuplicateKey(alarm) {
  return JSON.stringify([alarm.fireAt, alarm.title, alarm.link]);
}

export function findDuplicates(alarms, alarm) {
  const key = getDuplicateKey(alarm);
  return alarms.filter(other => other.fireAt === alarm.fireAt && getDuplicateKey(other) === key);
}

/** Keeps the first alarm of each key. */
export function removeDuplicates(alarms, getKey = getDuplicateKey) {
  const keys = new Set();
  return alarms.filter(alarm => {
    const key = getKey(alarm);
    const isFirst = !keys.has(key);
    keys.add(key);
    return isFirst;
  });
}

/** Orders by `fireAt`, then by `id`. Stored times share one ISO format, so they compare as text. */
export function compareByFireTime(first, second) {
  if (first.fireAt === second.fireAt) {
    return first.id < second.id ? -1 : 1;
  }
  return first.fireAt < second.fireAt ? -1 : 1;
}
