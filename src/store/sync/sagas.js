import { call, fork, put, putResolve, take, takeEvery } from 'redux-saga/effects';
import { watchAdapter } from '../core/adapters';
import { reconcileRequested } from '../scheduler/actions';
import { appForegrounded, appLaunched } from '../device/actions';
import { respondWith } from '../core/requests';
import { storageLoaded, storageLoadFailed } from '../storage/slice';
import { prepareSyncScreen, refreshCalendarList, requestCalendarAccess } from '../calendars/access';
import {
  calendarAccessRequested,
  calendarListRetried,
  calendarSyncOpened,
  syncRequested,
  syncRunRequested,
  weekEventsRequested,
} from '../calendars/actions';
import { runSync, watchSyncRequests } from './run';
import { listWeekEvents } from './weekEvents';

function* refreshAndSync() {
  yield put(syncRequested());
  yield call(refreshCalendarList);
}

/** The reconcile refills the system's triggers, also when no calendar is on. */
function* handleBackgroundTask() {
  yield putResolve(reconcileRequested());
  yield putResolve(syncRequested());
}

function* syncAfterLoadRetry() {
  yield take(storageLoadFailed.type);
  yield take(storageLoaded.type);
  yield put(syncRequested());
}

export function* watchCalendars() {
  yield takeEvery(syncRunRequested.type, respondWith(runSync));
  yield fork(watchSyncRequests);
  yield fork(syncAfterLoadRetry);
  yield takeEvery(
    [appLaunched.type, appForegrounded.type, calendarListRetried.type],
    refreshAndSync,
  );
  yield takeEvery(calendarAccessRequested.type, respondWith(requestCalendarAccess));
  yield takeEvery(weekEventsRequested.type, respondWith(listWeekEvents));
  yield takeEvery(calendarSyncOpened.type, prepareSyncScreen);
  yield call(watchAdapter, ({ backgroundTask }) => backgroundTask, handleBackgroundTask);
}
