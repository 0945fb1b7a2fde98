import { createEmitter } from './createEmitter';

/** @returns {import('../../src/adapters/contracts').LockScreen} */
export function createFakeLockScreen({ alarmScheduler }) {
  const closings = createEmitter();

  return {
    async requestUnlock() {
      alarmScheduler.controls.setLocked(false);
      return true;
    },
    async closeAlert() {
      await closings.emit();
    },
    controls: { subscribeToClose: closings.subscribe },
  };
}
