import { activateLanguage } from '../localization/i18n';
import { createTimeFormat } from './timeFormat';

const LOCALE = { timeZone: 'America/New_York', uses24HourClock: false, languageTag: 'en-US' };

test.each([
  ['2027-01-10T05:05:00Z', false, '12:05 AM'],
  ['2027-01-10T17:00:00Z', false, '12:00 PM'],
  ['2027-01-10T05:05:00Z', true, '00:05'],
  ['2027-07-10T18:30:00Z', true, '14:30'],
])('%s with uses24HourClock=%s is "%s" in New York', (time, uses24HourClock, expected) => {
  const { formatClockTime } = createTimeFormat({ ...LOCALE, uses24HourClock });

  expect(formatClockTime(Date.parse(time))).toBe(expected);
});

test.each([
  ['2028-02-28', 'Today'],
  ['2028-02-29', 'Tomorrow'],
  ['2028-02-27', 'Yesterday'],
  ['2028-03-01', 'Wed, March 1'],
  ['2029-03-01', 'Thu, March 1, 2029'],
])('on 28 February 2028, %s is "%s"', (dateKey, expected) => {
  expect(createTimeFormat(LOCALE).formatRelativeDay(dateKey, '2028-02-28')).toBe(expected);
});

test("dates follow the locale's order", () => {
  const { formatDateKey } = createTimeFormat({ ...LOCALE, languageTag: 'en-GB' });

  expect(formatDateKey('2027-01-13', 'shortDay')).toBe('13 Jan');
});

test('a locale with another calendar names the Gregorian month and year', () => {
  const { formatDateKey } = createTimeFormat({ ...LOCALE, languageTag: 'th-TH' });

  expect(formatDateKey('2027-01-01', 'month')).toContain('2027');
});

test.each([
  ['de-AT', '13. Jänner'],
  ['ar-EG', '13 يناير'],
  ['zh-Hans-CN', '1月13日'],
  ['ja-US', 'January 13'],
])("%s writes a date in the app's language and digits: %s", (languageTag, expectedDate) => {
  const { formatDateKey } = createTimeFormat({ ...LOCALE, languageTag });

  expect(formatDateKey('2027-01-13', 'monthDay')).toBe(expectedDate);
});

test('a heading starts with the capital letter of its language', () => {
  const { capitalizeDate, formatDateKey } = createTimeFormat({ ...LOCALE, languageTag: 'az-AZ' });

  expect(capitalizeDate(formatDateKey('2027-06-01', 'month'))).toBe('İyun 2027');
});

test('Chinese writes the day period first', () => {
  activateLanguage('zh');
  const { formatClockTime } = createTimeFormat({ ...LOCALE, languageTag: 'zh-Hans-CN' });

  expect(formatClockTime(Date.parse('2027-01-10T20:00:00Z'))).toBe('下午 3:00');
});

test("the day of a timestamp is the device zone's", () => {
  const { formatDayAndTime } = createTimeFormat({ ...LOCALE, timeZone: 'Pacific/Kiritimati' });

  expect(formatDayAndTime(Date.parse('2027-01-10T11:00:00Z'), '2027-01-10')).toBe(
    'Tomorrow, 1:00 AM',
  );
});
