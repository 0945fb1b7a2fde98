import { foldNonAscii } from '../../utils/textFolding';

// Chinese has no word boundaries, so its characters are not letters here.
export const LETTER = String.raw`[a-z\u00df\u0430-\u044f\u0621-\u064a]`;
export const WORD_START = `(?<!${LETTER})`;
export const WORD_END = `(?!${LETTER})`;
const NO_MATCH = '(?!)';

/** Returns one pattern source, for folded text, that matches any of `sources`. */
export function joinAlternatives(sources) {
  return `(?:${foldNonAscii(sources.filter(Boolean).join('|')) || NO_MATCH})`;
}

/**
 * Returns `{ source, capture, read }` for `entries` of `[pattern source, value]`. `capture(name)`
 * is `source` with a named group for each entry, and `read(name, match)` returns the value of the
 * entry that matched there, or undefined.
 */
export function createLexicon(entries) {
  const definedEntries = entries.filter(([source]) => source);
  const sources = definedEntries.map(([source]) => source);
  return {
    source: joinAlternatives(sources),
    capture: name =>
      `(?<${name}>${joinAlternatives(sources.map((source, index) => `(?<${name}${index}>${source})`))})`,
    read: (name, { groups }) =>
      groups[name] && definedEntries.find((_, index) => groups[`${name}${index}`])[1],
  };
}
