import type { FileStore } from '../services/FileStore';
import { getAssetDirectory, getAssetPath } from './assetPaths';
import {
  withTemporaryDirectory,
  type TemporaryDirectoryServices,
} from './temporaryDirectory';

/**
 * `sourcePath` must be a complete file that the app owns. A download and a
 * restore can both deliver `assetId`. Assets are immutable, so the first stays.
 */
export async function moveIntoLibrary(
  fileStore: FileStore,
  sourcePath: string,
  assetId: string,
): Promise<void> {
  const assetPath = getAssetPath(fileStore, assetId);
  await fileStore.createDirectory(getAssetDirectory(fileStore));
  try {
    await fileStore.moveFile(sourcePath, assetPath);
  } catch (error) {
    if (!(await fileStore.getFileInfo(assetPath))) {
      throw error;
    }
  }
}

/** Copies and then renames, so that an asset is never a partial file. */
export function copyIntoLibrary(
  services: TemporaryDirectoryServices,
  sourcePath: string,
  assetId: string,
): Promise<void> {
  return withTemporaryDirectory(services, async directory => {
    const copyPath = `${directory}/${assetId}`;
    await services.fileStore.copyFile(sourcePath, copyPath);
    await moveIntoLibrary(services.fileStore, copyPath, assetId);
  });
}
