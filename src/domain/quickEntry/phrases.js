// A phrase is a run of tokens with only punctuation and filler words between them, such as
// 'on Friday, 18 Jan at 3-4pm ET'. It has at most one clock time or delay, its `anchor`.
import { foldForFillers } from './fillers';
import { WORD_END } from './lexicon';
import { getRangeStartPeriod } from './timeResolution';

const MAX_GAP_LENGTH = 24;
const DATE_FIELDS = ['day', 'weekday', 'dayOffset'];

function compilePatterns({ getWords }) {
  return {
    filler: new RegExp(String.raw`^(?:[ ,.()[\]|·•⋅@-]|${getWords('fillers')}${WORD_END})*$`),
    range: new RegExp(`^ ?(?:[-~]|${getWords('rangeSeparator')})? ?$`),
    conjunction: new RegExp(`^ ?${getWords('and')}? ?$`),
    change: new RegExp(`${getWords('changeWords')}${WORD_END}`),
  };
}

const isAnchor = ({ type }) => type === 'clock' || type === 'delay';
const isNear = (first, second) => first && second && second.start - first.end <= 2;

function repeatsDateField(phrase, token) {
  const hasField = (other, field) => other[field] !== undefined;
  return DATE_FIELDS.some(
    field => hasField(token, field) && phrase.tokens.some(other => hasField(other, field)),
  );
}

/** In '11-1pm' and '2-4pm', the end's period also tells the start's. '9-17' starts at 09:00. */
function inheritPeriod(start, end) {
  if (end.hour > 12 && start.hour + 12 >= end.hour) {
    return { ...start, isLiteral: true };
  }
  if (start.period || !['am', 'pm'].includes(end.period)) {
    return start;
  }
  return { ...start, period: getRangeStartPeriod(start, end, end.period) };
}

/** True for the 5 of 'from 9 to 5 in the evening', but not the 20 of 'las 9 y 20 de la noche'. */
function followsRangeStart(token, previous, foldedText, { range, conjunction }) {
  if (previous?.type !== 'clock') {
    return false;
  }
  const gap = foldedText.slice(previous.end, token.start);
  return range.test(gap) && (previous.hasRangePrefix || !conjunction.test(gap));
}

/** True for the period of '9点-下午5点', which belongs to the end of the range. */
function opensRangeEnd(tokens, index, foldedText, patterns) {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  return (
    token?.type === 'period' &&
    next?.type === 'clock' &&
    isNear(token, next) &&
    followsRangeStart(token, previous, foldedText, patterns)
  );
}

/** The 18 of 'Monday 18 at 3pm' is a day, and the 4 of 'Level 4 tomorrow at 3' is no time at all. */
function resolveBareNumbers(tokens, foldedText, patterns) {
  const isBare = token =>
    token.type === 'clock' && !token.isCertain && !token.hasMarker && !token.isDigital;
  return tokens.flatMap((token, index) => {
    const [previous, next, afterNext] = [tokens[index - 1], tokens[index + 1], tokens[index + 2]];
    if (!isBare(token) || (token.isInRange && next?.type !== 'delay')) {
      return token;
    }
    if (
      previous?.weekday !== undefined &&
      isNear(previous, token) &&
      next?.type === 'clock' &&
      next.start - token.end <= MAX_GAP_LENGTH
    ) {
      return { type: 'date', day: token.hour, start: token.start, end: token.end };
    }
    const hasOtherClock = [tokens[index - 2], previous, next, afterNext].some(
      other => other && isAnchor(other) && !isBare(other),
    );
    const followsDay = isNear(previous, token) && previous.type !== 'zone';
    const precedesPeriod =
      isNear(token, next) && (next.type === 'zone' || (next.type === 'period' && !next.isNoun));
    const endsRange =
      (precedesPeriod && followsRangeStart(token, previous, foldedText, patterns)) ||
      opensRangeEnd(tokens, index - 1, foldedText, patterns);
    return endsRange || (!hasOtherClock && (followsDay || precedesPeriod)) ? token : [];
  });
}

/** Returns the phrases of `tokens`, each `{ start, end, tokens, anchor }`. */
export function groupPhrases({ tokens, originalText, foldedText }, grammar) {
  const patterns = grammar.compile(compilePatterns);
  const { filler, range, change } = patterns;
  // In 'moved from 3pm to 4pm', the second time replaces the first.
  const hasRanges = !change.test(foldedText);
  const phrases = [];
  const resolvedTokens = resolveBareNumbers(tokens, foldedText, patterns);
  for (const [index, token] of resolvedTokens.entries()) {
    const phrase = phrases[phrases.length - 1];
    const gap =
      phrase && token.start - phrase.end <= MAX_GAP_LENGTH
        ? foldForFillers(originalText.slice(phrase.end, token.start), grammar)
        : '\n';
    const endsRange =
      phrase?.anchor?.type === 'clock' &&
      token.type === 'clock' &&
      range.test(foldedText.slice(phrase.end, token.start)) &&
      (hasRanges || gap.includes('-'));
    const isAdjacent =
      filler.test(gap) &&
      !(isAnchor(token) && phrase.anchor) &&
      !repeatsDateField(phrase, token) &&
      !opensRangeEnd(resolvedTokens, index, foldedText, patterns);
    if (endsRange) {
      // Without a separator, the second number of 'three twenty pm' gives minutes.
      const { isOpenEnded, isDigital } = phrase.anchor;
      const isUnresolved = isOpenEnded && !isDigital && gap === ' ' && !token.hasPrefix;
      const isCertain = phrase.anchor.isCertain || token.isCertain;
      const anchor = {
        ...inheritPeriod(phrase.anchor, token),
        isCertain,
        isUnresolved,
        rangeEnd: token,
      };
      Object.assign(phrase, { end: token.end, anchor });
    } else if (token.needsClockBefore && !(isAdjacent && phrase.anchor)) {
      continue;
    } else if (isAdjacent) {
      phrase.tokens.push(token);
      Object.assign(phrase, { end: token.end, anchor: isAnchor(token) ? token : phrase.anchor });
    } else {
      phrases.push({
        start: token.start,
        end: token.end,
        tokens: [token],
        anchor: isAnchor(token) ? token : null,
      });
    }
  }
  return phrases;
}
