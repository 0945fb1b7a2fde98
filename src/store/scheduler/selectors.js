export const selectIsReconciled = state => state.scheduler.isReconciled;
export const selectUnregisteredCount = state => state.scheduler.unregisteredCount;
export const selectHasSchedulingFailure = state => state.scheduler.hasSchedulingFailure;
