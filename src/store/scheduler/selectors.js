export const selectIsReconciled = state => state.scheduler.isReconciled;
export const selectHasSchedulingFailure = state => state.scheduler.hasSchedulingFailure;
export const selectUnscheduledAlarmIds = state => state.scheduler.unscheduledAlarmIds;
export const selectSilencedTriggerIds = state => state.scheduler.silencedTriggerIds;
export const selectRetryTime = state => state.scheduler.retryAt ?? Infinity;

/** The time up to which the system holds every alarm, or null if it holds them all. */
export const selectRegisteredUntil = state => state.scheduler.registeredUntil;
