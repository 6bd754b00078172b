import type { ColumnField } from '../../domain/columnTargets';
import type { CustomField } from '../../domain/customField';
import type { License } from '../../domain/license';
import type { RowWarning, WarningCode } from '../importData';
import { isPlaceholder } from './keywords';

/** What the rows of one table share. */
export interface TableLayout {
  /** The header of each column, or a generated label where it has none. */
  labels: readonly string[];
  columnIndexes: Partial<Record<ColumnField, number>>;
  createUuid: () => string;
}

/** A license while it is being filled from the cells of one row. */
export class RowDraft {
  readonly warnings: RowWarning[] = [];

  constructor(
    readonly license: License,
    private readonly cells: readonly string[],
    private readonly layout: TableLayout,
  ) {}

  /** Returns null for an empty cell, and for a field without a column. */
  getCell(field: ColumnField): string | null {
    const columnIndex = this.layout.columnIndexes[field];
    return columnIndex === undefined ? null : this.cells[columnIndex] || null;
  }

  /** Returns null for a cell that `parse` rejects, and keeps that cell. */
  parseCell<Value>(
    field: ColumnField,
    parse: (cell: string) => Value | undefined,
    code: WarningCode = 'unreadableValue',
  ): Value | null {
    const cell = this.getCell(field);
    if (cell === null) {
      return null;
    }
    const value = parse(cell);
    if (value === undefined && !isPlaceholder(cell)) {
      this.keepCell(field, code);
    }
    return value ?? null;
  }

  /** Keeps a cell that its field cannot hold as a custom field, and warns. */
  keepCell(field: ColumnField, code: WarningCode): void {
    const label = this.layout.labels[this.layout.columnIndexes[field] ?? -1];
    const value = this.getCell(field);
    if (label && value) {
      this.addCustomField(label, value);
      this.warnings.push({ code, label, value });
    }
  }

  addCustomField(
    label: string,
    value: string | null,
    type: CustomField['type'] = 'text',
  ): void {
    const id = this.layout.createUuid();
    this.license.customFields.push({ id, label, type, value, file: null });
  }

  addKey(keyValue: string, label: string | null): void {
    const id = this.layout.createUuid();
    this.license.keys.push({ id, label, keyValue, file: null });
  }
}
