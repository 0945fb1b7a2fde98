import { errorCodes, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { AlarmSystem } from '../../../modules/alarm-system';
import { MAX_SOUND_BYTES } from '../../constants/limits';

const STAGING_DIRECTORY_NAME = 'sound-import';
// The iOS picker puts its own copy of the file in the temporary directory `<bundle id>-Inbox`.
const PICKER_DIRECTORY_SUFFIX = '-Inbox';

const toFileUri = path => `file://${encodeURI(path)}`;

function createAndroidLayout() {
  const soundsDirectory = `${RNFS.DocumentDirectoryPath}/sounds`;
  return {
    canDecodeCaf: false,
    soundsDirectory,
    getToneUri: fileName => `asset:///${fileName}`,
    // react-native-fs opens the picker's content URI through the content resolver.
    getSourcePath: pickedUri => pickedUri,
    async installFile(stagedPath, { id, format }) {
      const fileName = `${id}.${format}`;
      await RNFS.moveFile(stagedPath, `${soundsDirectory}/${fileName}`);
      return fileName;
    },
  };
}

function createIosLayout() {
  return {
    canDecodeCaf: true,
    soundsDirectory: `${RNFS.LibraryDirectoryPath}/Sounds`,
    getToneUri: fileName => toFileUri(`${RNFS.MainBundlePath}/${fileName}`),
    // The picker returns a percent-encoded file URI, which react-native-fs does not decode.
    getSourcePath: decodeURIComponent,
    async installFile(stagedPath, { id }) {
      const fileName = `${id}.caf`;
      // AlarmKit loops a sound. A notification plays it once, so the file itself must repeat.
      const shouldRepeat = !AlarmSystem.isAlarmKitAvailable();
      await AlarmSystem.transcodeSound(stagedPath, fileName, shouldRepeat);
      return fileName;
    },
  };
}

/** The three native writers report a full disk differently, so the free space identifies it. */
async function detectFullDisk(writeFile) {
  try {
    return await writeFile();
  } catch (error) {
    const { freeSpace } = await RNFS.getFSInfo();
    if (freeSpace >= MAX_SOUND_BYTES) {
      throw error;
    }
    const diskError = new Error(`File write failed with freeSpace=${freeSpace}`, { cause: error });
    throw Object.assign(diskError, { code: 'DISK_FULL' });
  }
}

/** @returns {import('../contracts').SoundFiles} */
export function createSoundFiles() {
  const layout = Platform.OS === 'ios' ? createIosLayout() : createAndroidLayout();
  const temporaryDirectory = RNFS.TemporaryDirectoryPath.replace(/\/$/, '');
  const stagingDirectory = `${temporaryDirectory}/${STAGING_DIRECTORY_NAME}`;
  const getStagedPath = ({ id, format }) => `${stagingDirectory}/${id}.${format}`;
  const getStoredPath = fileName => `${layout.soundsDirectory}/${fileName}`;

  return {
    canDecodeCaf: layout.canDecodeCaf,

    async pickFile() {
      try {
        const [{ uri, name, type, size }] = await pick({ type: types.audio });
        return { uri, name: name ?? null, mimeType: type ?? null, sizeBytes: size ?? null };
      } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },

    stageFile: ({ pickedUri, id, format }) =>
      detectFullDisk(async () => {
        const stagedPath = getStagedPath({ id, format });
        await RNFS.mkdir(stagingDirectory);
        await RNFS.copyFile(layout.getSourcePath(pickedUri), stagedPath);
        const { size } = await RNFS.stat(stagedPath);
        return { uri: toFileUri(stagedPath), sizeBytes: size };
      }),

    storeFile: ({ id, format }) =>
      detectFullDisk(async () => {
        await RNFS.mkdir(layout.soundsDirectory);
        return layout.installFile(getStagedPath({ id, format }), { id, format });
      }),

    async clearStagedFiles() {
      const entries = await RNFS.readDir(temporaryDirectory);
      const importDirectories = entries.filter(
        ({ name }) => name === STAGING_DIRECTORY_NAME || name.endsWith(PICKER_DIRECTORY_SUFFIX),
      );
      await Promise.all(importDirectories.map(({ path }) => RNFS.unlink(path)));
    },

    async listFileNames() {
      const directoryExists = await RNFS.exists(layout.soundsDirectory);
      return directoryExists ? RNFS.readdir(layout.soundsDirectory) : [];
    },

    async removeFile(fileName) {
      if (await RNFS.exists(getStoredPath(fileName))) {
        await RNFS.unlink(getStoredPath(fileName));
      }
    },

    getUri: ({ kind, fileName }) =>
      kind === 'system' ? layout.getToneUri(fileName) : toFileUri(getStoredPath(fileName)),
  };
}
