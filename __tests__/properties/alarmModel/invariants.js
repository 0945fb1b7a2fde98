// The invariants of alarms and triggers, whatever their source.
import assert from 'node:assert/strict';
import { MAX_SCHEDULED_ALARMS } from '../../../src/constants/limits';
import { DAY_MS } from '../../../src/constants/time';
import {
  getFireTime,
  getFiringKey,
  getRowKey,
  isEvictable,
  isScheduled,
  isSynced,
} from './alarmStates';
import { findMeeting, RETENTION_MS } from './meetings';

export const isAtCapacity = alarms => alarms.filter(isScheduled).length >= MAX_SCHEDULED_ALARMS;

/** An alarm that a sync rings at once, or an import that it moves into the past, holds a slot in its plan. */
export function wasPlannedAtCapacity(alarms, now) {
  const isOverdueImport = ({ source, state, updatedAt }) =>
    source === 'calendar' &&
    ['alerting', 'missed'].includes(state) &&
    Date.parse(updatedAt) === now;
  const holdsSlot = alarm =>
    isScheduled(alarm) ||
    (alarm.state === 'alerting' && getFireTime(alarm) === now) ||
    isOverdueImport(alarm);
  return alarms.filter(holdsSlot).length >= MAX_SCHEDULED_ALARMS;
}

export function assertFiringsAllowed(simulation, storedAlarms) {
  const { firedRowKeys, cancelledKeys, isReconciled } = simulation.model;
  const firings = simulation.firings.splice(0);
  // A snooze can join another alarm's row. After a fault, both keep a trigger until a reconcile.
  const unmergedRowKeys = firings
    .filter(({ trigger }) => !isReconciled && trigger.previousFireAt)
    .map(({ trigger }) => getRowKey(trigger));
  for (const { trigger, firedAt } of firings) {
    const key = getFiringKey(trigger.alarmId, trigger.fireAt);
    const alarm = storedAlarms.find(({ id }) => id === trigger.alarmId);
    // The notes tell two meetings apart that a move gave one fire time, one after the other.
    // The start tells two moves of one meeting apart, which can both ring at one simulated instant.
    const meetingKey = alarm?.notes ? `${alarm.notes} ${alarm.sourceStartAt}` : alarm?.notes;
    const rowKey = `${getRowKey(trigger)} ${meetingKey}`;
    assert(firedAt >= trigger.fireAt, `${key} fired early`);
    assert(!firedRowKeys.has(key), `${key} fired twice`);
    const hasRowFired = [...firedRowKeys.values()].includes(rowKey);
    assert(
      !hasRowFired || unmergedRowKeys.includes(getRowKey(trigger)),
      `Row ${rowKey} fired twice`,
    );
    assert(!cancelledKeys.has(key), `${key} fired after a Stop, Delete or time edit`);
    firedRowKeys.set(key, rowKey);
    if (alarm && getFireTime(alarm) === trigger.fireAt) {
      findMeeting(simulation, alarm)?.rungStarts.add(alarm.sourceStartAt);
    }
  }
}

export function assertConfirmedChangesStored(simulation, storedAlarms) {
  const { confirmedFieldsById, deletedIds } = simulation.model;
  for (const [id, fields] of confirmedFieldsById) {
    if (simulation.getTime() >= getFireTime(fields) + RETENTION_MS) {
      confirmedFieldsById.delete(id);
      continue;
    }
    const alarm = storedAlarms.find(candidate => candidate.id === id);
    assert(alarm, `Confirmed alarm ${id} is not stored`);
    for (const [field, value] of Object.entries(fields)) {
      assert.equal(alarm[field], value, `Alarm ${id} lost its confirmed ${field}`);
    }
  }
  for (const alarm of storedAlarms.filter(({ id }) => deletedIds.has(id))) {
    assert.equal(alarm.state, 'cancelled', `Deleted alarm ${alarm.id} is visible`);
  }
}

/** The next 24 hours come first, then what the user set or edited, then the nearest others. */
function listExpectedFireTimes(futureAlarms, slotCount, now) {
  const getPriority = alarm => {
    if (getFireTime(alarm) <= now + DAY_MS) {
      return 0;
    }
    return isSynced(alarm) && !alarm.isCustomized ? 2 : 1;
  };
  const rankedAlarms = [...futureAlarms].sort(
    (first, second) =>
      getPriority(first) - getPriority(second) || getFireTime(first) - getFireTime(second),
  );
  const fireTimesByRow = new Map(rankedAlarms.map(alarm => [getRowKey(alarm), getFireTime(alarm)]));
  return [...fireTimesByRow.values()].slice(0, slotCount).sort((first, second) => first - second);
}

