import { SECOND_MS } from '../../src/constants/time';
import { createEmitter } from './createEmitter';

/** @returns {import('../../src/adapters/contracts').Clock} */
export function createFakeClock({ persistence }) {
  const ticks = createEmitter();
  let offset = persistence.read('clock.offset', 0);
  // In Node the timer must not keep the process alive.
  setInterval(ticks.emit, SECOND_MS).unref?.();

  return {
    getTime: () => Date.now() + offset,
    yieldToEventLoop: () => new Promise(resolve => setTimeout(resolve)),
    subscribe: ticks.subscribe,
    controls: {
      /** Moves the clock, backward if `durationMs` is negative, and ticks once. */
      advance(durationMs) {
        offset += durationMs;
        persistence.write('clock.offset', offset);
        return ticks.emit();
      },
    },
  };
}
