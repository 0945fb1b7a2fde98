import assert from 'node:assert/strict';
import { MAX_SCHEDULED_ALARMS, RETENTION_MS } from '../../../src/constants/limits';
import { DAY_MS } from '../../../src/constants/time';
import { getAlertTime } from '../../../src/domain/events/alertTime';
import { readStoredRecords } from '../../support/startTestProcess';
import { getFiringKey } from './simulation';

const isScheduled = alarm => alarm.state === 'scheduled';
const isUnfired = alarm => isScheduled(alarm) && alarm.snoozeCount === 0;
const describeTrigger = ({ fireAt, title, link }) =>
  `${new Date(fireAt).getTime()} ${title} ${link}`;

export function assertFiringsAllowed({ firings, model }) {
  for (const { trigger, firedAt } of firings.splice(0)) {
    const key = getFiringKey(trigger.alarmId, trigger.fireAt);
    assert(firedAt >= trigger.fireAt, `${key} fired early`);
    assert(!model.firedKeys.has(key), `${key} fired twice`);
    assert(!model.cancelledKeys.has(key), `${key} fired after a Stop, Delete or time edit`);
    model.firedKeys.add(key);
  }
}

export function assertConfirmedChangesStored({ model }, storedAlarms) {
  for (const [id, fields] of model.confirmedFieldsById) {
    const alarm = storedAlarms.find(candidate => candidate.id === id);
    assert(alarm, `Confirmed alarm ${id} is not stored`);
    assert.deepEqual({ ...alarm, ...fields }, alarm, `Alarm ${id} lost a confirmed change`);
  }
  for (const alarm of storedAlarms.filter(({ id }) => model.deletedIds.has(id))) {
    assert.equal(alarm.state, 'cancelled', `Deleted alarm ${alarm.id} is not cancelled`);
  }
}

/** Until retention may purge the cancelled record, sync creates no alarm for a deleted alert. */
export function assertDeletedAlertsStayDeleted(simulation, storedAlarms) {
  const { model } = simulation;
  const getAlertKey = alarm => `${alarm.sourceId} ${alarm.sourceAlertOffsetMin}`;
  model.deletedAlerts = model.deletedAlerts.filter(
    ({ alarm }) => simulation.getTime() < Date.parse(alarm.fireAt) + RETENTION_MS,
  );
  for (const { alarm: deletedAlarm, knownIds } of model.deletedAlerts) {
    const alertKey = getAlertKey(deletedAlarm);
    const isRecreated = alarm =>
      isUnfired(alarm) && getAlertKey(alarm) === alertKey && !knownIds.includes(alarm.id);
    assert(!storedAlarms.some(isRecreated), `Deleted alert ${alertKey} has a new alarm`);
  }
}

export async function assertTriggersMatch(simulation, storedAlarms) {
  const futureAlarms = storedAlarms.filter(
    alarm => isScheduled(alarm) && Date.parse(alarm.fireAt) > simulation.getTime(),
  );
  const distinctDescriptions = [...new Set(futureAlarms.map(describeTrigger))].sort();
  const getTime = description => parseInt(description, 10);
  // A due trigger that a force-stop unscheduled holds its slot until the alarm times out.
  const dueTriggers = (await simulation.device.alarmScheduler.listTriggers()).filter(
    trigger => !trigger.isDelivered && trigger.fireAt <= simulation.getTime(),
  );
  const slotCount = (simulation.systemLimit ?? Infinity) - dueTriggers.length;
  const triggers = simulation.system.getPendingTriggers();
  assert.deepEqual(
    triggers.map(trigger => trigger.fireAt),
    distinctDescriptions.slice(0, slotCount).map(getTime),
    'The triggers are not the nearest distinct alarms',
  );
  assert.equal(new Set(triggers.map(describeTrigger)).size, triggers.length, 'Duplicate triggers');
  const { defaultSoundId } = readStoredRecords(simulation.device).settings;
  for (const trigger of triggers) {
    const key = getFiringKey(trigger.alarmId, trigger.fireAt);
    assert(!simulation.model.firedKeys.has(key), `${key} is registered to fire twice`);
    const alarm = futureAlarms.find(({ id }) => id === trigger.alarmId);
    assert.equal(
      describeTrigger(trigger),
      alarm && describeTrigger(alarm),
      'Stale trigger content',
    );
    assert.equal(trigger.sound.fileName, `${alarm.soundId ?? defaultSoundId}.wav`, 'Stale sound');
  }
}

