// An event keeps its alarms and the user's choices, however the provider rewrites it.
import { PERSONAL_CALENDAR, WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import { toIsoString } from '../../../src/utils/zonedTime';
import { buildEvent, EVENT_START } from '../../support/calendarSyncSteps';
import { BOTH_CALENDARS, buildOccurrence, startSyncedApp } from '../../support/eventSteps';

const LATER_START = EVENT_START + 2 * HOUR_MS;
const EVENT = buildEvent();
const OCCURRENCE = buildOccurrence('weekly', EVENT_START);
const PERSONAL_COPY = buildEvent({ id: '202', calendarId: PERSONAL_CALENDAR.id });

// Each case is the event at first, the reads that follow, and the fire time that they imply.
const PROVIDER_CHANGES = [
  ['it is re-inserted', EVENT, [[buildEvent({ id: '999' })]], EVENT_START],
  [
    'it is re-inserted, moved and renamed under its stable id',
    buildEvent({ stableId: 'uid' }),
    [[buildEvent({ id: '999', stableId: 'uid', start: LATER_START, title: 'Review' })]],
    LATER_START,
  ],
  ['its series is split', OCCURRENCE, [[buildOccurrence('rest', EVENT_START)]], EVENT_START],
  ['its series moves by hours', OCCURRENCE, [[buildOccurrence('rest', LATER_START)]], LATER_START],
  ['its alert changes', EVENT, [[buildEvent({ offsets: [-60] })]], EVENT_START - HOUR_MS],
  ['it moves to another calendar', EVENT, [[PERSONAL_COPY]], EVENT_START],
  ['it gains a copy in another calendar', EVENT, [[EVENT, PERSONAL_COPY]], EVENT_START],
  ['one read is empty', EVENT, [[], [EVENT]], EVENT_START],
  ['it returns with a new id', EVENT, [[], [buildEvent({ id: '999' })]], EVENT_START],
  ['it is postponed', EVENT, [[buildEvent({ start: LATER_START })]], LATER_START],
];

describe.each(PROVIDER_CHANGES)('when %s', (_description, event, reads, expectedFireAt) => {
  async function changeAfter(userAction) {
    const app = await startSyncedApp({ calendars: BOTH_CALENDARS, events: [event] });
    await userAction(app);
    for (const events of reads) {
      await app.syncEvents(...events);
    }
    return app;
  }

  test('a deleted alarm stays deleted', async () => {
    const app = await changeAfter(({ deleteRow }) => deleteRow());
    expect(app.getTriggerTimes()).toEqual([]);
  });

  test('an edited alarm keeps its title and sound, and rings once', async () => {
    const app = await changeAfter(({ editRow }) => editRow({ title: 'Mine', soundId: 'harp' }));
    expect(app.system.getPendingTriggers()).toMatchObject([
      { title: 'Mine', fireAt: expectedFireAt, sound: { fileName: 'harp.wav' } },
    ]);
  });

  test('a detached alarm stays the only one', async () => {
    const app = await changeAfter(({ editRow }) => editRow({ isDetached: true }));
    expect(app.getRows()).toMatchObject([{ source: 'manual', fireAt: event.startDate }]);
  });
});

test('a new row id changes no trigger', async () => {
  const app = await startSyncedApp();
  const triggers = app.system.getPendingTriggers();
  await app.syncEvents(buildEvent({ id: '999' }));
  expect(app.system.getPendingTriggers()).toEqual(triggers);
});

test('a row id that another event reuses passes no deletion on', async () => {
  const app = await startSyncedApp({ events: [buildEvent({ stableId: 'first' })] });
  await app.deleteRow();
  await app.syncEvents(buildEvent({ stableId: 'second', title: 'Dentist', start: LATER_START }));
  expect(app.getTriggerTimes()).toEqual([LATER_START]);
});

describe('without stable ids, a deletion stays with its event', () => {
  const buildDentist = id => buildEvent({ id, title: 'Dentist', start: LATER_START });

  test('when two events exchange their row ids', async () => {
    const app = await startSyncedApp({ events: [buildEvent({ id: '1' }), buildDentist('2')] });
    await app.deleteRow();
    await app.syncEvents(buildEvent({ id: '2' }), buildDentist('1'));
    expect(app.getTriggerTimes()).toEqual([LATER_START]);
  });

  test('when a new event gets the row id of the deleted one', async () => {
    const app = await startSyncedApp({ events: [buildEvent({ id: '1' })] });
    await app.deleteRow();
    await app.syncEvents();
    await app.syncEvents(buildDentist('1'));
    expect(app.getTriggerTimes()).toEqual([LATER_START]);
  });
});

test('two events with one title that both move keep their own choices', async () => {
  const buildPair = start => [
    buildEvent({ start }),
    buildEvent({ id: '102', start: start + HOUR_MS }),
  ];
  const app = await startSyncedApp({ events: buildPair(EVENT_START) });
  await app.deleteRow(0);
  await app.syncEvents(...buildPair(EVENT_START + HOUR_MS));
  expect(app.getTriggerTimes()).toEqual([LATER_START]);
});

describe('an occurrence that vanishes passes no choice to', () => {
  test.each([
    ['one on another day', [buildOccurrence('rest', EVENT_START + DAY_MS)]],
    [
      'one that was moved to its day',
      [{ ...buildOccurrence('weekly', EVENT_START + DAY_MS), startDate: toIsoString(LATER_START) }],
    ],
    [
      'either of two on its day',
      [buildOccurrence('rest', EVENT_START + HOUR_MS), buildOccurrence('other', LATER_START)],
    ],
  ])('%s', async (_description, events) => {
    const app = await startSyncedApp({ events: [OCCURRENCE] });
    await app.deleteRow();
    await app.syncEvents(...events);
    expect(app.getTriggerTimes()).toHaveLength(events.length);
  });

  test('one that an earlier read listed beside it', async () => {
    const sameTitleEvent = buildOccurrence('other', LATER_START, { offsets: [] });
    const app = await startSyncedApp({ events: [OCCURRENCE, sameTitleEvent] });
    await app.editRow({ timings: [-5] });
    await app.syncEvents(sameTitleEvent);
    expect(app.getTriggerTimes()).toEqual([]);
  });
});

describe('with alerts at the start and an hour before, of which the user deleted the second', () => {
  test.each([
    ['the deleted one changes', [0, -30], [EVENT_START]],
    ['the other one changes', [-120, -60], [EVENT_START - 2 * HOUR_MS]],
    ['a third is added', [0, -60, -120], [EVENT_START - 2 * HOUR_MS, EVENT_START]],
  ])('it stays deleted when %s', async (_description, offsets, expectedTimes) => {
    const app = await startSyncedApp({ events: [buildEvent({ offsets: [0, -60] })] });
    await app.deleteRow(0);
    await app.syncEvents(buildEvent({ offsets }));
    expect(app.getTriggerTimes()).toEqual(expectedTimes);
  });
});

describe('one meeting in two calendars', () => {
  const startWithCopies = () =>
    startSyncedApp({ calendars: BOTH_CALENDARS, events: [EVENT, PERSONAL_COPY] });

  test('is one row', async () => {
    expect((await startWithCopies()).getRows()).toHaveLength(1);
  });

  test('is silent after its row is deleted', async () => {
    const app = await startWithCopies();
    await app.deleteRow();
    await app.sync();
    expect(app.getTriggerTimes()).toEqual([]);
  });

  test('stays one row after an edit', async () => {
    const app = await startWithCopies();
    await app.editRow({ title: 'Mine', timings: [-60] });
    await app.sync();
    expect(app.system.getPendingTriggers()).toMatchObject([
      { title: 'Mine', fireAt: EVENT_START - HOUR_MS },
    ]);
  });

  test('stays deleted when a calendar that was off at the deletion is turned on', async () => {
    const app = await startWithCopies();
    await app.editRow({ soundId: 'harp' });
    await app.toggleCalendar(PERSONAL_CALENDAR, false);
    await app.deleteRow();
    await app.toggleCalendar(PERSONAL_CALENDAR, true);
    expect(app.getTriggerTimes()).toEqual([]);
  });

  test("keeps a copy's own alarm after the other's deletion and one empty read", async () => {
    const events = [buildEvent({ offsets: [-60] }), PERSONAL_COPY];
    const app = await startSyncedApp({ calendars: BOTH_CALENDARS, events });
    await app.deleteRow();
    await app.syncEvents();
    await app.syncEvents(...events);
    expect(app.getTriggerTimes()).toEqual([EVENT_START]);
  });

  test('still rings when one calendar is turned off', async () => {
    const app = await startWithCopies();
    await app.toggleCalendar(WORK_CALENDAR, false);
    expect(app.getTriggerTimes()).toEqual([EVENT_START]);
  });
});

describe('when the account is added again, so that its calendar has a new id', () => {
  const NEW_CALENDAR = { ...WORK_CALENDAR, id: '7' };
  const buildNewEvent = fields => buildEvent({ id: '701', calendarId: NEW_CALENDAR.id, ...fields });

  async function replaceCalendar() {
    const app = await startSyncedApp();
    app.calendar.setCalendars([NEW_CALENDAR]);
    await app.syncEvents(buildNewEvent());
    return app;
  }

  test('the alarms stay while the new calendar is off', async () => {
    expect((await replaceCalendar()).getTriggerTimes()).toEqual([EVENT_START]);
  });

  test('an event that moves after it is turned on rings once, at the new time', async () => {
    const app = await replaceCalendar();
    await app.toggleCalendar(NEW_CALENDAR, true);
    await app.syncEvents(buildNewEvent({ start: LATER_START }));
    expect(app.getTriggerTimes()).toEqual([LATER_START]);
  });
});

test('choices survive turning the calendar off and on', async () => {
  const app = await startSyncedApp({
    events: [EVENT, buildEvent({ id: '102', start: LATER_START })],
  });
  await app.deleteRow();
  await app.editRow({ title: 'Mine' });
  await app.toggleCalendar(WORK_CALENDAR, false);
  await app.toggleCalendar(WORK_CALENDAR, true);
  expect(app.system.getPendingTriggers()).toMatchObject([{ title: 'Mine', fireAt: LATER_START }]);
});
