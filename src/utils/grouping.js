import { getOrCreateEntry } from './mapEntries';

/** Returns a Map from each `getKey(item)` to its items, in their order. Hermes lacks Map.groupBy. */
export function groupBy(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    getOrCreateEntry(itemsByKey, getKey(item), () => []).push(item);
  }
  return itemsByKey;
}

export function indexById(items) {
  return Object.fromEntries(items.map(item => [item.id, item]));
}
