import { call, delay, race } from 'redux-saga/effects';

/** Returns the result of `saga(...parameters)`. Cancels it and throws after `timeoutMs`. */
export function* callWithTimeout(timeoutMs, saga, ...parameters) {
  const { result, isTimedOut } = yield race({
    result: call(saga, ...parameters),
    isTimedOut: delay(timeoutMs),
  });
  if (isTimedOut) {
    throw new Error(`${saga.name} exceeded timeoutMs=${timeoutMs}`);
  }
  return result;
}
