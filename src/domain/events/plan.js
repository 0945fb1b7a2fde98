// Turns changed events into the records to write.
import isEqual from 'fast-deep-equal';
import { RETENTION_MS } from '../../constants/limits';
import { findExcessAlarms } from '../alarms/capacity';
import { isCancelled, isPending } from '../alarms/record';
import { deriveAlarms } from './derivation';
import { hasChoices, isManual } from './record';
import { isInSkippedSeries } from './ringRules';

/**
 * @typedef {object} Records
 * @property {object[]} alarms
 * @property {Object<string, object>} alarmsById
 * @property {object[]} events Those that are stored, and those recovered from their alarms.
 * @property {Object<string, object>} eventsById
 * @property {Object<string, object>} storedEventsById
 */

/** An event needs a record only for its alarms, or for a choice until the retention ends. */
function needsRecord(event, alarms, context) {
  if (isManual(event)) {
    return !alarms.every(isCancelled);
  }
  const isRetained = context.now < Date.parse(event.startAt) + RETENTION_MS;
  const isChosen = hasChoices(event) || isInSkippedSeries(event, context);
  return alarms.length > 0 || (isChosen && isRetained);
}

/** Returns `alarms` as a Map from the id of each of `events` to its alarms, and the `otherAlarms`. */
function partitionAlarms(alarms, events) {
  const alarmsByEventId = new Map(events.map(event => [event.id, []]));
  const otherAlarms = [];
  alarms.forEach(alarm => (alarmsByEventId.get(alarm.eventId) ?? otherAlarms).push(alarm));
  return { alarmsByEventId, otherAlarms };
}

function deriveAllAlarms(events, alarms, context) {
  const { alarmsByEventId, otherAlarms } = partitionAlarms(alarms, events);
  const derivationContext = { ...context, allAlarms: alarms };
  return otherAlarms.concat(
    events.flatMap(event => deriveAlarms(event, alarmsByEventId.get(event.id), derivationContext)),
  );
}

/** A snooze that finds no free slot stays muted. Any other excess alarm is left out. */
function removeExcessAlarms(alarms, excessAlarms, previousAlarmsById) {
  const excessIds = new Set(excessAlarms.map(alarm => alarm.id));
  return alarms.flatMap(alarm => {
    if (!excessIds.has(alarm.id)) {
      return alarm;
    }
    return isPending(alarm) ? [] : (previousAlarmsById[alarm.id] ?? []);
  });
}

/**
 * Derives the alarms of `events`, which are new or replace those of `records`, within the capacity.
 * `alarms` is every alarm, after any change that the caller makes itself.
 * Returns `{ upserts, removedIds }` as `eventChanges` and `alarmChanges`, and the `skippedAlarms`
 * that did not fit.
 * @param {Records} records
 * @param {import('./ringRules').EventContext} context
 */
export function planEvents(records, { events, alarms = records.alarms }, context) {
  const { alarmsById, storedEventsById } = records;
  const derivedAlarms = deriveAllAlarms(events, alarms, context);
  const skippedAlarms = findExcessAlarms(derivedAlarms, alarmsById);
  const fittingAlarms = removeExcessAlarms(derivedAlarms, skippedAlarms, alarmsById);

  const { alarmsByEventId } = partitionAlarms(fittingAlarms, events);
  const unneededIds = new Set(
    events
      .filter(event => !needsRecord(event, alarmsByEventId.get(event.id), context))
      .map(event => event.id),
  );
  const nextAlarms = fittingAlarms.filter(alarm => !unneededIds.has(alarm.eventId));
  const nextAlarmIds = new Set(nextAlarms.map(alarm => alarm.id));
  return {
    eventChanges: {
      upserts: events.filter(
        event => !unneededIds.has(event.id) && !isEqual(event, storedEventsById[event.id]),
      ),
      removedIds: [...unneededIds].filter(id => id in storedEventsById),
    },
    alarmChanges: {
      upserts: nextAlarms.filter(alarm => alarm !== alarmsById[alarm.id]),
      removedIds: records.alarms.map(alarm => alarm.id).filter(id => !nextAlarmIds.has(id)),
    },
    skippedAlarms,
  };
}
