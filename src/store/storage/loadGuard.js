import { call } from 'redux-saga/effects';
import { assertLoaded } from './records';

/** Returns `handlersByType` with handlers that fail with 'storageUnavailable' after a failed load. */
export function requireLoadedStorage(handlersByType) {
  const entries = Object.entries(handlersByType).map(([type, handler]) => [
    type,
    function* runIfLoaded(payload) {
      yield call(assertLoaded);
      return yield call(handler, payload);
    },
  ]);
  return Object.fromEntries(entries);
}
