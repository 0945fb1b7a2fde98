import { all, call, getContext, put, select } from 'redux-saga/effects';
import { planReconciliation } from '../../domain/alarms/reconciliation';
import { attemptAdapterCall } from '../core/adapterEffects';
import { alertLinkOpenRequested } from '../alert/actions';
import { readAlarmPermission } from '../device/sagas';
import { selectIsAlarmPermitted } from '../device/selectors';
import { recordAlarmChanges } from './alarmWrites';
import { selectAlarmsById, selectAllAlarms } from '../alarms/selectors';
import { alarmsReconciled } from '../alarms/slice';
import { registerAlarm, updateTriggers } from './triggers';

/** `triggers` is undefined when the system's list cannot be read. */
function* readSystemState() {
  const [triggerResult, actionResult] = yield all([
    call(attemptAdapterCall, 'alarmScheduler', 'listTriggers'),
    call(attemptAdapterCall, 'alarmScheduler', 'getPendingActions'),
    call(readAlarmPermission),
  ]);
  return { triggers: triggerResult.value, pendingActions: actionResult.value ?? [] };
}

/**
 * Registers each snooze before its write, so that it rings even if the process dies in between.
 * Returns the registered triggers, and the ids of the alarms that `updateTriggers` must retry.
 */
function* registerSnoozes({ appliedActions, upserts }) {
  const snoozeTriggers = [];
  const failedAlarmIds = [];
  for (const { kind, nextTrigger, trigger, alarm } of appliedActions) {
    const isLatestChange = upserts.includes(alarm);
    if (kind === 'snooze' && !nextTrigger && isLatestChange) {
      try {
        snoozeTriggers.push(yield call(registerAlarm, alarm, trigger.fireAt));
      } catch {
        failedAlarmIds.push(alarm.id);
      }
    }
  }
  return { snoozeTriggers, failedAlarmIds };
}

function* openLinks(appliedActions) {
  for (const { kind, trigger, alarm, pressedAt } of appliedActions) {
    if (kind === 'open' && alarm.link) {
      yield put(alertLinkOpenRequested({ triggerId: trigger.id, url: alarm.link, pressedAt }));
    }
  }
}

export function* reconcileAlarms({ action, deliveredTrigger } = {}) {
  const clock = yield getContext('clock');
  const idGenerator = yield getContext('idGenerator');
  const { triggers, pendingActions } = yield call(readSystemState);
  const plan = planReconciliation(
    {
      alarms: yield select(selectAllAlarms),
      triggers: [...(triggers ?? []), ...(deliveredTrigger ? [deliveredTrigger] : [])],
      actions: [...pendingActions, ...(action ? [action] : [])],
    },
    {
      now: clock.getTime(),
      isPermitted: yield select(selectIsAlarmPermitted),
      createId: () => idGenerator.createId(),
    },
  );

  const { snoozeTriggers, failedAlarmIds } = yield call(registerSnoozes, plan);
  const { upserts, removedIds } = plan;
  const isSaved = yield call(recordAlarmChanges, { upserts, removedIds });
  yield put(alarmsReconciled());
  yield call(openLinks, plan.appliedActions);
  if (isSaved && pendingActions.length > 0) {
    // An action that stays unacknowledged is read again and then changes nothing.
    const actionIds = pendingActions.map(({ actionId }) => actionId);
    yield call(attemptAdapterCall, 'alarmScheduler', 'acknowledgeActions', actionIds);
  }
  yield call(updateTriggers, yield select(selectAlarmsById), {
    triggers: triggers && [...triggers, ...snoozeTriggers],
    requiredAlarmIds: failedAlarmIds,
  });
  return {
    error: isSaved ? null : 'writeFailed',
    hasAppliedAction: plan.appliedActions.length > 0,
  };
}
