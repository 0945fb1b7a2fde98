// Plans for the user's edits. A plan is `{ upserts, removedIds }`.
import { TEST_ALARM_DELAY_MS } from '../../constants/limits';
import { toIsoString } from '../../utils/zonedTime';
import { createAlertTimeResolver } from '../events/alertTime';
import { findIdsToEvict } from './capacity';
import { CONTENT_FIELDS, EMPTY_CONTENT } from './content';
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
import { validateAlarm } from './validation';

/** The hidden record that keeps sync from recreating `alarm`. */
function createCancelledRecord(alarm, id, now) {
  return applyTransition(alarm, 'cancel', now, {
    id,
    systemAlarmId: null,
    ...EMPTY_CONTENT,
    title: alarm.title,
    soundId: null,
  });
}

/**
 * True if saving the edit schedules `values.fireAt`. `storedAlarm` is undefined for a new alarm, and
 * for one that sync or retention removed while the Editor was open.
 */
export function hasNewFireTime(storedAlarm, { values, changedFields }) {
  return !storedAlarm || (changedFields.includes('fireAt') && values.fireAt !== storedAlarm.fireAt);
}

function planCreation({ id, values, isDetached, now, createId }) {
  // `values` is synced when sync removed the alarm while the Editor was open. Saving it as a manual
  // alarm keeps the next sync from removing it again.
  const isManual = isDetached || isSynced(values);
  const sourceFields = isManual ? MANUAL_SOURCE_FIELDS : {};
  return [createAlarm({ ...values, ...sourceFields, id, systemAlarmId: createId(), now })];
}

function planUpdate(storedAlarm, edit) {
  const { values, changedFields, isDetached, now, createId } = edit;
  const isTimeChanged = hasNewFireTime(storedAlarm, edit);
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
 * `edit` is `{ id, values, changedFields, isDetached, now, deviceTimeZone, createId }`. Returns
 * `{ changes }` with the plan, `{ error: 'invalidFields', fieldErrors }` with the result of
 * `validateAlarm`, or `{ error: 'capacityReached' }` when no other alarm is evictable.
 */
export function planSave(alarms, edit) {
  const storedAlarm = alarms.find(alarm => alarm.id === edit.id && !isCancelled(alarm));
  const isTimeChanged = hasNewFireTime(storedAlarm, edit);
  const fieldErrors = validateAlarm(edit.values, { now: edit.now, isTimeChanged });
  if (Object.keys(fieldErrors).length > 0) {
    return { error: 'invalidFields', fieldErrors };
  }

  const upserts = storedAlarm ? planUpdate(storedAlarm, edit) : planCreation(edit);
  const needsSlot = isTimeChanged && storedAlarm?.state !== 'scheduled';
  const removedIds = needsSlot
    ? findIdsToEvict(alarms, createAlertTimeResolver(edit.deviceTimeZone))
    : [];
  return removedIds ? { changes: { upserts, removedIds } } : { error: 'capacityReached' };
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

/**
 * TEST_ALARM_DELAY_MS is below MIN_LEAD_TIME_MS, so no saved alarm has that lead time. A test alarm
 * whose content was edited counts as an ordinary alarm.
 */
function isTestAlarm(alarm, title) {
  const leadTime = getFireTime(alarm) - Date.parse(alarm.createdAt);
  return alarm.title === title && leadTime === TEST_ALARM_DELAY_MS && !alarm.contentEdited;
}

/** Replaces the previous test alarm. It ignores the capacity, so it evicts no other alarm. */
export function planTestAlarm(alarms, fields) {
  const fireAt = toIsoString(fields.now + TEST_ALARM_DELAY_MS);
  return {
    upserts: [createAlarm({ ...fields, fireAt })],
    removedIds: alarms.filter(alarm => isTestAlarm(alarm, fields.title)).map(alarm => alarm.id),
  };
}
