import AsyncStorage from '@react-native-async-storage/async-storage';

/** @returns {import('../contracts').KeyValueStorage} */
export function createKeyValueStorage() {
  return {
    getAllEntries: async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: key => AsyncStorage.removeItem(key),
  };
}
