import { createEmitter } from './createEmitter';

/**
 * `controls.run()` resolves when the handlers have, which is when the system may end the process.
 * @returns {import('../../src/adapters/contracts').BackgroundTask}
 */
export function createFakeBackgroundTask() {
  const { subscribe, emit } = createEmitter();
  return { subscribe, controls: { run: emit } };
}
