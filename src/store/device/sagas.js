import { all, call, put, takeEvery } from 'redux-saga/effects';
import { activateLanguage } from '../../localization/i18n';
import { getLanguage } from '../../localization/languages';
import { attemptAdapterCall, callAdapter, getDeviceLocale, watchAdapter } from '../core/adapters';
import { createErrorNotice } from '../notices/slice';
import {
  appBackgrounded,
  appForegrounded,
  appSettingsRequested,
  firstScreenRendered,
  readinessSettingsRequested,
} from './actions';
import { alarmPermissionRead, capabilitiesRead, localeRead, readinessChecksRead } from './slice';

export function* readLocale() {
  const locale = yield getDeviceLocale();
  activateLanguage(getLanguage(locale.languageTag));
  yield put(localeRead(locale));
}

/** A failed read keeps the last known permission. */
export function* readAlarmPermission() {
  const { value } = yield attemptAdapterCall(({ alarmScheduler }) =>
    alarmScheduler.getPermission(),
  );
  if (value) {
    yield put(alarmPermissionRead(value));
  }
}

function* readReadinessChecks() {
  const { value } = yield attemptAdapterCall(({ alarmReadiness }) => alarmReadiness.getChecks());
  if (value) {
    yield put(readinessChecksRead(value));
  }
}

export function* readDeviceStatus() {
  const capabilities = yield callAdapter(({ alarmReadiness }) => alarmReadiness.capabilities);
  yield put(capabilitiesRead(capabilities));
  yield call(readLocale);
  yield all([call(readAlarmPermission), call(readReadinessChecks)]);
}

/** @param {import('../core/adapters').AdapterCall} adapterCall */
export function* openSystemSettings(adapterCall) {
  const { error } = yield attemptAdapterCall(adapterCall);
  if (error) {
    yield put(createErrorNotice('unexpected'));
  }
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

function* hideSplashScreen() {
  yield attemptAdapterCall(({ splashScreen }) => splashScreen.hide());
}

export function* watchDevice() {
  yield takeEvery(firstScreenRendered.type, hideSplashScreen);
  yield takeEvery(appSettingsRequested.type, () =>
    openSystemSettings(({ appLifecycle }) => appLifecycle.openAppSettings()),
  );
  yield takeEvery(readinessSettingsRequested.type, ({ payload: checkId }) =>
    openSystemSettings(({ alarmReadiness }) => alarmReadiness.openSettings(checkId)),
  );
  yield call(watchAdapter, ({ appLifecycle }) => appLifecycle, handleLifecycleChange);
}
