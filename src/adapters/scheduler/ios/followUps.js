// A notification plays its sound once, so follow-up notifications repeat it.
import { SECOND_MS } from '../../../constants/time';

const FOLLOW_UP_COUNT = 5;
const FOLLOW_UP_INTERVAL_MS = 30 * SECOND_MS;
const MIN_ALARMS_WITH_FOLLOW_UPS = 4;

// Beyond 64 requests iOS silently drops the one that was added first. One is left for a notice.
export const REQUEST_LIMIT = 63;
export const TRIGGER_LIMIT = REQUEST_LIMIT - MIN_ALARMS_WITH_FOLLOW_UPS * FOLLOW_UP_COUNT;

/** False for a follow-up. */
export const isInitialRequest = ({ id, trigger }) => id === trigger.id;

export function getFollowUpIds(triggerId) {
  return Array.from({ length: FOLLOW_UP_COUNT }, (_, index) => `${triggerId}/${index + 1}`);
}

export function createFollowUps({ ringAt, trigger }) {
  return getFollowUpIds(trigger.id).map((id, index) => ({
    id,
    ringAt: ringAt + (index + 1) * FOLLOW_UP_INTERVAL_MS,
    trigger,
  }));
}

/**
 * Returns the initial requests of `requests`, and then the nearest follow-ups that fit within
 * REQUEST_LIMIT. Those of an alarm that is already ringing come first.
 */
export function planRequests(requests) {
  const initialRequests = requests
    .filter(isInitialRequest)
    .sort((first, second) => first.ringAt - second.ringAt || first.id.localeCompare(second.id));
  const pendingIds = new Set(initialRequests.map(({ id }) => id));
  const followUps = [
    ...requests.filter(({ trigger }) => !pendingIds.has(trigger.id)),
    ...initialRequests.flatMap(createFollowUps),
  ];
  const freeCount = Math.max(0, REQUEST_LIMIT - initialRequests.length);
  return [...initialRequests, ...followUps.slice(0, freeCount)];
}
