import { screen } from '@testing-library/react-native';
import { seedRemoteWorkerCalendar } from '../../../dev/sampleData/remoteWorkerCalendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import {
  buildEvent,
  EVENT_START,
  renderSyncApp,
  renderSyncScreen,
  toggleCalendar,
} from '../../support/calendarSyncSteps';
import { getButton, openTab, pressButton, queryButton } from '../../support/screenSteps';

const CALL = buildEvent({
  id: 'call',
  title: 'Stand-up',
  url: 'https://meet.google.com/abc-defg-hij',
  offsets: [],
});
const LUNCH = buildEvent({
  id: 'lunch',
  title: 'Lunch',
  start: EVENT_START + HOUR_MS,
  offsets: [],
});
const HOLIDAY = buildEvent({ id: 'holiday', start: '2027-01-13', offsets: [] });
const LATER_CALL = buildEvent({
  id: 'later',
  url: CALL.url,
  start: EVENT_START + 8 * DAY_MS,
  offsets: [],
});

const openRingFor = () => pressButton(/^Ring for/);
const chooseOption = name => pressButton(name, 'radio');

async function renderSheet(events = [CALL, LUNCH, HOLIDAY]) {
  const app = await renderSyncScreen({ events });
  await openRingFor();
  return app;
}

test('six taps from the Alarms tab ring a minute before work calls only', async () => {
  let events;
  const app = await renderSyncApp({
    calendars: [],
    setUpCalendar(controls, adapters) {
      events = seedRemoteWorkerCalendar(adapters);
      controls.setPermission('undetermined');
    },
  });

  await openTab('Settings');
  await pressButton(/^Calendar sync/);
  await toggleCalendar('Work');
  await openRingFor();
  await chooseOption(/^Calls/);
  await pressButton('Done');

  // Every call of the sample has an invitation. The unanswered all-hands is at night.
  const expectedTimes = events
    .filter(
      ({ notes, isDeclined, title }) => notes && !isDeclined && title !== 'Regional all-hands',
    )
    .map(({ startDate }) => Date.parse(startDate) - MINUTE_MS)
    .sort((first, second) => first - second);
  expect(app.getTriggerTimes().slice(0, 40)).toEqual(expectedTimes.slice(0, 40));
  expect(getButton('Ring for Calls, 1 min before, in Work')).toBeOnTheScreen();
});

test('only an enabled calendar has the row, which starts at Event alerts', async () => {
  await renderSyncScreen();
  expect(getButton(/^Ring for/)).toHaveAccessibleName('Ring for Event alerts, in Work');
});

test('each option counts its events of this week', async () => {
  await renderSheet([CALL, LUNCH, HOLIDAY, LATER_CALL]);
  expect(screen.getAllByRole('radio').map(option => option.props.accessibilityLabel)).toEqual([
    'Event alerts, As set in your calendar · none this week',
    'Calls, Events with a join link · 1 this week',
    'All events, Except all-day events · 2 this week',
  ]);
});

test('the next alarm follows the lead time before anything is scheduled', async () => {
  const app = await renderSheet();
  await chooseOption(/^Calls/);
  await chooseOption('1 hour');
  expect(screen.getByText('Next: Stand-up, Mon, January 11 at 1:00 PM')).toBeOnTheScreen();
  expect(app.getTriggerTimes()).toEqual([]);
});

test('an unanswered invitation at night is not the next alarm', async () => {
  const start = EVENT_START - 11 * HOUR_MS;
  await renderSheet([CALL, buildEvent({ id: 'night', start, isUnanswered: true })]);
  await chooseOption(/^All events/);
  expect(screen.getByText(/^Next: Stand-up/)).toBeOnTheScreen();
});

test('All events at the start rings for each timed event', async () => {
  const app = await renderSheet();
  await chooseOption(/^All events/);
  await chooseOption('At start');
  await pressButton('Done');
  expect(app.getTriggerTimes()).toEqual([EVENT_START, EVENT_START + HOUR_MS]);
  expect(getButton('Ring for All events, at start, in Work')).toBeOnTheScreen();
});

test('a failed write keeps the sheet and its choice', async () => {
  const { adapters } = await renderSheet();
  adapters.keyValueStorage.controls.setFailure('write');
  await chooseOption(/^Calls/);
  await pressButton('Done');
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Calls/ })).toBeChecked();
});

test('counts that cannot be read can be retried', async () => {
  const app = await renderSyncScreen({ events: [CALL] });
  app.calendar.setReadMode('fail');
  await openRingFor();
  app.calendar.setReadMode('succeed');
  await pressButton(/^Couldn't count/);
  expect(screen.getByRole('radio', { name: /^Calls.*1 this week$/ })).toBeOnTheScreen();
});

test('a calendar without alerts is not up to date until something rings', async () => {
  const app = await renderSyncScreen({ events: [CALL, LUNCH] });
  expect(screen.getByText('“Work” has no alerts')).toBeOnTheScreen();
  expect(screen.queryByText('Up to date')).toBeNull();

  await pressButton('Choose what rings');
  await chooseOption(/^Calls/);
  await pressButton('Done');

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  expect(queryButton('Choose what rings')).toBeNull();
  expect(app.getTriggerTimes()).toEqual([EVENT_START - MINUTE_MS]);
});
