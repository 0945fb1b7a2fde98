import { AppRegistry, AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

// BackgroundSyncService.kt runs this task after a calendar change, a reboot and an update.
const ANDROID_SYNC_TASK = 'OnTheDotBackgroundSync';
const FETCH_CONFIG = {
  // In minutes. Both systems treat it as a lower bound.
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** @returns {import('../contracts').BackgroundTask} */
export function createBackgroundTask({ logger }) {
  const handlers = new Set();
  let isStarted = false;

  const runHandlers = () => Promise.all([...handlers].map(handler => handler()));

  async function runSyncJob() {
    logger.log('syncJobStarted');
    await runHandlers();
  }

  async function runTask({ taskId, timeout }) {
    logger.log(timeout ? 'backgroundTaskTimedOut' : 'backgroundTaskStarted');
    try {
      if (!timeout) {
        await runHandlers();
      }
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  function configureFetch() {
    const configuration = BackgroundFetch.configure(
      FETCH_CONFIG,
      taskId => runTask({ taskId, timeout: false }),
      taskId => runTask({ taskId, timeout: true }),
    );
    // iOS rejects while the user has Background App Refresh off. Every other sync still runs.
    configuration.catch(error =>
      logger.log('adapterFailed', {
        adapterName: 'backgroundTask',
        methodName: 'subscribe',
        error,
      }),
    );
  }

  // Configuring inside an Android headless task finishes that task and releases its wake lock.
  function configureFetchWhenActive() {
    if (AppState.currentState === 'active') {
      configureFetch();
      return;
    }
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        configureFetch();
      }
    });
  }

  function startFetch() {
    isStarted = true;
    if (Platform.OS === 'android') {
      BackgroundFetch.registerHeadlessTask(runTask);
      AppRegistry.registerHeadlessTask(ANDROID_SYNC_TASK, () => runSyncJob);
      configureFetchWhenActive();
    } else {
      configureFetch();
    }
  }

  return {
    subscribe(handler) {
      handlers.add(handler);
      if (!isStarted) {
        startFetch();
      }
      return () => handlers.delete(handler);
    },
  };
}
