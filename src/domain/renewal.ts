import type { CalendarDate } from './calendarDate';
import type { BillingPeriod, License } from './license';

export type Subscription = License & {
  billingPeriod: BillingPeriod;
  expiryDate: CalendarDate;
};

const MONTHS_PER_PERIOD = { monthly: 1, yearly: 12 };

/** Months since the year 0, so that month arithmetic is integer arithmetic. */
function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

function getAnchorDay(subscription: Subscription): number {
  return (
    subscription.renewalAnchorDay ?? getDayOfMonth(subscription.expiryDate)
  );
}

export function isRenewable(license: License): license is Subscription {
  return (
    license.licenseType === 'subscription' &&
    license.billingPeriod !== null &&
    license.expiryDate !== null
  );
}

export function isAutoRenewing(license: License): license is Subscription {
  return license.autoRenews && isRenewable(license);
}

/** Returns the expiry after `periodCount` renewals, clamped to the month. */
export function getRenewalDate(
  subscription: Subscription,
  periodCount: number,
): CalendarDate {
  const monthIndex =
    getMonthIndex(subscription.expiryDate) +
    periodCount * MONTHS_PER_PERIOD[subscription.billingPeriod];
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const day = Math.min(getAnchorDay(subscription), lastDay);
  return [
    String(year).padStart(4, '0'),
    String(month).padStart(2, '0'),
    String(day).padStart(2, '0'),
  ].join('-');
}

/** Returns the fewest renewals after which the expiry is `date` or later. */
export function countPeriodsUntil(
  subscription: Subscription,
  date: CalendarDate,
): number {
  if (subscription.expiryDate >= date) {
    return 0;
  }
  const periodCount = Math.floor(
    (getMonthIndex(date) - getMonthIndex(subscription.expiryDate)) /
      MONTHS_PER_PERIOD[subscription.billingPeriod],
  );
  return getRenewalDate(subscription, periodCount) >= date
    ? periodCount
    : periodCount + 1;
}

/** Returns the stored expiry, or the next renewal if the license auto-renews. */
export function getCurrentExpiryDate(
  license: License,
  today: CalendarDate,
): CalendarDate | null {
  return isAutoRenewing(license)
    ? getRenewalDate(license, countPeriodsUntil(license, today))
    : license.expiryDate;
}

export type RenewalFields = Pick<License, 'renewalAnchorDay'> & {
  expiryDate: CalendarDate;
};

export function advanceExpiry(
  subscription: Subscription,
  periodCount: number,
): RenewalFields {
  return {
    expiryDate: getRenewalDate(subscription, periodCount),
    renewalAnchorDay: getAnchorDay(subscription),
  };
}

/** Returns the fields for one billing period that starts on `startDate`. */
export function restartSubscription(
  subscription: Subscription,
  startDate: CalendarDate,
): RenewalFields {
  return advanceExpiry(
    { ...subscription, expiryDate: startDate, renewalAnchorDay: null },
    1,
  );
}
