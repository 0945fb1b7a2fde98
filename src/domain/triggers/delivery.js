import { SCHEDULER_RETRY_DELAY_MS } from '../../constants/limits';
import { findDuplicates, getFireTime, removeDuplicates } from '../alarms/record';

/**
 * Finds the alerting alarms for which the system shows no alert and the user has made no press.
 * `awaitedAlarms` have only just come due and their trigger is still pending; the system will not
 * deliver `undeliveredAlarms`. Both hold one alarm for each group of duplicates. `futureAlarms` are
 * all those whose fire time is ahead again, because the clock was set back.
 */
export function findAlarmsWithoutAlert({ alarms, triggers, silencedTriggerIds, now }) {
  const deliveredIds = triggers.filter(({ isDelivered }) => isDelivered).map(({ id }) => id);
  const listedIds = triggers.map(({ id }) => id);
  const alertingAlarms = alarms.filter(alarm => alarm.state === 'alerting');
  const isDue = alarm => getFireTime(alarm) <= now;
  const hasTriggerIn = (alarm, triggerIds) =>
    findDuplicates(alertingAlarms, alarm).some(({ systemAlarmId }) =>
      triggerIds.includes(systemAlarmId),
    );
  const isAwaited = alarm =>
    hasTriggerIn(alarm, listedIds) && now < getFireTime(alarm) + SCHEDULER_RETRY_DELAY_MS;

  const silentAlarms = alertingAlarms.filter(
    alarm => !hasTriggerIn(alarm, [...deliveredIds, ...silencedTriggerIds]),
  );
  const dueAlarms = removeDuplicates(silentAlarms.filter(isDue));
  return {
    futureAlarms: silentAlarms.filter(alarm => !isDue(alarm)),
    awaitedAlarms: dueAlarms.filter(isAwaited),
    // A duplicate whose trigger is still pending is preferred, so that ringing it replaces that trigger.
    undeliveredAlarms: dueAlarms
      .filter(alarm => !isAwaited(alarm))
      .map(
        alarm =>
          findDuplicates(alertingAlarms, alarm).find(({ systemAlarmId }) =>
            listedIds.includes(systemAlarmId),
          ) ?? alarm,
      ),
  };
}
