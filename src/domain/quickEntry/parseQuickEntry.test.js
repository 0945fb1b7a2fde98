import { formatLondonTime, readEntry } from '../../../__tests__/support/quickEntry';

test.each([
  ['Call mum at 3', 'Call mum', '01-11 15:00'],
  ['Call mum at 9', 'Call mum', '01-11 21:00'],
  ['Call mum at 11 about the car', 'Call mum about the car', '01-11 11:00'],
  ['Gym 07:30', 'Gym', '01-12 07:30'],
  ['Dentist tomorrow at 3', 'Dentist', '01-12 15:00'],
  ['Dentist tomorrow at 7', 'Dentist', '01-12 07:00'],
  ['Flight tomorrow 06:30', 'Flight', '01-12 06:30'],
  ['Dinner on Friday at 7', 'Dinner', '01-15 19:00'],
  ['gym tomorrow 7', 'gym', '01-12 07:00'],
  ['Pills today at 9', 'Pills', '01-11 21:00'],
  ['Movie night at 8', 'Movie night', '01-11 20:00'],
  ['Bins tonight at 9', 'Bins', '01-11 21:00'],
  ['Taxi tonight at 1', 'Taxi', '01-12 01:00'],
  ['Run at 6 in the morning', 'Run', '01-12 06:00'],
  ['Essay due Friday at midnight', 'Essay', '01-16 00:00'],
  ['Lunch at noon', 'Lunch', '01-11 12:00'],
  ['Tea at half past four', 'Tea', '01-11 16:30'],
  ['Tea quarter to 5', 'Tea', '01-11 16:45'],
  ['Dentist 9.30am Thu', 'Dentist', '01-14 09:30'],
  ['Briefing tomorrow at 0930', 'Briefing', '01-12 09:30'],
  ['Statistics exam 18 Jan 09:30', 'Statistics exam', '01-18 09:30'],
  ['Exam Jan 18th, 2028 at 2 p.m.', 'Exam', '2028-01-18 14:00'],
  ['Renew 5 Jan 10am', 'Renew', '2028-01-05 10:00'],
  ['Rent on the 1st at 9am', 'Rent', '02-01 09:00'],
  ['Review Tue 19 at 3pm', 'Review', '01-19 15:00'],
  ['Review next Tuesday 2pm', 'Review', '01-19 14:00'],
  ['Review Monday 9am', 'Review', '01-18 09:00'],
  ['Deploy 2027-02-03T14:00:00Z', 'Deploy', '02-03 14:00'],
  ['Workshop Friday 11-1pm', 'Workshop', '01-15 11:00'],
  ['Plumber tomorrow between 8 and 10am', 'Plumber', '01-12 08:00'],
  ['Tomorrow call Sam at 4', 'call Sam', '01-12 16:00'],
  ['Sun Life call at 3', 'Sun Life call', '01-11 15:00'],
  ['1:1 with Sam in room 12 tomorrow 2pm', '1:1 with Sam in room 12', '01-12 14:00'],
  ['Remind me to call Jan at 5', 'call Jan', '01-11 17:00'],
  ['laundry in 20 minutes', 'laundry', '01-11 10:25'],
  ['oven in 1h30', 'oven', '01-11 11:35'],
  ['oven in an hour and a half', 'oven', '01-11 11:35'],
  ['oven in half an hour', 'oven', '01-11 10:35'],
  ['parking 2 hours 15 mins from now', 'parking', '01-11 12:20'],
  ['Follow up in 3 days', 'Follow up', '01-14 10:05'],
  ['Follow up in 2 months at 9am', 'Follow up', '03-11 09:00'],
])('%p is %p at %s', (text, title, time) => {
  expect(readEntry(text)).toMatchObject({ title, time, hasTime: true });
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
