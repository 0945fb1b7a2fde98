import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/time';
import { formatElapsedTime, formatRelativeTime, formatTimeSpan } from './timeSpanFormat';

test.each([
  [0, '1 s'],
  [10 * SECOND_MS, '10 s'],
  [59.5 * SECOND_MS, '1 min'],
  [14 * MINUTE_MS + 1, '15 min'],
  [HOUR_MS - 1, '1 h'],
  [165 * MINUTE_MS, '2 h 45 min'],
  [DAY_MS - 1, '1 day'],
  [30.5 * HOUR_MS, '1 day 6 h'],
  [11.9 * DAY_MS, '12 days'],
  [91 * DAY_MS, '3 months'],
  [364 * DAY_MS, '1 year'],
  [800 * DAY_MS, '2 years 2 months'],
])('formatTimeSpan(%d) is "%s"', (durationMs, expected) => {
  expect(formatTimeSpan(durationMs)).toBe(expected);
});

test.each([
  [59 * SECOND_MS, null],
  [119 * SECOND_MS, '1 min'],
  [65.5 * MINUTE_MS, '1 h 5 min'],
])('formatElapsedTime(%d) is %p', (durationMs, expected) => {
  expect(formatElapsedTime(durationMs)).toBe(expected);
});

test.each([
  [24 * MINUTE_MS, 0, 'in 24 min'],
  [182 * MINUTE_MS, 0, 'in 3 h 02'],
  [3 * HOUR_MS, 0, 'in 3 h'],
  [21.5 * HOUR_MS, 1, 'in 21 h'],
  [26 * HOUR_MS, 2, 'in 2 days'],
  [800 * DAY_MS, 800, 'in 2 years'],
  [-30 * SECOND_MS, 0, 'just now'],
  [-25.5 * MINUTE_MS, 0, '25 min ago'],
  [-17.5 * HOUR_MS, -1, '17 h ago'],
  [-65 * HOUR_MS, -3, '3 days ago'],
])(
  'the short relative time of %d ms and %d calendar days is "%s"',
  (offsetMs, dayCount, expected) => {
    expect(formatRelativeTime(offsetMs, { dayCount, isShort: true })).toBe(expected);
  },
);

test('the full relative time names both units', () => {
  expect(formatRelativeTime(182 * MINUTE_MS, { dayCount: 0 })).toBe('in 3 h 2 min');
});
