import { ALERT_TIMEOUT_MS } from '../../constants/limits';

/** Returns the time at which an unanswered alert that is due at `fireAt` becomes missed. */
export function getTimeoutTime(fireAt) {
  return fireAt + ALERT_TIMEOUT_MS;
}

/** `fireAt` and `now` are epoch milliseconds. */
export function isTimedOut(fireAt, now) {
  return now >= getTimeoutTime(fireAt);
}
