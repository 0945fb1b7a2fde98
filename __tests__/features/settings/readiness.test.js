import { screen } from '@testing-library/react-native';
import { PERSONAL_CALENDAR, WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { buildSound } from '../../../dev/sampleData/buildSound';
import { DAY_MS } from '../../../src/constants/time';
import { buildAlarmIn } from '../../support/alertSteps';
import { renderSyncApp } from '../../support/calendarSyncSteps';
import { renderApp } from '../../support/renderApp';
import { getButton, openSettingsRow, openTab, pressButton } from '../../support/screenSteps';
import { renderAppWithSounds } from '../../support/soundSteps';

function expectProblem(title) {
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByText('Ready to ring')).toBeNull();
}

async function expectFixedBy(buttonName) {
  await pressButton(buttonName);
  expect(screen.getByText('Ready to ring')).toBeOnTheScreen();
}

async function renderSettingsWithCalendar(setUpCalendar) {
  const app = await renderSyncApp({ setUpCalendar });
  await openTab('Settings');
  return app;
}

test('a sync that has failed for two weeks names its last success', async () => {
  const app = await renderSettingsWithCalendar(controls => controls.setEvents([]));
  app.calendar.setReadMode('fail');
  await app.advanceClock(14 * DAY_MS);
  await app.moveToForeground();
  expectProblem(/^Last synced on Sun, January 10\./);

  app.calendar.setReadMode('succeed');
  await expectFixedBy('Sync now');
});

test('revoked calendar access is one problem, although the sync fails too', async () => {
  await renderSettingsWithCalendar(controls => controls.setPermission('denied'));
  expectProblem('Calendar access is off');
  expect(screen.getByText('1 thing needs your attention')).toBeOnTheScreen();
  await expectFixedBy('Allow calendar access');
});

test.each([
  ['“Work” is hidden', { ...WORK_CALENDAR, isVisible: false }],
  ['“Work” is no longer on this phone', PERSONAL_CALENDAR],
])('%s leads to Calendar sync', async (title, listedCalendar) => {
  await renderSettingsWithCalendar(controls => controls.setCalendars([listedCalendar]));
  expectProblem(title);
  await pressButton('Review calendars');
  expect(screen.getByText("1 calendar can't sync")).toBeOnTheScreen();
});

test('a problem leads to Calendar sync a second time', async () => {
  await renderSettingsWithCalendar(controls => controls.setCalendars([PERSONAL_CALENDAR]));
  await pressButton('Review calendars');
  await pressButton('Back');

  await pressButton('Review calendars');

  expect(screen.getByText("1 calendar can't sync")).toBeOnTheScreen();
});

test('a scheduling failure can be retried', async () => {
  let failingCall;
  await renderApp({
    alarms: [buildAlarmIn(60)],
    setUpDevice({ alarmScheduler }) {
      failingCall = jest
        .spyOn(alarmScheduler, 'registerTrigger')
        .mockRejectedValue(new Error('Rejected'));
    },
  });
  await openTab('Settings');
  expectProblem('Some alarms may not ring');

  failingCall.mockRestore();
  await expectFixedBy('Try again');
});

test('a damaged record leads to the Alarms tab', async () => {
  await renderApp({
    setUpDevice: ({ keyValueStorage }) => keyValueStorage.controls.addEntries([['alarm:1', '{']]),
  });
  await openTab('Settings');
  expectProblem('1 saved item is damaged');
  await pressButton('Review');
  expect(screen.getByRole('tab', { name: /^Alarms/ })).toBeSelected();
});

describe('unreadable storage', () => {
  async function renderUnreadable() {
    const { adapters } = await renderAppWithSounds({
      sounds: [buildSound({ name: 'Bell' })],
      setUpDevice: ({ keyValueStorage }) => keyValueStorage.controls.setFailure('read'),
    });
    return () => adapters.keyValueStorage.controls.setFailure(null);
  }

  test('is a problem, and no row of Settings shows a value', async () => {
    const repairStorage = await renderUnreadable();
    await openTab('Settings');
    expectProblem("Couldn't load your alarms");
    expect(getButton(/^Sound library/)).toHaveAccessibleName('Sound library');

    repairStorage();
    await expectFixedBy('Retry');
  });

  test.each([
    ['Sound library', 'Bell'],
    ['Default sound', 'Bell'],
    ['Calendar sync', 'How it works'],
  ])('replaces the content of %s until Retry succeeds', async (rowTitle, expectedText) => {
    const repairStorage = await renderUnreadable();
    await openSettingsRow(rowTitle);
    expect(screen.getByText("Couldn't load your settings")).toBeOnTheScreen();
    expect(screen.queryByText('No audio files yet')).toBeNull();

    repairStorage();
    await pressButton('Retry');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is named on the Import tab', async () => {
    await renderUnreadable();
    await openTab('Import');
    expect(getButton(/^Couldn't load your alarms/)).toBeOnTheScreen();
  });
});
