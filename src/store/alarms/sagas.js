import { call, getContext, select } from 'redux-saga/effects';
import { TEST_ALARM_DELAY_MS } from '../../constants/limits';
import { planDeletion, planDismissal, planSave } from '../../domain/alarmEditPlan';
import { createAlarm } from '../../domain/alarmRecord';
import { i18n } from '../../localization/i18n';
import { toIsoString } from '../../utils/zonedTime';
import { callAdapter } from '../adapterEffects';
import { selectTimeZone } from '../device/selectors';
import { RequestError } from '../requests';
import {
  alarmDeleteRequested,
  alarmDismissRequested,
  alarmSaveRequested,
  reconcileRequested,
  testAlarmRequested,
} from './actions';
import { commitAlarmChanges } from './alarmChanges';
import { reconcileAlarms } from './reconciliation';
import { selectAlarmById, selectAllAlarms } from './selectors';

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

/** The test alarm ignores the capacity: it lasts seconds and must not displace a real alarm. */
function* createTestAlarm() {
  const now = yield call(callAdapter, 'clock', 'getTime');
  const alarm = createAlarm({
    id: yield call(callAdapter, 'idGenerator', 'createId'),
    systemAlarmId: yield call(callAdapter, 'idGenerator', 'createId'),
    title: i18n.t('notification.testAlarmTitle'),
    fireAt: toIsoString(now + TEST_ALARM_DELAY_MS),
    timeZone: yield select(selectTimeZone),
    now,
  });
  yield call(commitAlarmChanges, { upserts: [alarm], removedIds: [] });
}

export const alarmMutationHandlers = {
  [reconcileRequested.type]: reconcileAlarms,
  [alarmSaveRequested.type]: saveAlarm,
  [alarmDeleteRequested.type]: id => changeAlarm(planDeletion, id),
  [alarmDismissRequested.type]: id => changeAlarm(planDismissal, id),
  [testAlarmRequested.type]: createTestAlarm,
};
