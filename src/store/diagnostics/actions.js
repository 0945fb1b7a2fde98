import { createAction } from '@reduxjs/toolkit';
import { createRequest } from '../core/requests';

/** The payload is the error that the error boundary caught. */
export const renderFailed = createAction('diagnostics/renderFailed');

export const diagnosticsShareRequested = createRequest('diagnostics/shareRequested');
