import { call, put, putResolve, select, takeEvery } from 'redux-saga/effects';
import { alarmPermissionRequested } from '../device/actions';
import { respondWith } from '../core/requests';
import { writeRecordOrRollBack } from '../storage/records';
import { onboardingCompleted, settingsUpdateRequested } from './actions';
import { selectSettings } from './selectors';
import { settingsChanged } from './slice';

export function* updateSettings(changes) {
  const settings = yield select(selectSettings);
  yield call(writeRecordOrRollBack, 'settings', { ...settings, ...changes }, settings);
  yield put(settingsChanged(changes));
}

function* completeOnboarding({ shouldRequestPermission }) {
  if (shouldRequestPermission) {
    yield putResolve(alarmPermissionRequested());
  }
  const result = yield putResolve(settingsUpdateRequested({ onboardingDone: true }));
  // A failed write must not keep the user on the first-run screen.
  yield put(settingsChanged({ onboardingDone: true }));
  return result;
}

export const settingsMutationHandlers = { [settingsUpdateRequested.type]: updateSettings };

export function* watchSettings() {
  yield takeEvery(onboardingCompleted.type, respondWith(completeOnboarding));
}
