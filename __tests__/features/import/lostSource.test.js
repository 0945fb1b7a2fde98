// An imported alarm whose event changes its row, its calendar, or moves to a time that has passed.
import { PERSONAL_CALENDAR, WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import { selectAlertingAlarms } from '../../../src/store/alarms/selectors';
import { buildEvent, EVENT_START } from '../../support/calendarSyncSteps';
import { startSyncedApp } from '../../support/eventSteps';
import { START_TIME } from '../../support/startTestProcess';

const NEXT_DAY_START = EVENT_START + DAY_MS;

async function startWithImport(event = buildEvent(), options = { calendars: [] }) {
  const app = await startSyncedApp({ ...options, events: [event] });
  await app.importFirstItem();
  return app;
}

test('the alarm follows its event after the account is added again', async () => {
  const app = await startWithImport();
  const newRow = { id: '901', calendarId: '9' };
  app.calendar.setCalendars([{ ...WORK_CALENDAR, id: newRow.calendarId }]);
  await app.syncEvents(buildEvent(newRow));
  await app.syncEvents(buildEvent({ ...newRow, start: NEXT_DAY_START }));
  expect(app.getTriggerTimes()).toEqual([NEXT_DAY_START]);
});

test('the alarm follows its stable id into a calendar that does not sync', async () => {
  const app = await startWithImport(buildEvent({ stableId: 'uid' }));
  const newRow = { id: '901', calendarId: PERSONAL_CALENDAR.id, stableId: 'uid' };
  const otherEvent = buildEvent({ id: '102', title: 'Lunch' });
  await app.syncEvents(otherEvent, buildEvent({ ...newRow, start: NEXT_DAY_START }));
  expect(app.getTriggerTimes()).toEqual([NEXT_DAY_START]);
});

test('one empty read does not attach the alarm to a copy in another calendar', async () => {
  const app = await startWithImport(buildEvent({ stableId: 'uid' }));
  const staleCopy = buildEvent({ id: '901', calendarId: PERSONAL_CALENDAR.id, stableId: 'uid' });
  await app.syncEvents(staleCopy);
  await app.syncEvents(buildEvent({ stableId: 'uid', start: NEXT_DAY_START }), staleCopy);
  expect(app.getTriggerTimes()).toEqual([NEXT_DAY_START]);
});

test("a deleted event is not mistaken for another calendar's event with its title", async () => {
  const app = await startWithImport();
  await app.syncEvents(buildEvent({ id: '901', calendarId: PERSONAL_CALENDAR.id }));
  expect(app.getRows().map(app.getStatus)).toEqual(['eventRemoved']);
});

test('a re-inserted event rings once, although one read listed both of its rows', async () => {
  const app = await startWithImport(buildEvent(), {});
  await app.syncEvents(buildEvent(), buildEvent({ id: '901' }));
  await app.syncEvents(buildEvent({ id: '901' }));
  await app.syncEvents(buildEvent({ id: '901', start: NEXT_DAY_START }));
  expect(app.getTriggerTimes()).toEqual([NEXT_DAY_START]);
});

test('Save counts from the start that the event got while the Editor was open', async () => {
  const app = await startSyncedApp({ calendars: [] });
  const form = app.openImportEditor((await app.listImportItems())[0]);
  await app.syncEvents(buildEvent({ start: NEXT_DAY_START }));
  await app.saveForm(form, { timings: [-60] });
  expect(app.getTriggerTimes()).toEqual([NEXT_DAY_START - HOUR_MS]);
});

test.each([
  ['a timed event', EVENT_START, START_TIME - HOUR_MS],
  ['an all-day event', '2027-01-13', '2027-01-10'],
])('the alarm of %s that moves to a passed time is missed', async (_kind, start, passedStart) => {
  const app = await startWithImport(buildEvent({ start }));
  await app.syncEvents(buildEvent({ start: passedStart }));
  expect(app.select(selectAlertingAlarms)).toMatchObject([{ state: 'missed' }]);
});
