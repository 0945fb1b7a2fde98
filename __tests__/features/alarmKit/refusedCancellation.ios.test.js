// A move registers the new time before it cancels the old one, and a rollback needs a cancellation too.
import { createIosSystem } from '../../support/iosSystem';
import { HOUR_MS } from '../../../src/constants/time';
import { selectHasSchedulingFailure } from '../../../src/store/scheduler/selectors';
import { startApp } from '../../support/alarmRequests';
import { buildAlarmIn } from '../../support/alertSteps';
import { START_TIME } from '../../support/startTestProcess';

const STORED_TIME = START_TIME + 3 * HOUR_MS;
const REJECTED_TIME = START_TIME + HOUR_MS;
const alarm = buildAlarmIn(3 * 60);

let app;
let system;
let moveResult;

const getPendingTimes = () => system.getPendingTriggers().map(({ fireAt }) => fireAt);

beforeEach(async () => {
  const iosSystem = createIosSystem('ios', { alarms: [alarm] });
  ({ system } = iosSystem);
  app = await startApp(iosSystem.appOptions);
  system.mockCancelling().mockRejectedValue(new Error('Refused'));
  moveResult = await app.editAlarm(alarm.id, { fireAt: REJECTED_TIME });
});

describe('while AlarmKit refuses every cancellation', () => {
  test('a move fails and is reported, and the stored time stays registered', () => {
    expect(moveResult.error).toBe('schedulingFailed');
    expect(app.select(selectHasSchedulingFailure)).toBe(true);
    expect(getPendingTimes()).toContain(STORED_TIME);
  });

  test('a second move registers no further time', async () => {
    const { error } = await app.editAlarm(alarm.id, { fireAt: START_TIME + 2 * HOUR_MS });

    expect(error).toBe('schedulingFailed');
    expect(getPendingTimes()).toEqual([STORED_TIME, REJECTED_TIME]);
  });

  test('Stop on the rejected time leaves the alarm scheduled for its stored time', async () => {
    const rejectedTrigger = system.getPendingTriggers().find(({ fireAt }) => fireAt < STORED_TIME);
    app.kill();
    system.killProcess();
    jest.setSystemTime(REJECTED_TIME);
    system.deliverDueAlarms();
    system.pressAction(rejectedTrigger.id, 'stop');

    app = await app.restart();

    expect(app.getAlarm(alarm.id).state).toBe('scheduled');
    expect(getPendingTimes()).toEqual([STORED_TIME]);
  });
});
