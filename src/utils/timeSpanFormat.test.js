import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/time';
import { formatElapsedTime, formatTimeSpan } from './timeSpanFormat';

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
  [65 * HOUR_MS, '2 days'],
])('formatElapsedTime(%d) is %p', (durationMs, expected) => {
  expect(formatElapsedTime(durationMs)).toBe(expected);
});
