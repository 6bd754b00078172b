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

export function findCategoryByName(
  categories: readonly Category[],
  name: string,
): Category | undefined {
  const lowerCaseName = name.toLowerCase();
  return categories.find(
    category => category.name.toLowerCase() === lowerCaseName,
  );
}

/** Returns an unused color while there is one, then cycles through them. */
export function suggestCategoryColor(categories: readonly Category[]): string {
  const colors = Object.values(CATEGORY_COLORS);
  const usedColors = new Set(categories.map(category => category.colorHex));
  return (
    colors.find(color => !usedColors.has(color)) ??
    colors[categories.length % colors.length] ??
    CATEGORY_COLORS.gray
  );
}

/** Returns a category that sorts after all of `categories`. */
export function buildNextCategory(
  categories: readonly Category[],
  id: string,
  name: string,
): Category {
  const lastSortIndex = categories.reduce(
    (maximum, { sortIndex }) => Math.max(maximum, sortIndex),
    -1,
  );
  return {
    id,
    name,
    colorHex: suggestCategoryColor(categories),
    sortIndex: lastSortIndex + 1,
  };
}

export function findCategoryNameError(
  name: string,
  otherCategories: readonly Category[],
): 'nameRequired' | 'nameTooLong' | 'nameTaken' | null {
  if (!categorySchema.shape.name.safeParse(name).success) {
    return name === '' ? 'nameRequired' : 'nameTooLong';
  }
  return findCategoryByName(otherCategories, name) ? 'nameTaken' : null;
}
