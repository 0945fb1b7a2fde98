// A late alarm stands in for the passed alerts of an event. A meeting needs one only if none of its
// copies has rung or will ring.
import { indexById } from '../../utils/grouping';
import { getFireTime, isSynced, isUnfired } from '../alarms/record';
import { getCopyKey } from './identity';
import { hasFired } from './targets';

const getMeetingKey = alarm => getCopyKey(alarm.sourceStartAt, alarm);

/**
 * Returns the derived `alarms` of `events` without each new late alarm whose meeting has rung, or
 * rings at another time up to its start. One at the same time stays, because it shares that row.
 */
export function removeRedundantLateAlarms(alarms, events, previousAlarms, context) {
  const previousIds = new Set(previousAlarms.map(alarm => alarm.id));
  const eventsById = indexById(events);
  const isNewLateAlarm = alarm =>
    !previousIds.has(alarm.id) &&
    isSynced(alarm) &&
    isUnfired(alarm) &&
    getFireTime(alarm) !== context.resolveTiming(eventsById[alarm.eventId], alarm.timing);
  const ringsInTime = (alarm, lateAlarm) =>
    isUnfired(alarm) &&
    alarm.fireAt !== lateAlarm.fireAt &&
    getFireTime(alarm) <= Date.parse(alarm.sourceStartAt) &&
    !isNewLateAlarm(alarm);
  const isRedundant = lateAlarm =>
    alarms.some(
      alarm =>
        getMeetingKey(alarm) === getMeetingKey(lateAlarm) &&
        (hasFired(alarm) || ringsInTime(alarm, lateAlarm)),
    );
  return alarms.filter(alarm => !(isNewLateAlarm(alarm) && isRedundant(alarm)));
}
