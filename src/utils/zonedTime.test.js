import fc from 'fast-check';
import { MINUTE_MS } from '../constants/time';
import {
  addDaysToDateKey,
  getDateKey,
  getStartOfDay,
  getUtcOffsetMinutes,
  getWallClock,
  isSupportedTimeZone,
  resolveWallClock,
} from './zonedTime';

const NEW_YORK = 'America/New_York';
const KOLKATA = 'Asia/Kolkata';
const LORD_HOWE = 'Australia/Lord_Howe';
const KIRITIMATI = 'Pacific/Kiritimati';

function parseWallClock(text) {
  const [dateKey, hour, minute] = text.split(/[ :]/);
  return { dateKey, hour: Number(hour), minute: Number(minute) };
}

describe.each([
  ['midnight', NEW_YORK, '2027-01-11 00:00', '2027-01-11T05:00Z'],
  ['midnight', KOLKATA, '2027-01-11 00:00', '2027-01-10T18:30Z'],
  ['midnight', LORD_HOWE, '2027-01-11 00:00', '2027-01-10T13:00Z'],
  ['midnight', KIRITIMATI, '2028-01-01 00:00', '2027-12-31T10:00Z'],
  ['29 February', NEW_YORK, '2028-02-29 23:59', '2028-03-01T04:59Z'],
  ['29 February', KOLKATA, '2028-02-29 05:00', '2028-02-28T23:30Z'],
  ['29 February', LORD_HOWE, '2028-02-29 00:00', '2028-02-28T13:00Z'],
  ['29 February', KIRITIMATI, '2028-02-29 13:59', '2028-02-28T23:59Z'],
  ['the minute before the gap', NEW_YORK, '2027-03-14 01:59', '2027-03-14T06:59Z'],
  ['the minute after the gap', NEW_YORK, '2027-03-14 03:00', '2027-03-14T07:00Z'],
  ['the day before the gap', NEW_YORK, '2027-03-13 02:30', '2027-03-13T07:30Z'],
  ['the day after the gap', NEW_YORK, '2027-03-15 02:30', '2027-03-15T06:30Z'],
  ['the minute after the gap', LORD_HOWE, '2027-10-03 02:30', '2027-10-02T15:30Z'],
])('%s in %s', (_description, timeZone, wallClockText, instant) => {
  test('getWallClock reads it', () => {
    expect(getWallClock(Date.parse(instant), timeZone)).toEqual(parseWallClock(wallClockText));
  });

  test('resolveWallClock finds it', () => {
    expect(resolveWallClock(parseWallClock(wallClockText), timeZone)).toBe(Date.parse(instant));
  });
});

test.each([
  [NEW_YORK, '2027-03-14 02:30', '2027-03-14 03:30'],
  [LORD_HOWE, '2027-10-03 02:10', '2027-10-03 02:40'],
])('in %s the skipped time %s resolves forward to %s', (timeZone, skipped, expected) => {
  const timestamp = resolveWallClock(parseWallClock(skipped), timeZone);

  expect(getWallClock(timestamp, timeZone)).toEqual(parseWallClock(expected));
});

describe.each([
  [NEW_YORK, '2027-11-07 01:30', '2027-11-07T05:30Z', '2027-11-07T06:30Z'],
  [LORD_HOWE, '2027-04-04 01:45', '2027-04-03T14:45Z', '2027-04-03T15:15Z'],
])('in %s the repeated time %s', (timeZone, wallClockText, firstInstant, secondInstant) => {
  const wallClock = parseWallClock(wallClockText);
  const first = Date.parse(firstInstant);

  test('resolves to its first occurrence while that is ahead', () => {
    expect(resolveWallClock(wallClock, timeZone, first - 1)).toBe(first);
  });

  test('resolves to its second occurrence after the first', () => {
    expect(resolveWallClock(wallClock, timeZone, first)).toBe(Date.parse(secondInstant));
  });
});

test('resolveWallClock inverts getWallClock', () => {
  const minuteIndexes = fc.integer({
    min: Date.parse('2027-01-01') / MINUTE_MS,
    max: Date.parse('2033-01-01') / MINUTE_MS,
  });
  const timeZones = fc.constantFrom(NEW_YORK, KOLKATA, LORD_HOWE, KIRITIMATI);

  fc.assert(
    fc.property(minuteIndexes, timeZones, (minuteIndex, timeZone) => {
      const timestamp = minuteIndex * MINUTE_MS;
      const wallClock = getWallClock(timestamp, timeZone);
      expect(resolveWallClock(wallClock, timeZone, timestamp - 1)).toBe(timestamp);
    }),
    { seed: 20270112 },
  );
});

test('a day whose midnight is skipped starts at 01:00', () => {
  const startOfDay = getStartOfDay('2027-03-14', 'America/Havana');

  expect(getWallClock(startOfDay, 'America/Havana')).toEqual(parseWallClock('2027-03-14 01:00'));
});

test('one instant has different dates in different zones', () => {
  const timestamp = Date.parse('2027-01-10T12:00Z');

  expect(getDateKey(timestamp, NEW_YORK)).toBe('2027-01-10');
  expect(getDateKey(timestamp, KIRITIMATI)).toBe('2027-01-11');
});

test.each([
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2028-01-01', -1, '2027-12-31'],
])('%s plus %i days is %s', (dateKey, dayCount, expected) => {
  expect(addDaysToDateKey(dateKey, dayCount)).toBe(expected);
});

test.each([
  [NEW_YORK, '2027-01-10T12:00:59Z', -300],
  [NEW_YORK, '2027-07-10T12:00Z', -240],
  [KOLKATA, '2027-01-10T12:00Z', 330],
  [LORD_HOWE, '2027-07-10T12:00Z', 630],
  [KIRITIMATI, '2027-01-10T12:00Z', 840],
])('the UTC offset of %s at %s is %i minutes', (timeZone, instant, expected) => {
  expect(getUtcOffsetMinutes(Date.parse(instant), timeZone)).toBe(expected);
});

test('an unknown zone name is not supported', () => {
  expect(isSupportedTimeZone('Mars/Olympus_Mons')).toBe(false);
});
