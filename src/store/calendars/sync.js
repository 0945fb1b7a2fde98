// The part of a sync that runs outside the mutation queue, so that a slow read delays no alarm.
import { actionChannel, all, call, flush, put, putResolve, select, take } from 'redux-saga/effects';
import { MINUTE_MS } from '../../constants/time';
import { findMissingEvents, getReadRange } from '../../domain/sync/scope';
import { callAdapter, getTime, logEvent } from '../core/adapters';
import { selectAllAlarms } from '../alarms/selectors';
import { RequestError } from '../core/requests';
import { waitUntilLoaded } from '../storage/records';
import { runWithTimeout } from '../core/timeout';
import { readCalendars, readCalendarPermission } from './access';
import { calendarReadApplyRequested, syncRequested, syncRunRequested } from './actions';
import { selectEnabledCalendarCount, selectEnabledCalendarIds } from './selectors';
import { syncFinished } from './slice';

// Syncs run one at a time, so a read that never ends would block every later one.
const READ_TIMEOUT_MS = MINUTE_MS;

function* readVisibleCalendars(calendarIds) {
  const calendars = yield call(readCalendars);
  return calendars.filter(({ id, isVisible }) => isVisible && calendarIds.includes(id));
}

function* readEvents() {
  const now = yield getTime();
  // The store's time zone is refreshed only in the foreground.
  const { timeZone } = yield callAdapter(({ deviceLocale }) => deviceLocale.read());
  const enabledIds = yield select(selectEnabledCalendarIds);
  const calendarIds = (yield call(readVisibleCalendars, enabledIds)).map(({ id }) => id);
  const query = { calendarIds, ...getReadRange(now), timeZone };
  const events = yield callAdapter(({ calendarSource }) => calendarSource.getEvents(query));

  const alarms = yield select(selectAllAlarms);
  const missingEvents = findMissingEvents({ alarms, events, calendarIds, now });
  const foundEvents = yield all(
    missingEvents.map(event =>
      callAdapter(({ calendarSource }) => calendarSource.getEventById({ ...event, timeZone })),
    ),
  );
  return {
    // A calendar that was hidden or removed during the read looks empty, so the list is read again.
    calendars: yield call(readVisibleCalendars, calendarIds),
    events: [...events, ...foundEvents.filter(Boolean)],
    deletedEvents: missingEvents.filter((event, index) => !foundEvents[index]),
    timeZone,
  };
}

function* readEventsWithTimeout() {
  try {
    return yield runWithTimeout(READ_TIMEOUT_MS, call(readEvents));
  } catch (error) {
    throw new RequestError('readFailed', { cause: error });
  }
}

export function* runSync() {
  yield call(waitUntilLoaded);
  if ((yield select(selectEnabledCalendarCount)) === 0) {
    return { error: null };
  }
  if ((yield call(readCalendarPermission)) !== 'granted') {
    throw new RequestError('readFailed');
  }
  return yield putResolve(calendarReadApplyRequested(yield call(readEventsWithTimeout)));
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
    requests.forEach(request => request.meta.respond(result));
  }
}
