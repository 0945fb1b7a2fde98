import { all, call, put, putResolve, select, takeEvery } from 'redux-saga/effects';
import { ALERT_TIMEOUT_MS } from '../../constants/limits';
import { attemptAdapterCall, callAdapter, watchAdapter } from '../core/adapterEffects';
import { reconcileRequested } from '../alarms/actions';
import { convertAlarmToTrigger } from '../scheduler/triggerContent';
import { syncRequested } from '../calendars/actions';
import { appForegrounded } from '../device/actions';
import { createErrorNotice } from '../notices/slice';
import { respondWith } from '../core/requests';
import {
  alarmActionRequested,
  alertClosed,
  alertPresented,
  lockScreenAlertEmptied,
  lockScreenAlertOpened,
  silenceAllRequested,
  snoozeFailed,
} from './actions';
import { openLinkWithoutRecord, performAction, silenceTriggers } from './alarmActions';
import { selectIsAlertFinished, selectNextRefreshTime, selectRingingAlerts } from './selectors';
import { ringingTriggersRead } from './slice';

function* listDeliveredTriggers() {
  const { value: triggers = [] } = yield call(attemptAdapterCall, 'alarmScheduler', 'listTriggers');
  return triggers.filter(trigger => trigger.isDelivered);
}

function* readRingingTriggers() {
  const triggers = yield call(listDeliveredTriggers);
  const now = yield call(callAdapter, 'clock', 'getTime');
  yield put(ringingTriggersRead(triggers.filter(({ fireAt }) => now < fireAt + ALERT_TIMEOUT_MS)));
}

function* closeAlertIfSilent() {
  if ((yield select(selectRingingAlerts)).length === 0) {
    yield put(alertClosed());
  }
}

/**
 * The system's alerts are read beside the reconcile, so that the alert does not wait for storage.
 * The pending actions are read before the reconcile acknowledges them.
 */
export function* refreshAlerts(reconcilePayload) {
  const [{ value: pendingActions = [] }, { hasAppliedAction }] = yield all([
    call(attemptAdapterCall, 'alarmScheduler', 'getPendingActions'),
    putResolve(reconcileRequested(reconcilePayload)),
    call(readRingingTriggers),
  ]);
  // AlarmKit reports a press only as a pending action, often before this process has subscribed.
  yield all(pendingActions.map(action => call(openLinkWithoutRecord, action)));
  yield call(closeAlertIfSilent);
  if (hasAppliedAction) {
    yield put(syncRequested());
  }
}

function* handleSystemEvent({ type, trigger, action }) {
  switch (type) {
    case 'action':
      yield call(performAction, action);
      yield call(closeAlertIfSilent);
      yield putResolve(syncRequested());
      break;
    case 'changed':
      yield call(refreshAlerts);
      break;
    default:
      if (type === 'pressed') {
        yield put(alertPresented(trigger.alarmId));
      }
      yield call(refreshAlerts, { deliveredTrigger: { ...trigger, isDelivered: true } });
  }
}

function* handleScreenAction({ kind, alarm }) {
  const pressedAt = yield call(callAdapter, 'clock', 'getTime');
  const trigger = convertAlarmToTrigger(alarm);
  const result = yield call(performAction, { kind, trigger, pressedAt });
  if (kind === 'snooze' && result.error === 'schedulingFailed') {
    yield put(snoozeFailed(alarm.title));
  }
  if (result.error) {
    yield put(createErrorNotice(result.error));
  }
  yield call(closeAlertIfSilent);
  yield put(syncRequested());
  return { error: result.error };
}

function* stopAllAlerts() {
  const alerts = yield select(selectRingingAlerts);
  const triggers = yield call(listDeliveredTriggers);
  yield all([
    call(
      silenceTriggers,
      triggers.map(trigger => trigger.id),
    ),
    ...alerts.map(alarm => putResolve(alarmActionRequested({ kind: 'stop', alarm }))),
  ]);
}

/** The store can be stale when the alert opens, so only a fresh reconcile may close it. */
function* closeLockScreenAlert() {
  yield call(refreshAlerts);
  if (yield select(selectIsAlertFinished)) {
    yield call(attemptAdapterCall, 'lockScreen', 'closeAlert');
  }
}

export function* watchAlerts() {
  yield takeEvery([appForegrounded.type, lockScreenAlertOpened.type], () => refreshAlerts());
  yield takeEvery(alarmActionRequested.type, respondWith(handleScreenAction));
  yield takeEvery(silenceAllRequested.type, stopAllAlerts);
  yield takeEvery(lockScreenAlertEmptied.type, closeLockScreenAlert);
  yield call(watchAdapter, 'alarmScheduler', handleSystemEvent);
}

/** Refreshes when the clock reaches a fire time or a timeout, for which no system event exists. */
export function* watchClock() {
  let isRefreshing = false;
  yield call(watchAdapter, 'clock', function* handleTick() {
    const now = yield call(callAdapter, 'clock', 'getTime');
    if (!isRefreshing && now >= (yield select(selectNextRefreshTime))) {
      isRefreshing = true;
      yield call(refreshAlerts);
      isRefreshing = false;
    }
  });
}
