// The manifests, resources and Gradle files must agree with each other and with the JavaScript.
import { existsSync } from 'node:fs';
import path from 'node:path';
import appConfig from '../../app.json';
import { darkPalette, lightPalette } from '../../src/constants/palette';
import {
  APP_DIRECTORY,
  APP_MANIFEST,
  findClassPath,
  KOTLIN_PATHS,
  MODULE_DIRECTORY,
  readElements,
  readKotlin,
  readKotlinString,
} from '../support/androidSource';
import { listFiles, readText } from '../support/projectFiles';
import { findCaptures } from '../support/swiftSource';

const MODULE_MANIFEST = `${MODULE_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${APP_DIRECTORY}/res`;

function findActivity(name) {
  return readElements(APP_MANIFEST, 'activity').find(element => element['android:name'] === name);
}

describe('components', () => {
  test.each([
    [APP_MANIFEST, 'android/app/build.gradle'],
    [MODULE_MANIFEST, 'modules/alarm-system/android/build.gradle'],
  ])('each class in %s exists', (manifestPath, gradlePath) => {
    const [namespace] = findCaptures(readText(gradlePath), /namespace "([\w.]+)"/g);
    const classNames = findCaptures(readText(manifestPath), /android:name="(\.\w+)"/g);

    expect(classNames).not.toEqual([]);
    expect(classNames.filter(className => !findClassPath(namespace + className))).toEqual([]);
  });

  test('the component factory exists and replaces the one of AndroidX', () => {
    const [application] = readElements(APP_MANIFEST, 'application');

    expect(findClassPath(application['android:appComponentFactory'])).toBeDefined();
    expect(application['tools:replace']).toContain('android:appComponentFactory');
  });

  test("the component factory replaces each React activity in Auto Backup's process", () => {
    const constantNames = findCaptures(
      readKotlin('AlarmComponentFactory'),
      /className == (\w+_ACTIVITY)/g,
    );
    const replacedPaths = constantNames.map(name =>
      findClassPath(readKotlinString('AlarmIntents', name)),
    );

    expect(replacedPaths.sort()).toEqual(
      KOTLIN_PATHS.filter(filePath => readText(filePath).includes(': SharedHostActivity()')).sort(),
    );
  });

  test('each Kotlin file declares the package of its directory', () => {
    const mismatchedPaths = KOTLIN_PATHS.filter(filePath => {
      const [packageName] = findCaptures(readText(filePath), /^package (\S+)/gm);
      return !path.dirname(filePath).endsWith(path.join('java', ...packageName.split('.')));
    });

    expect(mismatchedPaths).toEqual([]);
  });

  test('only the alert activity shows over the lock screen, in a task of its own', () => {
    const activities = readElements(APP_MANIFEST, 'activity');

    expect(activities.filter(element => element['android:showWhenLocked'])).toEqual([
      expect.objectContaining({
        'android:name': '.AlarmActivity',
        'android:turnScreenOn': 'true',
        'android:exported': 'false',
        'android:excludeFromRecents': 'true',
        'android:launchMode': 'singleInstance',
      }),
    ]);
  });

  test('another app cannot send a notification press', () => {
    expect(findActivity('app.notifee.core.NotificationReceiverActivity')).toMatchObject({
      'android:exported': 'false',
    });
  });

  test('the sound service has the type of its permission', () => {
    expect(readElements(MODULE_MANIFEST, 'service')).toContainEqual(
      expect.objectContaining({
        'android:name': '.AlarmSoundService',
        'android:foregroundServiceType': 'systemExempted',
      }),
    );
  });

  test('exactly the components of the fallback run before the first unlock', () => {
    const classNames = [APP_MANIFEST, MODULE_MANIFEST]
      .flatMap(manifestPath => readElements(manifestPath, '*'))
      .filter(element => element['android:directBootAware'] === 'true')
      .map(element => element['android:name']);

    expect(classNames.sort()).toEqual([
      '.AlarmRescheduleReceiver',
      '.AlarmSoundService',
      '.FallbackAlarmReceiver',
      '.NotificationPressReceiver',
      '.PlainAlertActivity',
    ]);
  });

  test('the module exports no component', () => {
    const exportedValues = ['activity', 'provider', 'receiver', 'service']
      .flatMap(tagName => readElements(MODULE_MANIFEST, tagName))
      .map(element => element['android:exported']);

    expect(new Set(exportedValues)).toEqual(new Set(['false']));
  });

  test('the app accepts shared text and its own link', () => {
    expect(readElements(APP_MANIFEST, 'data')).toEqual([
      { 'android:mimeType': 'text/plain' },
      { 'android:scheme': 'onthedot', 'android:host': 'new' },
    ]);
  });

  test.each(['LOCKED_BOOT_COMPLETED', 'BOOT_COMPLETED', 'MY_PACKAGE_REPLACED', 'LOCALE_CHANGED'])(
    '%s reschedules the alarms',
    action => {
      expect(readElements(MODULE_MANIFEST, 'action')).toContainEqual({
        'android:name': `android.intent.action.${action}`,
      });
    },
  );
});

