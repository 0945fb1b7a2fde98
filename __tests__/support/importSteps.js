// Steps for the Import tab.
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildCalendarEvent, WORK_CALENDAR } from '../../dev/sampleData/buildCalendarEvent';
import { DAY_MS } from '../../src/constants/time';
import { actOnDevice, renderApp, START_TIME } from './renderApp';
import { openTab, pressButton } from './screenSteps';

/** Returns an event without alerts that starts `dayCount` days after START_TIME, at 10:00. */
export function buildEventIn(dayCount, title, fields) {
  const start = START_TIME + dayCount * DAY_MS;
  return buildCalendarEvent({ id: String(title), title, start, offsets: [], ...fields });
}

/** Renders the app, with the other `options` of `renderApp`, and opens the Import tab. */
export async function renderImport({ events = [], reminders = [], setUpDevice, ...options } = {}) {
  const app = await renderApp({
    ...options,
    setUpDevice(adapters) {
      adapters.calendarSource.controls.setPermission(
        options.calendars ? 'granted' : 'undetermined',
      );
      adapters.calendarSource.controls.setCalendars([WORK_CALENDAR]);
      adapters.calendarSource.controls.setEvents(events);
      adapters.reminderSource.controls.setReminders(reminders);
      return setUpDevice?.(adapters);
    },
  });
  await openTab('Import');
  return app;
}

export async function renderReminders(options) {
  const app = await renderImport(options);
  await openTab('Reminders');
  return app;
}

/** Returns what a screen reader says for each mounted row. */
export function getRowSummaries() {
  return screen.queryAllByRole('group').map(row => row.props['aria-label']);
}

export function pressAddAlarm(title) {
  return pressButton(`Add alarm for ${title}`);
}

export function getRefreshControl() {
  return screen.UNSAFE_getByType(RefreshControl);
}

export function pullToRefresh() {
  return actOnDevice(() => fireEvent(getRefreshControl(), 'refresh'));
}
