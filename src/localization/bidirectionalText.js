// Control characters of the Unicode bidirectional algorithm, for messages in Arabic.
const RIGHT_TO_LEFT_MARK = '\u200F';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const LEADING_ARABIC_LETTER = /^[\u0620-\u064A]/;
// Isolating one would detach it from the text before it, as in 'UTC+3'.
const SINGLE_NUMBER = /^[+−]?[\d:]+$/;

/** Keeps the order of a title, a host or a passcode inside a sentence of the other direction. */
export function isolateValue(value) {
  return SINGLE_NUMBER.test(value)
    ? value
    : `${FIRST_STRONG_ISOLATE}${value}${POP_DIRECTIONAL_ISOLATE}`;
}

/** The systems take a paragraph's direction from its first letter, which may be Latin. */
export function markRightToLeft(message) {
  return LEADING_ARABIC_LETTER.test(message) ? message : RIGHT_TO_LEFT_MARK + message;
}
