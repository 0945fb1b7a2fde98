import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/constants/time';
import {
  buildAlarmIn,
  LINK,
  queryAllRowTexts,
  renderRingingAlarms,
} from '../../support/alertSteps';
import { enterText, openNewAlarm, pressSave } from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { getButton, getHeadingTitles, pressButton, queryButton } from '../../support/screenSteps';

const DAY_MINUTES = 24 * 60;
const ZOOM_LINK = 'https://zoom.us/j/81234567890';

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
    'Tomorrow',
    'Mon, February 14, 2028',
  ]);
});

test('a row shows the title, time, countdown, source, link and state', async () => {
  const nextAlarm = buildAlarmIn(5, { title: 'Next', source: 'reminder' });
  await renderApp({ alarms: [nextAlarm, buildAlarmIn(165, { link: ZOOM_LINK })] });

  for (const text of ['Review', '12:45', 'in 2 h 45', 'Manual · Scheduled', 'Zoom']) {
    expect(queryAllRowTexts(text)).toHaveLength(1);
  }
});

test("the next alarm's card shows the same, and its day and its event's start", async () => {
  const sourceStartAt = '2027-01-11T09:01:00.000Z';
  await renderApp({ alarms: [buildAlarmIn(23 * 60, { link: ZOOM_LINK, sourceStartAt })] });

  for (const text of [
    'Review',
    '9:00',
    'in 23 h',
    'Tomorrow · Starts 9:01 AM · Zoom',
    'Manual · Scheduled',
  ]) {
    expect(queryAllRowTexts(text)).toHaveLength(1);
  }
});

test.each([
  ['2027-01-10T11:04:00.000Z', []],
  ['2027-01-10T11:05:00.000Z', ['Starts 11:05 AM']],
  ['2027-01-12T09:00:00.000Z', ['Starts Tue 9:00 AM']],
  ['2027-01-17T11:00:00.000Z', ['Starts Jan 17 11:00 AM']],
  ['2027-01-10', []],
  ['2027-01-11', ['Starts Mon']],
])('a row at 11:00 whose event starts at %s shows %j', async (sourceStartAt, expectedTexts) => {
  await renderApp({ alarms: [buildAlarmIn(5), buildAlarmIn(60, { sourceStartAt })] });

  expect(queryAllRowTexts(/^Starts/).map(text => text.props.children)).toEqual(expectedTexts);
});

test('Thursday 17:00 is 3 days ago on Sunday morning', async () => {
  await renderApp({ alarms: [buildAlarmIn(-65 * 60, { state: 'stopped' })] });

  expect(queryAllRowTexts('3 days ago')).toHaveLength(1);
});

test('the heading of the topmost day stays above the list', async () => {
  await renderApp({ alarms: [buildAlarmIn(5), buildAlarmIn(DAY_MINUTES)] });
  const { data, onViewableItemsChanged } = screen.getByTestId('alarm-list').props;

  act(() => onViewableItemsChanged({ viewableItems: [{ item: data.at(-1) }] }));

  expect(
    screen.getByTestId('sticky-day-heading', { includeHiddenElements: true }),
  ).toHaveTextContent('Tomorrow');
});

test('a day heading at the top of the list is not repeated above it', async () => {
  await renderApp({ alarms: [buildAlarmIn(5), buildAlarmIn(DAY_MINUTES)] });
  const { data, onViewableItemsChanged } = screen.getByTestId('alarm-list').props;

  act(() => onViewableItemsChanged({ viewableItems: data.slice(-2).map(item => ({ item })) }));

  expect(screen.queryByTestId('sticky-day-heading', { includeHiddenElements: true })).toBeNull();
});

test('the countdowns follow the clock', async () => {
  const app = await renderApp({ alarms: [buildAlarmIn(60)] });

  await app.advanceClock(15 * MINUTE_MS);

  expect(queryAllRowTexts('in 45 min')).toHaveLength(1);
});

test('the day headings change at midnight', async () => {
  const app = await renderApp({
    alarms: [buildAlarmIn(DAY_MINUTES), buildAlarmIn(DAY_MINUTES + 5)],
  });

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

test("the header's button shows Past from above 200 upcoming alarms, and returns", async () => {
  const upcomingAlarms = Array.from({ length: 200 }, (_, index) => buildAlarmIn(index + 5));
  const pastAlarm = buildAlarmIn(-60, { title: 'Check-in', state: 'stopped' });
  await renderApp({ alarms: [...upcomingAlarms, pastAlarm] });

  await pressButton('Show past alarms');
  expect(getButton(/^Check-in/)).toBeOnTheScreen();

  await pressButton('Upcoming, 200 alarms');
  expect(getButton(/^Review, Today, 10:05/)).toBeOnTheScreen();
});

test('an alarm that is created while Past is shown is visible', async () => {
  await renderApp({ alarms: [buildAlarmIn(-60, { state: 'stopped' })] });
  await pressButton('Show past alarms');

  await openNewAlarm();
  enterText('Title', 'Exam');
  await pressSave();

  expect(getButton(/^Exam/)).toBeOnTheScreen();
});

test('Open on a past row opens the link', async () => {
  const alarms = [buildAlarmIn(-60, { state: 'stopped', link: LINK })];
  const { adapters } = await renderApp({ alarms });

  await pressButton('Open example.org: Review');

  expect(adapters.linkOpener.controls.getOpenedLinks()).toEqual([LINK]);
});

test('the empty state leads to Calendar sync', async () => {
  await renderApp();

  await pressButton(/^Sync a calendar/);

  expect(getHeadingTitles()).toContain('Calendar sync');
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

  expect(screen.getAllByRole('button', { name: /^Review/ }).length).toBeLessThanOrEqual(14);
});
