// Jest cannot run the Kotlin. These tests compare its source with what the adapters send, and with the
// fake that the other adapter tests run against.
import { createNotifeeDevice } from './createNotifeeDevice';
import { readdirSync } from 'node:fs';
import { AppRegistry, NativeModules } from 'react-native';
import { buildChannels, buildNotifeeRequest } from '../../src/adapters/scheduler/android/payload';
import { createAndroidScheduler } from '../../src/adapters/scheduler/android/scheduler';
import {
  APP_DIRECTORY,
  findClassPath,
  readElements,
  readKotlin,
  readKotlinString,
} from '../support/androidSource';
import { installFakeBackgroundFetchModule } from '../support/native/fakeBackgroundFetchModule';
import { installFakeSoundModules } from '../support/native/fakeSoundModules';
import { findCaptures } from '../support/swiftSource';
import { buildTrigger, START_TIME } from './buildTrigger';

const trigger = buildTrigger(1);
const { notification } = buildNotifeeRequest(trigger);

const findKotlinNames = (fileName, pattern) => new Set(findCaptures(readKotlin(fileName), pattern));
const getKeys = object => new Set(Object.keys(object));

describe('the fake', () => {
  test('has exactly the functions of the Kotlin', () => {
    const { nativeModule } = createNotifeeDevice().alarmSystem;
    const kotlinNames = findKotlinNames('AlarmSystemModule', /AsyncFunction(?:<.*>)?\("(\w+)"\)/g);

    expect(getKeys(nativeModule)).toEqual(kotlinNames.add('addListener'));
  });

  test('reports exactly the readiness keys of the Kotlin', async () => {
    const status = await createNotifeeDevice().alarmSystem.nativeModule.getReadinessStatus();

    expect(getKeys(status)).toEqual(findKotlinNames('SystemSettings', /"(\w+)" to /g));
  });

  test('stores a snoozed record with exactly the keys of the Kotlin', async () => {
    jest.useFakeTimers({ now: START_TIME });
    const { notifee, alarmSystem } = createNotifeeDevice();
    notifee.setProcessState('terminated');
    await createAndroidScheduler().registerTrigger({ ...trigger, previousFireAt: START_TIME });
    jest.setSystemTime(trigger.fireAt);
    await alarmSystem.deliverDueTriggers();

    await alarmSystem.pressAction(trigger.id, 'snooze');

    const record = JSON.parse((await alarmSystem.nativeModule.getTriggerRecords()).at(-1));
    expect(getKeys({ ...record, ...record.press })).toEqual(
      findKotlinNames('TriggerJson', /\.put(?:Opt)?\(\s*"(\w+)"/g),
    );
  });
});

test('the Kotlin reads exactly the keys of a record that it writes', () => {
  expect(findKotlinNames('TriggerJson', /\.(?:get|opt)\w+\("(\w+)"\)/g)).toEqual(
    findKotlinNames('TriggerJson', /\.put(?:Opt)?\(\s*"(\w+)"/g),
  );
});

test('the adapters register the headless tasks that the Kotlin starts', () => {
  installFakeBackgroundFetchModule();
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const { createBackgroundTask } = require('../../src/adapters/device/backgroundTask');

  createAndroidScheduler().subscribe(jest.fn())();
  createBackgroundTask({ logger: { log() {} } }).subscribe(jest.fn());

  expect(registerHeadlessTask.mock.calls.map(([taskKey]) => taskKey)).toEqual(
    expect.arrayContaining([
      readKotlinString('HeadlessTasks', 'ALARM_EVENT_TASK'),
      readKotlinString('BackgroundSyncService', 'SYNC_TASK'),
    ]),
  );
});

describe('the notification', () => {
  test('launches the same alert activity as its replacement', () => {
    const { launchActivity } = notification.android.fullScreenAction;

    expect(launchActivity).toBe(readKotlinString('AlarmIntents', 'ALERT_ACTIVITY'));
    expect(findClassPath(launchActivity)).toMatch(/AlarmActivity\.kt$/);
  });

  test('has the icon of its replacement, which exists', () => {
    const { smallIcon } = notification.android;

    expect(readKotlin('AlarmNotifications')).toContain(`getIdentifier("${smallIcon}", "drawable"`);
    expect(readdirSync(`${APP_DIRECTORY}/res/drawable-mdpi`)).toContain(`${smallIcon}.png`);
  });
});

test('the adapter creates the channels that the Kotlin posts to', () => {
  expect(buildChannels().map(channel => channel.id)).toEqual([
    readKotlinString('AlarmNotifications', 'ALARM_CHANNEL_ID'),
    readKotlinString('AlarmNotifications', 'SERVICE_CHANNEL_ID'),
  ]);
});

test('the player and the backup rules use the directory that imports are stored in', () => {
  installFakeSoundModules();
  const { createSoundFiles } = require('../../src/adapters/sounds/soundFiles');
  const directoryName = readKotlinString('AlarmOutput', 'IMPORTED_SOUND_DIRECTORY');

  const uri = createSoundFiles().getUri({ kind: 'imported', fileName: 'bell.mp3' });

  const { RNFSDocumentDirectoryPath } = NativeModules.RNFSManager;
  expect(uri).toBe(`file://${RNFSDocumentDirectoryPath}/${directoryName}/bell.mp3`);
  expect(readElements(`${APP_DIRECTORY}/res/xml/data_extraction_rules.xml`, '*')).toContainEqual({
    domain: 'file',
    path: directoryName,
  });
});
