/** Returns the value of `key` in `map`, after storing `createValue()` if `key` is absent. */
export function getOrCreateEntry(map, key, createValue) {
  if (!map.has(key)) {
    map.set(key, createValue());
  }
  return map.get(key);
}
