import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { buildCalendarRecord, WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { selectIsAlertPresented, selectRingingAlerts } from '../../../src/store/alert/selectors';
import { startApp } from '../../support/alarmRequests';
import { readStoredRecords, START_TIME } from '../../support/startTestProcess';

const FIRE_AT = START_TIME + HOUR_MS;

function startWithTwoAlarms(options) {
  const alarms = [
    buildAlarm({ id: 'exam', title: 'Exam', fireAt: FIRE_AT }),
    buildAlarm({ id: 'flight', title: 'Flight', fireAt: FIRE_AT + 5 * MINUTE_MS }),
  ];
  return startApp({ alarms, ...options });
}

const pressBody = (app, id) => app.run(() => app.system.pressBody(app.getAlarm(id).systemAlarmId));

test('the handler of a change event is pending while its reconcile runs', async () => {
  const app = await startWithTwoAlarms();
  jest.spyOn(app.adapters.alarmScheduler, 'listTriggers').mockReturnValue(new Promise(() => {}));
  const onResolved = jest.fn();
  await app.run(() => {
    app.system.emitEvent({ type: 'changed' }).then(onResolved);
  });
  expect(onResolved).not.toHaveBeenCalled();
});

test('a process that AlarmKit launches for a press syncs the calendars', async () => {
  const app = await startWithTwoAlarms({
    platform: 'ios',
    calendars: [buildCalendarRecord(WORK_CALENDAR)],
    setUpDevice({ calendarSource }) {
      calendarSource.controls.setPermission('granted');
      calendarSource.controls.setCalendars([{ ...WORK_CALENDAR, isVisible: true }]);
    },
  });
  app.kill();
  await app.advanceClock(HOUR_MS);
  await app.system.pressAction(app.system.getAlerts()[0].trigger.id, 'stop');
  await app.restart();
  expect(readStoredRecords(app.adapters).calendars[0].lastSyncAt).not.toBeNull();
});

test('an in-app alert that timed out is not presented again by the next alarm', async () => {
  const app = await startWithTwoAlarms({ platform: 'android' });
  await app.editAlarm('flight', { fireAt: FIRE_AT + HOUR_MS });
  await app.advanceClock(HOUR_MS);
  await pressBody(app, 'exam');
  await app.advanceClock(10 * MINUTE_MS);
  await app.advanceClock(50 * MINUTE_MS);
  expect(app.select(selectIsAlertPresented)).toBe(false);
});

test('a foreground without changes keeps the identity of the ringing alerts', async () => {
  const app = await startWithTwoAlarms();
  const previousAlerts = app.select(selectRingingAlerts);
  await app.moveToForeground();
  expect(app.select(selectRingingAlerts)).toBe(previousAlerts);
});

describe('after an uncaught exception', () => {
  function throwError() {
    throw new Error('Native module is missing');
  }

  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('in the watcher of another feature, Stop still works', async () => {
    const app = await startWithTwoAlarms({
      setUpDevice: ({ backgroundTask }) =>
        jest.spyOn(backgroundTask, 'subscribe').mockImplementation(throwError),
    });
    await app.advanceClock(HOUR_MS);
    await app.pressOnAlertScreen('stop');
    expect(app.getAlarm('exam').state).toBe('stopped');
  });

  test('in the handler of an event, the next event is handled', async () => {
    const app = await startWithTwoAlarms();
    await app.advanceClock(HOUR_MS);
    const [{ trigger }] = app.system.getAlerts();
    await app.run(() => {
      app.system.emitEvent({ type: 'action', action: { kind: 'stop', trigger: null } });
    });
    await app.run(() => app.system.pressAction(trigger.id, 'stop'));
    expect(app.getAlarm('exam').state).toBe('stopped');
  });
});
