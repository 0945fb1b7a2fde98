import { TEST_ALARM_DELAY_MS } from '../../constants/limits';
import { toIsoString } from '../../utils/zonedTime';
import { EMPTY_CONTENT } from '../alarms/content';
import { deriveAlarms } from '../events/derivation';
import { createEvent } from '../events/record';

/**
 * Replaces the previous test alarm, in whatever state it is, unless the user has edited it. It
 * ignores the capacity, so that it evicts no other alarm.
 */
export function planTestAlarm({ events, alarms }, title, context) {
  const { now, timeZone, createId } = context;
  const previousIds = events.filter(event => event.isTest).map(event => event.id);
  const previousAlarms = alarms.filter(alarm => previousIds.includes(alarm.eventId));
  const event = createEvent({
    id: createId(),
    startAt: toIsoString(now + TEST_ALARM_DELAY_MS),
    timeZone,
    content: { ...EMPTY_CONTENT, title },
    chosenTimings: [0],
    isTest: true,
  });
  return {
    eventChanges: { upserts: [event], removedIds: previousIds },
    alarmChanges: {
      upserts: deriveAlarms(event, [], context),
      removedIds: previousAlarms.map(alarm => alarm.id),
    },
    skippedAlarms: [],
  };
}
