// Import this file first: it replaces the native modules before the adapters load.
import { installFakeNotifeeModule } from '../support/native/fakeNotifeeModule';
import { AlarmSystem } from '../../modules/alarm-system';
import { createFakeIosAlarmSystem } from '../support/native/fakeIosAlarmSystem';

jest.mock('../../modules/alarm-system', () => ({ AlarmSystem: {} }));

/** Installs the native modules of a fresh phone with AlarmKit, and returns their controls. */
export function createAlarmKitDevice() {
  const notifee = installFakeNotifeeModule();
  notifee.state.permission = 'undetermined';
  const { module, controls } = createFakeIosAlarmSystem();
  return { nativeModule: Object.assign(AlarmSystem, module), alarmKit: controls, notifee };
}
