import { call, delay, race } from 'redux-saga/effects';
import { SECOND_MS } from '../../constants/time';
import { callAdapter } from './adapters';

const READ_TIMEOUT_MS = 30 * SECOND_MS;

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

/**
 * Reads a calendar or reminder provider, which can hang. Throws after `timeoutMs`.
 * @param {import('./adapters').AdapterCall} adapterCall
 */
export function readWithTimeout(adapterCall, timeoutMs = READ_TIMEOUT_MS) {
  return runWithTimeout(timeoutMs, callAdapter(adapterCall));
}
