// Every native module that index.js needs, so that the real adapters and libraries can run.
import { installFakeNotifeeModule } from './fakeNotifeeModule';
import { randomUUID } from 'node:crypto';
import { AppState, NativeModules } from 'react-native';
import { createFakeAndroidAlarmSystem } from './android/fakeAndroidAlarmSystem';
import { createFakeIosAlarmSystem } from './fakeIosAlarmSystem';
import { installFakeSoundModules } from './fakeSoundModules';

function installStorage() {
  const valuesByKey = new Map();
  NativeModules.RNCAsyncStorage = {
    getAllKeys: callback => callback(null, [...valuesByKey.keys()]),
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map(key => [key, valuesByKey.get(key)]),
      ),
    multiSet(entries, callback) {
      entries.forEach(([key, value]) => valuesByKey.set(key, value));
      callback(null);
    },
    multiRemove(keys, callback) {
      keys.forEach(key => valuesByKey.delete(key));
      callback(null);
    },
  };
  return valuesByKey;
}

function installAppState() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return appState => {
    AppState.currentState = appState;
    [...listeners].forEach(listener => listener(appState));
  };
}

function installStatelessModules() {
  NativeModules.RNBootSplash = { hide: jest.fn(async () => {}) };
  NativeModules.RNCalendarEvents = { checkPermissions: async () => 'undetermined' };
  NativeModules.RNBackgroundFetch = {
    addListener() {},
    removeListeners() {},
    configure: async () => 2,
  };
  NativeModules.RNLocalize = {
    getTimeZone: () => 'Europe/London',
    uses24HourClock: () => true,
    getLocales: () => [{ languageTag: 'en-GB' }],
  };
}

/** Expo's bridge needs a native runtime, so this replaces its two entry points. */
function installExpoModules(alarmSystemModule) {
  installFakeSoundModules();
  const audioModule = require('expo-modules-core').requireNativeModule('ExpoAudio');
  const modulesByName = { AlarmSystem: alarmSystemModule, ExpoAudio: audioModule };
  const bridge = { requireNativeModule: name => modulesByName[name], uuid: { v4: randomUUID } };
  Object.assign(require('expo-modules-core'), bridge);
  Object.assign(require('expo'), bridge);
}

function createNotifeeControls(notifee) {
  return {
    getFireTimes: () => notifee.getAlarmRequests().map(({ trigger }) => trigger.timestamp),
    deliverDueAlarms: notifee.deliverDueTriggers,
    isAlerting: () => notifee.state.displayed.size > 0,
    pressAction: kind => notifee.pressAction([...notifee.state.displayed.keys()][0], kind),
  };
}

function createAlarmSystem(platform, notifee) {
  const notifeeControls = createNotifeeControls(notifee);
  if (platform === 'iosLegacy') {
    const { module } = createFakeIosAlarmSystem({ hasAlarmKit: false });
    return { ...notifeeControls, alarmSystem: module };
  }
  if (platform === 'android') {
    const android = createFakeAndroidAlarmSystem(notifee);
    return {
      android,
      alarmSystem: android.nativeModule,
      getFireTimes: notifeeControls.getFireTimes,
      deliverDueAlarms: android.deliverDueTriggers,
      isAlerting: () => android.getNotifications().length + android.getRingingSounds().length > 0,
      pressAction: kind => android.pressAction(android.getNotifications()[0].id, kind),
    };
  }
  const { module, controls } = createFakeIosAlarmSystem();
  const findAlertingAlarm = () => controls.getAlarms().find(alarm => alarm.isAlerting);
  return {
    alarmSystem: module,
    getFireTimes: () => controls.getAlarms().map(({ request }) => request.fireAt),
    deliverDueAlarms: controls.deliverDueAlarms,
    isAlerting: () => findAlertingAlarm() !== undefined,
    pressAction: kind => controls.pressAction(findAlertingAlarm().request.id, kind),
  };
}

/** `platform` is 'android', 'ios' (AlarmKit) or 'iosLegacy'. Call it before requiring index.js. */
export function installFakeNativePhone(platform) {
  const notifee = installFakeNotifeeModule();
  const alarmControls = createAlarmSystem(platform, notifee);
  const setAppState = installAppState();
  installStatelessModules();
  installExpoModules(alarmControls.alarmSystem);

  return {
    ...alarmControls,
    notifee,
    valuesByKey: installStorage(),
    /** `processState` is 'foreground', 'background' or 'terminated'. */
    setProcessState(processState) {
      notifee.setProcessState(processState);
      setAppState(processState === 'foreground' ? 'active' : 'background');
    },
  };
}
