import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import {
  alarmDeleteRequested,
  deletionUndoRequested,
  missedAlarmsDismissRequested,
  testAlarmRequested,
} from '../../../src/store/alarms/actions';
import { selectAlertingAlarms, selectPastAlarms } from '../../../src/store/alarms/selectors';
import { selectLastDeletion, selectStartingAlarms } from '../../../src/store/events/selectors';
import { buildEvent, EVENT_START } from '../../support/calendarSyncSteps';
import { startSyncedApp, subtractMinutes } from '../../support/eventSteps';
import { START_TIME } from '../../support/startTestProcess';

const LATER_START = EVENT_START + HOUR_MS;

describe('Undo', () => {
  const undoDeletion = app =>
    app.dispatch(deletionUndoRequested(app.select(selectLastDeletion).alarmId));

  test('restores a manual alarm whole, also after a restart', async () => {
    const app = await startSyncedApp({ calendars: [] });
    await app.createAlarm('exam', { fireAt: EVENT_START, notes: 'Hall B', soundId: 'harp' });
    const { systemAlarmId, ...alarm } = app.getAlarm('exam');
    await app.deleteRow();
    await undoDeletion(app);
    expect((await app.restart()).getRows()).toMatchObject([alarm]);
    expect(app.getTriggerTimes()).toEqual([EVENT_START]);
  });

  test('restores a synced alarm, which follows its alerts again', async () => {
    const app = await startSyncedApp();
    await app.deleteRow();
    await undoDeletion(app);
    await app.syncEvents(buildEvent({ offsets: [-5] }));
    expect(app.getTriggerTimes()).toEqual([subtractMinutes(EVENT_START, 5)]);
  });

  test('uses the start that a sync has found since the deletion', async () => {
    const app = await startSyncedApp();
    await app.deleteRow();
    await app.syncEvents(buildEvent({ start: LATER_START }));
    await undoDeletion(app);
    expect(app.getTriggerTimes()).toEqual([LATER_START]);
  });

  test('rings a ringing alarm again', async () => {
    const app = await startSyncedApp({ calendars: [] });
    await app.createAlarm('exam', { fireAt: EVENT_START });
    await app.advanceClockTo(EVENT_START + MINUTE_MS);
    await app.dispatch(alarmDeleteRequested('exam'));
    await undoDeletion(app);
    expect(app.getSoundingTitles()).toEqual(['Exam']);
  });

  test('restores a past row', async () => {
    const alarms = [buildAlarm({ id: 'exam', fireAt: START_TIME - HOUR_MS, state: 'stopped' })];
    const app = await startSyncedApp({ calendars: [], alarms });
    await app.dispatch(alarmDeleteRequested('exam'));
    await undoDeletion(app);
    expect(app.select(selectPastAlarms)).toMatchObject([{ id: 'exam', state: 'stopped' }]);
  });

  test('does nothing when it is repeated after an edit', async () => {
    const app = await startSyncedApp();
    const [{ id }] = app.getRows();
    await app.deleteRow();
    await undoDeletion(app);
    await app.editRow({ timings: [-5] });
    await app.dispatch(deletionUndoRequested(id));
    expect(app.getTriggerTimes()).toEqual([subtractMinutes(EVENT_START, 5)]);
  });
});

test('Dismiss all clears the missed alarms and leaves a ringing one', async () => {
  const missedAlarms = [1, 2].map(hourCount =>
    buildAlarm({ fireAt: START_TIME - hourCount * HOUR_MS, state: 'missed' }),
  );
  const alarms = [...missedAlarms, buildAlarm({ id: 'ringing', fireAt: START_TIME })];
  const app = await startSyncedApp({ calendars: [], alarms });
  await app.dispatch(missedAlarmsDismissRequested());
  expect(app.select(selectAlertingAlarms)).toMatchObject([{ id: 'ringing' }]);
});

test('a test alarm replaces one that was snoozed', async () => {
  const app = await startSyncedApp({ calendars: [] });
  await app.dispatch(testAlarmRequested());
  await app.advanceClock(10 * SECOND_MS);
  await app.pressOnAlertScreen('snooze');
  await app.dispatch(testAlarmRequested());
  await app.sync();
  expect(app.getTriggerTimes()).toEqual([START_TIME + 20 * SECOND_MS]);
});

describe('a call whose alarm was stopped early', () => {
  const buildCall = fields =>
    buildEvent({ offsets: [-10], url: 'https://zoom.us/j/0005550001', ...fields });
  const countStartingAt = (app, now) =>
    app.select(state => selectStartingAlarms(state, now)).length;

  async function stopEarly() {
    const app = await startSyncedApp({ events: [buildCall()] });
    await app.advanceClockTo(subtractMinutes(EVENT_START, 10));
    await app.pressOnAlertScreen('stop');
    return app;
  }

  test.each([
    [-10, 1],
    [9, 1],
    [10, 0],
  ])('has, %i minutes after its start, %i starting rows', async (minuteCount, expectedCount) => {
    expect(countStartingAt(await stopEarly(), EVENT_START + minuteCount * MINUTE_MS)).toBe(
      expectedCount,
    );
  });

  test.each([
    ['postponed', [buildCall({ start: LATER_START })]],
    ['deleted', []],
  ])('is no longer starting once it is %s', async (_description, events) => {
    const app = await stopEarly();
    await app.syncEvents(...events);
    expect(countStartingAt(app, EVENT_START)).toBe(0);
  });
});
