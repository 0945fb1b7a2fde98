import { call, put, select } from 'redux-saga/effects';
import { refreshTriggers } from '../scheduler/triggers';
import { damagedRecordsDiscardRequested } from '../storage/actions';
import { removeRecord } from '../storage/records';
import { selectDamagedRecords } from '../storage/selectors';
import { unreadableRecordDiscarded } from '../storage/slice';

function* discardDamagedRecords() {
  for (const { key, kind, id } of yield select(selectDamagedRecords)) {
    yield call(removeRecord, kind, id);
    yield put(unreadableRecordDiscarded(key));
  }
  yield call(refreshTriggers);
}

export const damagedRecordMutationHandlers = {
  [damagedRecordsDiscardRequested.type]: discardDamagedRecords,
};
