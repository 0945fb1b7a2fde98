import { call, put, putResolve, select, takeEvery } from 'redux-saga/effects';
import { reconcileRequested } from '../alarms/actions';
import { refreshTriggers } from '../scheduler/alarmWrites';
import { respondWith } from '../core/requests';
import { damagedRecordsDiscardRequested, loadRetryRequested } from './actions';
import { removeRecord } from './records';
import { selectDamagedRecords } from './selectors';
import { unreadableRecordDiscarded } from './slice';

function* discardDamagedRecords() {
  for (const { key, kind, id } of yield select(selectDamagedRecords)) {
    yield call(removeRecord, kind, id);
    yield put(unreadableRecordDiscarded(key));
  }
  yield call(refreshTriggers);
}

function* retryLoad() {
  return yield putResolve(reconcileRequested());
}

export const storageMutationHandlers = {
  [damagedRecordsDiscardRequested.type]: discardDamagedRecords,
};

export function* watchStorage() {
  yield takeEvery(loadRetryRequested.type, respondWith(retryLoad));
}
