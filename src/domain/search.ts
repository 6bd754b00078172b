import { foldText } from './foldText';
import { listLicenseFiles, type License } from './license';
import type { CategoriesById } from './listScope';

// Licenses are immutable, so an entry stays valid for the life of its key.
const searchTextCache = new WeakMap<License, string>();

function buildSearchText(license: License): string {
  const values = [
    license.name,
    license.vendor,
    license.version,
    license.notes,
    license.licenseeName,
    license.licenseeEmail,
    license.orderNumber,
    license.websiteUrl,
  ];
  for (const key of license.keys) {
    values.push(key.keyValue, key.label);
  }
  for (const field of license.customFields) {
    if (field.type === 'text' || field.type === 'url') {
      values.push(field.value);
    }
  }
  for (const file of listLicenseFiles(license)) {
    values.push(file.title);
  }
  return foldText(values.join('\n'));
}

function getSearchText(license: License): string {
  let searchText = searchTextCache.get(license);
  if (searchText === undefined) {
    searchText = buildSearchText(license);
    searchTextCache.set(license, searchText);
  }
  return searchText;
}

function filterByWord(
  licenses: readonly License[],
  word: string,
  categoriesById: CategoriesById,
): License[] {
  const matchingCategoryIds = new Set<string | null>();
  for (const category of categoriesById.values()) {
    if (foldText(category.name).includes(word)) {
      matchingCategoryIds.add(category.id);
    }
  }
  return licenses.filter(
    license =>
      getSearchText(license).indexOf(word) !== -1 ||
      matchingCategoryIds.has(license.categoryId),
  );
}

/** Keeps, in order, the licenses in which every word of `query` occurs. */
export function searchLicenses(
  licenses: readonly License[],
  query: string,
  categoriesById: CategoriesById,
): readonly License[] {
  const words = foldText(query).match(/\S+/g) ?? ([] as string[]);
  return words.reduce(
    (matches, word) => filterByWord(matches, word, categoriesById),
    licenses,
  );
}
