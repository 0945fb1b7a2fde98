import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/constants/time';
import {
  buildAlarmIn,
  LINK,
  queryAllRowTexts,
  renderRingingAlarms,
} from '../../support/alertSteps';
import { renderApp } from '../../support/renderApp';
import { getButton, getHeadingTitles, pressButton, queryButton } from '../../support/screenSteps';

const DAY_MINUTES = 24 * 60;

function scrollList(offset) {
  fireEvent.scroll(screen.getByTestId('alarm-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 3000 },
      layoutMeasurement: { width: 390, height: 800 },
    },
  });
}

test('Alerting now precedes Upcoming, which has a heading for each day', async () => {
  const app = await renderApp({
    alarms: [DAY_MINUTES * 400, DAY_MINUTES, 60, 90, 1].map(minutes => buildAlarmIn(minutes)),
  });
  await app.advanceClock(MINUTE_MS);

  expect(getHeadingTitles()).toEqual([
    'Alarms',
    'Alerting now',
    'Upcoming',
    'Today',
    'Tomorrow',
    'Mon, February 14, 2028',
  ]);
});

test('a row shows the title, time, countdown, source, link and state', async () => {
  await renderApp({ alarms: [buildAlarmIn(165, { link: 'https://zoom.us/j/81234567890' })] });

  for (const text of ['Review', '12:45', 'in 2 h 45 min', 'Manual', 'Zoom', 'Scheduled']) {
    expect(queryAllRowTexts(text)).toHaveLength(1);
  }
});

test('the countdowns follow the clock', async () => {
  const app = await renderApp({ alarms: [buildAlarmIn(60)] });

  await app.advanceClock(15 * MINUTE_MS);

  expect(queryAllRowTexts('in 45 min')).toHaveLength(1);
  expect(screen.getByText('Next alarm in 45 min')).toBeOnTheScreen();
});

test('the day headings change at midnight', async () => {
  const app = await renderApp({ alarms: [buildAlarmIn(DAY_MINUTES)] });

  await app.advanceClock(14 * 60 * MINUTE_MS);

  expect(getHeadingTitles()).toEqual(['Alarms', 'Upcoming', 'Today']);
});

test.each([
  ['Asia/Tokyo', 60, '8:00 PM in Tokyo'],
  ['Asia/Tokyo', 11 * 60, 'Mon 6:00 AM in Tokyo'],
])('an alarm in %s, %i minutes ahead, also shows "%s"', async (timeZone, minutes, expected) => {
  await renderApp({ alarms: [buildAlarmIn(minutes, { timeZone })] });

  expect(queryAllRowTexts(expected)).toHaveLength(1);
});

test('another zone with the same local time adds no line', async () => {
  await renderApp({ alarms: [buildAlarmIn(60, { timeZone: 'Europe/Lisbon' })] });

  expect(queryAllRowTexts(/Lisbon/)).toEqual([]);
});

test('the list follows a new zone and clock setting on the next foreground', async () => {
  const app = await renderApp({ alarms: [buildAlarmIn(60)] });
  app.adapters.deviceLocale.controls.set({ timeZone: 'Asia/Kolkata', uses24HourClock: true });

  await app.moveToForeground();

  expect(getButton(/^Review, Today, 16:30, 11:00 in London/)).toBeOnTheScreen();
});

test('Open on an upcoming row opens the link and leaves the alarm scheduled', async () => {
  const { adapters } = await renderApp({ alarms: [buildAlarmIn(60, { link: LINK })] });

  await pressButton('Open the link of Review');

  expect(adapters.linkOpener.controls.getOpenedLinks()).toEqual([LINK]);
  expect(getButton(/^Review, .*Scheduled/)).toBeOnTheScreen();
});

test('a row without a link has no Open', async () => {
  await renderApp({ alarms: [buildAlarmIn(60)] });

  expect(queryButton(/^Open/)).toBeNull();
});

test('Past collapses and expands', async () => {
  await renderApp({ alarms: [buildAlarmIn(-60, { state: 'stopped' })] });

  await pressButton('Past, 1 alarm');
  expect(queryButton(/^Review/)).toBeNull();

  await pressButton('Past, 1 alarm');
  expect(getButton(/^Review/)).toBeOnTheScreen();
});

test('a missed alarm stays in Alerting now until Dismiss', async () => {
  const app = await renderRingingAlarms();
  await app.advanceClock(10 * MINUTE_MS);
  expect(getHeadingTitles()).toContain('Alerting now');

  await pressButton('Dismiss Review');

  expect(getHeadingTitles()).not.toContain('Alerting now');
  expect(getButton(/^Review, .*Missed/)).toBeOnTheScreen();
});

test('a ringing alarm stays pinned while its card is scrolled away', async () => {
  await renderRingingAlarms();

  scrollList(600);

  expect(screen.getAllByRole('button', { name: 'Stop Review' })).toHaveLength(2);
});

test('200 alarms mount only about one screen of rows', async () => {
  const alarms = Array.from({ length: 200 }, (_, index) => buildAlarmIn(index + 5));
  await renderApp({ alarms });

  expect(screen.getAllByRole('button', { name: /^Review/ }).length).toBeLessThanOrEqual(10);
});
