import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '../../../src/constants/time';
import {
  buildEventIn,
  getRefreshControl,
  getRowSummaries,
  pullToRefresh,
  renderImport,
} from '../../support/importSteps';
import { renderApp } from '../../support/renderApp';
import { advanceTimers, openTab, pressButton } from '../../support/screenSteps';

const EVENTS = [buildEventIn(1, 'Flight')];
const ROWS = ['Flight, 10:00 AM'];

async function renderWithControl(controlName, value) {
  const app = await renderImport({
    events: EVENTS,
    setUpDevice: ({ calendarSource }) => calendarSource.controls[controlName](value),
  });
  return { ...app, controls: app.adapters.calendarSource.controls };
}

async function reopenImport() {
  await openTab('Alarms');
  await openTab('Import');
}

describe('access', () => {
  test('is not asked for before Import opens', async () => {
    const { adapters } = await renderApp();

    expect(await adapters.calendarSource.getPermission()).toBe('undetermined');
  });

  test('is asked for at first use, for the calendar only', async () => {
    const { adapters } = await renderImport();

    expect(await adapters.calendarSource.getPermission()).toBe('granted');
    expect(await adapters.reminderSource.getPermission()).toBe('undetermined');
  });

  test('that was refused is not asked for again unprompted', async () => {
    const app = await renderWithControl('setPromptAnswer', 'denied');
    app.controls.setPromptAnswer('granted');
    await reopenImport();
    await app.moveToForeground();

    expect(screen.getByRole('button', { name: 'Grant access' })).toBeOnTheScreen();
  });

  test('that is denied can be granted from the explainer', async () => {
    await renderWithControl('setPermission', 'denied');
    await pressButton('Grant access');

    expect(getRowSummaries()).toEqual(ROWS);
  });

  test("that is permanently denied leads to the phone's settings", async () => {
    const { adapters } = await renderWithControl('setPermission', 'blocked');
    const openAppSettings = jest.spyOn(adapters.appLifecycle, 'openAppSettings');
    await pressButton('Grant access');

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  test("granted in the phone's settings shows the events on return", async () => {
    const app = await renderWithControl('setPermission', 'blocked');
    app.controls.setPermission('granted');
    await app.moveToForeground();

    expect(getRowSummaries()).toEqual(ROWS);
  });

  test('that is revoked removes the events', async () => {
    const app = await renderWithControl('setPermission', 'granted');
    app.controls.setPermission('blocked');
    await app.moveToForeground();

    expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
  });
});

describe('reading', () => {
  test('an empty calendar says so', async () => {
    await renderImport();

    expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
  });

  test('shows progress', async () => {
    await renderWithControl('setReadMode', 'hang');

    expect(screen.getByRole('progressbar', { name: 'Loading events' })).toBeOnTheScreen();
  });

  test('fails after a timeout', async () => {
    await renderWithControl('setReadMode', 'hang');
    await advanceTimers(30 * SECOND_MS);

    expect(screen.getByText("Couldn't read events")).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const { controls } = await renderWithControl('setReadMode', 'fail');
    controls.setReadMode('succeed');
    await pressButton('Retry');

    expect(getRowSummaries()).toEqual(ROWS);
  });
});

describe('refreshing', () => {
  test.each([
    ['a pull', pullToRefresh],
    ['a return to the app', app => app.moveToForeground()],
    ['a return to the tab', reopenImport],
  ])('%s shows a new event', async (name, refresh) => {
    const app = await renderImport();
    app.adapters.calendarSource.controls.setEvents(EVENTS);
    await refresh(app);

    expect(getRowSummaries()).toEqual(ROWS);
  });

  test('that fails keeps the rows and says so', async () => {
    const { controls } = await renderWithControl('setReadMode', 'succeed');
    controls.setReadMode('fail');
    await pullToRefresh();

    expect(getRowSummaries()).toEqual(ROWS);
    expect(screen.getByText("Couldn't refresh")).toBeOnTheScreen();
  });

  test.each([
    ['hang', true],
    ['fail', false],
    ['succeed', false],
  ])('when reads %s, the indicator of a pull is shown: %s', async (readMode, isShown) => {
    const { controls } = await renderWithControl('setReadMode', 'succeed');
    controls.setReadMode(readMode);
    await pullToRefresh();

    expect(getRefreshControl().props.refreshing).toBe(isShown);
  });

  test('reads nothing while another tab is open', async () => {
    const app = await renderImport();
    await openTab('Alarms');
    const getEvents = jest.spyOn(app.adapters.calendarSource, 'getEvents');
    await app.moveToForeground();

    expect(getEvents).not.toHaveBeenCalled();
  });
});
