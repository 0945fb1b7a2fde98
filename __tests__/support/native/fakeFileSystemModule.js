// The native side of react-native-fs, with the paths and failures of each platform's source.
import { Platform } from 'react-native';

const ANDROID_DATA_PATH = '/data/user/0/app.onthedot.alarm';
const IOS_DATA_PATH = '/var/mobile/Containers/Data/Application/0A1B';
const DISK_FULL_MESSAGE = 'write failed: ENOSPC (No space left on device)';

const CONSTANTS_BY_PLATFORM = {
  android: {
    RNFSCachesDirectoryPath: `${ANDROID_DATA_PATH}/cache`,
    RNFSDocumentDirectoryPath: `${ANDROID_DATA_PATH}/files`,
    RNFSTemporaryDirectoryPath: `${ANDROID_DATA_PATH}/cache`,
  },
  ios: {
    RNFSCachesDirectoryPath: `${IOS_DATA_PATH}/Library/Caches`,
    RNFSMainBundlePath: '/var/containers/Bundle/Application/2C3D/On the Dot.app',
    RNFSLibraryDirectoryPath: `${IOS_DATA_PATH}/Library`,
    RNFSTemporaryDirectoryPath: `${IOS_DATA_PATH}/tmp/`,
  },
};

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

/** `disk` is the state behind the module. A file is `{ sizeBytes, durationSec?, text? }`. */
export function createFakeFileSystemModule() {
  const constants = CONSTANTS_BY_PLATFORM[Platform.OS];
  const disk = {
    reset() {
      const directories = Object.values(constants).map(path => path.replace(/\/$/, ''));
      Object.assign(disk, { files: new Map(), directories: new Set(directories), isFull: false });
    },
    readFile(path) {
      assertExists(path);
      return disk.files.get(path);
    },
    writeFile(path, file) {
      assertExists(getParentPath(path));
      // A write that fails on a full disk leaves a partial file.
      disk.files.set(path, disk.isFull ? { sizeBytes: 0, durationSec: null } : file);
      if (disk.isFull) {
        throw new Error(DISK_FULL_MESSAGE);
      }
    },
  };
  const listPaths = () => [...disk.directories, ...disk.files.keys()];

  function assertExists(path) {
    if (!listPaths().includes(path)) {
      throw Object.assign(new Error(`ENOENT: no such file or directory, open '${path}'`), {
        code: 'ENOENT',
      });
    }
  }

  const nativeModule = {
    ...constants,
    addListener() {},
    removeListeners() {},
    exists: async path => listPaths().includes(path),
    mkdir: async path => disk.directories.add(path),
    stat: async path => ({ size: disk.readFile(path).sizeBytes }),
    getFSInfo: async () => ({ totalSpace: 64e9, freeSpace: disk.isFull ? 0 : 8e9 }),
    copyFile: async (sourcePath, targetPath) =>
      disk.writeFile(targetPath, disk.readFile(sourcePath)),
    readFile: async path => Buffer.from(disk.readFile(path).text).toString('base64'),
    async appendFile(path, base64Text) {
      if (disk.isFull) {
        throw new Error(DISK_FULL_MESSAGE);
      }
      const text = (disk.files.get(path)?.text ?? '') + Buffer.from(base64Text, 'base64');
      disk.writeFile(path, { text, sizeBytes: Buffer.byteLength(text) });
    },
    async moveFile(sourcePath, targetPath) {
      if (Platform.OS === 'ios' && disk.files.has(targetPath)) {
        throw new Error('An item with the same name already exists.');
      }
      assertExists(getParentPath(targetPath));
      disk.files.set(targetPath, disk.readFile(sourcePath));
      disk.files.delete(sourcePath);
    },
    async readDir(directory) {
      assertExists(directory);
      return listPaths()
        .filter(path => getParentPath(path) === directory)
        .map(path => ({ path, name: path.slice(directory.length + 1) }));
    },
    async unlink(rootPath) {
      assertExists(rootPath);
      for (const path of listPaths().filter(other => `${other}/`.startsWith(`${rootPath}/`))) {
        disk.files.delete(path);
        disk.directories.delete(path);
      }
    },
  };

  disk.reset();
  return { nativeModule, disk };
}
