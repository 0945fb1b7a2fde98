// The Editor's Save. The payload is the result of `createSavePayload`.
import { indexById } from '../../utils/grouping';
import { toIsoString } from '../../utils/zonedTime';
import { EDITABLE_FIELDS, EMPTY_CONTENT } from '../alarms/content';
import { findCopyAlarms } from '../alarms/copies';
import {
  createAlarm,
  getFireTime,
  isFinished,
  isMuted,
  isPending,
  isSynced,
  rescheduleAlarm,
} from '../alarms/record';
import { isTimeChanged, validateForm } from '../editor/form';
import { getRowKey } from '../events/identity';
import { planEvents } from '../events/plan';
import { createEvent, editContent, isManual } from '../events/record';
import { isSilenced } from '../events/ringRules';
import { followSource } from '../events/source';
import { chooseTimings } from '../events/timings';
import { detachEvents } from './detach';
import { findEventsOf, findRowAlarms } from './rows';

/** An imported event rings whatever its calendar and the sync settings say. */
const convertToImported = event => (isSynced(event) ? { ...event, source: 'calendar' } : event);

/** True if its calendar, a skipped series or the pause would keep an alarm of `event` silent. */
function isSuppressed(event, context) {
  const isPaused = fireAt => fireAt > context.now && fireAt <= context.syncedAfter;
  return (
    isSilenced(event, context) ||
    event.chosenTimings.some(timing => isPaused(context.resolveTiming(event, timing)))
  );
}

/** The event of a Save whose alarm is new, or was removed while the Editor was open. */
function findOrCreateEvent({ events, eventsById }, { eventId, source, values, isNew }, context) {
  const { startAt, timeZone } = values;
  if (!source) {
    const content = { ...EMPTY_CONTENT, ...pickFields(values, EDITABLE_FIELDS) };
    return eventsById[eventId] ?? createEvent({ id: eventId, startAt, timeZone, content });
  }
  const storedEvent =
    eventsById[eventId] ?? events.find(event => getRowKey(event) === getRowKey(source));
  let event = storedEvent ?? createEvent({ ...source, id: eventId, timeZone });
  if (storedEvent && isNew) {
    event = followSource(storedEvent, source, context);
  }
  return convertToImported(event);
}

function pickFields(values, fields) {
  return Object.fromEntries(fields.map(field => [field, values[field]]));
}

/** Sync can change the event while the Editor is open, so only the changed fields are applied. */
function pickChanges({ values, isNew, changedFields }, fields) {
  return pickFields(
    values,
    fields.filter(field => isNew || changedFields.includes(field)),
  );
}

function applyTextAndSound(event, payload) {
  return {
    ...editContent(event, pickChanges(payload, EDITABLE_FIELDS)),
    ...pickChanges(payload, ['soundId']),
  };
}

/** A manual form's timings count from its own start, which a duplicate with a source cannot take. */
function getSavedTimings(event, { source, values }, { resolveTiming }) {
  return source || isManual(event) || values.startAt === event.startAt
    ? values.timings
    : values.timings.map(timing => toIsoString(resolveTiming(values, timing)));
}

function applyValues(event, payload, alarm, context) {
  const { values } = payload;
  const editedEvent = {
    ...applyTextAndSound(event, payload),
    ...pickChanges(payload, ['timeZone']),
    isTest: false,
  };
  if (alarm && !isTimeChanged(payload)) {
    return editedEvent;
  }
  const retimedEvent = chooseTimings(
    {
      ...editedEvent,
      startAt: isManual(event) ? values.startAt : event.startAt,
      isNightAllowed: event.isNightAllowed || Boolean(alarm && isMuted(alarm)),
    },
    getSavedTimings(event, payload, context),
  );
  // A time that the user has just set must ring.
  return isSuppressed(retimedEvent, context) ? convertToImported(retimedEvent) : retimedEvent;
}

/**
 * Returns the fired alarms whose time the Save replaces, as pending ones for the new times to take
 * over: the opened row, and any alarm of the same events that rings or is snoozed.
 */
function reopenReplacedAlarms({ alarms }, rowAlarms, events, { now, createId }) {
  const eventsById = indexById(events);
  const firedAlarms = alarms.filter(alarm => eventsById[alarm.eventId] && !isPending(alarm));
  const hasOldTime = ({ eventId, sourceStartAt, timing }) =>
    sourceStartAt !== eventsById[eventId].startAt ||
    !eventsById[eventId].chosenTimings.includes(timing);
  // The alarms of a row share one alert, so none of them can go on ringing without the others.
  const isRowReplaced = firedAlarms.some(alarm => rowAlarms.includes(alarm) && hasOldTime(alarm));
  return firedAlarms
    .filter(alarm =>
      rowAlarms.includes(alarm) ? isRowReplaced : !isFinished(alarm) && hasOldTime(alarm),
    )
    .map(alarm =>
      rescheduleAlarm(
        { ...alarm, timing: null },
        { fireAt: getFireTime(alarm), systemAlarmId: createId(), now },
      ),
    );
}

/** A pending alarm for the first new time to take over, so that it gets the Editor's id. */
function createSpareAlarm(id, event, { now }) {
  return createAlarm({ id, eventId: event.id, timing: null, fireAt: toIsoString(now), now });
}

function getNextFireTime({ alarms }, { alarmChanges: { upserts, removedIds } }, eventId) {
  const isOwn = alarm => alarm.eventId === eventId;
  const fireTimes = Object.values(indexById([...alarms.filter(isOwn), ...upserts.filter(isOwn)]))
    .filter(alarm => alarm.state === 'scheduled' && !removedIds.includes(alarm.id))
    .map(getFireTime);
  return fireTimes.length > 0 ? Math.min(...fireTimes) : null;
}

/**
 * Returns `{ plan, nextFireAt }` with the result of `planEvents`, or `{ error }`: 'invalidFields'
 * (with `fieldErrors`) or 'storageUnavailable'.
 */
export function planSave(records, payload, context) {
  const rowAlarms = findRowAlarms(records, payload.id);
  const [alarm] = rowAlarms;
  if (alarm && !records.eventsById[alarm.eventId]) {
    return { error: 'storageUnavailable' };
  }
  const previousEvents = alarm
    ? findEventsOf(records, rowAlarms)
    : [findOrCreateEvent(records, payload, context)];
  const events = previousEvents.map(event => applyValues(event, payload, alarm, context));

  const hasNewTime = !alarm || isTimeChanged(payload);
  const values = { ...payload.values, startAt: events[0].startAt };
  const fieldErrors = validateForm({ ...payload, values, isNew: hasNewTime }, context.now);
  if (Object.keys(fieldErrors).length > 0) {
    return { error: 'invalidFields', fieldErrors };
  }

  const editedAlarms = [
    ...(alarm ? [] : [createSpareAlarm(payload.id, events[0], context)]),
    ...(hasNewTime ? reopenReplacedAlarms(records, rowAlarms, events, context) : []),
  ];
  const edited = { events, editedAlarms };
  const next = payload.isDetached ? detachEvents(records, edited, context) : edited;
  // A copy outside the row takes the text too, or the alarms that it shares would ring twice.
  const copies = findEventsOf(records, alarm ? findCopyAlarms(records.alarms, alarm) : [])
    .filter(event => !previousEvents.includes(event))
    .map(event => applyTextAndSound(event, payload));
  const plan = planEvents(records, { ...next, events: [...next.events, ...copies] }, context);
  return { plan, nextFireAt: getNextFireTime(records, plan, next.events[0].id) };
}
