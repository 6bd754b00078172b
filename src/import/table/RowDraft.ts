import type { CustomField } from '../../domain/customField';
import type { License } from '../../domain/license';
import type { RowWarning, WarningCode } from '../importData';
import { isPlaceholder } from './keywords';
import type { Column } from './mapColumns';

/** A license while it is being filled from the cells of one row. */
export class RowDraft {
  readonly warnings: RowWarning[] = [];

  constructor(
    readonly license: License,
    private readonly cells: readonly string[],
    private readonly createUuid: () => string,
  ) {}

  /** Returns null for an empty cell, and for a field without a column. */
  getCell(column: Column | undefined): string | null {
    return (column && this.cells[column.index]) || null;
  }

  /** Returns null for a cell that `parse` rejects, and keeps that cell. */
  parseCell<Value>(
    column: Column | undefined,
    parse: (cell: string) => Value | undefined,
    code: WarningCode = 'unreadableValue',
  ): Value | null {
    const cell = this.getCell(column);
    if (cell === null) {
      return null;
    }
    const value = parse(cell);
    if (value === undefined && !isPlaceholder(cell)) {
      this.keepCell(column, code);
    }
    return value ?? null;
  }

  /** Keeps a cell that its field cannot hold as a custom field, and warns. */
  keepCell(column: Column | undefined, code: WarningCode): void {
    const value = this.getCell(column);
    if (column && value) {
      this.addCustomField(column.label, value);
      this.warnings.push({ code, label: column.label, value });
    }
  }

  addCustomField(
    label: string,
    value: string | null,
    type: CustomField['type'] = 'text',
  ): void {
    const id = this.createUuid();
    this.license.customFields.push({ id, label, type, value, file: null });
  }

  addKey(keyValue: string, label: string | null): void {
    const id = this.createUuid();
    this.license.keys.push({ id, label, keyValue, file: null });
  }
}
