import { all, call, getContext, put, putResolve, takeEvery } from 'redux-saga/effects';
import { attemptAdapterCall, callAdapter, watchAdapter } from '../core/adapterEffects';
import { reconcileRequested } from '../alarms/actions';
import { createErrorNotice } from '../notices/slice';
import { respondWith } from '../core/requests';
import {
  alarmPermissionRequested,
  appBackgrounded,
  appForegrounded,
  appSettingsRequested,
  firstScreenRendered,
  readinessSettingsRequested,
} from './actions';
import { alarmPermissionRead, capabilitiesRead, localeRead, readinessChecksRead } from './slice';

function* readLocale() {
  yield put(localeRead(yield call(callAdapter, 'deviceLocale', 'read')));
}

/** A failed read keeps the last known permission. */
export function* readAlarmPermission() {
  const { value } = yield call(attemptAdapterCall, 'alarmScheduler', 'getPermission');
  if (value) {
    yield put(alarmPermissionRead(value));
  }
}

function* readReadinessChecks() {
  const { value } = yield call(attemptAdapterCall, 'alarmReadiness', 'getChecks');
  if (value) {
    yield put(readinessChecksRead(value));
  }
}

export function* readDeviceStatus() {
  const { capabilities } = yield getContext('alarmReadiness');
  yield put(capabilitiesRead(capabilities));
  yield call(readLocale);
  yield all([call(readAlarmPermission), call(readReadinessChecks)]);
}

function* openSystemSettings(adapterName, methodName, ...parameters) {
  const { error } = yield call(attemptAdapterCall, adapterName, methodName, ...parameters);
  if (error) {
    yield put(createErrorNotice('unexpected'));
  }
}

function* requestAlarmPermission() {
  if ((yield call(callAdapter, 'alarmScheduler', 'getPermission')) === 'undetermined') {
    yield call(callAdapter, 'alarmScheduler', 'requestPermission');
  } else {
    yield call(openSystemSettings, 'alarmScheduler', 'openPermissionSettings');
  }
  yield call(readDeviceStatus);
  yield putResolve(reconcileRequested());
}

function* handleLifecycleChange(isActive) {
  if (isActive) {
    // Handlers of appForegrounded depend on the current time zone.
    yield call(readLocale);
    yield all([put(appForegrounded()), call(readDeviceStatus)]);
  } else {
    yield put(appBackgrounded());
  }
}

export function* watchDevice() {
  yield takeEvery(alarmPermissionRequested.type, respondWith(requestAlarmPermission));
  yield takeEvery(firstScreenRendered.type, () => attemptAdapterCall('splashScreen', 'hide'));
  yield takeEvery(appSettingsRequested.type, () =>
    openSystemSettings('appLifecycle', 'openAppSettings'),
  );
  yield takeEvery(readinessSettingsRequested.type, ({ payload: checkId }) =>
    openSystemSettings('alarmReadiness', 'openSettings', checkId),
  );
  yield call(watchAdapter, 'appLifecycle', handleLifecycleChange);
}
