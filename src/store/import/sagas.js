import { call, put, putResolve, select, takeEvery, takeLatest } from 'redux-saga/effects';
import { attemptAdapterCall } from '../core/adapters';
import { readCalendarPermission, readReminderPermission } from '../calendars/access';
import { calendarAccessRequested, syncRequested } from '../calendars/actions';
import { appForegrounded, appLaunched, appSettingsRequested } from '../device/actions';
import { noticePosted } from '../notices/slice';
import { importAccessRequested, importReadRequested } from './actions';
import { readEvents, readLaterEvents, readReminders } from './reads';
import { selectVisibleSource } from './selectors';
import {
  importAccessMissing,
  importListShown,
  importReadFailed,
  importReadStarted,
  importRefreshRequested,
  laterEventsFailed,
  laterEventsRequested,
  reminderPermissionRead,
} from './slice';

/** A failed read keeps the last known permission in the store. */
function* refreshReminderPermission() {
  const permission = yield call(readReminderPermission);
  if (permission) {
    yield put(reminderPermissionRead(permission));
  }
  return permission;
}

function* requestReminderAccess() {
  if ((yield call(refreshReminderPermission)) === 'blocked') {
    yield put(appSettingsRequested());
  } else {
    yield attemptAdapterCall(({ reminderSource }) => reminderSource.requestPermission());
    yield call(refreshReminderPermission);
  }
}

function* dispatchCalendarAccessRequest() {
  yield putResolve(calendarAccessRequested());
}

// `readPermission` returns undefined when the permission cannot be read.
const SAGAS_BY_SOURCE = {
  calendar: {
    readPermission: readCalendarPermission,
    requestAccess: dispatchCalendarAccessRequest,
    readItems: readEvents,
  },
  reminder: {
    readPermission: refreshReminderPermission,
    requestAccess: requestReminderAccess,
    readItems: readReminders,
  },
};

function* readVisibleList() {
  const source = yield select(selectVisibleSource);
  if (!source) {
    return;
  }
  const permission = yield call(SAGAS_BY_SOURCE[source].readPermission);
  if (permission && permission !== 'granted') {
    const status = permission === 'undetermined' ? 'denied' : permission;
    yield put(importAccessMissing({ source, status }));
    return;
  }
  yield put(importReadStarted(source));
  try {
    yield call(SAGAS_BY_SOURCE[source].readItems);
  } catch {
    yield put(importReadFailed(source));
  }
}

function* appendLaterEvents() {
  try {
    yield call(readLaterEvents);
  } catch {
    yield put(laterEventsFailed());
    yield put(noticePosted({ key: 'import.laterFailed', tone: 'error' }));
  }
}

function* requestAccess({ payload: source }) {
  yield call(SAGAS_BY_SOURCE[source].requestAccess);
  yield put(importReadRequested());
}

/** The first look at a list is the only time that the app prompts for its source unasked. */
function* promptAtFirstUse({ payload: source }) {
  if ((yield call(SAGAS_BY_SOURCE[source].readPermission)) === 'undetermined') {
    yield put(importAccessRequested(source));
  }
}

const READ_TRIGGERS = [
  importListShown,
  importReadRequested,
  importRefreshRequested,
  laterEventsRequested,
  appForegrounded,
].map(actionCreator => actionCreator.type);

export function* watchImport() {
  yield takeEvery([appLaunched.type, appForegrounded.type], refreshReminderPermission);
  yield takeEvery(importListShown.type, promptAtFirstUse);
  yield takeEvery(importAccessRequested.type, requestAccess);
  // Imported alarms follow what a refreshed list shows.
  yield takeEvery(importRefreshRequested.type, function* requestSync() {
    yield put(syncRequested());
  });
  // One read runs at a time, so an older result never replaces a newer one.
  yield takeLatest(READ_TRIGGERS, action =>
    laterEventsRequested.match(action) ? appendLaterEvents() : readVisibleList(),
  );
}
