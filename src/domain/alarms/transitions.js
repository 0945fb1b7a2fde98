import { toIsoString } from '../../utils/zonedTime';

// The next state for each state and event. An event that a row omits does not apply in that state.
const TRANSITIONS = {
  scheduled: {
    fire: 'alerting',
    timeout: 'missed',
    reschedule: 'scheduled',
    mute: 'muted',
    cancel: 'cancelled',
  },
  muted: { reschedule: 'scheduled', cancel: 'cancelled' },
  alerting: {
    stop: 'stopped',
    open: 'opened',
    snooze: 'snoozed',
    timeout: 'missed',
    reschedule: 'scheduled',
    cancel: 'cancelled',
  },
  missed: {
    stop: 'stopped',
    open: 'opened',
    snooze: 'snoozed',
    dismiss: 'missed',
    reschedule: 'scheduled',
    cancel: 'cancelled',
  },
  snoozed: { reschedule: 'scheduled', cancel: 'cancelled' },
  stopped: { reschedule: 'scheduled', cancel: 'cancelled' },
  opened: { failOpen: 'stopped', reschedule: 'scheduled', cancel: 'cancelled' },
  cancelled: {},
};

export const ALARM_STATES = Object.keys(TRANSITIONS);

/** Returns `alarm` after `event`, with `fields` set, or the same object if `event` does not apply. */
export function applyTransition(alarm, event, now, fields = {}) {
  const state = TRANSITIONS[alarm.state][event];
  return state ? { ...alarm, ...fields, state, updatedAt: toIsoString(now) } : alarm;
}
