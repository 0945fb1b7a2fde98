// What Stop, Open and Snooze do to an alarm. Everything here runs in the mutation queue.
import { call, put, select } from 'redux-saga/effects';
import {
  getSnoozeTime,
  isActionCurrent,
  planOpen,
  planSnooze,
  planSnoozeRecovery,
  planStop,
} from '../../domain/alarms/responses';
import { selectAlarmById, selectAllAlarms, selectWriteError } from '../alarms/selectors';
import { attemptAdapterCall, getPlanContext, logEvent } from '../core/adapters';
import { alertLinkOpenRequested } from '../links/actions';
import { selectIsStorageReady } from '../storage/selectors';
import { writeAlarmsOrDefer } from './alarmWrites';
import { attemptRegistration, refreshTriggers, retryRegistration } from './triggers';
import { respondWithoutRecord, selectIsRecordUnavailable } from './withoutRecord';

function* stopAlarm(alarm) {
  const changes = planStop(yield select(selectAllAlarms), alarm, yield getPlanContext());
  yield call(writeAlarmsOrDefer, changes);
}

function* openAlarm(alarm, { trigger, pressedAt }) {
  const changes = planOpen(yield select(selectAllAlarms), alarm, yield getPlanContext());
  yield call(writeAlarmsOrDefer, changes);
  if (alarm.link) {
    yield put(alertLinkOpenRequested({ triggerId: trigger.id, url: alarm.link, pressedAt }));
  }
}

/** The trigger is registered before the write, so that it rings if the process dies in between. */
function* snoozeAlarm(alarm, { trigger, pressedAt, nextTrigger: nativeTrigger }) {
  const context = yield getPlanContext();
  const nextTrigger = nativeTrigger ?? { id: context.createId(), fireAt: getSnoozeTime(pressedAt) };
  const changes = planSnooze(yield select(selectAllAlarms), alarm, nextTrigger, context);
  const snoozedAlarm = changes.upserts.find(({ id }) => id === alarm.id);
  const isRegistered =
    Boolean(nativeTrigger) || (yield call(attemptRegistration, snoozedAlarm, trigger.fireAt));
  yield call(writeAlarmsOrDefer, changes);
  return isRegistered ? null : yield call(retryRegistration, alarm.id);
}

// A handler returns an error code if it fails.
const HANDLERS_BY_KIND = { stop: stopAlarm, open: openAlarm, snooze: snoozeAlarm };

/** Records each snooze that is among `triggers` but whose write never happened. */
export function* recoverSnoozes(triggers) {
  const alarms = yield select(selectAllAlarms);
  const changes = planSnoozeRecovery(alarms, triggers, yield getPlanContext());
  for (const { id, fireAt } of changes.upserts) {
    yield logEvent('snoozeRecovered', { alarmId: id, fireAt });
  }
  if (changes.upserts.length > 0) {
    yield call(writeAlarmsOrDefer, changes);
  }
}

/** Returns `{ isApplied, error }`. A repeated or late `action` is ignored. */
function* applyAction(action) {
  const { kind, trigger, pressedAt } = action;
  const logDetails = { kind, alarmId: trigger.alarmId, triggerId: trigger.id, pressedAt };
  const hasRecord = !(yield select(selectIsRecordUnavailable, trigger.alarmId));
  yield logEvent('actionPressed', { ...logDetails, hasRecord });
  if (!hasRecord) {
    return { isApplied: false, error: yield call(respondWithoutRecord, action) };
  }
  yield call(recoverSnoozes, [trigger]);
  const alarm = yield select(selectAlarmById, trigger.alarmId);
  if (!isActionCurrent(action, alarm)) {
    yield logEvent('actionIgnored', { ...logDetails, state: alarm?.state ?? 'deleted' });
    return { isApplied: false, error: null };
  }
  return { isApplied: true, error: yield call(HANDLERS_BY_KIND[kind], alarm, action) };
}

/** Applies the presses that native code stored, oldest first. Returns whether any took effect. */
export function* applyPendingActions() {
  const { value: actions = [] } = yield attemptAdapterCall(({ alarmScheduler }) =>
    alarmScheduler.getPendingActions(),
  );
  let hasAppliedAction = false;
  for (const action of actions) {
    const { isApplied } = yield call(applyAction, action);
    hasAppliedAction ||= isApplied;
  }
  const isSaved = (yield select(selectIsStorageReady)) && !(yield select(selectWriteError));
  if (isSaved && actions.length > 0) {
    // An action that stays unacknowledged is read again and then ignored.
    const actionIds = actions.map(({ actionId }) => actionId);
    yield attemptAdapterCall(({ alarmScheduler }) => alarmScheduler.acknowledgeActions(actionIds));
  }
  return hasAppliedAction;
}

/** Handles `responseRequested`. The presses that native code stored are older, so they go first. */
export function* respondToAlarm(action) {
  yield call(applyPendingActions);
  const { error } = yield call(applyAction, action);
  if (yield select(selectIsStorageReady)) {
    yield call(refreshTriggers);
  }
  return { error: error ?? (yield select(selectWriteError)) };
}
