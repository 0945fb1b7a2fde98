// The Kotlin module must agree with the JavaScript and with the packages that it builds on.
// __tests__/adapters/kotlinModule.android.test.js compares it with the adapters.
import { readdirSync } from 'node:fs';
import { AlarmSystem } from '../../modules/alarm-system';
import { DEFAULT_SOUND_ID, SYSTEM_SOUNDS } from '../../src/constants/systemSounds';
import {
  findClassPath,
  readKotlin,
  readKotlinString,
  runAutolinking,
} from '../support/androidSource';
import { readText } from '../support/projectFiles';
import { findCaptures } from '../support/swiftSource';

jest.mock('expo', () => ({ requireNativeModule: name => ({ name }) }));

test('JavaScript requires the module by its Kotlin name', () => {
  expect(findCaptures(readKotlin('AlarmSystemModule'), /\bName\("(\w+)"\)/g)).toEqual([
    AlarmSystem.name,
  ]);
});

test('autolinking lists the module with a class that exists', () => {
  const { modules } = runAutolinking('resolve');
  const [project] = modules.find(module => module.packageName === 'alarm-system').projects;

  expect(project.modules.map(module => findClassPath(module.classifier))).toEqual([
    expect.stringMatching(/AlarmSystemModule\.kt$/),
  ]);
});

test("the application registers the listener for notifee's events at process start", () => {
  expect(readKotlin('MainApplication')).toMatch(/fun onCreate\(\)[^}]*AppStartup\.register\(/);
  expect(readKotlin('AppStartup')).toContain('EventSubscriber.register(AlarmEventListener(');
});

test('the fallback sound is the default tone', () => {
  const defaultSound = SYSTEM_SOUNDS.find(sound => sound.id === DEFAULT_SOUND_ID);

  expect(readKotlinString('AlarmOutput', 'fileName')).toBe(defaultSound.fileUri);
});

test('the module depends on the notifee core that the npm package ships', () => {
  const gradleSource = readText('modules/alarm-system/android/build.gradle');
  const [version] = findCaptures(gradleSource, /"app\.notifee:core:(\w+)"/g);

  expect(readdirSync('node_modules/@notifee/react-native/android/libs/app/notifee/core')).toContain(
    version,
  );
});
