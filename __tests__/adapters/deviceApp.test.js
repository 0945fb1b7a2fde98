// The app as a phone runs it: index.js, the real adapters and the libraries' own JavaScript.
import { Platform } from 'react-native';
import { buildAlarm } from '../../dev/sampleData/buildAlarm';
import { seedStorage } from '../../dev/sampleData/seedStorage';
import { SECOND_MS } from '../../src/constants/time';
import { parseEntries } from '../../src/domain/storage/entries';
import { buildTrigger, START_TIME } from './buildTrigger';

const LINK = 'https://example.org/call';

let phone;
let reactNative;
let testingLibrary;

// index.js runs once in a process, so each test loads every module again.
function startPhone(platform) {
  jest.resetModules();
  phone = require('../support/native/fakeNativePhone').installFakeNativePhone(platform);
  reactNative = require('react-native');
  testingLibrary = require('@testing-library/react-native/pure');
  // Loading the testing library resets an installed fake clock to the real time.
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(reactNative.AppRegistry, 'registerComponent');
}

function storeAlarms(alarms) {
  const addEntries = entries => entries.forEach(entry => phone.valuesByKey.set(...entry));
  seedStorage({ keyValueStorage: { controls: { addEntries } } }, { alarms });
}

function runOnPhone(operation, durationMs = 0) {
  return testingLibrary.act(async () => {
    operation?.();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

function startProcess(processState) {
  return runOnPhone(() => {
    phone.setProcessState(processState);
    require('../../index');
  }, 2 * SECOND_MS);
}

async function renderRoot(rootName) {
  const { calls } = reactNative.AppRegistry.registerComponent.mock;
  const [, getRoot] = calls.find(([name]) => name === rootName);
  testingLibrary.render(require('react').createElement(getRoot()));
  await runOnPhone(null, SECOND_MS);
}

function pressButton(name) {
  const button = testingLibrary.screen.getByRole('button', { name });
  return runOnPhone(() => testingLibrary.fireEvent.press(button));
}

function reachFireTime(fireTime) {
  return runOnPhone(() => {
    jest.setSystemTime(fireTime);
    phone.deliverDueAlarms();
  });
}

function readStoredAlarms() {
  return parseEntries([...phone.valuesByKey]).alarms;
}

/** An earlier process has stored and registered an alarm, which fires with no process running. */
async function fireAlarmWithoutProcess(link) {
  const trigger = buildTrigger(15, { link });
  const { id, alarmId, fireAt, title } = trigger;
  storeAlarms([buildAlarm({ id: alarmId, systemAlarmId: id, fireAt, title, link })]);
  const { createAlarmScheduler } = require('../../src/adapters/scheduler/alarmScheduler');
  require('../../src/localization/i18n').activateLanguage('en');
  await createAlarmScheduler().registerTrigger(trigger);
  phone.setProcessState('terminated');
  await reachFireTime(fireAt);
}

afterEach(() => {
  testingLibrary.cleanup();
  jest.clearAllTimers();
});

describe.each(Platform.select({ android: ['android'], ios: ['ios', 'iosLegacy'] }))(
  '%s',
  platform => {
    beforeEach(() => startPhone(platform));

    test('an alarm saved in the Editor rings, and Stop in the list ends it', async () => {
      storeAlarms([]);
      await startProcess('foreground');
      await renderRoot('OnTheDot');
      await pressButton('Create alarm');
      testingLibrary.fireEvent.changeText(testingLibrary.screen.getByLabelText('Title'), 'Exam');
      await pressButton('In 15 min');
      await pressButton('Save');
      const [fireTime] = phone.getFireTimes();

      await reachFireTime(fireTime);
      expect(phone.isAlerting()).toBe(true);
      // TouchDelay disables the list after its layout changes.
      await runOnPhone(null, SECOND_MS);
      await pressButton('Stop Exam');

      expect(phone.isAlerting()).toBe(false);
      expect(readStoredAlarms()).toMatchObject([
        { title: 'Exam', state: 'stopped', fireAt: new Date(fireTime).toISOString() },
      ]);
    });

    test('a background process schedules a snooze that was pressed before it started', async () => {
      await fireAlarmWithoutProcess(null);
      await phone.pressAction('snooze');
      await startProcess('background');

      const [alarm] = readStoredAlarms();
      expect(alarm).toMatchObject({ state: 'scheduled', snoozeCount: 1 });
      expect(phone.getFireTimes()).toEqual([Date.parse(alarm.fireAt)]);
    });

    test('Open on the system alert launches the app and opens the link once', async () => {
      await fireAlarmWithoutProcess(LINK);
      await phone.pressAction('open');
      await startProcess('foreground');
      await renderRoot('OnTheDot');

      expect(reactNative.Linking.openURL.mock.calls).toEqual([[LINK]]);
      expect(readStoredAlarms()).toMatchObject([{ state: 'opened' }]);
    });

    if (platform === 'android') {
      test('Open on the lock screen unlocks, opens the link and then closes the alert', async () => {
        await fireAlarmWithoutProcess(LINK);
        await startProcess('foreground');
        await renderRoot('OnTheDotAlert');
        await pressButton(/^Open/);

        const { requestUnlock, closeAlert } = phone.alarmSystem;
        const callOrder = [requestUnlock, reactNative.Linking.openURL, closeAlert].map(
          nativeFunction => nativeFunction.mock.invocationCallOrder[0],
        );
        expect(callOrder).not.toContain(undefined);
        expect(callOrder).toEqual([...callOrder].sort((first, second) => first - second));
        expect(phone.isAlerting()).toBe(false);
      });
    }
  },
);
