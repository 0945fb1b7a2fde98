// The one-tap actions of a row. Each returns the result of `planEvents`.
import { toIsoString } from '../../utils/zonedTime';
import { isAwaitingResponse } from '../alarms/record';
import { applyTransition } from '../alarms/transitions';
import { planEvents } from '../events/plan';
import { releaseFixedTimings } from '../events/timings';
import { findEventsOf, findRowAlarms } from './rows';

function planRowEvents(records, alarmId, changeEvent, context) {
  const events = findEventsOf(records, findRowAlarms(records, alarmId)).map(changeEvent);
  return planEvents(records, { events }, context);
}

/** Update: the fixed time follows its event again, with the lead time that it had. */
export function planUpdate(records, alarmId, context) {
  const releaseAll = event => releaseFixedTimings(event, () => true, context);
  return planRowEvents(records, alarmId, releaseAll, context);
}

/** Ring: the unanswered invitation rings at night too. */
export function planUnmute(records, alarmId, context) {
  return planRowEvents(records, alarmId, event => ({ ...event, isNightAllowed: true }), context);
}

function planDismissals(records, alarms, context) {
  const { now } = context;
  const dismissedAlarms = alarms
    .filter(isAwaitingResponse)
    .map(alarm => applyTransition(alarm, 'dismiss', now, { dismissedAt: toIsoString(now) }));
  return planEvents(records, { events: [], editedAlarms: dismissedAlarms }, context);
}

export function planDismissal(records, alarmId, context) {
  return planDismissals(records, findRowAlarms(records, alarmId), context);
}

/** A ringing alarm has no 'dismiss' transition, so this affects only the missed ones. */
export function planDismissalOfAll(records, context) {
  return planDismissals(records, records.alarms, context);
}
