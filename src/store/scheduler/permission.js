import { call, putResolve, takeEvery } from 'redux-saga/effects';
import { callAdapter } from '../core/adapters';
import { respondWith } from '../core/requests';
import { alarmPermissionRequested } from '../device/actions';
import { openSystemSettings, readDeviceStatus } from '../device/sagas';
import { reconcileRequested } from './actions';

function* requestAlarmPermission() {
  const permission = yield callAdapter(({ alarmScheduler }) => alarmScheduler.getPermission());
  if (permission === 'undetermined') {
    yield callAdapter(({ alarmScheduler }) => alarmScheduler.requestPermission());
  } else {
    yield call(openSystemSettings, ({ alarmScheduler }) => alarmScheduler.openPermissionSettings());
  }
  yield call(readDeviceStatus);
  yield putResolve(reconcileRequested());
}

export function* watchAlarmPermission() {
  yield takeEvery(alarmPermissionRequested.type, respondWith(requestAlarmPermission));
}
