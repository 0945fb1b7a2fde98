import { uuid } from 'expo-modules-core';

/** @returns {import('../contracts').IdGenerator} */
export function createIdGenerator() {
  return { createId: () => uuid.v4().toLowerCase() };
}
