import { Chrono } from 'chrono-node/en';
import { WORD_END } from '../lexicon';
import { findMatches } from './scanner';

// chrono computes relative dates with local Date getters, which are stale on Hermes after travel.
// With this reference, such a result has a year before MIN_YEAR and is dropped. 1904 is a leap year.
const REFERENCE_DATE = new Date(Date.UTC(1904, 6, 1));
const MIN_YEAR = 2000;
// A day number with the unread text around it. Chinese also writes the number in characters.
const DATE_CANDIDATE = /[^\n\0_\d]{0,16}(?:\d|月)(?:[^\n\0_\d]{0,16}\d)*[^\n\0_\d]{0,16}/g;
const TRAILING_NUMBER = /[\s,/-]*\d+\s*$/;

function compileReaders({ collect, getLexicon }) {
  const months = getLexicon(({ months: names }) =>
    names?.split('|').map((name, index) => [name, index + 1]),
  );
  return {
    // The refiners would merge the dates with neighbouring numbers.
    chronos: collect(({ chrono }) => chrono).map(
      ({ parsers }) => new Chrono({ parsers, refiners: [] }),
    ),
    months,
    dayAndMonth: new RegExp(
      String.raw`(?<![\d:.])(?<day>\d{1,2}) ${months.capture('month')}(?: (?<year>20\d\d))?(?:['-]?[dt][ae])?${WORD_END}`,
      'g',
    ),
  };
}

function readResult({ start: components, index, text }, offset) {
  const year = components.isCertain('year') ? components.get('year') : undefined;
  const isRelative = year < MIN_YEAR && !text.includes(year);
  if (!components.isCertain('day') || !components.isCertain('month') || isRelative) {
    return [];
  }
  // chrono reads the 10 of '18 Jan 10' and the 1430 of '18 Jan 1430' as years.
  const hasYear = year >= MIN_YEAR && /\d{4}|[-/']\d\d$/.test(text);
  const dateText = year && !hasYear ? text.replace(TRAILING_NUMBER, '') : text.trimEnd();
  return {
    type: 'date',
    start: offset + index + dateText.length - dateText.trimStart().length,
    end: offset + index + dateText.length,
    day: components.get('day'),
    month: components.get('month'),
    year: hasYear ? year : undefined,
  };
}

function removeOverlaps(tokens) {
  const sortedTokens = tokens.sort(
    (first, second) => first.start - second.start || second.end - first.end,
  );
  return sortedTokens.reduce(
    (kept, token) => (token.start < kept[kept.length - 1]?.end ? kept : [...kept, token]),
    [],
  );
}

/** Reads dates with a month name, such as '18 Jan' and 'le 3 février 2027'. */
export function scanWrittenDates(scanner, grammar) {
  const { chronos, months, dayAndMonth } = grammar.compile(compileReaders);
  scanner.scan(dayAndMonth, match => ({
    type: 'date',
    day: Number(match.groups.day),
    month: months.read('month', match),
    year: match.groups.year && Number(match.groups.year),
  }));
  for (const chrono of chronos) {
    const tokens = findMatches(scanner.remainingText, DATE_CANDIDATE).flatMap(
      ({ 0: candidate, index }) => {
        const text = scanner.originalText.slice(index, index + candidate.length);
        return chrono.parse(text, REFERENCE_DATE).flatMap(result => readResult(result, index));
      },
    );
    scanner.addTokens(removeOverlaps(tokens));
  }
}
