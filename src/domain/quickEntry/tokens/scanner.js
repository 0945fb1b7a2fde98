import { foldDigits, foldText } from '../../../utils/textFolding';

const TOKEN_MASK = '\0';
const IGNORED_MASK = '_';
const CONTEXT_LENGTH = 40;

function maskSpans(text, spans, mask) {
  let result = '';
  for (const { start, end } of spans) {
    result += text.slice(result.length, start) + mask.repeat(end - start);
  }
  return result + text.slice(result.length);
}

/** Returns the text that precedes and the text that follows `match`. */
export function getContext({ 0: text, index, input }) {
  const end = index + text.length;
  return {
    before: input.slice(Math.max(0, index - CONTEXT_LENGTH), index),
    after: input.slice(end, end + CONTEXT_LENGTH),
  };
}

export function findMatches(text, globalPattern) {
  const matches = [];
  for (let match = globalPattern.exec(text); match; match = globalPattern.exec(text)) {
    matches.push(match);
  }
  return matches;
}

/**
 * Returns a scanner that collects the `tokens` of `text`, each `{ start, end, ...fields }`.
 * `remainingText` is the folded text with all that was read masked, so nothing is read twice.
 */
export function createScanner(text) {
  const originalText = foldDigits(text).replaceAll(TOKEN_MASK, ' ');
  const foldedText = foldText(originalText);
  const scanner = {
    originalText,
    foldedText,
    remainingText: foldedText,
    tokens: [],
    /** `tokens` are in ascending order and do not overlap. */
    addTokens(tokens) {
      scanner.tokens.push(...tokens);
      scanner.remainingText = maskSpans(scanner.remainingText, tokens, TOKEN_MASK);
    },
    /** Adds a token for each match of `pattern` for which `readFields(match)` returns fields. */
    scan(pattern, readFields) {
      const tokens = findMatches(scanner.remainingText, pattern).flatMap(match => {
        const fields = readFields(match);
        return fields ? { start: match.index, end: match.index + match[0].length, ...fields } : [];
      });
      scanner.addTokens(tokens);
    },
    ignore(pattern) {
      scanner.remainingText = scanner.remainingText.replace(pattern, match =>
        IGNORED_MASK.repeat(match.length),
      );
    },
  };
  return scanner;
}
