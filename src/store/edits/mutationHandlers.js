import { call, getContext, select } from 'redux-saga/effects';
import { planDeletion, planDismissal, planSave, planTestAlarm } from '../../domain/alarms/editPlan';
import { i18n } from '../../localization/i18n';
import { callAdapter } from '../core/adapterEffects';
import { selectTimeZone } from '../device/selectors';
import { RequestError } from '../core/requests';
import {
  alarmDeleteRequested,
  alarmDismissRequested,
  alarmSaveRequested,
  reconcileRequested,
  testAlarmRequested,
} from '../alarms/actions';
import { commitAlarmChanges } from '../scheduler/alarmWrites';
import { reconcileAlarms } from '../scheduler/reconciliation';
import { selectAlarmById, selectAllAlarms } from '../alarms/selectors';

function* saveAlarm(edit) {
  const idGenerator = yield getContext('idGenerator');
  const changes = planSave(yield select(selectAllAlarms), {
    ...edit,
    now: yield call(callAdapter, 'clock', 'getTime'),
    createId: () => idGenerator.createId(),
  });
  if (!changes) {
    throw new RequestError('capacityReached');
  }
  yield call(commitAlarmChanges, changes);
}

function* changeAlarm(planChanges, id) {
  const alarm = yield select(selectAlarmById, id);
  if (alarm) {
    const now = yield call(callAdapter, 'clock', 'getTime');
    yield call(commitAlarmChanges, planChanges(alarm, now, yield select(selectAllAlarms)));
  }
}

function* createTestAlarm() {
  const changes = planTestAlarm(yield select(selectAllAlarms), {
    id: yield call(callAdapter, 'idGenerator', 'createId'),
    systemAlarmId: yield call(callAdapter, 'idGenerator', 'createId'),
    title: i18n.t('notification.testAlarmTitle'),
    timeZone: yield select(selectTimeZone),
    now: yield call(callAdapter, 'clock', 'getTime'),
  });
  yield call(commitAlarmChanges, changes);
}

export const alarmMutationHandlers = {
  [reconcileRequested.type]: reconcileAlarms,
  [alarmSaveRequested.type]: saveAlarm,
  [alarmDeleteRequested.type]: id => changeAlarm(planDeletion, id),
  [alarmDismissRequested.type]: id => changeAlarm(planDismissal, id),
  [testAlarmRequested.type]: createTestAlarm,
};
