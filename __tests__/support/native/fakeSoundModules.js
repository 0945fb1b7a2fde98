// The native modules behind the sound adapters: the document picker, react-native-fs, expo-audio
// and the iOS transcoder.
import fs from 'node:fs';
import path from 'node:path';
import { NativeModules, Platform } from 'react-native';
import { TONE_DURATION_SEC } from '../../../src/constants/systemSounds';
import { createFakeExpoAudioModule } from './fakeExpoAudioModule';
import { createFakeFileSystemModule } from './fakeFileSystemModule';

const TONES_DIRECTORY = path.resolve(__dirname, '../../../assets/sounds');
const ANDROID_DOCUMENT_URI = 'content://com.android.providers.media.documents/document/audio%3A7';

/** Android lends a content URI. iOS puts a copy in the app's inbox and percent-encodes its URI. */
function exposePickedFile(file, { nativeModule, disk }) {
  if (Platform.OS === 'android') {
    disk.files.set(ANDROID_DOCUMENT_URI, file);
    return ANDROID_DOCUMENT_URI;
  }
  const inboxPath = `${nativeModule.RNFSTemporaryDirectoryPath}app.onthedot.alarm-Inbox`;
  const fileName = file.name ?? 'audio';
  disk.directories.add(inboxPath);
  disk.files.set(`${inboxPath}/${fileName}`, file);
  return `file://${inboxPath}/${encodeURIComponent(fileName)}`;
}

function findAudioFile(uri, { nativeModule, disk }) {
  const location = decodeURIComponent(uri);
  const tonePrefix =
    Platform.OS === 'android' ? 'asset:///' : `file://${nativeModule.RNFSMainBundlePath}/`;
  if (location.startsWith(tonePrefix)) {
    const isBundled = fs.existsSync(path.join(TONES_DIRECTORY, location.slice(tonePrefix.length)));
    return isBundled ? { durationSec: TONE_DURATION_SEC } : undefined;
  }
  return disk.files.get(location.replace(/^file:\/\//, ''));
}

/**
 * Call it once, before anything requires the sound adapters. On iOS, assign the returned
 * `transcodeSound` to the mocked AlarmSystem module.
 */
export function installFakeSoundModules() {
  const fileSystem = createFakeFileSystemModule();
  const { disk } = fileSystem;
  const audio = createFakeExpoAudioModule(uri => findAudioFile(uri, fileSystem));
  let nextPick = null;

  NativeModules.RNFSManager = fileSystem.nativeModule;
  NativeModules.RNDocumentPicker = {
    async pick() {
      const file = nextPick;
      nextPick = null;
      if (!file) {
        throw Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });
      }
      const { name = null, mimeType = null, sizeBytes, isSizeReported = true } = file;
      const uri = exposePickedFile(file, fileSystem);
      const size = isSizeReported ? sizeBytes : null;
      return [{ uri, name, size, type: mimeType, nativeType: mimeType, error: null }];
    },
  };
  // These three packages are the bridge between expo-audio and the native runtime.
  jest.doMock('expo-modules-core', () => ({ requireNativeModule: () => audio.nativeModule }));
  jest.doMock('expo', () => ({}));
  jest.doMock('expo-asset', () => ({ Asset: class {} }));

  const getPlayers = () => [...audio.state.players];

  return {
    async transcodeSound(sourcePath, fileName, shouldRepeat) {
      if (disk.isFull) {
        throw new Error('The operation could not be completed');
      }
      const source = disk.readFile(sourcePath);
      const targetPath = `${fileSystem.nativeModule.RNFSLibraryDirectoryPath}/Sounds/${fileName}`;
      const durationSec = Math.min(shouldRepeat ? Infinity : source.durationSec, 29.9);
      disk.writeFile(targetPath, { ...source, durationSec });
    },
    reset() {
      nextPick = null;
      disk.reset();
      getPlayers().forEach(player => player.release());
    },
    setNextPick(file) {
      nextPick = file;
    },
    setDiskFull(isFull) {
      disk.isFull = isFull;
    },
    getFileUris: () => [...disk.files.keys()].filter(key => key !== ANDROID_DOCUMENT_URI),
    getPlayingFileName: () =>
      getPlayers()
        .filter(player => player.playing)
        .map(player => path.basename(player.uri))
        .join(' and ') || null,
    getPlayers,
    getAudioMode: () => audio.state.audioMode,
  };
}
