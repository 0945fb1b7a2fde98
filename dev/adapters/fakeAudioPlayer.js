import { SECOND_MS } from '../../src/constants/time';
import { isBrowser, measureDuration, playAudio } from './browserAudio';
import { createFakeAudioDisk } from './fakeAudioDisk';

/** @returns {import('../../src/adapters/contracts').AudioPlayer} */
export function createFakeAudioPlayer({ persistence }) {
  const disk = createFakeAudioDisk(persistence);
  let currentPlayback = null;

  function openFile(uri) {
    const entry = disk.read(uri);
    if (!entry || entry.durationSec === null) {
      throw new Error(`Cannot decode uri=${uri}`);
    }
    return entry;
  }

  function stop() {
    currentPlayback?.finish();
    currentPlayback = null;
  }

  return {
    async readDuration(uri) {
      const entry = openFile(uri);
      return entry.blobId ? measureDuration(entry) : entry.durationSec;
    },

    async play(uri) {
      stop();
      const entry = openFile(uri);
      const playback = { uri };
      const finished = new Promise(resolve => {
        playback.finish = resolve;
      });
      currentPlayback = playback;
      const timeoutId =
        entry.durationSec && setTimeout(playback.finish, entry.durationSec * SECOND_MS);
      try {
        await (isBrowser() ? playAudio(entry, finished) : finished);
      } finally {
        clearTimeout(timeoutId);
        if (currentPlayback === playback) {
          currentPlayback = null;
        }
      }
    },

    stop,

    controls: {
      /** Returns the name of the file that is playing, or null. */
      getPlayingFileName: () => currentPlayback?.uri.split('/').pop() ?? null,
    },
  };
}
