import { listWeeks } from './calendarMonths';

test.each([
  ['2027-02-01', 1, '2027-02-01', 4],
  ['2027-02-01', 0, '2027-01-31', 5],
  ['2027-05-01', 1, '2027-04-26', 6],
  ['2027-05-01', 6, '2027-05-01', 5],
])(
  'the weeks of %s from weekday %i start on %s and number %i',
  (month, firstWeekday, expectedStart, expectedCount) => {
    const weeks = listWeeks(month, firstWeekday);
    expect([weeks[0][0], weeks.length]).toEqual([expectedStart, expectedCount]);
  },
);
