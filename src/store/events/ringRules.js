import { call, put } from 'redux-saga/effects';
import { planEvents } from '../../domain/events/plan';
import { syncRequested } from '../calendars/actions';
import { runPlanner } from './planning';
import { writePlanUntilFailure } from './writes';

/**
 * Call it after storing a setting that decides which synced events ring. The stored events follow
 * it at once, also when the calendar cannot be read, and a sync then adds the others.
 */
export function* applyRingRules() {
  const plan = yield call(runPlanner, (records, context) =>
    planEvents(records, { events: records.events }, context),
  );
  try {
    yield call(writePlanUntilFailure, plan);
  } finally {
    yield put(syncRequested());
  }
}
