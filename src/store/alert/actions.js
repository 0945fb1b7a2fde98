import { createAction } from '@reduxjs/toolkit';
import { createRequest } from '../core/requests';

/** The payload is `{ kind, alarm }`, where `kind` is 'stop', 'open' or 'snooze'. */
export const alarmActionRequested = createRequest('alert/alarmActionRequested');
export const silenceAllRequested = createAction('alert/silenceAllRequested');

/** The payload is the id of the alarm to show first. */
export const alertPresented = createAction('alert/presented');
export const alertClosed = createAction('alert/closed');
export const lockScreenAlertOpened = createAction('alert/lockScreenAlertOpened');
export const lockScreenAlertEmptied = createAction('alert/lockScreenAlertEmptied');

/** The payload is the title of the alarm whose snooze the system refused. */
export const snoozeFailed = createAction('alert/snoozeFailed');
export const snoozeFailureDismissed = createAction('alert/snoozeFailureDismissed');
