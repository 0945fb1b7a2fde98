import { configureStore, Tuple } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { requestMiddleware } from './core/requests';
import { rootReducer } from './rootReducer';
import { rootSagas } from './rootSagas';

/** Creates the store and starts its sagas, which subscribe to `adapters` before this returns. */
export function createAppStore(adapters) {
  const sagaMiddleware = createSagaMiddleware({
    context: { ...adapters, triggerSignatures: new Map() },
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: () => new Tuple(requestMiddleware, sagaMiddleware),
  });
  const rootTasks = rootSagas.map(saga => sagaMiddleware.run(saga));
  return { store, stop: () => rootTasks.forEach(task => task.cancel()) };
}
