import { createAction } from '@reduxjs/toolkit';
import { createRequest } from '../core/requests';

export const appLaunched = createAction('device/appLaunched');
export const appForegrounded = createAction('device/appForegrounded');
export const appBackgrounded = createAction('device/appBackgrounded');
export const firstScreenRendered = createAction('device/firstScreenRendered');

export const appSettingsRequested = createAction('device/appSettingsRequested');
export const readinessSettingsRequested = createAction('device/readinessSettingsRequested');
export const alarmPermissionRequested = createRequest('device/alarmPermissionRequested');
