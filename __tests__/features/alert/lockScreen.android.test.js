import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { holdStop, isSounding, renderRingingAlarms } from '../../support/alertSteps';
import { launchAlertApp } from '../../support/renderApp';
import { advanceTimers, pressButton } from '../../support/screenSteps';

async function launchLockScreenAlert(setUpDevice) {
  const { adapters, kill } = await renderRingingAlarms();
  kill();
  jest.spyOn(adapters.lockScreen, 'closeAlert');
  setUpDevice?.(adapters);
  const app = await launchAlertApp(adapters);
  await advanceTimers(500);
  return app;
}

test('the activity stays open until Stop', async () => {
  const { adapters } = await launchLockScreenAlert();
  expect(adapters.lockScreen.closeAlert).not.toHaveBeenCalled();

  await holdStop(1000);

  expect(adapters.lockScreen.closeAlert).toHaveBeenCalled();
});

test('the alert leaves Back to the activity, so that it still works in the app', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');

  await launchLockScreenAlert(() => addListener.mockClear());

  expect(addListener).not.toHaveBeenCalled();
});

describe('a snooze that the system rejects', () => {
  let adapters;

  beforeEach(async () => {
    ({ adapters } = await launchLockScreenAlert(({ alarmScheduler }) => {
      jest.spyOn(alarmScheduler, 'registerTrigger').mockRejectedValue(new Error('Refused'));
    }));
    await pressButton('Snooze 5 min');
    await advanceTimers(500);
  });

  test('keeps the activity open with an explanation', () => {
    expect(screen.getByText(/“Review” may not ring again/)).toBeOnTheScreen();
    expect(adapters.lockScreen.closeAlert).not.toHaveBeenCalled();
  });

  test('closes the activity on Close', async () => {
    await pressButton('Close');

    expect(adapters.lockScreen.closeAlert).toHaveBeenCalled();
  });
});

test('a cancelled unlock keeps Open on the lock screen', async () => {
  const { adapters } = await launchLockScreenAlert(({ lockScreen }) => {
    jest.spyOn(lockScreen, 'requestUnlock').mockResolvedValueOnce(false);
  });
  await pressButton('Open example.org');
  await advanceTimers(500);

  await pressButton('Open again');

  expect(adapters.linkOpener.controls.getOpenedLinks()).toHaveLength(1);
});

test('it has no navigation to the other screens', async () => {
  await launchLockScreenAlert();

  expect(screen.getAllByRole('button').map(button => button.props.accessibilityLabel)).toEqual([
    'Open example.org',
    'Hold to stop',
    'Snooze 5 min',
  ]);
});

test('Stop works while the storage read is pending', async () => {
  const app = await launchLockScreenAlert(({ keyValueStorage }) => {
    jest.spyOn(keyValueStorage, 'getAllEntries').mockReturnValue(new Promise(() => {}));
  });

  await holdStop(1000);

  expect(isSounding(app)).toBe(false);
});
