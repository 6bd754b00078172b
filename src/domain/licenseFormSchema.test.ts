import {
  buildKey,
  buildLicense,
  buildSubscription,
} from '../../test/support/builders';
import { createBlankKey, createLicenseForm } from './licenseForm';
import { createLicenseFormSchema } from './licenseFormSchema';

function submitForm(baseline, input = {}, decimalSeparator = '.') {
  const initialForm = createLicenseForm(baseline, {
    today: '2027-01-10',
    defaultCurrency: 'USD',
    decimalSeparator,
    createUuid: () => 'blank-key',
  });
  const { data, error } = createLicenseFormSchema({
    baseline,
    initialForm,
    decimalSeparator,
  }).safeParse({ ...initialForm, ...input });
  const issues = error?.issues.map(
    ({ path, message }) => `${path.join('.')}: ${message}`,
  );
  return { license: data, issues };
}

const renewingLicense = buildSubscription({
  autoRenews: true,
  purchaseDate: '2025-12-31',
  expiryDate: '2026-01-31',
});

test('returns the baseline exactly when nothing was edited', () => {
  const baseline = buildLicense({
    vendor: ' Northlight ',
    version: '',
    price: '5.5',
    currency: 'EUR',
    updatesUntil: '2026-05-01',
    seatCount: 3,
    keys: [buildKey(' ABC\r\n', { label: '', activations: 2 })],
    customFields: [
      { id: 'f', label: 'N', type: 'number', value: '1.000', file: null },
    ],
  });

  expect(submitForm(baseline, {}, ',').license).toStrictEqual(baseline);
});

test('keeps the unknown fields of an edited key', () => {
  const key = buildKey('ABC', { activations: 2 });

  const { license } = submitForm(buildLicense({ keys: [key] }), {
    keys: [{ ...key, label: 'Laptop' }],
  });

  expect(license.keys).toEqual([{ ...key, label: 'Laptop' }]);
});

test('trims a key and turns its line ends into LF', () => {
  const { license } = submitForm(buildLicense(), {
    keys: [{ ...createBlankKey('k'), keyValue: ' --"a"\r\n  007\n' }],
  });

  expect(license.keys[0].keyValue).toBe('--"a"\n  007');
});

test('reports an error at the index of the entry in the form', () => {
  const { issues } = submitForm(buildLicense(), {
    keys: [createBlankKey('a'), { ...createBlankKey('b'), label: 'Laptop' }],
  });

  expect(issues).toEqual(['keys.1.keyValue: keyRequired']);
});

test('stores a typed price with the precision of its currency', () => {
  const { license } = submitForm(buildLicense(), { price: '5,5' }, ',');

  expect(license).toMatchObject({ price: '5.50', currency: 'USD' });
});

test.each([
  ['-1', 'USD', 'priceInvalid'],
  ['free', 'USD', 'priceInvalid'],
  ['1,000', 'USD', 'priceInvalid'],
  ['1.999', 'USD', 'priceTooPrecise'],
  ['100.5', 'JPY', 'priceTooPrecise'],
])('rejects the price %s %s with %s', (price, currency, code) => {
  const { issues } = submitForm(buildLicense(), { price, currency });

  expect(issues).toEqual([`price: ${code}`]);
});

test('clears the subscription fields of a one-time purchase', () => {
  const { license } = submitForm(renewingLicense, { licenseType: 'oneTime' });

  expect(license).toMatchObject({ billingPeriod: null, autoRenews: false });
});

test('keeps the stored expiry of a license that renews automatically', () => {
  const { license } = submitForm(renewingLicense, { notes: 'Team plan' });

  expect(license.expiryDate).toBe('2026-01-31');
});

test('accepts a purchase date before the next renewal', () => {
  const { license } = submitForm(renewingLicense, {
    purchaseDate: '2026-06-01',
  });

  expect(license.expiryDate).toBe('2027-01-31');
});

test('falls back to the file name when a title is cleared', () => {
  const file = {
    assetId: 'a',
    title: ' ',
    fileName: 'invoice.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1,
  };

  const { license } = submitForm(buildLicense(), { attachments: [file] });

  expect(license.attachments[0].title).toBe('invoice.pdf');
});
