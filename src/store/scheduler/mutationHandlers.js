import { alertLinkOpenFailed } from '../links/actions';
import { loadRetryRequested } from '../storage/actions';
import { reconcileRequested, responseRequested, triggerDelivered } from './actions';
import { reconcileAlarms, reconcileDelivery } from './reconciliation';
import { recordOpenFailure, respondToAlarm } from './responses';

/** These also run while storage is unreadable. */
export const schedulerMutationHandlers = {
  [reconcileRequested.type]: reconcileAlarms,
  [loadRetryRequested.type]: reconcileAlarms,
  [triggerDelivered.type]: reconcileDelivery,
  [responseRequested.type]: respondToAlarm,
  [alertLinkOpenFailed.type]: recordOpenFailure,
};
