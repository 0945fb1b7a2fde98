// Delete, and the two actions that the toast offers after it: Undo and Skip series.
import { isPending, isSynced } from '../alarms/record';
import { applyTransition } from '../alarms/transitions';
import { getEventCopyKey, getSeriesKeys } from '../events/identity';
import { planEvents } from '../events/plan';
import { getTimings } from '../events/ringRules';
import { getEarliestTimeOfTiming } from '../events/targets';
import { chooseTimings } from '../events/timings';
import { findReinsertedOccurrence } from '../sync/reinsertion';
import { findEventsOf, findRowAlarms } from './rows';

/**
 * @typedef {object} Deletion
 * @property {string} alarmId
 * @property {string} title
 * @property {boolean} canSkipSeries
 * @property {object[]} events As they were before the deletion.
 * @property {object[]} alarms As they were before the deletion.
 */

/** Without another alarm, ahead or fired, the whole event is silenced, whatever alerts it gets. */
function deleteTimings(event, deletedTimings, eventAlarms, context) {
  const timings = getTimings(event, context).filter(timing => !deletedTimings.includes(timing));
  const hasOtherAlarm = timings.some(
    timing =>
      context.resolveTiming(event, timing) > getEarliestTimeOfTiming(event, timing, context) ||
      eventAlarms.some(alarm => alarm.timing === timing && alarm.sourceStartAt === event.startAt),
  );
  if (hasOtherAlarm && event.chosenTimings === null) {
    return { ...event, deletedOffsets: [...event.deletedOffsets, ...deletedTimings] };
  }
  return chooseTimings(event, hasOtherAlarm ? timings : [], event.fixedForStartAt);
}

/** The hidden record of a fired alarm keeps its event from ringing again for the same start. */
function hideAlarm(alarm, now) {
  const alertedAt = alarm.alertedAt ?? (alarm.state === 'missed' ? null : alarm.fireAt);
  return applyTransition(alarm, 'cancel', now, { systemAlarmId: null, notes: null, alertedAt });
}

/** A row can hold both kinds: a snooze until the start, and the alarm at the start. */
function removeRow(records, rowAlarms, context) {
  const pendingAlarms = rowAlarms.filter(isPending);
  const firedAlarms = rowAlarms.filter(alarm => !isPending(alarm));
  return {
    deletedAlarms: pendingAlarms,
    editedAlarms: firedAlarms.map(alarm => hideAlarm(alarm, context.now)),
    events: findEventsOf(records, rowAlarms).map(event => {
      const isOwn = alarm => alarm.eventId === event.id;
      const deletedTimings = pendingAlarms.filter(isOwn).map(alarm => alarm.timing);
      return deletedTimings.length > 0
        ? deleteTimings(event, deletedTimings, records.alarms.filter(isOwn), context)
        : event;
    }),
  };
}

const listSeriesKeys = events => [...new Set(events.filter(isSynced).flatMap(getSeriesKeys))];

/** Returns the `plan` and the `deletion`, or null when `alarmId` has no row. */
export function planDeletion(records, alarmId, context) {
  const alarms = findRowAlarms(records, alarmId);
  if (alarms.length === 0) {
    return null;
  }
  const events = findEventsOf(records, alarms);
  const canSkipSeries = listSeriesKeys(events).length > 0;
  return {
    plan: planEvents(records, removeRow(records, alarms, context), context),
    deletion: { alarmId, title: alarms[0].title, canSkipSeries, events, alarms },
  };
}

/** Restores the choices and the alarms of `deletion`, and keeps what sync has found since. */
export function planUndo(records, deletion, context) {
  const events = deletion.events.map(event => {
    const { chosenTimings, deletedOffsets, fixedForStartAt } = event;
    const currentEvent = records.eventsById[event.id] ?? event;
    return { ...currentEvent, chosenTimings, deletedOffsets, fixedForStartAt };
  });
  // Registering a trigger id that was just cancelled is a race in the system's scheduler.
  const editedAlarms = deletion.alarms.map(alarm => ({
    ...alarm,
    systemAlarmId: context.createId(),
  }));
  return planEvents(records, { events, editedAlarms }, context);
}

/**
 * Returns the record that silences the series of the occurrence in `deletion`. A past row outlives
 * a skip, so `records.series` can hold that record already.
 */
export function createSkippedSeries(records, { events, alarms }, context) {
  // A sync since the deletion can have given the events new row ids.
  const rowEvents = [...events, ...findEventsOf(records, alarms)].filter(isSynced);
  const reinsertedEvents = rowEvents.flatMap(
    event => findReinsertedOccurrence(event, records.events, context) ?? [],
  );
  const copyKeys = [...rowEvents, ...reinsertedEvents].map(getEventCopyKey);
  const copies = records.events.filter(event => copyKeys.includes(getEventCopyKey(event)));
  const seriesKeys = listSeriesKeys([...rowEvents, ...copies]);
  const record = records.series.find(other =>
    other.seriesKeys.some(key => seriesKeys.includes(key)),
  ) ?? { id: context.createId(), title: events[0].content.title, seriesKeys: [] };
  return { ...record, seriesKeys: [...new Set([...record.seriesKeys, ...seriesKeys])] };
}