describe('resources', () => {
  test.each([APP_DIRECTORY, MODULE_DIRECTORY])('%s defines each resource it uses', directory => {
    const xmlPaths = listFiles(`${directory}/res`, '.xml');
    const fileResources = listFiles(`${directory}/res`, '').map(filePath => {
      const { dir, name } = path.parse(filePath);
      return `${path.basename(dir).split('-')[0]}/${name}`;
    });
    const valueResources = ['color', 'string', 'style'].flatMap(type =>
      xmlPaths
        .flatMap(filePath => readElements(filePath, type))
        .map(({ name }) => `${type}/${name}`),
    );
    const findInFiles = (filePaths, pattern) =>
      filePaths.flatMap(filePath => findCaptures(readText(filePath), pattern));
    const references = [
      // Names that start with abc_ belong to AppCompat.
      ...findInFiles(listFiles(directory, '.xml'), /[">]@(\w+\/(?!abc_)\w+)/g),
      ...findInFiles(listFiles(directory, '.kt'), /\bR\.(\w+\.\w+)/g).map(name =>
        name.replace('.', '/'),
      ),
    ];

    const viewIds = findInFiles(xmlPaths, /"@\+(id\/\w+)/g);
    const definitions = [...fileResources, ...valueResources, ...viewIds];
    expect(references.filter(reference => !definitions.includes(reference))).toEqual([]);
  });

  test.each([
    ['values', 'primary', lightPalette.primary],
    ['values', 'background_top', lightPalette.backgroundTop],
    ['values', 'alert_top', lightPalette.alertTop],
    ['values-night', 'primary', darkPalette.primary],
    ['values-night', 'background_top', darkPalette.backgroundTop],
  ])('%s/%s is the color of the palette', (directoryName, colorName, expectedColor) => {
    expect(readText(`${RESOURCE_DIRECTORY}/${directoryName}/colors.xml`)).toContain(
      `<color name="${colorName}">${expectedColor}</color>`,
    );
  });

  test.each([
    ['notification_accent', lightPalette.primary],
    ['plain_alert_background', lightPalette.alertMiddle],
    ['plain_alert_text_secondary', lightPalette.alertTextSecondary],
  ])("the module's %s is the color of the palette", (colorName, expectedColor) => {
    expect(readText(`${MODULE_DIRECTORY}/res/values/colors.xml`)).toContain(
      `<color name="${colorName}">${expectedColor}</color>`,
    );
  });

  test('the launcher shows the display name', () => {
    expect(readText(`${RESOURCE_DIRECTORY}/values/strings.xml`)).toContain(
      `"app_name">${appConfig.displayName}<`,
    );
  });
});

describe('build', () => {
  test('each project path in the Gradle files exists', () => {
    const gradleSource = ['settings.gradle', 'build.gradle', 'app/build.gradle']
      .map(fileName => readText(`android/${fileName}`))
      .join('\n');
    const projectPaths = findCaptures(gradleSource, /(?:\.\.\/|\(projectRoot, ")([^"]+)"/g);

    expect(projectPaths).toEqual(
      expect.arrayContaining(['index.js', 'assets/sounds', 'assets/fonts']),
    );
    expect(projectPaths.filter(projectPath => !existsSync(projectPath))).toEqual([]);
  });

  test('the property that react-native-background-fetch reads pins an exact version', () => {
    const librarySource = readText(
      'node_modules/react-native-background-fetch/android/build.gradle',
    );
    const [propertyName] = findCaptures(librarySource, /safeExtGet\('(\w+)', '4\.1\.\+'\)/g);

    expect(readText('android/build.gradle')).toMatch(
      new RegExp(`ext\\.${propertyName} = "4\\.1\\.\\d+"`),
    );
  });

  test('a debug build asks Metro for an entry file that exists', () => {
    const [entryName] = findCaptures(readKotlin('MainApplication'), /jsMainModulePath = "(\w+)"/g);

    expect(existsSync(`${entryName}.js`)).toBe(true);
  });
});
