import { listContents, unzip, zip } from 'react-native-zip-archive';
import { CodedError, getErrorCode } from '../../domain/errors';
import type { ZipArchive } from '../ZipArchive';
import { detectFullDisk } from './diskSpace';

/** The library's codes do not separate a damaged archive from a missing one. */
function throwReadError(error: unknown): never {
  if (getErrorCode(error) === 'diskFull') {
    throw error;
  }
  throw new CodedError('invalidArchive', 'archivePath is not a readable ZIP', {
    cause: error,
  });
}

/**
 * The library's path traversal check standardizes the output directory and each
 * entry's path. That removes `/private` only from a path that exists, so it
 * refuses every entry under a device's temporary directory, in `/private/var`.
 * `/var` is a symbolic link to the same directory.
 */
function removePrivatePrefix(path: string): string {
  return path.replace(/^\/private\/var\//, '/var/');
}

export const zipArchive: ZipArchive = {
  async listEntries(archivePath) {
    const entries = await listContents(archivePath).catch(throwReadError);
    return entries.map(({ path, size, isDirectory }) => ({
      name: path,
      sizeBytes: size,
      isDirectory,
    }));
  },

  async extractEntries(archivePath, entryNames, outputDirectory) {
    // The library rejects an empty list of entries.
    if (entryNames.length > 0) {
      await detectFullDisk(() =>
        unzip(archivePath, removePrivatePrefix(outputDirectory), {
          entries: entryNames,
        }),
      ).catch(throwReadError);
    }
  },

  async createArchive(sourceDirectory, archivePath) {
    await detectFullDisk(() => zip(sourceDirectory, archivePath));
  },
};