export async function assertTriggersMatch(simulation, storedAlarms) {
  const now = simulation.getTime();
  const futureAlarms = storedAlarms.filter(alarm => isScheduled(alarm) && getFireTime(alarm) > now);
  // A due trigger that a force-stop unscheduled holds its slot until the app rings its alarm.
  const dueTriggers = (await simulation.device.alarmScheduler.listTriggers()).filter(
    trigger => !trigger.isDelivered && trigger.fireAt <= now,
  );
  const slotCount = (simulation.systemLimit ?? Infinity) - dueTriggers.length;
  const triggers = simulation.system.getPendingTriggers();
  assert.deepEqual(
    triggers.map(trigger => trigger.fireAt),
    listExpectedFireTimes(futureAlarms, slotCount, simulation.triggersListedAt),
    'The triggers are not the distinct alarms of the highest priority',
  );
  assert.equal(new Set(triggers.map(getRowKey)).size, triggers.length, 'Duplicate triggers');
  const [{ defaultSoundId }] = simulation.getStoredRecords('settings');
  for (const trigger of triggers) {
    const key = getFiringKey(trigger.alarmId, trigger.fireAt);
    assert(!simulation.model.firedRowKeys.has(key), `${key} is registered to fire twice`);
    const alarm = futureAlarms.find(({ id }) => id === trigger.alarmId);
    assert.equal(getRowKey(trigger), alarm && getRowKey(alarm), 'Stale trigger content');
    assert.equal(trigger.sound.fileName, `${alarm.soundId ?? defaultSoundId}.wav`, 'Stale sound');
  }
}

/** A due alarm rings or is missed, also after a reboot or a late permission grant. */
export function assertDueAlarmsRing(simulation, storedAlarms) {
  const now = simulation.getTime();
  const alertIds = simulation.system.getAlerts().map(({ trigger }) => trigger.id);
  const alertRowKeys = storedAlarms
    .filter(alarm => alertIds.includes(alarm.systemAlarmId))
    .map(getRowKey);
  for (const alarm of storedAlarms.filter(other => getFireTime(other) <= now)) {
    assert(!isScheduled(alarm), `Alarm ${alarm.id} is overdue`);
    // At the fire time itself the app still waits for the system's delivery.
    if (alarm.state === 'alerting' && getFireTime(alarm) < now) {
      assert(alertRowKeys.includes(getRowKey(alarm)), `Alerting alarm ${alarm.id} has no alert`);
    }
  }
}

export function recordDueAlarms({ model, getTime }, alarms) {
  for (const { id, fireAt } of alarms.filter(alarm => getFireTime(alarm) <= getTime())) {
    model.dueKeys.add(getFiringKey(id, fireAt));
  }
}

/**
 * Sync stays within the capacity and changes no manual alarm. It sets no time that has passed, except
 * on an imported alarm whose event it moved there.
 */
export function assertSyncPreservedAlarms(simulation, alarmsBefore, alarmsAfter) {
  const now = simulation.getTime();
  const countScheduled = alarms => alarms.filter(isScheduled).length;
  const limit = Math.max(MAX_SCHEDULED_ALARMS, countScheduled(alarmsBefore));
  assert(countScheduled(alarmsAfter) <= limit, 'Sync exceeded the capacity');
  const isFutureManual = alarm => alarm.source === 'manual' && getFireTime(alarm) > now;
  // After the clock is set back, a lead time that had passed at its Save gets its alarm.
  const isRevived = alarm =>
    getFireTime(alarm) <= simulation.model.timeBeforeSetBack &&
    !alarmsBefore.some(({ id }) => id === alarm.id);
  assert.deepEqual(
    alarmsAfter.filter(alarm => isFutureManual(alarm) && !isRevived(alarm)),
    alarmsBefore.filter(isFutureManual),
    'Sync changed a manual alarm',
  );
  recordDueAlarms(simulation, alarmsBefore);
  for (const alarm of alarmsAfter.filter(other => getFireTime(other) < now)) {
    // An overdue alarm returns with its meeting, so it can be absent from `alarmsBefore`.
    const wasDue = simulation.model.dueKeys.has(getFiringKey(alarm.id, alarm.fireAt));
    const isMovedImport =
      ['calendar', 'reminder'].includes(alarm.source) &&
      alarmsBefore.some(
        other => other.id === alarm.id && other.sourceStartAt !== alarm.sourceStartAt,
      );
    assert(wasDue || isMovedImport, `Sync set alarm ${alarm.id} in the past`);
  }
}

/** Only the capacity may remove a scheduled alarm while its calendar cannot be read. */
export function assertNothingRemoved(alarmsBefore, alarmsAfter) {
  for (const alarm of alarmsBefore.filter(isScheduled)) {
    assert(
      alarmsAfter.some(({ id }) => id === alarm.id) ||
        (isEvictable(alarm) && isAtCapacity(alarmsAfter)),
      `A failed read removed alarm ${alarm.id}`,
    );
  }
}

export function getDeviceSnapshot(simulation) {
  return {
    alarms: simulation.getStoredAlarms(),
    events: simulation.getStoredRecords('event'),
    triggers: simulation.system.getPendingTriggers(),
    openedLinks: simulation.device.linkOpener.controls.getOpenedLinks(),
  };
}
