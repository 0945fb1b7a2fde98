import { buffers, eventChannel } from 'redux-saga';
import { call, getContext, join, takeEvery } from 'redux-saga/effects';
import { respondWith } from './requests';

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
    emit =>
      adapter.subscribe(payload => new Promise(respond => emit({ payload, meta: { respond } }))),
    buffers.expanding(),
  );
  try {
    yield join(yield takeEvery(channel, respondWith(saga)));
  } finally {
    channel.close();
  }
}
