import { DEFAULT_SOUND_ID } from '../../src/constants/systemSounds';
import { chooseFile, getAudioUrl, isBrowser, removeBlob, saveBlob } from './browserAudio';
import {
  createFakeAudioDisk,
  SOUNDS_DIRECTORY,
  STAGING_DIRECTORY,
  TONES_DIRECTORY,
} from './fakeAudioDisk';

const PICKED_URI = 'content://fake.documents/1';

const getUri = ({ kind, fileName }) =>
  (kind === 'system' ? TONES_DIRECTORY : SOUNDS_DIRECTORY) + fileName;
const getStagedUri = ({ id, format }) => `${STAGING_DIRECTORY}${id}.${format}`;

async function chooseBrowserFile() {
  const file = await chooseFile();
  return file && { name: file.name, mimeType: file.type || null, sizeBytes: file.size, blob: file };
}

/** @returns {import('../../src/adapters/contracts').SoundFiles} */
export function createFakeSoundFiles({ platform, persistence }) {
  const disk = createFakeAudioDisk(persistence);
  const isAndroid = platform === 'android';
  let pickedFile = null;

  async function removeEntry(uri) {
    const blobId = disk.read(uri)?.blobId;
    disk.remove(uri);
    if (blobId) {
      await removeBlob(blobId);
    }
  }

  function assertFreeSpace() {
    if (persistence.read('isAudioDiskFull', false)) {
      throw Object.assign(new Error('File write failed with freeSpace=0'), { code: 'DISK_FULL' });
    }
  }

  return {
    canDecodeCaf: !isAndroid,

    async pickFile() {
      const declaredFile = persistence.read('nextPickedFile', null);
      persistence.write('nextPickedFile', null);
      pickedFile = declaredFile ?? (isBrowser() ? await chooseBrowserFile() : null);
      if (!pickedFile) {
        return null;
      }
      const { name = null, mimeType = null, sizeBytes, isSizeReported = true } = pickedFile;
      return { uri: PICKED_URI, name, mimeType, sizeBytes: isSizeReported ? sizeBytes : null };
    },

    async stageFile({ id, format }) {
      assertFreeSpace();
      const { blob, durationSec, sizeBytes } = pickedFile;
      const uri = getStagedUri({ id, format });
      disk.write({ [uri]: blob ? { sizeBytes, blobId: id } : { sizeBytes, durationSec } });
      if (blob) {
        await saveBlob(id, blob);
      }
      return { uri, sizeBytes };
    },

    async storeFile({ id, format }) {
      assertFreeSpace();
      const stagedUri = getStagedUri({ id, format });
      const fileName = `${id}.${isAndroid ? format : 'caf'}`;
      disk.write({ [SOUNDS_DIRECTORY + fileName]: disk.read(stagedUri) });
      disk.remove(stagedUri);
      return fileName;
    },

    async clearStagedFiles() {
      await Promise.all(disk.listUris(STAGING_DIRECTORY).map(removeEntry));
    },

    async listFileNames() {
      return disk.listUris(SOUNDS_DIRECTORY).map(uri => uri.slice(SOUNDS_DIRECTORY.length));
    },

    removeFile: fileName => removeEntry(SOUNDS_DIRECTORY + fileName),

    getUri,

    controls: {
      /**
       * Declares the result of the next pick:
       * `{ name, mimeType, sizeBytes, durationSec, isSizeReported }`. Without one, the preview opens
       * the browser's file chooser and a test sees a cancelled picker.
       */
      setNextPick: file => persistence.write('nextPickedFile', file),

      setDiskFull: isFull => persistence.write('isAudioDiskFull', isFull),

      /** Stores a file for each Sound record. */
      addFiles(sounds) {
        const entries = sounds.map(({ fileUri, sizeBytes, durationSec }) => [
          SOUNDS_DIRECTORY + fileUri,
          { sizeBytes, durationSec },
        ]);
        disk.write(Object.fromEntries(entries));
      },

      /** Returns the URIs of all staged and stored files. */
      getFileUris: () => disk.listUris(),

      /** Like the native players, it substitutes the bundled default tone for a missing file. */
      getPlaybackUri: sound =>
        getAudioUrl(disk.read(getUri(sound)) ?? { toneFileName: `${DEFAULT_SOUND_ID}.wav` }),
    },
  };
}
