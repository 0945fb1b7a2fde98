import { screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { toIsoString } from '../../../src/utils/zonedTime';
import { buildAlarmIn } from '../../support/alertSteps';
import { buildEvent, EVENT_START, renderSyncApp } from '../../support/calendarSyncSteps';
import { renderApp } from '../../support/renderApp';
import { getButton, pressButton, queryButton } from '../../support/screenSteps';

const NIGHT_START = EVENT_START - 11 * HOUR_MS;

/** Renders an alarm that was imported from `buildEvent()`, and changes the events on the device. */
async function renderImportedAlarm(fields, nextEvents) {
  const { id, calendarId, title, startDate } = buildEvent();
  const source = { source: 'calendar', sourceId: id, sourceCalendarId: calendarId };
  const alarm = buildAlarmIn(0, { title, sourceStartAt: startDate, ...source, ...fields });
  const app = await renderSyncApp({ alarms: [alarm], calendars: [] });
  app.calendar.setEvents(nextEvents);
  await app.moveToForeground();
  return app;
}

test('an unanswered invitation at night says why it is silent, and rings after Ring', async () => {
  const app = await renderSyncApp({
    events: [buildEvent({ start: NIGHT_START, isUnanswered: true })],
  });
  expect(getButton(/^Design review, .*Won't ring: not accepted/)).toBeOnTheScreen();

  await pressButton('Ring for Design review');

  expect(app.getTriggerTimes()).toEqual([NIGHT_START]);
  expect(getButton(/^Design review, .*Scheduled/)).toBeOnTheScreen();
});

test("a fixed time names its event's new start, and follows after Update", async () => {
  const start = EVENT_START + 3 * DAY_MS;
  const fireAt = EVENT_START - 20 * MINUTE_MS;
  const app = await renderImportedAlarm({ fireAt, userEdited: true }, [buildEvent({ start })]);
  expect(getButton(/^Design review, Tomorrow, 1:40 PM, Moved to Thu 2:00 PM/)).toBeOnTheScreen();

  await pressButton('Update the time of Design review');

  expect(app.getTriggerTimes()).toEqual([start - 20 * MINUTE_MS]);
  expect(queryButton(/^Update/)).toBeNull();
});

test('an imported alarm stays and says that its event was removed', async () => {
  const app = await renderImportedAlarm({ fireAt: EVENT_START, sourceAlertOffsetMin: 0 }, []);

  expect(getButton(/^Design review, .*Event removed/)).toBeOnTheScreen();
  expect(app.getTriggerTimes()).toEqual([EVENT_START]);
});

test('an imported alarm says that its reminder was completed', async () => {
  const dueDate = toIsoString(EVENT_START);
  const source = { source: 'reminder', sourceId: 'rent', sourceStartAt: dueDate };
  await renderApp({
    platform: 'ios',
    alarms: [buildAlarmIn(0, { fireAt: dueDate, sourceAlertOffsetMin: 0, ...source })],
    setUpDevice({ reminderSource: { controls } }) {
      controls.setPermission('granted');
      controls.setReminders([{ id: 'rent', title: 'Review', dueDate, completed: true }]);
    },
  });

  expect(getButton(/^Review, .*Reminder completed/)).toBeOnTheScreen();
});

describe('while calendar alarms are paused', () => {
  let app;

  beforeEach(async () => {
    app = await renderSyncApp({ settings: { pausedUntil: '2027-01-18' } });
  });

  test('a row counts the skipped events, and Resume sets them again', async () => {
    expect(screen.getByText('1 skipped, until Mon, January 18')).toBeOnTheScreen();

    await pressButton('Resume calendar alarms');

    expect(app.getTriggerTimes()).toEqual([EVENT_START]);
    expect(screen.queryByText('Calendar alarms paused')).toBeNull();
  });

  test('the row leaves when the pause ends', async () => {
    await app.advanceClock(8 * DAY_MS);

    expect(screen.queryByText('Calendar alarms paused')).toBeNull();
  });
});
