export function createMemoryPersistence() {
  const valuesByKey = new Map();
  return {
    read: (key, defaultValue) => (valuesByKey.has(key) ? valuesByKey.get(key) : defaultValue),
    write: (key, value) => valuesByKey.set(key, value),
  };
}
