import { insertLocalAssets } from '../database/assetRepository';
import { CodedError } from '../domain/errors';
import type { FileReference } from '../domain/fileReference';
import { MAX_FILE_BYTES } from '../domain/limits';
import type { ExternalFile } from '../services/FilePicker';
import type { FileInfo } from '../services/FileStore';
import type { Services } from '../services/Services';
import { getRelativeAssetPath } from './assetPaths';
import { copyIntoLibrary, moveIntoLibrary } from './copyIntoLibrary';
import { getMimeType } from './mimeType';

const ICON_SIDE_PIXELS = 256;

function assertAcceptableFile({ isDirectory, sizeBytes }: FileInfo): void {
  if (isDirectory) {
    throw new CodedError('unsupportedFileType', 'The item is a directory');
  }
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new CodedError(
      'fileTooLarge',
      `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`,
    );
  }
}

/** A file provider may report no size, so the actual size is checked too. */
async function checkExternalFile(
  { fileStore }: Services,
  file: ExternalFile,
): Promise<FileInfo> {
  assertAcceptableFile(file);
  const info = await fileStore.getFileInfo(file.path);
  if (!info) {
    throw new CodedError('fileUnreadable', 'Nothing exists at file.path');
  }
  assertAcceptableFile(info);
  return info;
}

function registerAsset({ database }: Services, id: string): Promise<void> {
  return database.runTransaction(transaction =>
    insertLocalAssets(transaction, [
      { id, localPath: getRelativeAssetPath(id) },
    ]),
  );
}

/**
 * Copies `file` into the library. Unless a saved license refers to it by then,
 * the next launch deletes it.
 */
export async function stageFile(
  services: Services,
  file: ExternalFile,
): Promise<FileReference> {
  const info = await checkExternalFile(services, file);
  const assetId = services.createUuid();
  await copyIntoLibrary(services, file.path, assetId);
  await registerAsset(services, assetId);
  return {
    assetId,
    title: file.fileName,
    fileName: file.fileName,
    mimeType: file.mimeType ?? getMimeType(file.fileName),
    sizeBytes: info.sizeBytes,
  };
}

/** Stores a resized copy of the image, and resolves to its asset id. */
export async function stageIcon(
  services: Services,
  imagePath: string,
): Promise<string> {
  const resizedPath = await services.imageResizer.resizeImage(
    imagePath,
    ICON_SIDE_PIXELS,
  );
  const assetId = services.createUuid();
  await moveIntoLibrary(services.fileStore, resizedPath, assetId);
  await registerAsset(services, assetId);
  return assetId;
}

export async function stageIconFile(
  services: Services,
  file: ExternalFile,
): Promise<string> {
  await checkExternalFile(services, file);
  return stageIcon(services, file.path);
}
