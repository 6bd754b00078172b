import { chunk } from 'es-toolkit/array';
import {
  acknowledgeEntries,
  listOutboxEntries,
  type OutboxEntry,
} from '../database/outboxRepository';
import { findRecords, updateChangeTags } from '../database/recordRepository';
import {
  SyncStoreError,
  type PushResult,
  type SyncChange,
} from '../services/SyncStore';
import { encodeRecord } from './cloudRecord';
import {
  applyIncomingRecords,
  commitMerge,
  readIncomingRecord,
  type IncomingRecord,
} from './incomingRecords';
import type { SyncContext } from './syncContext';
import { hasErrorCode, isCycleFailure } from './syncFailures';

const RECORDS_PER_REQUEST = 200;
/** A local version that wins a conflict is sent again in the next pass. */
const MAX_PASS_COUNT = 3;

interface OutgoingRecord {
  entry: OutboxEntry;
  change: SyncChange;
}

function commitResults(
  context: SyncContext,
  batch: readonly OutgoingRecord[],
  results: readonly PushResult[],
): Promise<void> {
  const { services } = context;
  const savedEntries: (OutboxEntry & { changeTag: string })[] = [];
  const absentEntries: (OutboxEntry & { changeTag: null })[] = [];
  const serverRecords: IncomingRecord[] = [];

  batch.forEach(({ entry, change }, index) => {
    const result = results[index];
    if (result?.status === 'saved') {
      savedEntries.push({ ...entry, changeTag: result.changeTag });
    } else if (result?.status === 'failed') {
      services.logger.logError({
        operation: 'pushRecord',
        errorCode: result.failure.code,
        recordId: change.name,
      });
    } else if (result?.serverRecord) {
      serverRecords.push(readIncomingRecord(result.serverRecord, services));
    } else {
      absentEntries.push({ ...entry, changeTag: null });
    }
  });

  return commitMerge(context, async transaction => {
    await updateChangeTags(transaction, [...savedEntries, ...absentEntries]);
    await acknowledgeEntries(transaction, savedEntries);
    return applyIncomingRecords(transaction, serverRecords, services);
  });
}

/** Halves a batch that the server finds too large. */
async function pushBatch(
  context: SyncContext,
  batch: readonly OutgoingRecord[],
): Promise<PushResult[]> {
  let results: PushResult[];
  try {
    results = await context.services.syncStore.pushChanges(
      batch.map(record => record.change),
    );
  } catch (error) {
    if (hasErrorCode(error, 'quotaExceeded')) {
      return [{ status: 'failed', failure: { code: 'quotaExceeded' } }];
    }
    if (!hasErrorCode(error, 'limitExceeded')) {
      throw error;
    }
    if (batch.length === 1) {
      return [{ status: 'failed', failure: { code: 'limitExceeded' } }];
    }
    const middleIndex = Math.ceil(batch.length / 2);
    return [
      ...(await pushBatch(context, batch.slice(0, middleIndex))),
      ...(await pushBatch(context, batch.slice(middleIndex))),
    ];
  }
  await commitResults(context, batch, results);

  const cycleError = results
    .flatMap(result =>
      result.status === 'failed' ? new SyncStoreError(result.failure) : [],
    )
    .find(isCycleFailure);
  if (cycleError) {
    throw cycleError;
  }
  return results;
}

async function readBatch(
  { services }: SyncContext,
  entries: readonly OutboxEntry[],
): Promise<OutgoingRecord[]> {
  const findRecord = await services.database.runTransaction(transaction =>
    findRecords(transaction, entries),
  );
  return entries.flatMap(entry => {
    const record = findRecord(entry);
    return record ? { entry, change: encodeRecord(record) } : [];
  });
}

/** Sends the outbox. Resolves to the error codes of what stays in it. */
export async function pushRecords(context: SyncContext): Promise<string[]> {
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const entries =
      await context.services.database.runTransaction(listOutboxEntries);
    if (entries.some(entry => entry.type !== 'licenseAccess')) {
      context.onWorkFound();
    }
    const errorCodes: string[] = [];
    let hasConflict = false;
    for (const group of chunk(entries, RECORDS_PER_REQUEST)) {
      const results = await pushBatch(context, await readBatch(context, group));
      for (const result of results) {
        hasConflict ||= result.status === 'conflict';
        if (result.status === 'failed') {
          errorCodes.push(result.failure.code);
        }
      }
      if (errorCodes.includes('quotaExceeded')) {
        return errorCodes;
      }
    }
    if (!hasConflict) {
      return errorCodes;
    }
  }
  return ['conflict'];
}