/** Sync stays within the capacity, and changes no manual alarm, fired alarm or edited field. */
export function assertSyncPreservedAlarms(alarmsBefore, alarmsAfter) {
  const countScheduled = alarms => alarms.filter(isScheduled).length;
  const limit = Math.max(MAX_SCHEDULED_ALARMS, countScheduled(alarmsBefore));
  assert(countScheduled(alarmsAfter) <= limit, 'Sync exceeded the capacity');
  for (const before of alarmsBefore.filter(alarm => alarm.state !== 'cancelled')) {
    const after = alarmsAfter.find(({ id }) => id === before.id);
    if (before.source !== 'calendarSync' || !isUnfired(before)) {
      assert.deepEqual(after, before, 'Sync changed an alarm that it does not own');
    } else if (after) {
      assert.equal(after.soundId, before.soundId, 'Sync changed a chosen sound');
      assert(!before.userEdited || after.fireAt === before.fireAt, 'Sync changed an edited time');
      assert(!before.contentEdited || after.title === before.title, 'Sync changed an edited title');
    }
  }
}

function listReadableEvents({ device }, visibleCalendarIds) {
  const { calendars } = readStoredRecords(device);
  const calendarIds = calendars
    .filter(({ calendarId, enabled }) => enabled && visibleCalendarIds.includes(calendarId))
    .map(calendar => calendar.calendarId);
  const events = device.calendarSource.controls.getEvents();
  return {
    calendarIds,
    events: events.filter(event => calendarIds.includes(event.calendarId) && !event.isDeclined),
  };
}

/** After a successful sync, alerts and unfired alarms correspond in both directions. */
export function assertAlarmsMatchEvents(simulation, visibleCalendarIds) {
  const { calendarIds, events } = listReadableEvents(simulation, visibleCalendarIds);
  const storedAlarms = simulation.getStoredAlarms();
  const syncedAlarms = storedAlarms.filter(alarm => alarm.source === 'calendarSync');
  const isBelowCapacity = storedAlarms.filter(isScheduled).length < MAX_SCHEDULED_ALARMS;
  const { timeZone } = simulation.device.deviceLocale.read();
  const now = simulation.getTime();
  const matchedAlarms = new Set();

  for (const { id, calendarId, startDate, alarms: alerts } of events) {
    for (const { relativeOffset: offsetMinutes } of alerts) {
      const name = `Alert ${offsetMinutes} of event ${id}`;
      const records = syncedAlarms.filter(
        alarm =>
          alarm.sourceId === id &&
          alarm.sourceCalendarId === calendarId &&
          alarm.sourceAlertOffsetMin === offsetMinutes,
      );
      const fireAt = getAlertTime({ startDate, offsetMinutes, timeZone });
      const isInWindow = fireAt > now && fireAt <= now + 60 * DAY_MS;
      const hasRecord = records.some(
        record => record.state === 'cancelled' || record.sourceStartAt === startDate,
      );
      assert(hasRecord || !isInWindow || !isBelowCapacity, `${name} has no alarm`);
      const unfiredAlarms = records.filter(isUnfired);
      assert(unfiredAlarms.length <= 1, `${name} has ${unfiredAlarms.length} unfired alarms`);
      unfiredAlarms
        .filter(alarm => alarm.sourceStartAt === startDate)
        .forEach(alarm => matchedAlarms.add(alarm));
    }
  }
  // Sync no longer reads an event that started over 2 days ago, so its edited alarm may stay unmatched.
  const unmatchedAlarm = syncedAlarms.find(
    alarm =>
      isUnfired(alarm) &&
      Date.parse(alarm.fireAt) > now &&
      Date.parse(alarm.sourceStartAt) >= now - 2 * DAY_MS &&
      calendarIds.includes(alarm.sourceCalendarId) &&
      !matchedAlarms.has(alarm),
  );
  assert.equal(unmatchedAlarm, undefined, 'An unfired synced alarm matches no alert');
}

export function getDeviceSnapshot(simulation) {
  return {
    alarms: simulation.getStoredAlarms(),
    triggers: simulation.system.getPendingTriggers(),
    openedLinks: simulation.device.linkOpener.controls.getOpenedLinks(),
  };
}
