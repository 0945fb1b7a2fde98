// What a synced alarm's record keeps when its event, its calendar or storage changes.
import { WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { getRecordKey } from '../../../src/domain/storage/encoding';
import { alarmDeleteRequested } from '../../../src/store/alarms/actions';
import { selectUpcomingAlarms } from '../../../src/store/alarms/selectors';
import { damagedRecordsDiscardRequested } from '../../../src/store/storage/actions';
import { buildEvent, EVENT_START } from '../../support/calendarSyncSteps';
import { startSyncedApp } from '../../support/eventSteps';
import { START_TIME } from '../../support/startTestProcess';

const LATER_START = EVENT_START + HOUR_MS;

const getAlarmId = app => app.select(selectUpcomingAlarms)[0].id;

function syncEvent(app, fields) {
  app.adapters.calendarSource.controls.setEvents([buildEvent(fields)]);
  return app.moveToForeground();
}

const startWithRealAdapter = () => startSyncedApp({ isNative: true });

async function startWithDamagedRecord(getKey) {
  const previousApp = await startWithRealAdapter();
  previousApp.adapters.keyValueStorage.controls.addEntries([[getKey(previousApp), '{']]);
  const app = await previousApp.restart();
  await app.moveToForeground();
  return app;
}

test('a changed alert offset rings only at the new offset', async () => {
  const app = await startWithRealAdapter();
  await syncEvent(app, { offsets: [-30] });
  expect(app.getTriggerTimes()).toEqual([EVENT_START - 30 * MINUTE_MS]);
});

test('an event that leaves the read range and returns keeps its sound', async () => {
  const app = await startWithRealAdapter();
  await app.editAlarm(getAlarmId(app), { soundId: 'harp' });
  await syncEvent(app, { start: EVENT_START + 120 * DAY_MS });
  await syncEvent(app, { start: LATER_START });
  expect(app.system.getPendingTriggers()).toMatchObject([
    { fireAt: LATER_START, sound: { fileName: 'harp.wav' } },
  ]);
});

test('a deleted alarm stays deleted when its calendar is turned off and on', async () => {
  const app = await startWithRealAdapter();
  await app.dispatch(alarmDeleteRequested(getAlarmId(app)));
  await app.toggleCalendar(WORK_CALENDAR, false);
  await app.toggleCalendar(WORK_CALENDAR, true);
  expect(app.getTriggerTimes()).toEqual([]);
});

describe('a damaged alarm record', () => {
  const getAlarmKey = app => getRecordKey('alarm', getAlarmId(app));

  test('is replaced by one alarm once it is discarded', async () => {
    const app = await startWithDamagedRecord(getAlarmKey);
    await app.dispatch(damagedRecordsDiscardRequested());
    expect(app.getTriggerTimes()).toEqual([EVENT_START]);
  });

  test('is silenced together with its replacement', async () => {
    const app = await startWithDamagedRecord(getAlarmKey);
    await app.advanceClock(EVENT_START - START_TIME);
    await app.pressOnAlertScreen('stop');
    expect(app.system.getAlerts().filter(alert => alert.isSounding)).toEqual([]);
  });
});

test('a calendar with a damaged record resumes its alarms when it is turned on again', async () => {
  const app = await startWithDamagedRecord(() => getRecordKey('calendar', WORK_CALENDAR.id));
  await app.dispatch(damagedRecordsDiscardRequested());
  await app.toggleCalendar(WORK_CALENDAR, true);
  await syncEvent(app, { start: LATER_START });
  expect(app.getTriggerTimes()).toEqual([LATER_START]);
});
