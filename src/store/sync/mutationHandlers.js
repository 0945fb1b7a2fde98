// The part of a sync that runs in the mutation queue, and the settings that decide what it rings for.
import { call, put, select } from 'redux-saga/effects';
import { createRecord } from '../../domain/storage/schema';
import { planSync } from '../../domain/sync/plan';
import { toIsoString } from '../../utils/zonedTime';
import {
  calendarToggleRequested,
  comparisonApplyRequested,
  pauseChangeRequested,
  ringChoiceChangeRequested,
  seriesRestoreRequested,
} from '../calendars/actions';
import { selectCalendarsById, selectEnabledCalendarIds } from '../calendars/selectors';
import { calendarRecordSaved } from '../calendars/slice';
import { getTime } from '../core/adapters';
import { runPlanner } from '../events/planning';
import { applyRingRules } from '../events/ringRules';
import { selectSeriesById } from '../events/selectors';
import { seriesRemoved } from '../events/slice';
import { saveSeries, writePlanUntilFailure } from '../events/writes';
import { updateSettings } from '../settings/sagas';
import { removeRecordOrRollBack, writeRecordOrRollBack } from '../storage/records';
import { notifyOfChanges } from './changeNotices';

function* updateCalendarRecord(changes) {
  const storedRecord = (yield select(selectCalendarsById))[changes.calendarId];
  const record = createRecord('calendar', { ...storedRecord, ...changes });
  yield call(writeRecordOrRollBack, 'calendar', record, storedRecord);
  yield put(calendarRecordSaved(record));
}

function* recordSyncTime(calendars) {
  // The user can turn a calendar off during the read.
  const enabledIds = yield select(selectEnabledCalendarIds);
  const lastSyncAt = toIsoString(yield getTime());
  for (const { id, title, color } of calendars.filter(calendar =>
    enabledIds.includes(calendar.id),
  )) {
    yield call(updateCalendarRecord, { calendarId: id, title, color, lastSyncAt });
  }
}

function* applyComparison({ comparison, calendars }) {
  const plan = yield call(runPlanner, (records, context) => planSync(records, comparison, context));
  for (const record of plan.changedSeries) {
    yield call(saveSeries, record);
  }
  yield call(writePlanUntilFailure, plan);
  yield call(notifyOfChanges, plan.notableChanges);
  yield call(recordSyncTime, calendars);

  const { pausedCount, calendarIdsWithoutAlerts } = comparison;
  const setUntil = plan.skippedAlarms.length > 0 ? Date.parse(plan.skippedAlarms[0].fireAt) : null;
  return {
    error: null,
    counts: plan.counts,
    summary: { setUntil, pausedCount, calendarIdsWithoutAlerts },
  };
}

function* toggleCalendar({ calendarId, title, color, enabled }) {
  yield call(updateCalendarRecord, { calendarId, title, color, enabled, lastSyncAt: null });
  yield call(applyRingRules);
}

function* changeRingChoice({ calendarId, ringFor, ringOffset }) {
  yield call(updateCalendarRecord, { calendarId, ringFor, ringOffset });
  yield call(applyRingRules);
}

function* changePause(pausedUntil) {
  yield call(updateSettings, { pausedUntil });
  yield call(applyRingRules);
}

function* restoreSeries(id) {
  const record = (yield select(selectSeriesById))[id];
  if (record) {
    yield call(removeRecordOrRollBack, 'series', record);
    yield put(seriesRemoved(id));
    yield call(applyRingRules);
  }
}

export const syncMutationHandlers = {
  [comparisonApplyRequested.type]: applyComparison,
  [calendarToggleRequested.type]: toggleCalendar,
  [ringChoiceChangeRequested.type]: changeRingChoice,
  [pauseChangeRequested.type]: changePause,
  [seriesRestoreRequested.type]: restoreSeries,
};
