// Turns changed events into the records to write.
import isEqual from 'fast-deep-equal';
import { groupBy } from '../../utils/grouping';
import { findExcessAlarms } from '../alarms/capacity';
import { isPending } from '../alarms/record';
import { deriveAlarms } from './derivation';
import { removeRedundantLateAlarms } from './lateAlarms';
import { findUnneededEvents } from './retention';
import { keepRingingRows } from './ringingRows';

/**
 * @typedef {object} Records
 * @property {object[]} alarms
 * @property {Object<string, object>} alarmsById
 * @property {object[]} events Those that are stored, and those recovered from their alarms.
 * @property {Object<string, object>} eventsById
 * @property {Object<string, object>} storedEventsById
 */

const groupByEvent = alarms => groupBy(alarms, alarm => alarm.eventId);

function deriveAllAlarms(events, alarms, context) {
  const alarmsByEventId = groupByEvent(alarms);
  for (const event of events) {
    const eventAlarms = alarmsByEventId.get(event.id) ?? [];
    alarmsByEventId.set(event.id, deriveAlarms(event, eventAlarms, context));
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
 * The caller's own changes, `editedAlarms` and `deletedAlarms`, apply first.
 * Returns `{ upserts, removedIds }` as `eventChanges` and `alarmChanges`, and the `skippedAlarms`
 * that did not fit.
 * @param {Records} records
 * @param {import('./ringRules').EventContext} context
 */
export function planEvents(records, { events, editedAlarms = [], deletedAlarms = [] }, context) {
  const { alarmsById, storedEventsById } = records;
  const eventIds = new Set(events.map(event => event.id));
  const replacedIds = new Set([...editedAlarms, ...deletedAlarms].map(alarm => alarm.id));
  // The other scheduled alarms take part because they share the capacity.
  const previousAlarms = records.alarms.filter(
    alarm =>
      alarm.state === 'scheduled' || eventIds.has(alarm.eventId) || replacedIds.has(alarm.id),
  );
  const inputAlarms = [...editedAlarms, ...previousAlarms.filter(({ id }) => !replacedIds.has(id))];
  const derivedAlarms = deriveAllAlarms(events, inputAlarms, {
    ...context,
    allAlarms: records.alarms,
  });
  const keptAlarms = keepRingingRows(derivedAlarms, records);
  const neededAlarms = removeRedundantLateAlarms(keptAlarms, events, inputAlarms, context);
  const skippedAlarms = findExcessAlarms(neededAlarms, alarmsById);
  const fittingAlarms = removeExcessAlarms(neededAlarms, skippedAlarms, alarmsById);

  const unneededIds = new Set(
    findUnneededEvents(events, groupByEvent(fittingAlarms), context).map(event => event.id),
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
      removedIds: previousAlarms.map(alarm => alarm.id).filter(id => !nextAlarmIds.has(id)),
    },
    skippedAlarms,
  };
}
