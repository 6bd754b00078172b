import { findReferencedAssetIds } from '../database/assetReferences';
import { insertLocalAssets } from '../database/assetRepository';
import {
  writeLocalChanges,
  writeNewLicenses,
  type LocalChange,
} from '../database/writeLocalChanges';
import { CodedError } from '../domain/errors';
import { getAssetPath, getRelativeAssetPath } from '../files/assetPaths';
import type { Transaction } from '../services/Database';
import { catchAndLog } from '../services/logFailure';
import {
  createSubtask,
  forEachChunk,
  throwIfCancelled,
  type Task,
} from '../services/task';
import { buildImportChanges } from './buildImportChanges';
import {
  classifyRows,
  isImported,
  loadLibrarySnapshot,
  type ClassifiedRow,
  type LibrarySnapshot,
} from './classifyRows';
import { keepsLicenseIds } from './importData';
import { copyPendingFiles, listPendingFiles } from './importFiles';
import type { ImportServices } from './importSource';
import type { Review } from './reviewImport';
import { hasOpenQuestion } from './table/questions';

export interface ImportResult {
  /** As classified inside the transaction. */
  rows: ClassifiedRow[];
  changes: LocalChange[];
  previousLibrary: LibrarySnapshot;
  fileCount: number;
}

async function writeRecords(
  transaction: Transaction,
  { data, rows: reviewedRows }: Review,
  includedRowNumbers: ReadonlySet<number>,
  services: ImportServices,
  task: Task,
): Promise<Omit<ImportResult, 'fileCount'>> {
  // Classified again, since a sync may have changed the library meanwhile. A
  // row that the review showed as skipped stays skipped.
  const previousLibrary = await loadLibrarySnapshot(transaction, data);
  const rows = classifyRows(reviewedRows, previousLibrary).map((row, index) => {
    const reviewedRow = reviewedRows[index] ?? row;
    return isImported(reviewedRow, includedRowNumbers) ? row : reviewedRow;
  });
  const importedRows = rows
    .filter(row => isImported(row, includedRowNumbers))
    .map(({ row }) => row);

  const { categoryChanges, licenseChanges, accessChanges } = buildImportChanges(
    data,
    importedRows,
    previousLibrary,
  );
  const writeLicenses = keepsLicenseIds(data)
    ? writeLocalChanges
    : writeNewLicenses;

  // Sync pushes the records in the order in which they are written.
  let changes = await writeLocalChanges(transaction, categoryChanges, services);
  await forEachChunk(licenseChanges, task, async chunk => {
    changes = changes.concat(await writeLicenses(transaction, chunk, services));
  });
  await forEachChunk(accessChanges, { signal: task.signal }, async chunk => {
    changes = changes.concat(
      await writeLocalChanges(transaction, chunk, services),
    );
  });
  return { rows, changes, previousLibrary };
}

/** Keeps a file that the library refers to, since sync may count on it by now. */
async function deleteCopiedFiles(
  { database, fileStore, logger }: ImportServices,
  assetIds: readonly string[],
): Promise<void> {
  const referencedIds = await catchAndLog(
    logger,
    'findReferencedAssetIds',
    database.runTransaction(findReferencedAssetIds),
  );
  for (const assetId of assetIds.filter(id => !referencedIds?.has(id))) {
    await catchAndLog(
      logger,
      'deleteCopiedFile',
      fileStore.deletePath(getAssetPath(fileStore, assetId)),
    );
  }
}

/**
 * Copies the files in, then writes every record in one transaction. A failure
 * or a cancellation leaves the library as it was. After a success, the ids in
 * `review` are taken: importing the file again needs a new review.
 */
export async function commitImport(
  review: Review,
  includedRowNumbers: ReadonlySet<number>,
  services: ImportServices,
  task: Task = {},
): Promise<ImportResult> {
  const { data, library, rows } = review;
  if (hasOpenQuestion(data.questions)) {
    throw new CodedError('openQuestion', 'data.questions has a null answer');
  }
  const { database, fileStore } = services;
  const reviewedLicenses = rows
    .filter(row => isImported(row, includedRowNumbers))
    .map(({ row }) => row.license);
  const pendingFiles = await listPendingFiles(
    fileStore,
    data.files,
    library.licenses.concat(reviewedLicenses),
  );
  const fileProgressShare = pendingFiles.length > 0 ? 0.7 : 0;
  const assetIds: string[] = [];

  try {
    if (data.files) {
      const fileTask = createSubtask(task, 0, fileProgressShare);
      await copyPendingFiles(
        services,
        data.files,
        pendingFiles,
        assetIds,
        fileTask,
      );
    }
    return await database.runTransaction(async transaction => {
      await insertLocalAssets(
        transaction,
        assetIds.map(id => ({ id, localPath: getRelativeAssetPath(id) })),
      );
      const result = await writeRecords(
        transaction,
        review,
        includedRowNumbers,
        services,
        createSubtask(task, fileProgressShare, 1),
      );
      throwIfCancelled(task);
      return { ...result, fileCount: assetIds.length };
    });
  } catch (error) {
    await deleteCopiedFiles(services, assetIds);
    throw error;
  }
}
