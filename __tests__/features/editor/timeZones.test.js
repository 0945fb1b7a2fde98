import { screen } from '@testing-library/react-native';
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { MINUTE_MS } from '../../../src/constants/time';
import {
  chooseDate,
  chooseTimeZone,
  enterText,
  getWheel,
  openAlarm,
  openNewAlarm,
  pressSave,
  setTime,
} from '../../support/editorSteps';
import { readStoredRecords, renderApp, START_TIME } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';

const NEW_YORK = 'America/New_York';
const KOLKATA = 'Asia/Kolkata';
const LORD_HOWE = 'Australia/Lord_Howe';
const KIRITIMATI = 'Pacific/Kiritimati';

async function startNewAlarm(timeZone, instant) {
  const app = await renderApp({ timeZone, now: instant ? Date.parse(instant) : START_TIME });
  await openNewAlarm();
  enterText('Title', 'Flight');
  return app;
}

async function saveAndReadFireTime({ adapters }) {
  await pressSave();
  return adapters.alarmScheduler.controls.getPendingTriggers()[0]?.fireAt;
}

function changeDeviceTimeZone(app, timeZone) {
  app.adapters.deviceLocale.controls.set({ timeZone });
  return app.moveToForeground();
}

test('06:00 in Tokyo can be set from London', async () => {
  const { adapters } = await startNewAlarm('Europe/London');
  await pressButton('Tomorrow');
  setTime(6, 0);

  await chooseTimeZone('Tokyo');
  expect(screen.getByText('Your time: Today, 9:00 PM')).toBeOnTheScreen();
  await pressSave();

  expect(readStoredRecords(adapters).alarms).toMatchObject([
    { fireAt: '2027-01-10T21:00:00.000Z', timeZone: 'Asia/Tokyo' },
  ]);
});

test('a delay stays the same delay in another zone', async () => {
  const app = await startNewAlarm('Europe/London');
  await pressButton('In 15 min');

  await chooseTimeZone('New York');

  expect(await saveAndReadFireTime(app)).toBe(START_TIME + 15 * MINUTE_MS);
});

test('a row names the matched place, its country and the time there', async () => {
  await startNewAlarm('Europe/London');
  await pressButton(/^Time zone, /);
  enterText('Search time zones', 'Boston');

  await pressButton('Boston, United States · UTC−5, 5:00 AM', 'radio');

  expect(screen.getByRole('button', { name: 'Time zone, Boston' })).toBeOnTheScreen();
});

test("the zones of earlier alarms follow the phone's zone in the list", async () => {
  await renderApp({ alarms: [buildAlarm({ fireAt: '2027-01-12T14:00Z', timeZone: KOLKATA })] });
  await openNewAlarm();

  await pressButton(/^Time zone, /);

  expect(screen.getAllByRole('radio')[1]).toHaveAccessibleName(/^Kolkata, India/);
});

describe('in the hour that the clocks repeat', () => {
  test('the minute moves within the second occurrence, which a note names', async () => {
    const app = await startNewAlarm(NEW_YORK, '2027-11-07T05:10Z');
    await pressButton('In 1 hour');

    setTime(1, 20);

    expect(screen.getByText(/1:20 AM comes twice. This is the second one/)).toBeOnTheScreen();
    expect(await saveAndReadFireTime(app)).toBe(Date.parse('2027-11-07T06:20Z'));
  });

  test('the other occurrence is one tap away', async () => {
    const app = await startNewAlarm(NEW_YORK, '2027-11-07T04:10Z');
    setTime(1, 20);

    await pressButton('Use the second');

    expect(await saveAndReadFireTime(app)).toBe(Date.parse('2027-11-07T06:20Z'));
  });
});

test('a device zone that the zone list lacks is offered first', async () => {
  await startNewAlarm('Etc/GMT+3');

  await pressButton(/^Time zone, /);

  expect(screen.getAllByRole('radio')[0]).toBeChecked();
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/This phone, 7:00 AM$/);
});

test.each([
  [NEW_YORK, '2027-01-11T05:00Z'],
  [KOLKATA, '2027-01-10T18:30Z'],
  [LORD_HOWE, '2027-01-10T13:00Z'],
  [KIRITIMATI, '2027-01-11T10:00Z'],
])('in %s, midnight tomorrow is %s', async (timeZone, expectedInstant) => {
  const app = await startNewAlarm(timeZone);

  await pressButton('Tomorrow');
  setTime(0, 0);

  expect(await saveAndReadFireTime(app)).toBe(Date.parse(expectedInstant));
});

