// On iOS the system draws the alert, so the app's part ends at AlarmKit.
import { createAlarmKitDevice } from '../adapters/createAlarmKitDevice';
import { screen } from '@testing-library/react-native';
import { createAlarmScheduler } from '../../src/adapters/scheduler/alarmScheduler';
import { MINUTE_MS } from '../../src/constants/time';
import { createAlarmInEditor } from '../support/editorSteps';
import {
  actOnDevice,
  launchApp,
  readStoredRecords,
  renderApp,
  START_TIME,
} from '../support/renderApp';
import { pressButton } from '../support/screenSteps';

const FIRE_TIME = START_TIME + 2 * MINUTE_MS;
const TITLE = 'Board meeting';
const LINK = 'https://example.org/call';

let alarmKit;
let app;

const getStoredAlarm = () => readStoredRecords(app.adapters).alarms[0];

function saveAlarm(link) {
  return createAlarmInEditor({ title: TITLE, link, hour: 10, minute: 2 });
}

function fireAlarm() {
  jest.setSystemTime(FIRE_TIME);
  alarmKit.deliverDueAlarms();
}

async function pressWhileTerminated(kind) {
  app.kill();
  fireAlarm();
  alarmKit.pressAction(getStoredAlarm().systemAlarmId, kind);
  const alarmsBeforeLaunch = alarmKit.getAlarms();
  app = await launchApp(app.adapters);
  return alarmsBeforeLaunch;
}

beforeEach(async () => {
  ({ alarmKit } = createAlarmKitDevice());
  app = await renderApp({
    setUpDevice(adapters) {
      adapters.alarmScheduler = createAlarmScheduler();
    },
  });
});

test('AlarmKit receives the time, the title, the default tone and an Open button', async () => {
  await saveAlarm(LINK);

  expect(alarmKit.getAlarms().map(({ request }) => request)).toEqual([
    {
      id: getStoredAlarm().systemAlarmId,
      alarmId: getStoredAlarm().id,
      fireAt: FIRE_TIME,
      previousFireAt: null,
      ringAt: null,
      title: TITLE,
      link: LINK,
      soundFileName: 'chime.wav',
      buttonAction: 'open',
      buttonLabel: 'Open',
      snoozeDurationMs: 5 * MINUTE_MS,
    },
  ]);
});

test('Stop in the list ends the system alert', async () => {
  await saveAlarm(LINK);
  await actOnDevice(fireAlarm);
  await pressButton(`Stop ${TITLE}`);

  expect(alarmKit.getAlarms()).toEqual([]);
  expect(getStoredAlarm().state).toBe('stopped');
});

test('Stop on the system alert updates the open list', async () => {
  await saveAlarm(LINK);
  await actOnDevice(fireAlarm);
  expect(screen.getByText('Alerting now')).toBeTruthy();

  await actOnDevice(() => alarmKit.pressAction(getStoredAlarm().systemAlarmId, 'stop'));

  expect(screen.queryByText('Alerting now')).toBeNull();
});

test('Open on the system alert opens the link after a cold launch', async () => {
  await saveAlarm(LINK);
  await pressWhileTerminated('open');

  expect(app.adapters.linkOpener.controls.getOpenedLinks()).toEqual([LINK]);
  expect(getStoredAlarm().state).toBe('opened');
});

test('the app adopts the alarm that the Snooze intent scheduled', async () => {
  await saveAlarm(null);
  const expectedAlarms = await pressWhileTerminated('snooze');

  expect(alarmKit.getAlarms()).toEqual(expectedAlarms);
  expect(getStoredAlarm()).toMatchObject({
    state: 'scheduled',
    snoozeCount: 1,
    systemAlarmId: expectedAlarms[0].request.id,
    fireAt: new Date(FIRE_TIME + 5 * MINUTE_MS).toISOString(),
  });
});
