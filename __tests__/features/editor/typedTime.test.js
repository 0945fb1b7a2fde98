import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  enterText,
  getTriggerTimes,
  getWheel,
  pressSave,
  renderNewAlarm,
  stepWheel,
} from '../../support/editorSteps';
import { pressButton } from '../../support/screenSteps';

const INPUT_LABEL = 'Time, as digits';

function typeDigits(digits) {
  for (const digit of digits) {
    enterText(INPUT_LABEL, screen.getByLabelText(INPUT_LABEL).props.value + digit);
  }
}

test("a tap on the wheel's digits opens the numeric keyboard", async () => {
  await renderNewAlarm();

  fireEvent.press(within(getWheel('Hour')).getByText('11', { includeHiddenElements: true }));

  expect(screen.getByLabelText(INPUT_LABEL)).toHaveProp('inputMode', 'numeric');
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveProp('autoFocus', true);
});

test.each([
  ['1745', true, '2027-01-10T17:45:00.000Z'],
  ['١٧٤٥', true, '2027-01-10T17:45:00.000Z'],
  ['930', true, '2027-01-11T09:30:00.000Z'],
  ['130', false, '2027-01-11T01:30:00.000Z'],
  ['1330', false, '2027-01-10T13:30:00.000Z'],
])('Save takes %s while the keyboard is open (24-hour: %s)', async (digits, is24Hour, fireAt) => {
  const app = await renderNewAlarm({ locale: { uses24HourClock: is24Hour } });
  enterText('Title', 'Train');
  await pressButton('Type the time');

  typeDigits(digits);
  await pressSave();

  expect(getTriggerTimes(app)).toEqual([fireAt]);
});

test('PM can be chosen while typing', async () => {
  await renderNewAlarm({ locale: { uses24HourClock: false } });
  await pressButton('Type the time');

  typeDigits('3');
  stepWheel('AM or PM', 1);
  typeDigits('15');

  expect(screen.getByText('Rings in 5 h 15 min')).toBeOnTheScreen();
});

test('a digit that no time has is ignored', async () => {
  await renderNewAlarm();
  await pressButton('Type the time');

  typeDigits('9730');

  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('9:30');
});

test('the wheel returns with the typed time', async () => {
  await renderNewAlarm();
  await pressButton('Type the time');
  typeDigits('1745');

  fireEvent(screen.getByLabelText(INPUT_LABEL), 'blur');

  expect(getWheel('Hour')).toHaveAccessibilityValue({ text: '17' });
  expect(getWheel('Minute')).toHaveAccessibilityValue({ text: '45' });
});

test('a chip that sets another time brings the wheel back', async () => {
  await renderNewAlarm();
  await pressButton('Type the time');
  typeDigits('1745');

  await pressButton('In 15 min');

  expect(getWheel('Minute')).toHaveAccessibilityValue({ text: '15' });
});
