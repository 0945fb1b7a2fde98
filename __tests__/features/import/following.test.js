// Imported alarms follow their event, whether or not its calendar syncs.
import { WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import { selectItemAlarmId } from '../../../src/store/import/selectors';
import { toIsoString } from '../../../src/utils/zonedTime';
import { buildEvent, EVENT_START } from '../../support/calendarSyncSteps';
import { buildOccurrence, startSyncedApp } from '../../support/eventSteps';

const EARLIER_START = EVENT_START - 2 * HOUR_MS;

async function startWithImport(changes, options) {
  const app = await startSyncedApp({ calendars: [], ...options });
  await app.importFirstItem(changes);
  return app;
}

async function isFirstItemAdded(app) {
  const [item] = await app.listImportItems();
  return app.select(state => selectItemAlarmId(state, item)) !== undefined;
}

test('the alarm moves with its event, whose row still says Added', async () => {
  const app = await startWithImport({ timings: [-60] });
  await app.syncEvents(buildEvent({ start: EARLIER_START }));
  expect(app.getTriggerTimes()).toEqual([EARLIER_START - HOUR_MS]);
  expect(await isFirstItemAdded(app)).toBe(true);
});

test('an event whose alarm has rung can be added again', async () => {
  const app = await startWithImport({ timings: [-60] });
  await app.advanceClockTo(EVENT_START - HOUR_MS);
  await app.pressOnAlertScreen('stop');
  expect(await isFirstItemAdded(app)).toBe(false);
  await app.importFirstItem();
  expect(app.getTriggerTimes()).toEqual([EVENT_START]);
});

test('the other events of its calendar get no alarm', async () => {
  const app = await startWithImport();
  await app.syncEvents(buildEvent(), buildEvent({ id: '102', start: EARLIER_START }));
  expect(app.getTriggerTimes()).toEqual([EVENT_START]);
});

test('the alarm stays when its event is deleted, and its row says so until the event returns', async () => {
  const app = await startWithImport();
  await app.syncEvents();
  expect(app.getRows().map(app.getStatus)).toEqual(['eventRemoved']);
  await app.syncEvents(buildEvent({ id: '999' }));
  expect(app.getRows().map(app.getStatus)).toEqual([null]);
});

test('revoked access changes nothing', async () => {
  const app = await startWithImport();
  app.calendar.setPermission('denied');
  await app.syncEvents();
  expect(app.getRows().map(app.getStatus)).toEqual([null]);
});

test('an occurrence far beyond the sync window follows too', async () => {
  const occurrence = buildOccurrence('yearly', EVENT_START);
  const app = await startWithImport({}, { events: [occurrence] });
  await app.advanceClock(-200 * DAY_MS);
  await app.syncEvents(buildEvent({ id: occurrence.id, start: EVENT_START + DAY_MS }));
  expect(app.getTriggerTimes()).toEqual([EVENT_START + DAY_MS]);
});

test('a detached alarm is a copy that no longer follows', async () => {
  const app = await startWithImport({ timings: [0, -60] });
  await app.editRow({ isDetached: true });
  await app.syncEvents(buildEvent({ start: EARLIER_START }));
  expect(app.getTriggerTimes()).toEqual([EVENT_START - HOUR_MS, EVENT_START]);
});

test("the Editor shows the event's title as the source of a renamed alarm", async () => {
  const app = await startWithImport({ title: 'Mine' });
  expect(app.openEditor({ alarmId: app.getRows()[0].id })).toMatchObject({
    title: 'Mine',
    source: { content: { title: 'Design review' } },
  });
});

describe('an event that is imported and then synced', () => {
  async function importAndSync() {
    const app = await startWithImport();
    await app.toggleCalendar(WORK_CALENDAR, true);
    return app;
  }

  test('is one row', async () => {
    expect((await importAndSync()).getRows()).toHaveLength(1);
  });

  test('is silent after that row is deleted', async () => {
    const app = await importAndSync();
    await app.deleteRow();
    await app.sync();
    expect(app.getTriggerTimes()).toEqual([]);
  });

  test('keeps its alarm when the calendar is turned off again', async () => {
    const app = await importAndSync();
    await app.toggleCalendar(WORK_CALENDAR, false);
    expect(app.getTriggerTimes()).toEqual([EVENT_START]);
  });
});

test('a cancelled event is not offered', async () => {
  const app = await startSyncedApp({ events: [buildEvent({ title: 'Cancelled: Design review' })] });
  expect(await app.listImportItems()).toEqual([]);
});

test('the next import starts with those of the last lead times that are still ahead', async () => {
  const events = [buildEvent({ start: EVENT_START + 9 * DAY_MS })];
  const app = await startWithImport({ timings: [-10080, 'eveningBefore', -60] }, { events });
  const nextApp = await app.restart();
  nextApp.calendar.setEvents([buildEvent({ id: '102' })]);
  const [item] = await nextApp.listImportItems();
  expect(nextApp.openImportEditor(item).timings).toEqual(['eveningBefore', -60]);
});

test('the alarm of a completed reminder stays, and its row says so', async () => {
  const app = await startSyncedApp({ platform: 'ios', calendars: [] });
  const { setPermission, setReminders } = app.adapters.reminderSource.controls;
  const reminder = { id: 'rent', title: 'Pay the rent', dueDate: toIsoString(EVENT_START) };
  setPermission('granted');
  setReminders([reminder]);
  await app.importFirstItem({}, 'reminder');
  setReminders([{ ...reminder, completed: true }]);
  await app.sync();
  expect(app.getRows().map(app.getStatus)).toEqual(['reminderCompleted']);
});

describe('a notification', () => {
  const MOVED_EVENT = buildEvent({ start: EARLIER_START });
  const startWithFixedTime = async () => {
    const app = await startSyncedApp();
    await app.editRow({ fireAt: EVENT_START - HOUR_MS });
    return app;
  };

  async function getNoticeBodies(app, events, isActive = false) {
    await app.run(() => app.adapters.appLifecycle.controls.setActive(isActive));
    await app.syncEvents(...events);
    return app.adapters.notifier.controls.getShownNotices().map(notice => notice.body);
  }

  test.each([
    [
      'an imported event moved',
      startWithImport,
      [MOVED_EVENT],
      /^Moved to Mon.*12:00.*moved with it/,
    ],
    ['an imported event is gone', startWithImport, [], /deleted\. Your alarm will still ring/],
    ["a fixed alarm's event moved", startWithFixedTime, [MOVED_EVENT], /still at the time you set/],
    ["a fixed alarm's event is gone", startWithFixedTime, [], /its alarm won.t ring/],
  ])('says in the background that %s', async (_description, start, events, expectedBody) => {
    expect(await getNoticeBodies(await start(), events)).toEqual([
      expect.stringMatching(expectedBody),
    ]);
  });

  test('is not posted while the app is open', async () => {
    expect(await getNoticeBodies(await startWithImport(), [MOVED_EVENT], true)).toEqual([]);
  });

  test('is not posted for an ordinary synced alarm', async () => {
    expect(await getNoticeBodies(await startSyncedApp(), [MOVED_EVENT])).toEqual([]);
  });
});
