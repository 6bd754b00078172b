import { listAssetIds, type License } from '../domain/license';
import type { Transaction } from '../services/Database';
import { insertRows } from './batchStatements';

export interface LocalAsset {
  id: string;
  /** Relative to the library directory. */
  localPath: string;
}

/** Records files that were copied in on this device and await their upload. */
export function insertLocalAssets(
  transaction: Transaction,
  assets: readonly LocalAsset[],
): Promise<void> {
  return insertRows(
    transaction,
    'INSERT OR REPLACE INTO assets (id, localPath, syncState)',
    assets.map(({ id, localPath }) => [id, localPath, 'pending']),
  );
}

/** Returns the live and earlier license versions that refer to an asset. */
export async function listLicensesWithAssets(
  transaction: Transaction,
): Promise<License[]> {
  // Matches "assetId" and "iconAssetId", which spares parsing the other rows.
  const hasAsset = `instr(payload, 'ssetId":"') > 0`;
  const rows = await transaction.execute<{ payload: string }>(
    `SELECT payload FROM records WHERE type = 'license' AND ${hasAsset}
     UNION ALL SELECT payload FROM license_revisions WHERE ${hasAsset}`,
  );
  return rows.map(row => JSON.parse(row.payload));
}

export async function findReferencedAssetIds(
  transaction: Transaction,
): Promise<Set<string>> {
  const licenses = await listLicensesWithAssets(transaction);
  return new Set(licenses.flatMap(listAssetIds));
}
