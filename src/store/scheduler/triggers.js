// Keeps the system scheduler in step with the alarms.
import { call, getContext, put, select } from 'redux-saga/effects';
import { SCHEDULER_RETRY_DELAY_MS } from '../../constants/limits';
import { planTriggers } from '../../domain/triggers/plan';
import { selectAlarmsById } from '../alarms/selectors';
import {
  attemptAdapterCall,
  callAdapter,
  getPlanContext,
  getTime,
  logEvent,
} from '../core/adapters';
import { selectIsAlarmPermitted } from '../device/selectors';
import { RequestError } from '../core/requests';
import { selectSoundResolver } from '../sounds/selectors';
import { selectUnreadableAlarmIds } from '../storage/selectors';
import { selectHasSchedulingFailure, selectUnscheduledAlarmIds } from './selectors';
import { retryScheduled, triggersUpdated } from './slice';
import { createTrigger, getTriggerSignature } from './triggerContent';

const isLimitError = error => error.code === 'LIMIT_REACHED';

const listTriggers = () => callAdapter(({ alarmScheduler }) => alarmScheduler.listTriggers());

/** Returns an empty list if the system's list cannot be read. */
export function* listTriggersOrNone() {
  const { value = [] } = yield attemptAdapterCall(({ alarmScheduler }) =>
    alarmScheduler.listTriggers(),
  );
  return value;
}

export function* scheduleRetry() {
  yield put(retryScheduled((yield getTime()) + SCHEDULER_RETRY_DELAY_MS));
}

function* registerAlarm(alarm, previousFireAt) {
  const signatures = yield getContext('triggerSignatures');
  const sound = (yield select(selectSoundResolver))(alarm.soundId);
  const trigger = createTrigger(alarm, sound, previousFireAt);
  signatures.delete(trigger.id);
  yield callAdapter(({ alarmScheduler }) => alarmScheduler.registerTrigger(trigger));
  signatures.set(trigger.id, getTriggerSignature(alarm, sound));
  yield logEvent('triggerRegistered', {
    alarmId: alarm.id,
    triggerId: trigger.id,
    fireAt: trigger.fireAt,
  });
}

/** Registers the trigger of `alarm`, snoozed from `previousFireAt`. Returns whether that worked. */
export function* attemptRegistration(alarm, previousFireAt) {
  try {
    yield call(registerAlarm, alarm, previousFireAt);
    return true;
  } catch {
    return false;
  }
}

function* executeOperation({ type, alarm, triggerId }, triggersById) {
  if (type === 'register') {
    const previousFireAt = triggersById.get(alarm.systemAlarmId)?.previousFireAt ?? null;
    yield call(registerAlarm, alarm, previousFireAt);
  } else if (type === 'cancel') {
    // A failed cancellation can remove part of a trigger, which a rollback must register again.
    (yield getContext('triggerSignatures')).delete(triggerId);
    yield callAdapter(({ alarmScheduler }) => alarmScheduler.cancelTrigger(triggerId));
    yield logEvent('triggerCancelled', { triggerId });
  } else {
    yield callAdapter(({ alarmScheduler }) => alarmScheduler.silenceAlert(triggerId));
  }
}

function* createPlan(alarmsById, triggers, triggerLimit) {
  // The signatures live only as long as the process, and only while permission is granted, so a
  // cold launch and a new grant each register every alarm again.
  const signatures = yield getContext('triggerSignatures');
  const resolveSound = yield select(selectSoundResolver);
  const ringsUntilSilenced = yield callAdapter(
    ({ alarmScheduler }) => alarmScheduler.ringsUntilSilenced,
  );
  const plan = planTriggers({
    alarmsById,
    triggers,
    triggerLimit,
    ringsUntilSilenced,
    unreadableAlarmIds: yield select(selectUnreadableAlarmIds),
    now: yield getTime(),
    isRegistrationCurrent: alarm =>
      signatures.get(alarm.systemAlarmId) ===
      getTriggerSignature(alarm, resolveSound(alarm.soundId)),
  });
  if (yield select(selectIsAlarmPermitted)) {
    return plan;
  }
  signatures.clear();
  const operations = plan.operations.filter(operation => operation.type !== 'register');
  return { operations, omittedSnoozeIds: [], registeredUntil: null };
}

