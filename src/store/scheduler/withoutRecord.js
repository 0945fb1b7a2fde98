// The fallback for an alarm whose record is damaged or not loaded. Its trigger's payload stands in
// for the record, so that the alert still shows and Stop, Open and Snooze still work.
import { createSelector } from '@reduxjs/toolkit';
import { call, getContext, put } from 'redux-saga/effects';
import { isTimedOut } from '../../domain/alarms/timeout';
import { convertTriggerToAlarm } from '../../domain/triggers/payload';
import { getTime } from '../core/adapters';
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

/** Only the system's list shows that an earlier process has handled the same stored press. */
function* snoozeWithoutRecord({ trigger, nextTrigger }) {
  const isSnoozed = (yield call(listTriggersOrNone)).some(
    ({ alarmId, previousFireAt }) =>
      alarmId === trigger.alarmId && previousFireAt === trigger.fireAt,
  );
  const snoozedAlarm = convertTriggerToAlarm({ ...trigger, ...nextTrigger });
  const isRegistered = isSnoozed || (yield call(attemptRegistration, snoozedAlarm, trigger.fireAt));
  return isRegistered ? null : 'schedulingFailed';
}

/** Returns `{ isApplied, error }`. Stop has nothing to do, because the alert is already silenced. */
export function* respondWithoutRecord(action) {
  const { kind, trigger, pressedAt, needsRegistration } = action;
  const answeredIds = yield getContext('triggerIdsAnsweredWithoutRecord');
  if (answeredIds.has(trigger.id)) {
    return { isApplied: false };
  }
  answeredIds.add(trigger.id);
  if (kind === 'open' && trigger.link) {
    yield put(alertLinkOpenRequested({ trigger, url: trigger.link, pressedAt }));
  }
  return {
    isApplied: true,
    error: needsRegistration ? yield call(snoozeWithoutRecord, action) : null,
  };
}
