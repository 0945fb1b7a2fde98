import { createRequest } from '../core/requests';

export const alarmSaveRequested = createRequest('alarms/saveRequested');
export const alarmDeleteRequested = createRequest('alarms/deleteRequested');
export const alarmDismissRequested = createRequest('alarms/dismissRequested');
export const testAlarmRequested = createRequest('alarms/testAlarmRequested');
