import type { ColumnTarget } from '../../domain/columnTargets';
import type { Table } from '../importSource';
import type { Answers } from './questions';

/** What the user can change about the reading of a table. */
export interface TableSettings {
  targets: readonly ColumnTarget[];
  answers: Answers;
  /** False reads `Table.unrecognizedHeaderRow` as a license. */
  hasHeaderRow: boolean;
}

export function applyHeaderSetting(table: Table, hasHeaderRow: boolean): Table {
  const { headers, rows, unrecognizedHeaderRow } = table;
  return hasHeaderRow || !unrecognizedHeaderRow
    ? table
    : {
        headers: headers.map(() => ''),
        rows: [unrecognizedHeaderRow, ...rows],
      };
}
