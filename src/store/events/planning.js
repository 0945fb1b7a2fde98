// What the sagas of edits and of sync share before they plan.
import { call, select } from 'redux-saga/effects';
import { createEventContext } from '../../domain/events/ringRules';
import { selectNextTransitionTime } from '../alarms/selectors';
import { selectCalendarsById, selectPausedUntil } from '../calendars/selectors';
import { getDeviceLocale, getPlanContext, getTime } from '../core/adapters';
import { reconcileAlarms } from '../scheduler/reconciliation';
import { selectRecords, selectSkippedSeries } from './selectors';

/** Returns the EventContext for the current time and settings. */
export function* getEventContext() {
  // The store's time zone is refreshed only in the foreground.
  const { timeZone } = yield getDeviceLocale();
  return createEventContext({
    ...(yield getPlanContext()),
    timeZone,
    calendarsById: yield select(selectCalendarsById),
    series: yield select(selectSkippedSeries),
    pausedUntil: yield select(selectPausedUntil),
  });
}

/** Call it only from the mutation queue. */
export function* reconcileDueAlarms() {
  if ((yield getTime()) >= (yield select(selectNextTransitionTime))) {
    yield call(reconcileAlarms);
  }
}

/** Returns `createPlan(records, context)`. Call it only from the mutation queue. */
export function* runPlanner(createPlan) {
  // An alarm that has begun to ring must not be planned as unfired.
  yield call(reconcileDueAlarms);
  const context = yield call(getEventContext);
  return createPlan(yield select(selectRecords), context);
}
