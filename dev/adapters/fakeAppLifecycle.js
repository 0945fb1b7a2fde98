import { createEmitter } from './createEmitter';

/** @returns {import('../../src/adapters/contracts').AppLifecycle} */
export function createFakeAppLifecycle() {
  const changes = createEmitter();
  let isActive = true;

  return {
    isActive: () => isActive,
    subscribe: changes.subscribe,
    async openAppSettings() {},
    controls: {
      async setActive(value) {
        if (value !== isActive) {
          isActive = value;
          await changes.emit(isActive);
        }
      },
    },
  };
}
