// The pending notification requests of the alarms.
import notifee from '@notifee/react-native';
import { SECOND_MS } from '../../../constants/time';
import { isInitialRequest, planRequests } from './followUps';
import { buildNotification, buildSchedule, parseRequest } from './notificationPayload';

const getSignature = request => JSON.stringify([request.ringAt, buildNotification(request)]);

export async function readRequests() {
  return (await notifee.getTriggerNotifications()).map(parseRequest).filter(Boolean);
}

/** Makes the system hold `nextRequests` and their follow-ups in place of `currentRequests`. */
export async function replaceRequests(currentRequests, nextRequests) {
  const plannedRequests = planRequests(nextRequests);
  const plannedIds = new Set(plannedRequests.map(({ id }) => id));
  const obsoleteIds = currentRequests.map(({ id }) => id).filter(id => !plannedIds.has(id));
  if (obsoleteIds.length > 0) {
    await notifee.cancelTriggerNotifications(obsoleteIds);
  }

  // Creating an existing id replaces it. Cancelling first is a race that can lose the alarm.
  const currentSignatures = new Set(currentRequests.map(getSignature));
  for (const request of plannedRequests) {
    // notifee throws for a time that has passed.
    const isOverdueFollowUp = !isInitialRequest(request) && request.ringAt < Date.now() + SECOND_MS;
    if (!isOverdueFollowUp && !currentSignatures.has(getSignature(request))) {
      await notifee.createTriggerNotification(buildNotification(request), buildSchedule(request));
    }
  }
}
