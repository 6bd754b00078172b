import { memoize } from 'es-toolkit/function';
import { isWithinLength, MAX_NAME_LENGTH } from '../../domain/limits';
import type { FailedRow, FailureReason } from '../importData';
import type { TableRow } from '../importSource';
import { parseItemType } from './keywords';
import type { FieldColumns } from './mapColumns';
import { parsePrice } from './parsePrice';

/** A line that only separates or encloses the rows, such as `-----`. */
const RULE_PATTERN = /^[-=_*~`]{3,}$/;
const TOTAL_PATTERN = /^((grand |sub)?totals?|sum|summe|gesamt):?$/i;

function isRule(cells: readonly string[], name: string): boolean {
  return RULE_PATTERN.test(name) && cells.join('') === name;
}

function hasOnlyAmounts(cells: readonly string[], name: string): boolean {
  return cells
    .filter(cell => cell && cell !== name)
    .map(parsePrice)
    .every(({ point, comma }) => point ?? comma);
}

/** Separates the rows that cannot be licenses, so that they decide nothing. */
export function partitionRows(
  rows: readonly TableRow[],
  headers: readonly string[],
  { name: nameColumn, itemType, key1 }: FieldColumns,
) {
  const nameIndex = nameColumn?.index ?? -1;
  const parseItemTypeCell = memoize(parseItemType);
  function findFailure({ cells }: TableRow): FailureReason | undefined {
    const name = cells[nameIndex];
    if (
      itemType &&
      parseItemTypeCell(cells[itemType.index] ?? '') !== 'license'
    ) {
      return 'notLicense';
    }
    // Most rows have a key, which spares them two regular expressions.
    const hasKey = Boolean(key1 && cells[key1.index]);
    if (!name || (!hasKey && isRule(cells, name))) {
      return 'nameMissing';
    }
    if (
      name === headers[nameIndex] &&
      cells.every((cell, index) => cell === headers[index])
    ) {
      return 'repeatedHeader';
    }
    if (!hasKey && TOTAL_PATTERN.test(name) && hasOnlyAmounts(cells, name)) {
      return 'totalRow';
    }
    return isWithinLength(name, MAX_NAME_LENGTH) ? undefined : 'nameTooLong';
  }

  const namedRows: TableRow[] = [];
  const failedRows: FailedRow[] = [];
  for (const row of rows) {
    const reason = findFailure(row);
    if (reason) {
      failedRows.push({ rowNumber: row.rowNumber, reason });
    } else {
      namedRows.push(row);
    }
  }
  return { namedRows, failedRows };
}
