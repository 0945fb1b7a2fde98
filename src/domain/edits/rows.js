// A row of the list stands for an alarm and its duplicates, and an edit applies to all of them.
import { findDuplicates, isCancelled, isPending, isSnoozed } from '../alarms/record';

const isUpcoming = alarm => isPending(alarm) || isSnoozed(alarm);

/** Returns the alarms of the row of `alarmId`, that alarm first, or none if it is not visible. */
export function findRowAlarms({ alarms, alarmsById }, alarmId) {
  const alarm = alarmsById[alarmId];
  if (!alarm || isCancelled(alarm)) {
    return [];
  }
  const duplicates = findDuplicates(alarms, alarm).filter(
    other => other !== alarm && !isCancelled(other) && isUpcoming(other) === isUpcoming(alarm),
  );
  return [alarm, ...duplicates];
}

/** Returns the distinct events of `alarms`. One whose record cannot be read is left out. */
export function findEventsOf({ eventsById }, alarms) {
  return [...new Set(alarms.map(alarm => eventsById[alarm.eventId]))].filter(Boolean);
}
