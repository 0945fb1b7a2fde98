import { all, call, put, putResolve, select, takeEvery } from 'redux-saga/effects';
import { convertAlarmToTrigger } from '../../domain/triggers/payload';
import { syncRequested } from '../calendars/actions';
import { attemptAdapterCall, getTime, watchAdapter } from '../core/adapters';
import { respondWith } from '../core/requests';
import { appForegrounded } from '../device/actions';
import { createErrorNotice } from '../notices/slice';
import { reconcileRequested, triggerDelivered } from '../scheduler/actions';
import { listTriggersOrNone } from '../scheduler/triggers';
import { readRingingTriggers } from '../scheduler/withoutRecord';
import {
  alarmActionRequested,
  alertClosed,
  alertPresented,
  lockScreenAlertEmptied,
  lockScreenAlertOpened,
  silenceAllRequested,
  snoozeFailed,
} from './actions';
import { handlePress, silenceTriggers } from './presses';
import { selectIsAlertFinished, selectNextRefreshTime, selectRingingAlerts } from './selectors';

function* closeAlertIfSilent() {
  if ((yield select(selectRingingAlerts)).length === 0) {
    yield put(alertClosed());
  }
}

/** The ringing triggers are read beside `request`, so that the alert does not wait for storage. */
export function* refreshAlerts(request = reconcileRequested()) {
  const [{ hasAppliedAction }] = yield all([putResolve(request), call(readRingingTriggers)]);
  yield call(closeAlertIfSilent);
  if (hasAppliedAction) {
    yield put(syncRequested());
  }
}

function* handleSystemEvent({ type, trigger, action }) {
  switch (type) {
    case 'action':
      yield call(handlePress, action);
      yield call(closeAlertIfSilent);
      yield putResolve(syncRequested());
      break;
    case 'pressed':
      yield put(alertPresented(trigger.alarmId));
      yield call(refreshAlerts, triggerDelivered(trigger));
      break;
    case 'delivered':
      yield call(refreshAlerts, triggerDelivered(trigger));
      break;
    default:
      yield call(refreshAlerts);
  }
}

function* handleScreenAction({ kind, alarm }) {
  const action = { kind, trigger: convertAlarmToTrigger(alarm), pressedAt: yield getTime() };
  const { error } = yield call(handlePress, action);
  if (error === 'schedulingFailed') {
    yield put(snoozeFailed(alarm.title));
  }
  if (error) {
    yield put(createErrorNotice(error));
  }
  yield call(closeAlertIfSilent);
  yield put(syncRequested());
  return { error };
}

function* stopAllAlerts() {
  const alerts = yield select(selectRingingAlerts);
  const triggers = yield call(listTriggersOrNone);
  const deliveredIds = triggers.filter(({ isDelivered }) => isDelivered).map(({ id }) => id);
  yield all([
    call(silenceTriggers, deliveredIds),
    ...alerts.map(alarm => putResolve(alarmActionRequested({ kind: 'stop', alarm }))),
  ]);
}

/** The store can be stale when the alert opens, so only a fresh reconcile may close it. */
function* closeLockScreenAlert() {
  yield call(refreshAlerts);
  if (yield select(selectIsAlertFinished)) {
    yield attemptAdapterCall(({ lockScreen }) => lockScreen.closeAlert());
  }
}

export function* watchAlerts() {
  yield takeEvery([appForegrounded.type, lockScreenAlertOpened.type], () => refreshAlerts());
  yield takeEvery(alarmActionRequested.type, respondWith(handleScreenAction));
  yield takeEvery(silenceAllRequested.type, stopAllAlerts);
  yield takeEvery(lockScreenAlertEmptied.type, closeLockScreenAlert);
  yield call(watchAdapter, ({ alarmScheduler }) => alarmScheduler, handleSystemEvent);
}

/** Refreshes when the clock reaches a fire time or a timeout, for which no system event exists. */
export function* watchClock() {
  let isRefreshing = false;
  function* handleTick() {
    if (!isRefreshing && (yield getTime()) >= (yield select(selectNextRefreshTime))) {
      isRefreshing = true;
      yield call(refreshAlerts);
      isRefreshing = false;
    }
  }
  yield call(watchAdapter, ({ clock }) => clock, handleTick);
}
