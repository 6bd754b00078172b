import { partition } from 'es-toolkit/array';
import { z } from 'zod';
import { idSchema } from './id';
import { isWithinLength, MAX_NAME_LENGTH } from './limits';

/** Stored with each category, so these do not vary with the theme. */
export const CATEGORY_COLORS = {
  violet: '#9D97E9',
  cyan: '#32C4DE',
  yellow: '#F0BF54',
  green: '#10B981',
  coral: '#FCA1A2',
  lime: '#93C90A',
  blue: '#3B82F6',
  orange: '#F97316',
  pink: '#EC4899',
  gray: '#6B7280',
} as const;

export const categorySchema = z.object({
  id: idSchema,
  name: z
    .string()
    .min(1)
    .refine(text => isWithinLength(text, MAX_NAME_LENGTH)),
  colorHex: z.string().regex(/^#[0-9A-F]{6}$/i),
  sortIndex: z.int(),
});

export type Category = z.infer<typeof categorySchema>;

/** Suggests the unused colors first. `index` counts categories added together. */
export function suggestCategoryColor(
  categories: readonly Category[],
  index = 0,
): string {
  const usedColors = new Set(categories.map(category => category.colorHex));
  const colors = partition(
    Object.values(CATEGORY_COLORS),
    color => !usedColors.has(color),
  ).flat();
  return colors[index % colors.length] ?? CATEGORY_COLORS.gray;
}

export function getNextSortIndex(categories: readonly Category[]): number {
  return categories.reduce(
    (next, { sortIndex }) => Math.max(next, sortIndex + 1),
    0,
  );
}

/** Returns the `index`th of the categories to add after `categories`. */
export function buildNextCategory(
  categories: readonly Category[],
  id: string,
  name: string,
  index = 0,
): Category {
  return {
    id,
    name,
    colorHex: suggestCategoryColor(categories, index),
    sortIndex: getNextSortIndex(categories) + index,
  };
}

export function findCategoryNameError(
  name: string,
  otherCategories: readonly Category[],
): 'nameRequired' | 'nameTooLong' | 'nameTaken' | null {
  if (!categorySchema.shape.name.safeParse(name).success) {
    return name === '' ? 'nameRequired' : 'nameTooLong';
  }
  const isTaken = otherCategories.some(
    category => category.name.toLowerCase() === name.toLowerCase(),
  );
  return isTaken ? 'nameTaken' : null;
}
