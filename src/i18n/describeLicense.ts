import { pick } from 'es-toolkit/object';
import type { TFunction } from 'i18next';
import type { CustomField } from '../domain/customField';
import type { License } from '../domain/license';
import { OPTIONAL_TEXT_FIELDS } from '../domain/licenseForm';
import type { Formatters } from './formatters';

/** One value of a license, as the user reads it. */
export interface Entry {
  /** The same in every version of the license. */
  id: string;
  label: string;
  text: string;
  isKey?: boolean;
  /** Tells apart two files that have the same `text`. */
  assetId?: string | null;
}

interface DescriptionContext {
  t: TFunction;
  formatters: Formatters;
  categoriesById: ReadonlyMap<string, { name: string }>;
}

type OptionalEntry = Omit<Entry, 'text'> & { text?: string | null };

function describeFields(
  license: License,
  { t, formatters, categoriesById }: DescriptionContext,
): OptionalEntry[] {
  const { formatDate, formatMoney } = formatters;
  const { billingPeriod, categoryId, currency, price } = license;
  const texts = {
    name: license.name,
    category: categoryId && categoriesById.get(categoryId)?.name,
    purchaseDate: license.purchaseDate && formatDate(license.purchaseDate),
    price: price && currency && formatMoney(price, currency),
    licenseType: t(`fields.licenseTypes.${license.licenseType}`),
    billingPeriod: billingPeriod && t(`fields.billingPeriods.${billingPeriod}`),
    expiryDate: license.expiryDate && formatDate(license.expiryDate),
    autoRenews:
      billingPeriod && t(license.autoRenews ? 'history.yes' : 'history.no'),
    updateMode: t(`fields.updateModes.${license.updateMode}`),
    updatesUntil: license.updatesUntil && formatDate(license.updatesUntil),
    ...pick(license, OPTIONAL_TEXT_FIELDS),
  };
  const fields = Object.keys(texts) as (keyof typeof texts)[];
  return fields.map(id => ({ id, label: t(`fields.${id}`), text: texts[id] }));
}

function describeKeys({ keys }: License, t: TFunction): OptionalEntry[] {
  return keys.flatMap(({ id, keyValue, file, ...key }, index) => {
    const label = key.label ?? t('fields.numberedKey', { position: index + 1 });
    return [
      { id, label, text: keyValue, isKey: true },
      {
        id: `${id}.file`,
        label: t('history.keyFile', { label }),
        text: file?.title,
        assetId: file?.assetId,
      },
    ];
  });
}

function describeCustomField(
  { id, label, type, value, file }: CustomField,
  { formatDate }: Formatters,
): OptionalEntry {
  const text = type === 'date' && value ? formatDate(value) : value;
  return { id, label, text: file?.title ?? text, assetId: file?.assetId };
}

/** Returns the values that are not empty. */
export function describeLicense(
  license: License,
  context: DescriptionContext,
): Entry[] {
  const { t, formatters } = context;
  const entries: OptionalEntry[] = [
    ...describeKeys(license, t),
    ...describeFields(license, context),
    {
      id: 'icon',
      label: t('fields.icon'),
      text: license.iconAssetId && t('history.customIcon'),
      assetId: license.iconAssetId,
    },
    ...license.customFields.map(field =>
      describeCustomField(field, formatters),
    ),
    ...license.attachments.map(({ assetId, title }) => ({
      id: assetId,
      label: t('history.attachment'),
      text: title,
    })),
  ];
  return entries.filter((entry): entry is Entry => Boolean(entry.text));
}
