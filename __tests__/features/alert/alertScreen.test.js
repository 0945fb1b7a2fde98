import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Dimensions } from 'react-native';
import { INVITATIONS } from '../../../dev/sampleData/invitations';
import { DAY_MS, MINUTE_MS } from '../../../src/constants/time';
import { toIsoString } from '../../../src/utils/zonedTime';
import {
  holdStop,
  isSounding,
  LINK,
  openFullScreenAlert,
  renderRingingAlarms,
} from '../../support/alertSteps';
import { START_TIME } from '../../support/renderApp';
import {
  advanceTimers,
  getButton,
  pressButton,
  pressElement,
  queryButton,
} from '../../support/screenSteps';

const TWO_ALARMS = [{ title: 'First' }, { title: 'Second' }];

async function renderAlert(fieldsList) {
  const app = await renderRingingAlarms(fieldsList);
  await openFullScreenAlert();
  return app;
}

const buildEventFields = sourceStartAt => ({
  source: 'calendar',
  sourceId: 'event',
  sourceCalendarId: 'work',
  sourceStartAt,
});

test("it shows the notes and the link's host", async () => {
  await renderAlert([{ link: LINK, notes: 'Bring the figures' }]);

  expect(screen.getByText('Bring the figures')).toBeOnTheScreen();
  expect(getButton('Open example.org')).toHaveTextContent(/example\.org/);
});

test('an alarm without a link has no Open', async () => {
  await renderAlert([{}]);

  expect(queryButton(/^Open/)).toBeNull();
});

test('a hold of one second stops the alarm and closes the alert', async () => {
  const app = await renderAlert();

  await holdStop(1000);

  expect(isSounding(app)).toBe(false);
  expect(queryButton('Snooze 5 min')).toBeNull();
});

test('a shorter hold shows a hint and stops nothing', async () => {
  const app = await renderAlert();

  await holdStop(900);
  await advanceTimers(2000);

  expect(screen.getByText('Keep holding to stop')).toBeOnTheScreen();
  expect(isSounding(app)).toBe(true);
});

test('a touch in the first half second is ignored', async () => {
  const app = await renderRingingAlarms();
  await pressButton('Show full screen');
  await advanceTimers(400);

  await pressButton('Snooze 5 min');

  expect(isSounding(app)).toBe(true);
});

test('a hold that begins in the first half second stops the alarm', async () => {
  const app = await renderRingingAlarms();
  await pressButton('Show full screen');

  await holdStop(1000);

  expect(isSounding(app)).toBe(false);
});

test("it shows the event's location and passcode", async () => {
  await renderAlert([{ link: LINK, location: 'Room 4', passcode: '480213' }]);

  expect(screen.getByText('Room 4')).toBeOnTheScreen();
  expect(screen.getByText('480 213')).toBeOnTheScreen();
});

test('it shows only the message of a stored invitation', async () => {
  const { link, block } = INVITATIONS.zoom;
  await renderAlert([{ link, notes: `Bring the figures\n\n${block}` }]);

  expect(screen.getByText('Bring the figures')).toBeOnTheScreen();
});

test('the other call of an event opens from the alert', async () => {
  const { zoom, meet } = INVITATIONS;
  const app = await renderAlert([{ link: zoom.link, alternativeLink: meet.link }]);

  await pressButton('Open the other call: Meet');

  expect(app.adapters.linkOpener.controls.getOpenedLinks()).toEqual([meet.link]);
});

test("Open's accessible name is its visible text", async () => {
  await renderAlert([{ link: 'https://acme.zoom.us/j/81234567890' }]);

  expect(getButton('Open Zoom · acme.zoom.us')).toBeOnTheScreen();
});

test('Ring at start rings again when the event starts', async () => {
  const startTime = START_TIME + 17 * MINUTE_MS;
  const app = await renderAlert([buildEventFields(toIsoString(startTime))]);

  await pressButton('Ring at start');

  expect(app.adapters.alarmScheduler.controls.getPendingTriggers()).toMatchObject([
    { fireAt: startTime },
  ]);
});

test('Ring at start works in the last minute before the event', async () => {
  const startTime = START_TIME + 3 * MINUTE_MS;
  const app = await renderAlert([buildEventFields(toIsoString(startTime))]);
  await app.advanceClock(MINUTE_MS / 2);

  await pressButton('Ring at start');

  expect(app.adapters.alarmScheduler.controls.getPendingTriggers()).toMatchObject([
    { fireAt: startTime },
  ]);
});

test('Ring at start disappears when the event starts', async () => {
  const app = await renderAlert([buildEventFields(toIsoString(START_TIME + 5 * MINUTE_MS))]);

  await app.advanceClock(3 * MINUTE_MS);

  expect(queryButton('Ring at start')).toBeNull();
});

test('an event on a later day is announced with its date', async () => {
  await renderAlert([buildEventFields(toIsoString(START_TIME + DAY_MS))]);

  expect(screen.getByText(/^Starts \w{3}.* at \d/)).toBeOnTheScreen();
});

test('leaving the in-app alert keeps the alarm ringing', async () => {
  const app = await renderAlert();

  await pressButton('Back to the app');

  expect(queryButton('Hold to stop')).toBeNull();
  expect(isSounding(app)).toBe(true);
});

test('an alarm ahead of its event says when the event starts', async () => {
  await renderAlert([buildEventFields(toIsoString(START_TIME + 17 * MINUTE_MS))]);

  expect(screen.getByText(/^Starts at \d+:17.*, in 15 min$/)).toBeOnTheScreen();
});

test('an event that has begun says how long ago', async () => {
  const app = await renderAlert([buildEventFields(toIsoString(START_TIME + 2 * MINUTE_MS))]);

  await app.advanceClock(3 * MINUTE_MS);

  expect(screen.getByText('Started 3 min ago')).toBeOnTheScreen();
});

test('an all-day event has no start label', async () => {
  await renderAlert([buildEventFields('2027-01-11')]);

  expect(screen.queryByText(/^Start/)).toBeNull();
});

describe('with two alarms', () => {
  test.each([
    [0, 'First'],
    [1, 'Second'],
  ])('the card at index %i opens the alert on %s', async (cardIndex, expectedTitle) => {
    await renderRingingAlarms(TWO_ALARMS);
    const buttons = screen.getAllByRole('button', { name: 'Show full screen' });

    await pressElement(buttons[cardIndex]);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('stopping the first shows the second', async () => {
    await renderAlert(TWO_ALARMS);

    await holdStop(1000);

    expect(screen.getByRole('heading', { name: 'Second' })).toBeOnTheScreen();
  });

  test('the counter steps to the other alarm', async () => {
    await renderAlert(TWO_ALARMS);

    await pressButton(/^Alarm 1 of 2/);

    expect(screen.getByRole('heading', { name: 'Second' })).toBeOnTheScreen();
  });

  test('a double tap responds only to the first', async () => {
    const app = await renderAlert(TWO_ALARMS);

    await pressButton('Snooze 5 min');
    await pressButton('Snooze 5 min');

    expect(isSounding(app)).toBe(true);
  });
});

test.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s, the rings start %i loops', async (isReduced, expectedCount) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isReduced);
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  const loop = jest.spyOn(Animated, 'loop').mockClear();

  await renderAlert();

  expect(loop).toHaveBeenCalledTimes(expectedCount);
});
