import { formatLogEntry } from '../../domain/diagnostics/logEntry';
import { getLogName, MAX_LENGTH_BY_LOG_NAME } from '../../domain/diagnostics/retention';
import { createLogFile } from './logFile';

/** @returns {import('../contracts').Logger} */
export function createLogger({ clock }) {
  const openFile = logName =>
    createLogFile({ logName, maxLength: MAX_LENGTH_BY_LOG_NAME[logName], clock });
  const filesByLogName = { events: openFile('events'), triggers: openFile('triggers') };

  return {
    log(eventName, details) {
      const entry = formatLogEntry(clock.getTime(), eventName, details);
      filesByLogName[getLogName(eventName)].append(entry);
    },
    readLogs: async () => ({
      events: await filesByLogName.events.readEntries(),
      triggers: await filesByLogName.triggers.readEntries(),
    }),
  };
}
