import { maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';
import type { MatchHeader } from './suggestTargets';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32_000;
const SAMPLE_ROW_COUNT = 20;

export interface HeaderRow {
  delimiter: string;
  rowNumber: number;
  cells: string[];
  knownHeaderCount: number;
  /** The number of cells that are not blank. */
  width: number;
}

function findHeaderRow(
  sample: string,
  delimiter: string,
  matchHeader: MatchHeader,
): HeaderRow | undefined {
  const { data } = Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
  });
  const rows = data.map((cells, index) => ({
    delimiter,
    rowNumber: index + 1,
    cells,
    knownHeaderCount: new Set(
      cells.filter(Boolean).flatMap(cell => matchHeader(cell)?.field ?? []),
    ).size,
    width: cells.filter(cell => cell.trim()).length,
  }));

  // One known word makes no header: it can be a title, or a value in the data.
  const bestRow = maxBy(rows, row => row.knownHeaderCount);
  if (bestRow && bestRow.knownHeaderCount > 1) {
    return bestRow;
  }
  const firstTableRow = rows.find(row => row.width > 1);
  const firstRow = rows.find(row => row.width > 0);
  const isSingleColumn =
    rows.filter(row => row.width > 1).length <
    rows.filter(row => row.width === 1).length / 2;
  return isSingleColumn ? firstRow : firstTableRow;
}

/** Finds the delimiter, and the header row below any title or empty rows. */
export function findHeader(
  text: string,
  matchHeader: MatchHeader,
): HeaderRow | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [bestRow] = DELIMITERS.flatMap(
    delimiter => findHeaderRow(sample, delimiter, matchHeader) ?? [],
  ).sort(
    (left, right) =>
      right.knownHeaderCount - left.knownHeaderCount ||
      right.width - left.width,
  );
  return bestRow;
}
