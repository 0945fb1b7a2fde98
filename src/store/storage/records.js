import { call, put, select, take } from 'redux-saga/effects';
import { getRecordKey } from '../../domain/storage/encoding';
import { parseEntries, serializeRecord } from '../../domain/storage/entries';
import { SCHEMAS } from '../../domain/storage/schema';
import { callAdapter } from '../core/adapters';
import { RequestError } from '../core/requests';
import {
  selectIsStorageReady,
  selectMigrationWrites,
  selectStorageStatus,
  selectUnreadableRecords,
} from './selectors';
import { migrationWritesCompleted, storageLoaded, storageLoadFailed } from './slice';

/** A null `value` removes `key`. */
function writeEntry(key, value) {
  return value === null
    ? callAdapter(({ keyValueStorage }) => keyValueStorage.removeItem(key))
    : callAdapter(({ keyValueStorage }) => keyValueStorage.setItem(key, value));
}

/** Runs the remaining `migrationWrites` in order, and throws at the first that fails. */
function* resumeMigration() {
  let completedCount = 0;
  try {
    for (const [key, value] of yield select(selectMigrationWrites)) {
      yield writeEntry(key, value);
      completedCount += 1;
    }
  } finally {
    if (completedCount > 0) {
      yield put(migrationWritesCompleted(completedCount));
    }
  }
}

export function* loadRecords() {
  try {
    const entries = yield callAdapter(({ keyValueStorage }) => keyValueStorage.getAllEntries());
    yield put(storageLoaded(parseEntries(entries)));
  } catch {
    yield put(storageLoadFailed());
    return;
  }
  try {
    yield call(resumeMigration);
  } catch {
    // The store has the migrated records, so alarms ring. The next write resumes the migration.
  }
}

export function* assertLoaded() {
  if (!(yield select(selectIsStorageReady))) {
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

/** An incomplete migration runs again at the next load, and would undo a write that preceded it. */
function* writeAfterMigration(key, value) {
  try {
    yield call(resumeMigration);
    yield writeEntry(key, value);
  } catch (error) {
    throw new RequestError('writeFailed', { cause: error });
  }
}

function* writeRecord(kind, record) {
  const [key, value] = serializeRecord(kind, record);
  const unreadableRecords = yield select(selectUnreadableRecords);
  if (unreadableRecords.some(unreadableRecord => unreadableRecord.key === key)) {
    throw new RequestError('storageUnavailable');
  }
  yield call(writeAfterMigration, key, value);
}

export function* removeRecord(kind, id) {
  yield call(writeAfterMigration, getRecordKey(kind, id), null);
}

/**
 * Writes each of `ids`, or removes it if `recordsById` lacks it, until one fails. Returns the
 * number that succeeded.
 */
export function* writeRecords(kind, recordsById, ids) {
  for (const [index, id] of ids.entries()) {
    try {
      yield recordsById[id]
        ? call(writeRecord, kind, recordsById[id])
        : call(removeRecord, kind, id);
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      return index;
    }
  }
  return ids.length;
}

/** On iOS a rejected write stays in AsyncStorage's manifest, which the next write persists. */
function* rollBackOnFailure(writeEffect, kind, id, previousRecord) {
  try {
    yield writeEffect;
  } catch (error) {
    if (error.code === 'writeFailed') {
      yield call(writeRecords, kind, { [id]: previousRecord }, [id]);
    }
    throw error;
  }
}

/** `previousRecord` is undefined for a new record. A failure restores it and throws. */
export function* writeRecordOrRollBack(kind, record, previousRecord) {
  const id = SCHEMAS[kind].getId(record);
  yield call(rollBackOnFailure, call(writeRecord, kind, record), kind, id, previousRecord);
}

export function* removeRecordOrRollBack(kind, record) {
  const id = SCHEMAS[kind].getId(record);
  yield call(rollBackOnFailure, call(removeRecord, kind, id), kind, id, record);
}
