// Turns changed events into the records to write.
import isEqual from 'fast-deep-equal';
import { RETENTION_MS } from '../../constants/limits';
import { groupBy } from '../../utils/grouping';
import { findExcessAlarms } from '../alarms/capacity';
import { isCancelled, isPending } from '../alarms/record';
import { deriveAlarms } from './derivation';
import { getCopyKey } from './identity';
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

function deriveAllAlarms(events, alarms, context) {
  const firedAlarms = alarms.filter(alarm => !isPending(alarm));
  const firedCopyKeys = new Set(firedAlarms.map(alarm => getCopyKey(alarm.sourceStartAt, alarm)));
  const derivationContext = { ...context, firedCopyKeys };
  const alarmsByEventId = groupBy(alarms, alarm => alarm.eventId);
  for (const event of events) {
    const eventAlarms = alarmsByEventId.get(event.id) ?? [];
    alarmsByEventId.set(event.id, deriveAlarms(event, eventAlarms, derivationContext));
  }
  return [...alarmsByEventId.values()].flat();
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

  const alarmsByEventId = groupBy(fittingAlarms, alarm => alarm.eventId);
  const unneededIds = new Set(
    events
      .filter(event => !needsRecord(event, alarmsByEventId.get(event.id) ?? [], context))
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
      removedIds: Object.keys(alarmsById).filter(id => !nextAlarmIds.has(id)),
    },
    skippedAlarms,
  };
}
