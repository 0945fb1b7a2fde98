// The Editor's Save. The payload is the result of `createSavePayload`.
import { toIsoString } from '../../utils/zonedTime';
import { EDITABLE_FIELDS, EMPTY_CONTENT } from '../alarms/content';
import {
  createAlarm,
  getFireTime,
  isCancelled,
  isFinished,
  isMuted,
  isPending,
  isSynced,
  rescheduleAlarm,
} from '../alarms/record';
import { isTimeChanged, validateForm } from '../editor/form';
import { getRowKey } from '../events/identity';
import { planEvents } from '../events/plan';
import { createEvent, editContent, getEventContent, isAllDay, isManual } from '../events/record';
import { getTimings } from '../events/ringRules';
import { followSource } from '../events/source';
import { chooseTimings, getOffsetMinutes, isFixedTiming } from '../events/timings';
import { findEventsOf, findRowAlarms, replaceAlarms } from './rows';

/**
 * The event of a Save whose alarm is new, or was removed while the Editor was open. The user asks
 * for this alarm, so a synced event becomes an imported one, which stays whatever its calendar does.
 */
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
  return isSynced(event) ? { ...event, source: 'calendar' } : event;
}

function pickFields(values, fields) {
  return Object.fromEntries(fields.map(field => [field, values[field]]));
}

/** Sync can change the event while the Editor is open, so only the changed fields are applied. */
function applyValues(event, payload, alarm) {
  const { values, isNew } = payload;
  const getChanges = fields =>
    pickFields(
      values,
      fields.filter(field => isNew || payload.changedFields.includes(field)),
    );
  const editedEvent = {
    ...editContent(event, getChanges(EDITABLE_FIELDS)),
    ...getChanges(['soundId', 'timeZone']),
    isTest: false,
  };
  if (alarm && !isTimeChanged(payload)) {
    return editedEvent;
  }
  return chooseTimings(
    {
      ...editedEvent,
      startAt: isManual(event) ? values.startAt : event.startAt,
      isNightAllowed: event.isNightAllowed || Boolean(alarm && isMuted(alarm)),
    },
    values.timings,
  );
}

/**
 * Returns the fired alarms whose time the Save replaces, as pending ones for the new times to take
 * over: the opened row, and any alarm of the same events that rings or is snoozed.
 */
function reopenReplacedAlarms({ alarms }, rowAlarms, events, { now, createId }) {
  return events.flatMap(event =>
    alarms
      .filter(alarm => alarm.eventId === event.id && !isPending(alarm))
      .filter(alarm => rowAlarms.includes(alarm) || !isFinished(alarm))
      .filter(
        alarm =>
          alarm.sourceStartAt !== event.startAt || !event.chosenTimings.includes(alarm.timing),
      )
      .map(alarm =>
        rescheduleAlarm(
          { ...alarm, timing: null },
          { fireAt: getFireTime(alarm), systemAlarmId: createId(), now },
        ),
      ),
  );
}

/** A pending alarm for the first new time to take over, so that it gets the Editor's id. */
function createSpareAlarm(id, event, { now }) {
  return createAlarm({ id, eventId: event.id, timing: null, fireAt: toIsoString(now), now });
}

/** A manual event has a timed start and relative timings, so others count from the last alarm. */
function createManualCopy(event, context) {
  const timings = getTimings(event, context);
  const fields = {
    id: context.createId(),
    startAt: event.startAt,
    timeZone: event.timeZone,
    content: getEventContent(event),
    chosenTimings: timings,
    soundId: event.soundId,
  };
  if (!isAllDay(event) && !timings.some(isFixedTiming)) {
    return createEvent(fields);
  }
  const fireTimes = timings.map(timing => context.resolveTiming(event, timing));
  const startTime = fireTimes.length > 0 ? Math.max(...fireTimes) : context.resolveTiming(event, 0);
  const offsets = fireTimes.map(fireAt => getOffsetMinutes(fireAt, startTime));
  return chooseTimings(createEvent({ ...fields, startAt: toIsoString(startTime) }), offsets);
}

/** The alarms go to a manual copy, and the silenced originals keep sync from adding them again. */
function detachEvents({ events, alarms }, context) {
  const copy = createManualCopy(events[0], context);
  return {
    events: [copy, ...events.map(event => chooseTimings(event, []))],
    alarms: alarms.map(alarm =>
      alarm.eventId === events[0].id && !isCancelled(alarm)
        ? { ...alarm, eventId: copy.id }
        : alarm,
    ),
  };
}

function getNextFireTime({ alarms }, { alarmChanges }, eventId) {
  const fireTimes = replaceAlarms(alarms, alarmChanges.upserts)
    .filter(alarm => alarm.eventId === eventId && alarm.state === 'scheduled')
    .filter(alarm => !alarmChanges.removedIds.includes(alarm.id))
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
  const events = previousEvents.map(event => applyValues(event, payload, alarm));

  const hasNewTime = !alarm || isTimeChanged(payload);
  const values = { ...payload.values, startAt: events[0].startAt };
  const fieldErrors = validateForm({ ...payload, values, isNew: hasNewTime }, context.now);
  if (Object.keys(fieldErrors).length > 0) {
    return { error: 'invalidFields', fieldErrors };
  }

  const spareAlarms = [
    ...(alarm ? [] : [createSpareAlarm(payload.id, events[0], context)]),
    ...(hasNewTime ? reopenReplacedAlarms(records, rowAlarms, events, context) : []),
  ];
  const edited = { events, alarms: replaceAlarms(records.alarms, spareAlarms) };
  const next = payload.isDetached ? detachEvents(edited, context) : edited;
  const plan = planEvents(records, next, context);
  return { plan, nextFireAt: getNextFireTime(records, plan, next.events[0].id) };
}
