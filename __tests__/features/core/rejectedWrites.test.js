// On iOS a rejected write stays in AsyncStorage's in-memory manifest, which the next write persists.
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import {
  buildCalendarEvent,
  buildCalendarRecord,
  WORK_CALENDAR,
} from '../../../dev/sampleData/buildCalendarEvent';
import { HOUR_MS } from '../../../src/constants/time';
import { syncRequested } from '../../../src/store/calendars/actions';
import { startApp } from '../../support/alarmRequests';
import { readStoredRecords, START_TIME } from '../../support/startTestProcess';

const FIRE_AT = START_TIME + HOUR_MS;

function rejectAfterNextWrite({ keyValueStorage }) {
  const { setItem } = keyValueStorage;
  jest.spyOn(keyValueStorage, 'setItem').mockImplementationOnce(async (key, value) => {
    await setItem(key, value);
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
