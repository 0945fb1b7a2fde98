import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { MAX_SCHEDULED_ALARMS } from '../../../src/constants/limits';
import { HOUR_MS, SECOND_MS } from '../../../src/constants/time';
import { chooseDate, enterText, openNewAlarm, pressSave, setTime } from '../../support/editorSteps';
import { readStoredRecords, renderApp, START_TIME } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';

async function fillValidForm(options) {
  const app = await renderApp(options);
  await openNewAlarm();
  enterText('Title', 'Exam');
  enterText('Notes', 'Hall B');
  await pressButton('Today');
  return app;
}

function typeOverLongTitle() {
  for (let length = 11; length <= 121; length += 10) {
    enterText('Title', 'a'.repeat(length));
  }
}

function failSchedulingOnce({ adapters }) {
  jest
    .spyOn(adapters.alarmScheduler, 'registerTrigger')
    .mockRejectedValueOnce(new Error('The system refused the trigger'));
}

test.each([
  ['an empty title', () => enterText('Title', '  '), 'Enter a title'],
  ['a past time', () => setTime(9, 59), 'Choose a time in the future'],
  [
    'a time that the clock brings within a minute',
    app => app.advanceClock(HOUR_MS - 59 * SECOND_MS),
    'Choose a time at least 1 minute from now',
  ],
  [
    'a time over 5 years ahead',
    () => chooseDate(2032, 'January', 10),
    'Choose a time within the next 5 years',
  ],
  ['an invalid link', () => enterText('Link', 'foo bar'), 'Enter a valid link'],
  ['an over-long title', typeOverLongTitle, /title by 1 character$/],
  [
    'a failed write',
    ({ adapters }) => adapters.keyValueStorage.controls.setFailure('write'),
    /^Couldn't save/,
  ],
  ['a failed scheduling call', failSchedulingOnce, /couldn't schedule this alarm/],
])('%s gives an error, keeps the form and saves nothing', async (_cause, causeError, message) => {
  const app = await fillValidForm();

  await causeError(app);
  await pressSave();

  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Hall B');
  expect(readStoredRecords(app.adapters).alarms).toEqual([]);
  expect(app.adapters.alarmScheduler.controls.getPendingTriggers()).toEqual([]);
});

test('Save after a failure creates one alarm', async () => {
  const app = await fillValidForm();
  failSchedulingOnce(app);

  await pressSave();
  await pressSave();

  expect(readStoredRecords(app.adapters).alarms).toHaveLength(1);
  expect(app.adapters.alarmScheduler.controls.getPendingTriggers()).toHaveLength(1);
});

test('Save at the capacity shows the alarm limit', async () => {
  const alarms = Array.from({ length: MAX_SCHEDULED_ALARMS }, (_, index) =>
    buildAlarm({ fireAt: START_TIME + (index + 1) * HOUR_MS }),
  );
  await fillValidForm({ alarms });

  await pressSave();

  expect(screen.getByRole('alert', { name: /limit of 200 alarms/ })).toBeOnTheScreen();
});

test('an over-long paste is kept whole and reported before Save', async () => {
  await fillValidForm();
  const notes = '🎓'.repeat(2050);

  enterText('Notes', notes);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(notes);
  expect(screen.getByRole('alert', { name: /notes by 50 characters/ })).toBeOnTheScreen();
});

test('a past time is flagged before Save', async () => {
  await fillValidForm();

  setTime(9, 0);

  expect(screen.getByText('This time has passed')).toBeOnTheScreen();
});

test('editing a field clears only its own error', async () => {
  await fillValidForm();
  setTime(9, 0);
  enterText('Link', 'foo bar');
  await pressSave();

  setTime(12, 0);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid link');
});

test('each rejected Save announces all errors together', async () => {
  await fillValidForm();
  enterText('Title', '');
  enterText('Link', 'foo bar');
  await pressSave();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressSave();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Enter a title. Enter a valid link'],
  ]);
});

test('a rejected Save scrolls to the invalid field', async () => {
  await fillValidForm();
  enterText('Link', 'foo bar');
  const { measureLayout } = screen.getByLabelText('Link').parent.instance;
  measureLayout.mockImplementationOnce((_ancestor, onMeasured) => onMeasured(0, 416));

  await pressSave();

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 400, animated: true });
});
