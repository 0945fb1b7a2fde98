// The effects through which sagas reach the device.
import { buffers, eventChannel } from 'redux-saga';
import { call, getContext, join, takeEvery } from 'redux-saga/effects';
import { respondWith } from './requests';

/** @typedef {(adapters: import('../../adapters/contracts').Adapters) => unknown} AdapterCall */

// A generator function that is created for each call gets its own prototype, which is slow.
function* runAdapterCall(adapterCall) {
  return yield call(adapterCall, yield getContext('adapters'));
}

function* catchAdapterError(adapterCall) {
  try {
    return { value: yield* runAdapterCall(adapterCall) };
  } catch (error) {
    return { error };
  }
}

/**
 * Runs `adapterCall(adapters)` and waits for its result.
 * @param {AdapterCall} adapterCall
 */
export const callAdapter = adapterCall => call(runAdapterCall, adapterCall);

/**
 * Like `callAdapter`, but results in `{ value }` or `{ error }` and never throws.
 * @param {AdapterCall} adapterCall
 */
export const attemptAdapterCall = adapterCall => call(catchAdapterError, adapterCall);

export const getTime = () => callAdapter(({ clock }) => clock.getTime());

export const getDeviceLocale = () => callAdapter(({ deviceLocale }) => deviceLocale.read());

export const isAppActive = () => callAdapter(({ appLifecycle }) => appLifecycle.isActive());

/** Results in `{ now, createId }`, the parameters that the domain's plan functions share. */
export const getPlanContext = () =>
  callAdapter(({ clock, idGenerator }) => ({
    now: clock.getTime(),
    createId: idGenerator.createId,
  }));

/** `details` holds ids, numbers and codes, and never a title, notes or a link. */
export const logEvent = (eventName, details) =>
  callAdapter(({ logger }) => logger.log(eventName, details));

/**
 * Runs `saga(event)` for each event of the adapter that `selectAdapter` returns. The listener's
 * promise resolves when the saga ends, which keeps a background process alive until then.
 * @param {AdapterCall} selectAdapter
 */
export function* watchAdapter(selectAdapter, saga) {
  const adapter = yield callAdapter(selectAdapter);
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
