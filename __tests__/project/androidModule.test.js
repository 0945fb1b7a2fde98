// The Kotlin module, the adapters that call it and its test fake must use the same identifiers.
import { readdirSync } from 'node:fs';
import { DEFAULT_SOUND_ID, SYSTEM_SOUNDS } from '../../src/constants/systemSounds';
import { findClassPath, readKotlin, runAutolinking } from '../support/androidSource';
import { readText } from '../support/projectFiles';
import { findCaptures } from '../support/swiftSource';

const readAdapters = names => names.map(name => readText(`src/adapters/${name}.js`)).join('\n');
const findNames = (source, pattern) => new Set(findCaptures(source, pattern));

const payloadSource = readAdapters(['notifeePayload']);
const fakeSource = readText('__tests__/support/native/fakeAndroidAlarmSystem.js');
const moduleSource = readKotlin('AlarmSystemModule');
const definedFunctions = findNames(moduleSource, /AsyncFunction(?:<.*>)?\("(\w+)"\)/g);

function readConstant(source, name) {
  const [value] = findCaptures(source, new RegExp(`${name} = ["']([^"']+)["']`, 'g'));
  expect(value).toBeDefined();
  return value;
}

test('JavaScript requires the module by its Kotlin name', () => {
  const [moduleName] = findCaptures(moduleSource, /\bName\("(\w+)"\)/g);

  expect(readText('modules/alarm-system/index.js')).toContain(`('${moduleName}')`);
});

test('autolinking lists the module with a class that exists', () => {
  const { modules } = runAutolinking('resolve');
  const [project] = modules.find(module => module.packageName === 'alarm-system').projects;

  expect(project.modules.map(module => findClassPath(module.classifier))).toEqual([
    expect.stringMatching(/AlarmSystemModule\.kt$/),
  ]);
});

test('the Kotlin defines exactly the functions that the adapters call', () => {
  const source = readAdapters(['notifeeAndroid', 'alarmReadiness', 'lockScreen']);

  expect(findNames(source, /AlarmSystem\.(\w+)\(/g)).toEqual(definedFunctions);
});

test('the fake defines exactly the functions of the Kotlin', () => {
  const [moduleBody] = findCaptures(fakeSource, /nativeModule: \{(.*)/gs);

  expect(findNames(moduleBody, /^ {6}(?:async )?(\w+)[(:]/gm)).toEqual(definedFunctions);
});

test('the Kotlin reads exactly the data keys that the payload has', () => {
  const [dataBody] = findCaptures(payloadSource, /data: \{\n(.*?)\n {4}\}/gs);

  expect(findNames(readKotlin('RingingAlarm'), /data\.getString\("(\w+)"\)/g)).toEqual(
    findNames(dataBody, /^\s*(\w+):/gm),
  );
});

test('the Kotlin reports exactly the readiness keys that the adapter reads', () => {
  expect(findNames(readKotlin('SystemSettings'), /"(\w+)" to /g)).toEqual(
    findNames(readAdapters(['alarmReadiness']), /\bstatus\.(\w+)/g),
  );
});

test('a persisted press has the keys of an action', () => {
  expect(findNames(readKotlin('PendingActionStore'), /\.put\("(\w+)"/g)).toEqual(
    new Set(['actionId', 'kind', 'trigger', 'pressedAt']),
  );
});

test.each(['ALERT_ACTIVITY', 'SERVICE_CHANNEL_ID'])(
  'the service and the payload agree on %s',
  name => {
    expect(readConstant(readKotlin('AlarmSoundService'), name)).toBe(
      readConstant(payloadSource, name),
    );
  },
);

test('the full-screen action names the class of the alert activity', () => {
  expect(findClassPath(readConstant(payloadSource, 'ALERT_ACTIVITY'))).toMatch(
    /AlarmActivity\.kt$/,
  );
});

test('the service and the payload use a notification icon that exists', () => {
  const [iconName] = findCaptures(payloadSource, /smallIcon: '(\w+)'/g);

  expect(readKotlin('AlarmSoundService')).toContain(`getIdentifier("${iconName}", "drawable"`);
  expect(readdirSync('android/app/src/main/res/drawable-mdpi')).toContain(`${iconName}.png`);
});

test('the fallback sound is the default tone', () => {
  const defaultSound = SYSTEM_SOUNDS.find(sound => sound.id === DEFAULT_SOUND_ID);

  expect(readConstant(readKotlin('AlarmOutput'), 'fileName')).toBe(defaultSound.fileUri);
});

test('the player and the backup rules use the directory that imports are stored in', () => {
  const directoryName = readConstant(readKotlin('AlarmOutput'), 'IMPORTED_SOUND_DIRECTORY');

  expect(readAdapters(['soundFiles'])).toContain(`DocumentDirectoryPath}/${directoryName}\``);
  expect(readText('android/app/src/main/res/xml/data_extraction_rules.xml')).toContain(
    `domain="file" path="${directoryName}"`,
  );
});

test('the two activities render the two registered root components', () => {
  const activitySource = readKotlin('MainActivity') + readKotlin('AlarmActivity');

  expect(findCaptures(activitySource, /getMainComponentName\(\): String = "(\w+)"/g)).toEqual(
    findCaptures(readText('src/registerApp.js'), /registerComponent\('(\w+)'/g),
  );
});

test('the application registers the event listener at process start', () => {
  expect(readKotlin('MainApplication')).toMatch(
    /fun onCreate\(\)[^}]*registerAlarmEventListener\(/,
  );
});

test('the module depends on the notifee core that the npm package ships', () => {
  const gradleSource = readText('modules/alarm-system/android/build.gradle');
  const [version] = findCaptures(gradleSource, /"app\.notifee:core:(\w+)"/g);

  expect(readdirSync('node_modules/@notifee/react-native/android/libs/app/notifee/core')).toContain(
    version,
  );
});
