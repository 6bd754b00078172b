import { findReferencedAssetIds } from '../database/assetReferences';
import {
  deleteAssetTombstones,
  listAssets,
  putAssets,
  type AssetRow,
} from '../database/assetRepository';
import { deleteExpiredRevisions } from '../database/revisionRepository';
import { readSyncState } from '../database/syncStateRepository';
import type { License } from '../domain/license';
import type { Transaction } from '../services/Database';
import { logFailure } from '../services/logFailure';
import type { Services } from '../services/Services';
import {
  getAssetDirectory,
  getAssetFileName,
  getRelativeAssetPath,
} from './assetPaths';

type CleanupServices = Pick<
  Services,
  'clock' | 'database' | 'fileStore' | 'logger'
>;

/** Makes the rows match the references, and the files that really exist. */
async function reconcileAssetRows(
  transaction: Transaction,
  referencedIds: ReadonlySet<string>,
  fileNames: ReadonlySet<string>,
): Promise<void> {
  const rows = await listAssets(transaction, [
    'staged',
    'pending',
    'failed',
    'synced',
    'unavailable',
  ]);
  const rowsById = new Map(rows.map(row => [row.id, row]));
  const repairedRows = [...referencedIds].flatMap((id): AssetRow[] => {
    const hasFile = fileNames.has(getAssetFileName(id));
    const localPath = hasFile ? getRelativeAssetPath(id) : null;
    const row = rowsById.get(id);
    return row?.localPath === localPath && row.syncState !== 'staged'
      ? []
      : [{ id, localPath, syncState: 'pending' }];
  });
  const tombstones = rows
    .filter(row => !referencedIds.has(row.id))
    .map(({ id }): AssetRow => ({ id, localPath: null, syncState: 'deleted' }));
  await putAssets(transaction, [...repairedRows, ...tombstones]);

  const hasNeverSynced = !(await readSyncState(transaction, 'accountId'));
  if (hasNeverSynced) {
    await deleteAssetTombstones(
      transaction,
      tombstones.map(row => row.id),
    );
  }
}

/** One entry that cannot be deleted does not keep the others. */
async function deleteEntries(
  { fileStore, logger }: CleanupServices,
  directory: string,
  entryNames: readonly string[],
): Promise<void> {
  for (const entryName of entryNames) {
    await fileStore
      .deletePath(`${directory}/${entryName}`)
      .catch(error => logFailure(logger, 'deleteUnusedFile', error));
  }
}

/**
 * Deletes expired revisions, temporary files, and the assets that nothing
 * refers to. Call it only at launch: an editor's staged file is unreferenced.
 */
export async function cleanUpStorage(
  services: CleanupServices,
  liveLicenses?: readonly License[],
): Promise<void> {
  const { clock, database, fileStore } = services;
  const assetDirectory = getAssetDirectory(fileStore);
  const fileNames = await fileStore.listDirectory(assetDirectory);

  // Rows commit first, so an interruption leaves only files without a row.
  const retainedFileNames = await database.runTransaction(async transaction => {
    await deleteExpiredRevisions(transaction, clock.getTimeMs());
    const referencedIds = await findReferencedAssetIds(
      transaction,
      liveLicenses,
    );
    await reconcileAssetRows(transaction, referencedIds, new Set(fileNames));
    return new Set([...referencedIds].map(getAssetFileName));
  });

  await deleteEntries(
    services,
    assetDirectory,
    fileNames.filter(fileName => !retainedFileNames.has(fileName)),
  );
  await deleteEntries(
    services,
    fileStore.temporaryDirectory,
    await fileStore.listDirectory(fileStore.temporaryDirectory),
  );
}
