// The audio files of the fake phone, by URI. The fake sound files and the fake player share them.
// An entry is `{ sizeBytes, durationSec }` when a test or a scenario declares the file, where a
// null duration means that it cannot be decoded. An entry for a real file has a `blobId` instead.
import { SYSTEM_SOUNDS } from '../../src/constants/systemSounds';

const PERSISTENCE_KEY = 'audioDisk';

export const TONES_DIRECTORY = 'bundle/';
export const SOUNDS_DIRECTORY = 'sounds/';
export const STAGING_DIRECTORY = 'staging/';

const TONE_ENTRIES = Object.fromEntries(
  SYSTEM_SOUNDS.map(({ fileUri, durationSec }) => [
    TONES_DIRECTORY + fileUri,
    { durationSec, toneFileName: fileUri },
  ]),
);

export function createFakeAudioDisk(persistence) {
  const readEntries = () => persistence.read(PERSISTENCE_KEY, {});

  return {
    read: uri => TONE_ENTRIES[uri] ?? readEntries()[uri],

    write(entriesByUri) {
      persistence.write(PERSISTENCE_KEY, { ...readEntries(), ...entriesByUri });
    },

    remove(uri) {
      const entries = { ...readEntries() };
      delete entries[uri];
      persistence.write(PERSISTENCE_KEY, entries);
    },

    listUris: (directory = '') =>
      Object.keys(readEntries()).filter(uri => uri.startsWith(directory)),
  };
}
