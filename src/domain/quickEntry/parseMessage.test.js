import { ENTRY_OPTIONS, formatLondonTime, readEntry } from '../../../dev/quickEntry/readEntry';
import { isMessage, parseMessage } from './parseMessage';

const ZOOM_INVITATION = `Priya is inviting you to a scheduled Zoom meeting.

Topic: Budget review
Time: Jan 19, 2027 10:00 AM Eastern Time (US and Canada)

Join Zoom Meeting
https://acme.zoom.us/j/81234567890?pwd=abc

Meeting ID: 812 3456 7890
+1 646 558 8656 US (New York)`;

const readTimes = text =>
  parseMessage(text, ENTRY_OPTIONS).times.map(({ startAt }) => formatLondonTime(startAt));

test('an invitation gives its subject and its time in its zone', () => {
  expect(parseMessage(ZOOM_INVITATION, ENTRY_OPTIONS)).toMatchObject({
    title: 'Budget review',
    times: [{ startAt: Date.UTC(2027, 0, 19, 15), timeZone: 'America/New_York' }],
  });
});

test('parseQuickEntry gives the main time of a message', () => {
  expect(readEntry(ZOOM_INVITATION)).toMatchObject({ title: 'Budget review', time: '01-19 15:00' });
});

test.each([
  [
    'Please arrive by 14:15. Your appointment is on 20 Jan at 14:30.',
    ['01-20 14:30', '01-20 14:15'],
  ],
  ['Date: Friday 22 January\nDoors: 7pm\nShow: 8pm', ['01-22 20:00', '01-22 19:00']],
  ['Your visit has moved from Tue 12 Jan 3pm to Thu 14 Jan 4pm.', ['01-14 16:00', '01-12 15:00']],
  ['See you on Friday at 4pm instead of 3pm.', ['01-15 16:00']],
  ['Your parcel comes on Friday.\nWe are open Mon-Fri 9am-5pm.', []],
  ['Your appointment on 20 Jan at 14:30 has been cancelled.', []],
  [
    'Sent: 11 January 2027 18:02\nSubject: Review\n\nCan we meet on Wednesday at 11?',
    ['01-13 11:00'],
  ],
  ['[11/01/2027, 09:58] Sam: football tomorrow at 6pm', ['01-12 18:00']],
  ['Ordered on 8 Jan 2027 at 12:10.\nCollect on 13 Jan 2027 at 16:00.', ['01-13 16:00']],
  ['Order of 9 Jan at 16:12\nPickup on 13 Jan at 17:30', ['01-13 17:30']],
  ['Security notice\nNew login on 10 Jan at 22:14', []],
  ['Tickets\nConcert on 5 Jan 2028 at 20:00', ['2028-01-05 20:00']],
  ['When: 1 July 2027 14:00-15:00 (UTC+01:00) Amsterdam, Berlin, Rome', ['07-01 13:00']],
])('the times of %p are %p', (text, expectedTimes) => {
  expect(readTimes(text)).toEqual(expectedTimes);
});

test('a time at the end of a long text is found', () => {
  const text = `${'These terms apply to all 3 parties. '.repeat(500)}\nDate: 20 Jan\nTime: 14:30`;

  expect(readTimes(text)).toEqual(['01-20 14:30']);
});

test('the title skips the greeting and leaves out the time', () => {
  const text = 'Hi Alex,\nyour dental check-up is booked for 20 Jan at 14:30. Reply C to cancel.';

  expect(parseMessage(text, ENTRY_OPTIONS).title).toBe('Your dental check-up is booked');
});

test('a long first sentence is shortened at a word', () => {
  expect(parseMessage('Bring the forms '.repeat(20), ENTRY_OPTIONS).title).toBe(
    `${'Bring the forms '.repeat(3)}Bring the…`,
  );
});

test('a text over 20,000 characters is refused', () => {
  expect(parseMessage('a'.repeat(20001), ENTRY_OPTIONS)).toEqual({ error: 'textTooLong' });
});

test.each([
  ['Call mum at 3\n', false],
  ['Dentist\nFriday 3pm', true],
  ['Dentist\rFriday 3pm', true],
  ['Dentist\u2028Friday 3pm', true],
  ['Review 3pm https://meet.google.com/abc-defg-hij', true],
  ['word '.repeat(30), true],
])('isMessage(%p) is %p', (text, expected) => {
  expect(isMessage(text)).toBe(expected);
});
