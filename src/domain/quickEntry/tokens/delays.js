import { DAY_MINUTES } from '../../../constants/time';
import { LETTER, WORD_END, WORD_START } from '../lexicon';
import { listKeyedEntries, listNumberEntries } from './entries';
import { findMatches, getContext } from './scanner';

const MINUTES_BY_UNIT = {
  second: 1 / 60,
  minute: 1,
  hour: 60,
  day: DAY_MINUTES,
  week: 7 * DAY_MINUTES,
};
const MONTHS_BY_UNIT = { month: 1, year: 12 };
const DECIMAL = String.raw`\d{1,4}(?:[.,]\d{1,2})?`;
const CAPITALIZED_WORDS = /^\d+(?: [A-ZÀ-Þ][a-zß-ÿ]+){2}$/;
const OPENING_QUOTE = /(?:(?:^|\s)["“„]|[«《])[^\n"“”»》]*$/;
const CLOSING_QUOTE = /^[^\n"„«《]*["“”»》]/;

function compilePatterns({ getWords, getLexicon }) {
  const amounts = getLexicon(vocabulary => [
    ...Object.entries(vocabulary.amounts),
    ...listNumberEntries(vocabulary),
  ]);
  const units = getLexicon(vocabulary => listKeyedEntries(vocabulary.units));
  const durations = getLexicon(vocabulary => Object.entries(vocabulary.durations ?? {}));
  const fractions = getLexicon(({ andHalf, andQuarter }) => [
    [andHalf, 0.5],
    [andQuarter, 0.25],
  ]);
  // A one-letter unit needs digits, because 'in a m…' and 'in as' are words.
  const createPart = (amount, unit, duration, earlyFraction, lateFraction) =>
    `(?:(?:${DECIMAL}|${amount}(?! ?[smhd]${WORD_END}))(?: ?${earlyFraction})? ?${unit}|${duration})${WORD_END}(?: ?${lateFraction}${WORD_END})?`;
  const part = createPart(
    amounts.source,
    units.source,
    durations.source,
    fractions.source,
    fractions.source,
  );
  const parts = String.raw`${part}(?:,? ?(?:${getWords('and')} ?)?${part}){0,2}(?<minutes>(?<=h)[0-5]\d| [0-5]\d(?![\d:.]| ?${LETTER}))?`;
  return {
    partSource: part,
    amounts,
    units,
    durations,
    fractions,
    part: new RegExp(
      createPart(
        amounts.capture('amount'),
        units.capture('unit'),
        durations.capture('duration'),
        fractions.capture('early'),
        fractions.capture('late'),
      ),
      'g',
    ),
    timerSubject: new RegExp(`^${getWords('timerSubjects')}:? ?$`),
    unitlessDelay: new RegExp(`${WORD_START}${getWords('unitlessDelay')}`, 'g'),
    delay: new RegExp(
      String.raw`${WORD_START}(?<prefix>${getWords('delayPrefix')} ?|\+)?(?<![\d.,:])${parts}(?:(?<suffix> ?${getWords('delaySuffix')}${WORD_END})|(?<offsetSuffix> ${getWords('offsetSuffix')}))?(?<continuation>(?= ${getWords('notAfterDelay')}${WORD_END}) )?`,
      'g',
    ),
  };
}

function readPart(match, { amounts, units, durations, fractions }) {
  const fraction = fractions.read('early', match) ?? fractions.read('late', match) ?? 0;
  if (match.groups.duration) {
    return { unit: 'minute', amount: durations.read('duration', match) + fraction * 60 };
  }
  const amount = amounts.read('amount', match) ?? parseFloat(match[0].replace(',', '.'));
  return { unit: units.read('unit', match), amount: amount + fraction };
}

function readParts(match, patterns) {
  return findMatches(match[0], patterns.part).map(part => readPart(part, patterns));
}

/** True for a delay in the name of a film or book: one in quotation marks, or '28 Days Later'. */
function isInName({ 0: text, index }, originalText) {
  const { before, after } = getContext({ 0: text, index, input: originalText });
  return (
    CAPITALIZED_WORDS.test(originalText.slice(index, index + text.length)) ||
    (OPENING_QUOTE.test(before) && CLOSING_QUOTE.test(after))
  );
}

/**
 * True if the whole text is a timer such as 'pasta 11 mins'. The duration of 'yoga 30 min' is a
 * length, and the hours of 'pizza 19h30' are a clock time.
 */
function isTimer(match, patterns) {
  const { before, after } = getContext(match);
  return (
    after === '' &&
    patterns.timerSubject.test(before) &&
    readParts(match, patterns).every(({ unit }) => unit === 'minute')
  );
}

function readDelay(match, patterns) {
  const { prefix, suffix, offsetSuffix, continuation, minutes: trailingMinutes = 0 } = match.groups;
  if (!(prefix || suffix || offsetSuffix || isTimer(match, patterns)) || continuation) {
    return null;
  }
  const parts = readParts(match, patterns);
  const sumParts = factorByUnit =>
    parts.reduce((sum, { unit, amount }) => sum + amount * (factorByUnit[unit] ?? 0), 0);
  const minutes = sumParts(MINUTES_BY_UNIT) + Number(trailingMinutes);
  const monthOffset = sumParts(MONTHS_BY_UNIT);
  if (offsetSuffix && !prefix) {
    return minutes % DAY_MINUTES === 0 && { type: 'date', addedDays: minutes / DAY_MINUTES };
  }
  // Days count on the calendar, and hours on the clock, which differs at a daylight-saving change.
  if (minutes % DAY_MINUTES > 0 || parts.some(({ unit }) => unit === 'hour')) {
    return {
      type: 'delay',
      minutes,
      hasPrefix: Boolean(prefix),
      // Minutes can still follow 'in 2 hours'.
      isOpenEnded: !suffix && minutes % 60 === 0,
      isUnresolved: monthOffset > 0,
    };
  }
  const isUnresolved = !Number.isInteger(monthOffset) || minutes + monthOffset === 0;
  return {
    type: 'date',
    dayOffset: minutes / DAY_MINUTES,
    monthOffset,
    isDayDelay: true,
    isUnresolved,
  };
}

/** Returns the pattern source of an amount with its unit, such as '15 min' or 'half an hour'. */
export function getDurationSource(grammar) {
  return grammar.compile(compilePatterns).partSource;
}

/** Reads 'in 20 minutes', 'in 20', '1h30 from now' and 'in 3 days'. */
export function scanDelays(scanner, grammar) {
  const patterns = grammar.compile(compilePatterns);
  scanner.scan(
    patterns.delay,
    match => !isInName(match, scanner.originalText) && readDelay(match, patterns),
  );
  scanner.scan(patterns.unitlessDelay, ([text]) => ({
    type: 'delay',
    minutes: Number(text.match(/\d+/)[0]),
    hasPrefix: true,
  }));
}
