// A request is an action whose dispatch returns a promise of the handling saga's result.
import { createAction } from '@reduxjs/toolkit';
import { call, getContext } from 'redux-saga/effects';

export function createRequest(type) {
  return createAction(type, payload => {
    const meta = {};
    meta.response = new Promise(resolve => {
      meta.respond = resolve;
    });
    return { payload, meta };
  });
}

export const requestMiddleware = () => next => action => {
  const result = next(action);
  return action.meta?.response ?? result;
};

/** An expected failure. The request resolves to `{ error: code }`. */
export class RequestError extends Error {
  constructor(code, options) {
    super(`Request failed with code ${code}`, options);
    this.code = code;
  }
}

/**
 * Wraps `saga(payload)` as a request handler. The request resolves to the saga's result, or to
 * `{ error: null }` without one. No exception reaches the watcher, which it would end.
 */
export function respondWith(saga) {
  return function* handleRequest({ type, payload, meta }) {
    try {
      meta.respond((yield call(saga, payload)) ?? { error: null });
    } catch (error) {
      const { logger } = yield getContext('adapters');
      logger.log('requestFailed', { type: type ?? saga.name, error });
      if (error instanceof RequestError) {
        meta.respond({ error: error.code });
      } else {
        console.error(error);
        meta.respond({ error: 'unexpected' });
      }
    }
  };
}
