import { createSelector } from '@reduxjs/toolkit';
import { listUpcomingDeadlines } from '../../domain/deadline';
import { filterByScope } from '../../domain/listScope';
import {
  calculateCategoryTotals,
  calculateCurrencyTotals,
  calculateYearlyCost,
  forecastRenewalCosts,
  type CurrencyTotal,
} from '../../domain/totals';
import type { RootState } from '../store';
import { selectCategoriesById, selectLicenses } from './library';
import { selectLicensesByName } from './list';
import { selectStatusThresholds, selectToday } from './session';

const UPCOMING_DEADLINE_COUNT = 6;

const selectTotalLicenses = (_state: RootState, total: CurrencyTotal) =>
  total.licenses;

export const selectCurrencyTotals = createSelector(
  [selectLicenses],
  calculateCurrencyTotals,
);

export const selectUnpricedCount = createSelector([selectLicenses], licenses =>
  licenses.reduce((count, { price }) => count + Number(price === null), 0),
);

export const selectCategoryTotals = createSelector(
  [selectTotalLicenses, selectCategoriesById],
  calculateCategoryTotals,
);

export const selectYearlyCost = createSelector(
  [selectTotalLicenses, selectStatusThresholds],
  calculateYearlyCost,
);

export const selectRenewalForecast = createSelector(
  [selectTotalLicenses, selectStatusThresholds],
  forecastRenewalCosts,
);

/** Uses the list's own filter, so that a count always equals its list. */
export const selectOutlookCounts = createSelector(
  [selectLicenses, selectStatusThresholds, selectCategoriesById],
  (licenses, thresholds, categoriesById) => {
    const countLicenses = (
      kind: 'expiringInOutlook' | 'updatesEndingInOutlook',
    ) => filterByScope(licenses, { kind }, thresholds, categoriesById).length;
    return {
      expiringInOutlook: countLicenses('expiringInOutlook'),
      updatesEndingInOutlook: countLicenses('updatesEndingInOutlook'),
    };
  },
);

export const selectUpcomingDeadlines = createSelector(
  [selectLicensesByName, selectToday],
  (licenses, today) =>
    listUpcomingDeadlines(licenses, today, UPCOMING_DEADLINE_COUNT),
);
