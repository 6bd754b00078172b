import { memoize } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import type { CalendarDate } from './calendarDate';
import type { License } from './license';
import {
  advanceExpiry,
  countPeriodsUntil,
  getRenewalDate,
  isAutoRenewing,
  type Subscription,
} from './renewal';
import { getUpdatesDeadline } from './status';

const DEADLINE_KINDS = ['expiry', 'updates'] as const;

export type DeadlineKind = (typeof DEADLINE_KINDS)[number];

export interface Deadline {
  license: License;
  kind: DeadlineKind;
  date: CalendarDate;
}

type DateLister<Item> = (item: Item) => readonly CalendarDate[];

/** A renewal after the year 9999 is longer, and is no calendar date. */
const CALENDAR_DATE_LENGTH = 10;

/** Covers at least a year, since the app may stay closed for months. */
const LISTED_RENEWAL_COUNTS = { monthly: 12, yearly: 3 };

/** The expiry of an auto-renewing subscription is presented as a renewal. */
export function getDeadlineEvent({ license, kind }: Deadline) {
  return kind === 'expiry' && isAutoRenewing(license) ? 'renewal' : kind;
}

/**
 * Returns a function that lists a subscription's renewals from `today` on.
 * Subscriptions with the same schedule share one computation and one array.
 */
export function createRenewalLister(
  today: CalendarDate,
): DateLister<Subscription> {
  const listRenewals: DateLister<Subscription> = memoize(
    (subscription: Subscription) => {
      const elapsedCount = countPeriodsUntil(subscription, today);
      if (elapsedCount > 0) {
        return listRenewals({
          ...subscription,
          ...advanceExpiry(subscription, elapsedCount),
        });
      }
      return range(LISTED_RENEWAL_COUNTS[subscription.billingPeriod])
        .map(periodCount => getRenewalDate(subscription, periodCount))
        .filter(date => date.length === CALENDAR_DATE_LENGTH);
    },
    {
      getCacheKey: ({ billingPeriod, expiryDate, renewalAnchorDay }) =>
        `${billingPeriod} ${expiryDate} ${renewalAnchorDay}`,
    },
  );
  return listRenewals;
}

/** Returns a function that lists a license's dates of `kind` from `today` on. */
export function createDeadlineLister(
  kind: DeadlineKind,
  today: CalendarDate,
): DateLister<License> {
  const listRenewals = createRenewalLister(today);
  return license => {
    if (kind === 'expiry' && isAutoRenewing(license)) {
      return listRenewals(license);
    }
    const date =
      kind === 'expiry' ? license.expiryDate : getUpdatesDeadline(license);
    return date !== null && date >= today ? [date] : [];
  };
}

/** Groups are in date order, and each keeps the order of `licenses`. */
export function groupLicensesByDate(
  licenses: readonly License[],
  listDates: DateLister<License>,
): { date: CalendarDate; licenses: License[] }[] {
  const licensesByDate = new Map<CalendarDate, License[]>();
  for (const license of licenses) {
    for (const date of listDates(license)) {
      const group = licensesByDate.get(date);
      if (group) {
        group.push(license);
      } else {
        licensesByDate.set(date, [license]);
      }
    }
  }
  return [...licensesByDate.keys()]
    .sort()
    .map(date => ({ date, licenses: licensesByDate.get(date) ?? [] }));
}

export function compareDeadlines(left: Deadline, right: Deadline): number {
  return Number(left.date > right.date) - Number(left.date < right.date);
}

/** Returns the soonest `limit` deadlines, at most one per license and kind. */
export function listUpcomingDeadlines(
  licenses: readonly License[],
  today: CalendarDate,
  limit: number,
): Deadline[] {
  const deadlines = DEADLINE_KINDS.flatMap(kind => {
    const listDates = createDeadlineLister(kind, today);
    const listNextDate = (license: License) => listDates(license).slice(0, 1);
    return groupLicensesByDate(licenses, listNextDate)
      .slice(0, limit)
      .flatMap(({ date, licenses: dueLicenses }) =>
        dueLicenses.slice(0, limit).map(license => ({ license, kind, date })),
      );
  });
  return deadlines.sort(compareDeadlines).slice(0, limit);
}
