// Rings an alarm that is due but silent, as after a reboot or a late permission grant.
import { call, select } from 'redux-saga/effects';
import { findDuplicates } from '../../domain/alarms/record';
import { replaceTrigger } from '../../domain/alarms/responses';
import { applyTransition } from '../../domain/alarms/transitions';
import { findAlarmsWithoutAlert } from '../../domain/triggers/delivery';
import { selectAllAlarms } from '../alarms/selectors';
import { attemptAdapterCall, getPlanContext, logEvent } from '../core/adapters';
import { selectIsAlarmPermitted } from '../device/selectors';
import { selectSoundResolver } from '../sounds/selectors';
import { writeAlarmsOrDefer } from './alarmWrites';
import { selectSilencedTriggerIds } from './selectors';
import { createTrigger } from './triggerContent';
import { scheduleRetry } from './triggers';

/** Returns whether the system has started the alert. */
function* ringAlarm(alarm) {
  if (!(yield select(selectIsAlarmPermitted))) {
    return false;
  }
  const trigger = createTrigger(alarm, (yield select(selectSoundResolver))(alarm.soundId), null);
  yield logEvent('lateRingRequested', { alarmId: alarm.id, triggerId: trigger.id });
  const { error } = yield attemptAdapterCall(({ alarmScheduler }) =>
    alarmScheduler.ringNow(trigger),
  );
  return !error;
}

/**
 * An alarm that cannot be rung is missed, and one whose fire time is ahead is scheduled again, so
 * that the app never says "Ringing" in silence.
 */
export function* ringUndeliveredAlarms(triggers) {
  const alarms = yield select(selectAllAlarms);
  const context = yield getPlanContext();
  const { now } = context;
  const silencedTriggerIds = yield select(selectSilencedTriggerIds);
  const { futureAlarms, awaitedAlarms, undeliveredAlarms } = findAlarmsWithoutAlert({
    alarms,
    triggers,
    silencedTriggerIds,
    now,
  });
  if (futureAlarms.length > 0) {
    const upserts = futureAlarms.map(alarm => replaceTrigger(alarm, context));
    yield call(writeAlarmsOrDefer, { upserts, removedIds: [] });
  }
  if (awaitedAlarms.length > 0) {
    yield call(scheduleRetry);
  }
  for (const alarm of undeliveredAlarms) {
    if (!(yield call(ringAlarm, alarm))) {
      const upserts = findDuplicates(alarms, alarm).map(duplicate =>
        applyTransition(duplicate, 'timeout', now),
      );
      yield call(writeAlarmsOrDefer, { upserts, removedIds: [] });
    }
  }
}
