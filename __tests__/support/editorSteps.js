// Steps that operate the Editor by role, label and accessibility action, as a screen reader does.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { readStoredRecords, renderApp } from './renderApp';
import { pressButton } from './screenSteps';

export function openNewAlarm() {
  return pressButton('Create alarm');
}

/** Opens the alarm whose row in the list starts with `title`. */
export function openAlarm(title) {
  return pressButton(new RegExp(`^${title}`));
}

/** `label` is 'Title', 'Link' or 'Notes'. */
export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** `label` is 'Hour', 'Minute' or 'AM or PM'. */
export function getWheel(label) {
  return screen.getByRole('adjustable', { name: label });
}

/** Moves a wheel by `stepCount` values, backward when it is negative. */
export function stepWheel(label, stepCount) {
  const wheel = getWheel(label);
  const nativeEvent = { actionName: stepCount < 0 ? 'decrement' : 'increment' };
  for (let step = 0; step < Math.abs(stepCount); step += 1) {
    act(() => wheel.props.onAccessibilityAction({ nativeEvent }));
  }
}

/** `hour` is 0 to 23 on both kinds of clock. */
export function setTime(hour, minute) {
  stepWheel('Hour', hour - getWheel('Hour').props['aria-valuenow']);
  // The minute wheel loops, so the shorter direction is taken.
  stepWheel('Minute', ((minute - getWheel('Minute').props['aria-valuenow'] + 90) % 60) - 30);
}

export function openDateSheet() {
  return pressButton(/^Date, /);
}

/** `month` is a name such as 'March', and `year` and `day` are numbers. */
export async function chooseDate(year, month, day) {
  await openDateSheet();
  await pressButton(/choose month and year$/);
  await pressButton(String(year), 'radio');
  await pressButton(month.slice(0, 3), 'radio');
  await pressButton(new RegExp(`day, ${month} ${day}$`));
}

export async function chooseTimeZone(city) {
  await pressButton(/^Time zone, /);
  enterText('Search time zones', city);
  await pressButton(new RegExp(`^${city},`), 'radio');
}

export function pressSave() {
  return pressButton('Save');
}

export function isEditorOpen() {
  return screen.queryByLabelText('Title') !== null;
}

/** Creates an alarm from the list. `day` is the chip 'Today' or 'Tomorrow'. */
export async function createAlarmInEditor({ title, link, day = 'Today', hour, minute }) {
  await openNewAlarm();
  enterText('Title', title);
  await pressButton(day);
  setTime(hour, minute);
  if (link) {
    enterText('Link', link);
  }
  await pressSave();
}

/** `name` is the accessible name of a chip under "Ring", such as '1 hour before'. */
export function toggleRingTime(name) {
  return pressButton(name, 'checkbox');
}

export function getCheckedRingTimes() {
  return screen
    .getAllByRole('checkbox', { checked: true })
    .map(chip => chip.props.accessibilityLabel);
}

/** Returns the instants at which the phone will ring, as ascending ISO strings. */
export function getTriggerTimes({ adapters }) {
  return adapters.alarmScheduler.controls
    .getPendingTriggers()
    .map(({ fireAt }) => new Date(fireAt).toISOString())
    .sort();
}

/** Opens the Editor on a British phone with a 24-hour clock. `options` are those of `renderApp`. */
export async function renderNewAlarm({ locale, ...options } = {}) {
  const app = await renderApp({
    ...options,
    setUpDevice: ({ deviceLocale }) =>
      deviceLocale.controls.set({ languageTag: 'en-GB', uses24HourClock: true, ...locale }),
  });
  await openNewAlarm();
  return { ...app, readAlarms: () => readStoredRecords(app.adapters).alarms };
}
