import { getFirstWeekday } from './firstWeekday';

test.each([
  ['en-US', 0],
  ['en-DE', 1],
  ['pt-BR', 0],
  ['ar-EG', 6],
  ['ar-SA', 0],
  ['zh-Hans-CN', 1],
  ['de', 1],
])('the week of %s starts on weekday %i', (languageTag, expectedWeekday) => {
  expect(getFirstWeekday(languageTag)).toBe(expectedWeekday);
});
