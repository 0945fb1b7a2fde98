import { getOrCreateEntry } from '../../utils/mapEntries';
import { toIsoString } from '../../utils/zonedTime';
import { hasSameContent } from '../alarms/content';
import { createAlarm, isSynced, isCancelled, isUnfired } from '../alarms/record';
import {
  findUnfiredAlarm,
  updateAlarmTime,
  updateCancelledRecord,
  getInheritedSoundId,
  needsAlarm,
} from './alerts';
import { allocateCapacity } from './capacity';
import { getEventKey, getSourceEventKey } from './scope';
import { createAlertTimeResolver } from '../events/alertTime';
import { extractSourceContent } from '../events/content';

// Link detection is slow, so `getContent` computes each event's content once.
function createContext({ now, timeZone, createId, untitledTitle }) {
  const contentByEvent = new Map();
  return {
    now,
    timeZone,
    createId,
    getContent: event =>
      getOrCreateEntry(contentByEvent, event, () => {
        const { title, notes, links } = extractSourceContent(event);
        return { title: title ?? untitledTitle, link: links[0]?.url ?? null, notes };
      }),
    resolveAlertTime: createAlertTimeResolver(timeZone),
  };
}

function listAlerts(event, records, context) {
  const offsets = new Set(event.alarms.map(({ relativeOffset }) => relativeOffset));
  return [...offsets].map(offsetMinutes => ({
    event,
    offsetMinutes,
    fireAt: context.resolveAlertTime(event.startDate, offsetMinutes),
    records: records.filter(record => record.sourceAlertOffsetMin === offsetMinutes),
  }));
}

function updateAlarmContent(alarm, event, context) {
  if (alarm.contentEdited) {
    return alarm;
  }
  const content = context.getContent(event);
  return hasSameContent(alarm, content) ? alarm : { ...alarm, ...content };
}

/** Returns `record` itself when it is current, its next version, or null to remove it. */
function reviseRecord(record, event, alerts, context) {
  if (isCancelled(record)) {
    return updateCancelledRecord(record, event);
  }
  if (!isUnfired(record)) {
    return record;
  }
  const alert = alerts.find(candidate => findUnfiredAlarm(candidate) === record);
  const alarm = alert ? updateAlarmTime(record, alert, context) : null;
  return alarm && updateAlarmContent(alarm, event, context);
}

function createSyncedAlarm(alert, { now, timeZone, createId, getContent }) {
  const { event, offsetMinutes, fireAt } = alert;
  return createAlarm({
    id: createId(),
    systemAlarmId: createId(),
    now,
    ...getContent(event),
    fireAt: toIsoString(fireAt),
    timeZone,
    soundId: getInheritedSoundId(alert),
    source: 'calendarSync',
    sourceId: event.id,
    sourceCalendarId: event.calendarId,
    sourceStartAt: event.startDate,
    sourceAlertOffsetMin: offsetMinutes,
  });
}

function compareWithEvents({ alarms, events, deletedEvents, calendarIds }, context) {
  const recordsByEventKey = new Map();
  alarms.filter(isSynced).forEach(alarm => {
    getOrCreateEntry(recordsByEventKey, getSourceEventKey(alarm), () => []).push(alarm);
  });
  const isInScope = event => calendarIds.includes(event.calendarId);
  const eventByKey = new Map(events.filter(isInScope).map(event => [getEventKey(event), event]));

  const revisionById = new Map();
  const newAlerts = [];
  eventByKey.forEach((event, eventKey) => {
    const records = recordsByEventKey.get(eventKey) ?? [];
    const alerts = listAlerts(event, records, context);
    newAlerts.push(...alerts.filter(alert => needsAlarm(alert, context.now)));
    records.forEach(record => {
      revisionById.set(record.id, reviseRecord(record, event, alerts, context));
    });
  });
  deletedEvents
    .filter(isInScope)
    .flatMap(event => recordsByEventKey.get(getEventKey(event)) ?? [])
    .filter(isUnfired)
    .forEach(record => revisionById.set(record.id, null));
  return { revisionById, newAlerts };
}

/**
 * Compares `alarms` (every record) with a successful read of the calendars in `calendarIds`.
 * An alarm is cancelled only when its event is in `deletedEvents`, never because `events` lacks it.
 * Returns the records to `create` and `update`, the ids to `cancel`, and the counts to show.
 */
export function planCalendarSync(input) {
  const { alarms, now } = input;
  const context = createContext(input);
  const { revisionById, newAlerts } = compareWithEvents(input, context);
  const getRevision = alarm => (revisionById.has(alarm.id) ? revisionById.get(alarm.id) : alarm);

  const capacity = allocateCapacity(alarms.map(getRevision).filter(Boolean), newAlerts, context);
  capacity.evictedIds.forEach(id => revisionById.set(id, null));

  const changedAlarms = alarms.filter(alarm => getRevision(alarm) !== alarm);
  const cancel = changedAlarms.filter(alarm => !getRevision(alarm)).map(alarm => alarm.id);
  const revisedAlarms = changedAlarms.filter(getRevision);
  const visibleAlarms = revisedAlarms.filter(alarm => !isCancelled(alarm));
  const movedAlarms = visibleAlarms.filter(alarm => getRevision(alarm).fireAt !== alarm.fireAt);
  return {
    create: capacity.acceptedAlerts.map(alert => createSyncedAlarm(alert, context)),
    update: revisedAlarms.map(alarm => ({ ...getRevision(alarm), updatedAt: toIsoString(now) })),
    cancel,
    counts: {
      added: capacity.acceptedAlerts.length,
      moved: movedAlarms.length,
      updated: visibleAlarms.length - movedAlarms.length,
      removed: cancel.length,
    },
    skippedCount: capacity.skippedCount,
  };
}
