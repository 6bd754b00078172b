import { z } from 'zod';
import type { ColumnTarget } from '../../domain/columnTargets';
import { isSecretHeader } from '../table/suggestTargets';

const documentSchema = z.object({
  documentId: z.string(),
  fileName: z.string(),
});

const fieldSchema = z.object({
  id: z.string().default(''),
  title: z.string().default(''),
  /** One entry, whose key names the type of the value. */
  value: z.record(z.string(), z.unknown()).default({}),
});

export const licenseItemSchema = z.object({
  overview: z.object({
    title: z.string().nullish(),
    url: z.string().nullish(),
    tags: z.array(z.string()).nullish(),
  }),
  details: z.object({
    notesPlain: z.string().nullish(),
    documentAttributes: documentSchema.nullish(),
    sections: z
      .array(z.object({ fields: z.array(fieldSchema).nullish() }))
      .nullish(),
  }),
});

type LicenseItem = z.infer<typeof licenseItemSchema>;
type Field = z.infer<typeof fieldSchema>;
export type ItemDocument = z.infer<typeof documentSchema>;

export interface ItemCell {
  header: string;
  target: ColumnTarget;
  text: string;
}

/** Each target takes the first of its field ids that has a value. */
const STANDARD_COLUMNS: [string, ColumnTarget, ...fieldIds: string[]][] = [
  ['license key', 'key1', 'reg_code'],
  ['version', 'version', 'product_version'],
  ['publisher', 'vendor', 'publisher_name'],
  ['licensed to', 'licenseeName', 'reg_name'],
  ['registered email', 'licenseeEmail', 'reg_email'],
  ['website', 'websiteUrl', 'publisher_website', 'download_link', 'url'],
  ['purchase date', 'purchaseDate', 'order_date'],
  ['order number', 'orderNumber', 'order_number'],
  ['order total', 'price', 'order_total', 'retail_price'],
];

function flattenValue(value: unknown): string {
  if (typeof value !== 'object' || value === null) {
    return String(value ?? '');
  }
  return 'email_address' in value
    ? flattenValue(value.email_address)
    : Object.values(value).map(flattenValue).filter(Boolean).join(', ');
}

function getFieldText({ value }: Field): string {
  const date = new Date(
    typeof value.date === 'number' ? value.date * 1000 : NaN,
  );
  return Number.isNaN(date.getTime())
    ? flattenValue(value)
    : date.toISOString().slice(0, 10);
}

function listFields({ details }: LicenseItem): Field[] {
  return (details.sections ?? []).flatMap(section => section.fields ?? []);
}

export function listItemDocuments(item: LicenseItem): ItemDocument[] {
  return [
    item.details.documentAttributes,
    ...listFields(item).map(field => field.value.file),
  ].flatMap(value => documentSchema.safeParse(value).data ?? []);
}

export function listItemCells(item: LicenseItem): ItemCell[] {
  const { title, url, tags } = item.overview;
  const [firstTag = '', ...otherTags] = tags ?? [];
  const fields = new Set(
    [...listFields(item), { id: 'url', title: 'URL', value: { url } }].filter(
      field => !('file' in field.value) && getFieldText(field),
    ),
  );
  const cells: ItemCell[] = [
    { header: 'title', target: 'name', text: title ?? '' },
    { header: 'tag', target: 'category', text: firstTag },
    { header: 'notes', target: 'notes', text: item.details.notesPlain ?? '' },
  ];

  for (const [header, target, ...fieldIds] of STANDARD_COLUMNS) {
    const [field] = fieldIds.flatMap(id =>
      [...fields].filter(candidate => candidate.id === id),
    );
    if (field) {
      fields.delete(field);
      cells.push({ header, target, text: getFieldText(field) });
    }
  }
  for (const field of fields) {
    const isSecret =
      'totp' in field.value ||
      'creditCardNumber' in field.value ||
      isSecretHeader(field.title);
    cells.push({
      header: field.title.trim(),
      target: isSecret ? 'ignored' : 'customField',
      text: getFieldText(field),
    });
  }
  cells.push({
    header: 'tags',
    target: 'customField',
    text: otherTags.join(', '),
  });
  return cells;
}
