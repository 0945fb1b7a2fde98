// The Editor's state, and the changes that its controls make. titleInput.js has those of the title.
// Each change is `(state, value, context)`, where `context` is `{ now, locale }`.
import { isFixedTiming } from '../events/timings';
import { followFormSource, setFormTime, showFirstTiming, toggleTiming } from './form';
import { addDelay, setTimeZone, setWallClock } from './formTime';

const ALL_PARTS = { date: true, clock: true };

export function createEditorState(form) {
  return {
    initialForm: form,
    // `form.title` is the text as typed, and `form.time` is what the pickers show.
    form,
    // The time that applies while the title holds none.
    baseTime: form.time,
    // The parts of the time that no text may change.
    pickedParts: form.isNew && !form.source ? {} : ALL_PARTS,
    // The accepted result of `parseQuickEntry`, and the key of the last result, accepted or not.
    entry: null,
    entryKey: null,
    // `{ times, urls, isTruncated }` of a pasted or shared message.
    message: null,
    isTextTooLong: false,
  };
}

/** Returns the form that Save stores, whose title lacks the words of a recognized time. */
export function getFormToSave({ form, entry }) {
  return entry?.title ? { ...form, title: entry.title } : form;
}

export function setFields(state, fields) {
  return { ...state, form: { ...state.form, ...fields } };
}

function pickParts(state, time, parts) {
  return {
    ...state,
    form: setFormTime(state.form, time),
    baseTime: time,
    pickedParts: { ...state.pickedParts, ...parts },
  };
}

export function pickTime(state, time) {
  return pickParts(state, time, ALL_PARTS);
}

export function pickDate(state, dateKey, { now }) {
  return pickParts(state, setWallClock(state.form.time, { dateKey }, now), { date: true });
}

/** `changes` holds `hour`, `minute` or both. */
export function pickClock(state, changes, { now }) {
  return pickParts(state, setWallClock(state.form.time, changes, now), { clock: true });
}

export function pickDelay(state, minutes, { now }) {
  return pickTime(state, addDelay(state.form.time, minutes, now));
}

/** A lead time counts from its source's start, which is the same instant in every zone. */
export function pickTimeZone(state, timeZone, { now }) {
  const { form, baseTime } = state;
  if (form.source && !isFixedTiming(form.timings[0])) {
    return { ...state, form: showFirstTiming(form, timeZone) };
  }
  return {
    ...state,
    form: setFormTime(form, setTimeZone(form.time, timeZone, now)),
    baseTime: setTimeZone(baseTime, timeZone, now),
  };
}

export function pickTiming(state, timing) {
  return { ...state, form: toggleTiming(state.form, timing) };
}

/** Both forms follow `event`, so that its move does not count as the user's change. */
export function followEvent(state, event) {
  return {
    ...state,
    initialForm: followFormSource(state.initialForm, event),
    form: followFormSource(state.form, event),
  };
}
