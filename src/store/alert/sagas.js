import { buffers } from 'redux-saga';
import {
  actionChannel,
  all,
  call,
  fork,
  put,
  putResolve,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';
import { ALERT_TIMEOUT_MS } from '../../constants/limits';
import { attemptAdapterCall, callAdapter, watchAdapter } from '../adapterEffects';
import { reconcileRequested } from '../alarms/actions';
import { convertAlarmToTrigger } from '../alarms/triggerContent';
import { syncRequested } from '../calendars/actions';
import { appForegrounded } from '../device/actions';
import { createErrorNotice } from '../notices/slice';
import { respondWith } from '../requests';
import {
  alarmActionRequested,
  alertClosed,
  alertPresented,
  lockScreenAlertEmptied,
  lockScreenAlertOpened,
  silenceAllRequested,
  systemAlarmsChanged,
} from './actions';
import { performAction, silenceTriggers } from './alarmActions';
import { selectIsAlertFinished, selectRingingAlerts } from './selectors';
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

/** The system's alerts are read beside the reconcile, so that the alert does not wait for storage. */
export function* refreshAlerts(reconcilePayload) {
  const [result] = yield all([
    putResolve(reconcileRequested(reconcilePayload)),
    call(readRingingTriggers),
  ]);
  yield call(closeAlertIfSilent);
  return result;
}

function* handleSystemEvent({ type, trigger, action }) {
  switch (type) {
    case 'action':
      yield call(performAction, action);
      yield call(closeAlertIfSilent);
      yield putResolve(syncRequested());
      break;
    case 'changed':
      yield put(systemAlarmsChanged());
      break;
    default:
      if (type === 'pressed') {
        yield put(alertPresented());
      }
      yield call(refreshAlerts, { deliveredTrigger: { ...trigger, isDelivered: true } });
  }
}

/** AlarmKit reports rings and presses only as changes. A burst of changes shares one reconcile. */
function* watchSystemChanges() {
  const changes = yield actionChannel(systemAlarmsChanged.type, buffers.sliding(1));
  while (true) {
    yield take(changes);
    const { hasAppliedAction } = yield call(refreshAlerts);
    if (hasAppliedAction) {
      yield put(syncRequested());
    }
  }
}

function* handleScreenAction({ kind, alarm }) {
  const pressedAt = yield call(callAdapter, 'clock', 'getTime');
  const trigger = convertAlarmToTrigger(alarm);
  const result = yield call(performAction, { kind, trigger, pressedAt });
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
  yield fork(watchSystemChanges);
  yield call(watchAdapter, 'alarmScheduler', handleSystemEvent);
}
