/**
 * Resolves after the event loop has run what was waiting. Android suspends timers while the app is
 * in the background, so setTimeout would stall a background sync. Idle callbacks need no timer.
 */
export function yieldToEventLoop() {
  return new Promise(resolve => globalThis.requestIdleCallback(() => resolve()));
}
