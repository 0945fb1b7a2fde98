import { screen } from '@testing-library/react-native';
import {
  buildEventIn,
  getRowSummaries,
  pullToRefresh,
  renderImport,
} from '../../support/importSteps';
import { pressButton, queryButton } from '../../support/screenSteps';

const EVENTS = [buildEventIn(1, 'Soon'), buildEventIn(400, 'Next year'), buildEventIn(1500, 'Far')];

const showLaterEvents = () => pressButton('Show later events');
const getTitles = () => getRowSummaries().map(summary => summary.split(',')[0]);

test('one press reaches an appointment next year', async () => {
  await renderImport({ events: EVENTS });
  await showLaterEvents();

  expect(getTitles()).toEqual(['Soon', 'Next year']);
});

test('the subtitle names the last day that was read', async () => {
  await renderImport({ events: EVENTS });
  await showLaterEvents();

  expect(screen.getByText('Until Fri, March 10, 2028')).toBeOnTheScreen();
});

test('a press skips years without events', async () => {
  await renderImport({ events: [EVENTS[2]] });
  await showLaterEvents();

  expect(getTitles()).toEqual(['Far']);
});

test('the list ends at the furthest alarm time', async () => {
  await renderImport({ events: [EVENTS[0], buildEventIn(1830, 'Too far')] });
  await showLaterEvents();

  expect(getTitles()).toEqual(['Soon']);
  expect(screen.getByText("That's everything for the next 5 years.")).toBeOnTheScreen();
});

test('an event that spans two reads is listed once', async () => {
  await renderImport({ events: [buildEventIn(60, 'Trip', { endDate: EVENTS[1].startDate })] });
  await showLaterEvents();

  expect(getTitles()).toEqual(['Trip']);
});

test('later events stay after a refresh', async () => {
  await renderImport({ events: EVENTS });
  await showLaterEvents();
  await pullToRefresh();

  expect(getTitles()).toEqual(['Soon', 'Next year']);
});

test('a failed read says so and can be repeated', async () => {
  const { adapters } = await renderImport({ events: EVENTS });
  adapters.calendarSource.controls.setReadMode('fail');
  await showLaterEvents();

  expect(screen.getByText("Couldn't read later events. Try again.")).toBeOnTheScreen();
  expect(queryButton('Show later events')).toBeEnabled();
});
