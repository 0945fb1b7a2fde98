import { call, delay, race } from 'redux-saga/effects';

/** Results in the value of `effect`. Cancels it and throws after `timeoutMs`. */
export function runWithTimeout(timeoutMs, effect) {
  return call(function* raceTimeout() {
    const { result, isTimedOut } = yield race({ result: effect, isTimedOut: delay(timeoutMs) });
    if (isTimedOut) {
      throw new Error(`No result within timeoutMs=${timeoutMs}`);
    }
    return result;
  });
}
