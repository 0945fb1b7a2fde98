// Stop, Open and Snooze, from the app's screens and from the system's alert.
import { all, call, put, putResolve, select } from 'redux-saga/effects';
import { getSnoozeTime } from '../../domain/alarms/responses';
import { findDuplicates } from '../../domain/alarms/record';
import { toIsoString } from '../../utils/zonedTime';
import { attemptAdapterCall, callAdapter } from '../core/adapterEffects';
import { reconcileRequested } from '../alarms/actions';
import { selectAlertingAlarms } from '../alarms/selectors';
import { convertTriggerToAlarm } from '../scheduler/triggerContent';
import { registerAlarm } from '../scheduler/triggers';
import { alertLinkOpenRequested } from './actions';
import {
  selectIsAlarmUnavailable,
  selectSilencedTriggerIds,
  selectUnavailableAlarms,
} from './selectors';
import { alarmActionFinished, alarmActionStarted } from './slice';

export function* silenceTriggers(triggerIds) {
  // The next reconcile silences again whatever still rings.
  yield all(triggerIds.map(id => call(attemptAdapterCall, 'alarmScheduler', 'silenceAlert', id)));
}

/** The trigger that rings for a group of duplicates need not belong to the pressed alarm. */
function* selectGroupTriggerIds(trigger) {
  const alarms = [
    ...(yield select(selectAlertingAlarms)),
    ...(yield select(selectUnavailableAlarms)),
  ];
  const duplicates = findDuplicates(alarms, convertTriggerToAlarm(trigger));
  return [...new Set([trigger.id, ...duplicates.map(alarm => alarm.systemAlarmId)])];
}

/** Opens the link of the trigger's payload if `action` is an Open whose record cannot be read. */
export function* openLinkWithoutRecord({ kind, trigger, pressedAt }) {
  if (
    kind === 'open' &&
    trigger.link &&
    (yield select(selectIsAlarmUnavailable, trigger.alarmId))
  ) {
    yield put(alertLinkOpenRequested({ triggerId: trigger.id, url: trigger.link, pressedAt }));
  }
}

function* snoozeWithoutRecord({ trigger, pressedAt }) {
  const snoozedAlarm = {
    ...convertTriggerToAlarm(trigger),
    systemAlarmId: yield call(callAdapter, 'idGenerator', 'createId'),
    fireAt: toIsoString(getSnoozeTime(pressedAt)),
  };
  try {
    yield call(registerAlarm, snoozedAlarm, trigger.fireAt);
    return { error: null };
  } catch {
    return { error: 'schedulingFailed' };
  }
}

/** Silences outside the mutation queue, so that neither storage nor a running sync delays it. */
export function* performAction(action) {
  const { trigger } = action;
  const isFirstPress = !(yield select(selectSilencedTriggerIds)).includes(trigger.id);
  const triggerIds = yield call(selectGroupTriggerIds, trigger);
  yield put(alarmActionStarted(triggerIds));
  yield call(silenceTriggers, triggerIds);
  let result = yield putResolve(reconcileRequested({ action }));
  if (isFirstPress && (yield select(selectIsAlarmUnavailable, trigger.alarmId))) {
    yield call(openLinkWithoutRecord, action);
    result = action.kind === 'snooze' ? yield call(snoozeWithoutRecord, action) : { error: null };
  }
  yield put(alarmActionFinished());
  return result;
}
