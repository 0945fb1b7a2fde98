// The fallback for an alarm whose record is damaged or not loaded. Its trigger's payload stands in
// for the record, so that the alert still shows and Stop, Open and Snooze still work.
import { createSelector } from '@reduxjs/toolkit';
import { call, put } from 'redux-saga/effects';
import { getSnoozeTime } from '../../domain/alarms/responses';
import { isTimedOut } from '../../domain/alarms/timeout';
import { convertTriggerToAlarm } from '../../domain/triggers/payload';
import { getPlanContext, getTime } from '../core/adapters';
import { alertLinkOpenRequested } from '../links/actions';
import { selectIsStorageReady, selectUnreadableAlarmIds } from '../storage/selectors';
import { selectIsReconciled } from './selectors';
import { ringingTriggersRead } from './slice';
import { attemptRegistration, listTriggersOrNone } from './triggers';

export const selectIsRecordUnavailable = (state, alarmId) =>
  !selectIsStorageReady(state) || selectUnreadableAlarmIds(state).includes(alarmId);

/** Until the first reconcile a loaded record still says 'scheduled', so its trigger counts too. */
export const selectAlertsWithoutRecord = createSelector(
  state => state.scheduler.ringingTriggers,
  selectIsReconciled,
  selectUnreadableAlarmIds,
  (triggers, isReconciled, unreadableIds) =>
    triggers
      .filter(trigger => !isReconciled || unreadableIds.includes(trigger.alarmId))
      .map(convertTriggerToAlarm),
);

export function* readRingingTriggers() {
  const triggers = yield call(listTriggersOrNone);
  const now = yield getTime();
  const isRinging = ({ isDelivered, fireAt }) => isDelivered && !isTimedOut(fireAt, now);
  yield put(ringingTriggersRead(triggers.filter(isRinging)));
}

/** A press can arrive twice, and only the system's list shows that the first one was handled. */
function* snoozeWithoutRecord({ trigger, pressedAt }) {
  const isSnoozed = (yield call(listTriggersOrNone)).some(
    ({ alarmId, previousFireAt }) =>
      alarmId === trigger.alarmId && previousFireAt === trigger.fireAt,
  );
  const { now, createId } = yield getPlanContext();
  const fireAt = getSnoozeTime(pressedAt);
  if (isSnoozed || fireAt <= now) {
    return null;
  }
  const snoozedAlarm = convertTriggerToAlarm({ ...trigger, id: createId(), fireAt });
  const isRegistered = yield call(attemptRegistration, snoozedAlarm, trigger.fireAt);
  return isRegistered ? null : 'schedulingFailed';
}

/** Returns an error code or null. Stop has nothing to do, because the alert is already silenced. */
export function* respondWithoutRecord(action) {
  const { kind, trigger, pressedAt, nextTrigger } = action;
  if (kind === 'open' && trigger.link) {
    yield put(alertLinkOpenRequested({ triggerId: trigger.id, url: trigger.link, pressedAt }));
  }
  return kind === 'snooze' && !nextTrigger ? yield call(snoozeWithoutRecord, action) : null;
}
