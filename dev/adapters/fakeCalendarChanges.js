import { createEmitter } from './createEmitter';

/** `controls.reportChange()` resolves when the handlers have. */
export function createFakeCalendarChanges() {
  const { subscribe, emit } = createEmitter();
  return { subscribe, controls: { reportChange: emit } };
}
