// What Stop, Open and Snooze do to an alarm. Everything here runs in the mutation queue.
import { call, put, select } from 'redux-saga/effects';
import {
  getSnoozeTime,
  isActionCurrent,
  isEarlyDelivery,
  planOpen,
  planOpenFailure,
  planSnooze,
  planSnoozeRecovery,
  planStop,
  replaceTrigger,
} from '../../domain/alarms/responses';
import { selectAlarmById, selectAllAlarms, selectWriteError } from '../alarms/selectors';
import { attemptAdapterCall, getPlanContext, logEvent } from '../core/adapters';
import { alertLinkOpenRequested } from '../links/actions';
import { selectIsStorageReady } from '../storage/selectors';
import { writeAlarmsOrDefer } from './alarmWrites';
import { reportSnoozeFailure } from './snoozeFailure';
import { attemptRegistration, refreshTriggers, retryRegistration } from './triggers';
import { respondWithoutRecord, selectIsRecordUnavailable } from './withoutRecord';

function* stopAlarm(alarm) {
  const changes = planStop(yield select(selectAllAlarms), alarm, yield getPlanContext());
  yield call(writeAlarmsOrDefer, changes);
}

function* openAlarm(alarm, { trigger, pressedAt, link: url = alarm.link }) {
  const changes = planOpen(yield select(selectAllAlarms), alarm, yield getPlanContext());
  yield call(writeAlarmsOrDefer, changes);
  if (url) {
    yield put(alertLinkOpenRequested({ trigger, url, pressedAt }));
  }
}

/** The trigger is registered before the write, so that it rings if the process dies in between. */
function* snoozeAlarm(alarm, { trigger, nextTrigger, needsRegistration }) {
  const context = yield getPlanContext();
  const changes = planSnooze(yield select(selectAllAlarms), alarm, nextTrigger, context);
  const snoozedAlarm = changes.upserts.find(({ id }) => id === alarm.id);
  const isRejected =
    needsRegistration && !(yield call(attemptRegistration, snoozedAlarm, trigger.fireAt));
  yield call(writeAlarmsOrDefer, changes);
  const error = isRejected ? yield call(retryRegistration, alarm.id) : null;
  return { error, hasUpdatedTriggers: isRejected && !error };
}

// A handler may return an `error` code, and `hasUpdatedTriggers` if it has updated all triggers.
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

/** Adds `nextTrigger` to a snooze that native code has not registered. */
function* addNextTrigger(action) {
  if (action.kind !== 'snooze' || action.nextTrigger) {
    return action;
  }
  const { now, createId } = yield getPlanContext();
  const fireAt = action.snoozeUntil ?? getSnoozeTime(action.pressedAt);
  return { ...action, nextTrigger: { id: createId(), fireAt }, needsRegistration: fireAt > now };
}

function* respondWithRecord(action) {
  const { kind, trigger, pressedAt } = action;
  yield call(recoverSnoozes, [trigger]);
  const alarm = yield select(selectAlarmById, trigger.alarmId);
  if (!isActionCurrent(action, alarm)) {
    yield logEvent('actionIgnored', {
      kind,
      triggerId: trigger.id,
      state: alarm?.state ?? 'deleted',
    });
    return { isApplied: false };
  }
  if (isEarlyDelivery(alarm, pressedAt)) {
    yield logEvent('actionIgnored', { kind, triggerId: trigger.id, isEarly: true });
    const upserts = [replaceTrigger(alarm, yield getPlanContext())];
    yield call(writeAlarmsOrDefer, { upserts, removedIds: [] });
    return { isApplied: false };
  }
  return { isApplied: true, ...(yield call(HANDLERS_BY_KIND[kind], alarm, action)) };
}

/** Returns `isApplied` and the handler's result. A repeated, late or early `action` is ignored. */
function* applyAction(action) {
  const { kind, trigger, pressedAt } = action;
  const { alarmId, id: triggerId } = trigger;
  const hasRecord = !(yield select(selectIsRecordUnavailable, alarmId));
  yield logEvent('actionPressed', { kind, alarmId, triggerId, pressedAt, hasRecord });
  const result = yield call(hasRecord ? respondWithRecord : respondWithoutRecord, action);
  if (result.error) {
    yield call(reportSnoozeFailure, trigger.title);
  }
  return result;
}

const selectIsEverythingSaved = state => selectIsStorageReady(state) && !selectWriteError(state);

/** Applies the presses that native code stored, oldest first. */
export function* applyPendingActions() {
  const { value: actions = [], error } = yield attemptAdapterCall(({ alarmScheduler }) =>
    alarmScheduler.getPendingActions(),
  );
  // A later press can name the trigger of an earlier snooze, whose own action does not.
  yield call(
    recoverSnoozes,
    actions.map(({ trigger }) => trigger),
  );
  let hasAppliedAction = false;
  for (const action of actions) {
    const { isApplied } = yield call(applyAction, yield call(addNextTrigger, action));
    hasAppliedAction ||= isApplied;
  }
  if (actions.length > 0 && (yield select(selectIsEverythingSaved))) {
    // An action that stays unacknowledged is read again and then ignored.
    const actionIds = actions.map(({ actionId }) => actionId);
    yield attemptAdapterCall(({ alarmScheduler }) => alarmScheduler.acknowledgeActions(actionIds));
  }
  return { isRead: !error, hasAppliedAction };
}

/** Leaves a response that storage lacks with native code, from where the next process reads it. */
export function* storePendingAction({ kind, trigger, pressedAt, nextTrigger }) {
  yield attemptAdapterCall(({ alarmScheduler }) =>
    alarmScheduler.storeAction({ kind, trigger, pressedAt, nextTrigger }),
  );
}

/** Handles `responseRequested`. The presses that native code stored are older, so they go first. */
export function* respondToAlarm(press) {
  yield call(applyPendingActions);
  const action = yield call(addNextTrigger, press);
  const { isApplied, error, hasUpdatedTriggers } = yield call(applyAction, action);
  if (isApplied && !(yield select(selectIsEverythingSaved))) {
    yield call(storePendingAction, action);
  }
  if (!hasUpdatedTriggers && (yield select(selectIsStorageReady))) {
    yield call(refreshTriggers);
  }
  return { error: error ?? (yield select(selectWriteError)) };
}

export function* recordOpenFailure({ trigger }) {
  const alarm = yield select(selectAlarmById, trigger.alarmId);
  if (alarm) {
    const changes = planOpenFailure(yield select(selectAllAlarms), alarm, yield getPlanContext());
    yield call(writeAlarmsOrDefer, changes);
  }
}
