import { memoize } from 'es-toolkit/function';
import { createBlankLicense, type License } from '../../domain/license';
import {
  isWithinLength,
  isWithinLicenseSize,
  MAX_NAME_LENGTH,
} from '../../domain/limits';
import type { Currency } from '../../domain/money';
import { forEachChunk, type Task } from '../../services/task';
import type { ImportData, ImportedCategory, LicenseRow } from '../importData';
import type { TableRow, TableSource } from '../importSource';
import { mapColumns } from './mapColumns';
import { partitionRows } from './partitionRows';
import { createQuestionnaire } from './questions';
import { createDateReader } from './readDates';
import { createPriceReader } from './readPrices';
import { createTermsReader } from './readTerms';
import { createTextReader } from './readTextFields';
import { RowDraft } from './RowDraft';
import { applyHeaderSetting, type TableSettings } from './tableSettings';

export interface TableContext {
  defaultCurrency: Currency;
  createdAt: string;
  createUuid: () => string;
  /** Returns the custom field label of a column that has no header. */
  getColumnLabel: (columnNumber: number) => string;
}

/** Cells and headers of this length cannot add up to `MAX_LICENSE_BYTES`. */
const SAFE_TEXT_LENGTH = 4000;

function createCategoryCollector(createUuid: () => string) {
  const categoriesByName = new Map<string, ImportedCategory>();
  function getCategoryId(name: string): string | undefined {
    if (!isWithinLength(name, MAX_NAME_LENGTH)) {
      return undefined;
    }
    const lowerCaseName = name.toLowerCase();
    const category = categoriesByName.get(lowerCaseName) ?? {
      id: createUuid(),
      name,
    };
    categoriesByName.set(lowerCaseName, category);
    return category.id;
  }
  return { categoriesByName, getCategoryId: memoize(getCategoryId) };
}

/** Each license is valid by construction, which spares a schema check per row. */
export async function readTable(
  source: TableSource,
  { targets, answers, hasHeaderRow }: TableSettings,
  { defaultCurrency, createdAt, createUuid, getColumnLabel }: TableContext,
  task: Task,
): Promise<ImportData> {
  const { headers, rows } = applyHeaderSetting(source.table, hasHeaderRow);
  const labels = headers.map(
    (text, index) => text || getColumnLabel(index + 1),
  );
  const { columns, customColumns } = mapColumns(labels, targets);
  const lastHeaderIndex = headers.map(Boolean).lastIndexOf(true);
  const labelsLength = labels.join().length;

  const { namedRows, failedRows } = partitionRows(rows, headers, columns);
  const { questions, askQuestion } = createQuestionnaire(answers);
  const { categoriesByName, getCategoryId } =
    createCategoryCollector(createUuid);
  const readTextFields = createTextReader(columns);
  const readDates = createDateReader(namedRows, columns, askQuestion);
  const readPrice = createPriceReader(
    namedRows,
    columns,
    askQuestion,
    defaultCurrency,
  );
  const readTerms = createTermsReader(columns, askQuestion);

  function readRow(row: TableRow): LicenseRow {
    const { rowNumber, cells } = row;
    const license = createBlankLicense(createUuid(), createdAt);
    const draft = new RowDraft(license, cells, createUuid);
    license.name = draft.getCell(columns.name) ?? '';
    license.attachments = row.attachments ?? [];
    license.categoryId = draft.parseCell(columns.category, getCategoryId);
    readTextFields(draft);
    readDates(draft);
    readPrice(draft);
    readTerms(draft);
    for (const { index, label } of customColumns) {
      const cell = cells[index];
      if (cell) {
        draft.addCustomField(label, cell);
      }
      // An unquoted delimiter shifts the rest of its row past the last header.
      if (cell && index > lastHeaderIndex && lastHeaderIndex >= 0) {
        draft.warnings.push({ code: 'extraCells', label, value: cell });
      }
    }
    row.warnings?.forEach(warning => draft.warnings.push(warning));
    return { rowNumber, license, warnings: draft.warnings };
  }

  function isTooLarge({ cells, attachments }: TableRow, license: License) {
    let textLength = labelsLength;
    for (const cell of cells) {
      textLength += cell.length;
    }
    const isSmall = !attachments?.length && textLength < SAFE_TEXT_LENGTH;
    return !isSmall && !isWithinLicenseSize(JSON.stringify(license));
  }

  const licenseRows: LicenseRow[] = [];
  await forEachChunk(namedRows, task, chunk => {
    for (const row of chunk) {
      const licenseRow = readRow(row);
      if (isTooLarge(row, licenseRow.license)) {
        failedRows.push({
          rowNumber: row.rowNumber,
          reason: 'licenseTooLarge',
        });
      } else {
        licenseRows.push(licenseRow);
      }
    }
  });

  return {
    kind: 'table',
    rows: licenseRows,
    failedRows: failedRows.concat(source.failedRows ?? []),
    categories: [...categoriesByName.values()],
    questions,
    files: source.files,
  };
}
