import type { CalendarDate } from './calendarDate';
import type { CustomField } from './customField';
import {
  formatCustomValue,
  parseCustomValue,
  type CustomFieldInput,
} from './customFieldInput';
import { formatDecimalInput, parseDecimalInput } from './decimalInput';
import type { FileReference } from './fileReference';
import {
  normalizeKeyValue,
  type BillingPeriod,
  type License,
  type LicenseKey,
} from './license';
import { normalizePrice, PRICE_PATTERN, type Currency } from './money';
import { getCurrentExpiryDate } from './renewal';

export const OPTIONAL_TEXT_FIELDS = [
  'vendor',
  'version',
  'licenseeName',
  'licenseeEmail',
  'orderNumber',
  'websiteUrl',
  'notes',
] as const;

type OptionalTextField = (typeof OPTIONAL_TEXT_FIELDS)[number];
type KeyInput = Omit<LicenseKey, 'label'> & { label: string };

interface InputFields extends Record<OptionalTextField, string> {
  price: string;
  currency: Currency;
  billingPeriod: BillingPeriod;
  keys: KeyInput[];
  customFields: CustomFieldInput[];
}

/** A license as the editor's controls hold it: text as typed, every picker set. */
export type LicenseForm = Omit<License, keyof InputFields> & InputFields;

export interface FormEnvironment {
  today: CalendarDate;
  defaultCurrency: Currency;
  decimalSeparator: string;
  createUuid: () => string;
}

function mapOptionalText<Value>(getValue: (field: OptionalTextField) => Value) {
  return Object.fromEntries(
    OPTIONAL_TEXT_FIELDS.map(field => [field, getValue(field)]),
  ) as Record<OptionalTextField, Value>;
}

export function createBlankKey(id: string): KeyInput {
  return { id, label: '', keyValue: '', file: null };
}

export function createLicenseForm(
  license: License,
  { today, defaultCurrency, decimalSeparator, createUuid }: FormEnvironment,
): LicenseForm {
  const keys = license.keys.map(key => ({ ...key, label: key.label ?? '' }));
  return {
    ...license,
    ...mapOptionalText(field => license[field] ?? ''),
    price: formatDecimalInput(license.price ?? '', decimalSeparator),
    currency: license.currency ?? defaultCurrency,
    billingPeriod: license.billingPeriod ?? 'yearly',
    expiryDate: getCurrentExpiryDate(license, today),
    keys: keys.length > 0 ? keys : [createBlankKey(createUuid())],
    customFields: license.customFields.map(field => ({
      ...field,
      value: formatCustomValue(field, decimalSeparator),
    })),
  };
}

/** An invalid price is returned unrounded, for the schema to reject. */
function parsePrice(form: LicenseForm, decimalSeparator: string) {
  if (form.price.trim() === '') {
    return null;
  }
  const price = parseDecimalInput(form.price, decimalSeparator);
  return PRICE_PATTERN.test(price)
    ? (normalizePrice(price.replace(/^0+(?=\d)/, ''), form.currency) ?? price)
    : price;
}

function parseFile(file: FileReference): FileReference {
  return { ...file, title: file.title.trim() || file.fileName };
}

function parseKey(key: KeyInput): LicenseKey {
  return {
    ...key,
    label: key.label.trim() || null,
    keyValue: normalizeKeyValue(key.keyValue),
    file: key.file && parseFile(key.file),
  };
}

function parseCustomField(
  field: CustomFieldInput,
  decimalSeparator: string,
): CustomField {
  return {
    ...field,
    label: field.label.trim(),
    value: parseCustomValue(field.type, field.value, decimalSeparator),
    file: field.file && parseFile(field.file),
  };
}

/** Drops blank entries and the values of hidden controls. Does not validate. */
export function parseLicenseForm(
  form: LicenseForm,
  decimalSeparator: string,
): License {
  const price = parsePrice(form, decimalSeparator);
  const isSubscription = form.licenseType === 'subscription';
  return {
    ...form,
    ...mapOptionalText(field => form[field].trim() || null),
    name: form.name.trim(),
    price,
    currency: price === null ? null : form.currency,
    billingPeriod: isSubscription ? form.billingPeriod : null,
    autoRenews: isSubscription && form.autoRenews,
    updatesUntil: form.updateMode === 'untilDate' ? form.updatesUntil : null,
    keys: form.keys
      .map(parseKey)
      .filter(key => key.keyValue || key.label || key.file),
    customFields: form.customFields
      .map(field => parseCustomField(field, decimalSeparator))
      .filter(field => field.label || field.value || field.file),
    attachments: form.attachments.map(parseFile),
  };
}
