export const selectDeviceLocale = state => state.device.locale;
export const selectTimeZone = state => state.device.locale.timeZone;
export const selectCapabilities = state => state.device.capabilities;
export const selectReadinessChecks = state => state.device.readinessChecks;

/** 'granted', 'denied' or 'undetermined'; null until the first successful read. */
export const selectAlarmPermission = state => state.device.alarmPermission;

/** An unknown permission counts as granted, so that a failed read suppresses no alarm. */
export const selectIsAlarmPermitted = state =>
  (selectAlarmPermission(state) ?? 'granted') === 'granted';
