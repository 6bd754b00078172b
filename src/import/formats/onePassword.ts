import { z } from 'zod';
import type { ColumnTarget } from '../../domain/columnTargets';
import type { FileReference } from '../../domain/fileReference';
import { MAX_FILE_BYTES } from '../../domain/limits';
import { normalizeLineEnds } from '../../domain/normalizeLineEnds';
import { MAX_ROW_COUNT, MAX_TEXT_BYTES } from '../../domain/transferLimits';
import { getMimeType } from '../../files/mimeType';
import { forEachChunk } from '../../services/task';
import { openArchive, readJsonEntry, type ArchiveEntry } from '../archive';
import type { FailedRow, RowWarning } from '../importData';
import { assertWithinLimit, ImportError } from '../ImportError';
import type { ReadSource, TableRow } from '../importSource';
import {
  licenseItemSchema,
  listItemCells,
  listItemDocuments,
  type ItemCell,
  type ItemDocument,
} from './onePasswordItem';
import { readOtherCsv } from './otherCsv';

const DATA_ENTRY_NAME = 'export.data';
const SOFTWARE_LICENSE_CATEGORY = '100';

const itemsSchema = z.array(z.looseObject({ categoryUuid: z.unknown() }));
const exportSchema = z.object({
  accounts: z.array(
    z.object({ vaults: z.array(z.object({ items: itemsSchema.default([]) })) }),
  ),
});

/** Gives each distinct field of the items a column, in order of appearance. */
function createColumnCollector() {
  const headers: string[] = [];
  const targets: ColumnTarget[] = [];
  const indexesByColumnKey = new Map<string, number>();

  function addColumn(columnKey: string, { header, target }: ItemCell): number {
    const index = headers.length;
    indexesByColumnKey.set(columnKey, index);
    headers.push(header);
    targets.push(target);
    return index;
  }

  function arrangeCells(itemCells: readonly ItemCell[]): string[] {
    const cells: string[] = [];
    for (const cell of itemCells) {
      // An item may repeat a title, and each repetition needs its own column.
      let columnKey = `${cell.target}:${cell.header}`;
      let index = indexesByColumnKey.get(columnKey);
      while (index !== undefined && cells[index] !== undefined) {
        columnKey += '\n';
        index = indexesByColumnKey.get(columnKey);
      }
      index ??= addColumn(columnKey, cell);
      cells[index] = normalizeLineEnds(cell.text).trim();
    }
    return Array.from(cells, cell => cell ?? '');
  }
  return { headers, targets, arrangeCells };
}

function createDocumentCollector(
  entries: Iterable<ArchiveEntry>,
  createUuid: () => string,
) {
  const entriesByDocumentId = new Map(
    [...entries].map(entry => [
      /^files\/([^/]+?)__[^/]*$/.exec(entry.name)?.[1],
      entry,
    ]),
  );
  const entriesByAssetId = new Map<string, ArchiveEntry>();

  function attachDocuments(documents: readonly ItemDocument[]) {
    const attachments: FileReference[] = [];
    const warnings: RowWarning[] = [];
    for (const { documentId, fileName } of documents) {
      const entry = entriesByDocumentId.get(documentId);
      const title = fileName || documentId;
      if (!entry || entry.sizeBytes > MAX_FILE_BYTES) {
        const code = entry ? 'fileTooLarge' : 'fileNotIncluded';
        warnings.push({ code, label: title });
        continue;
      }
      const assetId = createUuid();
      entriesByAssetId.set(assetId, entry);
      attachments.push({
        assetId,
        title,
        fileName,
        mimeType: getMimeType(fileName),
        sizeBytes: entry.sizeBytes,
      });
    }
    return { attachments, warnings };
  }
  return { entriesByAssetId, attachDocuments };
}

/** Reads the software licenses as a table, so that the same rules apply. */
const readArchive: ReadSource = async (file, services, task) => {
  const archive = await openArchive(services, file.path);
  const entry = archive.entriesByName.get(DATA_ENTRY_NAME);
  const { data } = exportSchema.safeParse(
    entry && (await readJsonEntry(services, archive, entry, MAX_TEXT_BYTES)),
  );
  if (!data) {
    throw new ImportError(
      'notOnePassword',
      `${DATA_ENTRY_NAME} is missing or lists no accounts`,
    );
  }
  const items = data.accounts
    .flatMap(account => account.vaults)
    .flatMap(vault => vault.items);
  assertWithinLimit('tooManyRows', items.length, MAX_ROW_COUNT);

  const { headers, targets, arrangeCells } = createColumnCollector();
  const { entriesByAssetId, attachDocuments } = createDocumentCollector(
    archive.entriesByName.values(),
    services.createUuid,
  );
  const compiledItemSchema = z.compile(licenseItemSchema);
  const rows: TableRow[] = [];
  const failedRows: FailedRow[] = [];
  await forEachChunk(items, task, chunk => {
    for (const item of chunk) {
      const rowNumber = rows.length + failedRows.length + 1;
      const isLicense = item.categoryUuid === SOFTWARE_LICENSE_CATEGORY;
      const license = isLicense && compiledItemSchema.safeParse(item).data;
      if (license) {
        rows.push({
          rowNumber,
          cells: arrangeCells(listItemCells(license)),
          ...attachDocuments(listItemDocuments(license)),
        });
      } else {
        const reason = isLicense ? 'invalidRecord' : 'notLicense';
        failedRows.push({ rowNumber, reason });
      }
    }
  });

  return {
    kind: 'table',
    table: { headers, rows },
    targets,
    failedRows,
    files: { archive, entriesByAssetId },
  };
};

/** Refuses a CSV file, but with its table, so that the user can still map it. */
export const readOnePasswordFile: ReadSource = async (file, services, task) => {
  if (!/\.csv$/i.test(file.fileName)) {
    return readArchive(file, services, task);
  }
  const source = await readOtherCsv(file, services, task);
  throw new ImportError('notOnePassword', 'The file is a CSV file', { source });
};
