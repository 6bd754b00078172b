export const KEY_FIELDS = ['key1', 'key2', 'key3', 'key4'] as const;
export const KEY_LABEL_FIELDS = [
  'key1Label',
  'key2Label',
  'key3Label',
  'key4Label',
] as const;

/** What a column can hold. At most one column maps to each. */
export const COLUMN_FIELDS = [
  'name',
  ...KEY_FIELDS,
  'vendor',
  'version',
  'category',
  'purchaseDate',
  'price',
  'currency',
  'licenseType',
  'billingPeriod',
  'expiryDate',
  'autoRenews',
  'updateMode',
  'updatesUntil',
  'licenseeName',
  'licenseeEmail',
  'orderNumber',
  'websiteUrl',
  'notes',
  ...KEY_LABEL_FIELDS,
  /** A JSON array, as Keyfolio's CSV has it. */
  'customFields',
  /** A password manager's kind of item. Only software licenses are imported. */
  'itemType',
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];
export type ColumnTarget = ColumnField | 'customField' | 'ignored';

export function isColumnField(target: ColumnTarget): target is ColumnField {
  return target !== 'customField' && target !== 'ignored';
}

/** The column that had `target` before becomes a custom field. */
export function assignTarget(
  targets: readonly ColumnTarget[],
  columnIndex: number,
  target: ColumnTarget,
): ColumnTarget[] {
  return targets.map((current, index) => {
    if (index === columnIndex) {
      return target;
    }
    return current === target && isColumnField(target)
      ? 'customField'
      : current;
  });
}
