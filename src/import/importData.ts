import type { Category } from '../domain/category';
import type { License } from '../domain/license';
import type { Archive, ArchiveEntry } from './archive';
import type { ImportQuestion } from './table/questions';

export type WarningCode =
  | 'unreadableDate'
  | 'unreadablePrice'
  | 'unsupportedCurrency'
  | 'unreadableValue'
  | 'keyTooLong'
  | 'expiryBeforePurchase'
  | 'dateMissing'
  | 'extraCells'
  | 'fileNotIncluded'
  | 'iconNotIncluded'
  | 'fileTooLarge';

export interface RowWarning {
  code: WarningCode;
  /** The column header or the file title. */
  label: string;
  value?: string;
}

export interface LicenseRow {
  /** The row as a spreadsheet numbers it, or the position of the item. */
  rowNumber: number;
  /** Valid. Its `categoryId` refers to `ImportData.categories`. */
  license: License;
  warnings: RowWarning[];
  /** Only Keyfolio's JSON and backup hold these two. */
  updatedAt?: number;
  lastOpenedAt?: string | null;
}

export type FailureReason =
  | 'nameMissing'
  | 'nameTooLong'
  | 'notLicense'
  | 'repeatedHeader'
  | 'totalRow'
  | 'licenseTooLarge'
  | 'invalidRecord';

/** Carries no content, since the row may hold a password. */
export interface FailedRow {
  rowNumber: number;
  reason: FailureReason;
}

export interface ImportedCategory {
  id: string;
  name: string;
  /** Only Keyfolio's JSON and backup hold more than the name. */
  payload?: Category;
  updatedAt?: number;
}

export interface ArchivedFiles {
  archive: Archive;
  entriesByAssetId: ReadonlyMap<string, ArchiveEntry>;
}

/** The content of a file as it was understood, independent of the library. */
export interface ImportData {
  kind: 'table' | 'json' | 'backup';
  rows: LicenseRow[];
  failedRows: FailedRow[];
  categories: ImportedCategory[];
  questions: ImportQuestion[];
  files?: ArchivedFiles;
}

/** False when each license of `data` has a newly generated id. */
export function keepsLicenseIds({ kind }: ImportData): boolean {
  return kind === 'backup';
}
