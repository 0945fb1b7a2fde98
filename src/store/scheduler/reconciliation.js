// Brings the alarms up to date with the system and the clock, and the triggers with the alarms.
import { all, call, getContext, put, select } from 'redux-saga/effects';
import { planReconciliation } from '../../domain/alarms/reconciliation';
import { selectAlarmsById, selectAllAlarms, selectWriteError } from '../alarms/selectors';
import { attemptAdapterCall, getPlanContext, logEvent } from '../core/adapters';
import { readAlarmPermission, readLocale } from '../device/sagas';
import { selectIsAlarmPermitted } from '../device/selectors';
import { assertLoaded, loadRecords } from '../storage/records';
import { selectIsStorageReady } from '../storage/selectors';
import { writeAlarmsOrDefer } from './alarmWrites';
import { ringUndeliveredAlarms } from './lateRinging';
import { applyPendingActions, recoverSnoozes } from './responses';
import { alarmsReconciled, reconcileStarted } from './slice';
import { updateTriggers } from './triggers';

/** Logs each delivery once in a process. AlarmKit reports one only through its list of triggers. */
function* logDeliveries(triggers) {
  const loggedDeliveries = yield getContext('loggedDeliveries');
  for (const { alarmId, id: triggerId, fireAt, isDelivered } of triggers) {
    if (isDelivered && !loggedDeliveries.has(`${triggerId}@${fireAt}`)) {
      loggedDeliveries.add(`${triggerId}@${fireAt}`);
      yield logEvent('triggerDelivered', { alarmId, triggerId, fireAt });
    }
  }
}

function* applyClock(triggers) {
  const changes = planReconciliation(yield select(selectAllAlarms), triggers, {
    ...(yield getPlanContext()),
    isPermitted: yield select(selectIsAlarmPermitted),
  });
  for (const { id, state } of changes.upserts) {
    yield logEvent('alarmStateChanged', { alarmId: id, state });
  }
  yield call(writeAlarmsOrDefer, changes);
}

/** `reportedTriggers` were delivered, although the system's list may not show that yet. */
function* runReconciliation(reportedTriggers) {
  yield put(reconcileStarted());
  // The language can change while the process runs in the background.
  yield call(readLocale);
  if (!(yield select(selectIsStorageReady))) {
    yield call(loadRecords);
  }
  // `listedTriggers` is undefined when the system's list cannot be read.
  const [{ value: listedTriggers }] = yield all([
    attemptAdapterCall(({ alarmScheduler }) => alarmScheduler.listTriggers()),
    call(readAlarmPermission),
  ]);
  const triggers = [...(listedTriggers ?? []), ...reportedTriggers];

  yield call(logDeliveries, triggers);
  yield call(recoverSnoozes, triggers);
  const { isRead, hasAppliedAction } = yield call(applyPendingActions);
  yield call(assertLoaded);
  yield call(applyClock, triggers);
  // After a failed read, an alarm without an alert may be ringing or may have been stopped.
  if (listedTriggers && isRead) {
    yield call(ringUndeliveredAlarms, triggers);
  }
  yield put(alarmsReconciled());
  yield call(updateTriggers, yield select(selectAlarmsById), {
    // A snooze among the actions has changed the system's list.
    triggers: hasAppliedAction ? undefined : listedTriggers,
  });
  return { error: yield select(selectWriteError), hasAppliedAction };
}

export function* reconcileAlarms() {
  return yield call(runReconciliation, []);
}

export function* reconcileDelivery(trigger) {
  return yield call(runReconciliation, [{ ...trigger, isDelivered: true }]);
}
