import { replaceText } from './textReplacement';

// Chat apps and web pages add direction marks and zero-width characters to copied text. The
// joiners are absent, because emoji and Arabic script need them.
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const TYPOGRAPHIC_SPACES = /[\u00a0\u2000-\u200a\u202f\u3000]/g;
const OTHER_LINE_BREAKS = ['\r\n', '\r', '\v', '\u2028', '\u2029'];

export function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Returns `text` in NFC, without invisible characters and with ASCII spaces. It looks the same. */
export function normalizePastedText(text) {
  return removeInvisibleCharacters(text).replace(TYPOGRAPHIC_SPACES, ' ').normalize('NFC');
}

/** Returns `text` with LF in place of every other line break. */
export function normalizeLineBreaks(text) {
  return OTHER_LINE_BREAKS.reduce(
    (result, lineBreak) => replaceText(result, lineBreak, '\n'),
    text,
  );
}
