import {
  markAssetsStored,
  queueAssetTransfers,
} from '../database/assetRepository';
import { readSyncState, writeSyncState } from '../database/syncStateRepository';
import type { ChangePage } from '../services/SyncStore';
import {
  applyIncomingRecords,
  commitMerge,
  readIncomingRecord,
  type IncomingRecord,
} from './incomingRecords';
import type { SyncContext } from './syncContext';

/** Bounds how long a save by the user can wait for a commit of the pull. */
const MAX_RECORDS_PER_COMMIT = 2000;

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
 * Pulls every page. The first one commits at once. Later ones commit in groups
 * of growing size, since the list updates after each commit.
 */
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
          receivedCount + Math.min(receivedCount, MAX_RECORDS_PER_COMMIT);
      }
    }
  } finally {
    // Also after a failed request, so that a poor connection makes progress.
    if (pages.length > 0) {
      await commitPages(context, pages);
    }
  }
}
