// What an alarm's row says about its event.
import { MINUTE_MS } from '../../constants/time';
import { getFireTime, isMuted, isUnfired, removeDuplicates } from '../alarms/record';
import { getCopyKey } from './identity';
import { isAllDay } from './record';
import { isFixedTiming } from './timings';

const STARTING_BEFORE_MS = 60 * MINUTE_MS;
const STARTING_AFTER_MS = 10 * MINUTE_MS;

/** Returns 'notAccepted', 'eventMoved', 'eventRemoved', 'reminderCompleted' or null. */
export function getAlarmStatus(alarm, event) {
  if (isMuted(alarm)) {
    return 'notAccepted';
  }
  if (alarm.state !== 'scheduled') {
    return null;
  }
  if (event.isMissing) {
    return event.source === 'reminder' ? 'reminderCompleted' : 'eventRemoved';
  }
  const isFixed = isUnfired(alarm) && isFixedTiming(alarm.timing);
  return isFixed && event.fixedForStartAt !== event.startAt ? 'eventMoved' : null;
}

/** Returns one alarm for each event that starts about now, has a link and was answered early. */
export function findStartingAlarms(alarms, eventsById, now) {
  function isStarting(alarm) {
    const event = eventsById[alarm.eventId];
    const startTime = Date.parse(alarm.sourceStartAt);
    return (
      now >= startTime - STARTING_BEFORE_MS &&
      now < startTime + STARTING_AFTER_MS &&
      getFireTime(alarm) < startTime &&
      event?.startAt === alarm.sourceStartAt &&
      !event.isMissing &&
      !isAllDay(event)
    );
  }
  const startingAlarms = alarms
    .filter(({ state, link }) => (state === 'stopped' || state === 'opened') && link)
    .filter(isStarting)
    .sort((first, second) => Date.parse(first.sourceStartAt) - Date.parse(second.sourceStartAt));
  return removeDuplicates(startingAlarms, alarm => getCopyKey(alarm.sourceStartAt, alarm));
}
