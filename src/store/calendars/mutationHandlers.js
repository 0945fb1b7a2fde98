import { call, put, select } from 'redux-saga/effects';
import { createRecord } from '../../domain/storage/schema';
import { planCalendarSync } from '../../domain/sync/plan';
import { findCalendarAlarms } from '../../domain/sync/scope';
import { i18n } from '../../localization/i18n';
import { toIsoString } from '../../utils/zonedTime';
import { writeAlarmsUntilFailure } from '../scheduler/alarmWrites';
import { reconcileAlarms } from '../scheduler/reconciliation';
import { selectAllAlarms, selectNextTransitionTime } from '../alarms/selectors';
import { getPlanContext, getTime } from '../core/adapters';
import { writeRecord } from '../storage/records';
import { calendarReadApplyRequested, calendarToggleRequested, syncRequested } from './actions';
import { selectCalendarRecord, selectEnabledCalendarIds } from './selectors';
import { calendarRecordSaved } from './slice';

function* saveCalendarRecord(changes) {
  const storedRecord = yield select(selectCalendarRecord, changes.calendarId);
  const record = createRecord('calendar', { ...storedRecord, ...changes });
  yield call(writeRecord, 'calendar', record);
  yield put(calendarRecordSaved(record));
}

function* applyCalendarRead({ calendars, events, deletedEvents, timeZone }) {
  // An alarm that began to ring during the read must not be planned as unfired.
  if ((yield getTime()) >= (yield select(selectNextTransitionTime))) {
    yield call(reconcileAlarms);
  }
  // The user can turn a calendar off during the read.
  const enabledIds = yield select(selectEnabledCalendarIds);
  const syncedCalendars = calendars.filter(({ id }) => enabledIds.includes(id));

  const { now, createId } = yield getPlanContext();
  const { create, update, cancel, counts, skippedCount } = planCalendarSync({
    alarms: yield select(selectAllAlarms),
    calendarIds: syncedCalendars.map(({ id }) => id),
    events,
    deletedEvents,
    now,
    timeZone,
    createId,
    untitledTitle: i18n.t('common.untitledEvent'),
  });
  yield call(writeAlarmsUntilFailure, { upserts: [...update, ...create], removedIds: cancel });

  const lastSyncAt = toIsoString(now);
  for (const { id, title, color } of syncedCalendars) {
    yield call(saveCalendarRecord, { calendarId: id, title, color, enabled: true, lastSyncAt });
  }
  return { error: null, counts, skippedCount };
}

/**
 * The alarms go before the record changes. After an interruption the calendar is still on and the
 * next sync restores them; in the other order they would stay with nothing to follow their events.
 */
function* toggleCalendar({ calendarId, title, color, enabled }) {
  try {
    if (!enabled) {
      const alarms = findCalendarAlarms(yield select(selectAllAlarms), calendarId);
      yield call(writeAlarmsUntilFailure, {
        upserts: [],
        removedIds: alarms.map(alarm => alarm.id),
      });
    }
    yield call(saveCalendarRecord, { calendarId, title, color, enabled, lastSyncAt: null });
  } finally {
    // Turning a calendar off frees capacity for the others.
    yield put(syncRequested());
  }
}

export const calendarMutationHandlers = {
  [calendarReadApplyRequested.type]: applyCalendarRead,
  [calendarToggleRequested.type]: toggleCalendar,
};
