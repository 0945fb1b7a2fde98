// The event store reports a change while the app runs.
import { renderIosApp } from '../../support/iosSystem';
import { createCalendarChanges } from '../../../src/adapters/calendar/calendarChanges';
import { HOUR_MS, SECOND_MS } from '../../../src/constants/time';
import { buildEvent, createSyncOptions, EVENT_START } from '../../support/calendarSyncSteps';
import { advanceTimers } from '../../support/screenSteps';

const LATER_START = EVENT_START + HOUR_MS;

let app;
let calendar;

function renderOn(platform) {
  const setUpCalendar = (controls, adapters) => {
    calendar = controls;
    adapters.calendarChanges = createCalendarChanges();
  };
  return renderIosApp(platform, createSyncOptions({ isNative: true, setUpCalendar }));
}

async function reportChangeEachSecond(changeCount) {
  for (let index = 0; index < changeCount; index += 1) {
    app.system.reportCalendarChange();
    await advanceTimers(SECOND_MS);
  }
}

test.each(['ios', 'iosLegacy'])('%s: the alarm follows a moved event', async platform => {
  app = await renderOn(platform);
  calendar.setEvents([buildEvent({ start: LATER_START })]);

  app.system.reportCalendarChange();
  await advanceTimers(3 * SECOND_MS);

  expect(app.getPendingTimes()).toEqual([LATER_START]);
});

test('a burst of changes reads the calendar once', async () => {
  app = await renderOn('ios');
  const getEvents = jest.spyOn(app.adapters.calendarSource, 'getEvents');

  await reportChangeEachSecond(3);
  await advanceTimers(10 * SECOND_MS);

  expect(getEvents).toHaveBeenCalledTimes(1);
});

test('a calendar that changes continuously still syncs, also after the first sync', async () => {
  app = await renderOn('ios');
  await reportChangeEachSecond(4);
  calendar.setEvents([buildEvent({ start: LATER_START })]);

  await reportChangeEachSecond(4);

  expect(app.getPendingTimes()).toEqual([LATER_START]);
});
