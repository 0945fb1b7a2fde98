import { WORK_CALENDAR, buildCalendarRecord } from '../../../dev/sampleData/buildCalendarEvent';
import { HOUR_MS, SECOND_MS } from '../../../src/constants/time';
import { syncRequested } from '../../../src/store/calendars/actions';
import { diagnosticsShareRequested } from '../../../src/store/diagnostics/actions';
import { importListShown } from '../../../src/store/import/slice';
import { startApp } from '../../support/alarmRequests';
import {
  buildEvent,
  createSyncOptions,
  EVENT_START,
  mockHangingCalendarCall,
} from '../../support/calendarSyncSteps';
import { pressOnSystemAlert } from '../../support/examAlarm';
import { START_TIME } from '../../support/startTestProcess';

const FIRE_AT = START_TIME + HOUR_MS;

async function shareReport(app) {
  await app.dispatch(diagnosticsShareRequested());
  return app.adapters.shareSheet.controls.getSharedItems().at(-1).text;
}

async function startWithAlarm() {
  const app = await startApp();
  await app.createAlarm('alarm-1', { fireAt: FIRE_AT });
  return { app, triggerId: app.getAlarm('alarm-1').systemAlarmId };
}

test('a schedule is logged with its fire time', async () => {
  const { app, triggerId } = await startWithAlarm();

  expect(await shareReport(app)).toContain(
    `10:00:00.000Z triggerRegistered alarmId=alarm-1 triggerId=${triggerId} fireAt=2027-01-10T11:00:00.000Z`,
  );
});

test('a delivery is logged once', async () => {
  const { app, triggerId } = await startWithAlarm();
  await app.advanceClock(HOUR_MS);
  await app.moveToForeground();

  expect((await shareReport(app)).match(/triggerDelivered.*/g)).toEqual([
    `triggerDelivered alarmId=alarm-1 triggerId=${triggerId} fireAt=2027-01-10T11:00:00.000Z`,
  ]);
});

test('a press is logged and outlives its process', async () => {
  const { app } = await startWithAlarm();
  await app.advanceClock(HOUR_MS);
  await pressOnSystemAlert(app, 'snooze');

  expect(await shareReport(await app.restart())).toContain(
    'actionPressed kind=snooze alarmId=alarm-1',
  );
});

test('a snooze that AlarmKit scheduled itself is logged with its new time', async () => {
  const app = await startApp({ platform: 'ios' });
  await app.createAlarm('alarm-1', { fireAt: FIRE_AT });
  await app.advanceClock(HOUR_MS);
  await pressOnSystemAlert(app, 'snooze');

  expect(await shareReport(app)).toContain(
    'snoozeRecovered alarmId=alarm-1 fireAt=2027-01-10T11:05:00.000Z',
  );
});

test('a sync is logged with its counts', async () => {
  const app = await startApp(createSyncOptions());
  await app.dispatch(syncRequested());

  expect(await shareReport(app)).toMatch(/syncFinished errorCode=null added=1 /);
});

test('an adapter failure is logged with its cause', async () => {
  const app = await startApp();
  const cause = new Error('java.lang.SecurityException: permission denied');
  jest
    .spyOn(app.adapters.alarmScheduler, 'registerTrigger')
    .mockRejectedValue(new Error('Cannot schedule alarm', { cause }));
  await app.createAlarm('alarm-1', { fireAt: FIRE_AT });

  expect(await shareReport(app)).toMatch(
    /adapterFailed adapterName=alarmScheduler methodName=registerTrigger .*"Cannot schedule alarm".* cause: .*"java.lang.SecurityException permission denied"/,
  );
});

test('a calendar read that hangs is logged, also when no request fails', async () => {
  const app = await startApp(createSyncOptions({ calendars: [] }));
  mockHangingCalendarCall(app, 'getCalendars');
  await app.dispatch(importListShown('calendar'));
  await app.run(() => jest.advanceTimersByTimeAsync(30 * SECOND_MS));

  expect(await shareReport(app)).toContain('readTimedOut timeoutMs=30000');
});

test('the report holds no private text, even when errors quote it', async () => {
  const calendar = { ...WORK_CALENDAR, id: '1:sam@northwind.example', title: 'Clinic' };
  const event = buildEvent({
    calendarId: calendar.id,
    title: 'Biopsy',
    notes: 'Ward seven',
    url: 'https://hospital.example/visit',
  });
  const app = await startApp(
    createSyncOptions({
      events: [event],
      calendars: [buildCalendarRecord(calendar)],
      setUpCalendar: controls => controls.setCalendars([calendar]),
    }),
  );
  await app.dispatch(syncRequested());
  const cause = new Error(`${event.title} ${event.notes} ${JSON.stringify([event, calendar])}`);
  jest
    .spyOn(app.adapters.linkOpener, 'openLink')
    .mockRejectedValue(new Error(`Unable to open URL: ${event.url}`, { cause }));
  jest
    .spyOn(app.adapters.calendarSource, 'getEvents')
    .mockRejectedValue(new Error(`No such calendar ${calendar.id}`));
  await app.advanceClock(EVENT_START - START_TIME);
  await pressOnSystemAlert(app, 'open');
  await app.dispatch(syncRequested());

  const report = await shareReport(app);
  expect(report).toContain('"Unable to open URL *"');
  expect(report).toContain('"No such calendar *"');
  expect(report).not.toMatch(/biopsy|ward|seven|hospital|clinic|northwind/i);
});
