// Stop, Open and Snooze, from the app's screens and from the system's alert.
import { all, call, put, putResolve, select } from 'redux-saga/effects';
import { getSnoozeTime } from '../../domain/alarmActions';
import { findDuplicates } from '../../domain/alarmRecord';
import { toIsoString } from '../../utils/zonedTime';
import { attemptAdapterCall, callAdapter } from '../adapterEffects';
import { reconcileRequested } from '../alarms/actions';
import { selectAlertingAlarms } from '../alarms/selectors';
import { convertTriggerToAlarm } from '../alarms/triggerContent';
import { registerAlarm } from '../alarms/triggers';
import { alertLinkOpenRequested } from './actions';
import { selectIsAlarmUnavailable, selectSilencedTriggerIds } from './selectors';
import { alarmActionFinished, alarmActionStarted } from './slice';

export function* silenceTriggers(triggerIds) {
  // The next reconcile silences again whatever still rings.
  yield all(triggerIds.map(id => call(attemptAdapterCall, 'alarmScheduler', 'silenceAlert', id)));
}

/** Of several duplicates only one has a trigger, and it need not be the pressed one. */
function* selectGroupTriggerIds(trigger) {
  const alarms = yield select(selectAlertingAlarms);
  const duplicates = findDuplicates(alarms, convertTriggerToAlarm(trigger));
  return [...new Set([trigger.id, ...duplicates.map(alarm => alarm.systemAlarmId)])];
}

/** Open and Snooze work from the trigger's payload when the alarm's record cannot be read. */
function* performWithoutRecord({ kind, trigger, pressedAt, nextTrigger }) {
  if (kind === 'open' && trigger.link) {
    yield put(alertLinkOpenRequested({ url: trigger.link, pressedAt }));
  }
  if (kind === 'snooze' && !nextTrigger) {
    const snoozedAlarm = {
      ...convertTriggerToAlarm(trigger),
      systemAlarmId: yield call(callAdapter, 'idGenerator', 'createId'),
      fireAt: toIsoString(getSnoozeTime(pressedAt)),
    };
    try {
      yield call(registerAlarm, snoozedAlarm, trigger.fireAt);
    } catch {
      return { error: 'schedulingFailed' };
    }
  }
  return { error: null };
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
    result = yield call(performWithoutRecord, action);
  }
  yield put(alarmActionFinished());
  return result;
}
