import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { SECOND_MS } from '../../../src/constants/time';
import { isSounding } from '../../support/alertSteps';
import { actOnDevice, renderApp, START_TIME } from '../../support/renderApp';
import { getButton, openTab, pressButton, queryButton } from '../../support/screenSteps';

async function renderSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

function renderWithFailedCheck(platform, checkId) {
  return renderSettings({
    platform,
    setUpDevice: ({ alarmReadiness }) => alarmReadiness.controls.setCheck(checkId, false),
  });
}

test('a phone without problems is ready to ring, even in silent mode', async () => {
  await renderSettings();

  expect(screen.getByText('Ready to ring')).toBeOnTheScreen();
  expect(screen.getByText('Even in silent mode')).toBeOnTheScreen();
});

test('an older iOS is told to keep silent mode off', async () => {
  await renderSettings({ platform: 'iosLegacy' });

  expect(screen.getByText('Keep silent mode off')).toBeOnTheScreen();
  expect(screen.queryByText('Full screen')).toBeNull();
});

test.each([
  ['android', 'fullScreen', 'Allow full screen'],
  ['android', 'alarmVolume', 'Turn up the volume'],
  ['android', 'batteryRestriction', 'Remove the restriction'],
  ['android', 'hibernation', 'Turn off app pausing'],
  ['android', 'doNotDisturb', 'Let alarms through'],
  ['android', 'xiaomiPermissions', 'Open phone settings'],
  ['iosLegacy', 'notificationSound', 'Turn on sounds'],
])('on %s, a failed %s check offers "%s"', async (platform, checkId, label) => {
  const { adapters } = await renderWithFailedCheck(platform, checkId);
  const openSettings = jest.spyOn(adapters.alarmReadiness, 'openSettings');

  await pressButton(label);

  expect(openSettings).toHaveBeenCalledWith(checkId);
});

test('the Xiaomi instructions move to the permissions after their page was opened', async () => {
  const app = await renderWithFailedCheck('android', 'xiaomiPermissions');
  await pressButton('Open phone settings');

  await app.moveToForeground();

  expect(screen.getByText('Ready to ring')).toBeOnTheScreen();
  expect(getButton(/^Xiaomi, Redmi and POCO, Turn on Autostart/)).toBeOnTheScreen();
});

test('a fixed problem is hidden on return to the app', async () => {
  const app = await renderWithFailedCheck('android', 'alarmVolume');
  app.adapters.alarmReadiness.controls.setCheck('alarmVolume', true);

  await app.moveToForeground();

  expect(screen.getByText('Ready to ring')).toBeOnTheScreen();
});

test('without alarm permission, Allow alarms replaces Test alarm', async () => {
  await renderSettings({
    setUpDevice: ({ alarmScheduler }) => alarmScheduler.controls.setPermission('denied'),
  });

  expect(getButton('Allow alarms')).toBeOnTheScreen();
  expect(getButton('Alarms, Not allowed')).toBeOnTheScreen();
  expect(queryButton('Test alarm')).toBeNull();
});

test('Test alarm rings in 10 seconds', async () => {
  const app = await renderSettings();

  await pressButton('Test alarm');
  expect(screen.getByText(/^Rings in 10 seconds/)).toBeOnTheScreen();
  await app.advanceClock(10 * SECOND_MS);

  expect(isSounding(app)).toBe(true);
});

test('Test alarm replaces a snoozed test alarm', async () => {
  const app = await renderSettings();
  const { controls } = app.adapters.alarmScheduler;
  await pressButton('Test alarm');
  await app.advanceClock(10 * SECOND_MS);
  await actOnDevice(() => controls.pressAction(controls.getAlerts()[0].trigger.id, 'snooze'));
  expect(controls.getPendingTriggers()).toHaveLength(1);

  await pressButton('Test alarm');

  expect(controls.getPendingTriggers()).toMatchObject([{ fireAt: START_TIME + 20 * SECOND_MS }]);
});

test('the Reminders row asks for access and shows the result', async () => {
  await renderSettings({ platform: 'ios' });
  await pressButton('Reminders, Not asked yet');

  expect(screen.getByLabelText('Reminders, Allowed')).toBeOnTheScreen();
});

test('Android has no Reminders row', async () => {
  await renderSettings({ platform: 'android' });

  expect(screen.queryByText('Reminders')).toBeNull();
});

test('the Calendar row asks for access and shows the result', async () => {
  await renderSettings();

  await pressButton('Calendar, Not asked yet');

  expect(screen.getByLabelText('Calendar, Allowed')).toBeOnTheScreen();
});

test.each(['Default sound', 'Sound library', 'Calendar sync'])(
  'the %s row opens its screen without the tab bar',
  async title => {
    await renderSettings();

    await pressButton(new RegExp(`^${title}`));

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(queryButton('Create alarm')).toBeNull();
  },
);

test('About shows the version and the components and text of a licence', async () => {
  await renderSettings();
  await pressButton(/^On the Dot/);
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();

  await pressButton(/^OFL-1.1/);

  expect(screen.getByText(/^Copyright .* Reddit/)).toBeOnTheScreen();
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
