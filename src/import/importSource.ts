import type { ColumnTarget } from '../domain/columnTargets';
import type { FileReference } from '../domain/fileReference';
import type { Services } from '../services/Services';
import type { Task } from '../services/task';
import type {
  ArchivedFiles,
  FailedRow,
  ImportData,
  RowWarning,
} from './importData';

export type ImportServices = Pick<
  Services,
  | 'clock'
  | 'createUuid'
  | 'database'
  | 'fileStore'
  | 'logger'
  | 'utf8Decoder'
  | 'zipArchive'
>;

export interface ImportFile {
  path: string;
  fileName: string;
}

export interface TableRow {
  rowNumber: number;
  /** Trimmed. A row may have fewer or more cells than the table has headers. */
  cells: string[];
  attachments?: FileReference[];
  warnings?: RowWarning[];
}

export interface Table {
  /** One per column. A column without a header has an empty string. */
  headers: string[];
  /** Set when the header row holds no known header, and so may be data. */
  unrecognizedHeaderRow?: TableRow;
  rows: TableRow[];
}

/** Becomes `ImportData` once the user's mapping and answers are applied. */
export interface TableSource {
  kind: 'table';
  table: Table;
  /** The suggested mapping, one target per column. */
  targets: ColumnTarget[];
  /** Items that never became rows of the table. */
  failedRows?: FailedRow[];
  files?: ArchivedFiles;
}

export type ImportSource = TableSource | { kind: 'records'; data: ImportData };

/** Rejects with an `ImportError` when the file is not of the format. */
export type ReadSource<Source = ImportSource> = (
  file: ImportFile,
  services: ImportServices,
  task: Task,
) => Promise<Source>;
