import { call, getContext, put, select, take } from 'redux-saga/effects';
import { getRecordKey, parseEntries, serializeRecord } from '../../domain/storageSchema';
import { RequestError } from '../requests';
import { selectStorageStatus, selectUnreadableRecords } from './selectors';
import { storageLoaded, storageLoadFailed } from './slice';

export function* loadRecords() {
  const storage = yield getContext('keyValueStorage');
  try {
    yield put(storageLoaded(parseEntries(yield call([storage, 'getAllEntries']))));
  } catch {
    yield put(storageLoadFailed());
  }
}

/** Waits for the first load to end, and returns whether storage is loaded. */
export function* waitUntilLoaded() {
  if ((yield select(selectStorageStatus)) === 'loading') {
    yield take([storageLoaded.type, storageLoadFailed.type]);
  }
  return (yield select(selectStorageStatus)) === 'ready';
}

function* callStorage(methodName, ...parameters) {
  const storage = yield getContext('keyValueStorage');
  try {
    yield call([storage, methodName], ...parameters);
  } catch (error) {
    throw new RequestError('writeFailed', { cause: error });
  }
}

export function* writeRecord(kind, record) {
  const [key, value] = serializeRecord(kind, record);
  const unreadableRecords = yield select(selectUnreadableRecords);
  if (unreadableRecords.some(unreadableRecord => unreadableRecord.key === key)) {
    throw new RequestError('storageUnavailable');
  }
  yield call(callStorage, 'setItem', key, value);
}

export function* removeRecord(kind, id) {
  yield call(callStorage, 'removeItem', getRecordKey(kind, id));
}
