// One sync: read the device, compare it with the stored events, and queue the result.
import {
  actionChannel,
  call,
  flush,
  getContext,
  put,
  putResolve,
  select,
  take,
} from 'redux-saga/effects';
import { createTextScanner } from '../../domain/events/source';
import { compareWithRead } from '../../domain/sync/comparison';
import { i18n } from '../../localization/i18n';
import { comparisonApplyRequested, syncRequested, syncRunRequested } from '../calendars/actions';
import { selectEnabledCalendarCount, selectIsFollowingCalendars } from '../calendars/selectors';
import { syncFinished } from '../calendars/slice';
import { logEvent } from '../core/adapters';
import { RequestError } from '../core/requests';
import { runInSlices } from '../core/timeSlicing';
import { getEventContext } from '../events/planning';
import { selectAllEvents } from '../events/selectors';
import { waitUntilLoaded } from '../storage/records';
import { readSources } from './reads';
import { updateRunOutNotice } from './runOutNotice';

function* compareWithStoredEvents(events, read, context) {
  for (const { calendarId, id } of read.deviceEvents.filter(event => event.isUnreadable)) {
    yield logEvent('eventUnreadable', { eventId: id, calendarId });
  }
  const scanCache = yield getContext('scanCache');
  const { scanText, results } = createTextScanner(scanCache.results);
  const untitledTitle = i18n.t('common.untitledEvent');
  const comparison = yield runInSlices(
    compareWithRead(events, read, { ...context, untitledTitle, scanText }),
  );
  scanCache.results = results;
  return comparison;
}

/** After a failed read the comparison is empty, and the alarms still follow the stored events. */
export function* runSync() {
  yield call(waitUntilLoaded);
  // An event that the user saves during the read may be newer than the read, so it is not compared.
  const events = yield select(selectAllEvents);
  const context = yield call(getEventContext);
  const read = yield call(readSources, events, context);
  const comparison = yield call(compareWithStoredEvents, events, read, context);
  const result = yield putResolve(
    comparisonApplyRequested({ comparison, calendars: read.calendars }),
  );
  if (read.error && (yield select(selectIsFollowingCalendars))) {
    throw new RequestError('readFailed', { cause: read.error });
  }
  return (yield select(selectEnabledCalendarCount)) > 0 ? result : { error: result.error };
}

/**
 * Runs one sync at a time, so that an older read cannot overwrite a newer one. The requests that
 * arrive during a sync share the next one, because the running one may have read too early.
 */
export function* watchSyncRequests() {
  const pendingRequests = yield actionChannel(syncRequested.type);
  while (true) {
    const requests = [yield take(pendingRequests), ...(yield flush(pendingRequests))];
    const result = yield putResolve(syncRunRequested());
    yield logEvent('syncFinished', { errorCode: result.error, ...result.counts });
    yield put(syncFinished(result));
    if (!result.error) {
      yield call(updateRunOutNotice);
    }
    requests.forEach(request => request.meta.respond(result));
  }
}
