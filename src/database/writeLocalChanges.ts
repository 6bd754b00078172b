import { CodedError } from '../domain/errors';
import type { License } from '../domain/license';
import { isWithinLicenseSize, MAX_LICENSE_BYTES } from '../domain/limits';
import type { RecordChange } from '../domain/records';
import type { Transaction } from '../services/Database';
import type { Services } from '../services/Services';
import { limitAncestors } from './ancestors';
import { registerAssets } from './assetRepository';
import { queueBatch, queueRecords } from './outboxRepository';
import {
  findRecords,
  insertFirstVersions,
  putRecords,
  type StoredRecord,
} from './recordRepository';
import {
  deleteLicenseRevisions,
  insertRevisions,
  type NewRevision,
  type RevisionReason,
} from './revisionRepository';

export type LocalChange = RecordChange & {
  /** The replaced version holds a change that the user has not seen. */
  isConflict?: boolean;
  /** With a null payload: delete permanently, revisions included. */
  purged?: boolean;
  /** From a backup, so that it cannot beat newer edits in the cloud. */
  updatedAt?: number;
};

export type LicenseChange = LocalChange & { type: 'license'; payload: License };

function serializePayload(payload: { id: string }): string {
  const json = JSON.stringify(payload);
  if (!isWithinLicenseSize(json)) {
    throw new CodedError(
      'licenseTooLarge',
      `The payload of record ${payload.id} exceeds ${MAX_LICENSE_BYTES} bytes`,
    );
  }
  return json;
}

function getRevisionReason(change: LocalChange): RevisionReason {
  if (change.payload === null) {
    return 'delete';
  }
  return change.isConflict ? 'conflict' : 'edit';
}

/**
 * Stores each record, the license version that it replaces and its outbox
 * entry. `changes` must be valid and name each record once. Resolves to the
 * changes that made a difference.
 */
export async function writeLocalChanges(
  transaction: Transaction,
  changes: readonly LocalChange[],
  { clock, createUuid }: Pick<Services, 'clock' | 'createUuid'>,
): Promise<LocalChange[]> {
  const nowMs = clock.getTimeMs();
  // Version ids are compared only within a record, so the changes share one.
  const versionId = createUuid();
  const findRecord = await findRecords(transaction, changes);
  const writtenChanges: LocalChange[] = [];
  const records: StoredRecord[] = [];
  const revisions: NewRevision[] = [];

  for (const change of changes) {
    const previous = findRecord(change);
    const payload = change.payload && serializePayload(change.payload);
    const purged = change.purged ?? false;
    // A purged license can still have a conflict revision to purge.
    const isPurge = purged && previous !== undefined;
    if (payload === (previous?.payload ?? null) && !isPurge) {
      continue;
    }
    writtenChanges.push(change);
    records.push({
      type: change.type,
      id: change.id,
      updatedAt:
        change.updatedAt ??
        Math.max(nowMs, previous ? previous.updatedAt + 1 : 0),
      versionId,
      ancestorVersionIds: previous
        ? limitAncestors(change.type, [
            previous.versionId,
            ...previous.ancestorVersionIds,
          ])
        : [],
      payload,
      purged,
      changeTag: previous?.changeTag ?? null,
    });
    if (change.type === 'license' && previous?.payload) {
      revisions.push({
        licenseId: change.id,
        versionId: previous.versionId,
        updatedAt: previous.updatedAt,
        payload: previous.payload,
        reason: getRevisionReason(change),
      });
    }
  }

  await putRecords(transaction, records);
  await insertRevisions(transaction, revisions, nowMs);
  await deleteLicenseRevisions(
    transaction,
    records.filter(record => record.purged).map(record => record.id),
  );
  await registerAssets(transaction, writtenChanges);
  await queueRecords(transaction, records, nowMs);
  return writtenChanges;
}

/**
 * Stores what `writeLocalChanges` would for licenses with newly generated ids,
 * without looking up earlier versions. Their `updatedAt` is the current time.
 * Rejects if an id is already stored.
 */
export async function writeNewLicenses(
  transaction: Transaction,
  changes: readonly LicenseChange[],
  { clock, createUuid }: Pick<Services, 'clock' | 'createUuid'>,
): Promise<readonly LocalChange[]> {
  const type = 'license';
  const nowMs = clock.getTimeMs();
  const ids = changes.map(change => change.id);
  await insertFirstVersions(
    transaction,
    { type, updatedAt: nowMs, versionId: createUuid() },
    changes.map(({ id, payload }) => [id, serializePayload(payload)]),
  );
  await registerAssets(transaction, changes);
  await queueBatch(transaction, { type, operation: 'upsert', ids }, nowMs);
  return changes;
}
