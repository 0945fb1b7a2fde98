// Finds a clock time or delay that is only part of a longer expression, such as the '3' of '3 y 20'
// or the 'two minutes' of 'twenty two minutes'. Such a time is dropped.
import { joinAlternatives, WORD_END, WORD_START } from './lexicon';
import { listNumberEntries } from './tokens/entries';
import { findMatches } from './tokens/scanner';

const CONTEXT_LENGTH = 30;
const DIGITS = String.raw`(?<![\d:.])[0-5]?\d(?!\d|[:./]\d)`;

const listMinuteEntries = vocabulary =>
  listNumberEntries(vocabulary).filter(([, value]) => value === 5 || value >= 10);

function compilePatterns({ collect, getWords, getLexicon }) {
  const getNumerals = listEntries =>
    `(?:${getWords('otherNumerals')}|${getLexicon(listEntries).source})`;
  const numeral = getNumerals(listNumberEntries);
  const number = `(?:${DIGITS}|${numeral})`;
  const minuteUnit = joinAlternatives(collect(({ units }) => units.minute));
  const getSource = field =>
    getWords(field)
      .replaceAll('NUMBER', () => number)
      .replaceAll('MINUTE_UNIT', () => minuteUnit);
  const wordAfterMinutes = `(?:${minuteUnit}|${numeral}|${getWords('wordsAfterHour')})`;
  const continuations = [
    // '15h7', '3,30' and '3-30'.
    String.raw`[,;]?\d|-[3-5]\d`,
    // 'Three twenty' and 'thirty-two'.
    `(?: ${getNumerals(listMinuteEntries)}|-${numeral})${WORD_END}`,
    // The number of 'at 3 20 with Sam' gives minutes, and that of 'at 3 two pills' is a count.
    String.raw` ${number}${WORD_END} ?(?:$|[\n\0,.!?]|${wordAfterMinutes}${WORD_END})`,
    `${getSource('unreadMinutes')}${WORD_END}`,
  ];
  return {
    continuation: new RegExp(`^(?:${continuations.join('|')})`),
    leadingMinutes: new RegExp(`${WORD_START}${getSource('unreadLeadingMinutes')}`, 'g'),
    leadingNumber: new RegExp(
      `${WORD_START}(?:${numeral}|${number} ?(?:-|${getWords('rangeSeparator')})) ?$`,
    ),
    ambiguousRange: new RegExp(`^${getSource('ambiguousRanges')}`),
    change: new RegExp(`${WORD_START}${getWords('changeWords')}${WORD_END}`),
    replacement: new RegExp(`^ ${getWords('replacementPrefix')} ${number}${WORD_END}`),
  };
}

const getTextBefore = (text, index) => text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
const getTextFrom = (text, index) => text.slice(index, index + CONTEXT_LENGTH);

/** Returns `remainingText` with the `tokens` that no phrase holds unmasked, such as a stray number. */
export function getUnreadText({ tokens, foldedText, remainingText }, phrases) {
  return tokens
    .filter(token => !phrases.some(({ start, end }) => start <= token.start && token.end <= end))
    .reduce(
      (text, { start, end }) =>
        text.slice(0, start) + foldedText.slice(start, end) + text.slice(end),
      remainingText,
    );
}

/** Returns the length of the unread minutes after `anchor`, as in '3 y 20', or 0. */
function getContinuationLength(anchor, { unreadText }, { continuation }) {
  const match = anchor.isOpenEnded && continuation.exec(getTextFrom(unreadText, anchor.end));
  return match ? match[0].length : 0;
}

/** True for the '15 Uhr' of 'um 7 vor 15 Uhr', where the minutes were read as a time of their own. */
function continuesEarlierAnchor(clock, context, patterns) {
  const earlier = context.anchors.filter(({ end }) => end < clock.start).pop();
  return (
    Boolean(earlier) &&
    earlier.end + getContinuationLength(earlier, context, patterns) > clock.start
  );
}

/** True for '7 past 3pm'. A match may extend into `clock`, as in 'cuarto para las 9'. */
function hasLeadingMinutes(clock, { foldedText, unreadText }, { leadingMinutes }) {
  const before = getTextBefore(unreadText, clock.start);
  return findMatches(before + foldedText.slice(clock.start, clock.end), leadingMinutes).some(
    ({ 0: text, index }) => index < before.length && index + text.length >= before.length,
  );
}

/** True for 'at 10 to 3', which is 2:50 or starts at 10. */
function startsAmbiguousRange(clock, { foldedText }, { ambiguousRange }) {
  return clock.minute === 0 && ambiguousRange.test(getTextFrom(foldedText, clock.start));
}

/** True for 'moved from 3pm to 4', of which only the replaced time was read. */
function hasUnreadReplacement(clock, { foldedText, unreadText }, { change, replacement }) {
  return replacement.test(getTextFrom(unreadText, clock.end)) && change.test(foldedText);
}

/** True for the 'two minutes from now' of 'twenty two minutes from now'. */
function hasLeadingNumber(delay, { foldedText }, { leadingNumber }) {
  return !delay.hasPrefix && leadingNumber.test(getTextBefore(foldedText, delay.start));
}

const CHECKS_BY_TYPE = {
  clock: [continuesEarlierAnchor, hasLeadingMinutes, startsAmbiguousRange, hasUnreadReplacement],
  delay: [hasLeadingNumber],
};

/** True if the text around `anchor`, a clock time or a delay, holds an unread part of that time. */
export function isPartialTime(anchor, context) {
  const patterns = context.grammar.compile(compilePatterns);
  return (
    getContinuationLength(anchor, context, patterns) > 0 ||
    CHECKS_BY_TYPE[anchor.type].some(check => check(anchor, context, patterns))
  );
}
