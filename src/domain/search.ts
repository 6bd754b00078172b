import { memoize, once } from 'es-toolkit/function';
import { foldText } from './foldText';
import { listLicenseFiles, type License } from './license';
import { getLicenseCategory, type CategoriesById } from './listScope';

interface IndexEntry {
  license: License;
  /** Every searchable value, folded, one per line. */
  text: string;
}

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

/**
 * Returns a function that keeps, in order, the licenses in which every word of
 * a query occurs. The first query builds the index.
 */
export function createLicenseSearch(
  licenses: readonly License[],
  categoriesById: CategoriesById,
): (query: string) => readonly License[] {
  const getIndex = once(() => {
    const foldName = memoize(foldText);
    return licenses.map(license => {
      const categoryName = getLicenseCategory(license, categoriesById)?.name;
      return {
        license,
        text: `${getSearchText(license)}\n${foldName(categoryName ?? '')}`,
      };
    });
  });
  let previousQuery = '';
  let previousMatches: IndexEntry[] | undefined;

  return query => {
    const foldedQuery = foldText(query);
    const words = foldedQuery.match(/\S+/g);
    if (!words) {
      return licenses;
    }
    // Typing extends the query, which can only narrow the previous matches.
    let matches =
      previousMatches && foldedQuery.startsWith(previousQuery)
        ? previousMatches
        : getIndex();
    for (const word of words) {
      matches = matches.filter(entry => entry.text.indexOf(word) !== -1);
    }
    previousQuery = foldedQuery;
    previousMatches = matches;
    return matches.map(entry => entry.license);
  };
}
