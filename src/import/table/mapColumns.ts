import {
  isColumnField,
  type ColumnField,
  type ColumnTarget,
} from '../../domain/columnTargets';

export interface Column {
  index: number;
  /** The header, or a generated label where the column has none. */
  label: string;
}

export type FieldColumns = Partial<Record<ColumnField, Column>>;

/** Returns the column of each field, and the columns of custom fields. */
export function mapColumns(
  labels: readonly string[],
  targets: readonly ColumnTarget[],
) {
  const columns: FieldColumns = {};
  const customColumns: Column[] = [];
  targets.forEach((target, index) => {
    const column = { index, label: labels[index] ?? '' };
    if (isColumnField(target)) {
      columns[target] = column;
    } else if (target === 'customField') {
      customColumns.push(column);
    }
  });
  return { columns, customColumns };
}