/**
 * Rolling back a move cancels its new trigger. If the system cannot cancel, both times would stay
 * registered, so this throws before the first registration. It cancels a trigger that an earlier
 * rollback left, or else an unknown id, which removes nothing and does not reach AlarmKit.
 */
function* assertCanRollBack(operations, requiredAlarmIds) {
  const requiredOperations = operations.filter(({ alarmId }) => requiredAlarmIds.includes(alarmId));
  const cancellations = requiredOperations.filter(({ type }) => type === 'cancel');
  if (cancellations.length > 0 && requiredOperations.some(({ type }) => type === 'register')) {
    const previousAlarmsById = yield select(selectAlarmsById);
    const orphan = cancellations.find(
      ({ alarmId, triggerId }) => previousAlarmsById[alarmId]?.systemAlarmId !== triggerId,
    );
    const triggerId = orphan?.triggerId ?? (yield getPlanContext()).createId();
    yield callAdapter(({ alarmScheduler }) => alarmScheduler.cancelTrigger(triggerId));
  }
}

function* executePlan({ alarmsById, triggers, requiredAlarmIds, observedLimit }) {
  const triggerLimit = yield callAdapter(({ alarmScheduler }) => alarmScheduler.triggerLimit);
  const { operations, omittedSnoozeIds, registeredUntil } = yield call(
    createPlan,
    alarmsById,
    triggers,
    observedLimit ?? triggerLimit,
  );
  yield call(assertCanRollBack, operations, requiredAlarmIds);
  const triggersById = new Map(triggers.map(trigger => [trigger.id, trigger]));
  const failedOperations = [];
  for (const operation of operations) {
    try {
      yield call(executeOperation, operation, triggersById);
    } catch (error) {
      const canReplan = isLimitError(error) && observedLimit === undefined;
      if (canReplan || requiredAlarmIds.includes(operation.alarmId)) {
        throw error;
      }
      failedOperations.push(operation);
    }
  }
  const unscheduledAlarmIds = failedOperations
    .filter(({ type }) => type === 'register')
    .map(({ alarmId }) => alarmId)
    .concat(omittedSnoozeIds);
  const hasSchedulingFailure = failedOperations.length + omittedSnoozeIds.length > 0;
  yield put(triggersUpdated({ registeredUntil, hasSchedulingFailure, unscheduledAlarmIds }));
}

/** A system without a fixed limit reports it by rejecting a trigger. */
function* executeWithinLimit(options) {
  try {
    yield call(executePlan, options);
  } catch (error) {
    if (!isLimitError(error)) {
      throw error;
    }
    const triggers = yield listTriggers();
    const observedLimit = triggers.filter(trigger => !trigger.isDelivered).length;
    yield call(executePlan, { ...options, triggers, observedLimit });
  }
}

/**
 * Makes the system's triggers match `alarmsById`. `triggers` is the system's list, if the caller
 * has just read it. A failure that concerns one of `requiredAlarmIds` throws 'schedulingFailed', or
 * 'cancellationFailed' if none of them is to ring; any other failure shows a notice and is retried.
 */
export function* updateTriggers(alarmsById, { triggers, requiredAlarmIds = [] } = {}) {
  try {
    yield call(executeWithinLimit, {
      alarmsById,
      requiredAlarmIds,
      triggers: triggers ?? (yield listTriggers()),
    });
  } catch (error) {
    if (requiredAlarmIds.length > 0) {
      const isScheduling = requiredAlarmIds.some(id => alarmsById[id]?.state === 'scheduled');
      throw new RequestError(isScheduling ? 'schedulingFailed' : 'cancellationFailed', {
        cause: error,
      });
    }
    yield put(triggersUpdated({ hasSchedulingFailure: true }));
  }
  if (yield select(selectHasSchedulingFailure)) {
    yield call(scheduleRetry);
  }
}

export function* refreshTriggers() {
  yield call(updateTriggers, yield select(selectAlarmsById));
}

/** Registers `alarmId`, cancelling a further trigger if necessary. Returns an error code or null. */
export function* retryRegistration(alarmId) {
  try {
    yield call(updateTriggers, yield select(selectAlarmsById), { requiredAlarmIds: [alarmId] });
    return (yield select(selectUnscheduledAlarmIds)).includes(alarmId) ? 'schedulingFailed' : null;
  } catch (error) {
    return error.code;
  }
}
