import { WORD_END, WORD_START } from '../lexicon';
import { listKeyedEntries } from './entries';
import { getContext } from './scanner';

const listWeekdayEntries = (names = []) =>
  names.map((name, weekday) => [name, { type: 'date', weekday }]);

function listDayWordEntries(vocabulary) {
  const listDatedPeriods = (periods, dayOffset) =>
    listKeyedEntries(periods, period => ({ type: 'date', dayOffset, period }));
  return [
    [vocabulary.unresolvedDates, { type: 'date', isUnresolved: true }],
    ...listDatedPeriods(vocabulary.todayPeriods, 0),
    ...listDatedPeriods(vocabulary.tomorrowPeriods, 1),
    ...listKeyedEntries(vocabulary.periods, period => ({ type: 'period', period })),
    ...listKeyedEntries(vocabulary.days, dayOffset => ({
      type: 'date',
      dayOffset: Number(dayOffset),
    })),
    ...listWeekdayEntries(vocabulary.weekdays),
    [vocabulary.nextWeek, { type: 'date', isNextWeek: true }],
    [vocabulary.afterToday, { type: 'date', isAfterToday: true }],
  ];
}

function compilePatterns({ getWords, getLexicon }) {
  const dayWords = getLexicon(listDayWordEntries);
  const abbreviations = getLexicon(vocabulary =>
    listWeekdayEntries(vocabulary.weekdayAbbreviations),
  );
  const periods = getLexicon(vocabulary => listKeyedEntries(vocabulary.periods));
  const clockStart = String.raw`(?:${getWords('weakClockPrefix')} ?)?\d`;
  return {
    dayWords,
    abbreviations,
    periods,
    dayWord: new RegExp(`${WORD_START}${dayWords.capture('word')}(?:'s)?${WORD_END}`, 'g'),
    compoundPeriod: new RegExp(`${periods.capture('period')}$`),
    periodNoun: new RegExp(`^${getWords('periodNouns')}$`),
    abbreviation: new RegExp(`${WORD_START}${abbreviations.capture('word')}${WORD_END}\\.?`, 'g'),
    timeStart: new RegExp(String.raw`^,? ?(?:the |den )?(?:\0|${clockStart})`),
    dayOfMonth: new RegExp(`(?<![\\da-z])${getWords('dayOfMonth')}`, 'g'),
  };
}

/** Reads 'tomorrow', 'tonight', 'next', 'Friday' and 'in the morning'. */
export function scanDayWords(scanner, grammar) {
  const { dayWord, dayWords, periodNoun, compoundPeriod, periods } =
    grammar.compile(compilePatterns);
  scanner.scan(dayWord, match => {
    const fields = dayWords.read('word', match);
    // German joins a weekday and a period: 'Freitagabend'.
    const periodMatch = fields.weekday !== undefined && compoundPeriod.exec(match[0]);
    return {
      period: periodMatch?.index > 0 ? periods.read('period', periodMatch) : undefined,
      isNoun: periodNoun.test(match[0]) || match[0].endsWith("'s"),
      ...fields,
    };
  });
}

/** Reads 'the 15th', and 'Sun' where it is next to a date or a time, unlike in 'Sun Life'. */
export function scanShortDates(scanner, grammar) {
  const { dayOfMonth, abbreviation, abbreviations, timeStart } = grammar.compile(compilePatterns);
  scanner.scan(dayOfMonth, ([text]) => ({ type: 'date', day: Number(text.match(/\d+/)[0]) }));
  scanner.scan(abbreviation, match => {
    const { before, after } = getContext(match);
    const endsTime = /(?:[\0\d],? (?:on |this )?)$/.test(before) && !/^ ?[a-z]/.test(after);
    return (
      (endsTime || timeStart.test(after) || /\0 on $/.test(before)) &&
      abbreviations.read('word', match)
    );
  });
}
