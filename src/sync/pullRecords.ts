import {
  markAssetsStored,
  queueAssetTransfers,
} from '../database/assetRepository';
import { countLicenseRecords } from '../database/recordRepository';
import { readSyncState, writeSyncState } from '../database/syncStateRepository';
import type { Database } from '../services/Database';
import type { ChangePage } from '../services/SyncStore';
import {
  applyIncomingRecords,
  commitMerge,
  readIncomingRecord,
  type IncomingRecord,
} from './incomingRecords';
import type { SyncContext } from './syncContext';

const MIN_COMMIT_SIZE = 2000;
const LIBRARY_SHARE_PER_COMMIT = 0.1;

type ReadPage = Omit<ChangePage, 'records'> & { records: IncomingRecord[] };

function commitPages(
  context: SyncContext,
  pages: readonly ReadPage[],
): Promise<void> {
  return commitMerge(context, async transaction => {
    const changes = await applyIncomingRecords(
      transaction,
      pages.flatMap(page => page.records),
      context.services,
    );
    for (const page of pages) {
      await markAssetsStored(transaction, page.storedAssetIds);
      await queueAssetTransfers(transaction, page.deletedAssetIds);
      await writeSyncState(transaction, 'changeToken', page.changeToken);
    }
    return changes;
  });
}

/**
 * Each commit updates the whole list, so a fixed size would make a large pull
 * quadratic. A larger share of the library would delay a concurrent save more.
 */
export async function getCommitSize(database: Database): Promise<number> {
  const licenseCount = await database.runTransaction(countLicenseRecords);
  return Math.max(MIN_COMMIT_SIZE, licenseCount * LIBRARY_SHARE_PER_COMMIT);
}

/** Pulls every page. The first one commits at once, and later ones in groups. */
export async function pullRecords(context: SyncContext): Promise<void> {
  const { services } = context;
  let changeToken = await services.database.runTransaction(transaction =>
    readSyncState(transaction, 'changeToken'),
  );
  const pages: ReadPage[] = [];
  let receivedCount = 0;
  let nextCommitCount = 0;
  let hasMore = true;

  try {
    while (hasMore) {
      const page = await services.syncStore.pullChanges(changeToken);
      if (page.hasMore) {
        context.onWorkFound();
      }
      if (page.changeToken !== changeToken) {
        const records = page.records.map(record =>
          readIncomingRecord(record, services),
        );
        pages.push({ ...page, records });
      }
      ({ changeToken, hasMore } = page);
      receivedCount += page.records.length;
      if (hasMore && receivedCount >= nextCommitCount) {
        await commitPages(context, pages.splice(0));
        nextCommitCount =
          receivedCount + (await getCommitSize(services.database));
      }
    }
  } finally {
    // Also after a failed request, so that a poor connection makes progress.
    if (pages.length > 0) {
      await commitPages(context, pages);
    }
  }
}
