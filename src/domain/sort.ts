import type { CalendarDate } from './calendarDate';
import { groupLicensesByDate } from './deadline';
import type { License } from './license';
import { getCurrentExpiryDate } from './renewal';

export const SORT_ORDERS = ['name', 'expiry', 'purchaseDate'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

/** Natural order: `Editor 2` precedes `Editor 10`. Equal names go by id. */
export function createNameComparator(locale: string) {
  const { compare } = new Intl.Collator(locale, { numeric: true });
  return (left: License, right: License): number =>
    compare(left.name, right.name) || (left.id < right.id ? -1 : 1);
}

/** Licenses with equal dates keep their order; those without come last. */
function sortByDate(
  licenses: readonly License[],
  getDate: (license: License) => CalendarDate | null,
  direction: 'ascending' | 'descending',
): License[] {
  const groups = groupLicensesByDate(licenses, license => {
    const date = getDate(license);
    return date ? [date] : [];
  });
  if (direction === 'descending') {
    groups.reverse();
  }
  return groups
    .flatMap(group => group.licenses)
    .concat(licenses.filter(license => getDate(license) === null));
}

/** The earliest expiry and the latest purchase come first. */
export function applySortOrder(
  licensesByName: readonly License[],
  sortOrder: SortOrder,
  today: CalendarDate,
): readonly License[] {
  switch (sortOrder) {
    case 'name':
      return licensesByName;
    case 'expiry':
      return sortByDate(
        licensesByName,
        license => getCurrentExpiryDate(license, today),
        'ascending',
      );
    case 'purchaseDate':
      return sortByDate(
        licensesByName,
        license => license.purchaseDate,
        'descending',
      );
  }
}
