import {
  buildCategory,
  buildKey,
  buildLicense,
} from '../../test/support/builders';
import { createLicenseSearch } from './search';

const category = buildCategory({ name: 'Büro' });
const categoriesById = new Map([[category.id, category]]);

function isMatch(fields, query) {
  return (
    createLicenseSearch([buildLicense(fields)], categoriesById)(query)
      .length === 1
  );
}

test.each([
  'name',
  'vendor',
  'version',
  'notes',
  'licenseeName',
  'licenseeEmail',
  'orderNumber',
  'websiteUrl',
])('matches inside %s', field => {
  expect(isMatch({ [field]: 'xxNEEDLExx' }, 'needle')).toBe(true);
});

test.each([
  ['a key', { keys: [buildKey('AB-NEEDLE-9')] }],
  [
    'a text field',
    { customFields: [{ type: 'text', value: 'needle', file: null }] },
  ],
  [
    'a URL field',
    {
      customFields: [
        { type: 'url', value: 'https://needle.example', file: null },
      ],
    },
  ],
  ['an attachment title', { attachments: [{ title: 'Needle invoice' }] }],
])('matches inside %s', (_description, fields) => {
  expect(isMatch(fields, 'needle')).toBe(true);
});

test.each([
  ['Größe', 'grosse'],
  ['Smørrebrød', 'smorrebrod'],
  ['Ærø', 'aero'],
  ['İstanbul', 'istanbul'],
  ['Işık', 'ISIK'],
  ['Resume', 'résumé'],
  ['Чертёж', 'чертеж'],
])('%s matches the query %s', (name, query) => {
  expect(isMatch({ name }, query)).toBe(true);
});

test('words may match different values, the category included', () => {
  expect(isMatch({ name: 'Scribe', categoryId: category.id }, 'buro scr')).toBe(
    true,
  );
});

test('every word must match', () => {
  expect(isMatch({ name: 'Photo Editor' }, 'photo viewer')).toBe(false);
});

test('a query is text, not a pattern', () => {
  expect(isMatch({ name: 'Photo Editor' }, 'p.*r')).toBe(false);
});

test('deleting a character widens the results again', () => {
  const licenses = ['Photo', 'Pixel'].map(name => buildLicense({ name }));
  const searchLicenses = createLicenseSearch(licenses, categoriesById);
  searchLicenses('ph');

  expect(searchLicenses('p')).toEqual(licenses);
});
