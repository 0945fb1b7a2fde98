import fc from 'fast-check';
import { MINUTE_MS } from '../../../src/constants/time';

export const indexArbitrary = fc.nat(20);

export const rareFlagArbitrary = fc.constantFrom(false, false, false, false, true);

/** Returns the item at `index` modulo the length of `items`, or undefined when `items` is empty. */
export function pickItem(items, index) {
  return items[index % items.length];
}

/** Aligned times make duplicates and simultaneous alarms frequent. */
export function getAlignedTime(simulation, minutesAhead) {
  const intervalMs = 5 * MINUTE_MS;
  return Math.ceil(simulation.getTime() / intervalMs) * intervalMs + minutesAhead * MINUTE_MS;
}
