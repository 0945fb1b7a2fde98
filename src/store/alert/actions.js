import { createAction } from '@reduxjs/toolkit';
import { createRequest } from '../core/requests';

/**
 * The payload is `{ kind, alarm, link? }`. `kind` is 'stop', 'open', 'snooze' or 'ringAtStart'. Open
 * works in every state of `alarm`, and `link` replaces the alarm's own.
 */
export const alarmActionRequested = createRequest('alert/alarmActionRequested');
export const silenceAllRequested = createAction('alert/silenceAllRequested');

/** The payload is the id of the alarm to show first. */
export const alertPresented = createAction('alert/presented');
export const alertClosed = createAction('alert/closed');
export const lockScreenAlertOpened = createAction('alert/lockScreenAlertOpened');
export const lockScreenAlertEmptied = createAction('alert/lockScreenAlertEmptied');

export const responseFailureDismissed = createAction('alert/responseFailureDismissed');
