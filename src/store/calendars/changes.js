import { call, delay, fork, join, putResolve } from 'redux-saga/effects';
import { SECOND_MS } from '../../constants/time';
import { watchAdapter } from '../core/adapters';
import { syncRequested } from './actions';

// An account refresh reports many changes within a few seconds.
const DEBOUNCE_MS = 3 * SECOND_MS;

/**
 * Runs one sync for all the changes within DEBOUNCE_MS of the first. Later changes do not extend
 * the delay, so a calendar that changes continuously still syncs.
 */
export function* watchCalendarChanges() {
  let delayedSync = null;

  function* syncAfterDelay() {
    yield delay(DEBOUNCE_MS);
    delayedSync = null;
    yield putResolve(syncRequested());
  }

  function* handleChange() {
    delayedSync ??= yield fork(syncAfterDelay);
    yield join(delayedSync);
  }

  yield call(watchAdapter, ({ calendarChanges }) => calendarChanges, handleChange);
}
