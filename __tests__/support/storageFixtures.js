/** Returns the storage entries of a fixture, which holds each value as an object. */
export function toStorageEntries(valuesByKey) {
  return Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]);
}
