import { isDuplicate, isImported, type ClassifiedRow } from './classifyRows';
import type { FailedRow } from './importData';

export type ReviewItem = ClassifiedRow | FailedRow;

export interface RowCounts {
  importedCount: number;
  /** Skipped, because the library or the file already has the license. */
  duplicateCount: number;
  errorCount: number;
  /** Passwords and other items of a password manager. */
  otherItemCount: number;
}

export function getRowNumber(item: ReviewItem): number {
  return 'row' in item ? item.row.rowNumber : item.rowNumber;
}

export function countRows(
  rows: readonly ClassifiedRow[],
  failedRows: readonly FailedRow[],
  includedRowNumbers: ReadonlySet<number>,
): RowCounts {
  const importedCount = rows.filter(row =>
    isImported(row, includedRowNumbers),
  ).length;
  const otherItemCount = failedRows.filter(
    row => row.reason === 'notLicense',
  ).length;
  return {
    importedCount,
    duplicateCount: rows.length - importedCount,
    errorCount: failedRows.length - otherItemCount,
    otherItemCount,
  };
}

/** Puts what needs the user's attention first, each group in file order. */
export function orderForReview(
  rows: readonly ClassifiedRow[],
  failedRows: readonly FailedRow[],
): ReviewItem[] {
  const errors = failedRows
    .filter(row => row.reason !== 'notLicense')
    .sort((left, right) => left.rowNumber - right.rowNumber);
  const importable = rows.filter(
    ({ status }) => status === 'new' || status === 'update',
  );
  return ([] as ReviewItem[]).concat(
    errors,
    rows.filter(({ status }) => isDuplicate(status)),
    importable.filter(({ row }) => row.warnings.length > 0),
    importable.filter(({ row }) => row.warnings.length === 0),
    rows.filter(({ status }) => status === 'upToDate'),
    failedRows.filter(row => row.reason === 'notLicense'),
  );
}
