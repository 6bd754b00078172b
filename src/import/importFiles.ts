import { uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { listAssetIds, type License } from '../domain/license';
import { MAX_ARCHIVE_BYTES } from '../domain/transferLimits';
import { getAssetPath } from '../files/assetPaths';
import { copyIntoLibrary } from '../files/copyIntoLibrary';
import { withTemporaryDirectory } from '../files/temporaryDirectory';
import type { FileStore } from '../services/FileStore';
import { forEachChunk, type Task } from '../services/task';
import { extractEntries, type ArchiveEntry } from './archive';
import type { ArchivedFiles } from './importData';
import { assertWithinLimit } from './ImportError';
import type { ImportServices } from './importSource';

/** Small, since an entry that lies about its size shows only once extracted. */
const ENTRIES_PER_EXTRACTION = 20;

export interface PendingFile {
  assetId: string;
  entry: ArchiveEntry;
}

/** Returns the files of `licenses` that the archive has and the device lacks. */
export async function listPendingFiles(
  fileStore: FileStore,
  files: ArchivedFiles | undefined,
  licenses: readonly License[],
): Promise<PendingFile[]> {
  if (!files) {
    return [];
  }
  const pendingFiles: PendingFile[] = [];
  for (const assetId of new Set(licenses.flatMap(listAssetIds))) {
    const entry = files.entriesByAssetId.get(assetId);
    const path = getAssetPath(fileStore, assetId);
    if (entry && !(await fileStore.getFileInfo(path))) {
      pendingFiles.push({ assetId, entry });
    }
  }
  const sizeBytes = sumBy(pendingFiles, file => file.entry.sizeBytes);
  assertWithinLimit('archiveTooLarge', sizeBytes, MAX_ARCHIVE_BYTES);
  return pendingFiles;
}

/** Appends to `copiedAssetIds` as it goes, so that a failure can be undone. */
export function copyPendingFiles(
  services: ImportServices,
  { archive }: ArchivedFiles,
  pendingFiles: readonly PendingFile[],
  copiedAssetIds: string[],
  task: Task,
): Promise<void> {
  const copyFiles = (files: PendingFile[]) =>
    withTemporaryDirectory(services, async directory => {
      const entries = uniqBy(
        files.map(file => file.entry),
        entry => entry.name,
      );
      await extractEntries(services, archive, entries, directory);
      for (const { assetId, entry } of files) {
        await copyIntoLibrary(services, `${directory}/${entry.name}`, assetId);
        copiedAssetIds.push(assetId);
      }
    });
  return forEachChunk(pendingFiles, task, copyFiles, ENTRIES_PER_EXTRACTION);
}
