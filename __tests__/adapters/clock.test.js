import { createClock } from '../../src/adapters/device/clock';

beforeEach(() => jest.useFakeTimers({ now: 400 }));

test('ticks fall on whole seconds', () => {
  const clock = createClock();
  const tickTimes = [];
  const unsubscribe = clock.subscribe(() => tickTimes.push(clock.getTime()));
  jest.advanceTimersByTime(2000);
  unsubscribe();
  expect(tickTimes).toEqual([1000, 2000]);
});

test('the timer ends with the last subscription', () => {
  const unsubscribe = createClock().subscribe(() => {});
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});

test('yielding needs no timer, because Android suspends timers in the background', async () => {
  const idleCallbacks = [];
  globalThis.requestIdleCallback = callback => idleCallbacks.push(callback);
  const yielded = createClock().yieldToEventLoop();
  idleCallbacks.forEach(callback => callback({ didTimeout: false }));
  await expect(yielded).resolves.toBeUndefined();
});
