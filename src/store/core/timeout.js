import { call, delay, race } from 'redux-saga/effects';
import { SECOND_MS } from '../../constants/time';
import { callAdapter, logEvent } from './adapters';

const READ_TIMEOUT_MS = 30 * SECOND_MS;

function* raceTimeout(effect, timeoutMs) {
  const { result, isTimedOut } = yield race({ result: effect, isTimedOut: delay(timeoutMs) });
  if (isTimedOut) {
    yield logEvent('readTimedOut', { timeoutMs });
    throw new Error(`No result within timeoutMs=${timeoutMs}`);
  }
  return result;
}

/**
 * Reads a calendar or reminder provider, which can hang. Throws after `timeoutMs`.
 * @param {import('./adapters').AdapterCall} adapterCall
 */
export function readWithTimeout(adapterCall, timeoutMs = READ_TIMEOUT_MS) {
  return call(raceTimeout, callAdapter(adapterCall), timeoutMs);
}
