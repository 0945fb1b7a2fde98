import { screen } from '@testing-library/react-native';
import { openAlarm, pressSave } from '../../support/editorSteps';
import {
  getRowSummaries,
  pressAddAlarm,
  pullToRefresh,
  renderReminders,
} from '../../support/importSteps';
import { getHeadingTitles, openTab, pressButton, queryButton } from '../../support/screenSteps';

const RENT = { id: 'rent', title: 'Pay the rent', dueDate: '2027-01-11T09:00:00.000Z' };
const BOOKS = { id: 'books', title: 'Return books', dueDate: '2026-12-29T12:30:00.000Z' };

async function importRent() {
  const app = await renderReminders({ reminders: [RENT] });
  await pressAddAlarm(RENT.title);
  await pressSave();
  await openTab('Import');
  return app;
}

test('only incomplete reminders with a due time are listed', async () => {
  await renderReminders({
    reminders: [RENT, { ...BOOKS, completed: true }, { id: 'milk', title: 'Milk', dueDate: null }],
  });

  expect(getRowSummaries()).toEqual(['Pay the rent, 9:00 AM']);
});

test('overdue reminders come last, with their date', async () => {
  await renderReminders({ reminders: [BOOKS, RENT] });

  expect(getHeadingTitles()).toEqual(['Import', 'Tomorrow', 'Overdue']);
  expect(getRowSummaries()[1]).toBe('Return books, Dec 29, 12:30 PM');
});

test('an imported reminder shows Added', async () => {
  await importRent();

  expect(queryButton(/^Added/)).toBeOnTheScreen();
});

test('the alarm of a reminder follows its due date', async () => {
  const { adapters } = await importRent();
  adapters.reminderSource.controls.setReminders([{ ...RENT, dueDate: '2027-02-11T09:00:00.000Z' }]);
  await pullToRefresh();

  expect(adapters.alarmScheduler.controls.getPendingTriggers()).toMatchObject([
    { fireAt: Date.parse('2027-02-11T09:00:00.000Z') },
  ]);
});

test('an empty list says what to do', async () => {
  await renderReminders();

  expect(screen.getByText('No timed reminders')).toBeOnTheScreen();
});

test("refused access leads to the phone's settings", async () => {
  const { adapters } = await renderReminders({
    setUpDevice: ({ reminderSource }) => reminderSource.controls.setPromptAnswer('denied'),
  });
  const openAppSettings = jest.spyOn(adapters.appLifecycle, 'openAppSettings');
  await pressButton('Grant access');

  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

test('a failed read can be retried', async () => {
  await renderReminders({
    reminders: [RENT],
    setUpDevice: ({ reminderSource }) =>
      jest.spyOn(reminderSource, 'getReminders').mockRejectedValueOnce(new Error('Read failed')),
  });
  await pressButton('Retry');

  expect(getRowSummaries()).toEqual(['Pay the rent, 9:00 AM']);
});

describe('after access to an imported reminder is revoked', () => {
  beforeEach(async () => {
    const app = await importRent();
    app.adapters.reminderSource.controls.setPermission('blocked');
    await app.moveToForeground();
  });

  test('Settings names the problem', async () => {
    await openTab('Settings');
    expect(screen.getByText('Reminders access is off')).toBeOnTheScreen();
  });

  test('its Editor names the problem', async () => {
    await openTab('Alarms');
    await openAlarm(RENT.title);
    expect(screen.getByText('Reminders access is off')).toBeOnTheScreen();
  });
});
