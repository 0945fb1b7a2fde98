// Alarms as notifications. The functions that change requests must run one at a time. A ledger entry
// without its request counts as a delivery, so it is written after the request and removed before it.
import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { SECOND_MS } from '../../../constants/time';
import { isTimedOut } from '../../../domain/alarms/timeout';
import { getTriggerPayload } from '../../../domain/triggers/payload';
import { createLimitError } from '../limitError';
import { parseTriggers } from '../notifee/payload';
import { mergeTriggerLists } from '../triggerLists';
import { createFollowUps, getFollowUpIds, isInitialRequest, REQUEST_LIMIT } from './followUps';
import { getAvailableSince, readLedger, removeLedgerEntry, writeLedgerEntry } from './ledger';
import { buildNotification } from './notificationPayload';
import { readRequests, replaceRequests } from './notificationRequests';

const omitTrigger = (requests, id) => requests.filter(({ trigger }) => trigger.id !== id);
const isPending = (requests, id) => requests.some(request => request.id === id);

export async function getPermission() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  // A provisional authorization delivers without sound or banner.
  return authorizationStatus === AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

async function recordRequest({ id, ringAt, trigger }) {
  if ((await getPermission()) === 'granted') {
    await writeLedgerEntry(id, { ringAt, trigger: getTriggerPayload(trigger) });
  }
}

/** Returns the delivered triggers that the user can have heard, displayed or not. */
async function listDeliveredTriggers(requests) {
  const availableSince = await getAvailableSince('notificationPermission', await getPermission());
  const displayedTriggers = parseTriggers(await notifee.getDisplayedNotifications());
  const ledger = await readLedger();
  const now = Date.now();

  const dueEntries = Object.values(ledger).filter(
    ({ trigger, ringAt }) => trigger && ringAt <= now && !isPending(requests, trigger.id),
  );
  const staleEntries = dueEntries.filter(({ ringAt }) => ringAt < availableSince);
  await Promise.all(staleEntries.map(({ trigger }) => removeLedgerEntry(trigger.id)));

  // A notification stays displayed after a reboot has ended its sound. It is listed again after
  // its timeout, so that the app can remove it.
  const isListed = ({ id, fireAt }) =>
    (ledger[id]?.ringAt ?? fireAt) >= availableSince || isTimedOut(fireAt, now);
  return [
    ...displayedTriggers.filter(isListed),
    ...dueEntries.filter(entry => !staleEntries.includes(entry)).map(({ trigger }) => trigger),
  ];
}

export async function listNotifications() {
  // In this order, a trigger that is delivered between two reads appears in at least one.
  const requests = await readRequests();
  const deliveredTriggers = await listDeliveredTriggers(requests);

  return mergeTriggerLists(
    requests
      .filter(isInitialRequest)
      .map(({ trigger }) => ({ ...getTriggerPayload(trigger), isDelivered: false })),
    deliveredTriggers.map(trigger => ({ ...trigger, isDelivered: true })),
  );
}

export async function registerNotification(trigger) {
  const requests = await readRequests();
  const otherRequests = omitTrigger(requests, trigger.id);
  if (otherRequests.filter(isInitialRequest).length >= REQUEST_LIMIT) {
    throw createLimitError(trigger.id);
  }
  // iOS drops the milliseconds, which would fire a snoozed alarm early.
  const ringAt = Math.ceil(trigger.fireAt / SECOND_MS) * SECOND_MS;
  const request = { id: trigger.id, ringAt, trigger };
  await replaceRequests(requests, [...otherRequests, request]);
  await recordRequest(request);
}

export async function ringNotification(trigger) {
  const requests = await readRequests();
  if ((await listDeliveredTriggers(requests)).some(({ id }) => id === trigger.id)) {
    return;
  }
  const request = { id: trigger.id, ringAt: Date.now(), trigger };
  const otherRequests = omitTrigger(requests, trigger.id);
  await removeLedgerEntry(trigger.id);
  await replaceRequests(requests, [...createFollowUps(request), ...otherRequests]);
  await notifee.displayNotification(buildNotification(request));
  await recordRequest(request);
}

export async function cancelNotification(triggerId) {
  const requests = await readRequests();
  if (isPending(requests, triggerId)) {
    await removeLedgerEntry(triggerId);
    await replaceRequests(requests, omitTrigger(requests, triggerId));
  }
}

export function removeDisplayedNotifications(triggerId) {
  return notifee.cancelDisplayedNotifications([triggerId, ...getFollowUpIds(triggerId)]);
}

/** Ends the alert of a delivered trigger, which stays listed. Returns false for a pending one. */
export async function endAlert(triggerId) {
  const requests = await readRequests();
  if (isPending(requests, triggerId)) {
    return false;
  }
  await replaceRequests(requests, omitTrigger(requests, triggerId));
  await removeDisplayedNotifications(triggerId);
  return true;
}

export async function silenceNotification(triggerId) {
  if (await endAlert(triggerId)) {
    await removeLedgerEntry(triggerId);
  }
}
