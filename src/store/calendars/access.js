// The calendar permission, and the list of the device's calendars.
import { call, put, select } from 'redux-saga/effects';
import { attemptAdapterCall, callAdapter } from '../core/adapters';
import { appSettingsRequested } from '../device/actions';
import { syncRequested } from './actions';
import { selectCalendarListStatus } from './selectors';
import { calendarListFailed, calendarListRead, calendarPermissionRead } from './slice';

/** Returns undefined after a failed call, which keeps the last known permission in the store. */
function* storePermission(permissionEffect) {
  const { value: permission } = yield permissionEffect;
  if (permission) {
    yield put(calendarPermissionRead(permission));
  }
  return permission;
}

export function readCalendarPermission() {
  return storePermission(
    attemptAdapterCall(({ calendarSource }) => calendarSource.getPermission()),
  );
}

function promptForCalendarPermission() {
  return storePermission(
    attemptAdapterCall(({ calendarSource }) => calendarSource.requestPermission()),
  );
}

export function* readCalendars() {
  const calendars = yield callAdapter(({ calendarSource }) => calendarSource.getCalendars());
  yield put(calendarListRead(calendars));
  return calendars;
}

/** Reads the permission, and the list once it is in use. */
export function* refreshCalendarList() {
  const permission = yield call(readCalendarPermission);
  const isAccessMissing = permission !== undefined && permission !== 'granted';
  if (isAccessMissing || (yield select(selectCalendarListStatus)) === 'unused') {
    return;
  }
  try {
    yield call(readCalendars);
  } catch {
    yield put(calendarListFailed());
  }
}

export function* requestCalendarAccess() {
  if ((yield call(readCalendarPermission)) === 'blocked') {
    yield put(appSettingsRequested());
  } else if ((yield call(promptForCalendarPermission)) === 'granted') {
    yield put(syncRequested());
    yield call(refreshCalendarList);
  }
}

/** Opening the screen is the first use of sync, and the only time that it prompts unasked. */
export function* prepareSyncScreen() {
  const isFirstUse = (yield call(readCalendarPermission)) === 'undetermined';
  yield call(isFirstUse ? requestCalendarAccess : refreshCalendarList);
}
