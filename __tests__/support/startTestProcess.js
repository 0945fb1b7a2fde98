// Runs the app's store and sagas on a fake phone without any screen, as a headless process does.
import { createFakeAdapters } from '../../dev/adapters/createFakeAdapters';
import { seedStorage } from '../../dev/sampleData/seedStorage';
import { parseEntries } from '../../src/domain/storage/entries';
import { createAppStore } from '../../src/store/createAppStore';

/** Sunday 10 January 2027, 10:00 in Europe/London. */
export const START_TIME = Date.parse('2027-01-10T10:00:00.000Z');

const runningProcesses = new Set();

afterEach(() => {
  runningProcesses.forEach(stop => stop());
  runningProcesses.clear();
});

/** Resolves when all work that waits only on promises and zero-length timers has ended. */
export function waitUntilIdle() {
  return jest.advanceTimersByTimeAsync(0);
}

/**
 * Switches to fake timers and returns the fake adapters of a phone with first run done.
 * `records` is `{ alarms, sounds, calendars, settings }`.
 */
export async function createTestDevice({
  platform,
  now = START_TIME,
  timeZone = 'Europe/London',
  setUpDevice,
  ...records
}) {
  jest.useFakeTimers({ now, doNotFake: ['performance', 'hrtime', 'nextTick', 'queueMicrotask'] });
  jest.clearAllTimers();
  jest.setSystemTime(now);
  const adapters = createFakeAdapters({ platform });
  adapters.deviceLocale.controls.set({ timeZone });
  seedStorage(adapters, records);
  await setUpDevice?.(adapters);
  return adapters;
}

/** Starts a process without waiting for it. `stop()` kills it; the device keeps its state. */
export function spawnTestProcess(adapters) {
  const { store, stop } = createAppStore(adapters);
  runningProcesses.add(stop);
  return { adapters, store, stop };
}

export async function startTestProcess(adapters) {
  const testProcess = spawnTestProcess(adapters);
  await waitUntilIdle();
  return testProcess;
}

/** Returns `{ alarms, sounds, calendars, settings, unreadableRecords }` as storage holds them. */
export function readStoredRecords(adapters) {
  return parseEntries(adapters.keyValueStorage.controls.getEntries());
}
