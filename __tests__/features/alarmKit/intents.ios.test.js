import { renderIosApp } from '../../support/iosSystem';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { buildAlarmIn } from '../../support/alertSteps';
import { actOnDevice, START_TIME } from '../../support/renderApp';
import { getButton, pressButton } from '../../support/screenSteps';

const FIRE_TIME = START_TIME + 5 * HOUR_MS;
const SNOOZE_TIME = FIRE_TIME + 5 * MINUTE_MS;

let app;
let system;
let triggerId;

beforeEach(async () => {
  const alarm = buildAlarmIn(5 * 60);
  triggerId = alarm.systemAlarmId;
  app = await renderIosApp('ios', { alarms: [alarm] });
  ({ system } = app);
});

describe('a ringing alarm', () => {
  beforeEach(() => app.advanceTo(FIRE_TIME));

  test('is stopped by a swipe', async () => {
    await actOnDevice(() => system.swipeAway(triggerId));

    expect(getButton(/^Review, .*Stopped/)).toBeOnTheScreen();
  });

  test('stays silent after a swipe that reports nothing, and can be stopped in the list', async () => {
    await app.restart(() => system.swipeAway(triggerId, { runsIntent: false }));
    expect(system.getAlarms()).toEqual([]);

    await pressButton('Stop Review');

    expect(app.getStoredAlarms()).toMatchObject([{ state: 'stopped' }]);
  });

  test('is missed, not stopped, when the app ends it after 10 minutes', async () => {
    await app.advanceTo(FIRE_TIME + 10 * MINUTE_MS);
    await app.restart();

    expect(system.getAlarms()).toEqual([]);
    expect(app.getStoredAlarms()).toMatchObject([{ state: 'missed' }]);
  });

  test('is snoozed, not stopped, by Snooze on the system alert', async () => {
    await app.restart(() => system.pressAction(triggerId, 'snooze'));

    expect(app.getStoredAlarms()).toMatchObject([{ state: 'scheduled', snoozeCount: 1 }]);
    expect(app.getPendingTimes()).toEqual([SNOOZE_TIME]);
  });

  test('is snoozed without JavaScript when it holds the last slot of AlarmKit', async () => {
    system.setAlarmLimit(1);

    await app.restart(() => {
      system.pressAction(triggerId, 'snooze');
      expect(app.getPendingTimes()).toEqual([SNOOZE_TIME]);
    });
  });
});

describe('an alarm that rings hours early', () => {
  test.each(['stop', 'snooze'])('is scheduled again by %s, without JavaScript', async kind => {
    await app.restart(() => {
      system.deliverEarly(triggerId);
      system.pressAction(triggerId, kind);
      expect(app.getPendingTimes()).toEqual([FIRE_TIME]);
    });

    expect(app.getPendingTimes()).toEqual([FIRE_TIME]);
    expect(app.getStoredAlarms()).toMatchObject([{ state: 'scheduled', snoozeCount: 0 }]);
  });

  test('is silenced and scheduled again by the running app', async () => {
    await actOnDevice(() => system.deliverEarly(triggerId));

    expect(system.getAlertIds()).toEqual([]);
    expect(app.getPendingTimes()).toEqual([FIRE_TIME]);
  });

  test('is scheduled again at the next launch after a swipe that reports nothing', async () => {
    await app.restart(() => {
      system.deliverEarly(triggerId);
      system.swipeAway(triggerId, { runsIntent: false });
    });

    expect(app.getPendingTimes()).toEqual([FIRE_TIME]);
  });
});

describe('left by version 1.0.0', () => {
  function getOldRequest() {
    const request = { ...system.getAlarms()[0].request };
    delete request.ringAt;
    return request;
  }

  test('an alarm is not scheduled again', async () => {
    const request = getOldRequest();
    await system.nativeModule.cancelSystemAlarm(system.getAlarms()[0].systemId);
    await system.nativeModule.scheduleSystemAlarm(JSON.stringify(request));
    const expectedAlarms = system.getAlarms();

    await app.restart();

    expect(system.getAlarms()).toEqual(expectedAlarms);
  });

  test('a stored press, which holds a full request, is applied', async () => {
    const action = { actionId: 'A1', kind: 'stop', pressedAt: FIRE_TIME, request: getOldRequest() };

    await app.restart(() => {
      jest.setSystemTime(FIRE_TIME);
      return system.nativeModule.storeAction(JSON.stringify(action));
    });

    expect(app.getStoredAlarms()).toMatchObject([{ state: 'stopped' }]);
  });
});
