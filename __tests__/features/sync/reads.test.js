// What a sync concludes from each kind of read, with the real adapter on raw payloads.
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  buildCalendarRecord,
  PERSONAL_CALENDAR,
  WORK_CALENDAR,
} from '../../../dev/sampleData/buildCalendarEvent';
import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import {
  buildEvent,
  EVENT_START,
  pressSyncNow,
  renderSyncApp,
  renderSyncScreen,
} from '../../support/calendarSyncSteps';
import { readStoredRecords } from '../../support/renderApp';

const isNative = true;

test.each([
  ['a failed read', calendar => calendar.setReadMode('fail'), isNative],
  ['revoked access', calendar => calendar.setPermission('blocked'), isNative],
  ['an unlisted calendar', calendar => calendar.setCalendars([PERSONAL_CALENDAR]), isNative],
  [
    'a hidden calendar',
    calendar => calendar.setCalendars([{ ...WORK_CALENDAR, isVisible: false }]),
    // Only Android reports visibility.
    Platform.OS === 'android',
  ],
])('%s changes no record and no trigger', async (description, changeDevice, usesRealAdapter) => {
  const app = await renderSyncApp({ isNative: usesRealAdapter });
  const recordsBefore = readStoredRecords(app.adapters);
  app.calendar.setEvents([]);
  changeDevice(app.calendar);
  await app.advanceClock(HOUR_MS);
  await app.moveToForeground();
  expect(readStoredRecords(app.adapters)).toEqual(recordsBefore);
  expect(app.getTriggerTimes()).toEqual([EVENT_START]);
});

test('a failed lookup by id cancels nothing and shows the failure', async () => {
  const app = await renderSyncScreen({ isNative });
  app.calendar.setEvents([]);
  jest.spyOn(app.adapters.calendarSource, 'getEventById').mockRejectedValue(new Error('EIO'));
  await pressSyncNow();
  expect(screen.getByText("Couldn't sync")).toBeOnTheScreen();
  expect(app.getTriggerTimes()).toEqual([EVENT_START]);
});

test.each([
  ['deleted', []],
  ['cancelled', [buildEvent({ isCancelled: true })]],
  ['declined', [buildEvent({ isDeclined: true })]],
  ['left without an alert', [buildEvent({ offsets: [] })]],
])("the alarm goes when a calendar's only event is %s", async (description, events) => {
  const app = await renderSyncApp({ isNative });
  app.calendar.setEvents(events);
  await app.moveToForeground();
  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  expect(app.getTriggerTimes()).toEqual([]);
});

test('an event that moves out of the read range is found by id and keeps its alarm', async () => {
  const app = await renderSyncApp({ isNative });
  const [{ id }] = readStoredRecords(app.adapters).alarms;
  app.calendar.setEvents([buildEvent({ start: EVENT_START + 120 * DAY_MS })]);
  await app.moveToForeground();
  expect(readStoredRecords(app.adapters).alarms).toMatchObject([{ id }]);
  expect(app.getTriggerTimes()).toEqual([EVENT_START + 120 * DAY_MS]);
});

test('an event that moves to another synced calendar keeps one alarm', async () => {
  const calendars = [WORK_CALENDAR, PERSONAL_CALENDAR].map(calendar =>
    buildCalendarRecord(calendar),
  );
  const app = await renderSyncApp({ isNative, calendars });
  app.calendar.setEvents([buildEvent({ calendarId: PERSONAL_CALENDAR.id })]);
  await app.moveToForeground();
  expect(readStoredRecords(app.adapters).alarms).toMatchObject([
    { sourceCalendarId: PERSONAL_CALENDAR.id },
  ]);
});

test('an all-day alert for the day before rings at 09:00', async () => {
  const events = [buildEvent({ start: '2027-01-13', offsets: [-1440] })];
  const app = await renderSyncApp({ isNative, events });
  expect(app.getTriggerTimes()).toEqual([Date.parse('2027-01-12T09:00:00Z')]);
});
