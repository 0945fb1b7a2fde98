import { call, select } from 'redux-saga/effects';
import { planDeletion, planDismissal, planSave, planTestAlarm } from '../../domain/alarms/editPlan';
import { i18n } from '../../localization/i18n';
import { getPlanContext, getTime } from '../core/adapters';
import { selectTimeZone } from '../device/selectors';
import { RequestError } from '../core/requests';
import {
  alarmDeleteRequested,
  alarmDismissRequested,
  alarmSaveRequested,
  testAlarmRequested,
} from '../alarms/actions';
import { writeAlarmsOrRollBack } from '../scheduler/alarmWrites';
import { selectAlarmById, selectAllAlarms } from '../alarms/selectors';

function* saveAlarm(edit) {
  const changes = planSave(yield select(selectAllAlarms), { ...edit, ...(yield getPlanContext()) });
  if (!changes) {
    throw new RequestError('capacityReached');
  }
  yield call(writeAlarmsOrRollBack, changes);
}

function* changeAlarm(planChanges, id) {
  const alarm = yield select(selectAlarmById, id);
  if (alarm) {
    const now = yield getTime();
    yield call(writeAlarmsOrRollBack, planChanges(alarm, now, yield select(selectAllAlarms)));
  }
}

function* createTestAlarm() {
  const { now, createId } = yield getPlanContext();
  const changes = planTestAlarm(yield select(selectAllAlarms), {
    id: createId(),
    systemAlarmId: createId(),
    title: i18n.t('notification.testAlarmTitle'),
    timeZone: yield select(selectTimeZone),
    now,
  });
  yield call(writeAlarmsOrRollBack, changes);
}

export const alarmMutationHandlers = {
  [alarmSaveRequested.type]: saveAlarm,
  [alarmDeleteRequested.type]: id => changeAlarm(planDeletion, id),
  [alarmDismissRequested.type]: id => changeAlarm(planDismissal, id),
  [testAlarmRequested.type]: createTestAlarm,
};
