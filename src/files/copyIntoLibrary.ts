import type { FileStore } from '../services/FileStore';
import { getAssetDirectory, getAssetPath } from './assetPaths';
import {
  withTemporaryDirectory,
  type TemporaryDirectoryServices,
} from './temporaryDirectory';

/** `sourcePath` must be a complete file that the app owns. */
export async function moveIntoLibrary(
  fileStore: FileStore,
  sourcePath: string,
  assetId: string,
): Promise<void> {
  await fileStore.createDirectory(getAssetDirectory(fileStore));
  await fileStore.moveFile(sourcePath, getAssetPath(fileStore, assetId));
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
