import {
  createSelectorCreator,
  createSelector,
  lruMemoize,
} from '@reduxjs/toolkit';
import { countBy } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { createIncrementalSorter } from '../../domain/incrementalSort';
import { filterByScope } from '../../domain/listScope';
import { createLicenseSearch } from '../../domain/search';
import { applySortOrder, createNameComparator } from '../../domain/sort';
import { getExpiryState, getUpdatesState } from '../../domain/status';
import type { RootState } from '../store';
import { selectCategoriesById, selectLicenses } from './library';
import { selectLocale, selectStatusThresholds, selectToday } from './session';

// The default cache would keep the results of every query ever typed.
const createLatestSelector = createSelectorCreator(lruMemoize);

export const selectQuery = (state: RootState) => state.list.query;
export const selectScope = (state: RootState) => state.list.scope;
export const selectIsBulkMode = (state: RootState) =>
  state.list.checkedIds !== null;

export const selectIsListNarrowed = (state: RootState) =>
  state.list.query !== '' || state.list.scope.kind !== 'all';

const selectNameSorter = createLatestSelector([selectLocale], locale =>
  createIncrementalSorter(createNameComparator(locale)),
);

export const selectLicensesByName = createSelector(
  [selectNameSorter, selectLicenses],
  (sortByName, licenses) => sortByName(licenses),
);

const selectSortedLicenses = createSelector(
  [
    selectLicensesByName,
    (state: RootState) => state.settings.sortOrder,
    selectToday,
  ],
  applySortOrder,
);

const selectScopedLicenses = createLatestSelector(
  [
    selectSortedLicenses,
    selectScope,
    selectStatusThresholds,
    selectCategoriesById,
  ],
  filterByScope,
);

const selectSearch = createLatestSelector(
  [selectScopedLicenses, selectCategoriesById],
  createLicenseSearch,
);

export const selectVisibleLicenses = createLatestSelector(
  [selectSearch, selectQuery],
  (searchLicenses, query) => searchLicenses(query),
);

export const selectCheckedIdSet = createSelector(
  [(state: RootState) => state.list.checkedIds],
  checkedIds => new Set(checkedIds),
);

/** A bulk action never reaches a row that the search or the filter hides. */
export const selectCheckedLicenses = createSelector(
  [selectVisibleLicenses, selectCheckedIdSet],
  (licenses, checkedIds) => licenses.filter(({ id }) => checkedIds.has(id)),
);

/** The key null counts the uncategorized licenses. */
export const selectCategoryCounts = createSelector(
  [selectLicenses, selectCategoriesById],
  (licenses, categoriesById) => {
    const countsByStoredId = countBy(
      licenses,
      license => license.categoryId ?? '',
    );
    const counts = new Map<string | null, number>();
    for (const id of categoriesById.keys()) {
      counts.set(id, countsByStoredId[id] ?? 0);
    }
    return counts.set(null, licenses.length - sum([...counts.values()]));
  },
);

export const selectStatusCounts = createSelector(
  [selectLicenses, selectStatusThresholds],
  (licenses, thresholds) => {
    const counts = { expiring: 0, updatesEnding: 0, expired: 0, attention: 0 };
    licenses.forEach(license => {
      const expiryState = getExpiryState(license, thresholds);
      const isUpdatesEnding =
        getUpdatesState(license, thresholds) === 'expiring';
      if (expiryState !== 'active') {
        counts[expiryState] += 1;
      }
      if (isUpdatesEnding) {
        counts.updatesEnding += 1;
      }
      if (isUpdatesEnding || expiryState === 'expiring') {
        counts.attention += 1;
      }
    });
    return counts;
  },
);
