import { LETTER, WORD_END, WORD_START } from '../lexicon';
import { listNumberEntries } from './entries';
import { getContext } from './scanner';

const PERIOD_BY_MERIDIEM = { a: 'am', p: 'pm' };
const NEXT_TO_TOKEN = { before: /\0[ ,.]{0,2}$/, after: /^ ?\0/ };
const BARE_RANGE_START = /\0,? (?:at )?\d{1,2} ?- ?$/;
const COMING_YEAR = /^20(?!30|45)[2-9]/;
const PAST_YEAR = /^19[4-9]/;
const AT_SENTENCE_START = /(?:^|[\n.!?]) ?$/;

function compilePatterns({ getWords, getLexicon }) {
  const numbers = getLexicon(listNumberEntries);
  const minutesBefore = getLexicon(vocabulary =>
    Object.entries(vocabulary.minutesBeforeHour ?? {}),
  );
  const minutesAfter = getLexicon(vocabulary => Object.entries(vocabulary.minutesAfterHour ?? {}));
  const prefix = `(?:(?:(?<prefix>${getWords('clockPrefix')})|(?<weakPrefix>${getWords('weakClockPrefix')})) ?)?`;
  const digits = String.raw`(?<!\d|\d[.,:/])(?<digits>\d{1,2})(?:(?<separator>[:.h]|${getWords('minuteSeparator')}|)(?<minute>[0-5]\d)(?<seconds>:[0-5]\d(?:\.\d+)?)?)?(?!\d|[.:/]\d)`;
  const named = `(?<noon>${getWords('noon')})|(?<midnight>${getWords('midnight')})`;
  const minuteSuffix = getWords('minuteSuffix');
  const lateMinute = String.raw`(?:(?:(?<lateMinute>[0-5]\d| [0-5][05]|\d(?=${minuteSuffix}))(?![\d.:/])|零?${numbers.capture('minuteWord')})(?! ?${getWords('quantities')})${minuteSuffix}?)`;
  const suffix = `(?: ?(?<suffix>${getWords('clockSuffix')})${WORD_END}${lateMinute}?| ?(?<weakSuffix>${getWords('weakClockSuffix')})${WORD_END})?`;
  const meridiem = String.raw`(?:(?!${getWords('notMeridiem')}) ?(?<meridiem>[ap])(?:\. ?m\.?|m)|(?<shortMeridiem>[ap]))?`;
  const hour = `(?:${named}|${digits}|${numbers.capture('hourWord')})`;
  return {
    numbers,
    minutesBefore,
    minutesAfter,
    clock: new RegExp(
      `${WORD_START}${prefix}(?:${minutesBefore.capture('before')} ?)?${hour}${suffix}` +
        `(?: ?${minutesAfter.capture('after')})?${meridiem}(?:${WORD_END}|(?<=:\\d\\d)(?=z))`,
      'g',
    ),
    phraseEnd: new RegExp(
      `^(?: ?(?:$|[\\n\\0,;!?()]|[.:](?!\\d)|-(?!\\d|${LETTER}))| ${getWords('wordsAfterHour')}${WORD_END})`,
    ),
    rangePrefix: new RegExp(`^${getWords('rangePrefix')}`),
    trailingRangePrefix: new RegExp(`${WORD_START}${getWords('rangePrefix')} $`),
    rangeStart: new RegExp(`^ ?(?:[-~]|${getWords('rangeSeparator')}) ?\\0`),
    bareRange: new RegExp(`^ ?(?:-|${getWords('rangeSeparator')}) ?\\d{1,2}(?!\\d| ?${LETTER})`),
  };
}

/** True after 'between', which can be the prefix of `match` or precede it: 'tra le ore 9'. */
function followsRangePrefix(match, { rangePrefix, trailingRangePrefix }) {
  return rangePrefix.test(match[0]) || trailingRangePrefix.test(getContext(match).before);
}

function readClock(match, patterns) {
  const { numbers, minutesBefore, minutesAfter } = patterns;
  const {
    digits,
    separator,
    minute,
    lateMinute,
    suffix,
    noon,
    midnight,
    meridiem,
    shortMeridiem,
    seconds,
  } = match.groups;
  const hour = noon || midnight ? 12 : Number(digits ?? numbers.read('hourWord', match));
  const minuteOffset =
    (minutesBefore.read('before', match) ?? 0) + (minutesAfter.read('after', match) ?? 0);
  const period = noon ? 'pm' : midnight ? 'evening' : PERIOD_BY_MERIDIEM[meridiem ?? shortMeridiem];
  const hasRangePrefix = followsRangePrefix(match, patterns);
  return {
    type: 'clock',
    hour,
    minute: Number(minute ?? lateMinute ?? numbers.read('minuteWord', match) ?? 0) + minuteOffset,
    period,
    isLiteral:
      hour === 0 ||
      hour > 12 ||
      Boolean(digits?.startsWith('0') && !period) ||
      Boolean(seconds && !period) ||
      (separator === '' && digits.length === 2 && !period),
    hasMinutes: Boolean(minute),
    hasPrefix: Boolean(match.groups.prefix || match.groups.weakPrefix),
    // Minutes can still follow '3' and 'noon', but not '3:00', '3pm' or 'between 3'.
    isOpenEnded: !(minute || lateMinute || meridiem || shortMeridiem || hasRangePrefix),
    hasRangePrefix,
    // The 'e 15' of 'tra le 14 e 15' can be the end of the range, unless another end follows.
    isUnresolved: hasRangePrefix && Boolean(match.groups.after),
    isDigital: Boolean(minute) || suffix === 'h',
  };
}

