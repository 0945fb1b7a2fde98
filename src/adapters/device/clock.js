import { SECOND_MS } from '../../constants/time';
import { yieldToEventLoop } from './eventLoop';

/** @returns {import('../contracts').Clock} */
export function createClock() {
  const listeners = new Set();
  let timer;

  // One timer serves all listeners and fires on the second, so every countdown changes together.
  function scheduleTick() {
    timer = setTimeout(
      () => {
        scheduleTick();
        listeners.forEach(listener => listener());
      },
      SECOND_MS - (Date.now() % SECOND_MS),
    );
  }

  return {
    getTime: () => Date.now(),
    yieldToEventLoop,
    subscribe(listener) {
      if (listeners.size === 0) {
        scheduleTick();
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearTimeout(timer);
        }
      };
    },
  };
}
