import { screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { openFullScreenAlert } from '../support/alertSteps';
import { pressSave, toggleRingTime } from '../support/editorSteps';
import { buildEventIn, pressAddAlarm, renderImport } from '../support/importSteps';
import { readStoredRecords } from '../support/renderApp';
import { pressButton } from '../support/screenSteps';

const MEETING_URL = 'https://example.zoom.us/j/0005550001?pwd=Ex4mpLe.1';
const MESSAGE = 'Bring the sketches: https://example.org/sketches';
const NOTES = `${MESSAGE}\nGet the app: https://zoom.us/download\nJoin: ${MEETING_URL}`;
const EVENT = buildEventIn(1, 'Design review', { location: 'Room 4', notes: NOTES });

let app;

beforeEach(async () => {
  app = await renderImport({ events: [EVENT] });
  await pressAddAlarm('Design review');
});

test.each([
  ['Title', 'Design review'],
  ['Link', MEETING_URL],
  ['Notes', MESSAGE],
])('the Editor is prefilled with the %s', (label, expectedValue) => {
  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue);
});

test('the meeting link is the first choice, before the room and the other link', () => {
  const choices = screen.getAllByRole('radio', { name: /^Use link/ });

  expect(choices.map(choice => choice.props.accessibilityLabel)).toEqual([
    'Use link: Zoom',
    'Use link: Room 4',
    'Use link: example.org',
  ]);
});

test('Save schedules the meeting link at the start of the event', async () => {
  await pressSave();

  expect(app.adapters.alarmScheduler.controls.getPendingTriggers()).toMatchObject([
    { title: 'Design review', fireAt: Date.parse(EVENT.startDate), link: MEETING_URL },
  ]);
});

test('the room can be chosen in place of the meeting link', async () => {
  await pressButton('Use link: Room 4', 'radio');
  await pressSave();

  expect(readStoredRecords(app.adapters).alarms[0].link).toMatch(/maps.*query=Room%204$/);
});

test('with a lead time, the alert says when the event starts', async () => {
  await pressButton('More times to ring');
  await toggleRingTime('15 min before');
  await pressSave();
  await pressButton('Alarms', 'tab');
  await app.advanceClock(DAY_MS - 15 * MINUTE_MS);
  await openFullScreenAlert();

  expect(screen.getByText(/^Starts at .*, in 15 min$/)).toBeOnTheScreen();
});
