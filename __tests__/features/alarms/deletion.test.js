import { fireEvent, screen } from '@testing-library/react-native';
import { buildAlarmIn } from '../../support/alertSteps';
import { actOnDevice, renderApp } from '../../support/renderApp';
import { getButton, pressButton, queryButton } from '../../support/screenSteps';

let adapters;

beforeEach(async () => {
  ({ adapters } = await renderApp({ alarms: [buildAlarmIn(60)] }));
  await actOnDevice(() => fireEvent(getButton(/^Review/), 'swipeableWillOpen'));
});

test('a confirmed swipe deletes the alarm and its trigger', async () => {
  await pressButton('Delete');

  expect(queryButton(/^Review/)).toBeNull();
  expect(adapters.alarmScheduler.controls.getPendingTriggers()).toEqual([]);
  expect(screen.getByText('“Review” won’t ring')).toBeOnTheScreen();
});

test('Cancel keeps the alarm', async () => {
  await pressButton('Cancel');

  expect(getButton(/^Review/)).toBeOnTheScreen();
  expect(adapters.alarmScheduler.controls.getPendingTriggers()).toHaveLength(1);
});

test('a failed delete says so and keeps the row', async () => {
  jest.spyOn(adapters.keyValueStorage, 'removeItem').mockRejectedValue(new Error('I/O error'));
  adapters.keyValueStorage.controls.setFailure('write');

  await pressButton('Delete');

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(getButton(/^Review/)).toBeOnTheScreen();
});

test('a trigger that cannot be cancelled is reported as that, and keeps the row', async () => {
  jest.spyOn(adapters.alarmScheduler, 'cancelTrigger').mockRejectedValue(new Error('Refused'));

  await pressButton('Delete');

  expect(screen.getByText(/couldn't cancel this alarm/)).toBeOnTheScreen();
  expect(queryButton('Undo')).toBeNull();
  expect(getButton(/^Review/)).toBeOnTheScreen();
});
