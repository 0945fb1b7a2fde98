import { all, call, put, putResolve, select, takeEvery } from 'redux-saga/effects';
import { isFinished, isUnfired } from '../../domain/alarms/record';
import { findActiveEventAlarms } from '../../domain/alarms/responses';
import { convertAlarmToTrigger } from '../../domain/triggers/payload';
import { selectAllAlarms } from '../alarms/selectors';
import { syncRequested } from '../calendars/actions';
import { attemptAdapterCall, getTime, watchAdapter } from '../core/adapters';
import { respondWith } from '../core/requests';
import { appForegrounded } from '../device/actions';
import { linkOpenRequested } from '../links/actions';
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
} from './actions';
import { handlePress, silenceTriggers } from './presses';
import { selectIsAlertFinished, selectNextRefreshTime, selectRingingAlerts } from './selectors';

function* closeAlertIfSilent() {
  if ((yield select(selectRingingAlerts)).length === 0) {
    yield put(alertClosed());
  }
}

/** The ringing triggers are read concurrently with `request`, so that the alert does not wait for storage. */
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

function convertPressToAction({ kind, alarm, link }, pressedAt) {
  const action = { kind, trigger: convertAlarmToTrigger(alarm), pressedAt, link };
  return kind === 'ringAtStart'
    ? { ...action, kind: 'snooze', snoozeUntil: Date.parse(alarm.sourceStartAt) }
    : action;
}

/** Open on an alarm that awaits no response answers its event's ringing or snoozed one, if any. */
function* handleScreenAction({ kind, alarm, link = alarm.link }) {
  if (kind !== 'open' || !(isUnfired(alarm) || isFinished(alarm))) {
    return yield call(answerAlarm, { kind, alarm, link });
  }
  const [activeAlarm] = findActiveEventAlarms(yield select(selectAllAlarms), alarm);
  if (activeAlarm) {
    return yield call(answerAlarm, { kind, alarm: activeAlarm, link });
  }
  yield put(linkOpenRequested(link));
  return { error: null };
}

function* answerAlarm(press) {
  const { error } = yield call(handlePress, convertPressToAction(press, yield getTime()));
  // A rejected snooze reports itself.
  if (error && error !== 'schedulingFailed') {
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
