// The copies of one meeting in several calendars can have different alerts, so their alarms need
// not be duplicates.
import { getCopyKey } from '../events/identity';

/** Returns the `alarms` that have a source with the start, title and link of that of `alarm`. */
export function findCopyAlarms(alarms, alarm) {
  const copyKey = getCopyKey(alarm.sourceStartAt, alarm);
  const isCopy = other => other.sourceId && getCopyKey(other.sourceStartAt, other) === copyKey;
  return alarm.sourceId ? alarms.filter(isCopy) : [];
}
