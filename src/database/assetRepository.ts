import { listAssetIds } from '../domain/license';
import type { RecordChange } from '../domain/records';
import type { Transaction } from '../services/Database';
import { executeForValues, IN_JSON_ARRAY, insertRows } from './batchStatements';

/**
 * `staged`: the file is here, and no record refers to it yet.
 * `pending` and `failed` await an upload if the file is here, else a download.
 * `unavailable`: the file is neither here nor in the cloud.
 * `deleted`: a tombstone, which waits to delete the cloud's copy.
 */
export type AssetSyncState =
  'staged' | 'pending' | 'failed' | 'synced' | 'unavailable' | 'deleted';

export interface AssetRow {
  id: string;
  /** Null until the file is known to be on this device. */
  localPath: string | null;
  syncState: AssetSyncState;
}

export interface LocalAsset {
  id: string;
  /** Relative to the library directory. */
  localPath: string;
}

/** Records copied-in files, before or after the records that refer to them. */
export function insertLocalAssets(
  transaction: Transaction,
  assets: readonly LocalAsset[],
): Promise<void> {
  // SQLite needs a WHERE clause to parse ON CONFLICT after SELECT.
  return executeForValues(
    transaction,
    `INSERT INTO assets (id, localPath, syncState)
     SELECT value ->> 0, value ->> 1, 'staged' FROM json_each(?) WHERE true
     ON CONFLICT (id)
     DO UPDATE SET localPath = excluded.localPath, syncState = 'pending'`,
    assets.map(({ id, localPath }) => [id, localPath]),
  );
}

/** Queues each new asset of `changes`, which also drops its tombstone. */
export function registerAssets(
  transaction: Transaction,
  changes: readonly RecordChange[],
): Promise<void> {
  return executeForValues(
    transaction,
    `INSERT INTO assets (id, syncState)
     SELECT value, 'pending' FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET syncState = 'pending'
     WHERE syncState IN ('staged', 'deleted')`,
    changes.flatMap(({ type, payload }) =>
      type === 'license' && payload ? listAssetIds(payload) : [],
    ),
  );
}

export function listAssets(
  transaction: Transaction,
  syncStates: readonly AssetSyncState[],
  { isMissingOnly = false } = {},
): Promise<AssetRow[]> {
  return transaction.execute<AssetRow>(
    `SELECT id, localPath, syncState FROM assets
     WHERE syncState ${IN_JSON_ARRAY}
     ${isMissingOnly ? 'AND localPath IS NULL' : ''}`,
    [JSON.stringify(syncStates)],
  );
}

export function putAssets(
  transaction: Transaction,
  assets: readonly AssetRow[],
): Promise<void> {
  return insertRows(
    transaction,
    'INSERT OR REPLACE INTO assets (id, localPath, remoteRef, syncState)',
    assets.map(({ id, localPath, syncState }) => [
      id,
      localPath,
      syncState === 'synced' ? id : null,
      syncState,
    ]),
  );
}

/** Spares a row that a reference has made live again in the meantime. */
export function deleteAssetTombstones(
  transaction: Transaction,
  assetIds: readonly string[],
): Promise<void> {
  return executeForValues(
    transaction,
    `DELETE FROM assets WHERE syncState = 'deleted' AND id ${IN_JSON_ARRAY}`,
    assetIds,
  );
}

/** A file held here then needs no upload, and a missing one can download. */
export function markAssetsStored(
  transaction: Transaction,
  assetIds: readonly string[],
): Promise<void> {
  return executeForValues(
    transaction,
    `UPDATE assets
     SET remoteRef = id, syncState = IIF(localPath IS NULL, 'pending', 'synced')
     WHERE syncState != 'deleted' AND id ${IN_JSON_ARRAY}`,
    assetIds,
  );
}

export function queueAssetTransfers(
  transaction: Transaction,
  assetIds: readonly string[],
): Promise<void> {
  return executeForValues(
    transaction,
    `UPDATE assets SET remoteRef = NULL, syncState = 'pending'
     WHERE syncState != 'deleted' AND id ${IN_JSON_ARRAY}`,
    assetIds,
  );
}
