// What follows the event, and what the user's edits hold in place.
import { WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { alarmDeleteRequested, alarmUpdateRequested } from '../../../src/store/alarms/actions';
import { selectPastAlarms } from '../../../src/store/alarms/selectors';
import { pauseChangeRequested } from '../../../src/store/calendars/actions';
import { buildEvent, EVENT_START } from '../../support/calendarSyncSteps';
import { startSyncedApp, subtractMinutes } from '../../support/eventSteps';
import { readStoredRecords } from '../../support/startTestProcess';

const THURSDAY_START = EVENT_START + 3 * DAY_MS;
const OLD_LINK = 'https://zoom.us/j/0005550001';
const NEW_LINK = 'https://zoom.us/j/0005550002';

async function stopAlarmAt(app, timestamp) {
  await app.advanceClockTo(timestamp);
  await app.pressOnAlertScreen('stop');
}

test('a chosen lead time follows a move', async () => {
  const app = await startSyncedApp();
  await app.editRow({ timings: [-5] });
  await app.syncEvents(buildEvent({ start: THURSDAY_START }));
  expect(app.getTriggerTimes()).toEqual([subtractMinutes(THURSDAY_START, 5)]);
});

test('a lead time counts from the start that the event got while the Editor was open', async () => {
  const app = await startSyncedApp();
  const form = app.openEditor({ alarmId: app.getRows()[0].id });
  await app.syncEvents(buildEvent({ start: THURSDAY_START }));
  await app.saveForm(form, { timings: [-5] });
  expect(app.getTriggerTimes()).toEqual([subtractMinutes(THURSDAY_START, 5)]);
});

test('a renamed alarm takes the new link, location and notes', async () => {
  const app = await startSyncedApp({ events: [buildEvent({ url: OLD_LINK })] });
  await app.editRow({ title: 'Mine' });
  await app.syncEvents(
    buildEvent({ title: 'Theirs', url: NEW_LINK, location: 'Room 4', notes: 'Agenda' }),
  );
  expect(app.getRows()).toMatchObject([
    { title: 'Mine', link: NEW_LINK, location: 'Room 4', notes: 'Agenda' },
  ]);
});

test("a field that is set back to the event's value follows again", async () => {
  const app = await startSyncedApp();
  await app.editRow({ title: 'Mine' });
  await app.editRow({ title: 'Design review' });
  await app.syncEvents(buildEvent({ title: 'Theirs' }));
  expect(app.getRows()).toMatchObject([{ title: 'Theirs' }]);
});

test('a corrected link is kept when the event is postponed after Stop', async () => {
  const app = await startSyncedApp({ events: [buildEvent({ url: OLD_LINK })] });
  await app.editRow({ link: NEW_LINK });
  await stopAlarmAt(app, EVENT_START);
  await app.syncEvents(buildEvent({ url: OLD_LINK, start: THURSDAY_START }));
  expect(app.system.getPendingTriggers()).toMatchObject([
    { link: NEW_LINK, fireAt: THURSDAY_START },
  ]);
});

describe('deleting a stopped alarm from Past', () => {
  async function deletePastRow() {
    const app = await startSyncedApp({ events: [buildEvent({ offsets: [-15] })] });
    await stopAlarmAt(app, subtractMinutes(EVENT_START, 15));
    await app.dispatch(alarmDeleteRequested(app.select(selectPastAlarms)[0].id));
    return app;
  }

  test('does not block the alarm of a postponement', async () => {
    const app = await deletePastRow();
    await app.syncEvents(buildEvent({ offsets: [-15], start: THURSDAY_START }));
    expect(app.getTriggerTimes()).toEqual([subtractMinutes(THURSDAY_START, 15)]);
  });

  test('does not make the event ring again', async () => {
    const app = await deletePastRow();
    await app.sync();
    expect(app.getTriggerTimes()).toEqual([]);
  });
});

test.each([
  ['whose event was deleted', app => app.syncEvents()],
  ['whose calendar is off', app => app.toggleCalendar(WORK_CALENDAR, false)],
  ['during a pause', app => app.dispatch(pauseChangeRequested('2027-01-20'))],
])('a new time on a past alarm %s rings', async (_description, silenceEvent) => {
  const app = await startSyncedApp();
  const [{ id }] = app.getRows();
  await stopAlarmAt(app, EVENT_START);
  await silenceEvent(app);
  await app.editAlarm(id, { fireAt: EVENT_START + HOUR_MS });
  await app.sync();
  expect(app.getTriggerTimes()).toEqual([EVENT_START + HOUR_MS]);
});

test('the alarm of a postponement goes when the event moves back', async () => {
  const app = await startSyncedApp({ events: [buildEvent({ offsets: [-15] })] });
  await stopAlarmAt(app, subtractMinutes(EVENT_START, 15));
  await app.syncEvents(buildEvent({ offsets: [-15], start: THURSDAY_START }));
  await app.syncEvents(buildEvent({ offsets: [-15] }));
  expect(app.getTriggerTimes()).toEqual([]);
});

describe('a time that was set on the pickers', () => {
  const FIXED_TIME = subtractMinutes(EVENT_START, 40);

  async function startWithFixedTime(offsets = [0]) {
    const app = await startSyncedApp({ events: [buildEvent({ offsets })] });
    await app.editRow({ fireAt: FIXED_TIME });
    return app;
  }

  test('has no status until the event moves', async () => {
    const app = await startWithFixedTime();
    expect(app.getStatus(app.getRows()[0])).toBeNull();
  });

  test('stays when the event moves, and its row says so', async () => {
    const app = await startWithFixedTime();
    await app.syncEvents(buildEvent({ start: THURSDAY_START }));
    expect(app.getTriggerTimes()).toEqual([FIXED_TIME]);
    expect(app.getStatus(app.getRows()[0])).toBe('eventMoved');
  });

  test("leaves the event's other alarm following", async () => {
    const app = await startWithFixedTime([0, -15]);
    await app.syncEvents(buildEvent({ offsets: [0, -15], start: THURSDAY_START }));
    expect(app.getTriggerTimes()).toEqual([FIXED_TIME, THURSDAY_START]);
  });

  test('keeps its distance from the start after Update', async () => {
    const app = await startWithFixedTime();
    await app.syncEvents(buildEvent({ start: THURSDAY_START }));
    await app.dispatch(alarmUpdateRequested(app.getRows()[0].id));
    expect(app.getTriggerTimes()).toEqual([subtractMinutes(THURSDAY_START, 40)]);
    expect(app.getRows()).toMatchObject([{ userEdited: false }]);
  });

  test('does not leave the event silent when it rings after a postponement', async () => {
    const app = await startWithFixedTime();
    await app.syncEvents(buildEvent({ start: THURSDAY_START }));
    await stopAlarmAt(app, FIXED_TIME);
    expect(app.getTriggerTimes()).toEqual([subtractMinutes(THURSDAY_START, 40)]);
  });

  test('does not leave the event silent when it is postponed after ringing', async () => {
    const app = await startWithFixedTime();
    await stopAlarmAt(app, FIXED_TIME);
    await app.syncEvents(buildEvent({ start: THURSDAY_START }));
    expect(app.getTriggerTimes()).toEqual([subtractMinutes(THURSDAY_START, 40)]);
  });
});

describe('travel from London to Los Angeles', () => {
  async function changeZoneWithEvent(event) {
    const app = await startSyncedApp({ events: [event] });
    app.adapters.deviceLocale.controls.set({ timeZone: 'America/Los_Angeles' });
    await app.moveToForeground();
    return app;
  }

  test('moves the alarm of an all-day event to 09:00 there', async () => {
    const app = await changeZoneWithEvent(buildEvent({ start: '2027-01-13' }));
    expect(app.getTriggerTimes()).toEqual([Date.parse('2027-01-13T09:00-08:00')]);
  });

  test('leaves the alarm of a timed event', async () => {
    expect((await changeZoneWithEvent(buildEvent())).getTriggerTimes()).toEqual([EVENT_START]);
  });
});

test('an alarm follows its event beyond the 60 days', async () => {
  const app = await startSyncedApp();
  await app.syncEvents(buildEvent({ start: EVENT_START + 200 * DAY_MS }));
  expect(app.getTriggerTimes()).toEqual([EVENT_START + 200 * DAY_MS]);
});

test('the 60 days apply to the alert and not to the start', async () => {
  const start = EVENT_START + 62 * DAY_MS;
  const app = await startSyncedApp({ events: [buildEvent({ start, offsets: [0, -10080] })] });
  expect(app.getTriggerTimes()).toEqual([start - 7 * DAY_MS]);
});

test('a choice is purged 30 days after its event starts', async () => {
  const app = await startSyncedApp();
  await app.deleteRow();
  await app.advanceClockTo(EVENT_START + 30 * DAY_MS - MINUTE_MS);
  await app.sync();
  expect(readStoredRecords(app.adapters).events).toHaveLength(1);
  await app.advanceClock(HOUR_MS);
  await app.sync();
  expect(readStoredRecords(app.adapters).events).toEqual([]);
});
