import { listAssetIds, type License } from '../domain/license';
import type { Transaction } from '../services/Database';
import { listSkippedRecords } from './skippedRecordRepository';

/** Every format names a field that holds an asset id `…assetId`. */
const ASSET_ID_FIELD_PATTERN = /assetId":"([A-Z0-9-]+)"/gi;

async function listPayloadsWithAssets(
  transaction: Transaction,
  table: 'records' | 'license_revisions',
): Promise<License[]> {
  // Matches "assetId" and "iconAssetId", which spares parsing the other rows.
  const rows = await transaction.execute<{ payload: string }>(
    `SELECT payload FROM ${table} WHERE instr(payload, 'ssetId":"') > 0
     ${table === 'records' ? `AND type = 'license'` : ''}`,
  );
  return rows.map(row => JSON.parse(row.payload));
}

/**
 * Returns the live and earlier license versions that can refer to an asset. A
 * caller that has just loaded `liveLicenses` spares parsing them again.
 */
export async function listLicensesWithAssets(
  transaction: Transaction,
  liveLicenses?: readonly License[],
): Promise<License[]> {
  const licenses =
    liveLicenses ?? (await listPayloadsWithAssets(transaction, 'records'));
  return licenses.concat(
    await listPayloadsWithAssets(transaction, 'license_revisions'),
  );
}

/** Covers records, revisions and skipped records. */
export async function findReferencedAssetIds(
  transaction: Transaction,
  liveLicenses?: readonly License[],
): Promise<Set<string>> {
  const licenses = await listLicensesWithAssets(transaction, liveLicenses);
  const skippedRecords = await listSkippedRecords(transaction);
  const skippedAssetIds = skippedRecords.flatMap(({ body }) =>
    [...body.matchAll(ASSET_ID_FIELD_PATTERN)].flatMap(([, id]) => id ?? []),
  );
  return new Set([...licenses.flatMap(listAssetIds), ...skippedAssetIds]);
}
