import { createAction } from '@reduxjs/toolkit';
import { createRequest } from '../core/requests';

/** Syncs the enabled calendars without prompting for access. Resolves when all work is done. */
export const syncRequested = createRequest('calendars/syncRequested');

/** Prompts for calendar access, or opens the app's settings when the system no longer prompts. */
export const calendarAccessRequested = createRequest('calendars/accessRequested');

/** The payload is `{ calendarId, title, color, enabled }`. */
export const calendarToggleRequested = createRequest('calendars/toggleRequested');

/** The payload is `{ calendarId, ringFor, ringOffset }`. */
export const ringChoiceChangeRequested = createRequest('calendars/ringChoiceChangeRequested');

/** The payload is a calendar id. Resolves with the `events` for `summarizeRingChoice`. */
export const weekEventsRequested = createRequest('calendars/weekEventsRequested');

/** The payload is the date key of the day on which synced alarms ring again, or null to resume. */
export const pauseChangeRequested = createRequest('calendars/pauseChangeRequested');

/** The payload is the id of a skipped series. */
export const seriesRestoreRequested = createRequest('calendars/seriesRestoreRequested');

export const calendarSyncOpened = createAction('calendars/syncScreenOpened');
export const calendarListRetried = createAction('calendars/listRetried');

// The two steps of a sync, which only the sagas dispatch.
export const syncRunRequested = createRequest('calendars/syncRunRequested');
export const comparisonApplyRequested = createRequest('calendars/comparisonApplyRequested');
