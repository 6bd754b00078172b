import {
  insertLocalAssets,
  listAssets,
  type AssetRow,
} from '../database/assetRepository';
import {
  getAssetDirectory,
  getAssetFileName,
  getRelativeAssetPath,
} from '../files/assetPaths';
import type { Transaction } from '../services/Database';
import type { Services } from '../services/Services';

export type AssetTransfer =
  | 'uploading'
  | 'uploadFailed'
  | 'downloading'
  | 'downloadFailed'
  | 'unavailable';

/** By asset id. */
export type AssetTransfers = Record<string, AssetTransfer | null>;

const UNSYNCED_STATES = ['pending', 'failed', 'unavailable'] as const;

function getTransfer({ localPath, syncState }: AssetRow): AssetTransfer | null {
  switch (syncState) {
    case 'pending':
      return localPath ? 'uploading' : 'downloading';
    case 'failed':
      return localPath ? 'uploadFailed' : 'downloadFailed';
    case 'unavailable':
      return 'unavailable';
    default:
      return null;
  }
}

export function toAssetTransfers(rows: readonly AssetRow[]): AssetTransfers {
  return Object.fromEntries(rows.map(row => [row.id, getTransfer(row)]));
}

export async function readAssetTransfers(
  transaction: Transaction,
  options?: { isMissingOnly: boolean },
): Promise<AssetTransfers> {
  return toAssetTransfers(
    await listAssets(transaction, UNSYNCED_STATES, options),
  );
}

/** Records the files that were copied in without `insertLocalAssets`. */
export async function registerPresentFiles({
  database,
  fileStore,
}: Pick<Services, 'database' | 'fileStore'>): Promise<void> {
  const rows = await database.runTransaction(transaction =>
    listAssets(transaction, UNSYNCED_STATES, { isMissingOnly: true }),
  );
  if (rows.length === 0) {
    return;
  }
  const fileNames = new Set(
    await fileStore.listDirectory(getAssetDirectory(fileStore)),
  );
  const presentAssets = rows
    .filter(({ id }) => fileNames.has(getAssetFileName(id)))
    .map(({ id }) => ({ id, localPath: getRelativeAssetPath(id) }));
  await database.runTransaction(transaction =>
    insertLocalAssets(transaction, presentAssets),
  );
}
