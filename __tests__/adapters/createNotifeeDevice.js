import { installFakeNotifeeModule } from '../support/native/fakeNotifeeModule';
import { Platform } from 'react-native';
import { AlarmSystem } from '../../modules/alarm-system';
import { createFakeAndroidAlarmSystem } from '../support/native/fakeAndroidAlarmSystem';

jest.mock('../../modules/alarm-system', () => ({ AlarmSystem: {} }));

/**
 * Installs the native modules of a fresh Android phone, or of an iPhone without AlarmKit.
 * Import this file before the adapter under test.
 */
export function createNotifeeDevice() {
  const notifee = installFakeNotifeeModule();
  if (Platform.OS === 'ios') {
    const alarmSystem = { nativeModule: { isAlarmKitAvailable: () => false } };
    Object.assign(AlarmSystem, alarmSystem.nativeModule);
    return { notifee, alarmSystem };
  }
  const alarmSystem = createFakeAndroidAlarmSystem(notifee);
  Object.assign(AlarmSystem, alarmSystem.nativeModule);
  return { notifee, alarmSystem };
}
