import { createAction } from '@reduxjs/toolkit';
import { createRequest } from '../requests';

export const alarmActionRequested = createRequest('alert/alarmActionRequested');
export const systemAlarmsChanged = createAction('alert/systemAlarmsChanged');
export const silenceAllRequested = createAction('alert/silenceAllRequested');

export const linkOpenRequested = createAction('alert/linkOpenRequested');
export const alertLinkOpenRequested = createAction('alert/alertLinkOpenRequested');
export const alertLinkOpenFinished = createAction('alert/alertLinkOpenFinished');

export const alertPresented = createAction('alert/presented');
export const alertClosed = createAction('alert/closed');
export const lockScreenAlertOpened = createAction('alert/lockScreenAlertOpened');
export const lockScreenAlertEmptied = createAction('alert/lockScreenAlertEmptied');
