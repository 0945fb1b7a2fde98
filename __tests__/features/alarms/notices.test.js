import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/constants/time';
import { getRecordKey } from '../../../src/domain/storage/encoding';
import { buildAlarmIn, isSounding, LINK, renderRingingAlarms } from '../../support/alertSteps';
import { renderApp } from '../../support/renderApp';
import { advanceTimers, getButton, pressButton, queryButton } from '../../support/screenSteps';

const PERMISSION_BANNER = "Alarms can't ring — allow alarms";

function renderWithDevice(setUpDevice, alarms = [buildAlarmIn(60)]) {
  return renderApp({ alarms, setUpDevice });
}

const renderWithRecord = text =>
  renderWithDevice(({ keyValueStorage }) =>
    keyValueStorage.controls.addEntries([[getRecordKey('alarm', 'other'), text]]),
  );

describe('without alarm permission', () => {
  let app;

  beforeEach(async () => {
    app = await renderWithDevice(({ alarmScheduler }) =>
      alarmScheduler.controls.setPermission('denied'),
    );
  });

  test('the banner opens the system settings', async () => {
    const openSettings = jest.spyOn(app.adapters.alarmScheduler, 'openPermissionSettings');

    await pressButton(PERMISSION_BANNER);

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('the banner is hidden on return with the permission granted', async () => {
    app.adapters.alarmScheduler.controls.setPermission('granted');

    await app.moveToForeground();

    expect(queryButton(PERMISSION_BANNER)).toBeNull();
  });

  test('an overdue row moves to Past and says that it did not ring', async () => {
    await app.advanceClock(61 * MINUTE_MS);

    expect(getButton(/^Review, .*Didn't ring/)).toBeOnTheScreen();
    expect(getButton('Past, 1 alarm')).toBeOnTheScreen();
    expect(getButton(/^Nothing coming up/)).toBeOnTheScreen();
  });
});

test('a slow load replaces the splash with the loading state', async () => {
  const { adapters } = await renderWithDevice(({ keyValueStorage, splashScreen }) => {
    jest.spyOn(keyValueStorage, 'getAllEntries').mockReturnValue(new Promise(() => {}));
    jest.spyOn(splashScreen, 'hide');
  });

  await advanceTimers(1000);

  expect(adapters.splashScreen.hide).toHaveBeenCalled();
  expect(screen.getByRole('progressbar', { name: 'Loading your alarms' })).toBeOnTheScreen();
});

test('Retry after a failed load shows the alarms', async () => {
  const { adapters } = await renderWithDevice(({ keyValueStorage }) =>
    keyValueStorage.controls.setFailure('read'),
  );
  expect(screen.getByText("Couldn't load your alarms")).toBeOnTheScreen();
  adapters.keyValueStorage.controls.setFailure(null);

  await pressButton('Retry');

  expect(getButton(/^Review/)).toBeOnTheScreen();
});

test('a ringing alarm can be stopped after a failed load', async () => {
  const app = await renderRingingAlarms();
  app.adapters.keyValueStorage.controls.setFailure('read');
  await app.restart();

  await pressButton('Stop Review');

  expect(isSounding(app)).toBe(false);
});

test('a damaged record is discarded after a confirmation, and the others stay', async () => {
  await renderWithRecord('{"schemaVersion":1,"ti');

  await pressButton(/^1 saved item is damaged/);
  await pressButton('Discard');

  expect(queryButton(/damaged/)).toBeNull();
  expect(getButton(/^Review/)).toBeOnTheScreen();
});

test('a record of a newer version asks for an update', async () => {
  await renderWithRecord('{"schemaVersion":99,"id":"other"}');

  expect(screen.getByText('1 item needs a newer version')).toBeOnTheScreen();
});

test.each([
  [6, 'Alarms are set until January 16', true],
  [8, 'Alarms are set until January 18', false],
])(
  'a limit that cuts in after %i days reads "%s", as a warning: %s',
  async (dayCount, text, isWarning) => {
    await renderWithDevice(
      ({ alarmScheduler }) => alarmScheduler.controls.setSystemLimit(1),
      [0, 5].map(minutes => buildAlarmIn(dayCount * 24 * 60 + minutes)),
    );

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByRole('alert', { name: new RegExp(text) }) !== null).toBe(isWarning);
  },
);

test('a link that did not open can be opened again', async () => {
  const { adapters } = await renderRingingAlarms();
  jest.spyOn(adapters.linkOpener, 'openLink').mockRejectedValueOnce(new Error('No handler'));
  await pressButton('Open the link of Review');

  await pressButton('Open the link of Review again');

  expect(adapters.linkOpener.controls.getOpenedLinks()).toEqual([LINK]);
  expect(screen.queryByText("The link didn't open")).toBeNull();
});

test('a failed registration shows a notice, and the row does not say Scheduled', async () => {
  await renderWithDevice(({ alarmScheduler }) => {
    jest.spyOn(alarmScheduler, 'registerTrigger').mockRejectedValue(new Error('Service failed'));
  });

  expect(screen.getByText('Some alarms may not ring')).toBeOnTheScreen();
  expect(getButton(/^Review, .*Won't ring: couldn't be set/)).toBeOnTheScreen();
});

describe('with system settings that keep alarms from ringing', () => {
  const renderWithFailedChecks = checkIds =>
    renderWithDevice(({ alarmReadiness }) =>
      checkIds.forEach(checkId => alarmReadiness.controls.setCheck(checkId, false)),
    );

  test('a notice opens the setting, and the Settings tab counts it', async () => {
    const { adapters } = await renderWithFailedChecks(['alarmVolume']);
    const openSettings = jest.spyOn(adapters.alarmReadiness, 'openSettings');

    await pressButton(/^Alarm volume is low/);

    expect(openSettings).toHaveBeenCalledWith('alarmVolume');
    expect(screen.getByRole('tab', { name: 'Settings, 1 problem' })).toBeOnTheScreen();
  });

  test('three problems fold into one notice and a link to Settings', async () => {
    await renderWithFailedChecks(['fullScreen', 'alarmVolume', 'hibernation']);

    await pressButton('2 more problems need attention');

    expect(screen.getByRole('tab', { name: 'Settings, 3 problems' })).toBeSelected();
  });
});
