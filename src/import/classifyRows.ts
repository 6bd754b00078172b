import {
  findPayloads,
  findRecords,
  type RecordKey,
  type StoredRecord,
} from '../database/recordRepository';
import type { Category } from '../domain/category';
import type { License } from '../domain/license';
import type { Transaction } from '../services/Database';
import {
  keepsLicenseIds,
  type ImportData,
  type LicenseRow,
} from './importData';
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

/** The part of a row's classification that does not depend on the library. */
interface FingerprintedRow {
  row: LicenseRow;
  fingerprint: string;
  /** An earlier row of the file has the same fingerprint. */
  isRepeated: boolean;
}

export interface ClassifiedRow extends FingerprintedRow {
  status: RowStatus;
}

export async function loadLibrarySnapshot(
  transaction: Transaction,
  data: ImportData,
): Promise<LibrarySnapshot> {
  const keys = data.categories.map<RecordKey>(({ id }) => ({
    type: 'category',
    id,
  }));
  if (keepsLicenseIds(data)) {
    data.rows.forEach(({ license: { id } }) =>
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

export function fingerprintRows({
  kind,
  rows,
}: ImportData): FingerprintedRow[] {
  const fileFingerprints = new Set<string>();
  return rows.map(row => {
    const fingerprint = getFingerprint(row.license);
    // Equal licenses in Keyfolio's JSON or backup were kept on purpose.
    const isRepeated = kind === 'table' && fileFingerprints.has(fingerprint);
    fileFingerprints.add(fingerprint);
    return { row, fingerprint, isRepeated };
  });
}

export function classifyRows(
  rows: readonly FingerprintedRow[],
  { licenses, findRecord }: LibrarySnapshot,
): ClassifiedRow[] {
  // A license that the backup holds too is no duplicate of its other licenses.
  const libraryFingerprints = new Set(
    licenses
      .filter(({ id }) => !findRecord({ type: 'license', id }))
      .map(getFingerprint),
  );

  function getStatus({
    row,
    fingerprint,
    isRepeated,
  }: FingerprintedRow): RowStatus {
    const stored = findRecord({ type: 'license', id: row.license.id });
    if (stored?.payload) {
      return stored.updatedAt < (row.updatedAt ?? 0) ? 'update' : 'upToDate';
    }
    if (libraryFingerprints.has(fingerprint)) {
      return 'duplicate';
    }
    return isRepeated ? 'duplicateInFile' : 'new';
  }

  return rows.map(fingerprintedRow => {
    const { row, fingerprint, isRepeated } = fingerprintedRow;
    return {
      row,
      fingerprint,
      isRepeated,
      status: getStatus(fingerprintedRow),
    };
  });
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
