import { actionChannel, call, select, take } from 'redux-saga/effects';
import { reconcileRequested } from '../alarms/actions';
import { respondWith } from './requests';
import { assertLoaded, loadRecords } from '../storage/records';
import { selectStorageStatus } from '../storage/selectors';

function* runMutation(handler, { type, payload }) {
  // A reconcile is the first request of a process, and each later one retries a failed load.
  if (type === reconcileRequested.type && (yield select(selectStorageStatus)) !== 'ready') {
    yield call(loadRecords);
  }
  yield call(assertLoaded);
  return yield call(handler, payload);
}

/** Runs the requests that `handlersByType` names one at a time, in dispatch order. */
export function* watchMutations(handlersByType) {
  const queue = yield actionChannel(Object.keys(handlersByType));
  while (true) {
    const request = yield take(queue);
    const handleRequest = respondWith(() => runMutation(handlersByType[request.type], request));
    yield call(handleRequest, request);
  }
}
