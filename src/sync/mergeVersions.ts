import { partition } from 'es-toolkit/array';
import { registerAssets } from '../database/assetRepository';
import { dequeueRecords, queueRecords } from '../database/outboxRepository';
import { findRecords, putRecords } from '../database/recordRepository';
import {
  applyRemotePurges,
  insertRevisions,
  type NewRevision,
} from '../database/revisionRepository';
import type { RecordChange } from '../domain/records';
import type { Transaction } from '../services/Database';
import { getRecordName, type RemoteVersion } from './cloudRecord';
import { resolveVersions, type Resolution } from './resolveVersions';
import type { SyncServices } from './syncContext';

/**
 * Merges `versions`, in order, with the stored records. Resolves to the changed
 * payloads, or to null when neither a version nor a revision was stored.
 */
export async function mergeVersions(
  transaction: Transaction,
  versions: readonly RemoteVersion[],
  { clock, createUuid }: SyncServices,
): Promise<RecordChange[] | null> {
  const findRecord = await findRecords(
    transaction,
    versions.map(version => version.record),
  );
  const resolutions = new Map<string, Resolution>();
  const changes = new Map<string, RecordChange>();
  const revisions: NewRevision[] = [];
  const storedContents: RecordChange[] = [];
  const purgedIds: string[] = [];

  for (const { record: remote, change } of versions) {
    const name = getRecordName(remote);
    const local = resolutions.get(name)?.record ?? findRecord(remote);
    const resolution = resolveVersions(local, remote, createUuid);
    const { record, revision } = resolution;
    const isReplaced = record.versionId !== local?.versionId;
    resolutions.set(name, resolution);
    if (isReplaced) {
      changes.set(name, change);
    }
    if (isReplaced && record.purged) {
      purgedIds.push(record.id);
    }
    if (revision) {
      revisions.push(revision);
    }
    if (isReplaced || revision) {
      storedContents.push(change);
    }
  }

  const nowMs = clock.getTimeMs();
  const results = [...resolutions.values()];
  const getRecord = (resolution: Resolution) => resolution.record;
  const [unsent, sent] = partition(results, result => result.needsPush);
  await putRecords(transaction, results.map(getRecord));
  await queueRecords(transaction, unsent.map(getRecord), nowMs);
  await dequeueRecords(transaction, sent.map(getRecord));
  await insertRevisions(transaction, revisions, nowMs);
  await applyRemotePurges(transaction, purgedIds);
  await registerAssets(transaction, storedContents);
  return storedContents.length > 0 ? [...changes.values()] : null;
}
