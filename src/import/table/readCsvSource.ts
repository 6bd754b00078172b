import { normalizeLineEnds } from '../../domain/normalizeLineEnds';
import { isKeyfolioHeader, unescapeCell } from '../../export/csvLayout';
import type { Task } from '../../services/task';
import { ImportError } from '../ImportError';
import type { ReadSource, Table, TableRow, TableSource } from '../importSource';
import { decodeUtf8, hasZipSignature, readLimitedBytes } from '../readFile';
import { findHeader } from './findHeader';
import type { HeaderSpellings } from './headerSpellings';
import { parseCsvRows } from './parseCsvRows';
import { createHeaderMatcher, suggestTargets } from './suggestTargets';

function buildTable([headerRow, ...rows]: TableRow[]): Table {
  const headers = [...(headerRow?.cells ?? [])];
  for (const { cells } of rows) {
    while (headers.length < cells.length) {
      headers.push('');
    }
  }
  return { headers, rows };
}

/** Finds a quote after one space at the start of a cell, or after two spaces. */
function hasPaddedQuote(text: string, delimiter: string): boolean {
  // The first search spares most files the other three.
  return (
    text.includes(' "') &&
    [`${delimiter} "`, '\n "', '  "'].some(start => text.includes(start))
  );
}

/** Papa takes `, "a, b"` for two unquoted cells, because of the space. */
function unpadQuotedCells(text: string, delimiter: string): string {
  if (!hasPaddedQuote(text, delimiter)) {
    return text;
  }
  const boundary = `[${delimiter}\n]`;
  const quotedCell = new RegExp(
    `(${boundary}) *("[^"]*(?:""[^"]*)*") *(?=${boundary}|$)`,
    'g',
  );
  return text.replace(quotedCell, '$1$2');
}

export async function parseCsvSource(
  rawText: string,
  spellingTables: HeaderSpellings[],
  task: Task,
): Promise<TableSource> {
  // UTF-16 without a byte order mark is valid UTF-8 with a NUL per letter.
  if (rawText.slice(0, 4).includes('\0')) {
    throw new ImportError('notUtf8', 'The text starts with NUL characters');
  }
  const text = normalizeLineEnds(rawText);
  const matchHeader = createHeaderMatcher(...spellingTables);
  const header = /[^\s,;|]/.test(text) && findHeader(text, matchHeader);
  if (!header) {
    throw new ImportError('emptyFile', 'The text has no cell with a value');
  }

  const isOwnExport = isKeyfolioHeader(header.cells);
  const cleanCell = isOwnExport ? unescapeCell : (cell: string) => cell.trim();
  const rows = await parseCsvRows(
    unpadQuotedCells(text, header.delimiter),
    header,
    cleanCell,
    task,
  );
  const table = buildTable(rows);
  if (header.knownHeaderCount === 0) {
    table.unrecognizedHeaderRow = rows[0];
  }

  // The attachments column of an export lists titles of files that it lacks.
  const targets = suggestTargets(table, matchHeader).map((target, index) =>
    isOwnExport && table.headers[index] === 'attachments' ? 'ignored' : target,
  );
  const source: TableSource = { kind: 'table', table, targets };
  if (!targets.includes('name')) {
    throw new ImportError('nameColumnMissing', 'No header maps to name', {
      source,
    });
  }
  return source;
}

export function createCsvReader(
  ...spellingTables: HeaderSpellings[]
): ReadSource<TableSource> {
  return async (file, { fileStore, utf8Decoder }, task) => {
    const bytes = await readLimitedBytes(fileStore, file.path);
    if (hasZipSignature(bytes)) {
      throw new ImportError('notTable', 'The file is a ZIP archive');
    }
    const text = await decodeUtf8(utf8Decoder, bytes);
    return parseCsvSource(text, spellingTables, task);
  };
}
