import type { FileStore } from '../services/FileStore';

const ASSET_DIRECTORY_NAME = 'assets';

export function getAssetDirectory(fileStore: FileStore): string {
  return `${fileStore.libraryDirectory}/${ASSET_DIRECTORY_NAME}`;
}

/** The iOS image loader appends `.png` to a file URL without an extension. */
export function getAssetFileName(assetId: string): string {
  return `${assetId}.asset`;
}

export function getRelativeAssetPath(assetId: string): string {
  return `${ASSET_DIRECTORY_NAME}/${getAssetFileName(assetId)}`;
}

export function getAssetPath(fileStore: FileStore, assetId: string): string {
  return `${fileStore.libraryDirectory}/${getRelativeAssetPath(assetId)}`;
}
