import { memoize } from 'es-toolkit/function';
import { isWithinLength, MAX_NAME_LENGTH } from '../../domain/limits';
import type { FailedRow, FailureReason } from '../importData';
import type { TableRow } from '../importSource';
import { parseItemType } from './keywords';
import type { TableLayout } from './RowDraft';

/** Separates the rows that cannot be licenses, so that they decide nothing. */
export function partitionRows(
  rows: readonly TableRow[],
  headers: readonly string[],
  { name: nameIndex = -1, itemType }: TableLayout['columnIndexes'],
) {
  const parseItemTypeCell = memoize(parseItemType);
  function findFailure({ cells }: TableRow): FailureReason | undefined {
    const name = cells[nameIndex];
    if (
      itemType !== undefined &&
      parseItemTypeCell(cells[itemType] ?? '') !== 'license'
    ) {
      return 'notLicense';
    }
    if (!name) {
      return 'nameMissing';
    }
    if (
      name === headers[nameIndex] &&
      cells.every((cell, index) => cell === headers[index])
    ) {
      return 'repeatedHeader';
    }
    return isWithinLength(name, MAX_NAME_LENGTH) ? undefined : 'nameTooLong';
  }

  const namedRows: TableRow[] = [];
  const failedRows: FailedRow[] = [];
  rows.forEach(row => {
    const reason = findFailure(row);
    if (reason) {
      failedRows.push({ rowNumber: row.rowNumber, reason });
    } else {
      namedRows.push(row);
    }
  });
  return { namedRows, failedRows };
}
