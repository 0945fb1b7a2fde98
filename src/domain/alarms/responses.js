// How Stop, Open and Snooze change the stored alarms. A plan is `{ upserts, removedIds }`.
import { EARLY_DELIVERY_TOLERANCE_MS, SNOOZE_MINUTES } from '../../constants/limits';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { isDateKey } from '../../utils/zonedTime';
import { findCopyAlarms } from './copies';
import {
  findDuplicates,
  getFireTime,
  isFinished,
  isSnoozed,
  isUnfired,
  rescheduleAlarm,
} from './record';
import { applyTransition } from './transitions';

const SNOOZE_MS = SNOOZE_MINUTES * MINUTE_MS;
// The event's start must still be in the future when the system registers its trigger.
const RING_AT_START_MARGIN_MS = 5 * SECOND_MS;

export function getSnoozeTime(pressedAt) {
  return pressedAt + SNOOZE_MS;
}

/** True while the timed event of `alarm` is far enough after `now` to schedule its start. */
export function canRingAtStart({ sourceStartAt }, now) {
  return (
    sourceStartAt !== null &&
    !isDateKey(sourceStartAt) &&
    Date.parse(sourceStartAt) >= now + RING_AT_START_MARGIN_MS
  );
}

/** True if an alert that showed at `shownAt` must not count as the firing of `alarm`. */
export function isEarlyDelivery(alarm, shownAt) {
  return isUnfired(alarm) && shownAt < getFireTime(alarm) - EARLY_DELIVERY_TOLERANCE_MS;
}

/** Returns `alarm` scheduled for the same time with a new trigger. */
export function replaceTrigger(alarm, { now, createId }) {
  const { snoozeCount } = alarm;
  const fireAt = getFireTime(alarm);
  return rescheduleAlarm(alarm, { fireAt, systemAlarmId: createId(), snoozeCount, now });
}

/** Returns the ringing and snoozed alarms that share an event with `alarm`, a duplicate or a copy. */
export function findActiveEventAlarms(alarms, alarm) {
  const relatedAlarms = [...findDuplicates(alarms, alarm), ...findCopyAlarms(alarms, alarm)];
  const eventIds = relatedAlarms.map(({ eventId }) => eventId);
  return alarms.filter(
    other =>
      other.eventId &&
      eventIds.includes(other.eventId) &&
      (other.state === 'alerting' || isSnoozed(other)),
  );
}

/** False if `action` repeats an applied one or belongs to an earlier fire time of `alarm`. */
export function isActionCurrent({ trigger, pressedAt }, alarm) {
  if (alarm === undefined || isFinished(alarm) || getFireTime(alarm) !== trigger.fireAt) {
    return false;
  }
  // A press on the alarm's own trigger counts even if JavaScript did not see it fire. One on a
  // replaced trigger with the same time counts only if it was made while the alarm was due.
  const wasDue = alarm.state !== 'scheduled' && pressedAt >= trigger.fireAt;
  return alarm.systemAlarmId === trigger.id || wasDue;
}

/** A press proves that `alarm` has fired, even if JavaScript did not see that. */
function applyPress(alarm, event, now) {
  return applyTransition(applyTransition(alarm, 'fire', now), event, now);
}

function applyToDuplicates(alarms, alarm, event, now) {
  return findDuplicates(alarms, alarm)
    .filter(duplicate => !isFinished(duplicate))
    .map(duplicate => applyPress(duplicate, event, now));
}

export function planStop(alarms, alarm, { now }) {
  return { upserts: applyToDuplicates(alarms, alarm, 'stop', now), removedIds: [] };
}

/** Also stops the event's other ringing and snoozed alarms, which would ring into the call. */
export function planOpen(alarms, alarm, { now }) {
  const openedAlarms = applyToDuplicates(alarms, alarm, 'open', now);
  const stoppedAlarms = findActiveEventAlarms(alarms, alarm)
    .filter(other => !openedAlarms.some(({ id }) => id === other.id))
    .map(other => applyPress(other, 'stop', now));
  return { upserts: [...openedAlarms, ...stoppedAlarms], removedIds: [] };
}

/** An alarm whose link did not open was only stopped. */
export function planOpenFailure(alarms, alarm, { now }) {
  const upserts = findDuplicates(alarms, alarm)
    .filter(duplicate => duplicate.state === 'opened')
    .map(duplicate => applyTransition(duplicate, 'failOpen', now));
  return { upserts, removedIds: [] };
}

/** `nextTrigger` is the `{ id, fireAt }` with which `alarm` rings again. */
export function planSnooze(alarms, alarm, nextTrigger, { now, createId }) {
  const upserts = applyToDuplicates(alarms, alarm, 'snooze', now).map(duplicate =>
    rescheduleAlarm(duplicate, {
      fireAt: nextTrigger.fireAt,
      systemAlarmId: duplicate.id === alarm.id ? nextTrigger.id : createId(),
      snoozeCount: duplicate.snoozeCount + 1,
      now,
    }),
  );
  return { upserts, removedIds: [] };
}

/** True if `trigger` was registered for a snooze that `alarm` does not record yet. */
export function isUnrecordedSnooze(trigger, alarm) {
  return (
    alarm !== undefined &&
    !isFinished(alarm) &&
    alarm.systemAlarmId !== trigger.id &&
    getFireTime(alarm) === trigger.previousFireAt &&
    !isEarlyDelivery(alarm, trigger.fireAt - SNOOZE_MS)
  );
}

/** Records each snooze among `triggers` whose write never happened. */
export function planSnoozeRecovery(alarms, triggers, context) {
  const alarmsById = new Map(alarms.map(alarm => [alarm.id, alarm]));
  for (const trigger of triggers) {
    const alarm = alarmsById.get(trigger.alarmId);
    if (isUnrecordedSnooze(trigger, alarm)) {
      const { upserts } = planSnooze([...alarmsById.values()], alarm, trigger, context);
      upserts.forEach(snoozedAlarm => alarmsById.set(snoozedAlarm.id, snoozedAlarm));
    }
  }
  const upserts = [...alarmsById.values()].filter((alarm, index) => alarm !== alarms[index]);
  return { upserts, removedIds: [] };
}
