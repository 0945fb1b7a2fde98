// The release manifest has only the permissions that the app uses.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { APP_MANIFEST, readElements, runAutolinking } from '../support/androidSource';
import { readText } from '../support/projectFiles';

const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

const RELEASE_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
];

// notifee's core is prebuilt, so these come from the manifest in its source repository.
const NOTIFEE_CORE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

function readPermissions(manifestPaths, { isRemoved }) {
  return manifestPaths
    .flatMap(manifestPath => readElements(manifestPath, 'uses-permission'))
    .filter(element => (element['tools:node'] === 'remove') === isRemoved)
    .map(element => element['android:name'].replace('android.permission.', ''));
}

function findLibraryManifests() {
  const expoProjects = runAutolinking('resolve').modules.flatMap(module => module.projects);
  const libraries = Object.values(runAutolinking('react-native-config').dependencies);
  return [...expoProjects, ...libraries.map(library => library.platforms.android)]
    .map(project => path.join(project.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

test('the app declares the permissions that it uses', () => {
  expect(readPermissions([APP_MANIFEST], { isRemoved: false }).sort()).toEqual(RELEASE_PERMISSIONS);
});

test('no library adds a permission to the release', () => {
  const removedPermissions = readPermissions([APP_MANIFEST, RELEASE_MANIFEST], {
    isRemoved: true,
  });
  const libraryPermissions = readPermissions(findLibraryManifests(), { isRemoved: false });
  expect(libraryPermissions).toContain('WRITE_CALENDAR');

  expect(
    [...libraryPermissions, ...NOTIFEE_CORE_PERMISSIONS].filter(
      name => !removedPermissions.includes(name) && !RELEASE_PERMISSIONS.includes(name),
    ),
  ).toEqual([]);
});

test('USE_EXACT_ALARM takes over from SCHEDULE_EXACT_ALARM after API 32', () => {
  expect(readElements(APP_MANIFEST, 'uses-permission')).toContainEqual({
    'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
    'android:maxSdkVersion': '32',
    'tools:replace': 'android:maxSdkVersion',
  });
});

test('the documentation explains each permission', () => {
  const documentation = readText('docs/android.md');

  expect(RELEASE_PERMISSIONS.filter(name => !documentation.includes(`\`${name}\``))).toEqual([]);
});
