import { buffers, eventChannel } from 'redux-saga';
import { call, getContext, takeEvery, join } from 'redux-saga/effects';

export function* callAdapter(adapterName, methodName, ...parameters) {
  const adapter = yield getContext(adapterName);
  return yield call([adapter, methodName], ...parameters);
}

/** Like `callAdapter`, but returns `{ value }` or `{ error }` and never throws. */
export function* attemptAdapterCall(adapterName, methodName, ...parameters) {
  try {
    return { value: yield call(callAdapter, adapterName, methodName, ...parameters) };
  } catch (error) {
    return { error };
  }
}

/**
 * Runs `saga(event)` for each event of an adapter's `subscribe`. The adapter's listener returns a
 * promise that resolves when the saga ends, which keeps a background process alive until then.
 */
export function* watchAdapter(adapterName, saga) {
  const adapter = yield getContext(adapterName);
  const channel = eventChannel(
    emit => adapter.subscribe(event => new Promise(resolve => emit({ event, resolve }))),
    buffers.expanding(),
  );
  try {
    yield join(
      yield takeEvery(channel, function* handleEvent({ event, resolve }) {
        yield call(saga, event);
        resolve();
      }),
    );
  } finally {
    channel.close();
  }
}
