import type { TFunction } from 'i18next';
import type { Currency } from '../domain/money';
import type { Task } from '../services/task';
import {
  classifyRows,
  fingerprintRows,
  loadLibrarySnapshot,
  type ClassifiedRow,
  type LibrarySnapshot,
} from './classifyRows';
import type { ImportData } from './importData';
import { listPendingFiles } from './importFiles';
import type { ImportServices, ImportSource } from './importSource';
import { readTable } from './table/readTable';
import type { TableSettings } from './table/tableSettings';

/** What an import would do to the library as it was when the review began. */
export interface Review {
  data: ImportData;
  library: LibrarySnapshot;
  rows: ClassifiedRow[];
  /** Files of the library's licenses that this device lacks and the file has. */
  recoverableFileCount: number;
}

export interface ReviewOptions {
  settings: TableSettings;
  defaultCurrency: Currency;
  t: TFunction;
}

export function getInitialSettings(source: ImportSource): TableSettings {
  const targets = source.kind === 'table' ? source.targets : [];
  return { targets, answers: {}, hasHeaderRow: true };
}

/** Changes nothing. */
export async function reviewImport(
  source: ImportSource,
  { settings, defaultCurrency, t }: ReviewOptions,
  { clock, createUuid, database, fileStore }: ImportServices,
  task: Task = {},
): Promise<Review> {
  const context = {
    defaultCurrency,
    createUuid,
    createdAt: new Date(clock.getTimeMs()).toISOString(),
    getColumnLabel: (position: number) =>
      t('transfer.columns.numbered', { position }),
  };
  const data =
    source.kind === 'table'
      ? await readTable(source, settings, context, task)
      : source.data;
  const library = await database.runTransaction(transaction =>
    loadLibrarySnapshot(transaction, data),
  );
  const recoverableFiles = await listPendingFiles(
    fileStore,
    data.files,
    library.licenses,
  );
  return {
    data,
    library,
    rows: classifyRows(fingerprintRows(data), library),
    recoverableFileCount: recoverableFiles.length,
  };
}
