import { createAction } from '@reduxjs/toolkit';
import { createRequest } from '../core/requests';

/** Loads storage if necessary, then updates the alarms and the system's triggers. */
export const reconcileRequested = createRequest('scheduler/reconcileRequested');

/** The payload is a Trigger whose alert the system shows. */
export const triggerDelivered = createRequest('scheduler/triggerDelivered');

/** The payload is an Action: Stop, Open or Snooze on an alert that is already silenced. */
export const responseRequested = createRequest('scheduler/responseRequested');

/** The payload is the title of the alarm whose snooze the system rejected. */
export const snoozeFailed = createAction('scheduler/snoozeFailed');
