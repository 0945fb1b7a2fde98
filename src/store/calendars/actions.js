import { createAction } from '@reduxjs/toolkit';
import { createRequest } from '../core/requests';

/** Syncs the enabled calendars without prompting for access. Resolves when all work is done. */
export const syncRequested = createRequest('calendars/syncRequested');

/** Prompts for calendar access, or opens the app's settings when the system no longer prompts. */
export const calendarAccessRequested = createRequest('calendars/accessRequested');

/** The payload is `{ calendarId, title, color, enabled }`. */
export const calendarToggleRequested = createRequest('calendars/toggleRequested');

export const calendarSyncOpened = createAction('calendars/syncScreenOpened');
export const calendarListRetried = createAction('calendars/listRetried');

// The two steps of a sync, which only the sagas dispatch.
export const syncRunRequested = createRequest('calendars/syncRunRequested');
export const calendarReadApplyRequested = createRequest('calendars/readApplyRequested');
