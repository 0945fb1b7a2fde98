// Arabic and Chinese are absent, because their words take prefixes or have no spaces between them.
const WORD_START = '(?<![a-zß-ɏəа-я])(?=[a-zß-\\uffff])';

/** Returns the pattern source for any entry of `wordList` from constants/invitationWords.js. */
export function joinWords(wordList) {
  return `(?:${wordList.trim().split(/\s+/).join('|').replace(/_/g, '[\\s-]')})`;
}

/** Returns a pattern that finds any entry of `wordList` in lower-case text. */
export function createWordPattern(wordList, flags) {
  return new RegExp(WORD_START + joinWords(wordList), flags);
}

/** Returns a pattern that matches where any of `patterns` does. One test costs less than several. */
export function combinePatterns(patterns) {
  return new RegExp(patterns.map(({ source }) => source).join('|'));
}
