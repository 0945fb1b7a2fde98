import { screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '../../../src/constants/time';
import { createOccurrenceId } from '../../../src/domain/events/identity';
import { toIsoString } from '../../../src/utils/zonedTime';
import { performAccessibilityAction } from '../../support/alertSteps';
import { buildEvent, EVENT_START, renderSyncApp } from '../../support/calendarSyncSteps';
import { openAlarm } from '../../support/editorSteps';
import { advanceTimers, getButton, pressButton, queryButton } from '../../support/screenSteps';

const LUNCH_STARTS = [EVENT_START, EVENT_START + DAY_MS];
const LUNCHES = LUNCH_STARTS.map(start =>
  buildEvent({ id: createOccurrenceId('lunch', toIsoString(start)), title: 'Lunch', start }),
);

async function deleteRow(name) {
  await performAccessibilityAction(getButton(name), 'delete');
  await pressButton('Delete');
}

async function deleteInEditor(title) {
  await openAlarm(title);
  await pressButton('Delete alarm');
  await pressButton('Delete');
}

test.each([
  ['the list', () => deleteRow(/^Design review/)],
  ['the Editor', () => deleteInEditor('Design review')],
])('Undo after Delete in %s restores the alarm with its source', async (_, deleteAlarm) => {
  const app = await renderSyncApp();
  await deleteAlarm();
  expect(screen.getByText('“Design review” won’t ring')).toBeOnTheScreen();
  expect(queryButton('Skip series')).toBeNull();

  await pressButton('Undo');

  expect(getButton(/^Design review, .*Scheduled, Calendar/)).toBeOnTheScreen();
  expect(app.getTriggerTimes()).toEqual([EVENT_START]);
  expect(queryButton('Undo')).toBeNull();
});

test('the toast does not say "won’t ring" while the event has another alarm', async () => {
  const app = await renderSyncApp({ events: [buildEvent({ offsets: [0, -15] })] });

  await deleteRow(/^Design review, Tomorrow, 2:00/);

  expect(screen.getByText('Alarm deleted')).toBeOnTheScreen();
  expect(app.getTriggerTimes()).toEqual([EVENT_START - 15 * MINUTE_MS]);
});

test('the toast shortens a long title', async () => {
  const title = 'FW: [External] Contoso quarterly business review (part 2)';
  await renderSyncApp({ events: [buildEvent({ title })] });

  await deleteRow(/^FW/);

  expect(
    screen.getByText('“FW: [External] Contoso quarterly busines…” won’t ring'),
  ).toBeOnTheScreen();
});

test('Skip series silences every occurrence', async () => {
  const app = await renderSyncApp({ events: LUNCHES });
  await deleteRow(/^Lunch, Tomorrow/);

  await pressButton('Skip series');

  expect(app.getTriggerTimes()).toEqual([]);
  expect(screen.getByText(/^The “Lunch” series won’t ring/)).toBeOnTheScreen();
});

test('Undo is offered for 10 seconds', async () => {
  await renderSyncApp();
  await deleteRow(/^Design review/);

  await advanceTimers(9000);
  expect(getButton('Undo')).toBeOnTheScreen();

  await advanceTimers(1000);
  expect(queryButton('Undo')).toBeNull();
});

test('a failed Undo is reported', async () => {
  const { adapters } = await renderSyncApp();
  await deleteRow(/^Design review/);
  adapters.keyValueStorage.controls.setFailure('write');

  await pressButton('Undo');

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
});
