import { sum } from 'es-toolkit/math';
import { CodedError } from '../domain/errors';
import { listAssetIds, listLicenseFiles } from '../domain/license';
import {
  MAX_ARCHIVE_BYTES,
  MAX_BACKUP_JSON_BYTES,
} from '../domain/transferLimits';
import { getAssetPath } from '../files/assetPaths';
import { withTemporaryDirectory } from '../files/temporaryDirectory';
import type { FileStore } from '../services/FileStore';
import type { Services } from '../services/Services';
import { createSubtask, forEachChunk, type Task } from '../services/task';
import {
  BACKUP_DOCUMENT_NAME,
  BACKUP_FILE_DIRECTORY,
  getBackupEntryName,
  type LibraryDocument,
} from './libraryDocument';

const FILES_PER_PROGRESS_STEP = 20;

export interface MissingFile {
  licenseName: string;
  /** Null for the license's icon. */
  title: string | null;
}

async function findFiles(fileStore: FileStore, { licenses }: LibraryDocument) {
  const sizesByAssetId = new Map<string, number>();
  const missingFiles: MissingFile[] = [];
  for (const license of licenses) {
    for (const assetId of listAssetIds(license)) {
      const info = await fileStore.getFileInfo(
        getAssetPath(fileStore, assetId),
      );
      if (info) {
        sizesByAssetId.set(assetId, info.sizeBytes);
        continue;
      }
      const file = listLicenseFiles(license).find(
        reference => reference.assetId === assetId,
      );
      missingFiles.push({
        licenseName: license.name,
        title: file?.title ?? null,
      });
    }
  }
  return { sizesByAssetId, missingFiles };
}

/** A backup that a restore would refuse must not look like a success. */
function assertRestorable(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new CodedError(
      'backupTooLarge',
      `sizeBytes ${sizeBytes} exceeds the restore limit of ${maxBytes}`,
    );
  }
}

/** Resolves to the files that the archive lacks, since this device does. */
export async function writeBackup(
  document: LibraryDocument,
  archivePath: string,
  services: Services,
  task: Task,
): Promise<MissingFile[]> {
  const { fileStore, zipArchive } = services;
  const { sizesByAssetId, missingFiles } = await findFiles(fileStore, document);
  assertRestorable(sum([...sizesByAssetId.values()]), MAX_ARCHIVE_BYTES);

  await withTemporaryDirectory(services, async directory => {
    const documentPath = `${directory}/${BACKUP_DOCUMENT_NAME}`;
    await fileStore.writeText(documentPath, JSON.stringify(document));
    const documentInfo = await fileStore.getFileInfo(documentPath);
    assertRestorable(documentInfo?.sizeBytes ?? 0, MAX_BACKUP_JSON_BYTES);

    await fileStore.createDirectory(`${directory}/${BACKUP_FILE_DIRECTORY}`);
    async function copyFiles(assetIds: string[]) {
      for (const assetId of assetIds) {
        await fileStore.copyFile(
          getAssetPath(fileStore, assetId),
          `${directory}/${getBackupEntryName(assetId)}`,
        );
      }
    }
    await forEachChunk(
      [...sizesByAssetId.keys()],
      createSubtask(task, 0, 0.5),
      copyFiles,
      FILES_PER_PROGRESS_STEP,
    );
    task.onProgress?.(0.5);
    await zipArchive.createArchive(directory, archivePath);
  });
  return missingFiles;
}
