import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/constants/time';
import {
  buildAlarmIn,
  isSounding,
  LINK,
  queryAllRowTexts,
  renderRingingAlarms,
} from '../../support/alertSteps';
import { isEditorOpen, openAlarm } from '../../support/editorSteps';
import { renderApp, START_TIME } from '../../support/renderApp';
import {
  getButton,
  getHeadingTitles,
  openSettingsRow,
  openTab,
  pressButton,
  queryButton,
} from '../../support/screenSteps';

// The alarms of `renderRingingAlarms` ring at 10:02.
const EARLY_ALARM = {
  link: LINK,
  sourceStartAt: '2027-01-10T10:12:00.000Z',
  sourceAlertOffsetMin: -10,
};

const getTriggerMinutes = ({ adapters }) =>
  adapters.alarmScheduler.controls
    .getPendingTriggers()
    .map(({ fireAt }) => (fireAt - START_TIME) / MINUTE_MS);

function renderMissedAlarms(count) {
  const buildMissedAlarm = (_, index) => buildAlarmIn(-20 - index, { state: 'missed' });
  return renderApp({ alarms: Array.from({ length: count }, buildMissedAlarm) });
}

test.each([
  ['Snooze 5 min', 7],
  ['Ring at start', 12],
])('%s on the ringing card rings again at minute %i', async (label, expectedMinute) => {
  const app = await renderRingingAlarms([EARLY_ALARM]);

  await pressButton(`${label}: Review`);

  expect(isSounding(app)).toBe(false);
  expect(getTriggerMinutes(app)).toEqual([expectedMinute]);
});

test('the card of an event that has started has no Ring at start', async () => {
  await renderRingingAlarms();

  expect(queryButton(/^Ring at start/)).toBeNull();
});

test('a missed alarm can be snoozed', async () => {
  const app = await renderMissedAlarms(1);

  await pressButton('Snooze 5 min: Review');

  expect(getTriggerMinutes(app)).toEqual([5]);
});

test.each([
  ['Stop Review', /^Review, .*Stopped/],
  ['Open example.org: Review', /^Review, .*Opened/],
])('"%s" on a snoozed row ends the snooze', async (label, expectedRow) => {
  const app = await renderRingingAlarms();
  await pressButton('Snooze 5 min: Review');

  await pressButton(label);

  expect(getTriggerMinutes(app)).toEqual([]);
  expect(getButton(expectedRow)).toBeOnTheScreen();
});

describe('an alarm that is stopped before its event starts', () => {
  let app;

  beforeEach(async () => {
    app = await renderRingingAlarms([EARLY_ALARM]);
    await pressButton('Stop Review');
  });

  test('stays at the top with the start and Open', async () => {
    await pressButton('Open example.org: Review');

    expect(getHeadingTitles()).toEqual(['Alarms', 'Starting now', 'Upcoming']);
    expect(queryAllRowTexts('10:12')).toHaveLength(1);
    expect(app.adapters.linkOpener.controls.getOpenedLinks()).toEqual([LINK]);
  });

  test('moves to Past 10 minutes after the start', async () => {
    await app.advanceClock(19 * MINUTE_MS);
    expect(getHeadingTitles()).toContain('Starting now');

    await app.advanceClock(MINUTE_MS);

    expect(getHeadingTitles()).not.toContain('Starting now');
    expect(getButton('Past, 1 alarm')).toBeOnTheScreen();
  });
});

test.each([
  [3, 3],
  [4, 0],
])('%i missed alarms show %i cards of their own', async (missedCount, expectedCount) => {
  await renderMissedAlarms(missedCount);

  expect(screen.queryAllByRole('button', { name: 'Dismiss Review' })).toHaveLength(expectedCount);
});

test('Show all unfolds the missed alarms', async () => {
  await renderMissedAlarms(4);

  await pressButton('Show all');

  expect(screen.getAllByRole('button', { name: 'Dismiss Review' })).toHaveLength(4);
});

test('Dismiss all moves the missed alarms to Past', async () => {
  await renderMissedAlarms(40);
  expect(screen.getByText('40 missed alarms')).toBeOnTheScreen();

  await pressButton('Dismiss all');

  expect(getHeadingTitles()).not.toContain('Alerting now');
  expect(getButton('Past, 40 alarms')).toBeOnTheScreen();
});

test.each([
  ['Import', () => openTab('Import')],
  ['Settings', () => openTab('Settings')],
  ['Sound library', () => openSettingsRow('Sound library')],
])('a ringing alarm can be stopped from %s', async (_, openScreen) => {
  const app = await renderRingingAlarms();
  await openScreen();

  await pressButton('Stop Review');

  expect(isSounding(app)).toBe(false);
  expect(queryButton('Stop Review')).toBeNull();
});

test('a ringing alarm can be stopped from its Editor, which stays open', async () => {
  const app = await renderRingingAlarms();
  await openAlarm('Review');

  await pressButton('Stop Review');

  expect(isSounding(app)).toBe(false);
  expect(isEditorOpen()).toBe(true);
});
