import { createNotifeeDevice } from './createNotifeeDevice';
import { Linking, Platform } from 'react-native';
import { createFakeAdapters } from '../../dev/adapters/createFakeAdapters';
import { createAlarmReadiness } from '../../src/adapters/scheduler/alarmReadiness';

let notifee;
let alarmSystem;
let readiness;

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function setBrand(Manufacturer, Brand) {
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Manufacturer, Brand });
}

async function getFailedCheckIds() {
  return (await readiness.getChecks()).filter(check => !check.isOk).map(check => check.id);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setApiLevel(36);
  setBrand('Google', 'google');
  ({ notifee, alarmSystem } = createNotifeeDevice());
  readiness = createAlarmReadiness();
});

test('reports the capabilities and checks that the fake reports', async () => {
  const fakeReadiness = createFakeAdapters({ platform: 'android' }).alarmReadiness;

  expect(readiness.capabilities).toEqual(fakeReadiness.capabilities);
  expect(await readiness.getChecks()).toEqual(await fakeReadiness.getChecks());
});

test.each([
  [{ canUseFullScreenIntent: false }, ['fullScreen']],
  [{ alarmVolumeRatio: 1 / 7 }, ['alarmVolume']],
  [{ alarmVolumeRatio: 2 / 7 }, []],
  [{ doesDoNotDisturbBlockAlarms: true }, ['doNotDisturb']],
  [{ isBackgroundRestricted: true }, ['batteryRestriction']],
  [{ isHibernationExempt: false }, ['hibernation']],
])('status %j fails the checks %j', async (status, expectedIds) => {
  Object.assign(alarmSystem.state.readinessStatus, status);

  expect(await getFailedCheckIds()).toEqual(expectedIds);
});

test('has no hibernation check before Android 12', async () => {
  setApiLevel(30);
  alarmSystem.state.readinessStatus.isHibernationExempt = false;

  expect(await getFailedCheckIds()).toEqual([]);
});

test('a lowered channel importance fails the full-screen check and opens the channel', async () => {
  notifee.state.channels.alarms = { importance: 3 };
  await readiness.openSettings('fullScreen');

  expect(await getFailedCheckIds()).toEqual(['fullScreen']);
  expect(notifee.nativeModule.openNotificationSettings).toHaveBeenCalledWith('alarms');
});

test('a revoked full-screen permission opens its own page', async () => {
  alarmSystem.state.readinessStatus.canUseFullScreenIntent = false;
  await readiness.openSettings('fullScreen');

  expect(alarmSystem.nativeModule.openFullScreenIntentSettings).toHaveBeenCalled();
});

test.each([
  ['alarmVolume', 'android.settings.SOUND_SETTINGS'],
  ['doNotDisturb', 'android.settings.ZEN_MODE_PRIORITY_SETTINGS'],
])('%s opens %s', async (checkId, expectedAction) => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent');
  await readiness.openSettings(checkId);

  expect(sendIntent).toHaveBeenCalledWith(expectedAction);
});

test.each([
  ['Xiaomi', 'Xiaomi'],
  ['Xiaomi', 'Redmi'],
  ['unknown', 'POCO'],
])(
  'a %s %s phone fails a check until its permission page is opened',
  async (manufacturer, brand) => {
    setBrand(manufacturer, brand);
    expect(await getFailedCheckIds()).toEqual(['xiaomiPermissions']);

    await readiness.openSettings('xiaomiPermissions');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(await readiness.getChecks()).toContainEqual({ id: 'xiaomiPermissions', isOk: true });
  },
);

test.each(['batteryRestriction', 'hibernation'])('%s opens the page of the app', async checkId => {
  await readiness.openSettings(checkId);

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
