import {
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_YEARS_AHEAD,
  MIN_LEAD_TIME_MS,
} from '../../constants/limits';
import { normalizeLineBreaks } from '../../utils/textNormalization';
import { normalizeLink } from '../links/validation';

// Pasted text can hold control characters, and zero-width characters that trim() keeps.
// eslint-disable-next-line no-control-regex
const TITLE_SEPARATORS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
const VISIBLE_CHARACTER = /[^\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

function trimToNull(text) {
  return VISIBLE_CHARACTER.test(text) ? text.trim() : null;
}

/** Returns `title` as one line, or '' when it has no visible character. */
export function normalizeTitle(title) {
  return trimToNull(title.replace(TITLE_SEPARATORS, ' ')) ?? '';
}

/** Returns `notes` with '\n' for each line break, or null when it has no visible character. */
export function normalizeNotes(notes) {
  return trimToNull(normalizeLineBreaks(notes));
}

/**
 * Returns typed text in the form in which it is stored. Nothing is truncated, and an invalid link
 * stays as typed, so that `validateAlarm` can report both.
 */
export function normalizeAlarmText({ title, link, notes }) {
  return {
    title: normalizeTitle(title),
    link: normalizeLink(link) ?? trimToNull(link),
    notes: normalizeNotes(notes),
  };
}

export function getLatestFireTime(now) {
  const date = new Date(now);
  return date.setUTCFullYear(date.getUTCFullYear() + MAX_YEARS_AHEAD);
}

/** Returns the error code for a new `fireAt` (epoch milliseconds), or null when it is valid. */
export function validateFireTime(fireAt, now) {
  if (fireAt <= now) {
    return 'timePassed';
  }
  if (fireAt < now + MIN_LEAD_TIME_MS) {
    return 'timeTooSoon';
  }
  return fireAt > getLatestFireTime(now) ? 'timeTooFar' : null;
}

function validateLength(text, limit, code) {
  const excessCount = Array.from(text).length - limit;
  return excessCount > 0 ? { code, count: excessCount } : null;
}

function omitValidFields(errors) {
  return Object.fromEntries(Object.entries(errors).filter(([, error]) => error));
}

/** The part of `validateAlarm` that can be shown while the user is still typing. */
export function validateTextLengths({ title, notes }) {
  return omitValidFields({
    title: validateLength(title, MAX_TITLE_LENGTH, 'titleTooLong'),
    notes: notes && validateLength(notes, MAX_NOTES_LENGTH, 'notesTooLong'),
  });
}

/**
 * Returns `{ [field]: { code, count? } }` for the invalid fields of normalized `values`,
 * in the order of the form. The time limits apply only when `isTimeChanged`.
 */
export function validateAlarm(values, { now, isTimeChanged }) {
  const { title, fireAt, link } = values;
  const timeCode = isTimeChanged && validateFireTime(Date.parse(fireAt), now);
  return omitValidFields({
    title: !title && { code: 'titleEmpty' },
    time: timeCode && { code: timeCode },
    link: link && !normalizeLink(link) && { code: 'linkInvalid' },
    ...validateTextLengths(values),
  });
}
