import { chunk, uniq } from 'es-toolkit/array';
import {
  findReferencedAssetIds,
  listLicensesWithAssets,
} from '../database/assetReferences';
import {
  deleteAssetTombstones,
  listAssets,
  putAssets,
  type AssetRow,
} from '../database/assetRepository';
import { getErrorCode } from '../domain/errors';
import { listAssetIds } from '../domain/license';
import { getAssetPath, getRelativeAssetPath } from '../files/assetPaths';
import { moveIntoLibrary } from '../files/copyIntoLibrary';
import { withTemporaryDirectory } from '../files/temporaryDirectory';
import type { Transaction } from '../services/Database';
import { logFailure } from '../services/logFailure';
import type { SyncContext, SyncServices } from './syncContext';
import { hasErrorCode, isCycleFailure } from './syncFailures';
import { toAssetTransfers } from './transferStatus';

const CONCURRENT_TRANSFER_COUNT = 4;
const DELETIONS_PER_REQUEST = 200;
/** After this long the cycle ends, so that files never hold up records. */
const TIME_LIMIT_MS = 15_000;

export interface TransferSummary {
  /** One per transfer that failed in this cycle. */
  errorCodes: string[];
  hasMore: boolean;
}

/** Returns the referenced assets that need a transfer, key files first. */
async function listDueAssetIds(
  transaction: Transaction,
  includesFailed: boolean,
): Promise<string[]> {
  const rows = await listAssets(
    transaction,
    includesFailed ? ['pending', 'failed'] : ['pending'],
  );
  if (rows.length === 0) {
    return [];
  }
  const dueIds = new Set(rows.map(row => row.id));
  const licenses = await listLicensesWithAssets(transaction);
  const keyFileIds = licenses.flatMap(license =>
    license.keys.flatMap(key => key.file?.assetId ?? []),
  );
  return uniq([...keyFileIds, ...licenses.flatMap(listAssetIds)]).filter(id =>
    dueIds.has(id),
  );
}

function downloadAsset(services: SyncServices, assetId: string): Promise<void> {
  return withTemporaryDirectory(services, async directory => {
    const downloadPath = `${directory}/${assetId}`;
    await services.syncStore.getAsset(assetId, downloadPath);
    await moveIntoLibrary(services.fileStore, downloadPath, assetId);
  });
}

/** Uploads the file if this device has it, and downloads it otherwise. */
async function transferAsset(
  services: SyncServices,
  id: string,
): Promise<{ row: AssetRow; error?: unknown }> {
  const path = getAssetPath(services.fileStore, id);
  const localPath = getRelativeAssetPath(id);
  const hasFile = (await services.fileStore.getFileInfo(path)) !== null;
  try {
    await (hasFile
      ? services.syncStore.putAsset(id, path)
      : downloadAsset(services, id));
    return { row: { id, localPath, syncState: 'synced' } };
  } catch (error) {
    if (hasErrorCode(error, 'assetMissing')) {
      return { row: { id, localPath: null, syncState: 'unavailable' } };
    }
    logFailure(
      services.logger,
      hasFile ? 'uploadAsset' : 'downloadAsset',
      error,
      id,
    );
    return {
      row: { id, localPath: hasFile ? localPath : null, syncState: 'failed' },
      error,
    };
  }
}

export async function transferAssets(
  context: SyncContext,
  includesFailed: boolean,
): Promise<TransferSummary> {
  const { services, listener } = context;
  const { clock, database } = services;
  const assetIds = await database.runTransaction(transaction =>
    listDueAssetIds(transaction, includesFailed),
  );
  const endUptimeMs = clock.getUptimeMs() + TIME_LIMIT_MS;
  const errorCodes: string[] = [];

  for (const group of chunk(assetIds, CONCURRENT_TRANSFER_COUNT)) {
    if (clock.getUptimeMs() >= endUptimeMs) {
      return { errorCodes, hasMore: true };
    }
    context.onWorkFound();
    const results = await Promise.all(
      group.map(id => transferAsset(services, id)),
    );
    const rows = results.map(result => result.row);
    await database.runTransaction(transaction => putAssets(transaction, rows));
    listener.onTransfersChanged(toAssetTransfers(rows));

    const errors = results.flatMap(({ error }) => (error ? [error] : []));
    // One large file can time out while records still get through.
    const cycleError = errors.find(
      error => isCycleFailure(error) && !hasErrorCode(error, 'timeout'),
    );
    if (cycleError) {
      throw cycleError;
    }
    errorCodes.push(...errors.map(getErrorCode));
  }
  return { errorCodes, hasMore: false };
}

/** Call it after a pull, which may have brought a reference back. */
export async function pushAssetTombstones({
  database,
  logger,
  syncStore,
}: SyncServices): Promise<void> {
  const assetIds = await database.runTransaction(async transaction => {
    const rows = await listAssets(transaction, ['deleted']);
    if (rows.length === 0) {
      return [];
    }
    const referencedIds = await findReferencedAssetIds(transaction);
    return rows.map(row => row.id).filter(id => !referencedIds.has(id));
  });
  for (const group of chunk(assetIds, DELETIONS_PER_REQUEST)) {
    try {
      await syncStore.deleteAssets(group);
      await database.runTransaction(transaction =>
        deleteAssetTombstones(transaction, group),
      );
    } catch (error) {
      if (isCycleFailure(error)) {
        throw error;
      }
      logFailure(logger, 'deleteAssets', error);
    }
  }
}
