import {
  buildCategory,
  buildKey,
  buildLicense,
} from '../../../test/support/builders';
import { describeLicense } from '../../i18n/describeLicense';
import { getFormatters } from '../../i18n/formatters';
import { getI18n } from '../../i18n/getI18n';
import { compareEntries } from './compareEntries';

const category = buildCategory();
const context = {
  t: getI18n('en-US').t,
  formatters: getFormatters('en-US'),
  categoriesById: new Map([[category.id, category]]),
};
const key = buildKey('ABCD');

function compareVersions(earlierFields, currentFields) {
  return compareEntries(
    describeLicense(buildLicense(earlierFields), context),
    currentFields && describeLicense(buildLicense(currentFields), context),
  ).map(({ label, text, change }) => [label, text, change]);
}

test.each([
  ['nothing for equal versions', {}, {}, []],
  [
    'a changed currency',
    { price: '5.00', currency: 'EUR' },
    { price: '5.00', currency: 'USD' },
    [['Price', '€5.00', 'text']],
  ],
  [
    'a removed category',
    { categoryId: category.id },
    {},
    [['Category', 'Dev Tools', 'removed']],
  ],
  ['added notes', {}, { notes: 'New' }, [['Notes', undefined, 'added']]],
  [
    'a replaced icon',
    { iconAssetId: 'a' },
    { iconAssetId: 'b' },
    [['Icon', 'Custom icon', 'file']],
  ],
  [
    'a renamed key',
    { keys: [key] },
    { keys: [{ ...key, label: 'Mac' }] },
    [['Key 1', 'ABCD', 'label']],
  ],
  [
    'an unchanged key after the differences',
    { keys: [key] },
    { keys: [key], vendor: 'Acme' },
    [
      ['Vendor', undefined, 'added'],
      ['Key 1', 'ABCD', 'none'],
    ],
  ],
])('reports %s', (_title, earlierFields, currentFields, expected) => {
  expect(compareVersions(earlierFields, currentFields)).toEqual(expected);
});

test('reports every value of a deleted license', () => {
  expect(compareVersions({ vendor: 'Acme' })).toContainEqual([
    'Vendor',
    'Acme',
    undefined,
  ]);
});
