/** Returns one line of the diagnostics log. */
export function formatLogEntry(time, eventName, { error } = {}) {
  return [new Date(time).toISOString(), eventName, error?.name].filter(Boolean).join(' ');
}
