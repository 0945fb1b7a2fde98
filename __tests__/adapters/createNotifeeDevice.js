import { installFakeNotifeeModule } from '../support/native/fakeNotifeeModule';
import { Platform } from 'react-native';
import { AlarmSystem } from '../../modules/alarm-system';
import { createFakeAndroidAlarmSystem } from '../support/native/android/fakeAndroidAlarmSystem';
import { createFakeIosAlarmSystem } from '../support/native/fakeIosAlarmSystem';

jest.mock('../../modules/alarm-system', () => ({ AlarmSystem: {} }));

/**
 * Installs the native modules of a fresh Android phone, or of an iPhone without AlarmKit.
 * Import this file before the adapter under test.
 */
export function createNotifeeDevice() {
  const notifee = installFakeNotifeeModule();
  if (Platform.OS === 'ios') {
    const { module, controls } = createFakeIosAlarmSystem({ hasAlarmKit: false });
    return {
      notifee,
      alarmSystem: { ...controls, nativeModule: Object.assign(AlarmSystem, module) },
    };
  }
  const alarmSystem = createFakeAndroidAlarmSystem(notifee);
  Object.assign(AlarmSystem, alarmSystem.nativeModule);
  return { notifee, alarmSystem };
}
