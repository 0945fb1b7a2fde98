// A late alarm stands in for the passed alerts of an event. A meeting needs one only if none of its
// copies will ring.
import { indexById } from '../../utils/grouping';
import { getFireTime, isSynced, isUnfired } from '../alarms/record';
import { getCopyKey } from './identity';

const getMeetingKey = alarm => getCopyKey(alarm.sourceStartAt, alarm);

/**
 * Returns the derived `alarms` of `events` without each new late alarm whose meeting rings at
 * another time up to its start. One at the same time stays, because it shares that row.
 */
export function removeRedundantLateAlarms(alarms, events, previousAlarmsById, context) {
  const eventsById = indexById(events);
  const isNewLateAlarm = alarm =>
    !previousAlarmsById[alarm.id] &&
    isSynced(alarm) &&
    isUnfired(alarm) &&
    getFireTime(alarm) !== context.resolveTiming(eventsById[alarm.eventId], alarm.timing);
  const isRedundant = lateAlarm =>
    alarms.some(
      alarm =>
        isUnfired(alarm) &&
        alarm.fireAt !== lateAlarm.fireAt &&
        getMeetingKey(alarm) === getMeetingKey(lateAlarm) &&
        getFireTime(alarm) <= Date.parse(alarm.sourceStartAt) &&
        !isNewLateAlarm(alarm),
    );
  return alarms.filter(alarm => !(isNewLateAlarm(alarm) && isRedundant(alarm)));
}
