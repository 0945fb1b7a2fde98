import { toIsoString } from '../../utils/zonedTime';
import { createRecord } from '../storage/schema';
import { applyTransition } from './transitions';

export const MANUAL_SOURCE_FIELDS = {
  source: 'manual',
  sourceId: null,
  sourceCalendarId: null,
  sourceStartAt: null,
  sourceAlertOffsetMin: null,
};

/** `fields` holds at least `id`, `systemAlarmId`, `title`, `fireAt` (ISO) and `timeZone`. */
export function createAlarm({ now, ...fields }) {
  const createdAt = toIsoString(now);
  return createRecord('alarm', { createdAt, updatedAt: createdAt, ...fields });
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

/** True for the hidden record that Delete or Detach leaves so that sync does not recreate it. */
export function isCancelled(alarm) {
  return alarm.state === 'cancelled';
}

export function isUnfired(alarm) {
  return alarm.state === 'scheduled' && alarm.snoozeCount === 0;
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

/** Keeps the first alarm of each duplicate key. */
export function removeDuplicates(alarms) {
  const keys = new Set();
  return alarms.filter(alarm => {
    const key = getDuplicateKey(alarm);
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
