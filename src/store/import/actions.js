import { createAction } from '@reduxjs/toolkit';

/** Prompts for access to the source in the payload, or opens the app's settings when blocked. */
export const importAccessRequested = createAction('import/accessRequested');

/** Reads the visible list again without a progress indicator. */
export const importReadRequested = createAction('import/readRequested');
