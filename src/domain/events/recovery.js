// Rebuilds an event record from its alarms. Format 1 stored only alarms, and a process can die
// after it removed an event and before it removed the alarms.
import { groupBy } from '../../utils/grouping';
import { compareNewestFirst } from '../../utils/sorting';
import { EDITABLE_FIELDS, getAlarmContent } from '../alarms/content';
import { hasUserContent, isCancelled, isPending, isSynced } from '../alarms/record';
import { createEvent } from './record';
import { chooseTimings, isFixedTiming } from './timings';

const listTimings = alarms => [...new Set(alarms.map(alarm => alarm.timing))];

const listOffsets = alarms => [
  ...new Set(
    alarms.map(alarm => alarm.sourceAlertOffsetMin ?? alarm.timing).filter(Number.isInteger),
  ),
];

/** Pending alarms describe the event best, then other visible ones; among equals, the newest. */
function sortByRelevance(alarms) {
  const getRank = alarm => Number(isCancelled(alarm)) - Number(isPending(alarm));
  return [...alarms].sort(
    (first, second) => getRank(first) - getRank(second) || compareNewestFirst(first, second),
  );
}

/**
 * An alarm does not tell which field was edited. All fields count as edited until the first read
 * shows which equal the source's.
 */
function recoverEditedContent(visibleAlarms) {
  const editedAlarm = visibleAlarms.find(hasUserContent);
  return editedAlarm
    ? Object.fromEntries(EDITABLE_FIELDS.map(field => [field, editedAlarm[field]]))
    : {};
}

function recoverEvent(id, unsortedAlarms) {
  const alarms = sortByRelevance(unsortedAlarms);
  const [alarm] = alarms;
  const visibleAlarms = alarms.filter(other => !isCancelled(other));
  const { source } = alarms.find(other => !isSynced(other)) ?? alarm;
  const event = createEvent({
    id,
    source,
    sourceId: alarm.sourceId,
    calendarId: alarm.sourceCalendarId,
    startAt: alarm.sourceStartAt,
    timeZone: alarm.timeZone,
    content: getAlarmContent(alarm),
    alertOffsets: listOffsets(alarms.filter(isSynced)),
    isRecovered: source !== 'manual',
    editedContent: recoverEditedContent(visibleAlarms),
    deletedOffsets: listOffsets(alarms.filter(other => isCancelled(other) && !other.alertedAt)),
    soundId: visibleAlarms.find(other => other.soundId)?.soundId ?? null,
  });
  // The timing of an alarm that fired for another start was not chosen for this one.
  const isCurrent = other => isPending(other) || other.sourceStartAt === event.startAt;
  const timings = listTimings(visibleAlarms.filter(isCurrent));
  return isSynced(event) && !timings.some(isFixedTiming) ? event : chooseTimings(event, timings);
}

/** Returns an event for each `eventId` of `alarms` for which `hasRecord(eventId)` is false. */
export function recoverEvents(alarms, hasRecord) {
  const orphanedAlarms = alarms.filter(alarm => !hasRecord(alarm.eventId));
  return [...groupBy(orphanedAlarms, alarm => alarm.eventId)].map(([id, eventAlarms]) =>
    recoverEvent(id, eventAlarms),
  );
}