/** A certain clock time cannot be another kind of number. */
function isCertain({ groups }) {
  const {
    prefix,
    weakPrefix,
    separator,
    suffix,
    weakSuffix,
    meridiem,
    shortMeridiem,
    noon,
    midnight,
  } = groups;
  const hasMarker = prefix || suffix || meridiem || noon || midnight;
  const weakMarkers = [
    weakPrefix,
    weakSuffix,
    separator,
    shortMeridiem,
    groups.before,
    groups.after,
  ];
  return Boolean(
    hasMarker || separator === ':' || separator === 'h' || weakMarkers.filter(Boolean).length > 1,
  );
}

/** True for '0852', '1420' and '930'. Without 'at', '850' is an amount and '1945' is a year. */
function isCompactTime({ weakPrefix, digits, minute }) {
  const text = digits + minute;
  const isYear = COMING_YEAR.test(text) || (!weakPrefix && PAST_YEAR.test(text));
  const minuteStep = weakPrefix || digits.length === 2 ? 5 : 15;
  return /^0\d{3}/.test(text) || (minute % minuteStep === 0 && !isYear);
}

/** Decides by its surroundings whether a number such as '3', '9.30' or '0930' is a clock time. */
function isProbable(match, { phraseEnd, rangeStart, bareRange }) {
  const {
    weakPrefix,
    weakSuffix,
    separator,
    digits,
    minute,
    before: spokenMinutes,
    shortMeridiem,
  } = match.groups;
  const { before, after } = getContext(match);
  const followsToken = NEXT_TO_TOKEN.before.test(before);
  const precedesToken = NEXT_TO_TOKEN.after.test(after);
  const endsPhrase = phraseEnd.test(after);
  if (separator === '') {
    // '1030 hrs tomorrow' and 'tomorrow 0930 standup' need not end the phrase.
    const isMarked = weakSuffix
      ? digits.length === 2 && (followsToken || precedesToken)
      : followsToken && digits.startsWith('0');
    const isInTimePosition = isMarked || (endsPhrase && (weakPrefix || followsToken));
    return isInTimePosition && isCompactTime(match.groups);
  }
  if (weakPrefix) {
    const isInFixedPosition = followsToken || AT_SENTENCE_START.test(before);
    return endsPhrase || isInFixedPosition || rangeStart.test(after) || bareRange.test(after);
  }
  if (spokenMinutes || (separator && minute % 15 === 0) || shortMeridiem === 'p') {
    return endsPhrase || followsToken || AT_SENTENCE_START.test(before);
  }
  const hasTimeForm = separator || weakSuffix || match.groups.after;
  return (
    rangeStart.test(after) ||
    BARE_RANGE_START.test(before) ||
    (followsToken && (endsPhrase || hasTimeForm || bareRange.test(after))) ||
    (precedesToken && digits)
  );
}

/** True for the '3A' of a seat or a flat, unlike '3a', '3:10A' and 'at 3A'. */
function isLetteredNumber({ 0: text, index }, originalText) {
  return /^\d+[AP]$/.test(originalText.slice(index, index + text.length));
}

function scanClocks(scanner, grammar, isClock) {
  const patterns = grammar.compile(compilePatterns);
  scanner.scan(patterns.clock, match => {
    const { before, after } = getContext(match);
    const clock =
      isClock(match, patterns) &&
      !isLetteredNumber(match, scanner.originalText) &&
      readClock(match, patterns);
    return (
      clock &&
      clock.hour <= 24 && {
        ...clock,
        isCertain: isClock === isCertain,
        hasMarker: Boolean(
          match.groups.weakPrefix ||
          match.groups.weakSuffix ||
          match.groups.before ||
          match.groups.shortMeridiem,
        ),
        isInRange:
          patterns.rangeStart.test(after) ||
          (NEXT_TO_TOKEN.before.test(before) && patterns.bareRange.test(after)) ||
          BARE_RANGE_START.test(before),
      }
    );
  });
}

/** Reads '3pm', '15:30', 'a las 3' and 'noon'. */
export function scanCertainClocks(scanner, grammar) {
  scanClocks(scanner, grammar, isCertain);
}

/** Reads 'at 3' and the number of 'tomorrow 7'. The dates must have been scanned. */
export function scanProbableClocks(scanner, grammar) {
  scanClocks(scanner, grammar, isProbable);
}
