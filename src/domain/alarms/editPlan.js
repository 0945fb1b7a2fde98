// Plans for the user's edits. A plan is `{ upserts, removedIds }`.
import { TEST_ALARM_DELAY_MS } from '../../constants/limits';
import { toIsoString } from '../../utils/zonedTime';
import { findIdsToEvict } from './capacity';
import {
  createAlarm,
  findDuplicates,
  getFireTime,
  isAwaitingResponse,
  isCancelled,
  isSynced,
  isUnfired,
  MANUAL_SOURCE_FIELDS,
  rescheduleAlarm,
} from './record';
import { applyTransition } from './transitions';

const CONTENT_FIELDS = ['title', 'link', 'notes'];

/** The hidden record that keeps sync from recreating `alarm`. */
function createCancelledRecord(alarm, id, now) {
  return applyTransition(alarm, 'cancel', now, {
    id,
    systemAlarmId: null,
    link: null,
    notes: null,
    soundId: null,
  });
}

function planCreation({ id, values, isDetached, now, createId }) {
  // Only sync creates synced alarms. Here sync removed the alarm while the Editor was open.
  const isManual = isDetached || isSynced(values);
  const sourceFields = isManual ? MANUAL_SOURCE_FIELDS : {};
  return [createAlarm({ ...values, ...sourceFields, id, systemAlarmId: createId(), now })];
}

function planUpdate(storedAlarm, { values, changedFields, isDetached, now, createId }) {
  const isTimeChanged = changedFields.includes('fireAt') && values.fireAt !== storedAlarm.fireAt;
  const isContentChanged = CONTENT_FIELDS.some(field => changedFields.includes(field));
  const becomesManual =
    isDetached || (isSynced(storedAlarm) && isTimeChanged && !isUnfired(storedAlarm));

  const editedAlarm = {
    ...storedAlarm,
    ...Object.fromEntries(changedFields.map(field => [field, values[field]])),
    ...(becomesManual ? MANUAL_SOURCE_FIELDS : {}),
    userEdited: storedAlarm.userEdited || isTimeChanged,
    contentEdited: storedAlarm.contentEdited || isContentChanged,
    updatedAt: toIsoString(now),
  };
  if (isSynced(editedAlarm)) {
    // The offset is part of the key by which sync recognises the alarm.
    editedAlarm.sourceAlertOffsetMin = storedAlarm.sourceAlertOffsetMin;
  }
  const fireAt = Date.parse(values.fireAt);
  const alarm = isTimeChanged
    ? rescheduleAlarm(editedAlarm, { fireAt, systemAlarmId: createId(), now })
    : editedAlarm;

  return isSynced(storedAlarm) && becomesManual
    ? [createCancelledRecord(storedAlarm, createId(), now), alarm]
    : [alarm];
}

/**
 * `edit` is `{ id, values, changedFields, isDetached, now, createId }`. Returns null when the
 * alarm would exceed the capacity and no other alarm is evictable.
 */
export function planSave(alarms, edit) {
  const storedAlarm = alarms.find(alarm => alarm.id === edit.id && !isCancelled(alarm));
  const upserts = storedAlarm ? planUpdate(storedAlarm, edit) : planCreation(edit);
  const isNewlyScheduled =
    storedAlarm?.state !== 'scheduled' && upserts.some(alarm => alarm.state === 'scheduled');
  const removedIds = isNewlyScheduled ? findIdsToEvict(alarms) : [];
  return removedIds && { upserts, removedIds };
}

export function planDeletion(alarm, now) {
  return isSynced(alarm)
    ? { upserts: [createCancelledRecord(alarm, alarm.id, now)], removedIds: [] }
    : { upserts: [], removedIds: [alarm.id] };
}

export function planDismissal(alarm, now, alarms) {
  const upserts = findDuplicates(alarms, alarm)
    .filter(isAwaitingResponse)
    .map(duplicate =>
      applyTransition(duplicate, 'dismiss', now, { dismissedAt: toIsoString(now) }),
    );
  return { upserts, removedIds: [] };
}

/** The Editor allows no lead time this short, and an edit makes the alarm the user's own. */
function isTestAlarm(alarm, title) {
  const leadTime = getFireTime(alarm) - Date.parse(alarm.createdAt);
  return alarm.title === title && leadTime === TEST_ALARM_DELAY_MS && !alarm.contentEdited;
}

/** Replaces the previous test alarm. It ignores the capacity, so it displaces no real alarm. */
export function planTestAlarm(alarms, fields) {
  const fireAt = toIsoString(fields.now + TEST_ALARM_DELAY_MS);
  return {
    upserts: [createAlarm({ ...fields, fireAt })],
    removedIds: alarms.filter(alarm => isTestAlarm(alarm, fields.title)).map(alarm => alarm.id),
  };
}
