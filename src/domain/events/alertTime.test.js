import { getAlertTime } from './alertTime';

test.each([
  ['a timed event', '2027-01-11T14:00:00.000Z', -15, 'Asia/Tokyo', '2027-01-11T13:45:00Z'],
  ['an all-day event', '2027-01-11', 0, 'Pacific/Kiritimati', '2027-01-10T19:00:00Z'],
  [
    'the day before spring forward',
    '2027-03-14',
    -1440,
    'America/New_York',
    '2027-03-13T14:00:00Z',
  ],
  ['the day before fall back', '2027-04-04', -1440, 'Australia/Lord_Howe', '2027-04-02T22:00:00Z'],
  ['a skipped local time', '2027-03-14', -390, 'America/New_York', '2027-03-14T07:30:00Z'],
])('getAlertTime resolves %s', (description, startDate, offsetMinutes, timeZone, expected) => {
  expect(getAlertTime({ startDate, offsetMinutes, timeZone })).toBe(Date.parse(expected));
});
