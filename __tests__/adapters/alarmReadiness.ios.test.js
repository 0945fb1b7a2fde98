import { createNotifeeDevice } from './createNotifeeDevice';
import { createFakeAdapters } from '../../dev/adapters/createFakeAdapters';
import { AlarmSystem } from '../../modules/alarm-system';
import { createAlarmReadiness } from '../../src/adapters/scheduler/alarmReadiness';

let notifee;

beforeEach(() => {
  jest.useFakeTimers();
  ({ notifee } = createNotifeeDevice());
});

test.each([
  ['ios', true],
  ['iosLegacy', false],
])('reports the capabilities and checks of the %s fake', async (platform, hasAlarmKit) => {
  AlarmSystem.isAlarmKitAvailable = () => hasAlarmKit;
  const readiness = createAlarmReadiness();
  const fakeReadiness = createFakeAdapters({ platform }).alarmReadiness;

  expect(readiness.capabilities).toEqual(fakeReadiness.capabilities);
  expect(await readiness.getChecks()).toEqual(await fakeReadiness.getChecks());
});

test('fails the sound check when notification sounds are off', async () => {
  notifee.state.isSoundEnabled = false;

  expect(await createAlarmReadiness().getChecks()).toEqual([
    { id: 'notificationSound', isOk: false },
  ]);
});
