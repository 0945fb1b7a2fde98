import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  isEditorOpen,
  openNewAlarm,
  pressSave,
  setTime,
  stepWheel,
} from '../../support/editorSteps';
import { actOnDevice, readStoredRecords, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';

async function startNewAlarm(options) {
  const app = await renderApp(options);
  await openNewAlarm();
  enterText('Title', 'Exam');
  return { ...app, readAlarms: () => readStoredRecords(app.adapters).alarms };
}

test.each([
  ['tomorrow takes 3', ['Create alarm', 'Tomorrow', 'Save'], '2027-01-11T11:00:00.000Z'],
  [
    'any day of the month takes 4',
    ['Create alarm', /^Date, /, 'Sunday, January 31', 'Save'],
    '2027-01-31T11:00:00.000Z',
  ],
])('an alarm for %s taps', async (_description, [firstTap, ...otherTaps], fireAt) => {
  const { adapters } = await renderApp();

  await pressButton(firstTap);
  enterText('Title', 'Exam');
  for (const name of otherTaps) {
    await pressButton(name);
  }

  expect(readStoredRecords(adapters).alarms).toMatchObject([{ title: 'Exam', fireAt }]);
});

test('a screen reader user sets every field by role, label and action', async () => {
  const { readAlarms } = await startNewAlarm();

  await pressButton('Tomorrow');
  stepWheel('Hour', -3);
  stepWheel('Minute', -15);
  stepWheel('AM or PM', 1);
  enterText('Link', 'example.org/call');
  enterText('Notes', 'Hall B');
  await pressSave();

  expect(readAlarms()).toMatchObject([
    {
      title: 'Exam',
      fireAt: '2027-01-11T20:45:00.000Z',
      timeZone: 'Europe/London',
      link: 'https://example.org/call',
      notes: 'Hall B',
      soundId: null,
      source: 'manual',
      state: 'scheduled',
    },
  ]);
});

test.each([
  ['In 15 min', '2027-01-10T10:15:00.000Z'],
  ['In 1 hour', '2027-01-10T11:00:00.000Z'],
])('the chip "%s" sets the time', async (name, fireAt) => {
  const { readAlarms } = await startNewAlarm();
  await pressButton('Tomorrow');

  await pressButton(name);
  expect(screen.getByRole('button', { name })).toBeSelected();
  await pressSave();

  expect(readAlarms()).toMatchObject([{ fireAt }]);
});

test('repeated taps on the delay chips add up', async () => {
  const { readAlarms } = await startNewAlarm();

  for (const name of ['In 15 min', 'In 15 min', 'In 1 hour']) {
    await pressButton(name);
  }
  await pressSave();

  expect(readAlarms()).toMatchObject([{ fireAt: '2027-01-10T11:30:00.000Z' }]);
});

test.each([
  [23, 30, '2027-01-10T23:30:00.000Z'],
  [7, 0, '2027-01-11T07:00:00.000Z'],
])('at 22:55, the wheel alone sets the next %i:%i', async (hour, minute, fireAt) => {
  const { readAlarms } = await startNewAlarm({ now: Date.parse('2027-01-10T22:55Z') });

  setTime(hour, minute);
  await pressSave();

  expect(readAlarms()).toMatchObject([{ fireAt }]);
});

test('the countdown follows the wheel and the clock', async () => {
  const app = await startNewAlarm();

  setTime(12, 45);
  expect(screen.getByText('Rings in 2 h 45 min')).toBeOnTheScreen();
  await app.advanceClock(5 * 60_000);
  expect(screen.getByText('Rings in 2 h 40 min')).toBeOnTheScreen();
});

test('Save confirms the time and returns to the list from another tab', async () => {
  await renderApp();
  await pressButton('Settings', 'tab');
  await openNewAlarm();
  enterText('Title', 'Exam');

  await pressSave();

  expect(isEditorOpen()).toBe(false);
  expect(screen.getByRole('tab', { name: 'Alarms' })).toBeSelected();
  expect(screen.getByText('Alarm set for 1 h from now')).toBeOnTheScreen();
});

test('without alarm permission, Save stores the alarm and warns that it will not ring', async () => {
  const { readAlarms } = await startNewAlarm({
    setUpDevice: adapters => adapters.alarmScheduler.controls.setPermission('denied'),
  });

  await pressSave();

  expect(readAlarms()).toMatchObject([{ state: 'scheduled' }]);
  expect(screen.getByText("Saved, but it can't ring until you allow alarms")).toBeOnTheScreen();
});

test('a phone setting that keeps alarms from ringing is named beside the countdown', async () => {
  await startNewAlarm({
    setUpDevice: adapters => adapters.alarmScheduler.controls.setPermission('denied'),
  });

  expect(screen.getByRole('button', { name: /^Alarms can't ring/ })).toBeOnTheScreen();
});

test('two taps on Save write once', async () => {
  const { adapters } = await startNewAlarm();
  const setItem = jest.spyOn(adapters.keyValueStorage, 'setItem');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await actOnDevice();

  expect(setItem.mock.calls.filter(([key]) => key.startsWith('alarm:'))).toHaveLength(1);
});

test('pasted text is stored in its clean form', async () => {
  const { readAlarms } = await startNewAlarm();

  enterText('Title', '  Flight ✈️\r\nBA 117 ');
  enterText('Link', ' <HTTPS://Example.org/Check-In>\n');
  enterText('Notes', '\nTerminal 5\r\nSeat 14A\n\n');
  await pressSave();

  expect(readAlarms()).toMatchObject([
    {
      title: 'Flight ✈️ BA 117',
      link: 'https://example.org/Check-In',
      notes: 'Terminal 5\nSeat 14A',
    },
  ]);
});
