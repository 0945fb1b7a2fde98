// The Editor's form describes an event and the timings at which it rings. The text fields hold what
// the user typed, and `time` is described in formTime.js. For a manual event `time` is the start.
// With a `source` the start is the source's, and `time` is that of the first of `timings`.
import isEqual from 'fast-deep-equal';
import { MIN_LEAD_TIME_MS } from '../../constants/limits';
import { DAY_MINUTES } from '../../constants/time';
import { toIsoString } from '../../utils/zonedTime';
import { getFireTime } from '../alarms/record';
import { normalizeAlarmText, validateAlarm } from '../alarms/validation';
import { isManual } from '../events/record';
import {
  createTimingResolver,
  EVENING_BEFORE,
  getEventTimeZone,
  isFixedTiming,
} from '../events/timings';
import { createDefaultTime, createFormTime } from './formTime';

const TIMING_PRESETS = [
  ...[0, -1, -5, -10, -15, -30, -60, -120, -180],
  ...[EVENING_BEFORE, -DAY_MINUTES, -7 * DAY_MINUTES],
];

const TIME_FIELDS = ['startAt', 'timings'];

function createForm({ content, ...fields }) {
  return {
    isNew: true,
    title: content?.title ?? '',
    link: content?.link ?? '',
    notes: content?.notes ?? '',
    soundId: null,
    timings: [0],
    source: null,
    isDetached: false,
    ...fields,
  };
}

/** `event` is `{ startAt, timeZone }`. */
const resolveTiming = (event, timing) => createTimingResolver(event.timeZone)(event, timing);

function getFormEvent({ source, time }) {
  return { startAt: source?.startAt ?? toIsoString(time.fireAt), timeZone: time.timeZone };
}

/** The id is allocated when the Editor opens, so that a repeated Save cannot create a second alarm. */
export function createNewForm({ newId, now, deviceTimeZone }) {
  const time = createDefaultTime(now, deviceTimeZone);
  return createForm({ alarmId: newId, eventId: newId, time });
}

/** Preselects those of the remembered `timings` that are still ahead, or else the start. */
export function createImportForm({ source }, { newId, timings, now, deviceTimeZone }) {
  const event = { startAt: source.startAt, timeZone: deviceTimeZone };
  const futureTimings = timings.filter(
    timing => resolveTiming(event, timing) >= now + MIN_LEAD_TIME_MS,
  );
  const [firstTiming = 0, ...otherTimings] = futureTimings;
  return createForm({
    alarmId: newId,
    eventId: newId,
    content: source.content,
    source,
    timings: [firstTiming, ...otherTimings],
    time: createFormTime(resolveTiming(event, firstTiming), deviceTimeZone),
  });
}

/** `timings` are those of `event`, which is the event of `alarm`. */
export function createEditForm(alarm, { event, timings, deviceTimeZone }) {
  const shownTime = isManual(event) ? Date.parse(event.startAt) : getFireTime(alarm);
  return createForm({
    alarmId: alarm.id,
    eventId: event.id,
    isNew: false,
    content: alarm,
    soundId: alarm.soundId,
    source: isManual(event) ? null : event,
    timings: [...new Set([alarm.timing, ...timings])],
    time: createFormTime(shownTime, getEventTimeZone(event, deviceTimeZone)),
  });
}

/** With a source, another instant turns the timing that the pickers show into a fixed time. */
export function setFormTime(form, time) {
  if (!form.source || time.fireAt === form.time.fireAt) {
    return { ...form, time };
  }
  const timings = [...new Set([toIsoString(time.fireAt), ...form.timings.slice(1)])];
  return { ...form, time, timings };
}

/** Sets the pickers of a form with a source to its first timing, read in `timeZone`. */
export function showFirstTiming(form, timeZone = form.time.timeZone) {
  const fireAt = resolveTiming({ startAt: form.source.startAt, timeZone }, form.timings[0]);
  return { ...form, time: createFormTime(fireAt, timeZone) };
}

/** The last timing cannot be removed. A lead time replaces a fixed time that the pickers show. */
export function toggleTiming(form, timing) {
  const [shownTiming, ...otherTimings] = form.timings;
  let timings = form.timings.filter(other => other !== timing);
  if (timings.length === form.timings.length) {
    timings = isFixedTiming(shownTiming) ? [timing, ...otherTimings] : [...form.timings, timing];
  }
  if (timings.length === 0) {
    return form;
  }
  const nextForm = { ...form, timings };
  return form.source && timings[0] !== shownTiming ? showFirstTiming(nextForm) : nextForm;
}

/** Replaces the source of `form` with the stored `event`, whose start its lead times follow. */
export function followFormSource(form, event) {
  if (!form.source) {
    return form;
  }
  const nextForm = { ...form, source: event };
  return event.startAt === form.source.startAt ? nextForm : showFirstTiming(nextForm);
}

export function getStartTime(form) {
  return resolveTiming(getFormEvent(form), 0);
}

/** Returns `{ timing, fireAt, isSelected, isDisabled }` for the presets and the form's own timings. */
export function listTimingOptions(form, now) {
  const event = getFormEvent(form);
  return [...new Set([...TIMING_PRESETS, ...form.timings])].map(timing => {
    const fireAt = resolveTiming(event, timing);
    const isSelected = form.timings.includes(timing);
    return {
      timing,
      fireAt,
      isSelected,
      isDisabled: !isSelected && fireAt < now + MIN_LEAD_TIME_MS,
    };
  });
}

/** Returns the distinct future times at which the form's event rings, in ascending order. */
export function getRingTimes(form, now) {
  const event = getFormEvent(form);
  return [...new Set(form.timings.map(timing => resolveTiming(event, timing)))]
    .filter(fireAt => fireAt > now)
    .sort((first, second) => first - second);
}

function getFormValues(form) {
  const { soundId, timings } = form;
  return { ...normalizeAlarmText(form), soundId, ...getFormEvent(form), timings };
}

/** Returns the payload of `alarmSaveRequested`. */
export function createSavePayload(initialForm, form) {
  const getComparableValues = ({ timings, isDetached, ...fields }) => ({
    ...getFormValues({ ...fields, timings: [...timings].sort() }),
    isDetached,
  });
  const initialValues = getComparableValues(initialForm);
  const changedFields = Object.entries(getComparableValues(form))
    .filter(([field, value]) => !isEqual(value, initialValues[field]))
    .map(([field]) => field);
  const { alarmId: id, eventId, source, isNew, isDetached } = form;
  return { id, eventId, source, values: getFormValues(form), changedFields, isNew, isDetached };
}

export function isTimeChanged({ isNew, changedFields }) {
  return isNew || TIME_FIELDS.some(field => changedFields.includes(field));
}

/**
 * The time limits apply to a fixed time on the pickers, or else to the last alarm: an earlier one
 * that has passed is merely left out.
 */
function resolveValidatedTime(event, timings) {
  const validatedTimings = isFixedTiming(timings[0]) ? timings.slice(0, 1) : timings;
  return Math.max(...validatedTimings.map(timing => resolveTiming(event, timing)));
}

/** Returns the timestamp that `validateForm` checks against the time limits. */
export function getValidatedTime(form) {
  return resolveValidatedTime(getFormEvent(form), form.timings);
}

/** Returns the result of `validateAlarm` for a save payload. */
export function validateForm(payload, now) {
  const { values } = payload;
  const fireAt = toIsoString(resolveValidatedTime(values, values.timings));
  return validateAlarm({ ...values, fireAt }, { now, isTimeChanged: isTimeChanged(payload) });
}
