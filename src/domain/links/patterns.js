import { replaceText } from '../../utils/textReplacement';

// Arabic and Chinese are absent, because their words take prefixes or have no spaces between them.
const WORD_START = '(?<![a-zß-ɏəа-я])(?=[a-zß-\\uffff])';

/** Returns `text` in lower case and with the same length, which 'İ' would otherwise change. */
export function foldCase(text) {
  return replaceText(text, 'İ', 'i').toLowerCase();
}

/** Returns the pattern source for any entry of `wordList` from constants/invitationWords.js. */
export function joinWords(wordList) {
  const entries = wordList.trim().split(/\s+/).join('|');
  // The upper case of the Turkish 'ı' is 'I', which `foldCase` turns into 'i'.
  return `(?:${entries.replaceAll('_', '[\\s-]').replaceAll('ı', '[ıi]')})`;
}

/** Returns a pattern that finds any entry of `wordList` in text from `foldCase`. */
export function createWordPattern(wordList, flags) {
  return new RegExp(WORD_START + joinWords(wordList), flags);
}

/** Returns a pattern that matches where any of `patterns` does. One test costs less than several. */
export function combinePatterns(patterns) {
  return new RegExp(patterns.map(({ source }) => source).join('|'));
}
