import { formatLogEntry } from '../../src/domain/diagnostics/logEntry';

const MAX_ENTRY_COUNT = 500;

export function createFakeLogger({ clock }) {
  let entries = [];
  return {
    log(eventName, details) {
      const entry = formatLogEntry(clock.getTime(), eventName, details);
      entries = [...entries, entry].slice(-MAX_ENTRY_COUNT);
    },
    readEntries: async () => entries,
  };
}
