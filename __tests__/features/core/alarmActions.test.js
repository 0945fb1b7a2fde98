import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { alarmDismissRequested } from '../../../src/store/alarms/actions';
import { selectAlertingAlarms } from '../../../src/store/alarms/selectors';
import { lockScreenAlertEmptied } from '../../../src/store/alert/actions';
import { selectIsAlertPresented, selectRingingAlerts } from '../../../src/store/alert/selectors';
import { selectLatestNotice } from '../../../src/store/notices/slice';
import { startApp } from '../../support/alarmRequests';
import { pressOnSystemAlert } from '../../support/examAlarm';
import { readStoredRecords, START_TIME } from '../../support/startTestProcess';

const FIRE_AT = START_TIME + HOUR_MS;
const SNOOZE_AT = FIRE_AT + 5 * MINUTE_MS;
const LINK = 'https://example.org/call';

const buildCall = fields => buildAlarm({ id: 'call', title: 'Call', fireAt: FIRE_AT, ...fields });
const createPendingPromise = () => new Promise(() => {});

async function startRinging(alarms = [buildCall()], options) {
  const app = await startApp({ alarms, ...options });
  await app.advanceClock(HOUR_MS);
  return app;
}

describe.each(['android', 'ios', 'iosLegacy'])('the system alert on %s', platform => {
  test('Stop stops the alarm', async () => {
    const app = await startRinging([buildCall()], { platform });
    await pressOnSystemAlert(app, 'stop');
    expect(app.getAlarm('call').state).toBe('stopped');
  });

  test('Open opens the link once', async () => {
    const app = await startRinging([buildCall({ link: LINK })], { platform });
    await pressOnSystemAlert(app, 'open');
    expect(app.adapters.linkOpener.controls.getOpenedLinks()).toEqual([LINK]);
  });

  test('Snooze leaves one trigger, 5 minutes after the press', async () => {
    const app = await startRinging([buildCall()], { platform });
    await pressOnSystemAlert(app, 'snooze');
    expect(app.getAlarm('call')).toMatchObject({ state: 'scheduled', snoozeCount: 1 });
    expect(app.getTriggerTimes()).toEqual([SNOOZE_AT]);
  });

  test('a Stop while the app is killed is applied by the next process', async () => {
    const app = await startRinging([buildCall()], { platform });
    app.kill();
    await pressOnSystemAlert(app, 'stop');
    expect((await app.restart()).getAlarm('call').state).toBe('stopped');
  });
});

test('two snoozes and a stop that native code persisted apply in order', async () => {
  const app = await startRinging([buildCall()], { platform: 'ios' });
  app.kill();
  for (const kind of ['snooze', 'snooze', 'stop']) {
    await pressOnSystemAlert(app, kind);
    await app.advanceClock(5 * MINUTE_MS);
  }
  const alarm = (await app.restart()).getAlarm('call');
  expect(alarm).toMatchObject({ state: 'stopped', snoozeCount: 2 });
});

test('an Open that JavaScript sees an hour later does not launch the link', async () => {
  const app = await startRinging([buildCall({ link: LINK })]);
  app.kill();
  await pressOnSystemAlert(app, 'open');
  await app.advanceClock(HOUR_MS);
  expect((await app.restart()).getAlarm('call').state).toBe('stopped');
  expect(app.adapters.linkOpener.controls.getOpenedLinks()).toEqual([]);
});

test.each(['stop', 'snooze'])('a late %s event does not affect the snoozed alarm', async kind => {
  const app = await startRinging();
  const [{ trigger }] = app.system.getAlerts();
  await app.pressOnAlertScreen('snooze');
  const action = { kind, trigger, pressedAt: FIRE_AT + MINUTE_MS };
  await app.run(() => app.system.emitEvent({ type: 'action', action }));
  expect(app.getTriggerTimes()).toEqual([SNOOZE_AT]);
});

test('a late press is ignored when a clock change made the snooze land on its time', async () => {
  const app = await startRinging();
  const [{ trigger }] = app.system.getAlerts();
  await app.advanceClock(-5 * MINUTE_MS);
  await app.pressOnAlertScreen('snooze');
  await app.advanceClock(5 * MINUTE_MS);
  const action = { kind: 'snooze', trigger, pressedAt: FIRE_AT - 5 * MINUTE_MS };
  await app.run(() => app.system.emitEvent({ type: 'action', action }));
  expect(app.getAlarm('call').snoozeCount).toBe(1);
});

