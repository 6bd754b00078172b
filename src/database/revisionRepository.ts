import { REVISION_RETENTION_DAYS } from '../domain/limits';
import type { Transaction } from '../services/Database';
import { executeForValues, IN_JSON_ARRAY, insertRows } from './batchStatements';

export type RevisionReason = 'edit' | 'sync' | 'conflict' | 'delete';

export const REVISION_RETENTION_MS = REVISION_RETENTION_DAYS * 86_400_000;

export const IS_UNREVIEWED_CONFLICT = `(reason = 'conflict' AND reviewedAt IS NULL)`;
/** A conflict's retention starts at its review, so this is NULL before it. */
export const EXPIRES_AT = `(IIF(reason = 'conflict', reviewedAt, storedAt) + ${REVISION_RETENTION_MS})`;

/** A version of a license that was replaced or deleted. */
export interface NewRevision {
  licenseId: string;
  versionId: string;
  updatedAt: number;
  payload: string;
  reason: RevisionReason;
}

export function insertRevisions(
  transaction: Transaction,
  revisions: readonly NewRevision[],
  storedAt: number,
): Promise<void> {
  return insertRows(
    transaction,
    'INSERT INTO license_revisions (licenseId, versionId, updatedAt, payload, reason, storedAt)',
    revisions.map(revision => [
      revision.licenseId,
      revision.versionId,
      revision.updatedAt,
      revision.payload,
      revision.reason,
      storedAt,
    ]),
  );
}

export function deleteLicenseRevisions(
  transaction: Transaction,
  licenseIds: readonly string[],
): Promise<void> {
  return executeForValues(
    transaction,
    `DELETE FROM license_revisions WHERE licenseId ${IN_JSON_ARRAY}`,
    licenseIds,
  );
}

/** Keeps unreviewed conflicts, which the purging device never showed. */
export function applyRemotePurges(
  transaction: Transaction,
  licenseIds: readonly string[],
): Promise<void> {
  return executeForValues(
    transaction,
    `DELETE FROM license_revisions WHERE licenseId ${IN_JSON_ARRAY}
     AND NOT ${IS_UNREVIEWED_CONFLICT}`,
    licenseIds,
  );
}

export async function deleteExpiredRevisions(
  transaction: Transaction,
  nowMs: number,
): Promise<void> {
  await transaction.execute(
    `DELETE FROM license_revisions WHERE ${EXPIRES_AT} < ?`,
    [nowMs],
  );
}
