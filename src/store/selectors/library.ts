import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';

const RECENT_LICENSE_COUNT = 10;

/** In no particular order. */
export const selectLicenses = (state: RootState) => state.library.license;

export const selectLicenseCount = (state: RootState) =>
  selectLicenses(state).length;

export const selectIsLibraryEmpty = (state: RootState) =>
  selectLicenseCount(state) === 0;

export const selectLicense = createSelector(
  [selectLicenses, (_state: RootState, licenseId: string) => licenseId],
  (licenses, licenseId) => licenses.find(license => license.id === licenseId),
);

/** In the user's order. Ties, which two devices can create, go by id. */
export const selectCategories = createSelector(
  [(state: RootState) => state.library.category],
  categories =>
    [...categories].sort(
      (left, right) =>
        left.sortIndex - right.sortIndex || (left.id < right.id ? -1 : 1),
    ),
);

export const selectCategoriesById = createSelector(
  [selectCategories],
  categories => new Map(categories.map(category => [category.id, category])),
);

export const selectAccessesNewestFirst = createSelector(
  [(state: RootState) => state.library.licenseAccess],
  accesses =>
    [...accesses].sort((left, right) =>
      left.lastOpenedAt < right.lastOpenedAt ? 1 : -1,
    ),
);

export const selectRecentLicenses = createSelector(
  [selectAccessesNewestFirst, selectLicenses],
  (accesses, licenses) => {
    const openedIds = new Set(accesses.map(access => access.id));
    const openedLicenses = new Map(
      licenses
        .filter(license => openedIds.has(license.id))
        .map(license => [license.id, license]),
    );
    return accesses
      .flatMap(access => openedLicenses.get(access.id) ?? [])
      .slice(0, RECENT_LICENSE_COUNT);
  },
);
