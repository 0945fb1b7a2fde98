// Ring for, the pause and skipped series.
import { PERSONAL_CALENDAR, WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import { summarizeRingChoice } from '../../../src/domain/sync/ringChoices';
import { alarmDeleteRequested, seriesSkipRequested } from '../../../src/store/alarms/actions';
import {
  pauseChangeRequested,
  ringChoiceChangeRequested,
  seriesRestoreRequested,
  weekEventsRequested,
} from '../../../src/store/calendars/actions';
import {
  selectCalendarsWithoutAlerts,
  selectPausedEventCount,
} from '../../../src/store/calendars/selectors';
import { selectLastDeletion, selectSkippedSeries } from '../../../src/store/events/selectors';
import { buildEvent, EVENT_START } from '../../support/calendarSyncSteps';
import { buildOccurrence, startSyncedApp, subtractMinutes } from '../../support/eventSteps';
import { START_TIME } from '../../support/startTestProcess';

const getDayStart = dayCount => EVENT_START + dayCount * DAY_MS;

async function summarizeWeek(app, ringFor) {
  const { events } = await app.dispatch(weekEventsRequested(WORK_CALENDAR.id));
  const options = { now: START_TIME, timeZone: 'Europe/London' };
  return summarizeRingChoice(events, { ringFor, ringOffset: -5 }, options);
}

describe('Ring for', () => {
  const LUNCH_START = EVENT_START - HOUR_MS;
  const EVENTS = [
    buildEvent({
      id: 'lunch',
      title: 'Lunch',
      start: LUNCH_START,
      offsets: [-10],
      location: 'Canteen',
    }),
    buildEvent({ id: 'call', title: 'Call', offsets: [], url: 'https://zoom.us/j/0005550001' }),
    buildEvent({ id: 'holiday', title: 'Holiday', start: '2027-01-13', offsets: [] }),
  ];
  const chooseRingFor = (app, ringFor, ringOffset = -1) =>
    app.dispatch(ringChoiceChangeRequested({ calendarId: WORK_CALENDAR.id, ringFor, ringOffset }));

  describe.each([
    ['alerts', [subtractMinutes(LUNCH_START, 10)]],
    ['calls', [subtractMinutes(EVENT_START, 5)]],
    ['all', [subtractMinutes(LUNCH_START, 5), subtractMinutes(EVENT_START, 5)]],
  ])('%s', (ringFor, expectedTimes) => {
    test('decides which events ring, also after a restart', async () => {
      const app = await startSyncedApp({ events: EVENTS });
      await chooseRingFor(app, ringFor, -5);
      await (await app.restart()).sync();
      expect(app.getTriggerTimes()).toEqual(expectedTimes);
    });

    test('counts the events of this week', async () => {
      const laterEvent = buildEvent({ id: 'later', start: getDayStart(8), url: EVENTS[1].url });
      const app = await startSyncedApp({ events: [...EVENTS, laterEvent] });
      expect(await summarizeWeek(app, ringFor)).toMatchObject({
        count: expectedTimes.length,
        next: { fireAt: expectedTimes[0] },
      });
    });
  });

  test('does not count an event whose alarm was deleted', async () => {
    const app = await startSyncedApp({ events: EVENTS });
    await app.deleteRow();
    expect(await summarizeWeek(app, 'all')).toMatchObject({ count: 1, next: { title: 'Call' } });
  });

  test('brings back no deleted alarm', async () => {
    const app = await startSyncedApp({ events: EVENTS });
    await app.deleteRow();
    await chooseRingFor(app, 'all');
    expect(app.getRows()).toMatchObject([{ title: 'Call' }]);
  });

  test('a calendar with events and no alerts is reported until it rings for something else', async () => {
    const app = await startSyncedApp({ events: EVENTS.slice(1) });
    expect(app.select(selectCalendarsWithoutAlerts)).toMatchObject([{ title: 'Work' }]);
    await chooseRingFor(app, 'calls');
    expect(app.select(selectCalendarsWithoutAlerts)).toEqual([]);
  });

  test('a calendar with one alert is not reported', async () => {
    const app = await startSyncedApp({ events: EVENTS });
    expect(app.select(selectCalendarsWithoutAlerts)).toEqual([]);
  });
});

describe('a pause until Thursday', () => {
  const EVENTS = [0, 2, 3].map(dayCount =>
    buildEvent({ id: `day${dayCount}`, start: getDayStart(dayCount) }),
  );

  async function startPaused(events = EVENTS) {
    const app = await startSyncedApp({ events });
    await app.dispatch(pauseChangeRequested('2027-01-14'));
    return app;
  }

  test('skips and counts the alarms before that day', async () => {
    const app = await startPaused();
    expect(app.getTriggerTimes()).toEqual([getDayStart(3)]);
    expect(app.select(selectPausedEventCount)).toBe(2);
  });

  test('ends although the app never runs again', async () => {
    const app = await startPaused();
    app.kill();
    await app.advanceClockTo(getDayStart(3));
    expect(app.getSoundingTitles()).toEqual(['Design review']);
  });

  test('applies while the calendar cannot be read', async () => {
    const app = await startSyncedApp({ events: EVENTS });
    app.calendar.setReadMode('fail');
    await app.dispatch(pauseChangeRequested('2027-01-14'));
    expect(app.getTriggerTimes()).toEqual([getDayStart(3)]);
  });

  test('can be ended while the calendar cannot be read', async () => {
    const app = await startPaused();
    app.calendar.setReadMode('fail');
    await app.dispatch(pauseChangeRequested(null));
    expect(app.getTriggerTimes()).toEqual([0, 2, 3].map(getDayStart));
  });

  test('leaves manual and imported alarms', async () => {
    const app = await startPaused();
    await app.createAlarm('exam', { fireAt: getDayStart(1) });
    await app.importFirstItem();
    await app.sync();
    expect(app.getTriggerTimes()).toEqual([0, 1, 3].map(getDayStart));
  });

  test('rings for an event after it whose only alert falls within it', async () => {
    const app = await startPaused([buildEvent({ start: getDayStart(3), offsets: [-1440] })]);
    expect(app.getTriggerTimes()).toEqual([subtractMinutes(getDayStart(3), 1)]);
  });

  test('gives no late alarm to an event whose alarm after it is deleted', async () => {
    const app = await startPaused([buildEvent({ start: getDayStart(3), offsets: [-1440, -15] })]);
    await app.dispatch(alarmDeleteRequested(app.getRows()[0].id));
    expect(app.getTriggerTimes()).toEqual([]);
  });

  test('leaves a time that the user has fixed within it', async () => {
    const app = await startSyncedApp({ events: EVENTS });
    await app.editRow({ fireAt: getDayStart(1) }, 2);
    await app.dispatch(pauseChangeRequested('2027-01-14'));
    expect(app.getTriggerTimes()).toEqual([getDayStart(1)]);
  });

  test('ends on Thursday in the zone that the phone has moved to', async () => {
    const start = Date.parse('2027-01-14T08:00+09:00');
    const app = await startPaused([buildEvent({ start })]);
    app.adapters.deviceLocale.controls.set({ timeZone: 'Asia/Tokyo' });
    await app.moveToForeground();
    expect(app.getTriggerTimes()).toEqual([start]);
  });

  test('is undone by Resume', async () => {
    const app = await startPaused();
    await app.dispatch(pauseChangeRequested(null));
    expect(app.getTriggerTimes()).toEqual([0, 2, 3].map(getDayStart));
  });
});

test('a pause that is longer than the sync window registers the alarms after it', async () => {
  const app = await startSyncedApp({ events: [buildEvent({ start: getDayStart(130) })] });
  await app.dispatch(pauseChangeRequested('2027-05-10'));
  expect(app.getTriggerTimes()).toEqual([getDayStart(130)]);
});

describe('Skip series', () => {
  const buildSeries = (seriesId, dayCounts, hourCount = 0) =>
    dayCounts.map(dayCount =>
      buildOccurrence(seriesId, getDayStart(dayCount) + hourCount * HOUR_MS, { title: 'Lunch' }),
    );

  async function skipLunch(otherEvents = []) {
    const app = await startSyncedApp({ events: [...buildSeries('lunch', [0, 7]), ...otherEvents] });
    await app.deleteRow();
    await app.dispatch(seriesSkipRequested(app.select(selectLastDeletion).alarmId));
    return app;
  }

  test('silences that series and no other with its title', async () => {
    const app = await skipLunch(buildSeries('other', [1]));
    expect(app.getTriggerTimes()).toEqual([getDayStart(1)]);
  });

  test('silences an occurrence a year later', async () => {
    const app = await skipLunch();
    await app.advanceClock(360 * DAY_MS);
    await app.syncEvents();
    await (await app.restart()).syncEvents(...buildSeries('lunch', [365]));
    expect(app.getTriggerTimes()).toEqual([]);
  });

  test('holds when the series is split and moved', async () => {
    const app = await skipLunch();
    await app.syncEvents(...buildSeries('lunch', [0]), ...buildSeries('rest', [7, 14], 1));
    expect(app.getTriggerTimes()).toEqual([]);
  });

  test('holds for a copy of the series that appears in another calendar', async () => {
    const app = await skipLunch();
    const copies = buildSeries('copy', [0, 7]).map(event => ({
      ...event,
      calendarId: PERSONAL_CALENDAR.id,
    }));
    await app.toggleCalendar(PERSONAL_CALENDAR, true);
    await app.syncEvents(...buildSeries('lunch', [0, 7]), ...copies);
    expect(app.getTriggerTimes()).toEqual([]);
  });

  test('is listed, and restoring it brings back every occurrence', async () => {
    const app = await skipLunch();
    const [series] = app.select(selectSkippedSeries);
    expect(series.title).toBe('Lunch');
    await app.dispatch(seriesRestoreRequested(series.id));
    expect(app.getTriggerTimes()).toEqual([0, 7].map(getDayStart));
  });

  test('is listed once when it is repeated from a past row', async () => {
    const app = await startSyncedApp({ events: buildSeries('lunch', [0, 7]) });
    const alarmIds = app.getRows().map(alarm => alarm.id);
    await app.advanceClockTo(getDayStart(0));
    await app.pressOnAlertScreen('stop');
    for (const alarmId of alarmIds.reverse()) {
      await app.dispatch(alarmDeleteRequested(alarmId));
      await app.dispatch(seriesSkipRequested(alarmId));
    }
    expect(app.select(selectSkippedSeries)).toHaveLength(1);
  });

  test('is not offered for a one-off event', async () => {
    const app = await startSyncedApp();
    await app.deleteRow();
    expect(app.select(selectLastDeletion).canSkipSeries).toBe(false);
  });
});
