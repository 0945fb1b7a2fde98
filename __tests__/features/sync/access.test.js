import { screen } from '@testing-library/react-native';
import { PERSONAL_CALENDAR, WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import {
  getCalendarSwitch,
  openSyncScreen,
  pressSyncNow,
  renderSyncApp,
  renderSyncScreen,
  toggleCalendar,
} from '../../support/calendarSyncSteps';
import { actOnDevice } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';

const withPermission = permission => ({
  setUpCalendar: controls => controls.setPermission(permission),
});

test('neither launch, foreground nor the background task prompts for access', async () => {
  const app = await renderSyncApp(withPermission('undetermined'));
  await app.moveToForeground();
  await actOnDevice(app.adapters.backgroundTask.controls.run);
  expect(await app.adapters.calendarSource.getPermission()).toBe('undetermined');
});

test('no calendar is read while none is on', async () => {
  const app = await renderSyncApp({ calendars: [] });
  const getCalendars = jest.spyOn(app.adapters.calendarSource, 'getCalendars');
  await app.moveToForeground();
  expect(getCalendars).not.toHaveBeenCalled();
});

test('the screen prompts at its first use', async () => {
  await renderSyncScreen({ ...withPermission('undetermined'), calendars: [] });
  expect(getCalendarSwitch('Work')).toBeOnTheScreen();
});

test('after a refusal, Grant access prompts again and the sync runs', async () => {
  const app = await renderSyncScreen(withPermission('denied'));
  await pressButton('Grant access');
  expect(app.getTriggerTimes()).toHaveLength(1);
});

test('when the system no longer prompts, Grant access opens its settings', async () => {
  const app = await renderSyncScreen(withPermission('blocked'));
  const openAppSettings = jest.spyOn(app.adapters.appLifecycle, 'openAppSettings');
  await pressButton('Grant access');
  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

test('access that is granted in the settings shows on return', async () => {
  const app = await renderSyncScreen({ ...withPermission('blocked'), calendars: [] });
  app.calendar.setPermission('granted');
  await app.moveToForeground();
  expect(getCalendarSwitch('Personal')).toBeOnTheScreen();
});

test('the Alarms list says that revoked access has paused the sync, and restores it', async () => {
  const app = await renderSyncApp(withPermission('denied'));
  await pressButton(/^Calendar access is off/);
  expect(screen.queryByText('Calendar access is off')).toBeNull();
  expect(app.getTriggerTimes()).toHaveLength(1);
});

test('a calendar can be turned off without access', async () => {
  const app = await renderSyncApp();
  app.calendar.setPermission('blocked');
  await openSyncScreen();
  await toggleCalendar('Work');
  await pressButton('Turn off');
  expect(app.getTriggerTimes()).toEqual([]);
});

test('the list shows a placeholder while it loads', async () => {
  await renderSyncScreen({
    calendars: [],
    setUpCalendar: controls => controls.setReadMode('hang'),
  });
  expect(screen.getByRole('progressbar', { name: 'Loading calendars' })).toBeOnTheScreen();
});

test('a phone without calendars says so and can check again', async () => {
  const setUpCalendar = controls => controls.setCalendars([]);
  const app = await renderSyncScreen({ calendars: [], setUpCalendar });
  expect(screen.getByText('No calendars found')).toBeOnTheScreen();
  app.calendar.setCalendars([WORK_CALENDAR]);
  await pressButton('Check again');
  expect(getCalendarSwitch('Work')).toBeOnTheScreen();
});

test('a list that cannot be read offers Retry, which also syncs', async () => {
  const app = await renderSyncScreen({ setUpCalendar: controls => controls.setReadMode('fail') });
  expect(screen.getByText("Couldn't read your calendars")).toBeOnTheScreen();
  app.calendar.setReadMode('succeed');
  await pressButton('Retry');
  expect(getCalendarSwitch('Work, 1 upcoming alarm')).toBeChecked();
});

test('a hidden calendar says why it cannot sync', async () => {
  const app = await renderSyncScreen();
  app.calendar.setCalendars([{ ...WORK_CALENDAR, isVisible: false }]);
  await pressSyncNow();
  expect(screen.getByText("1 calendar can't sync")).toBeOnTheScreen();
  expect(getCalendarSwitch('Work, Hidden in your calendar app')).toBeChecked();
});

test('a calendar that the phone no longer lists can still be turned off', async () => {
  const app = await renderSyncScreen();
  app.calendar.setCalendars([PERSONAL_CALENDAR]);
  await pressSyncNow();
  expect(screen.getByRole('heading', { name: 'No longer on this phone' })).toBeOnTheScreen();
  await toggleCalendar('Work');
  await pressButton('Turn off');
  expect(app.getTriggerTimes()).toEqual([]);
});
