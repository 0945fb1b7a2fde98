// No pattern recognizes a title, so redaction keeps only what is known to be technical.
import { SCHEMAS } from '../storage/schema';
import { ERROR_VOCABULARY } from './errorVocabulary';

const REDACTED = '*';
const MAX_MESSAGE_LENGTH = 400;

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const EXCEPTION_NAME = /^[\w.$]+(Exception|Error|ErrorDomain)$/;
const SYSTEM_NAME =
  /^((android\.permission|com\.apple|AlarmSystem)\.[\w.]+|(E|ERR|SQLITE)_[A-Z_]+)$/;
// A longer number can be a passcode, a meeting id or a phone number.
const NUMBER = /^-?\d{1,5}$/;
const CAMEL_CASE_NAME = /^[a-z]{2,}([A-Z][a-z]+)+$/;
// What the word before a token proves that token to be, as in "error 4" and "property 'fireAt'".
const PATTERNS_BY_PREVIOUS_WORD = new Map([
  ['error', NUMBER],
  ['status', NUMBER],
  ['within', NUMBER],
  ['property', /^[a-z]\w*$/],
  ['invalid', new RegExp(`^(${Object.keys(SCHEMAS).join('|')})\\.[a-zA-Z]+$`)],
]);

// An id, an enum string, an action type, a version or an ISO time.
const DETAIL_STRING = /^([\w-]{1,80}(\/\w+)?|\d+\.\d+\.\d+|\d{4}-[\d-]+T[\d:.]+Z)$/;
const PRIVATE_DETAIL_KEY =
  /^name$|(title|notes|link|url|uri|location|fileName|calendarId|eventId)$/i;

const trimPunctuation = token => token.replace(/^['"`([{]+|['"`)\]}.,:;!?]+$/g, '');

function isTechnicalWord(word) {
  return (
    ERROR_VOCABULARY.has(word.toLowerCase().replace('’', "'")) ||
    [UUID, EXCEPTION_NAME, SYSTEM_NAME].some(pattern => pattern.test(word))
  );
}

function redactWord(word, previousWord) {
  if (isTechnicalWord(word) || PATTERNS_BY_PREVIOUS_WORD.get(previousWord)?.test(word)) {
    return word.replace('’', "'");
  }
  const [, key, value] = /^(\w+)=(.*)$/.exec(word) ?? [];
  if (key && (isTechnicalWord(key) || CAMEL_CASE_NAME.test(key))) {
    return `${key}=${NUMBER.test(value) || isTechnicalWord(value) ? value : REDACTED}`;
  }
  return REDACTED;
}

/** Returns `message` on one ASCII line, with one `*` for each run of words that may be private. */
export function redactMessage(message) {
  const words = message.slice(0, MAX_MESSAGE_LENGTH).trim().split(/\s+/).map(trimPunctuation);
  return words
    .map((word, index) => word && redactWord(word, words[index - 1]?.toLowerCase()))
    .filter((word, index, all) => word && (word !== REDACTED || all[index - 1] !== REDACTED))
    .join(' ');
}

/** Returns the text that the log may hold for the detail `key` with `value`. */
export function redactDetail(key, value) {
  const isPublic =
    typeof value === 'string'
      ? DETAIL_STRING.test(value) || isTechnicalWord(value)
      : value === null || ['number', 'boolean'].includes(typeof value);
  return isPublic && !PRIVATE_DETAIL_KEY.test(key) ? String(value) : REDACTED;
}
