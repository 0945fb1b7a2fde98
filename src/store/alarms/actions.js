import { createRequest } from '../core/requests';

/** The payload is the result of `createSavePayload`. Resolves with the `nextFireAt`. */
export const alarmSaveRequested = createRequest('alarms/saveRequested');
export const missedAlarmsDismissRequested = createRequest('alarms/dismissMissedRequested');
export const testAlarmRequested = createRequest('alarms/testAlarmRequested');

// The payload of each of these is an alarm id, and the request applies to its duplicates too.
export const alarmDeleteRequested = createRequest('alarms/deleteRequested');
export const alarmDismissRequested = createRequest('alarms/dismissRequested');
export const alarmUpdateRequested = createRequest('alarms/updateRequested');
export const alarmUnmuteRequested = createRequest('alarms/unmuteRequested');

// The payload of each of these is the id of the alarm that was deleted last.
export const deletionUndoRequested = createRequest('alarms/deletionUndoRequested');
export const seriesSkipRequested = createRequest('alarms/seriesSkipRequested');
