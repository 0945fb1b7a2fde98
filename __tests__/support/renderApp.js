// Renders the real app, with the real store and sagas, on a fake phone of the project's platform.
import { act, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { AlertApp } from '../../src/AlertApp';
import { App } from '../../src/App';
import { createTestDevice, spawnTestProcess, waitUntilIdle } from './startTestProcess';

export { readStoredRecords, START_TIME } from './startTestProcess';

/** Runs `operation`, such as a fake's control, and waits until the app has reacted to it. */
export function actOnDevice(operation) {
  return act(async () => {
    operation?.();
    await waitUntilIdle();
  });
}

/** Starts a process on `adapters` and renders `Root`, which is App or AlertApp. */
export async function launchApp(adapters, Root = App) {
  const { store, stop } = spawnTestProcess(adapters);
  const { clock, idGenerator, appLifecycle } = adapters;
  render(createElement(Root, { store, clock, idGenerator }));
  await actOnDevice();

  function kill() {
    screen.unmount();
    stop();
  }

  return {
    adapters,
    store,
    kill,
    /** Jumps the phone's clock. Use Jest's timers for animations and holds. */
    advanceClock: durationMs => actOnDevice(() => clock.controls.advance(durationMs)),
    moveToBackground: () => actOnDevice(() => appLifecycle.controls.setActive(false)),
    async moveToForeground() {
      await actOnDevice(() => appLifecycle.controls.setActive(false));
      await actOnDevice(() => appLifecycle.controls.setActive(true));
    },
    /** Kills the process and returns the app after a cold launch. */
    restart() {
      kill();
      return launchApp(adapters, Root);
    },
  };
}

/**
 * `options` is `{ platform, now, timeZone, alarms, sounds, calendars, settings, setUpDevice }`,
 * all optional. `setUpDevice(adapters)` runs before the launch.
 */
export async function renderApp(options) {
  return launchApp(await createTestDevice({ platform: Platform.OS, ...options }));
}

/** Starts a process that shows only the lock-screen alert. */
export function launchAlertApp(adapters) {
  return launchApp(adapters, AlertApp);
}
