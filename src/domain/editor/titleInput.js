// What text in the title does to the state of editorState.js: a line sets the time, and a pasted or
// shared message fills the form.
import { MAX_NOTES_LENGTH } from '../../constants/limits';
import { MINUTE_MS } from '../../constants/time';
import { truncateText } from '../../utils/textTruncation';
import { floorToMinute, getWallClock } from '../../utils/zonedTime';
import { normalizeNotes } from '../alarms/validation';
import { extractSourceContent } from '../events/content';
import { isMessage, MAX_MESSAGE_LENGTH, parseMessage } from '../quickEntry/parseMessage';
import { parseQuickEntry } from '../quickEntry/parseQuickEntry';
import { setFields } from './editorState';
import { createFormTime, setWallClock } from './formTime';

// A keyboard inserts at most a word at a time.
const MIN_PASTE_LENGTH = 20;
// Once a date is picked, an hour without AM or PM resolves into this range.
const DAYTIME_HOURS = { first: 7, last: 18 };

function getParserOptions({ baseTime }, { now, locale }) {
  return { now, locale, timeZone: baseTime.timeZone };
}

function getDelayMinutes({ startAt }, now) {
  return (floorToMinute(startAt) - floorToMinute(now)) / MINUTE_MS;
}

/** `entry` is a result of `parseQuickEntry`. One without a time keeps the hour of `baseTime`. */
function createEntryTime(entry, { baseTime }, now) {
  if (!entry.hasTime) {
    return setWallClock(baseTime, { dateKey: entry.dateKey }, now);
  }
  const time = createFormTime(entry.startAt, entry.timeZone);
  if (!entry.isDelay) {
    return { ...time, isDateAutomatic: !entry.hasDate };
  }
  return { ...time, delayMinutes: getDelayMinutes(entry, now), isDateAutomatic: true };
}

/** Returns the time of `entry` with the picked parts, or null when those leave it nothing to set. */
function mergeEntryTime(entry, state, now) {
  const { baseTime, pickedParts } = state;
  const entryTime = createEntryTime(entry, state, now);
  if (!pickedParts.date && !pickedParts.clock) {
    return entryTime;
  }
  if (entry.isDelay) {
    return null;
  }
  if (entry.hasDate && !pickedParts.date) {
    return setWallClock(baseTime, { dateKey: entryTime.wallClock.dateKey }, now);
  }
  if (entry.hasTime && !pickedParts.clock) {
    return setWallClock(entryTime, { dateKey: baseTime.wallClock.dateKey }, now);
  }
  return null;
}

function applyEntry(state, entry, now) {
  const time = entry && mergeEntryTime(entry, state, now);
  return setFields({ ...state, entry: time && entry }, { time: time ?? state.baseTime });
}

function swapHalfOfDay(entry) {
  return { ...entry, startAt: entry.alternativeStartAt, alternativeStartAt: entry.startAt };
}

function readEntry(state, context) {
  const text = state.form.title;
  const result = parseQuickEntry(text, getParserOptions(state, context));
  // Only a pasted message is copied to the notes, so a typed one keeps its whole text as the title.
  const entry = isMessage(text) ? { ...result, title: text } : result;
  if (!entry.hasTime) {
    return entry.hasDate ? entry : null;
  }
  const { hour } = getWallClock(entry.startAt, entry.timeZone);
  const isDaytime = hour >= DAYTIME_HOURS.first && hour <= DAYTIME_HOURS.last;
  const needsDaytime = state.pickedParts.date && !entry.hasDate && entry.alternativeStartAt;
  return needsDaytime && !isDaytime ? swapHalfOfDay(entry) : entry;
}

/** The key of a delay is its length, which stays the same as the clock advances. */
function getEntryKey(entry, now) {
  const { isDelay, startAt, dateKey, timeZone } = entry;
  return isDelay ? String(getDelayMinutes(entry, now)) : [startAt, dateKey, timeZone].join();
}

/** While `entryKey` is unchanged, the result of `rejectEntry` or `pickOtherHalfOfDay` is kept. */
function recognizeTime(state, context) {
  const entry = readEntry(state, context);
  const entryKey = entry && getEntryKey(entry, context.now);
  if (entryKey === state.entryKey) {
    return { ...state, entry: state.entry && { ...state.entry, title: entry.title } };
  }
  return applyEntry({ ...state, entryKey }, entry, context.now);
}

/** Returns the best time or date of a `parseMessage` result in the shape of an entry, or null. */
function createMessageEntry({ times, dateKey }) {
  if (times.length > 0) {
    return { ...times[0], hasDate: true, hasTime: true };
  }
  return dateKey && { dateKey, hasDate: true, hasTime: false };
}

function applyMessage(state, text, context) {
  const { form } = state;
  const { title, times, dateKey } = parseMessage(text, getParserOptions(state, context));
  const { link, links } = extractSourceContent({ notes: text });
  const fullNotes = normalizeNotes(`${form.notes}\n\n${text}`) ?? '';
  const notes = truncateText(fullNotes, Math.max(MAX_NOTES_LENGTH, form.notes.length));
  const entry = createMessageEntry({ times, dateKey });
  const messageTime = entry && mergeEntryTime(entry, state, context.now);
  const time = messageTime ?? (state.entry ? state.baseTime : form.time);
  const message = {
    times: times.map(({ startAt, timeZone }) => createFormTime(startAt, timeZone)),
    urls: links.map(({ url }) => url),
    isTruncated: notes !== fullNotes,
  };
  return setFields(
    { ...state, message, baseTime: time, entry: null, entryKey: null },
    { title: title || form.title, notes, time, link: form.link || (link ?? '') },
  );
}

export function changeTitle(previousState, text, context) {
  const { form } = previousState;
  const state = { ...previousState, isTextTooLong: text.length > MAX_MESSAGE_LENGTH };
  if (state.isTextTooLong) {
    return state;
  }
  const isPasted = !form.title || text.length - form.title.length >= MIN_PASTE_LENGTH;
  if (isPasted && isMessage(text)) {
    return applyMessage(state, text, context);
  }
  const typedState = setFields(state, { title: text.replace(/[\r\n]+/g, ' ') });
  return form.isNew && !form.source ? recognizeTime(typedState, context) : typedState;
}

export function rejectEntry(state) {
  return applyEntry(state, null);
}

export function pickOtherHalfOfDay(state, _value, { now }) {
  return applyEntry(state, swapHalfOfDay(state.entry), now);
}

/** Returns the instant that `pickOtherHalfOfDay` would set, or null when it is unavailable. */
export function getAlternativeTime({ entry, pickedParts }) {
  return pickedParts.clock ? null : (entry?.alternativeStartAt ?? null);
}
