import { createEmitter } from './createEmitter';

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
