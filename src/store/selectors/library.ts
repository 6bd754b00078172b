import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';

const RECENT_LICENSE_COUNT = 10;

/** In no particular order. */
export const selectLicenses = (state: RootState) => state.library.license;

export const selectIsLibraryEmpty = (state: RootState) =>
  selectLicenses(state).length === 0;

export const selectLicensesById = createSelector(
  [selectLicenses],
  licenses => new Map(licenses.map(license => [license.id, license])),
);

export const selectLicense = (state: RootState, licenseId: string) =>
  selectLicensesById(state).get(licenseId);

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
  [selectAccessesNewestFirst, selectLicensesById],
  (accesses, licensesById) =>
    accesses
      .flatMap(access => licensesById.get(access.id) ?? [])
      .slice(0, RECENT_LICENSE_COUNT),
);
