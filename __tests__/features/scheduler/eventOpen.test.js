import { MINUTE_MS } from '../../../src/constants/time';
import { selectUpcomingAlarms } from '../../../src/store/alarms/selectors';
import { alarmActionRequested } from '../../../src/store/alert/actions';
import { syncRequested } from '../../../src/store/calendars/actions';
import { startApp } from '../../support/alarmRequests';
import { buildEvent, createSyncOptions, EVENT_START } from '../../support/calendarSyncSteps';
import { START_TIME } from '../../support/startTestProcess';

/** The meeting rings 10, 8 and 0 minutes before its start, and the first alarm is snoozed. */
async function startWithSnoozedMeeting() {
  const alarms = [-10, -8, 0].map(relativeOffset => ({ relativeOffset }));
  const events = [{ ...buildEvent(), url: 'https://example.org/call', alarms }];
  const app = await startApp(createSyncOptions({ events }));
  await app.dispatch(syncRequested());
  await app.advanceClock(EVENT_START - 10 * MINUTE_MS - START_TIME);
  await app.pressOnAlertScreen('snooze');
  return app;
}

test("Open on the event's next alert ends the snooze and leaves the unfired alarm", async () => {
  const app = await startWithSnoozedMeeting();
  await app.advanceClock(2 * MINUTE_MS);
  await app.pressOnAlertScreen('open');
  expect(app.getTriggerTimes()).toEqual([EVENT_START]);
});

test("Open on the event's unfired row ends only the snooze", async () => {
  const app = await startWithSnoozedMeeting();
  const alarm = app.select(selectUpcomingAlarms).at(-1);
  await app.dispatch(alarmActionRequested({ kind: 'open', alarm }));
  expect(app.getTriggerTimes()).toEqual([EVENT_START - 8 * MINUTE_MS, EVENT_START]);
});
