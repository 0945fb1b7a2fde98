// A press on Stop, Open or Snooze, from the app's screens or from the system's alert.
import { all, call, put, putResolve, select } from 'redux-saga/effects';
import { findDuplicates } from '../../domain/alarms/record';
import { convertTriggerToAlarm } from '../../domain/triggers/payload';
import { selectAlarmsAwaitingResponse } from '../alarms/selectors';
import { attemptAdapterCall } from '../core/adapters';
import { reconcileRequested, responseRequested } from '../scheduler/actions';
import { storePendingAction } from '../scheduler/responses';
import { selectSilencedTriggerIds } from '../scheduler/selectors';
import { triggersSilenced } from '../scheduler/slice';
import { selectAlertsWithoutRecord } from '../scheduler/withoutRecord';
import { selectStorageStatus } from '../storage/selectors';
import { alarmActionFinished, alarmActionStarted } from './slice';

/** The next reconcile repeats a call that fails. */
export function* silenceTriggers(triggerIds) {
  yield all(
    triggerIds.map(id =>
      attemptAdapterCall(({ alarmScheduler }) => alarmScheduler.silenceAlert(id)),
    ),
  );
}

/** Duplicate alarms share one registered trigger, which need not be the pressed `trigger`. */
function selectDuplicateTriggerIds(state, trigger) {
  const alarms = [...selectAlarmsAwaitingResponse(state), ...selectAlertsWithoutRecord(state)];
  const duplicates = findDuplicates(alarms, convertTriggerToAlarm(trigger));
  return [...new Set([trigger.id, ...duplicates.map(alarm => alarm.systemAlarmId)])];
}

/** A stored action precedes the queued ones, so a Stop after another press must not be stored. */
const selectIsFirstStop = (state, { kind, trigger }) =>
  kind === 'stop' && !selectSilencedTriggerIds(state).includes(trigger.id);

/**
 * Silences outside the mutation queue, so that neither storage nor a running sync delays it. Native
 * code stores a Stop at once, so that it holds if the process dies while the response is queued.
 */
export function* handlePress(action) {
  const triggerIds = yield select(selectDuplicateTriggerIds, action.trigger);
  const isFirstStop = yield select(selectIsFirstStop, action);
  yield put(alarmActionStarted());
  yield put(triggersSilenced(triggerIds));
  yield all([call(silenceTriggers, triggerIds), isFirstStop && call(storePendingAction, action)]);
  if ((yield select(selectStorageStatus)) === 'failed') {
    // Retries the load, so that the response can be stored.
    yield put(reconcileRequested());
  }
  const result = yield putResolve(responseRequested(action));
  yield put(alarmActionFinished());
  return result;
}
