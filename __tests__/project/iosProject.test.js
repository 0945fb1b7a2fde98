// The Xcode project, its property lists and the JavaScript must use the same identifiers.
import { existsSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import appManifest from '../../app.json';
import packageManifest from '../../package.json';
import { getSystemTag } from '../../scripts/localization/generateResources';
import { listLanguages } from '../../scripts/localization/messageFiles';
import { SYSTEM_SOUNDS } from '../../src/constants/systemSounds';
import { listFiles, readText } from '../support/projectFiles';
import { findCaptures } from '../support/swiftSource';

const readPlist = fileName => plist.parse(readText(`ios/OnTheDot/${fileName}`));

const project = xcode.project('ios/OnTheDot.xcodeproj/project.pbxproj').parseSync();
const { objects } = project.hash.project;
const infoPlist = readPlist('Info.plist');
const appDelegate = readText('ios/OnTheDot/AppDelegate.swift');

const listObjects = type => Object.values(objects[type]).filter(value => value.isa);
const unquote = value => String(value).replace(/^"|"$/g, '');

function resolveFilePath(fileId) {
  const group = [...listObjects('PBXGroup'), ...listObjects('PBXVariantGroup')].find(
    ({ children }) => children.some(child => child.value === fileId),
  );
  return path.posix.join('ios', group.path ?? '', unquote(objects.PBXFileReference[fileId].path));
}

/** A variant group stands for one file in each language. */
function listVariantIds(fileId) {
  return objects.PBXVariantGroup[fileId]?.children.map(child => child.value) ?? [fileId];
}

function listPhaseFiles(phaseType) {
  const [{ files }] = listObjects(phaseType);
  return files
    .flatMap(({ value }) => listVariantIds(objects.PBXBuildFile[value].fileRef))
    .map(resolveFilePath)
    .sort();
}

describe('Xcode project', () => {
  test('compiles every Swift file of the app target', () => {
    expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual(listFiles('ios/OnTheDot', '.swift'));
  });

  test('copies every tone, font and resource', () => {
    const expectedFiles = [
      ...SYSTEM_SOUNDS.map(({ fileUri }) => `assets/sounds/${fileUri}`),
      ...listFiles('assets/fonts', '.ttf'),
      ...listFiles('ios/OnTheDot', '.strings'),
      `ios/OnTheDot/${infoPlist.UILaunchStoryboardName}.storyboard`,
      'ios/OnTheDot/Images.xcassets',
      'ios/OnTheDot/PrivacyInfo.xcprivacy',
    ];
    expect(listPhaseFiles('PBXResourcesBuildPhase')).toEqual(expectedFiles.sort());
  });

  test('knows every language', () => {
    const [{ knownRegions }] = listObjects('PBXProject');
    const expectedRegions = ['Base', ...listLanguages().map(getSystemTag)];
    expect(knownRegions.map(unquote).sort()).toEqual(expectedRegions);
  });

  test('refers only to resources that exist', () => {
    expect(listPhaseFiles('PBXResourcesBuildPhase').filter(file => !existsSync(file))).toEqual([]);
  });

  test.each(['Debug', 'Release'])('%s has the id, version and signing of the app', name => {
    const { buildSettings } = listObjects('XCBuildConfiguration').find(
      configuration => configuration.name === name && configuration.baseConfigurationReference,
    );
    expect(buildSettings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'app.onthedot.alarm',
      MARKETING_VERSION: packageManifest.version,
      INFOPLIST_FILE: 'OnTheDot/Info.plist',
      CODE_SIGN_ENTITLEMENTS: 'OnTheDot/OnTheDot.entitlements',
      DEVELOPMENT_TEAM: '"$(ON_THE_DOT_DEVELOPMENT_TEAM)"',
    });
  });

  test('has the minimum iOS version of the Podfile and the podspec', () => {
    const versions = [
      ...listObjects('XCBuildConfiguration').map(({ buildSettings }) =>
        unquote(buildSettings.IPHONEOS_DEPLOYMENT_TARGET),
      ),
      readText('ios/Podfile').match(/platform :ios, '(.+)'/)[1],
      readText('modules/alarm-system/ios/AlarmSystem.podspec').match(/:ios => '(.+)'/)[1],
    ];
    expect(new Set(versions)).toEqual(new Set(['16.4']));
  });
});

describe('Info.plist', () => {
  test.each([
    'NSAlarmKitUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCalendarsFullAccessUsageDescription',
    'NSMotionUsageDescription',
    'NSRemindersUsageDescription',
    'NSRemindersFullAccessUsageDescription',
  ])('explains %s', key => {
    expect(infoPlist[key]).toContain(appManifest.displayName);
  });

  test('has the display name of the app', () => {
    expect(infoPlist.CFBundleDisplayName).toBe(appManifest.displayName);
  });

  test('lists every font', () => {
    const fileNames = listFiles('assets/fonts', '.ttf').map(filePath => path.basename(filePath));
    expect(infoPlist.UIAppFonts).toEqual(fileNames);
  });

  test('permits the background fetch task', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  test('registers the URL scheme for a new alarm', () => {
    expect(infoPlist.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['onthedot'] }]);
  });

  test('includes the alarms in backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('names the scene delegate class', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName }] =
      UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const className = UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
    expect(readText(`ios/OnTheDot/${className}.swift`)).toContain(
      `class ${className}: ExpoAppSceneDelegate`,
    );
  });
});

test('the entitlements allow time-sensitive notifications', () => {
  expect(readPlist('OnTheDot.entitlements')).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the app delegate shows the launch storyboard as the splash', () => {
  expect(appDelegate).toContain(`initWithStoryboard("${infoPlist.UILaunchStoryboardName}"`);
});

test('the app delegate has a fallback for the dev menu configuration, which is nil in release', () => {
  expect(appDelegate).toMatch(/RCTDevMenuConfiguration\.default\(\) \?\? /);
});

test('the Podfile unsets each variable with which the CLI makes React Native skip codegen', () => {
  const podsScript = readText('node_modules/react-native/scripts/react_native_pods.rb');
  const [, condition] = podsScript.match(/ENV\['RCT_SKIP_CODEGEN'\] = (.+)/);
  const cliSource = readText(
    'node_modules/@react-native-community/cli-config-apple/build/tools/installPods.js',
  );
  const variableNames = findCaptures(condition, /ENV\['(\w+)'\]/g).filter(name =>
    cliSource.includes(`${name}: '1'`),
  );

  const [podfileHeader] = readText('ios/Podfile').split('use_react_native!');
  expect(findCaptures(podfileHeader, /^ENV\.delete\('(\w+)'\)/gm)).toEqual(variableNames);
});

test('the Podfile pins a TSBackgroundFetch version that react-native-background-fetch accepts', () => {
  const podspec = readText('node_modules/react-native-background-fetch/RNBackgroundFetch.podspec');
  const acceptedMinorVersions = findCaptures(podspec, /'TSBackgroundFetch', '~> (\d+\.\d+)\.0'/g);
  const [, pinnedMinorVersion] = readText('ios/Podfile').match(
    /pod 'TSBackgroundFetch', '(\d+\.\d+)\.\d+'/,
  );

  expect(acceptedMinorVersions).toEqual([pinnedMinorVersion]);
});

test('the installed notifee builds a one-time trigger with a time zone', () => {
  const source = readText('node_modules/@notifee/react-native/ios/NotifeeCore/NotifeeCoreUtil.m');
  expect(source).toContain('NSCalendarUnitTimeZone');
});
