import { call, put, select, take } from 'redux-saga/effects';
import { getRecordKey, parseEntries, serializeRecord } from '../../domain/storage/schema';
import { callAdapter } from '../core/adapters';
import { RequestError } from '../core/requests';
import { selectStorageStatus, selectUnreadableRecords } from './selectors';
import { storageLoaded, storageLoadFailed } from './slice';

export function* loadRecords() {
  try {
    yield put(
      storageLoaded(
        parseEntries(yield callAdapter(({ keyValueStorage }) => keyValueStorage.getAllEntries())),
      ),
    );
  } catch {
    yield put(storageLoadFailed());
  }
}

export function* assertLoaded() {
  if ((yield select(selectStorageStatus)) !== 'ready') {
    throw new RequestError('storageUnavailable');
  }
}

/** Waits for the first load to end. Throws 'storageUnavailable' if it failed. */
export function* waitUntilLoaded() {
  if ((yield select(selectStorageStatus)) === 'loading') {
    yield take([storageLoaded.type, storageLoadFailed.type]);
  }
  yield call(assertLoaded);
}

/** @param {import('../core/adapters').AdapterCall} adapterCall */
function* callStorage(adapterCall) {
  try {
    yield callAdapter(adapterCall);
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
  yield call(callStorage, ({ keyValueStorage }) => keyValueStorage.setItem(key, value));
}

export function* removeRecord(kind, id) {
  yield call(callStorage, ({ keyValueStorage }) =>
    keyValueStorage.removeItem(getRecordKey(kind, id)),
  );
}
