import { zipWith } from 'es-toolkit/array';
import { z } from 'zod';
import { KEY_FIELDS, KEY_LABEL_FIELDS } from '../../domain/columnTargets';
import {
  CUSTOM_FIELD_TYPES,
  isValidCustomValue,
  WEB_URL_PATTERN,
} from '../../domain/customField';
import { isWithinLength, MAX_KEY_LENGTH } from '../../domain/limits';
import type { RowDraft } from './RowDraft';

const KEY_COLUMNS = zipWith(
  KEY_FIELDS,
  KEY_LABEL_FIELDS,
  (field, labelField) => ({ field, labelField }),
);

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

function readKeys(draft: RowDraft): void {
  KEY_COLUMNS.forEach(({ field, labelField }) => {
    const keyValue = draft.getCell(field)?.trim();
    const label = draft.getCell(labelField);
    if (keyValue && isWithinLength(keyValue, MAX_KEY_LENGTH)) {
      draft.addKey(keyValue, label);
    } else if (keyValue || label) {
      draft.keepCell(field, 'keyTooLong');
      draft.keepCell(labelField, 'unreadableValue');
    }
  });
}

/** Sets the fields whose reading does not depend on the rest of the column. */
export function readTextFields(draft: RowDraft): void {
  const { license } = draft;
  license.vendor = draft.getCell('vendor');
  license.version = draft.getCell('version');
  license.licenseeName = draft.getCell('licenseeName');
  license.licenseeEmail = draft.getCell('licenseeEmail');
  license.orderNumber = draft.getCell('orderNumber');
  license.notes = draft.getCell('notes');
  license.websiteUrl = draft.parseCell('websiteUrl', parseWebsite);
  readKeys(draft);
  draft
    .parseCell('customFields', parseCustomFields)
    ?.forEach(({ label, value, type }) =>
      draft.addCustomField(label, value, type),
    );
}
