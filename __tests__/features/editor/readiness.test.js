import { screen } from '@testing-library/react-native';
import {
  buildCalendarRecord,
  PERSONAL_CALENDAR,
  WORK_CALENDAR,
} from '../../../dev/sampleData/buildCalendarEvent';
import { buildAlarmIn } from '../../support/alertSteps';
import { buildEvent, renderSyncApp } from '../../support/calendarSyncSteps';
import { enterText, openAlarm, openNewAlarm, setTime } from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { getButton, pressButton, queryButton } from '../../support/screenSteps';

const hideCalendar = calendar => ({ ...calendar, isVisible: false });

/** Syncs "Review" from Work, then calls `changeCalendars(controls)` and syncs again. */
async function renderAfterCalendarChange(changeCalendars) {
  const app = await renderSyncApp({
    events: [buildEvent({ title: 'Review' })],
    calendars: [buildCalendarRecord(WORK_CALENDAR), buildCalendarRecord(PERSONAL_CALENDAR)],
  });
  changeCalendars(app.calendar);
  await app.moveToForeground();
  return app;
}

describe.each([
  [/^Calendars aren't syncing/, controls => controls.setReadMode('fail')],
  [/^Calendar access is off/, controls => controls.setPermission('denied')],
  [
    /^“Work” is hidden/,
    controls => controls.setCalendars([hideCalendar(WORK_CALENDAR), PERSONAL_CALENDAR]),
  ],
  [/^“Work” is no longer on this phone/, controls => controls.setCalendars([PERSONAL_CALENDAR])],
])('the problem %s', (name, changeCalendars) => {
  test('is named for an alarm of that calendar, until it is detached', async () => {
    await renderAfterCalendarChange(changeCalendars);
    await openAlarm('Review');
    expect(getButton(name)).toBeOnTheScreen();

    await pressButton('Detach from source');
    expect(queryButton(name)).toBeNull();
  });

  test('is not named for a manual alarm', async () => {
    await renderAfterCalendarChange(changeCalendars);
    await openNewAlarm();

    expect(queryButton(name)).toBeNull();
  });
});

test('another hidden calendar is not named', async () => {
  await renderAfterCalendarChange(controls =>
    controls.setCalendars([WORK_CALENDAR, hideCalendar(PERSONAL_CALENDAR)]),
  );
  await openAlarm('Review');

  expect(queryButton(/hidden/)).toBeNull();
});

test("of two hidden calendars, the alarm's own is named", async () => {
  await renderAfterCalendarChange(controls =>
    controls.setCalendars([PERSONAL_CALENDAR, WORK_CALENDAR].map(hideCalendar)),
  );
  await openAlarm('Review');

  expect(getButton(/^“Work” is hidden/)).toBeOnTheScreen();
});

test('a tap on a failed sync repeats it', async () => {
  const app = await renderAfterCalendarChange(controls => controls.setReadMode('fail'));
  await openAlarm('Review');
  app.calendar.setReadMode('succeed');

  await pressButton(/^Calendars aren't syncing/);

  expect(queryButton(/^Calendars aren't syncing/)).toBeNull();
});

test('a fix on another screen asks before it discards an edit', async () => {
  await renderAfterCalendarChange(controls => controls.setCalendars([PERSONAL_CALENDAR]));
  await openAlarm('Review');
  enterText('Title', 'Final review');

  await pressButton(/^“Work” is no longer/);
  await pressButton('Discard');

  expect(screen.getByText("1 calendar can't sync")).toBeOnTheScreen();
});

describe('when the system rejects one of two alarms', () => {
  async function renderWithRejectedAlarm() {
    const rejectedAlarm = buildAlarmIn(60, { title: 'Exam' });
    let failingCall;
    await renderApp({
      alarms: [rejectedAlarm, buildAlarmIn(120, { title: 'Flight' })],
      setUpDevice({ alarmScheduler }) {
        const { registerTrigger } = alarmScheduler;
        failingCall = jest
          .spyOn(alarmScheduler, 'registerTrigger')
          .mockImplementation(trigger =>
            trigger.id === rejectedAlarm.systemAlarmId
              ? Promise.reject(new Error('Rejected'))
              : registerTrigger(trigger),
          );
      },
    });
    return failingCall;
  }

  test('that alarm has no countdown until a retry succeeds', async () => {
    const failingCall = await renderWithRejectedAlarm();
    await openAlarm('Exam');
    expect(screen.getByText("Won't ring: couldn't be set")).toBeOnTheScreen();
    expect(screen.queryByText(/^Rings in/)).toBeNull();

    failingCall.mockRestore();
    await pressButton(/^Some alarms may not ring/);
    expect(screen.getByText('Rings in 1 h')).toBeOnTheScreen();
  });

  test('the other alarm has no warning', async () => {
    await renderWithRejectedAlarm();
    await openAlarm('Flight');

    expect(screen.getByText('Rings in 2 h')).toBeOnTheScreen();
    expect(queryButton(/^Some alarms may not ring/)).toBeNull();
  });
});

test('an unanswered invitation at night has no countdown until its time is changed', async () => {
  const start = Date.parse('2027-01-11T03:00:00.000Z');
  await renderSyncApp({ events: [buildEvent({ title: 'All-hands', start, isUnanswered: true })] });
  await openAlarm('All-hands');
  expect(screen.getByText("Won't ring: not accepted")).toBeOnTheScreen();

  setTime(2, 0);
  expect(screen.getByText('Rings in 16 h')).toBeOnTheScreen();
});
