// Writes the result of `planEvents`. The events go first, because their alarms can be derived again
// after an interruption. Call these sagas only from the mutation queue.
import { call, put, select } from 'redux-saga/effects';
import { indexById } from '../../utils/grouping';
import { RequestError } from '../core/requests';
import { writeAlarmsOrRollBack, writeAlarmsUntilFailure } from '../scheduler/alarmWrites';
import { writeRecordOrRollBack, writeRecords } from '../storage/records';
import { reconcileDueAlarms } from './planning';
import { selectSeriesById, selectStoredEventsById, selectUnsavedEventIds } from './selectors';
import { eventsChanged, seriesSaved, unsavedEventIdsChanged } from './slice';

const listIds = ({ upserts, removedIds }) => [...upserts.map(event => event.id), ...removedIds];

/** Makes the stored records of `ids`, and of earlier failures, equal the store's again. */
function* restoreEvents(ids) {
  const pendingIds = [...new Set([...ids, ...(yield select(selectUnsavedEventIds))])];
  if (pendingIds.length > 0) {
    const eventsById = yield select(selectStoredEventsById);
    const writtenCount = yield call(writeRecords, 'event', eventsById, pendingIds);
    yield put(unsavedEventIdsChanged(pendingIds.slice(writtenCount)));
  }
}

/** Returns the number of `listIds(changes)` that were written before a failure. */
function* writeEvents(changes) {
  yield call(restoreEvents, []);
  return yield call(writeRecords, 'event', indexById(changes.upserts), listIds(changes));
}

const hasChanges = changes => listIds(changes).length > 0;

/** All or nothing, for the user's edits: a failure restores the previous records and throws. */
export function* writePlanOrRollBack({ eventChanges, alarmChanges }) {
  const ids = listIds(eventChanges);
  const writtenCount = yield call(writeEvents, eventChanges);
  try {
    if (writtenCount < ids.length) {
      throw new RequestError('writeFailed');
    }
    yield call(writeAlarmsOrRollBack, alarmChanges);
  } catch (error) {
    yield call(restoreEvents, ids.slice(0, writtenCount + 1).reverse());
    throw error;
  }
  yield put(eventsChanged(eventChanges));
  yield call(reconcileDueAlarms);
}

/** As much as can be written, for a plan that the next sync makes again. A failed write throws. */
export function* writePlanUntilFailure({ eventChanges, alarmChanges }) {
  const ids = listIds(eventChanges);
  const writtenCount = yield call(writeEvents, eventChanges);
  const writtenIds = new Set(ids.slice(0, writtenCount));
  const writtenChanges = {
    upserts: eventChanges.upserts.filter(event => writtenIds.has(event.id)),
    removedIds: eventChanges.removedIds.filter(id => writtenIds.has(id)),
  };
  if (hasChanges(writtenChanges)) {
    yield put(eventsChanged(writtenChanges));
  }
  if (writtenCount < ids.length) {
    yield call(restoreEvents, [ids[writtenCount]]);
    throw new RequestError('writeFailed');
  }
  yield call(writeAlarmsUntilFailure, alarmChanges);
  yield call(reconcileDueAlarms);
}

export function* saveSeries(record) {
  yield call(writeRecordOrRollBack, 'series', record, (yield select(selectSeriesById))[record.id]);
  yield put(seriesSaved(record));
}