test.each([
  [NEW_YORK, '2028-02-29T14:00Z'],
  [KOLKATA, '2028-02-29T03:30Z'],
  [LORD_HOWE, '2028-02-28T22:00Z'],
  [KIRITIMATI, '2028-02-28T19:00Z'],
])('in %s, 09:00 on 29 February is %s', async (timeZone, expectedInstant) => {
  const app = await startNewAlarm(timeZone);

  await chooseDate(2028, 'February', 29);
  setTime(9, 0);

  expect(await saveAndReadFireTime(app)).toBe(Date.parse(expectedInstant));
});

test.each([
  [NEW_YORK, '2027-03-13T17:00Z', '3:15 AM', '2027-03-14T07:15Z'],
  [LORD_HOWE, '2027-10-02T02:00Z', '2:45 AM', '2027-10-02T15:45Z'],
])('in %s, a skipped 02:15 rings later and says so', async (timeZone, now, text, expected) => {
  const app = await startNewAlarm(timeZone, now);

  await pressButton('Tomorrow');
  setTime(2, 15);

  expect(screen.getByText(`The clocks skip this time, so it rings at ${text}.`)).toBeOnTheScreen();
  expect(await saveAndReadFireTime(app)).toBe(Date.parse(expected));
});

test.each([
  [NEW_YORK, '2027-11-07T04:30Z', '2027-11-07T05:45Z'],
  [NEW_YORK, '2027-11-07T05:50Z', '2027-11-07T06:45Z'],
  [LORD_HOWE, '2027-04-03T13:30Z', '2027-04-03T14:45Z'],
  [LORD_HOWE, '2027-04-03T14:50Z', '2027-04-03T15:15Z'],
])('in %s at %s, the repeated 01:45 is %s', async (timeZone, now, expectedInstant) => {
  const app = await startNewAlarm(timeZone, now);

  setTime(1, 45);

  expect(await saveAndReadFireTime(app)).toBe(Date.parse(expectedInstant));
});

test.each([
  [NEW_YORK, '2027-03-14T06:50Z'],
  [NEW_YORK, '2027-11-07T05:50Z'],
  [LORD_HOWE, '2027-10-02T15:20Z'],
  [LORD_HOWE, '2027-04-03T14:50Z'],
])('in %s at %s, "In 15 min" is exact across the clock change', async (timeZone, now) => {
  const app = await startNewAlarm(timeZone, now);

  await pressButton('In 15 min');

  expect(await saveAndReadFireTime(app)).toBe(Date.parse(now) + 15 * MINUTE_MS);
});

test('"Tomorrow" follows the clock past midnight', async () => {
  const app = await startNewAlarm(KOLKATA, '2027-01-10T18:29Z');
  await app.advanceClock(2 * MINUTE_MS);

  await pressButton('Tomorrow');

  expect(screen.getByRole('button', { name: /^Date, Tue, January 12/ })).toBeOnTheScreen();
});

test('travel with the Editor open keeps the chosen instant', async () => {
  const app = await startNewAlarm(NEW_YORK);
  setTime(20, 0);

  await changeDeviceTimeZone(app, KOLKATA);

  expect(screen.getByText('Your time: Tomorrow, 6:30 AM')).toBeOnTheScreen();
  expect(await saveAndReadFireTime(app)).toBe(Date.parse('2027-01-11T01:00Z'));
});

test('after travel, a new alarm starts in the new zone', async () => {
  const app = await renderApp({ timeZone: NEW_YORK });
  await changeDeviceTimeZone(app, KIRITIMATI);

  await openNewAlarm();

  expect(screen.getByRole('button', { name: 'Time zone, Kiritimati' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Date, Mon, January 11/ })).toBeOnTheScreen();
});

test('after travel, a stored alarm is edited in its own zone', async () => {
  const alarm = buildAlarm({ title: 'Call', fireAt: '2027-01-12T14:00Z', timeZone: NEW_YORK });
  const app = await renderApp({ timeZone: NEW_YORK, alarms: [alarm] });
  await changeDeviceTimeZone(app, LORD_HOWE);

  await openAlarm('Call');

  expect(getWheel('Hour')).toHaveAccessibilityValue({ text: '9 AM' });
  expect(screen.getByText('Your time: Wed, January 13, 1:00 AM')).toBeOnTheScreen();
});
