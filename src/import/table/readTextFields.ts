import { zipWith } from 'es-toolkit/array';
import { z } from 'zod';
import { KEY_FIELDS, KEY_LABEL_FIELDS } from '../../domain/columnTargets';
import {
  CUSTOM_FIELD_TYPES,
  isValidCustomValue,
  WEB_URL_PATTERN,
} from '../../domain/customField';
import { isWithinLength, MAX_KEY_LENGTH } from '../../domain/limits';
import type { Column, FieldColumns } from './mapColumns';
import type { RowDraft } from './RowDraft';

interface KeyColumns {
  column: Column | undefined;
  labelColumn: Column | undefined;
}

const HOST_PATTERN = /^[a-z\d-]+(\.[a-z\d-]+)*\.[a-z]{2,}([/?#]\S*)?$/i;

const customFieldsSchema = z.array(
  z
    .object({
      label: z.string().min(1),
      type: z.enum(CUSTOM_FIELD_TYPES),
      value: z.string().nullable(),
    })
    .refine(
      ({ type, value }) => value === null || isValidCustomValue(type, value),
    ),
);

function parseWebsite(cell: string): string | undefined {
  if (WEB_URL_PATTERN.test(cell)) {
    return cell;
  }
  return HOST_PATTERN.test(cell) ? `https://${cell}` : undefined;
}

function parseCustomFields(cell: string) {
  try {
    return customFieldsSchema.parse(JSON.parse(cell));
  } catch {
    return undefined;
  }
}

function readKey(draft: RowDraft, { column, labelColumn }: KeyColumns): void {
  const keyValue = draft.getCell(column)?.trim();
  const label = draft.getCell(labelColumn);
  if (keyValue && isWithinLength(keyValue, MAX_KEY_LENGTH)) {
    draft.addKey(keyValue, label);
  } else if (keyValue || label) {
    draft.keepCell(column, 'keyTooLong');
    draft.keepCell(labelColumn, 'unreadableValue');
  }
}

/**
 * Returns a function that sets the fields whose reading does not depend on the
 * rest of the column.
 */
export function createTextReader(
  columns: FieldColumns,
): (draft: RowDraft) => void {
  const keyColumnPairs = zipWith(
    KEY_FIELDS,
    KEY_LABEL_FIELDS,
    (field, labelField) => ({
      column: columns[field],
      labelColumn: columns[labelField],
    }),
  );

  return draft => {
    const { license } = draft;
    license.vendor = draft.getCell(columns.vendor);
    license.version = draft.getCell(columns.version);
    license.licenseeName = draft.getCell(columns.licenseeName);
    license.licenseeEmail = draft.getCell(columns.licenseeEmail);
    license.orderNumber = draft.getCell(columns.orderNumber);
    license.notes = draft.getCell(columns.notes);
    license.websiteUrl = draft.parseCell(columns.websiteUrl, parseWebsite);
    for (const keyColumns of keyColumnPairs) {
      readKey(draft, keyColumns);
    }
    draft
      .parseCell(columns.customFields, parseCustomFields)
      ?.forEach(({ label, value, type }) =>
        draft.addCustomField(label, value, type),
      );
  };
}
