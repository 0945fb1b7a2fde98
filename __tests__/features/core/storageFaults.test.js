import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { selectAllAlarms } from '../../../src/store/alarms/selectors';
import { selectRingingAlerts } from '../../../src/store/alert/selectors';
import { selectLatestNotice } from '../../../src/store/notices/slice';
import { onboardingCompleted } from '../../../src/store/settings/actions';
import {
  damagedRecordsDiscardRequested,
  loadRetryRequested,
} from '../../../src/store/storage/actions';
import {
  selectDamagedRecordCount,
  selectNewerRecordCount,
  selectStorageStatus,
} from '../../../src/store/storage/selectors';
import { launchProcess, startApp } from '../../support/alarmRequests';
import { createTestDevice, readStoredRecords, START_TIME } from '../../support/startTestProcess';

const FIRE_AT = START_TIME + HOUR_MS;
const LINK = 'https://example.org/call';

function startWithTwoAlarms() {
  return startApp({
    alarms: [
      buildAlarm({ id: 'exam', title: 'Exam', fireAt: FIRE_AT, link: LINK }),
      buildAlarm({ id: 'flight', fireAt: FIRE_AT + HOUR_MS }),
    ],
  });
}

const getStorage = app => app.adapters.keyValueStorage.controls;
const getStoredValue = (app, key) => new Map(getStorage(app).getEntries()).get(key);

async function restartWithValue(key, transformValue) {
  const app = await startWithTwoAlarms();
  getStorage(app).addEntries([[key, transformValue(getStoredValue(app, key))]]);
  return app.restart();
}

const markAsNewer = value => value.replace(/"schemaVersion":\d+/, '"schemaVersion":99');

describe('after a failed load', () => {
  async function startWithFailedLoad() {
    const app = await startWithTwoAlarms();
    getStorage(app).setFailure('read');
    return app.restart();
  }

  test('no trigger is cancelled', async () => {
    const app = await startWithFailedLoad();
    expect(app.select(selectStorageStatus)).toBe('failed');
    expect(app.getTriggerTimes()).toHaveLength(2);
  });

  test('Save writes nothing', async () => {
    const app = await startWithFailedLoad();
    const result = await app.createAlarm('call', { fireAt: FIRE_AT });
    expect(result).toEqual({ error: 'storageUnavailable' });
    expect(readStoredRecords(app.adapters).alarms).toHaveLength(2);
  });

  test('Retry loads the alarms', async () => {
    const app = await startWithFailedLoad();
    getStorage(app).setFailure(null);
    await app.dispatch(loadRetryRequested());
    expect(app.select(selectAllAlarms)).toHaveLength(2);
  });

  test('Stop silences a ringing alarm', async () => {
    const app = await startWithFailedLoad();
    await app.advanceClock(HOUR_MS);
    await app.pressOnAlertScreen('stop');
    expect(app.system.getAlerts()).toEqual([]);
  });

  test('Open launches the link', async () => {
    const app = await startWithFailedLoad();
    await app.advanceClock(HOUR_MS);
    await app.pressOnAlertScreen('open');
    expect(app.adapters.linkOpener.controls.getOpenedLinks()).toEqual([LINK]);
  });

  test('a snooze is recorded by the next successful load', async () => {
    const app = await startWithFailedLoad();
    await app.advanceClock(HOUR_MS);
    await app.pressOnAlertScreen('snooze');
    getStorage(app).setFailure(null);
    await app.moveToForeground();
    expect(app.getAlarm('exam').snoozeCount).toBe(1);
    expect(app.getTriggerTimes()).toEqual([FIRE_AT + 5 * MINUTE_MS, FIRE_AT + HOUR_MS]);
  });

  test('a second snooze is recorded by a later process', async () => {
    const app = await startWithFailedLoad();
    await app.advanceClock(HOUR_MS);
    await app.pressOnAlertScreen('snooze');
    await app.advanceClock(5 * MINUTE_MS);
    await app.pressOnAlertScreen('snooze');
    getStorage(app).setFailure(null);
    expect((await app.restart()).getAlarm('exam').snoozeCount).toBe(2);
    expect(app.getTriggerTimes()).toEqual([FIRE_AT + 10 * MINUTE_MS, FIRE_AT + HOUR_MS]);
  });
});

describe.each([
  ['truncated', value => value.slice(0, 40)],
  ['corrupt', value => value.replace('"scheduled"', '"sch#duled"')],
  ['empty', () => ''],
  ['null', () => 'null'],
])('a %s record', (_, damageValue) => {
  test('is reported, and the other records load', async () => {
    const app = await restartWithValue('alarm:exam', damageValue);
    expect(app.select(selectDamagedRecordCount)).toBe(1);
    expect(app.select(selectAllAlarms)).toMatchObject([{ id: 'flight' }]);
  });

  test('still rings from its trigger', async () => {
    const app = await restartWithValue('alarm:exam', damageValue);
    await app.advanceClock(HOUR_MS);
    expect(app.select(selectRingingAlerts)).toMatchObject([{ title: 'Exam', link: LINK }]);
  });
});

test('discarding a damaged record cancels its trigger', async () => {
  const app = await restartWithValue('alarm:exam', () => '{');
  await app.dispatch(damagedRecordsDiscardRequested());
  expect(getStoredValue(app, 'alarm:exam')).toBeUndefined();
  expect(app.getTriggerTimes()).toEqual([FIRE_AT + HOUR_MS]);
});

test('a record of a newer version is reported and never discarded', async () => {
  const app = await restartWithValue('alarm:exam', markAsNewer);
  await app.dispatch(damagedRecordsDiscardRequested());
  expect(app.select(selectNewerRecordCount)).toBe(1);
  expect(getStoredValue(app, 'alarm:exam')).toContain('"schemaVersion":99');
});

test('settings of a newer version are never overwritten', async () => {
  const app = await restartWithValue('settings:user', markAsNewer);
  await app.dispatch(onboardingCompleted({ shouldRequestPermission: false }));
  expect(getStoredValue(app, 'settings:user')).toContain('"schemaVersion":99');
});

describe('on a full disk', () => {
  async function startRingingOnFullDisk() {
    const app = await startWithTwoAlarms();
    getStorage(app).setFailure('write');
    await app.advanceClock(HOUR_MS);
    return app;
  }

  test('a ringing alarm is shown', async () => {
    const app = await startRingingOnFullDisk();
    expect(app.select(selectRingingAlerts)).toMatchObject([{ id: 'exam' }]);
  });

  test('Stop reports the failed write', async () => {
    const app = await startRingingOnFullDisk();
    await app.pressOnAlertScreen('stop');
    expect(app.select(selectLatestNotice).key).toBe('common.errors.writeFailed');
  });

  test('Stop is written once there is space', async () => {
    const app = await startRingingOnFullDisk();
    await app.pressOnAlertScreen('stop');
    getStorage(app).setFailure(null);
    await app.moveToForeground();
    expect(readStoredRecords(app.adapters).alarms[0].state).toBe('stopped');
  });
});

test('alarms restored on a new phone are registered once permission is granted', async () => {
  const previousPhone = await startWithTwoAlarms();
  previousPhone.kill();
  const adapters = await createTestDevice({ platform: 'android' });
  adapters.keyValueStorage.controls.addEntries(getStorage(previousPhone).getEntries());
  adapters.alarmScheduler.controls.setPermission('undetermined');
  const app = await launchProcess(adapters);
  await app.dispatch(onboardingCompleted({ shouldRequestPermission: true }));
  expect(app.getTriggerTimes()).toEqual([FIRE_AT, FIRE_AT + HOUR_MS]);
});
