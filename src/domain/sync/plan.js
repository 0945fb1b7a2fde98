// Applies a comparison to the records as they are now. It runs inside the mutation queue.
import { groupBy } from '../../utils/grouping';
import { isCancelled, isMuted, isPending, isSynced } from '../alarms/record';
import { getEventCopyKey, getRowKey, getSeriesKeys } from '../events/identity';
import { planEvents } from '../events/plan';
import { createEvent, getChoices, hasChoices, isImported } from '../events/record';
import { getSkippedSeriesKeys } from '../events/ringRules';
import { followSource } from '../events/source';
import { markEventMissing, restoreSuspendedAlarms } from '../events/suspension';

function followComparison(event, alarmsByEventId, { sourcesByEventId, missingIds }, context) {
  if (sourcesByEventId.has(event.id)) {
    return followSource(event, sourcesByEventId.get(event.id), context);
  }
  if (event.isMissing || !missingIds.has(event.id)) {
    return event;
  }
  return markEventMissing(event, alarmsByEventId.get(event.id) ?? [], context);
}

/** After an interrupted write, a suspended alarm can still have its record. */
function listRestoredAlarms({ events, alarmsById }, { sourcesByEventId }, context) {
  return events
    .filter(event => event.isMissing && sourcesByEventId.has(event.id))
    .flatMap(event => restoreSuspendedAlarms(event, context))
    .filter(alarm => !alarmsById[alarm.id]);
}

/** A further copy of a meeting starts with the choices that the user made for the first. */
function createSyncedEvents(sources, events, { createId, timeZone }) {
  const sourcedEvents = events.filter(event => event.sourceId && !event.isMissing);
  const choicesByCopyKey = new Map(
    sourcedEvents.filter(hasChoices).map(event => [getEventCopyKey(event), getChoices(event)]),
  );
  // The user can import an event while it is being read.
  const rowKeys = new Set(sourcedEvents.map(getRowKey));
  return sources
    .filter(source => !rowKeys.has(getRowKey(source)))
    .map(source =>
      createEvent({
        ...source,
        ...choicesByCopyKey.get(getEventCopyKey(source)),
        id: createId(),
        source: 'calendarSync',
        timeZone,
      }),
    );
}

/** Adds the keys that the series has after a split or a re-insertion, or in another calendar. */
function followSeries(record, events, { sourcesByEventId, newSources }) {
  const isMember = event => getSeriesKeys(event).some(key => record.seriesKeys.includes(key));
  const copyKeys = new Set(
    events
      .filter(event => sourcesByEventId.has(event.id) && isMember(event))
      .map(event => getEventCopyKey(sourcesByEventId.get(event.id))),
  );
  const currentKeys = [...sourcesByEventId.values(), ...newSources]
    .filter(source => copyKeys.has(getEventCopyKey(source)))
    .flatMap(getSeriesKeys);
  const seriesKeys = [...new Set([...record.seriesKeys, ...currentKeys])];
  return seriesKeys.length > record.seriesKeys.length ? { ...record, seriesKeys } : record;
}

/** Returns `{ event, change }` for each move or removal that affects an alarm that the user set. */
function listNotableChanges({ alarms, eventsById }, events) {
  const pendingEventIds = new Set(alarms.filter(isPending).map(alarm => alarm.eventId));
  return events
    .filter(event => isImported(event) || (isSynced(event) && event.fixedForStartAt !== null))
    .filter(event => pendingEventIds.has(event.id))
    .flatMap(event => {
      const previousEvent = eventsById[event.id];
      if (event.isMissing) {
        return previousEvent.isMissing ? [] : { event, change: 'removed' };
      }
      return event.startAt === previousEvent.startAt ? [] : { event, change: 'moved' };
    });
}

function countChanges({ upserts, removedIds }, alarmsById) {
  const changedAlarms = upserts.filter(alarm => isPending(alarm) && alarmsById[alarm.id]);
  const movedAlarms = changedAlarms.filter(alarm => alarm.fireAt !== alarmsById[alarm.id].fireAt);
  return {
    added: upserts.filter(alarm => !alarmsById[alarm.id] && !isMuted(alarm)).length,
    moved: movedAlarms.length,
    updated: changedAlarms.length - movedAlarms.length,
    removed: removedIds.filter(id => !isCancelled(alarmsById[id])).length,
  };
}

/**
 * Returns the result of `planEvents` for all events, with the `changedSeries` to write first, the
 * `notableChanges` and the `counts` to show.
 * @param {import('../events/plan').Records & { series: object[] }} records
 * @param {import('./comparison').Comparison} comparison
 */
export function planSync(records, comparison, context) {
  const series = records.series.map(record => followSeries(record, records.events, comparison));
  const alarmsByEventId = groupBy(records.alarms.filter(isPending), alarm => alarm.eventId);
  const followedEvents = records.events.map(event =>
    followComparison(event, alarmsByEventId, comparison, context),
  );
  const newEvents = createSyncedEvents(comparison.newSources, followedEvents, context);
  const plan = planEvents(
    records,
    {
      events: [...followedEvents, ...newEvents],
      editedAlarms: listRestoredAlarms(records, comparison, context),
    },
    { ...context, skippedSeriesKeys: getSkippedSeriesKeys(series) },
  );
  return {
    ...plan,
    changedSeries: series.filter(record => !records.series.includes(record)),
    notableChanges: listNotableChanges(records, followedEvents),
    counts: countChanges(plan.alarmChanges, records.alarmsById),
  };
}
