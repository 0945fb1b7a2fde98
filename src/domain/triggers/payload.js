// The fields of a Trigger (adapters/contracts.js) that the system stores and reports back. They are
// enough to show and answer an alert when the alarm's record cannot be read.
import { toIsoString } from '../../utils/zonedTime';
import { createAlarm, getFireTime } from '../alarms/record';

/** Picks the Trigger fields from a larger object. A nullable field that is absent becomes null. */
export function getTriggerPayload({
  id,
  alarmId,
  fireAt,
  previousFireAt = null,
  title,
  link = null,
}) {
  return { id, alarmId, fireAt, previousFireAt, title, link };
}

export function convertAlarmToTrigger(alarm) {
  return getTriggerPayload({
    ...alarm,
    id: alarm.systemAlarmId,
    alarmId: alarm.id,
    fireAt: getFireTime(alarm),
  });
}

/** Describes a ringing alarm whose record is not available. The result is never stored. */
export function convertTriggerToAlarm({ id, alarmId, fireAt, title, link }) {
  return createAlarm({
    id: alarmId,
    systemAlarmId: id,
    title,
    link,
    fireAt: toIsoString(fireAt),
    timeZone: 'UTC',
    state: 'alerting',
    now: fireAt,
  });
}
