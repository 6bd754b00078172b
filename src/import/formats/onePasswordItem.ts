import { z } from 'zod';
import type { ColumnTarget } from '../../domain/columnTargets';
import { createValidator } from '../../domain/createValidator';
import { isSecretHeader } from '../table/suggestTargets';

const documentSchema = z.object({
  documentId: z.string(),
  fileName: z.string(),
});

const isDocument = createValidator(documentSchema);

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

interface FieldEntry {
  field: Field;
  text: string;
}

export interface ItemCell {
  header: string;
  target: ColumnTarget;
  text: string;
}

interface StandardColumn extends Omit<ItemCell, 'text'> {
  fieldIds: string[];
}

/** Each target takes the first of its field ids that has a value. */
const STANDARD_COLUMNS: StandardColumn[] = [
  { header: 'license key', target: 'key1', fieldIds: ['reg_code'] },
  { header: 'version', target: 'version', fieldIds: ['product_version'] },
  { header: 'publisher', target: 'vendor', fieldIds: ['publisher_name'] },
  { header: 'licensed to', target: 'licenseeName', fieldIds: ['reg_name'] },
  {
    header: 'registered email',
    target: 'licenseeEmail',
    fieldIds: ['reg_email'],
  },
  {
    header: 'website',
    target: 'websiteUrl',
    fieldIds: ['publisher_website', 'download_link', 'url'],
  },
  { header: 'purchase date', target: 'purchaseDate', fieldIds: ['order_date'] },
  { header: 'order number', target: 'orderNumber', fieldIds: ['order_number'] },
  {
    header: 'order total',
    target: 'price',
    fieldIds: ['order_total', 'retail_price'],
  },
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
  if ('file' in value) {
    return '';
  }
  const date = typeof value.date === 'number' && new Date(value.date * 1000);
  return date && !Number.isNaN(date.getTime())
    ? date.toISOString().slice(0, 10)
    : flattenValue(value);
}

function isSecretField({ title, value }: Field): boolean {
  return (
    'totp' in value || 'creditCardNumber' in value || isSecretHeader(title)
  );
}

function listFields({ details }: LicenseItem): Field[] {
  return (details.sections ?? []).flatMap(section => section.fields ?? []);
}

export function listItemDocuments(item: LicenseItem): ItemDocument[] {
  return [
    item.details.documentAttributes,
    ...listFields(item).map(field => field.value.file),
  ].filter(isDocument);
}

/** Removes and returns the entry with the earliest of `fieldIds`. */
function takeEntry(entries: FieldEntry[], fieldIds: readonly string[]) {
  for (const id of fieldIds) {
    const index = entries.findIndex(entry => entry.field.id === id);
    if (index !== -1) {
      return entries.splice(index, 1)[0];
    }
  }
  return undefined;
}

export function listItemCells(item: LicenseItem): ItemCell[] {
  const { title, url } = item.overview;
  const tags = item.overview.tags ?? [];
  const entries = listFields(item)
    .concat({ id: 'url', title: 'URL', value: { url } })
    .map(field => ({ field, text: getFieldText(field) }))
    .filter(entry => entry.text);
  const cells: ItemCell[] = [
    { header: 'title', target: 'name', text: title ?? '' },
    { header: 'tag', target: 'category', text: tags[0] ?? '' },
    { header: 'notes', target: 'notes', text: item.details.notesPlain ?? '' },
  ];

  for (const { header, target, fieldIds } of STANDARD_COLUMNS) {
    const entry = takeEntry(entries, fieldIds);
    if (entry) {
      cells.push({ header, target, text: entry.text });
    }
  }
  for (const { field, text } of entries) {
    const target = isSecretField(field) ? 'ignored' : 'customField';
    cells.push({ header: field.title.trim(), target, text });
  }
  cells.push({
    header: 'tags',
    target: 'customField',
    text: tags.slice(1).join(', '),
  });
  return cells;
}
