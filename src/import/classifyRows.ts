import {
  findPayloads,
  findRecords,
  type RecordKey,
  type StoredRecord,
} from '../database/recordRepository';
import type { Category } from '../domain/category';
import type { License } from '../domain/license';
import type { Transaction } from '../services/Database';
import type { ImportData, LicenseRow } from './importData';
import { isPlaceholder } from './table/keywords';

export interface LibrarySnapshot {
  licenses: readonly License[];
  categories: readonly Category[];
  /** Knows the file's categories and a backup's records, tombstones included. */
  findRecord: (key: RecordKey) => StoredRecord | undefined;
}

export type RowStatus =
  | 'new'
  /** The backup holds a later version of a license in the library. */
  | 'update'
  /** The library holds this version of the license, or a later one. */
  | 'upToDate'
  | 'duplicate'
  | 'duplicateInFile';

export interface ClassifiedRow {
  row: LicenseRow;
  status: RowStatus;
}

export async function loadLibrarySnapshot(
  transaction: Transaction,
  { kind, rows, categories }: ImportData,
): Promise<LibrarySnapshot> {
  const keys = categories.map<RecordKey>(({ id }) => ({
    type: 'category',
    id,
  }));
  if (kind === 'backup') {
    rows.forEach(({ license: { id } }) =>
      keys.push({ type: 'license', id }, { type: 'licenseAccess', id }),
    );
  }
  return {
    licenses: await findPayloads(transaction, 'license'),
    categories: await findPayloads(transaction, 'category'),
    findRecord: await findRecords(transaction, keys),
  };
}

/** Two licenses are duplicates when their fingerprints are equal. */
function getFingerprint(license: License): string {
  const name = license.name.toLowerCase();
  const firstKey = license.keys[0];
  // Separate purchases can share a key of `N/A`.
  return firstKey && !isPlaceholder(firstKey.keyValue)
    ? `${name.length}:${name}${firstKey.keyValue}`
    : JSON.stringify([
        name,
        license.purchaseDate,
        license.price,
        license.price && license.currency,
        license.licenseeName,
        license.orderNumber,
      ]);
}

export function classifyRows(
  { kind, rows }: ImportData,
  { licenses, findRecord }: LibrarySnapshot,
): ClassifiedRow[] {
  // A license that the backup holds too is no duplicate of its other licenses.
  const libraryFingerprints = new Set(
    licenses
      .filter(({ id }) => !findRecord({ type: 'license', id }))
      .map(getFingerprint),
  );
  const fileFingerprints = new Set<string>();

  function getStatus({ license, updatedAt = 0 }: LicenseRow): RowStatus {
    const stored = findRecord({ type: 'license', id: license.id });
    if (stored?.payload) {
      return stored.updatedAt < updatedAt ? 'update' : 'upToDate';
    }
    const fingerprint = getFingerprint(license);
    if (libraryFingerprints.has(fingerprint)) {
      return 'duplicate';
    }
    // Equal licenses in Keyfolio's JSON or backup were kept on purpose.
    if (kind === 'table' && fileFingerprints.has(fingerprint)) {
      return 'duplicateInFile';
    }
    fileFingerprints.add(fingerprint);
    return 'new';
  }

  return rows.map(row => ({ row, status: getStatus(row) }));
}

export function isDuplicate(status: RowStatus): boolean {
  return status === 'duplicate' || status === 'duplicateInFile';
}

/** `includedRowNumbers` names the duplicates to import anyway. */
export function isImported(
  { row, status }: ClassifiedRow,
  includedRowNumbers: ReadonlySet<number>,
): boolean {
  return isDuplicate(status)
    ? includedRowNumbers.has(row.rowNumber)
    : status !== 'upToDate';
}