test('Stop silences the alarm while a write hangs', async () => {
  const app = await startRinging();
  jest.spyOn(app.adapters.keyValueStorage, 'setItem').mockImplementation(createPendingPromise);
  await app.run(() => {
    app.pressOnAlertScreen('stop');
  });
  expect(app.system.getAlerts()).toEqual([]);
});

test('Open is stored before the link launches', async () => {
  const app = await startRinging([buildCall({ link: LINK })]);
  let stateAtLaunch;
  app.adapters.linkOpener.controls.subscribe(() => {
    stateAtLaunch = readStoredRecords(app.adapters).alarms[0].state;
  });
  await app.pressOnAlertScreen('open');
  expect(stateAtLaunch).toBe('opened');
});

test('a link that the system cannot open posts an error notice', async () => {
  const app = await startRinging([buildCall({ link: LINK })]);
  jest.spyOn(app.adapters.linkOpener, 'openLink').mockRejectedValue(new Error('No handler'));
  await app.pressOnAlertScreen('open');
  expect(app.select(selectLatestNotice).key).toBe('common.errors.linkFailed');
});

test('a snooze survives a process death before its write', async () => {
  const app = await startRinging();
  jest.spyOn(app.adapters.keyValueStorage, 'setItem').mockImplementationOnce(createPendingPromise);
  await app.run(() => {
    app.pressOnAlertScreen('snooze');
  });
  const restartedApp = await app.restart();
  expect(restartedApp.getAlarm('call')).toMatchObject({ state: 'scheduled', snoozeCount: 1 });
  expect(restartedApp.getTriggerTimes()).toEqual([SNOOZE_AT]);
});

test('a snooze that the system refuses posts an error notice', async () => {
  const app = await startRinging();
  jest.spyOn(app.adapters.alarmScheduler, 'registerTrigger').mockRejectedValue(new Error('Busy'));
  await app.pressOnAlertScreen('snooze');
  expect(app.select(selectLatestNotice).key).toBe('common.errors.schedulingFailed');
});

test('a tap on the system alert presents the in-app alert', async () => {
  const app = await startRinging([buildCall()], { platform: 'iosLegacy' });
  await app.run(() => app.system.pressBody(app.getAlarm('call').systemAlarmId));
  expect(app.select(selectIsAlertPresented)).toBe(true);
});

test('the lock-screen alert does not close while an alarm rings', async () => {
  const app = await startRinging();
  const closeAlert = jest.spyOn(app.adapters.lockScreen, 'closeAlert');
  await app.dispatch(lockScreenAlertEmptied());
  expect(closeAlert).not.toHaveBeenCalled();
});

describe('simultaneous alarms', () => {
  const buildDuplicates = () => [buildCall(), buildCall({ id: 'copy' })];

  test('duplicates fire once', async () => {
    const app = await startRinging(buildDuplicates());
    expect(app.system.getAlerts()).toHaveLength(1);
    expect(app.select(selectRingingAlerts)).toHaveLength(1);
  });

  test('Stop applies to every duplicate', async () => {
    const app = await startRinging(buildDuplicates());
    await app.pressOnAlertScreen('stop');
    expect([app.getAlarm('call').state, app.getAlarm('copy').state]).toEqual([
      'stopped',
      'stopped',
    ]);
  });

  test('Dismiss applies to every duplicate', async () => {
    const app = await startRinging(buildDuplicates());
    await app.advanceClock(10 * MINUTE_MS);
    await app.dispatch(alarmDismissRequested('copy'));
    expect(app.select(selectAlertingAlarms)).toEqual([]);
  });

  test('snoozed duplicates fire once again', async () => {
    const app = await startRinging(buildDuplicates());
    await pressOnSystemAlert(app, 'snooze');
    expect(app.getTriggerTimes()).toEqual([SNOOZE_AT]);
  });

  test('stopping one of two different alarms leaves the other ringing', async () => {
    const app = await startRinging([buildCall(), buildCall({ id: 'exam', title: 'Exam' })]);
    await app.pressOnAlertScreen('stop');
    expect(app.system.getAlerts()).toMatchObject([
      { trigger: { title: 'Exam' }, isSounding: true },
    ]);
  });
});
