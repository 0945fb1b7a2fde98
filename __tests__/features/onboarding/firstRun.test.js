import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { getButton, pressButton, queryButton } from '../../support/screenSteps';

function renderFirstRun(options) {
  return renderApp({
    settings: { onboardingDone: false },
    setUpDevice: ({ alarmScheduler }) => alarmScheduler.controls.setPermission('undetermined'),
    ...options,
  });
}

test('Allow alarms asks for alarm permission only and opens the list', async () => {
  const { adapters } = await renderFirstRun();

  await pressButton('Allow alarms');

  expect(await adapters.alarmScheduler.getPermission()).toBe('granted');
  expect(await adapters.calendarSource.getPermission()).toBe('undetermined');
  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
});

test('Not now opens the list with the permission banner', async () => {
  await renderFirstRun();

  await pressButton('Not now');

  expect(getButton(/^Alarms can't ring/)).toBeOnTheScreen();
});

test('it does not return after a restart', async () => {
  const app = await renderFirstRun();
  await pressButton('Not now');

  await app.restart();

  expect(queryButton('Not now')).toBeNull();
});

test('it explains full-screen alarms', async () => {
  await renderFirstRun();

  expect(screen.getByText('Fills the screen and rings, even on silent')).toBeOnTheScreen();
});

test('it mentions neither full screen nor silent mode on an older iOS', async () => {
  await renderFirstRun({ platform: 'iosLegacy' });

  expect(screen.queryByText(/screen|silent/)).toBeNull();
});
