import { formatLogEntry } from '../../src/domain/diagnostics/logEntry';
import {
  getLogName,
  MAX_LENGTH_BY_LOG_NAME,
  takeLatestEntries,
} from '../../src/domain/diagnostics/retention';

/** @returns {import('../../src/adapters/contracts').Logger} */
export function createFakeLogger({ clock, persistence }) {
  const readEntries = logName => persistence.read(`logger.${logName}`, []);

  return {
    log(eventName, details) {
      const logName = getLogName(eventName);
      const entry = formatLogEntry(clock.getTime(), eventName, details);
      persistence.write(
        `logger.${logName}`,
        takeLatestEntries([...readEntries(logName), entry], MAX_LENGTH_BY_LOG_NAME[logName]),
      );
    },
    readLogs: async () => ({ events: readEntries('events'), triggers: readEntries('triggers') }),
  };
}
