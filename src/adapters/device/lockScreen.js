import { Platform } from 'react-native';
import { AlarmSystem } from '../../../modules/alarm-system';

/** @returns {import('../contracts').LockScreen} */
export function createLockScreen() {
  if (Platform.OS === 'android') {
    return {
      requestUnlock: () => AlarmSystem.requestUnlock(),
      closeAlert: () => AlarmSystem.closeAlert(),
    };
  }
  // iOS draws the lock-screen alert itself and unlocks the phone before it shows the app.
  return { requestUnlock: async () => true, closeAlert: async () => {} };
}
