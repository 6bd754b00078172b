import {
  buildNextCategory,
  getNextSortIndex,
  type Category,
} from '../domain/category';
import type { ImportedCategory, LicenseRow } from './importData';

export interface ResolvedCategories {
  /** The library's category, for each imported id that matches one. */
  existingCategories: ReadonlyMap<string, Category>;
  newCategories: { payload: Category; updatedAt?: number }[];
}

/**
 * Matches by id, then by name ignoring case. A category that a table only names
 * is created when one of `importedRows` is in it.
 */
export function resolveCategories(
  importedCategories: readonly ImportedCategory[],
  importedRows: readonly LicenseRow[],
  libraryCategories: readonly Category[],
): ResolvedCategories {
  const byId = new Map(libraryCategories.map(item => [item.id, item]));
  const byName = new Map(
    libraryCategories.map(item => [item.name.toLowerCase(), item]),
  );
  const usedIds = new Set(importedRows.map(row => row.license.categoryId));
  const firstSortIndex = getNextSortIndex(libraryCategories);

  const existingCategories = new Map<string, Category>();
  const newCategories: ResolvedCategories['newCategories'] = [];
  for (const { id, name, payload, updatedAt } of importedCategories) {
    const existing = byId.get(id) ?? byName.get(name.toLowerCase());
    const index = newCategories.length;
    if (existing) {
      existingCategories.set(id, existing);
    } else if (payload) {
      const sortIndex = firstSortIndex + payload.sortIndex;
      newCategories.push({ payload: { ...payload, sortIndex }, updatedAt });
    } else if (usedIds.has(id)) {
      newCategories.push({
        payload: buildNextCategory(libraryCategories, id, name, index),
      });
    }
  }
  return { existingCategories, newCategories };
}
