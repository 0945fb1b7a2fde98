/** @returns {import('../../src/adapters/contracts').KeyValueStorage} */
export function createFakeKeyValueStorage({ persistence }) {
  const valuesByKey = persistence.read('keyValueStorage.values', {});
  const persistValues = () => persistence.write('keyValueStorage.values', valuesByKey);
  const getFailure = () => persistence.read('keyValueStorage.failure', null);

  return {
    async getAllEntries() {
      if (getFailure() === 'read') {
        throw new Error('Storage cannot be read');
      }
      return Object.entries(valuesByKey);
    },
    async setItem(key, value) {
      if (getFailure() === 'write') {
        throw new Error(`Disk is full: cannot write key ${key}`);
      }
      valuesByKey[key] = value;
      persistValues();
    },
    async removeItem(key) {
      delete valuesByKey[key];
      persistValues();
    },
    controls: {
      getEntries: () => Object.entries(valuesByKey),
      addEntries(entries) {
        Object.assign(valuesByKey, Object.fromEntries(entries));
        persistValues();
      },
      /** `failure` is 'read', 'write' (a full disk) or null. */
      setFailure: failure => persistence.write('keyValueStorage.failure', failure),
      getFailure,
    },
  };
}
