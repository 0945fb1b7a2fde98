import { configureStore, Tuple } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { addFailureLogging } from './core/failureLogging';
import { requestMiddleware } from './core/requests';
import { rootReducer } from './rootReducer';
import { rootSagas } from './rootSagas';

/**
 * Creates the store and starts its sagas, which subscribe to `adapters` before this returns.
 * @param {import('../adapters/contracts').Adapters} adapters
 */
export function createAppStore(adapters) {
  const sagaMiddleware = createSagaMiddleware({
    context: {
      adapters: addFailureLogging(adapters),
      triggerSignatures: new Map(),
      scanCache: { results: new Map() },
      loggedDeliveries: new Set(),
      triggerIdsAnsweredWithoutRecord: new Set(),
    },
    onError(error) {
      console.error(error);
      adapters.logger.log('sagaCrashed', { error });
    },
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: () => new Tuple(requestMiddleware, sagaMiddleware),
  });
  const rootTasks = rootSagas.map(saga => sagaMiddleware.run(saga));
  return { store, stop: () => rootTasks.forEach(task => task.cancel()) };
}
