// Access to the device's calendars and reminders. Every read has a timeout; a prompt has none.
import { call, put, select } from 'redux-saga/effects';
import { SECOND_MS } from '../../constants/time';
import { callAdapter } from '../core/adapters';
import { pauseIfSlow } from '../core/timeSlicing';
import { readWithTimeout } from '../core/timeout';
import { appSettingsRequested } from '../device/actions';
import { syncRequested } from './actions';
import { selectCalendarListStatus } from './selectors';
import { calendarListFailed, calendarListRead, calendarPermissionRead } from './slice';

const PERMISSION_TIMEOUT_MS = 10 * SECOND_MS;

/** Returns the permission that `effect` results in, or undefined when it fails. */
function* attemptPermissionCall(effect) {
  try {
    return yield effect;
  } catch {
    return undefined;
  }
}

/** A failed call keeps the last known permission in the store. */
function* storePermission(effect) {
  const permission = yield call(attemptPermissionCall, effect);
  if (permission) {
    yield put(calendarPermissionRead(permission));
  }
  return permission;
}

export function readCalendarPermission() {
  return storePermission(
    readWithTimeout(({ calendarSource }) => calendarSource.getPermission(), PERMISSION_TIMEOUT_MS),
  );
}

function promptForCalendarPermission() {
  return storePermission(callAdapter(({ calendarSource }) => calendarSource.requestPermission()));
}

/** Returns 'unavailable' on a device without reminders. */
export function readReminderPermission() {
  return attemptPermissionCall(
    readWithTimeout(
      ({ reminderSource }) =>
        reminderSource.isAvailable ? reminderSource.getPermission() : 'unavailable',
      PERMISSION_TIMEOUT_MS,
    ),
  );
}

export function readEventsInRange(calendarIds, range, timeZone) {
  return pauseIfSlow(
    readWithTimeout(({ calendarSource }) =>
      calendarSource.getEvents({ calendarIds, ...range, timeZone }),
    ),
  );
}

export function* readCalendars() {
  const calendars = yield readWithTimeout(({ calendarSource }) => calendarSource.getCalendars());
  yield put(calendarListRead(calendars));
  return calendars;
}

/** Reads the list once it is in use. `permission` is undefined after a failed permission check. */
function* readListInUse(permission) {
  if ((yield select(selectCalendarListStatus)) === 'unused') {
    return;
  }
  if (permission === undefined) {
    yield put(calendarListFailed());
  } else if (permission === 'granted') {
    try {
      yield call(readCalendars);
    } catch {
      yield put(calendarListFailed());
    }
  }
}

export function* refreshCalendarList() {
  yield call(readListInUse, yield call(readCalendarPermission));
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
  const permission = yield call(readCalendarPermission);
  yield permission === 'undetermined'
    ? call(requestCalendarAccess)
    : call(readListInUse, permission);
}
