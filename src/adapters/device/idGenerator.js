import { uuid } from 'expo-modules-core';

export function createIdGenerator() {
  return { createId: () => uuid.v4().toLowerCase() };
}
