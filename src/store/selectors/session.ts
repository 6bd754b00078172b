import { createSelector } from '@reduxjs/toolkit';
import { resolveLocale } from '../../domain/language';
import { buildStatusThresholds } from '../../domain/status';
import type { RootState } from '../store';

export const selectToday = (state: RootState) => state.session.today;

export const selectLocale = createSelector(
  [
    (state: RootState) => state.settings.language,
    (state: RootState) => state.session.preferredLocales,
  ],
  (language, preferredLocales) =>
    resolveLocale(language, preferredLocales.split(',')),
);

export const selectStatusThresholds = createSelector(
  [
    selectToday,
    (state: RootState) => state.settings.expiryLeadDays,
    (state: RootState) => state.settings.updateLeadDays,
  ],
  buildStatusThresholds,
);
