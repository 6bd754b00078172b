import { buildKey, buildLicense } from '../../test/support/builders';
import { licenseSchema, normalizeKeyValue } from './license';

function listIssueCodes(fields) {
  return (
    licenseSchema
      .safeParse(buildLicense(fields))
      .error?.issues.map(issue => issue.message) ?? []
  );
}

test.each([
  ['nameRequired', { name: '' }],
  ['nameTooLong', { name: 'x'.repeat(201) }],
  ['keyTooLong', { keys: [buildKey('x'.repeat(2001))] }],
  ['tooManyKeys', { keys: [...'12345'].map(text => buildKey(text)) }],
  ['priceInvalid', { price: '-1', currency: 'EUR' }],
  ['priceTooPrecise', { price: '1.005', currency: 'EUR' }],
  ['priceTooPrecise', { price: '100.5', currency: 'JPY' }],
  ['currencyRequired', { price: '1' }],
  ['billingPeriodRequired', { licenseType: 'subscription' }],
  [
    'expiryBeforePurchase',
    { purchaseDate: '2027-01-02', expiryDate: '2027-01-01' },
  ],
  ['updatesUntilRequired', { updateMode: 'untilDate' }],
  ['dateInvalid', { purchaseDate: '2027-02-30' }],
  ['urlInvalid', { websiteUrl: 'ftp://example.com' }],
])('reports %s (case %#)', (expectedCode, fields) => {
  expect(listIssueCodes(fields)).toEqual([expectedCode]);
});

test.each([
  ['a name of 200 emoji', { name: '🔑'.repeat(200) }],
  ['a key of 2,000 characters', { keys: [buildKey('x'.repeat(2000))] }],
  ['a price of zero', { price: '0', currency: 'JPY' }],
  [
    'an expiry on the purchase date',
    { purchaseDate: '2027-01-01', expiryDate: '2027-01-01' },
  ],
])('accepts %s', (_description, fields) => {
  expect(listIssueCodes(fields)).toEqual([]);
});

test('a key loses only its outer whitespace and carriage returns', () => {
  expect(normalizeKeyValue(' --A  "B"\r\n\t007\r ')).toBe('--A  "B"\n\t007');
});
