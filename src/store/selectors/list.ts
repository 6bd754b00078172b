import {
  createSelectorCreator,
  createSelector,
  lruMemoize,
} from '@reduxjs/toolkit';
import { filterByScope, getLicenseCategory } from '../../domain/listScope';
import { searchLicenses } from '../../domain/search';
import { applySortOrder, sortByName } from '../../domain/sort';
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

export const selectLicensesByName = createSelector(
  [selectLicenses, selectLocale],
  sortByName,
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

export const selectVisibleLicenses = createLatestSelector(
  [selectScopedLicenses, selectQuery, selectCategoriesById],
  searchLicenses,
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
    const counts = new Map<string | null, number>();
    for (const license of licenses) {
      const id = getLicenseCategory(license, categoriesById)?.id ?? null;
      counts.set(id, (counts.get(id) ?? 0) + 1);
    }
    return counts;
  },
);

export const selectStatusCounts = createSelector(
  [selectLicenses, selectStatusThresholds],
  (licenses, thresholds) => {
    const counts = { expiring: 0, updatesEnding: 0, expired: 0, attention: 0 };
    for (const license of licenses) {
      const expiryState = getExpiryState(license, thresholds);
      const isUpdatesEnding =
        getUpdatesState(license, thresholds) === 'expiring';
      counts.expiring += Number(expiryState === 'expiring');
      counts.expired += Number(expiryState === 'expired');
      counts.updatesEnding += Number(isUpdatesEnding);
      counts.attention += Number(expiryState === 'expiring' || isUpdatesEnding);
    }
    return counts;
  },
);
