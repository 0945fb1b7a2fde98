// The pause counts the meetings that would have rung without it.
import { PERSONAL_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { alarmUnmuteRequested } from '../../../src/store/alarms/actions';
import { selectMutedAlarms } from '../../../src/store/alarms/selectors';
import { pauseChangeRequested } from '../../../src/store/calendars/actions';
import { selectPausedEventCount } from '../../../src/store/calendars/selectors';
import { buildEvent, EVENT_START } from '../../support/calendarSyncSteps';
import { BOTH_CALENDARS, startSyncedApp, subtractMinutes } from '../../support/eventSteps';

const NIGHT_START = Date.parse('2027-01-11T03:00Z');
const buildInvitation = (start, offsets) => buildEvent({ start, offsets, isUnanswered: true });

async function countPausedEvents(app) {
  await app.dispatch(pauseChangeRequested('2027-01-14'));
  return app.select(selectPausedEventCount);
}

test.each([
  ['at night', 0, buildInvitation(NIGHT_START, [-10])],
  ['at night whose alert by day has passed', 0, buildInvitation(NIGHT_START, [-1080])],
  ['at night with an alert by day', 1, buildInvitation(NIGHT_START, [-10, -420])],
  ['by day', 1, buildInvitation(EVENT_START, [-10])],
])('an unanswered invitation %s counts as %i', async (_description, expectedCount, event) => {
  expect(await countPausedEvents(await startSyncedApp({ events: [event] }))).toBe(expectedCount);
});

test('a night invitation counts after Ring', async () => {
  const app = await startSyncedApp({ events: [buildInvitation(NIGHT_START, [-10])] });
  await app.dispatch(alarmUnmuteRequested(app.select(selectMutedAlarms)[0].id));
  expect(await countPausedEvents(app)).toBe(1);
});

test.each([
  ['deleted', app => app.deleteRow()],
  ['fixed', app => app.editRow({ fireAt: subtractMinutes(EVENT_START, 60) })],
])('an event whose alarm is %s does not count', async (_description, editAlarm) => {
  const app = await startSyncedApp();
  await editAlarm(app);
  expect(await countPausedEvents(app)).toBe(0);
});

test('a meeting in two calendars counts once', async () => {
  const events = [buildEvent(), buildEvent({ id: '202', calendarId: PERSONAL_CALENDAR.id })];
  const app = await startSyncedApp({ calendars: BOTH_CALENDARS, events });
  expect(await countPausedEvents(app)).toBe(1);
});
