import {
  copyFile,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';
import type { FileStore } from '../FileStore';
import { detectFullDisk } from './diskSpace';
import { toFileUri } from './fileUri';

/**
 * File contents go through expo-file-system, because react-native-fs converts
 * them to base64 in JavaScript.
 */
export const fileStore: FileStore = {
  libraryDirectory: `${LibraryDirectoryPath}/Application Support/Keyfolio`,
  temporaryDirectory: TemporaryDirectoryPath.replace(/\/$/, ''),

  async getFileInfo(path) {
    if (!(await exists(path))) {
      return null;
    }
    const info = await stat(path);
    return { sizeBytes: info.size, isDirectory: info.isDirectory() };
  },

  createDirectory: path => detectFullDisk(() => mkdir(path)),

  listDirectory: async path => ((await exists(path)) ? readdir(path) : []),

  copyFile: (sourcePath, destinationPath) =>
    detectFullDisk(() => copyFile(sourcePath, destinationPath)),

  moveFile: (sourcePath, destinationPath) =>
    detectFullDisk(() => moveFile(sourcePath, destinationPath)),

  async deletePath(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },

  readBytes: async path => new File(toFileUri(path)).bytes(),

  writeText(path, text) {
    const bytes = new TextEncoder().encode(text);
    return detectFullDisk(
      () => new File(toFileUri(path)).write(bytes),
      bytes.length,
    );
  },

  getFileUri: toFileUri,
};
