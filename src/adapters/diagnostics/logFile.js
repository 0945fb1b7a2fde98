import RNFS from 'react-native-fs';
import { MINUTE_MS } from '../../constants/time';
import { takeLatestEntries } from '../../domain/diagnostics/retention';

// On a full disk, a retry for each new entry would encode all unwritten entries each time.
const RETRY_INTERVAL_MS = MINUTE_MS;

async function readLines(path) {
  const text = (await RNFS.exists(path)) ? await RNFS.readFile(path) : '';
  return text.split('\n').filter(Boolean);
}

/**
 * An append-only file of ASCII lines. At `maxLength` bytes it replaces its one predecessor.
 * Neither system includes the caches directory in a backup.
 */
export function createLogFile({ logName, maxLength, clock }) {
  const currentPath = `${RNFS.CachesDirectoryPath}/diagnostics-${logName}.log`;
  const previousPath = `${currentPath}.1`;
  let unwrittenEntries = [];
  let isWriteQueued = false;
  let failedAt = -Infinity;
  let queue = Promise.resolve();

  async function rotateFullFile() {
    const { size } = await RNFS.stat(currentPath);
    if (size >= maxLength) {
      // On iOS moveFile does not overwrite.
      if (await RNFS.exists(previousPath)) {
        await RNFS.unlink(previousPath);
      }
      await RNFS.moveFile(currentPath, previousPath);
    }
  }

  async function writeBatch() {
    isWriteQueued = false;
    let batch = unwrittenEntries;
    unwrittenEntries = [];
    try {
      // The leading separator ends a line that an interrupted write left incomplete.
      await RNFS.appendFile(currentPath, `\n${batch.join('\n')}`);
      batch = [];
      await rotateFullFile();
    } catch {
      // Logging this failure would start another write.
      failedAt = clock.getTime();
      unwrittenEntries = [...batch, ...unwrittenEntries];
    }
  }

  async function readAllEntries() {
    const storedEntries = [...(await readLines(previousPath)), ...(await readLines(currentPath))];
    return takeLatestEntries([...storedEntries, ...unwrittenEntries], maxLength);
  }

  return {
    /** Uses no timer, which a headless process may not outlive. Writes one batch at a time. */
    append(entry) {
      unwrittenEntries = takeLatestEntries([...unwrittenEntries, entry], maxLength);
      if (!isWriteQueued && Math.abs(clock.getTime() - failedAt) >= RETRY_INTERVAL_MS) {
        isWriteQueued = true;
        queue = queue.then(writeBatch);
      }
    },

    readEntries() {
      const result = queue.then(readAllEntries);
      queue = Promise.allSettled([result]);
      return result;
    },
  };
}
