// Each format 1 alarm has a text and a sound of its own, while a format 2 event has one of each.
import { groupBy } from '../../../utils/grouping';
import { compareNewestFirst } from '../../../utils/sorting';
import { EDITABLE_FIELDS } from '../../alarms/content';
import {
  hasUserContent,
  inferEventFields,
  isCancelled,
  isPending,
  isSynced,
} from '../../alarms/record';

const MANUAL_FIELDS = {
  source: 'manual',
  sourceId: null,
  sourceCalendarId: null,
  sourceStartAt: null,
  sourceAlertOffsetMin: null,
};

const hasContentConflict = (first, second) =>
  hasUserContent(first) &&
  hasUserContent(second) &&
  EDITABLE_FIELDS.some(field => first[field] !== second[field]);

const hasSoundConflict = (first, second) =>
  first.soundId !== null && second.soundId !== null && first.soundId !== second.soundId;

const hasConflict = (first, second) =>
  hasContentConflict(first, second) || hasSoundConflict(first, second);

/** Pending alarms first; then synced ones, because only those followed their event in format 1. */
const compareByPriority = (first, second) =>
  Number(isPending(second)) - Number(isPending(first)) ||
  Number(isSynced(second)) - Number(isSynced(first)) ||
  compareNewestFirst(first, second) ||
  (first.id < second.id ? -1 : 1);

function findEventConflicts(eventAlarms) {
  const attachedAlarms = [];
  for (const alarm of [...eventAlarms].sort(compareByPriority)) {
    if (!attachedAlarms.some(other => hasConflict(alarm, other))) {
      attachedAlarms.push(alarm);
    }
  }
  return eventAlarms.filter(alarm => !attachedAlarms.includes(alarm));
}

/** A synced alarm leaves a cancelled record, so that sync does not derive its alert again. */
function detachAlarm(alarm) {
  const manualAlarm = { ...alarm, ...MANUAL_FIELDS };
  const id = `${alarm.id}-detached`;
  const cancelledAlarm = { ...alarm, id, state: 'cancelled', systemAlarmId: null };
  return isSynced(alarm) ? [cancelledAlarm, manualAlarm] : [manualAlarm];
}

/**
 * Returns `alarms`, in which each one whose text or sound its event cannot hold is a manual alarm.
 * Those come first, so that a repeat after an interrupted write still finds the remaining conflicts.
 */
export function detachConflictingAlarms(alarms) {
  const visibleAlarms = alarms.filter(alarm => !isCancelled(alarm));
  const alarmsByEventId = groupBy(visibleAlarms, alarm => inferEventFields(alarm).eventId);
  const conflictingAlarms = [...alarmsByEventId.values()].flatMap(findEventConflicts);
  const conflictingIds = new Set(conflictingAlarms.map(alarm => alarm.id));
  return [
    ...conflictingAlarms.flatMap(detachAlarm),
    ...alarms.filter(alarm => !conflictingIds.has(alarm.id)),
  ];
}
