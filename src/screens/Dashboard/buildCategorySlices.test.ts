import { range } from 'es-toolkit/math';
import { buildCategory } from '../../../test/support/builders';
import { getI18n } from '../../i18n/getI18n';
import { buildCategorySlices } from './buildCategorySlices';

const { t } = getI18n('en-US');

const buildTotals = categoryCount =>
  range(categoryCount).map(() => ({
    category: buildCategory(),
    amount: '1.1',
  }));

test('gives each of six categories a slice', () => {
  expect(buildCategorySlices(buildTotals(6), t).slices).toHaveLength(6);
});

test('merges the categories after the fifth when there are more', () => {
  const { slices } = buildCategorySlices(buildTotals(8), t);

  expect(slices.slice(5)).toMatchObject([
    { name: '3 more categories', amount: '3.3' },
  ]);
});

test('never merges the uncategorized licenses', () => {
  const totals = [...buildTotals(8), { category: undefined, amount: '0.01' }];

  expect(buildCategorySlices(totals, t).slices).toContainEqual(
    expect.objectContaining({ name: 'Uncategorized', amount: '0.01' }),
  );
});

test('tints categories that share a color differently', () => {
  const { slices } = buildCategorySlices(buildTotals(3), t);

  expect(new Set(slices.map(slice => slice.color)).size).toBe(3);
});
