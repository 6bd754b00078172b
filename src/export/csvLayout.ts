import { COLUMN_FIELDS, type ColumnField } from '../domain/columnTargets';

export type CsvColumn = Exclude<ColumnField, 'itemType'> | 'attachments';

export const CSV_COLUMNS: readonly CsvColumn[] = [
  ...COLUMN_FIELDS.filter(field => field !== 'itemType'),
  'attachments',
];

/** Headers that only Keyfolio writes. Any one of them identifies its CSV. */
const SIGNATURE_HEADERS = ['key1label', 'licenseename', 'updatemode'];

const ESCAPED_FIRST_CHARACTERS = "=+-@'";

/**
 * A leading apostrophe protects a cell that a spreadsheet would run as a
 * formula, and one whose outer whitespace an import would trim.
 */
export function escapeCell(text: string): string {
  const needsEscape =
    ESCAPED_FIRST_CHARACTERS.includes(text[0] ?? ' ') || text.trim() !== text;
  return needsEscape ? `'${text}` : text;
}

export function unescapeCell(cell: string): string {
  const text = cell.trim();
  return text[0] === "'" ? cell.trimStart().slice(1) : text;
}

export function isKeyfolioHeader(headers: readonly string[]): boolean {
  return headers.some(header =>
    SIGNATURE_HEADERS.includes(header.trim().toLowerCase()),
  );
}
