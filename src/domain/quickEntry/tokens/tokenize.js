import { WORD_END, WORD_START } from '../lexicon';
import { scanCertainClocks, scanProbableClocks } from './clocks';
import { scanDayWords, scanShortDates } from './dayWords';
import { scanDelays } from './delays';
import { scanDottedDates, scanNumericDates } from './numericDates';
import { createScanner } from './scanner';
import { scanWrittenDates } from './writtenDates';
import { scanUtcOffsets, scanZoneNames } from './zones';

const ADDRESSES = /(?:https?:\/\/|www\.)[!-~]+|@[a-z][a-z\d.-]+/g;
const PHONE_NUMBERS =
  /\+\d[\d ().-]{7,16}\d|\b\d{3}[ .-]\d{3,4}[ .-]\d{3,4}\b|\b0\d(?:[ .]\d\d){4}\b|\d{5,}/g;
const PRICES = /[$£€¥₽₺#] ?\d[\d.,]*|\d[\d.,]{0,9} ?[$£€₽₺%°]/g;
// '[10/01/2027, 14:02] Sam:', '10/01/2027, 14:02 - Sam:' and 'On 10 Jan, Sam wrote:'.
const CHAT_TIMESTAMPS =
  /^\[[\d/.,: apm-]{4,30}\]|^[\d/.]{6,10}, [\d: apm]{4,8} - (?=[^\n:]{1,30}:)|^(?:on|am|le|el|il) .{8,120}(?:wrote|schrieb.{0,60}|a ecrit ?|escribio|ha scritto):/gm;

function compileIgnoredPatterns({ getWords }) {
  const clockEnd = `(?![\\d:.]* ?(?:[ap]m|${getWords('clockSuffix')})${WORD_END})`;
  return [
    new RegExp(`${WORD_START}${getWords('openingHours')}(?:[^\\n.。]|\\.(?! ))*`, 'g'),
    new RegExp(`^${getWords('headerLines')} ?:.*(?:[@_].*|20\\d\\d.*)(?:\\ndate:.*)?`, 'gm'),
    new RegExp(`${WORD_START}${getWords('ignored')}${WORD_END}(?!\\d)`, 'g'),
    new RegExp(`${WORD_START}${getWords('datesInAddresses')}${WORD_END}`, 'g'),
    new RegExp(`\\b[1-3]/[2-48] ?${getWords('quantities')}${WORD_END}`, 'g'),
    // 'Version 2.10' and 'Room 12 Jan 18'. The 3 of 'Flight 3 September' is left for the date.
    new RegExp(
      String.raw`${WORD_START}${getWords('labels')}:? ?\d{1,4}(?:(?:\.\d{1,3}){1,2}(?![\d:/]|\.\d)|(?= [a-z]{3,9} \d\d?(?![\d:.h]| ?[ap]m)))${clockEnd}`,
      'g',
    ),
    new RegExp(`${WORD_START}${getWords('colonLabels')}:? \\d{1,3}:\\d{1,3}${clockEnd}`, 'g'),
  ];
}

function compileQuantityPattern({ getWords }) {
  const labelledNumber = String.raw`${WORD_START}${getWords('labels')}:? ?\d{1,4}`;
  const quantity = String.raw`\d{1,4}(?:[.,]\d{1,3})? ?${getWords('quantities')}${WORD_END}`;
  return new RegExp(`${labelledNumber}|${quantity}`, 'g');
}

/**
 * Returns `{ tokens, originalText, foldedText, remainingText }`. `tokens` are the dates, clock
 * times, periods, delays and zones of `text` in order. Each step reads what the earlier ones left,
 * so the unambiguous forms come first.
 */
export function tokenize(text, grammar, deviceTimeZone) {
  const scanner = createScanner(text);
  const ignoredPatterns = [ADDRESSES, CHAT_TIMESTAMPS, PHONE_NUMBERS, PRICES];
  [...ignoredPatterns, ...grammar.compile(compileIgnoredPatterns)].forEach(scanner.ignore);
  scanNumericDates(scanner, grammar);
  scanUtcOffsets(scanner);
  scanDelays(scanner, grammar);
  scanCertainClocks(scanner, grammar);
  scanDottedDates(scanner, grammar);
  scanDayWords(scanner, grammar);
  scanZoneNames(scanner, grammar, deviceTimeZone);
  scanWrittenDates(scanner, grammar);
  scanner.ignore(grammar.compile(compileQuantityPattern));
  scanShortDates(scanner, grammar);
  scanProbableClocks(scanner, grammar);
  const tokens = scanner.tokens.sort((first, second) => first.start - second.start);
  const { originalText, foldedText, remainingText } = scanner;
  return { tokens, originalText, foldedText, remainingText };
}
