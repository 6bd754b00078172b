import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { licenseSchema, type License } from './license';
import { listChangedFields } from './licenseEdit';
import { parseLicenseForm, type LicenseForm } from './licenseForm';

interface FormOrigin {
  baseline: License;
  /** The form that was created from `baseline`. */
  initialForm: LicenseForm;
  decimalSeparator: string;
}

/** Fields that the user left alone keep the baseline's exact values. */
function buildEditedLicense(
  form: LicenseForm,
  { baseline, initialForm, decimalSeparator }: FormOrigin,
): License {
  const before = parseLicenseForm(initialForm, decimalSeparator);
  const after = parseLicenseForm(form, decimalSeparator);
  const license = {
    ...baseline,
    ...pick(after, listChangedFields(before, after)),
  };

  // The form shows the next renewal, which can be later than the stored expiry.
  // A purchase date between the two is valid only with the date that is shown.
  const { expiryDate, purchaseDate } = license;
  return expiryDate && purchaseDate && expiryDate < purchaseDate
    ? { ...license, expiryDate: after.expiryDate }
    : license;
}

/** Blank entries are dropped from `license`, so its indexes can differ. */
function toFormPath(path: PropertyKey[], license: License, form: LicenseForm) {
  const [field, index, ...rest] = path;
  if (
    (field !== 'keys' && field !== 'customFields') ||
    typeof index !== 'number'
  ) {
    return path;
  }
  const id = license[field][index]?.id;
  return [field, form[field].findIndex(entry => entry.id === id), ...rest];
}

/** Turns a form into the edited license, with the rules of `licenseSchema`. */
export function createLicenseFormSchema(origin: FormOrigin) {
  return z.custom<LicenseForm>().transform((form, context) => {
    const license = buildEditedLicense(form, origin);
    licenseSchema.safeParse(license).error?.issues.forEach(issue =>
      context.addIssue({
        code: 'custom',
        message: issue.message,
        path: toFormPath(issue.path, license, form),
      }),
    );
    return license;
  });
}
