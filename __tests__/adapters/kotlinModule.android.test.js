// No test can run the Kotlin. These compare its source with what the adapters send, and with the
// fake that the other adapter tests run against.
import { createNotifeeDevice } from './createNotifeeDevice';
import { readdirSync } from 'node:fs';
import { NativeModules } from 'react-native';
import {
  buildAndroidChannels,
  buildAndroidRequest,
} from '../../src/adapters/scheduler/notifee/payload';
import { createNotifeeScheduler } from '../../src/adapters/scheduler/notifee/scheduler';
import {
  APP_DIRECTORY,
  findClassPath,
  readElements,
  readKotlin,
  readKotlinString,
} from '../support/androidSource';
import { installFakeSoundModules } from '../support/native/fakeSoundModules';
import { findCaptures } from '../support/swiftSource';
import { buildTrigger, START_TIME } from './buildTrigger';

const trigger = buildTrigger(1);
const { notification } = buildAndroidRequest(trigger);

const findKotlinNames = (fileName, pattern) => new Set(findCaptures(readKotlin(fileName), pattern));
const getKeys = object => new Set(Object.keys(object));

describe('the fake', () => {
  test('has exactly the functions of the Kotlin', () => {
    const { nativeModule } = createNotifeeDevice().alarmSystem;

    expect(getKeys(nativeModule)).toEqual(
      findKotlinNames('AlarmSystemModule', /AsyncFunction(?:<.*>)?\("(\w+)"\)/g),
    );
  });

  test('reports exactly the readiness keys of the Kotlin', async () => {
    const status = await createNotifeeDevice().alarmSystem.nativeModule.getReadinessStatus();

    expect(getKeys(status)).toEqual(findKotlinNames('SystemSettings', /"(\w+)" to /g));
  });

  test('persists a press with exactly the keys of the Kotlin', async () => {
    jest.useFakeTimers({ now: START_TIME });
    const { notifee, alarmSystem } = createNotifeeDevice();
    await createNotifeeScheduler().registerTrigger(trigger);
    jest.setSystemTime(trigger.fireAt);
    await notifee.deliverDueTriggers();

    await notifee.pressAction(trigger.id, 'stop');

    const [serializedAction] = await alarmSystem.nativeModule.getPendingActions();
    expect(getKeys(JSON.parse(serializedAction))).toEqual(
      findKotlinNames('PendingActionStore', /\.put\("(\w+)"/g),
    );
  });
});

describe('the notification', () => {
  test('has exactly the data keys that the Kotlin reads', () => {
    expect(getKeys(notification.data)).toEqual(
      findKotlinNames('RingingAlarm', /data\.getString\("(\w+)"\)/g),
    );
  });

  test('launches the same alert activity as the sound service', () => {
    const { launchActivity } = notification.android.fullScreenAction;

    expect(launchActivity).toBe(readKotlinString('AlarmSoundService', 'ALERT_ACTIVITY'));
    expect(findClassPath(launchActivity)).toMatch(/AlarmActivity\.kt$/);
  });

  test('has the icon of the sound service, which exists', () => {
    const { smallIcon } = notification.android;

    expect(readKotlin('AlarmSoundService')).toContain(`getIdentifier("${smallIcon}", "drawable"`);
    expect(readdirSync(`${APP_DIRECTORY}/res/drawable-mdpi`)).toContain(`${smallIcon}.png`);
  });
});

test('the adapter creates the channel of the sound service', () => {
  expect(buildAndroidChannels().map(channel => channel.id)).toContain(
    readKotlinString('AlarmSoundService', 'SERVICE_CHANNEL_ID'),
  );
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
