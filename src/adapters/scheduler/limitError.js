/** Returns the error with which `registerTrigger` rejects at the system limit. */
export function createLimitError(triggerId) {
  return Object.assign(new Error(`The system limit rejected trigger ${triggerId}`), {
    code: 'LIMIT_REACHED',
  });
}
