import { z } from 'zod';
import { createValidator } from './createValidator';
import { customFieldSchema, webUrlSchema } from './customField';
import { CodedError } from './errors';
import { fileReferenceSchema, type FileReference } from './fileReference';
import { idSchema } from './id';
import {
  isWithinLength,
  MAX_KEY_COUNT,
  MAX_KEY_LENGTH,
  MAX_NAME_LENGTH,
} from './limits';
import { CURRENCIES, hasValidPrecision, PRICE_PATTERN } from './money';
import { normalizeLineEnds } from './normalizeLineEnds';

export const LICENSE_TYPES = ['oneTime', 'subscription'] as const;
export const BILLING_PERIODS = ['monthly', 'yearly'] as const;
export const UPDATE_MODES = ['lifetime', 'untilDate', 'none'] as const;

export type LicenseType = (typeof LICENSE_TYPES)[number];
export type BillingPeriod = (typeof BILLING_PERIODS)[number];
export type UpdateMode = (typeof UPDATE_MODES)[number];

const optionalText = z.string().nullable();
const optionalDate = z.iso.date('dateInvalid').nullable();

const licenseKeySchema = z.object({
  id: idSchema,
  label: optionalText,
  keyValue: z
    .string()
    .min(1, 'keyRequired')
    .refine(text => isWithinLength(text, MAX_KEY_LENGTH), 'keyTooLong'),
  file: fileReferenceSchema.nullable(),
});

/**
 * Issue messages are codes, which the editor translates. The schema only
 * checks: callers keep their input, so fields of a later release survive.
 */
export const licenseSchema = z
  .object({
    id: idSchema,
    name: z
      .string()
      .min(1, 'nameRequired')
      .refine(text => isWithinLength(text, MAX_NAME_LENGTH), 'nameTooLong'),
    vendor: optionalText,
    version: optionalText,
    categoryId: idSchema.nullable(),
    iconAssetId: idSchema.nullable(),
    purchaseDate: optionalDate,
    price: z.string().regex(PRICE_PATTERN, 'priceInvalid').nullable(),
    currency: z.enum(CURRENCIES).nullable(),
    licenseType: z.enum(LICENSE_TYPES),
    billingPeriod: z.enum(BILLING_PERIODS).nullable(),
    expiryDate: optionalDate,
    autoRenews: z.boolean(),
    /** The day of the month to renew on, when a short month moved the expiry. */
    renewalAnchorDay: z.int().min(1).max(31).nullable(),
    updateMode: z.enum(UPDATE_MODES),
    updatesUntil: optionalDate,
    licenseeName: optionalText,
    licenseeEmail: optionalText,
    orderNumber: optionalText,
    websiteUrl: webUrlSchema.nullable(),
    notes: optionalText,
    keys: z.array(licenseKeySchema).max(MAX_KEY_COUNT, 'tooManyKeys'),
    customFields: z.array(customFieldSchema),
    attachments: z.array(fileReferenceSchema),
    createdAt: z.iso.datetime(),
  })
  .superRefine((license, context) => {
    const addIssue = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const { price, currency, purchaseDate, expiryDate } = license;

    if (price && !currency) {
      addIssue('currency', 'currencyRequired');
    }
    if (price && currency && !hasValidPrecision(price, currency)) {
      addIssue('price', 'priceTooPrecise');
    }
    if (license.licenseType === 'subscription' && !license.billingPeriod) {
      addIssue('billingPeriod', 'billingPeriodRequired');
    }
    if (purchaseDate && expiryDate && expiryDate < purchaseDate) {
      addIssue('expiryDate', 'expiryBeforePurchase');
    }
    if (license.autoRenews && !expiryDate) {
      addIssue('expiryDate', 'renewalDateRequired');
    }
    if (license.updateMode === 'untilDate' && !license.updatesUntil) {
      addIssue('updatesUntil', 'updatesUntilRequired');
    }
  });

export type License = z.infer<typeof licenseSchema>;
export type LicenseKey = z.infer<typeof licenseKeySchema>;

export const isValidLicense = createValidator(licenseSchema);

/** Throws `invalidLicense`, with the ZodError as its cause. */
export function assertValidLicense(license: License): void {
  const { error } = licenseSchema.safeParse(license);
  if (error) {
    const paths = error.issues.map(issue => issue.path.join('.')).join(', ');
    throw new CodedError(
      'invalidLicense',
      `License ${license.id} has invalid fields: ${paths}`,
      { cause: error },
    );
  }
}

export function createBlankLicense(id: string, createdAt: string): License {
  return {
    id,
    name: '',
    vendor: null,
    version: null,
    categoryId: null,
    iconAssetId: null,
    purchaseDate: null,
    price: null,
    currency: null,
    licenseType: 'oneTime',
    billingPeriod: null,
    expiryDate: null,
    autoRenews: false,
    renewalAnchorDay: null,
    updateMode: 'none',
    updatesUntil: null,
    licenseeName: null,
    licenseeEmail: null,
    orderNumber: null,
    websiteUrl: null,
    notes: null,
    keys: [],
    customFields: [],
    attachments: [],
    createdAt,
  };
}

/** Trims outer whitespace and turns line ends into LF. Nothing else changes. */
export function normalizeKeyValue(text: string): string {
  return normalizeLineEnds(text).trim();
}

/** Returns key files first, then custom field files, then attachments. */
export function listLicenseFiles(license: License): FileReference[] {
  const files: FileReference[] = [];
  for (const entries of [license.keys, license.customFields]) {
    for (const { file } of entries) {
      if (file) {
        files.push(file);
      }
    }
  }
  return files.concat(license.attachments);
}

/** Returns the asset ids of the license's files, then that of its icon. */
export function listAssetIds(license: License): string[] {
  const assetIds = listLicenseFiles(license).map(file => file.assetId);
  return license.iconAssetId ? [...assetIds, license.iconAssetId] : assetIds;
}
