import { createAction } from '@reduxjs/toolkit';
import { createRequest } from '../core/requests';

/** The payload is a URL. */
export const linkOpenRequested = createAction('links/openRequested');

/** The payload is `{ trigger, url, pressedAt }` of a press on an alert's Open. */
export const alertLinkOpenRequested = createAction('links/alertOpenRequested');
export const alertLinkOpenFinished = createAction('links/alertOpenFinished');

/** The payload is `{ trigger, url, isExpired }`. The link of an expired press was not tried. */
export const alertLinkOpenFailed = createRequest('links/alertOpenFailed');

/** The payload is the `{ trigger, url }` of `alertLinkOpenFailed`. */
export const alertLinkRetryRequested = createAction('links/alertRetryRequested');
