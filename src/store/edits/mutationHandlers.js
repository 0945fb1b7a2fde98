// One handler for each edit that the user can make to an alarm.
import { call, put, select } from 'redux-saga/effects';
import { createSkippedSeries, planDeletion, planUndo } from '../../domain/edits/deletion';
import {
  planDismissal,
  planDismissalOfAll,
  planUnmute,
  planUpdate,
} from '../../domain/edits/rowActions';
import { planSave } from '../../domain/edits/save';
import { planTestAlarm } from '../../domain/edits/testAlarm';
import { isFixedTiming } from '../../domain/events/timings';
import { i18n } from '../../localization/i18n';
import {
  alarmDeleteRequested,
  alarmDismissRequested,
  alarmSaveRequested,
  alarmUnmuteRequested,
  alarmUpdateRequested,
  deletionUndoRequested,
  missedAlarmsDismissRequested,
  seriesSkipRequested,
  testAlarmRequested,
} from '../alarms/actions';
import { selectUpcomingAlarms } from '../alarms/selectors';
import { syncRequested } from '../calendars/actions';
import { RequestError } from '../core/requests';
import { runPlanner } from '../events/planning';
import { applyRingRules } from '../events/ringRules';
import { selectLastDeletion } from '../events/selectors';
import { lastDeletionChanged } from '../events/slice';
import { saveSeries, writePlanOrRollBack } from '../events/writes';
import { reconcileRequested } from '../scheduler/actions';
import { settingsUpdateRequested } from '../settings/actions';
import { createDeletionNotice } from './deletionNotice';

function* writePlanWithinCapacity(plan) {
  if (plan.skippedAlarms.some(alarm => alarm.isCustomized)) {
    throw new RequestError('capacityReached');
  }
  yield call(writePlanOrRollBack, plan);
  if (plan.skippedAlarms.length > 0) {
    // Sync finds the time until which alarms are now set.
    yield put(syncRequested());
  }
}

function* planAndWriteEdit(createPlan) {
  yield call(writePlanWithinCapacity, yield call(runPlanner, createPlan));
}

/** Returns the handler of a request whose payload is an alarm id. */
const handleRowAction = planAction => alarmId =>
  planAndWriteEdit((records, context) => planAction(records, alarmId, context));

/** The source is as old as the Import list, so a sync finds what has changed since. */
function* finishImport(timings) {
  const importTimings = timings.filter(timing => !isFixedTiming(timing));
  if (importTimings.length > 0) {
    yield put(settingsUpdateRequested({ importTimings }));
  }
  yield put(syncRequested());
}

function* saveAlarm(payload) {
  const { plan, nextFireAt, ...rejection } = yield call(runPlanner, (records, context) =>
    planSave(records, payload, context),
  );
  if (!plan) {
    return rejection;
  }
  yield call(writePlanWithinCapacity, plan);
  if (payload.isNew && payload.source) {
    yield call(finishImport, payload.values.timings);
  }
  return { error: null, nextFireAt };
}

function* deleteAlarm(alarmId) {
  const result = yield call(runPlanner, (records, context) =>
    planDeletion(records, alarmId, context),
  );
  if (result) {
    yield call(writePlanOrRollBack, result.plan);
    yield put(lastDeletionChanged(result.deletion));
    yield put(createDeletionNotice(result.deletion, yield select(selectUpcomingAlarms)));
  }
}

/** Returns null for a repeated tap, which finds the deletion undone. */
function* findDeletion(alarmId) {
  const deletion = yield select(selectLastDeletion);
  return deletion?.alarmId === alarmId ? deletion : null;
}

function* undoDeletion(alarmId) {
  const deletion = yield call(findDeletion, alarmId);
  if (deletion) {
    yield call(planAndWriteEdit, (records, context) => planUndo(records, deletion, context));
    yield put(lastDeletionChanged(null));
    // The deletion silenced a ringing alarm, and a reconcile rings it again.
    yield put(reconcileRequested());
  }
}

/** The skip replaces the single deletion, so that restoring the series brings back all of it. */
function* skipSeries(alarmId) {
  const deletion = yield call(findDeletion, alarmId);
  if (deletion?.canSkipSeries) {
    const series = yield call(runPlanner, (records, context) =>
      createSkippedSeries(records, deletion, context),
    );
    yield call(saveSeries, series);
    yield call(applyRingRules);
    yield call(planAndWriteEdit, (records, context) =>
      planUndo(records, { ...deletion, alarms: [] }, context),
    );
    yield put(lastDeletionChanged(null));
  }
}

function createTestAlarm() {
  const title = i18n.t('notification.testAlarmTitle');
  return planAndWriteEdit((records, context) => planTestAlarm(records, title, context));
}

export const alarmMutationHandlers = {
  [alarmSaveRequested.type]: saveAlarm,
  [alarmDeleteRequested.type]: deleteAlarm,
  [deletionUndoRequested.type]: undoDeletion,
  [seriesSkipRequested.type]: skipSeries,
  [alarmUpdateRequested.type]: handleRowAction(planUpdate),
  [alarmUnmuteRequested.type]: handleRowAction(planUnmute),
  [alarmDismissRequested.type]: handleRowAction(planDismissal),
  [missedAlarmsDismissRequested.type]: () => planAndWriteEdit(planDismissalOfAll),
  [testAlarmRequested.type]: createTestAlarm,
};
