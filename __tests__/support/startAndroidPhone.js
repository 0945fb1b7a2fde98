// The store and the real adapters on the fake native modules of an Android phone, without a screen.
import { seedStorage } from '../../dev/sampleData/seedStorage';
import { parseEntries } from '../../src/domain/storage/entries';
import { launchProcess } from './alarmRequests';
import { START_TIME, waitUntilIdle } from './startTestProcess';

afterEach(() => jest.clearAllTimers());

/** Stores `records` and returns the phone, on which no process has run yet. */
export function createAndroidPhone(records) {
  jest.resetModules();
  // After the reset the adapters import a second i18n instance, which the store does not activate.
  require('../../src/localization/i18n').activateLanguage('en');
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  const nativePhone = require('./native/fakeNativePhone').installFakeNativePhone('android');
  const calendar = require('./native/fakeCalendarModule').installFakeCalendarModule();
  const { android: system, notifee, valuesByKey, setProcessState } = nativePhone;
  const addEntries = entries => entries.forEach(entry => valuesByKey.set(...entry));
  seedStorage({ keyValueStorage: { controls: { addEntries } } }, records);
  setProcessState('terminated');
  let app;

  async function runUntilIdle(operation) {
    await Promise.all([operation(), waitUntilIdle()]);
    await waitUntilIdle();
  }

  function killProcess() {
    app?.kill();
    setProcessState('terminated');
  }

  /** Returns the steps of `launchProcess`. */
  async function startProcess(processState) {
    const { createDeviceAdapters } = require('../../src/adapters/createDeviceAdapters');
    killProcess();
    setProcessState(processState);
    app = await launchProcess(createDeviceAdapters());
    return app;
  }

  return {
    system,
    notifee,
    calendar,
    nativeModules: require('react-native').NativeModules,
    linking: require('react-native').Linking,
    setProcessState,
    startProcess,
    killProcess,
    runUntilIdle,
    getNotifeeFireTimes: nativePhone.getFireTimes,
    readAlarms: () => parseEntries([...valuesByKey]).alarms,
    advanceTo(time) {
      jest.setSystemTime(time);
      return runUntilIdle(system.deliverDueTriggers);
    },
    /** Presses the button `kind` of the oldest notification. */
    pressButton: kind =>
      runUntilIdle(() => system.pressAction(system.getNotifications()[0].id, kind)),
    /** The first unlock, after which a job starts a background process. */
    async unlock() {
      system.unlock();
      await startProcess('background');
      await runUntilIdle(system.runJobs);
    },
  };
}

/** Returns a phone on which the app has registered the alarms of `records` and then been closed. */
export async function startAndroidPhone(records) {
  const phone = createAndroidPhone(records);
  await phone.startProcess('foreground');
  phone.killProcess();
  return phone;
}
