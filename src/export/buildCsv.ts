import Papa from 'papaparse';
import { listLicenseFiles, type License } from '../domain/license';
import { getLicenseCategory, type CategoriesById } from '../domain/listScope';
import { forEachChunk, type Task } from '../services/task';
import { CSV_COLUMNS, escapeCell, type CsvColumn } from './csvLayout';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** A spreadsheet that splits at `;` or a tab must not find a formula after it. */
const QUOTED_CHARACTERS = [',', '"', '\n', '\r', ';', '\t'];

function serializeCustomFields({ customFields }: License): string | null {
  return customFields.length === 0
    ? null
    : JSON.stringify(
        customFields.map(({ label, type, value }) => ({ label, type, value })),
      );
}

function buildCells(
  license: License,
  categoriesById: CategoriesById,
): string[] {
  const { keys } = license;
  const cells: Record<CsvColumn, string | null | undefined> = {
    name: license.name,
    key1: keys[0]?.keyValue,
    key2: keys[1]?.keyValue,
    key3: keys[2]?.keyValue,
    key4: keys[3]?.keyValue,
    vendor: license.vendor,
    version: license.version,
    category: getLicenseCategory(license, categoriesById)?.name,
    purchaseDate: license.purchaseDate,
    price: license.price,
    currency: license.currency,
    licenseType: license.licenseType,
    billingPeriod: license.billingPeriod,
    expiryDate: license.expiryDate,
    autoRenews: String(license.autoRenews),
    updateMode: license.updateMode,
    updatesUntil: license.updatesUntil,
    licenseeName: license.licenseeName,
    licenseeEmail: license.licenseeEmail,
    orderNumber: license.orderNumber,
    websiteUrl: license.websiteUrl,
    notes: license.notes,
    key1Label: keys[0]?.label,
    key2Label: keys[1]?.label,
    key3Label: keys[2]?.label,
    key4Label: keys[3]?.label,
    customFields: serializeCustomFields(license),
    attachments: listLicenseFiles(license)
      .map(file => file.title)
      .join('\n'),
  };
  return CSV_COLUMNS.map(column => {
    const text = cells[column];
    return text ? escapeCell(text) : '';
  });
}

function buildLine(cells: string[]): string {
  const text = cells.join('');
  // Most rows need no quotes, and a join is several times faster on Hermes.
  return QUOTED_CHARACTERS.some(character => text.includes(character))
    ? Papa.unparse([cells], { quotes: cells.map(Boolean) })
    : cells.join();
}

export async function buildCsv(
  licenses: readonly License[],
  categoriesById: CategoriesById,
  task: Task = {},
): Promise<string> {
  const parts = [BYTE_ORDER_MARK + CSV_COLUMNS.join()];
  await forEachChunk(licenses, task, chunk => {
    const lines = chunk.map(license =>
      buildLine(buildCells(license, categoriesById)),
    );
    parts.push(lines.join(LINE_END));
  });
  return parts.join(LINE_END) + LINE_END;
}
