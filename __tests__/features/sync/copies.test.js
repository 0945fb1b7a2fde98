// Rows and meetings that stand for several alarms which differ in their alerts, source or state.
import { PERSONAL_CALENDAR, WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { selectMutedAlarms } from '../../../src/store/alarms/selectors';
import { pauseChangeRequested } from '../../../src/store/calendars/actions';
import { buildEvent, EVENT_START } from '../../support/calendarSyncSteps';
import { BOTH_CALENDARS, startSyncedApp, subtractMinutes } from '../../support/eventSteps';
import { readStoredRecords } from '../../support/startTestProcess';

const LATER_START = EVENT_START + HOUR_MS;

const buildCopy = fields => buildEvent({ id: '202', calendarId: PERSONAL_CALENDAR.id, ...fields });

function startWithAlerts(workOffsets, personalOffsets, fields) {
  const events = [
    buildEvent({ offsets: workOffsets, ...fields }),
    buildCopy({ offsets: personalOffsets, ...fields }),
  ];
  return startSyncedApp({ calendars: BOTH_CALENDARS, events });
}

test("Open on one copy's alert ends the snooze of the other", async () => {
  const app = await startWithAlerts([-15], [-12], { url: 'https://zoom.us/j/0005550001' });
  await app.advanceClockTo(subtractMinutes(EVENT_START, 15));
  await app.pressOnAlertScreen('snooze');
  await app.advanceClockTo(subtractMinutes(EVENT_START, 12));
  await app.pressOnAlertScreen('open');
  expect(app.getTriggerTimes()).toEqual([]);
});

test('a meeting rings once if one copy changes while they ring', async () => {
  const app = await startWithAlerts([0], [0]);
  await app.advanceClockTo(EVENT_START);
  await app.syncEvents(buildEvent({ title: 'Renamed' }));
  await app.advanceClock(MINUTE_MS);
  await app.moveToForeground();
  expect(app.getSoundingTitles()).toEqual(['Design review']);
});

test('a new time on a ringing row leaves none of its alarms ringing', async () => {
  const laterEvent = buildEvent({ id: '102', start: LATER_START, offsets: [-60] });
  const app = await startSyncedApp({ events: [buildEvent(), laterEvent] });
  const listAlarms = () => readStoredRecords(app.adapters).alarms;
  await app.advanceClockTo(EVENT_START);
  await app.editAlarm(listAlarms().find(({ timing }) => timing === -60).id, { timings: [0] });
  expect(listAlarms().map(({ state }) => state)).not.toContain('alerting');
});

test('renaming a row that only one copy has leaves their shared alert one row', async () => {
  const app = await startWithAlerts([-30, -10], [-10]);
  await app.editRow({ title: 'Mine' });
  expect(app.getRows()).toMatchObject([{ title: 'Mine' }, { title: 'Mine' }]);
});

test('a new time on a manual alarm also moves the synced alarm of its row', async () => {
  const app = await startSyncedApp();
  await app.createAlarm('review', { title: 'Design review', fireAt: EVENT_START });
  await app.editAlarm('review', { fireAt: LATER_START });
  await app.sync();
  expect(app.getTriggerTimes()).toEqual([LATER_START]);
});

test('deleting a row removes both a snooze until the start and the alarm at the start', async () => {
  const app = await startSyncedApp({ events: [buildEvent({ offsets: [-10, 0] })] });
  await app.advanceClockTo(subtractMinutes(EVENT_START, 10));
  await app.pressOnAlertScreen('ringAtStart');
  await app.deleteRow();
  expect(app.getTriggerTimes()).toEqual([]);
});

describe('after the account of one copy is removed', () => {
  async function startWithUnlistedCopy() {
    const app = await startWithAlerts([0], [0]);
    app.calendar.setCalendars([PERSONAL_CALENDAR]);
    await app.syncEvents(buildCopy());
    return app;
  }

  test('a meeting that moves rings once, at the new time', async () => {
    const app = await startWithUnlistedCopy();
    await app.syncEvents(buildCopy({ start: LATER_START }));
    expect(app.getTriggerTimes()).toEqual([LATER_START]);
  });

  test('a meeting that is deleted is silent', async () => {
    const app = await startWithUnlistedCopy();
    await app.syncEvents();
    expect(app.getTriggerTimes()).toEqual([]);
  });

  test('a meeting rings after one empty read', async () => {
    const app = await startWithUnlistedCopy();
    await app.syncEvents();
    await app.syncEvents(buildCopy());
    expect(app.getTriggerTimes()).toEqual([EVENT_START]);
  });
});

test('a copy whose alert has passed adds no late alarm beside a pending one', async () => {
  const event = buildEvent({ offsets: [-5] });
  const app = await startSyncedApp({ events: [event] });
  await app.toggleCalendar(PERSONAL_CALENDAR, true);
  await app.advanceClockTo(subtractMinutes(EVENT_START, 10));
  await app.syncEvents(event, buildCopy({ offsets: [-15] }));
  expect(app.getTriggerTimes()).toEqual([subtractMinutes(EVENT_START, 5)]);
});

test('a deletion survives a move while both calendars are off', async () => {
  const app = await startWithAlerts([0], [0]);
  await app.deleteRow();
  await app.toggleCalendar(WORK_CALENDAR, false);
  await app.toggleCalendar(PERSONAL_CALENDAR, false);
  await app.syncEvents(buildEvent({ start: LATER_START }), buildCopy({ start: LATER_START }));
  await app.toggleCalendar(WORK_CALENDAR, true);
  expect(app.getTriggerTimes()).toEqual([]);
});

test('an unanswered copy of a meeting that rings at night has no row of its own', async () => {
  const start = Date.parse('2027-01-11T03:00:00.000Z');
  const events = [buildEvent({ start }), buildCopy({ start, isUnanswered: true })];
  const app = await startSyncedApp({ calendars: BOTH_CALENDARS, events });
  expect(app.getTriggerTimes()).toEqual([start]);
  expect(app.select(selectMutedAlarms)).toEqual([]);
});

test('deleting an import during a pause also silences its synced copy', async () => {
  const app = await startSyncedApp({ calendars: [], events: [buildEvent(), buildCopy()] });
  await app.importFirstItem();
  await app.toggleCalendar(PERSONAL_CALENDAR, true);
  await app.dispatch(pauseChangeRequested('2027-01-20'));
  await app.deleteRow();
  await app.syncEvents(buildEvent({ start: LATER_START }), buildCopy({ start: LATER_START }));
  await app.dispatch(pauseChangeRequested(null));
  expect(app.getTriggerTimes()).toEqual([]);
});

test('a fixed time passes from a calendar that is off to a copy beyond the window', async () => {
  const app = await startSyncedApp({ calendars: BOTH_CALENDARS });
  const fixedTime = subtractMinutes(EVENT_START, 40);
  const start = EVENT_START + 70 * DAY_MS;
  await app.editRow({ fireAt: fixedTime });
  await app.toggleCalendar(WORK_CALENDAR, false);
  await app.syncEvents(buildEvent({ start }));
  await app.syncEvents(buildEvent({ start }), buildCopy({ start }));
  expect(app.getTriggerTimes()).toEqual([fixedTime]);
});
