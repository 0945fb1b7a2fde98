import examples from '../../../dev/quickEntry/examples.json';
import { formatLondonTime, readEntry } from '../../../dev/quickEntry/readEntry';

test.each(examples)('in %s, %p is %p at %s', (locale, text, title, time) => {
  expect(readEntry(text, { locale })).toMatchObject({ title, time });
});

test.each([
  'Sun Life call',
  'Room 101',
  '1:1 with Sam',
  'Buy 2 pints of milk',
  'Look at 3 flats',
  'Meet at 10 Downing Street',
  'Pay £12.30',
  'Read John 3:16',
  'Update to version 2.30',
  'Call 020 7946 0958',
  '30 min run',
  'Snacks from 7-Eleven',
  'Call yesterday at 3',
  'Call next week at 3',
  'Exam 31 Feb 10am',
  'Exam Friday 18 Jan 10am',
  '',
])('%p names no time', text => {
  expect(readEntry(text)).toMatchObject({ title: text, startAt: null, hasTime: false });
});

test('a date without a time gives the date and invents no hour', () => {
  expect(readEntry('Dentist on Friday')).toMatchObject({
    title: 'Dentist',
    startAt: null,
    dateKey: '2027-01-15',
    hasDate: true,
  });
});

test.each([
  ['Call at 3', '01-12 03:00'],
  ['Call tomorrow at 8', '01-12 20:00'],
  ['Call at 3pm', null],
  ['Call at 03:00', null],
])('the other half of the day of %p is %s', (text, expectedTime) => {
  expect(formatLondonTime(readEntry(text).alternativeStartAt)).toBe(expectedTime);
});

test.each([
  ['en-GB', 'Exam 03/04 9am', '04-03 09:00'],
  ['en-US', 'Exam 03/04 9am', '03-04 09:00'],
  ['en-US', 'Exam 25/01 9am', '01-25 09:00'],
  ['en-GB', 'Exam Thu 03/04 9am', '03-04 09:00'],
])('in %s, %p is at %s', (locale, text, time) => {
  expect(readEntry(text, { locale }).time).toBe(time);
});

test.each([
  ['Call 3pm ET', 'America/New_York', '01-11 20:00'],
  ['Call 1 July 3pm EST', 'America/New_York', '07-01 20:00'],
  ['Call tomorrow 9am Pacific Time', 'America/Los_Angeles', '01-12 17:00'],
  ['Call tomorrow 18:00 Tokyo time', 'Asia/Tokyo', '01-12 09:00'],
  ['Call tomorrow 18:00 UTC+9', 'Etc/GMT-9', '01-12 09:00'],
  ['CT scan 3pm', 'Europe/London', '01-11 15:00'],
  ['7pm bath time', 'Europe/London', '01-11 19:00'],
])('%p is in %s', (text, timeZone, time) => {
  expect(readEntry(text)).toMatchObject({ timeZone, time });
});

test('a time that the clock change skips resolves forward', () => {
  expect(readEntry('Ferry 28 March 01:30').time).toBe('03-28 02:30');
});

test('a delay in hours counts elapsed time across a clock change', () => {
  expect(readEntry('Dose in 24 hours', { now: Date.UTC(2027, 2, 27, 12) }).time).toBe(
    '03-28 13:00',
  );
});
