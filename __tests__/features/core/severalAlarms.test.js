// One event that rings several times.
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { alarmDeleteRequested } from '../../../src/store/alarms/actions';
import { startSyncedApp } from '../../support/eventSteps';
import { readStoredRecords, START_TIME } from '../../support/startTestProcess';

const EXAM_START = Date.parse('2027-01-18T09:30Z');
const EXAM = { fireAt: EXAM_START, timings: ['eveningBefore', -60] };
const EXAM_TIMES = [Date.parse('2027-01-17T20:00Z'), EXAM_START - HOUR_MS];

const startEmptyApp = options => startSyncedApp({ calendars: [], ...options });

async function startWithExam() {
  const app = await startEmptyApp();
  await app.createAlarm('exam', EXAM);
  return app;
}

/** Makes the write with `writeIndex`, counted from now, call `replaceWrite` instead. */
function interceptWrite({ adapters: { keyValueStorage } }, writeIndex, replaceWrite) {
  const { setItem } = keyValueStorage;
  let writeCount = 0;
  keyValueStorage.setItem = (...entry) =>
    writeCount++ === writeIndex ? replaceWrite() : setItem(...entry);
}

test('each timing gives one alarm, and Save reports the first', async () => {
  const app = await startEmptyApp();
  expect(await app.createAlarm('exam', EXAM)).toEqual({ error: null, nextFireAt: EXAM_TIMES[0] });
  expect(app.getTriggerTimes()).toEqual(EXAM_TIMES);
});

test('an edit of either alarm changes both', async () => {
  const app = await startWithExam();
  await app.editRow({ title: 'Viva', fireAt: EXAM_START + DAY_MS }, 1);
  expect(app.system.getPendingTriggers()).toMatchObject(
    EXAM_TIMES.map(fireAt => ({ title: 'Viva', fireAt: fireAt + DAY_MS })),
  );
});

test('deleting one leaves the other, also after the event moves', async () => {
  const app = await startWithExam();
  await app.deleteRow(0);
  await app.editRow({ fireAt: EXAM_START + DAY_MS });
  expect(app.getTriggerTimes()).toEqual([EXAM_TIMES[1] + DAY_MS]);
});

test('deleting both leaves no record', async () => {
  const app = await startWithExam();
  await app.deleteRow();
  await app.deleteRow();
  expect(readStoredRecords(app.adapters)).toMatchObject({ alarms: [], events: [] });
});

test('deleting a ringing one leaves the next', async () => {
  const app = await startWithExam();
  const [{ id }] = app.getRows();
  await app.advanceClockTo(EXAM_TIMES[0]);
  await app.dispatch(alarmDeleteRequested(id));
  expect([...app.getSoundingTitles(), ...app.getTriggerTimes()]).toEqual([EXAM_TIMES[1]]);
});

test('moving the event ends the snooze of its other alarm', async () => {
  const app = await startWithExam();
  await app.advanceClockTo(EXAM_TIMES[0]);
  await app.pressOnAlertScreen('snooze');
  await app.editRow({ fireAt: EXAM_START + DAY_MS }, 1);
  expect(app.getTriggerTimes()).toEqual(EXAM_TIMES.map(fireAt => fireAt + DAY_MS));
});

test('a lead time that has passed is left out', async () => {
  const app = await startEmptyApp();
  const fireAt = START_TIME + 30 * MINUTE_MS;
  await app.createAlarm('exam', { fireAt, timings: [0, -60] });
  expect(app.getTriggerTimes()).toEqual([fireAt]);
});

test('Save is refused when every lead time has passed', async () => {
  const app = await startEmptyApp();
  const result = await app.createAlarm('exam', { fireAt: START_TIME + MINUTE_MS, timings: [-60] });
  expect(result.fieldErrors).toEqual({ time: { code: 'timePassed' } });
});

test('the evening before stays at its instant after travel', async () => {
  const app = await startWithExam();
  app.adapters.deviceLocale.controls.set({ timeZone: 'Asia/Tokyo' });
  await app.moveToForeground();
  expect(app.getTriggerTimes()).toEqual(EXAM_TIMES);
});

describe('Save is all or nothing', () => {
  test('when only one of the alarms fits', async () => {
    const alarms = Array.from({ length: 199 }, () => buildAlarm({ fireAt: EXAM_START }));
    const app = await startEmptyApp({ alarms });
    expect(await app.createAlarm('exam', EXAM)).toEqual({ error: 'capacityReached' });
    expect(app.getRows()).toHaveLength(199);
  });

  test.each([0, 1, 2])('when the write with index %i fails', async writeIndex => {
    const app = await startEmptyApp();
    interceptWrite(app, writeIndex, () => Promise.reject(new Error('Disk is full')));
    expect(await app.createAlarm('exam', EXAM)).toEqual({ error: 'writeFailed' });
    await (await app.restart()).sync();
    expect(app.getTriggerTimes()).toEqual([]);
  });

  test.each([
    [0, []],
    [1, EXAM_TIMES],
    [2, EXAM_TIMES],
  ])('when the process dies at the write with index %i', async (writeIndex, expectedTimes) => {
    const app = await startEmptyApp();
    interceptWrite(app, writeIndex, () => new Promise(() => {}));
    app.createAlarm('exam', EXAM);
    await app.run(() => {});
    await (await app.restart()).sync();
    expect(app.getTriggerTimes()).toEqual(expectedTimes);
  });
});
