import { createAction } from '@reduxjs/toolkit';

/** The payload is a URL. */
export const linkOpenRequested = createAction('links/openRequested');

/** The payload is `{ triggerId, url, pressedAt }` of a press on an alert's Open. */
export const alertLinkOpenRequested = createAction('links/alertOpenRequested');
export const alertLinkOpenFinished = createAction('links/alertOpenFinished');
