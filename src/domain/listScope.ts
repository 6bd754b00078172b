import type { Category } from './category';
import type { License } from './license';
import {
  buildStatusThresholds,
  getExpiryState,
  getUpdatesState,
  OUTLOOK_DAYS,
  type StatusThresholds,
} from './status';

export const STATUS_SCOPE_KINDS = [
  'expiring',
  'updatesEnding',
  'expired',
] as const;

export type StatusScopeKind = (typeof STATUS_SCOPE_KINDS)[number];

/** The part of the library that the list shows, before the search applies. */
export type ListScope =
  | { kind: 'all' | StatusScopeKind }
  | { kind: 'expiringInOutlook' | 'updatesEndingInOutlook' }
  | { kind: 'category'; categoryId: string | null }
  | { kind: 'reminder'; licenseIds: string[] };

export type CategoriesById = ReadonlyMap<string, Category>;

/** A `categoryId` without a live category reads as uncategorized. */
export function getLicenseCategory(
  { categoryId }: License,
  categoriesById: CategoriesById,
): Category | undefined {
  return categoryId === null ? undefined : categoriesById.get(categoryId);
}

export function filterByScope(
  licenses: readonly License[],
  scope: ListScope,
  thresholds: StatusThresholds,
  categoriesById: CategoriesById,
): readonly License[] {
  switch (scope.kind) {
    case 'all':
      return licenses;
    case 'expiring':
    case 'expired':
      return licenses.filter(
        license => getExpiryState(license, thresholds) === scope.kind,
      );
    case 'updatesEnding':
      return licenses.filter(
        license => getUpdatesState(license, thresholds) === 'expiring',
      );
    case 'expiringInOutlook':
    case 'updatesEndingInOutlook':
      return filterByScope(
        licenses,
        {
          kind:
            scope.kind === 'expiringInOutlook' ? 'expiring' : 'updatesEnding',
        },
        buildStatusThresholds(thresholds.today, OUTLOOK_DAYS, OUTLOOK_DAYS),
        categoriesById,
      );
    case 'category':
      return licenses.filter(
        license =>
          (getLicenseCategory(license, categoriesById)?.id ?? null) ===
          scope.categoryId,
      );
    case 'reminder': {
      const licenseIds = new Set(scope.licenseIds);
      return licenses.filter(license => licenseIds.has(license.id));
    }
  }
}
