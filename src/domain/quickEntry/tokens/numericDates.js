import { WORD_END, WORD_START } from '../lexicon';
import { getContext } from './scanner';

const NUMBER_START = String.raw`(?<![\da-z]|\d[./:-])`;
const YEAR_FIRST = new RegExp(
  String.raw`${NUMBER_START}(20\d\d)([-/.])(\d{1,2})\2(\d{1,2})(?:t(?=\d)|(?!\d))`,
  'g',
);
const YEAR_LAST = new RegExp(
  String.raw`${NUMBER_START}(\d{1,2})([-/.])(\d{1,2})\2(\d{4}|\d\d)(?![\d:]|[./]\d)`,
  'g',
);
const SLASHED = new RegExp(String.raw`${NUMBER_START}(\d{1,2})/(\d{1,2})(?![\d/])`, 'g');
const DOTTED = new RegExp(
  String.raw`${NUMBER_START}(\d{1,2})\.(0\d|1[0-2]|\d(?=\.))(\.?)(?!\d)`,
  'g',
);

/** `swappedDate` is the other order of day and month, which a weekday in the text can select. */
function createDate(first, second, isMonthFirst, year) {
  const orders = [
    { day: Number(first), month: Number(second), year },
    { day: Number(second), month: Number(first), year },
  ];
  const [date, swappedDate] = (isMonthFirst ? orders.reverse() : orders).filter(
    ({ day, month }) => month >= 1 && month <= 12 && day >= 1 && day <= 31,
  );
  return { type: 'date', ...date, swappedDate, isUnresolved: !date };
}

/** Reads '2027-01-18', '18.01.2027' and '18/1'. */
export function scanNumericDates(scanner, { isMonthFirst }) {
  scanner.scan(YEAR_FIRST, ([, year, , month, day]) => ({
    type: 'date',
    year: Number(year),
    month: Number(month),
    day: Number(day),
  }));
  scanner.scan(YEAR_LAST, ([, first, separator, second, year]) =>
    createDate(first, second, isMonthFirst && separator !== '.', Number(year.padStart(4, '20'))),
  );
  scanner.scan(SLASHED, ([, first, second]) => {
    const date = createDate(first, second, isMonthFirst);
    return !date.isUnresolved && date;
  });
}

function compileClockPrefix({ getWords }) {
  return new RegExp(`^,? ${WORD_START}${getWords('weakClockPrefix')}${WORD_END} ?\\d`);
}

/** Reads '19.01' where it cannot be the clock time, because of its last dot or another time. */
export function scanDottedDates(scanner, grammar) {
  const hasClock = scanner.tokens.some(({ type }) => type === 'clock');
  scanner.scan(DOTTED, match => {
    const [, day, month, lastDot] = match;
    const { after } = getContext(match);
    const isDate =
      hasClock || (lastDot && after.trim()) || grammar.compile(compileClockPrefix).test(after);
    return isDate && Number(month) > 0 && createDate(day, month, false);
  });
}
