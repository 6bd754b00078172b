import type { License } from '../domain/license';
import type { Transaction } from '../services/Database';
import { IN_JSON_ARRAY } from './batchStatements';
import {
  EXPIRES_AT,
  IS_UNREVIEWED_CONFLICT,
  type RevisionReason,
} from './revisionRepository';

export interface Revision {
  id: number;
  license: License;
  /** When this version was saved. */
  updatedAt: number;
  reason: RevisionReason;
  isUnreviewedConflict: boolean;
}

export interface DeletedLicense extends Pick<
  License,
  'id' | 'name' | 'iconAssetId'
> {
  /** Null for an unreviewed conflict, which does not expire. */
  expiresAt: number | null;
}

export interface Conflict {
  revisionId: number;
  licenseId: string;
  name: string;
}

type RevisionRow = Omit<Revision, 'license' | 'isUnreviewedConflict'> & {
  payload: string;
  isUnreviewedConflict: number;
};

/** Takes the current time. Expired rows stay stored until the next launch. */
const IS_RETAINED = `(${IS_UNREVIEWED_CONFLICT} OR ${EXPIRES_AT} > ?)`;

/**
 * The last saved version of each deleted license. Its reason may be `conflict`,
 * when an edit lost to a deletion. Takes the current time.
 */
const LAST_DELETED_VERSIONS = `license_revisions WHERE id IN (
  SELECT (
    SELECT id FROM license_revisions
    WHERE licenseId = records.id AND ${IS_RETAINED}
    ORDER BY updatedAt DESC, id DESC LIMIT 1
  ) FROM records WHERE type = 'license' AND deleted = 1 AND purged = 0
)`;

/** Returns unreviewed conflicts first, then the rest, each newest first. */
export async function listRevisions(
  transaction: Transaction,
  licenseId: string,
  nowMs: number,
): Promise<Revision[]> {
  const rows = await transaction.execute<RevisionRow>(
    `SELECT id, payload, updatedAt, reason,
       ${IS_UNREVIEWED_CONFLICT} AS isUnreviewedConflict
     FROM license_revisions WHERE licenseId = ? AND ${IS_RETAINED}
     ORDER BY isUnreviewedConflict DESC, updatedAt DESC, id DESC`,
    [licenseId, nowMs],
  );
  return rows.map(({ payload, isUnreviewedConflict, ...columns }) => ({
    ...columns,
    license: JSON.parse(payload),
    isUnreviewedConflict: isUnreviewedConflict === 1,
  }));
}

export async function findRevisionPayload(
  transaction: Transaction,
  revisionId: number,
): Promise<License | undefined> {
  const [row] = await transaction.execute<{ payload: string }>(
    'SELECT payload FROM license_revisions WHERE id = ?',
    [revisionId],
  );
  return row && JSON.parse(row.payload);
}

/** Returns the most recently deleted license first. */
export function listDeletedLicenses(
  transaction: Transaction,
  nowMs: number,
): Promise<DeletedLicense[]> {
  return transaction.execute<DeletedLicense>(
    `SELECT licenseId AS id, ${EXPIRES_AT} AS expiresAt,
       payload ->> 'name' AS name, payload ->> 'iconAssetId' AS iconAssetId
     FROM ${LAST_DELETED_VERSIONS}
     ORDER BY storedAt DESC, name COLLATE NOCASE`,
    [nowMs],
  );
}

/** Omits each of `licenseIds` that is live or has no retained version. */
export async function findDeletedPayloads(
  transaction: Transaction,
  licenseIds: readonly string[],
  nowMs: number,
): Promise<License[]> {
  // The unary plus keeps SQLite from probing every pair of the two IN lists.
  const rows = await transaction.execute<{ payload: string }>(
    `SELECT payload FROM ${LAST_DELETED_VERSIONS} AND +licenseId ${IN_JSON_ARRAY}`,
    [nowMs, JSON.stringify(licenseIds)],
  );
  return rows.map(row => JSON.parse(row.payload));
}

export async function findTombstoneIds(
  transaction: Transaction,
  licenseIds: readonly string[],
): Promise<string[]> {
  const rows = await transaction.execute<{ id: string }>(
    `SELECT id FROM records
     WHERE type = 'license' AND deleted = 1 AND id ${IN_JSON_ARRAY}`,
    [JSON.stringify(licenseIds)],
  );
  return rows.map(row => row.id);
}

/** Returns the newest conflict first. */
export function listUnreviewedConflicts(
  transaction: Transaction,
): Promise<Conflict[]> {
  return transaction.execute<Conflict>(
    `SELECT id AS revisionId, licenseId, payload ->> 'name' AS name
     FROM license_revisions WHERE ${IS_UNREVIEWED_CONFLICT} ORDER BY id DESC`,
  );
}

export async function markConflictsReviewed(
  transaction: Transaction,
  revisionIds: readonly number[],
  reviewedAt: number,
): Promise<void> {
  await transaction.execute(
    `UPDATE license_revisions SET reviewedAt = ?
     WHERE ${IS_UNREVIEWED_CONFLICT} AND id ${IN_JSON_ARRAY}`,
    [reviewedAt, JSON.stringify(revisionIds)],
  );
}
