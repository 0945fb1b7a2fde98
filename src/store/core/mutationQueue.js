import { actionChannel, call, take } from 'redux-saga/effects';
import { respondWith } from './requests';

/** Runs the requests that `handlersByType` names one at a time, in dispatch order. */
export function* watchMutations(handlersByType) {
  const queue = yield actionChannel(Object.keys(handlersByType));
  while (true) {
    const request = yield take(queue);
    yield call(respondWith(handlersByType[request.type]), request);
  }
}
