import type { TFunction } from 'i18next';
import { CATEGORY_COLORS } from '../../domain/category';
import { sumAmounts, type CategoryTotal } from '../../domain/totals';

const MAX_CATEGORY_SLICE_COUNT = 6;

/** Hex alpha values for the first, second and third use of a color. */
const REPEAT_ALPHAS = ['FF', '99', '4D'];

interface CategorySlice {
  key: string;
  name: string;
  amount: string;
  color: string;
}

function toSlice(
  { category, amount }: CategoryTotal,
  t: TFunction,
): CategorySlice {
  return {
    key: category?.id ?? 'uncategorized',
    name: category?.name ?? t('fields.uncategorized'),
    amount,
    color: category?.colorHex ?? CATEGORY_COLORS.gray,
  };
}

function tintRepeatedColors(slices: CategorySlice[]): CategorySlice[] {
  return slices.map((slice, index) => {
    const repeatCount = slices
      .slice(0, index)
      .filter(other => other.color === slice.color).length;
    const alpha = REPEAT_ALPHAS[repeatCount % REPEAT_ALPHAS.length];
    return { ...slice, color: `${slice.color}${alpha}` };
  });
}

/**
 * Returns the donut's slices: the largest categories, the uncategorized
 * licenses, then one slice for the `merged` categories that do not fit.
 */
export function buildCategorySlices(totals: CategoryTotal[], t: TFunction) {
  const categorized = totals.filter(total => total.category);
  const uncategorized = totals.filter(total => !total.category);
  const separateCount =
    categorized.length > MAX_CATEGORY_SLICE_COUNT
      ? MAX_CATEGORY_SLICE_COUNT - 1
      : categorized.length;

  const slices = [...categorized.slice(0, separateCount), ...uncategorized].map(
    total => toSlice(total, t),
  );
  const merged = categorized
    .slice(separateCount)
    .map(total => toSlice(total, t));
  if (merged.length > 0) {
    slices.push({
      key: 'merged',
      name: t('dashboard.categories.remaining', { count: merged.length }),
      amount: sumAmounts(merged.map(slice => slice.amount)),
      color: CATEGORY_COLORS.gray,
    });
  }
  return { slices: tintRepeatedColors(slices), merged };
}
