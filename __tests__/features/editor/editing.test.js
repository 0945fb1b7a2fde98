import { screen } from '@testing-library/react-native';
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { MINUTE_MS } from '../../../src/constants/time';
import {
  enterText,
  isEditorOpen,
  openAlarm,
  pressSave,
  stepWheel,
} from '../../support/editorSteps';
import { actOnDevice, readStoredRecords, renderApp, START_TIME } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';

const PAST_FIELDS = { fireAt: '2027-01-09T14:00Z', state: 'stopped' };

async function editAlarm(fields) {
  const alarm = buildAlarm({ title: 'Dentist', fireAt: '2027-01-11T14:00Z', ...fields });
  const app = await renderApp({ alarms: [alarm] });
  await openAlarm('Dentist');
  return { ...app, alarm, readAlarms: () => readStoredRecords(app.adapters).alarms };
}

test('the form shows the stored alarm', async () => {
  await editAlarm({ link: 'https://example.org/', notes: 'Room 4', fireAt: '2027-02-03T14:05Z' });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  expect(screen.getByLabelText('Link')).toHaveDisplayValue('https://example.org/');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Room 4');
  expect(screen.getByRole('button', { name: 'Date, Wed, February 3, 2027' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Hour')).toHaveAccessibilityValue({ text: '2 PM' });
  expect(screen.getByLabelText('Minute')).toHaveAccessibilityValue({ text: '5' });
});

test('a title edit keeps the stored instant, even seconds before it', async () => {
  const { alarm, readAlarms } = await editAlarm({ fireAt: START_TIME + 20_500 });

  enterText('Title', 'Orthodontist');
  await pressSave();

  expect(readAlarms()).toMatchObject([{ title: 'Orthodontist', fireAt: alarm.fireAt }]);
});

test('emptied optional fields are stored as null', async () => {
  const { readAlarms } = await editAlarm({ link: 'https://example.org/', notes: 'Room 4' });

  enterText('Link', '');
  enterText('Notes', ' ');
  await pressSave();

  expect(readAlarms()).toMatchObject([{ link: null, notes: null }]);
});

test('a past alarm can be renamed without a new time', async () => {
  const { readAlarms } = await editAlarm(PAST_FIELDS);

  enterText('Title', 'Orthodontist');
  await pressSave();

  expect(readAlarms()).toMatchObject([{ title: 'Orthodontist', state: 'stopped' }]);
});

test('a new time schedules a past alarm again', async () => {
  const { adapters } = await editAlarm(PAST_FIELDS);
  expect(screen.getByText('Set a new time to ring again')).toBeOnTheScreen();

  await pressButton('Tomorrow');
  await pressSave();

  expect(adapters.alarmScheduler.controls.getPendingTriggers()).toMatchObject([
    { fireAt: Date.parse('2027-01-11T14:00Z') },
  ]);
});

test('Save keeps a snooze that happened while the Editor was open', async () => {
  const app = await editAlarm({ fireAt: START_TIME + MINUTE_MS });
  enterText('Notes', 'Bring the X-ray');
  await app.advanceClock(MINUTE_MS);
  const { controls } = app.adapters.alarmScheduler;
  await actOnDevice(() => controls.pressAction(app.alarm.systemAlarmId, 'snooze'));

  await pressSave();

  expect(app.readAlarms()).toMatchObject([
    { notes: 'Bring the X-ray', fireAt: '2027-01-10T10:06:00.000Z', snoozeCount: 1 },
  ]);
});

test('a snoozed alarm counts down to its snooze', async () => {
  const app = await editAlarm({ fireAt: START_TIME + MINUTE_MS });
  await app.advanceClock(MINUTE_MS);
  const { controls } = app.adapters.alarmScheduler;

  await actOnDevice(() => controls.pressAction(app.alarm.systemAlarmId, 'snooze'));

  expect(screen.getByText('Rings in 5 min')).toBeOnTheScreen();
});

test('a failed time edit keeps the previous alarm and its trigger', async () => {
  const { adapters, alarm, readAlarms } = await editAlarm();
  jest.spyOn(adapters.alarmScheduler, 'registerTrigger').mockRejectedValueOnce(new Error('Busy'));

  stepWheel('Hour', 1);
  await pressSave();

  expect(readAlarms()).toEqual([alarm]);
  expect(adapters.alarmScheduler.controls.getPendingTriggers()).toMatchObject([
    { fireAt: Date.parse(alarm.fireAt) },
  ]);
});

test('a confirmed Delete cancels the alarm and returns to the list', async () => {
  const { adapters, readAlarms } = await editAlarm();
  enterText('Notes', 'An unsaved edit');

  await pressButton('Delete alarm');
  await pressButton('Delete');

  expect(isEditorOpen()).toBe(false);
  expect(readAlarms()).toEqual([]);
  expect(adapters.alarmScheduler.controls.getPendingTriggers()).toEqual([]);
});

test('a cancelled Delete keeps the alarm and the form', async () => {
  const { readAlarms } = await editAlarm();

  await pressButton('Delete alarm');
  await pressButton('Cancel');

  expect(isEditorOpen()).toBe(true);
  expect(readAlarms()).toHaveLength(1);
});

test('a failed Delete shows the error in the Editor', async () => {
  const { adapters } = await editAlarm();
  jest.spyOn(adapters.keyValueStorage, 'removeItem').mockRejectedValue(new Error('I/O error'));

  await pressButton('Delete alarm');
  await pressButton('Delete');

  expect(screen.getByRole('alert', { name: /^Couldn't save/ })).toBeOnTheScreen();
});
