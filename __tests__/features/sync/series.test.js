// Recurring events. `startWithSeries` uses the real adapter on raw payloads.
import { PERSONAL_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import { alarmDeleteRequested, seriesSkipRequested } from '../../../src/store/alarms/actions';
import { selectUpcomingAlarms } from '../../../src/store/alarms/selectors';
import { selectSkippedSeries } from '../../../src/store/events/selectors';
import { startApp } from '../../support/alarmRequests';
import { buildEvent, createSyncOptions, EVENT_START } from '../../support/calendarSyncSteps';
import {
  BOTH_CALENDARS,
  buildOccurrence,
  startSyncedApp,
  subtractMinutes,
} from '../../support/eventSteps';
import { serializeEvent } from '../../support/native/fakeCalendarPayloads';

const NEXT_START = EVENT_START + 7 * DAY_MS;

async function syncSeries(app, starts, timeZone) {
  app.adapters.calendarSource.controls.setEventPayloads(
    starts.map(start => ({
      ...serializeEvent(buildEvent({ start }), timeZone),
      recurrence: 'weekly',
    })),
  );
  await app.moveToForeground();
}

async function startWithSeries(starts) {
  const app = await startApp(createSyncOptions({ isNative: true, events: [] }));
  await syncSeries(app, starts);
  return app;
}

test('a missing occurrence counts as deleted', async () => {
  const app = await startWithSeries([EVENT_START, NEXT_START]);
  await syncSeries(app, [NEXT_START]);
  expect(app.getTriggerTimes()).toEqual([NEXT_START]);
});

test('an edited alarm survives a sync whose read range ends before its occurrence', async () => {
  const app = await startWithSeries([EVENT_START]);
  await app.editAlarm(app.select(selectUpcomingAlarms)[0].id, { fireAt: EVENT_START - HOUR_MS });

  await app.advanceClock(-365 * DAY_MS);
  await app.moveToForeground();
  await app.advanceClock(365 * DAY_MS);
  await app.moveToForeground();

  expect(app.getTriggerTimes()).toEqual([EVENT_START - HOUR_MS]);
});

test('an all-day series rings at 09:00 on both sides of a clock change', async () => {
  const app = await startWithSeries([]);
  await app.advanceClock(60 * DAY_MS);
  await syncSeries(app, ['2027-03-24', '2027-03-31']);
  expect(app.getTriggerTimes()).toEqual(
    ['2027-03-24T09:00:00Z', '2027-03-31T08:00:00Z'].map(Date.parse),
  );
});

test('the deleted alarm of an all-day occurrence stays deleted after travel', async () => {
  const dateKeys = ['2027-01-13', '2027-01-20'];
  const app = await startWithSeries(dateKeys);
  await app.dispatch(alarmDeleteRequested(app.select(selectUpcomingAlarms)[0].id));

  app.adapters.deviceLocale.controls.set({ timeZone: 'Asia/Tokyo' });
  await syncSeries(app, dateKeys, 'Asia/Tokyo');

  expect(app.getTriggerTimes()).toEqual([Date.parse('2027-01-20T09:00:00+09:00')]);
});

test('Skip series holds when the rows are re-inserted after the deletion', async () => {
  const buildSeries = id => [EVENT_START, NEXT_START].map(start => buildOccurrence(id, start));
  const app = await startSyncedApp({ events: buildSeries('101') });
  const [{ id }] = app.getRows();
  await app.deleteRow();
  await app.syncEvents(...buildSeries('102'));
  await app.dispatch(seriesSkipRequested(id));
  expect(app.getTriggerTimes()).toEqual([]);
});

test('Skip series on the past row of a removed copy silences the remaining copy', async () => {
  const buildSeries = (id, fields) =>
    [EVENT_START, NEXT_START].map(start => buildOccurrence(id, start, fields));
  const copies = buildSeries('202', { calendarId: PERSONAL_CALENDAR.id, offsets: [-5] });
  const events = buildSeries('101');
  const app = await startSyncedApp({ calendars: BOTH_CALENDARS, events: [...events, ...copies] });
  const [{ id }] = app.getRows();
  await app.advanceClockTo(subtractMinutes(EVENT_START, 5));
  await app.syncEvents(...events);
  await app.dispatch(alarmDeleteRequested(id));
  await app.dispatch(seriesSkipRequested(id));
  expect(app.getTriggerTimes()).toEqual([]);
});

describe('Skip series on a row that sync no longer reads', () => {
  const getDayStart = dayCount => EVENT_START + dayCount * DAY_MS;
  const buildSeries = (id, dayCounts, fields) =>
    dayCounts.map(dayCount => buildOccurrence(id, getDayStart(dayCount), fields));

  async function skipSeries(app, alarmId) {
    await app.dispatch(alarmDeleteRequested(alarmId));
    await app.dispatch(seriesSkipRequested(alarmId));
  }

  /** `pastAlarmId` is the alarm of day 0, and the clock is at day 5. */
  async function startWithPastRow(events) {
    const app = await startSyncedApp({ calendars: BOTH_CALENDARS, events });
    const pastAlarmId = app.getRows()[0].id;
    await app.advanceClockTo(getDayStart(5));
    return { ...app, pastAlarmId };
  }

  test.each([
    ['in its calendar', {}],
    ['in another calendar', { calendarId: PERSONAL_CALENDAR.id }],
  ])('silences the series that was re-inserted %s', async (_description, fields) => {
    const app = await startWithPastRow(buildSeries('101', [0, 7, 14]));
    await app.syncEvents();
    await app.syncEvents(...buildSeries('102', [0, 7, 14], fields));
    await skipSeries(app, app.pastAlarmId);
    expect(app.getTriggerTimes()).toEqual([]);
  });

  test('lists a re-inserted series that is already skipped once', async () => {
    const app = await startWithPastRow(buildSeries('101', [0, 7, 14]));
    await app.syncEvents(...buildSeries('102', [0, 7, 14]));
    await skipSeries(app, app.getRows()[0].id);
    await skipSeries(app, app.pastAlarmId);
    expect(app.select(selectSkippedSeries)).toHaveLength(1);
  });

  test.each([
    ['ran at the same time', [0, 2], buildSeries('other', [1, 8])],
    ['follows one that has not ended', [0, 7], buildSeries('other', [8])],
    ['has another link', [0], buildSeries('other', [8], { url: 'https://zoom.us/j/0005550002' })],
  ])('leaves a series with the same title that %s', async (_description, dayCounts, others) => {
    const app = await startWithPastRow([...buildSeries('101', dayCounts), ...others]);
    await skipSeries(app, app.pastAlarmId);
    expect(app.getTriggerTimes()).toEqual([getDayStart(8)]);
  });
});
