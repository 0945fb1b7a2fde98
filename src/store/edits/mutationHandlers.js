import { call, select } from 'redux-saga/effects';
import { planDeletion, planDismissal, planSave, planTestAlarm } from '../../domain/alarms/editPlan';
import { i18n } from '../../localization/i18n';
import { getPlanContext, getTime } from '../core/adapters';
import { selectTimeZone } from '../device/selectors';
import {
  alarmDeleteRequested,
  alarmDismissRequested,
  alarmSaveRequested,
  testAlarmRequested,
} from '../alarms/actions';
import { writeAlarmsOrRollBack } from '../scheduler/alarmWrites';
import { selectAlarmById, selectAllAlarms } from '../alarms/selectors';

function* saveAlarm(edit) {
  const { changes, ...rejection } = planSave(yield select(selectAllAlarms), {
    ...edit,
    ...(yield getPlanContext()),
    deviceTimeZone: yield select(selectTimeZone),
  });
  if (!changes) {
    return rejection;
  }
  yield call(writeAlarmsOrRollBack, changes);
  return { error: null };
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
