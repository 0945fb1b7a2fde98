// On iOS a rejected write stays in AsyncStorage's in-memory manifest, which the next write persists.
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import {
  buildCalendarEvent,
  buildCalendarRecord,
  WORK_CALENDAR,
} from '../../../dev/sampleData/buildCalendarEvent';
import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import { seriesSkipRequested } from '../../../src/store/alarms/actions';
import {
  pauseChangeRequested,
  seriesRestoreRequested,
  syncRequested,
} from '../../../src/store/calendars/actions';
import { selectSkippedSeries } from '../../../src/store/events/selectors';
import { startApp } from '../../support/alarmRequests';
import { buildOccurrence, startSyncedApp } from '../../support/eventSteps';
import { readStoredRecords, START_TIME } from '../../support/startTestProcess';

const FIRE_AT = START_TIME + HOUR_MS;

function rejectAfterNextWrite({ keyValueStorage }, methodName = 'setItem') {
  const writeItem = keyValueStorage[methodName];
  jest.spyOn(keyValueStorage, methodName).mockImplementationOnce(async (key, value) => {
    await writeItem(key, value);
    throw new Error('Failed to write manifest file');
  });
}

test('an edit whose write was rejected does not take effect after a restart', async () => {
  const app = await startApp({ alarms: [buildAlarm({ id: 'exam', fireAt: FIRE_AT })] });
  rejectAfterNextWrite(app.adapters);
  await app.editAlarm('exam', { fireAt: FIRE_AT + HOUR_MS });
  expect((await app.restart()).getTriggerTimes()).toEqual([FIRE_AT]);
});

test('a synced alarm whose write was rejected is stored once by the next sync', async () => {
  const app = await startApp({ calendars: [buildCalendarRecord(WORK_CALENDAR)] });
  const { controls } = app.adapters.calendarSource;
  controls.setPermission('granted');
  controls.setCalendars([{ ...WORK_CALENDAR, isVisible: true }]);
  controls.setEvents([buildCalendarEvent({ start: FIRE_AT })]);
  rejectAfterNextWrite(app.adapters);
  await app.dispatch(syncRequested());
  await app.dispatch(syncRequested());
  expect(readStoredRecords(app.adapters).alarms).toHaveLength(1);
});

describe('after a restart and a sync', () => {
  const STARTS = [FIRE_AT, FIRE_AT + DAY_MS];

  const startWithSeries = () =>
    startSyncedApp({ events: STARTS.map(start => buildOccurrence('standup', start)) });

  async function getTriggerTimesAfterRestart(app) {
    await (await app.restart()).sync();
    return app.getTriggerTimes();
  }

  async function deleteFirstRow(app) {
    const [{ id }] = app.getRows();
    await app.deleteRow();
    return id;
  }

  test('a calendar that could not be turned off still rings', async () => {
    const app = await startWithSeries();
    rejectAfterNextWrite(app.adapters);
    await app.toggleCalendar(WORK_CALENDAR, false);
    expect(await getTriggerTimesAfterRestart(app)).toEqual(STARTS);
  });

  test('a rejected pause silences nothing', async () => {
    const app = await startWithSeries();
    rejectAfterNextWrite(app.adapters);
    await app.dispatch(pauseChangeRequested('2027-01-20'));
    expect(await getTriggerTimesAfterRestart(app)).toEqual(STARTS);
  });

  test('a series that could not be skipped still rings', async () => {
    const app = await startWithSeries();
    const alarmId = await deleteFirstRow(app);
    rejectAfterNextWrite(app.adapters);
    await app.dispatch(seriesSkipRequested(alarmId));
    expect(await getTriggerTimesAfterRestart(app)).toEqual([STARTS[1]]);
  });

  test('a series that could not be restored stays silent', async () => {
    const app = await startWithSeries();
    await app.dispatch(seriesSkipRequested(await deleteFirstRow(app)));
    rejectAfterNextWrite(app.adapters, 'removeItem');
    await app.dispatch(seriesRestoreRequested(app.select(selectSkippedSeries)[0].id));
    expect(await getTriggerTimesAfterRestart(app)).toEqual([]);
  });
});
