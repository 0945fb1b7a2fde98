import { AppRegistry, Platform } from 'react-native';
import { registerApp } from '../../src/registerApp';
import { readKotlin } from '../support/androidSource';
import { readText } from '../support/projectFiles';
import { createTestDevice, waitUntilIdle } from '../support/startTestProcess';
import { findCaptures } from '../support/swiftSource';

function findNativeRootNames() {
  if (Platform.OS === 'ios') {
    const appDelegate = readText('ios/OnTheDot/AppDelegate.swift');
    return findCaptures(appDelegate, /reactNativeFactoryModuleName = "(\w+)"/g);
  }
  const activitySource = readKotlin('MainActivity') + readKotlin('AlarmActivity');
  return findCaptures(activitySource, /getMainComponentName\(\): String = "(\w+)"/g);
}

test('JavaScript registers each root component that the native project starts', async () => {
  const rootNames = findNativeRootNames();

  registerApp(await createTestDevice({ platform: Platform.OS }));
  await waitUntilIdle();

  expect(rootNames).toHaveLength(Platform.select({ ios: 1, android: 2 }));
  expect(AppRegistry.getAppKeys()).toEqual(expect.arrayContaining(rootNames));
});
