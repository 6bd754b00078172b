import { without, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { limitAncestors } from '../database/ancestors';
import type { StoredRecord } from '../database/recordRepository';
import type {
  NewRevision,
  RevisionReason,
} from '../database/revisionRepository';

export interface Resolution {
  /** The record to store, with the change tag of the remote version. */
  record: StoredRecord;
  /** The server lacks `record`, which therefore belongs in the outbox. */
  needsPush: boolean;
  /** The replaced license version to keep, if any. */
  revision: NewRevision | null;
}

function hasSeenVersion(record: StoredRecord, version: StoredRecord): boolean {
  return (
    record.versionId === version.versionId ||
    record.ancestorVersionIds.includes(version.versionId)
  );
}

/** Two devices can serialize equal content with different key orders. */
function hasEqualPayload(left: string, right: string | null): boolean {
  return (
    left === right ||
    (right !== null && isEqual(JSON.parse(left), JSON.parse(right)))
  );
}

function addAncestor(record: StoredRecord, ancestor: StoredRecord) {
  const versionIds = uniq([
    ancestor.versionId,
    ...record.ancestorVersionIds,
    ...ancestor.ancestorVersionIds,
  ]);
  return {
    ...record,
    ancestorVersionIds: limitAncestors(
      record.type,
      without(versionIds, record.versionId),
    ),
  };
}

function buildRevision(
  winner: StoredRecord,
  loser: StoredRecord,
  isLoserLocal: boolean,
): NewRevision | null {
  const { type, id, versionId, updatedAt, payload } = loser;
  if (
    type !== 'license' ||
    payload === null ||
    hasEqualPayload(payload, winner.payload)
  ) {
    return null;
  }
  const withReason = (reason: RevisionReason) => ({
    licenseId: id,
    versionId,
    updatedAt,
    payload,
    reason,
  });
  if (!hasSeenVersion(winner, loser)) {
    return withReason('conflict');
  }
  return isLoserLocal
    ? withReason(winner.payload === null ? 'delete' : 'sync')
    : null;
}

/** The later `updatedAt` wins, and the remote version wins a tie. */
export function resolveVersions(
  local: StoredRecord | undefined,
  remote: StoredRecord,
  createUuid: () => string,
): Resolution {
  if (!local) {
    return { record: remote, needsPush: false, revision: null };
  }
  const isLocalWinner = local.updatedAt > remote.updatedAt;
  const [winner, loser] = isLocalWinner ? [local, remote] : [remote, local];
  const record = { ...addAncestor(winner, loser), changeTag: remote.changeTag };

  // A concurrent plain delete must not keep a purge from the other devices.
  const isPurgeOverridden =
    loser.purged &&
    !winner.purged &&
    winner.payload === null &&
    !hasSeenVersion(winner, loser);
  if (isPurgeOverridden) {
    const purge = {
      ...record,
      versionId: createUuid(),
      updatedAt: record.updatedAt + 1,
      purged: true,
    };
    return {
      record: addAncestor(purge, record),
      needsPush: true,
      revision: null,
    };
  }

  return {
    record,
    needsPush: isLocalWinner,
    revision: buildRevision(winner, loser, !isLocalWinner),
  };
}
