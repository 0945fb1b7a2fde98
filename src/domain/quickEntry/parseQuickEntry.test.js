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
  'Hand in 10',
  'Odds are 1 in 10',
  'Shoes in 42',
  'Snacks from 7-Eleven',
  'Call yesterday at 3',
  'Call next week at 3',
  'Review the Friday after next at 3pm',
  'Review Wed after next at 3',
  'Review Monday week at 3pm',
  'Club first Monday of April at 9am',
  'Order cake 2 days before 20 March at 9am',
  'Turkey Christmas Day 9am',
  'Tea in 1¼ hours',
  'Exam 31 Feb 10am',
  'Exam Friday 18 Jan 10am',
  '',
])('%p names no time', text => {
  expect(readEntry(text)).toMatchObject({ title: text, startAt: null, hasTime: false });
});

test.each([
  ['full-width digits', 'en-GB', 'Exam １８ Jan at ３pm', '01-18 15:00'],
  ['direction isolates', 'en-GB', 'Exam \u206818 Jan\u2069 at \u20689:30\u2069 PM', '01-18 21:30'],
  ['direction marks', 'ar-EG', 'Exam ١٨\u200f/١\u200f/٢٠٢٧ ٣:٣٠ م', '01-18 15:30'],
  ['the Arabic decimal separator', 'ar-EG', 'Exam غدا الساعة ٣٫٣٠', '01-12 15:30'],
  ['combining accents', 'de-DE', 'Exam u\u0308bermorgen um 9 Uhr', '01-13 09:00'],
  ['a non-breaking hyphen', 'fr-FR', 'Exam après\u2011demain 9h', '01-13 09:00'],
  ['a fraction', 'en-GB', 'Exam in 1½ hours', '01-11 11:35'],
  ['emphasis markers', 'en-GB', 'Exam on *Friday* at _3pm_', '01-15 15:00'],
  ['CRLF line breaks', 'en-GB', 'Exam\r\nDate:\u00a018\u202fJan\r\n3:30\u202fPM', '01-18 15:30'],
])('pasted text with %s gives its time', (name, locale, text, time) => {
  expect(readEntry(text, { locale })).toMatchObject({ title: 'Exam', time });
});

test.each([
  ['en-GB', 'Call 3pm Sydney'],
  ['en-GB', 'call 3pm tomorrow in new york'],
  ['en-GB', 'Call 3pm (Tokyo) with Ken'],
  ['ru-RU', 'Созвон в 15:00 Москва'],
])('in %s, %p names no time, because the place has another clock', (locale, text) => {
  expect(readEntry(text, { locale })).toMatchObject({ title: text, time: null });
});

test('a place with the clock of the device stays in the title', () => {
  expect(readEntry('Train 3pm Dublin')).toMatchObject({
    title: 'Train Dublin',
    time: '01-11 15:00',
  });
});

test.each([
  ['en-GB', 'Leave 15 min before 3pm'],
  ['en-GB', 'Arrive 15 min before 3pm'],
  ['en-GB', 'Pills half an hour after 3pm'],
  ['en-GB', 'Taxi 2 hours before the flight tomorrow at 3pm'],
  ['en-GB', 'Dentist 3pm, remind me 15 min before'],
  ['de-DE', 'Taxi 15 Minuten vor 15 Uhr'],
  ['ru-RU', 'Такси за 15 минут до 15:00'],
  ['tr-TR', "Taksi 15:00'ten 15 dakika önce"],
])('in %s, %p names no time, because it has an offset', (locale, text) => {
  expect(readEntry(text, { locale }).time).toBeNull();
});

test.each([
  ['en-GB', 'Dentist at 3pm, please arrive 10 minutes before'],
  ['fr-FR', 'Courses à 15h avant le dîner'],
])('in %s, the clock time of %p has no offset', (locale, text) => {
  expect(readEntry(text, { locale }).time).toBe('01-11 15:00');
});

test.each([
  ['en-GB', 'Dentist wendsday 3pm'],
  ['en-GB', 'firday dentist at 3'],
  ['en-GB', 'Dentist 3pm tomorrw'],
  ['en-GB', 'Dentist 12 Febuary 3pm'],
  ['de-DE', 'Zahnarzt Donerstag 15 Uhr'],
])('in %s, %p names no time, because its date is misspelt', (locale, text) => {
  expect(readEntry(text, { locale }).time).toBeNull();
});

test('a word that resembles a weekday does not affect a time with a date', () => {
  expect(readEntry('Call Frida tomorrow 3pm').time).toBe('01-12 15:00');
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
