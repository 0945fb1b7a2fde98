// Three ways to apply `changes` (`{ upserts, removedIds }`) to storage, the system and the store.
// They differ in what a failure does. Call them only from the mutation queue.
import { call, put, select } from 'redux-saga/effects';
import { isMuted } from '../../domain/alarms/record';
import { RequestError } from '../core/requests';
import { writeRecords } from '../storage/records';
import { selectAlarmsById, selectUnsavedIds } from '../alarms/selectors';
import { alarmsChanged, unsavedIdsChanged } from '../alarms/slice';
import { refreshTriggers, updateTriggers } from './triggers';

/** What frees a slot comes first, so that an interrupted write never exceeds the capacity. */
function getChangedIds({ upserts, removedIds }) {
  const alarms = [...upserts.filter(isMuted), ...upserts.filter(alarm => !isMuted(alarm))];
  return [...removedIds, ...alarms.map(alarm => alarm.id)];
}

function* getAlarmsAfter({ upserts, removedIds }) {
  const alarmsById = { ...(yield select(selectAlarmsById)) };
  removedIds.forEach(id => delete alarmsById[id]);
  upserts.forEach(alarm => {
    alarmsById[alarm.id] = alarm;
  });
  return alarmsById;
}

/** Writes `ids` and the ids of earlier failures, and remembers those that fail. */
function* writeIdsOrDefer(alarmsById, ids) {
  const pendingIds = [...new Set([...ids, ...(yield select(selectUnsavedIds))])];
  if (pendingIds.length === 0) {
    return;
  }
  const writtenCount = yield call(writeRecords, 'alarm', alarmsById, pendingIds);
  yield put(unsavedIdsChanged(pendingIds.slice(writtenCount)));
}

/**
 * Makes the stored records of `ids` equal the store's again. An id whose write failed needs this
 * too: on iOS the value stays in AsyncStorage's manifest, which the next write persists.
 */
function* restoreAlarms(ids) {
  yield call(writeIdsOrDefer, yield select(selectAlarmsById), ids);
}

/** All or nothing, for the user's edits: a failure restores the previous records and throws. */
export function* writeAlarmsOrRollBack(changes) {
  const ids = getChangedIds(changes);
  const alarmsById = yield call(getAlarmsAfter, changes);
  const writtenCount = yield call(writeRecords, 'alarm', alarmsById, ids);
  try {
    if (writtenCount < ids.length) {
      throw new RequestError('writeFailed');
    }
    yield call(updateTriggers, alarmsById, { requiredAlarmIds: ids });
  } catch (error) {
    yield call(restoreAlarms, ids.slice(0, writtenCount + 1).reverse());
    yield call(refreshTriggers);
    throw error;
  }
  yield put(alarmsChanged(changes));
}

/** As much as can be written, for repeatable batches such as a sync. A failed write throws. */
export function* writeAlarmsUntilFailure(changes) {
  const ids = getChangedIds(changes);
  const writtenCount = yield call(writeRecords, 'alarm', yield call(getAlarmsAfter, changes), ids);
  const writtenIds = new Set(ids.slice(0, writtenCount));
  if (writtenCount > 0) {
    const writtenChanges = {
      upserts: changes.upserts.filter(alarm => writtenIds.has(alarm.id)),
      removedIds: changes.removedIds.filter(id => writtenIds.has(id)),
    };
    yield call(updateTriggers, yield call(getAlarmsAfter, writtenChanges));
    yield put(alarmsChanged(writtenChanges));
  }
  if (writtenCount < ids.length) {
    yield call(restoreAlarms, [ids[writtenCount]]);
    throw new RequestError('writeFailed');
  }
}

/**
 * For what has already happened on the device, such as an alarm firing or being silenced. The
 * store changes even if the write fails, because a full disk must not hide a ringing alarm.
 * The next call retries the write. The caller updates the triggers.
 */
export function* writeAlarmsOrDefer(changes) {
  const ids = getChangedIds(changes);
  yield call(writeIdsOrDefer, yield call(getAlarmsAfter, changes), ids);
  if (ids.length > 0) {
    yield put(alarmsChanged(changes));
  }
}
