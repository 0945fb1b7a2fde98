// One sync can register hundreds of triggers. They have a log of their own, so that they evict no
// failure, delivery or press. Both limits together fit in the text of an Android share intent.
export const MAX_LENGTH_BY_LOG_NAME = { events: 40000, triggers: 20000 };

const TRIGGER_EVENT_NAMES = ['triggerRegistered', 'triggerCancelled'];

export function getLogName(eventName) {
  return TRIGGER_EVENT_NAMES.includes(eventName) ? 'triggers' : 'events';
}

/** Returns the latest `entries` that fit in `maxLength` characters, with one separator each. */
export function takeLatestEntries(entries, maxLength) {
  let startIndex = entries.length;
  let length = 0;
  while (startIndex > 0 && length + entries[startIndex - 1].length < maxLength) {
    startIndex -= 1;
    length += entries[startIndex].length + 1;
  }
  return entries.slice(startIndex);
}
