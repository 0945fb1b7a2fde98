import { MINUTE_MS } from '../../constants/time';
import {
  createDefaultTime,
  createFormTime,
  isSkippedTime,
  findOtherOccurrence,
  addDelay,
  setTimeZone,
  setWallClock,
} from './formTime';

const NEW_YORK = 'America/New_York';
const LORD_HOWE = 'Australia/Lord_Howe';
const NOW = Date.parse('2027-01-10T10:00Z');

function buildTime(instant, timeZone) {
  return createFormTime(Date.parse(instant), timeZone);
}

test.each([
  ['Europe/London', '2027-01-10T10:20:30Z', '2027-01-10T11:00Z'],
  ['Europe/London', '2027-01-10T10:58Z', '2027-01-10T12:00Z'],
  ['Asia/Kolkata', '2027-01-10T10:00Z', '2027-01-10T10:30Z'],
  ['Pacific/Kiritimati', '2027-01-10T09:30Z', '2027-01-10T10:00Z'],
])('in %s at %s the default time is the full hour %s', (timeZone, now, expected) => {
  expect(createDefaultTime(Date.parse(now), timeZone).fireAt).toBe(Date.parse(expected));
});

test.each([
  [NEW_YORK, '2027-03-14T06:50Z', { hour: 3, minute: 5 }],
  [NEW_YORK, '2027-11-07T05:50Z', { hour: 1, minute: 5 }],
  [NEW_YORK, '2027-11-07T05:10Z', { hour: 1, minute: 25 }],
  [LORD_HOWE, '2027-10-02T15:20Z', { hour: 2, minute: 35 }],
  [LORD_HOWE, '2027-04-03T14:50Z', { hour: 1, minute: 35 }],
  ['Asia/Kolkata', '2028-02-28T18:20Z', { dateKey: '2028-02-29', hour: 0, minute: 5 }],
])('in %s at %s a delay of 15 minutes is exact', (timeZone, instant, expectedWallClock) => {
  const now = Date.parse(instant);

  expect(addDelay(createFormTime(now, timeZone), 15, now)).toMatchObject({
    fireAt: now + 15 * MINUTE_MS,
    wallClock: expectedWallClock,
  });
});

test('a delay ends on a full minute', () => {
  const time = addDelay(createFormTime(NOW, NEW_YORK), 15, NOW + 40_000);

  expect(time.fireAt).toBe(NOW + 15 * MINUTE_MS);
});

test('a picker that keeps its value keeps the second occurrence and the seconds', () => {
  const time = buildTime('2027-11-07T06:30:20Z', NEW_YORK);

  expect(setWallClock(time, { dateKey: '2027-11-07', hour: 1 }, NOW).fireAt).toBe(time.fireAt);
  expect(setTimeZone(time, NEW_YORK, NOW)).toBe(time);
});

test('a repeated time takes the first future instant', () => {
  const now = Date.parse('2027-11-07T05:40Z');
  const time = setWallClock(createFormTime(now, NEW_YORK), { minute: 30 }, now);

  expect(time.fireAt).toBe(Date.parse('2027-11-07T06:30Z'));
});

describe('a time that daylight saving skips', () => {
  const time = setWallClock(buildTime('2027-03-14T07:30Z', NEW_YORK), { hour: 2 }, NOW);

  test('resolves forward and is reported', () => {
    expect(time.fireAt).toBe(Date.parse('2027-03-14T07:30Z'));
    expect(isSkippedTime(time)).toBe(true);
  });

  test('keeps its hour when the date changes', () => {
    const nextDay = setWallClock(time, { dateKey: '2027-03-15' }, NOW);

    expect(nextDay.fireAt).toBe(Date.parse('2027-03-15T06:30Z'));
    expect(isSkippedTime(nextDay)).toBe(false);
  });
});

test('changing the zone keeps the wall clock', () => {
  const time = setTimeZone(buildTime('2027-01-12T06:00Z', 'Europe/London'), 'Asia/Tokyo', NOW);

  expect(time).toEqual(buildTime('2027-01-11T21:00Z', 'Asia/Tokyo'));
});

describe('while nobody has chosen a date', () => {
  const now = Date.parse('2027-01-10T22:55Z');
  const time = createDefaultTime(now, 'Europe/London');

  test.each([
    [{ hour: 23, minute: 30 }, '2027-01-10T23:30Z'],
    [{ hour: 22, minute: 55 }, '2027-01-11T22:55Z'],
    [{ hour: 7, minute: 0 }, '2027-01-11T07:00Z'],
  ])('%j is its next occurrence, %s', (changes, expected) => {
    expect(setWallClock(time, changes, now).fireAt).toBe(Date.parse(expected));
  });

  test('another zone gives the next occurrence there', () => {
    expect(setTimeZone(time, 'Asia/Tokyo', now).fireAt).toBe(Date.parse('2027-01-11T15:00Z'));
  });

  test('choosing the date that is shown keeps it from then on', () => {
    const datedTime = setWallClock(time, { dateKey: '2027-01-11' }, now);

    expect(setWallClock(datedTime, { hour: 23 }, now).fireAt).toBe(Date.parse('2027-01-11T23:00Z'));
  });
});

test('a delay keeps its instant in another zone', () => {
  const time = setTimeZone(addDelay(createFormTime(NOW, 'Europe/London'), 15, NOW), NEW_YORK, NOW);

  expect(time).toMatchObject({ fireAt: NOW + 15 * MINUTE_MS, wallClock: { hour: 5, minute: 15 } });
});

test.each([
  [NEW_YORK, '2027-11-07T05:30Z', '2027-11-07T06:30Z'],
  [NEW_YORK, '2027-11-07T06:30Z', '2027-11-07T05:30Z'],
  [LORD_HOWE, '2027-04-03T15:10Z', '2027-04-03T14:40Z'],
])('in %s, the minute moves within the occurrence %s and not %s', (timeZone, instant, other) => {
  const time = buildTime(instant, timeZone);

  const nextTime = setWallClock(time, { minute: time.wallClock.minute + 1 }, NOW);

  expect(nextTime.fireAt).toBe(time.fireAt + MINUTE_MS);
  expect(findOtherOccurrence(time)).toBe(Date.parse(other));
});

test('an ordinary time has no other occurrence', () => {
  expect(findOtherOccurrence(buildTime('2027-11-07T07:00Z', NEW_YORK))).toBeNull();
});
