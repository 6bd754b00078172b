import { addMonths } from 'date-fns/addMonths';
import Decimal from 'decimal.js';
import { countBy, groupBy, partition } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { toCalendarDate, toLocalDate, type CalendarDate } from './calendarDate';
import type { Category } from './category';
import { createRenewalLister } from './deadline';
import type { License } from './license';
import { getLicenseCategory, type CategoriesById } from './listScope';
import { CURRENCIES, type Currency } from './money';
import { isRenewable } from './renewal';
import { getExpiryState, type StatusThresholds } from './status';

const MONTHS_PER_YEAR = 12;

// The default of 20 digits would round a sum of many 14-digit prices.
const Amount = Decimal.clone({ precision: 40 });
const ZERO = new Amount(0);

export type PricedLicense = License & { price: string; currency: Currency };

/** Every amount in this module is a decimal string in a single currency. */
export interface PriceSum {
  amount: string;
  licenseCount: number;
}

export interface CurrencyTotal {
  currency: Currency;
  licenses: PricedLicense[];
  /** Each price counts once, whatever its billing period or state. */
  amount: string;
  oneTime: PriceSum;
  subscriptions: PriceSum;
}

export interface CategoryTotal extends PriceSum {
  /** Undefined for the uncategorized licenses. */
  category: Category | undefined;
}

export interface RenewalForecast {
  /** Twelve months from the current one. `month` is the month's first day. */
  months: { month: CalendarDate; amount: string }[];
  amount: string;
  /** Subscriptions that are left out, because they have no expiry date. */
  undatedCount: number;
}

/** Parses each distinct amount once, since prices repeat and parsing is slow. */
export function sumAmounts(amounts: readonly string[]): string {
  return Object.entries(countBy(amounts, amount => amount))
    .reduce(
      (sum, [amount, count]) => sum.plus(new Amount(amount).times(count)),
      ZERO,
    )
    .toFixed();
}

function sumPrices(licenses: readonly PricedLicense[]): PriceSum {
  return {
    amount: sumAmounts(licenses.map(license => license.price)),
    licenseCount: licenses.length,
  };
}

function hasPrice(license: License): license is PricedLicense {
  return license.price !== null && license.currency !== null;
}

function isSubscription(license: License): boolean {
  return license.licenseType === 'subscription';
}

function filterUnexpiredSubscriptions(
  licenses: readonly PricedLicense[],
  thresholds: StatusThresholds,
): PricedLicense[] {
  return licenses.filter(
    license =>
      isSubscription(license) &&
      getExpiryState(license, thresholds) !== 'expired',
  );
}

/** The most used currency is first: amounts cannot be compared across them. */
export function calculateCurrencyTotals(
  allLicenses: readonly License[],
): CurrencyTotal[] {
  const licensesByCurrency = groupBy(
    allLicenses.filter(hasPrice),
    license => license.currency,
  );
  return CURRENCIES.filter(currency => currency in licensesByCurrency)
    .map(currency => {
      const licenses = licensesByCurrency[currency];
      const [subscribed, purchased] = partition(licenses, isSubscription);
      const oneTime = sumPrices(purchased);
      const subscriptions = sumPrices(subscribed);
      const amount = sumAmounts([oneTime.amount, subscriptions.amount]);
      return { currency, licenses, amount, oneTime, subscriptions };
    })
    .sort((left, right) => right.licenses.length - left.licenses.length);
}

/** `licenses` must share a currency. The largest total is first. */
export function calculateCategoryTotals(
  licenses: readonly PricedLicense[],
  categoriesById: CategoriesById,
): CategoryTotal[] {
  const licensesByCategoryId = groupBy(
    licenses,
    license => getLicenseCategory(license, categoriesById)?.id ?? '',
  );
  return Object.entries(licensesByCategoryId)
    .map(([categoryId, categoryLicenses]) => ({
      category: categoriesById.get(categoryId),
      ...sumPrices(categoryLicenses),
    }))
    .sort((left, right) => new Amount(right.amount).comparedTo(left.amount));
}

/** `licenses` must share a currency. Expired subscriptions do not count. */
export function calculateYearlyCost(
  licenses: readonly PricedLicense[],
  thresholds: StatusThresholds,
): PriceSum {
  const subscriptions = filterUnexpiredSubscriptions(licenses, thresholds);
  const [monthly, yearly] = partition(
    subscriptions,
    license => license.billingPeriod === 'monthly',
  );
  return {
    amount: new Amount(sumPrices(monthly).amount)
      .times(MONTHS_PER_YEAR)
      .plus(sumPrices(yearly).amount)
      .toFixed(),
    licenseCount: subscriptions.length,
  };
}

/**
 * Sums the renewals from today on by calendar month, assuming that every
 * unexpired subscription is renewed. `licenses` must share a currency.
 */
export function forecastRenewalCosts(
  licenses: readonly PricedLicense[],
  thresholds: StatusThresholds,
): RenewalForecast {
  const subscriptions = filterUnexpiredSubscriptions(licenses, thresholds);
  const datedSubscriptions = subscriptions.filter(license =>
    isRenewable(license),
  );
  const listRenewals = createRenewalLister(thresholds.today);

  // One sum per schedule spares twelve additions per monthly subscription.
  const sumsBySchedule = new Map<readonly CalendarDate[], Decimal>();
  for (const subscription of datedSubscriptions) {
    const dates = listRenewals(subscription);
    const sum = sumsBySchedule.get(dates) ?? ZERO;
    sumsBySchedule.set(dates, sum.plus(subscription.price));
  }
  const payments = [...sumsBySchedule].flatMap(([dates, sum]) =>
    dates.map(date => ({ month: getMonthStart(date), sum })),
  );
  const paymentsByMonth = groupBy(payments, payment => payment.month);

  const firstMonth = toLocalDate(getMonthStart(thresholds.today));
  const months = range(MONTHS_PER_YEAR).map(monthCount => {
    const month = toCalendarDate(addMonths(firstMonth, monthCount));
    const monthSum = (paymentsByMonth[month] ?? []).reduce(
      (sum, payment) => sum.plus(payment.sum),
      ZERO,
    );
    return { month, amount: monthSum.toFixed() };
  });
  return {
    months,
    amount: sumAmounts(months.map(month => month.amount)),
    undatedCount: subscriptions.length - datedSubscriptions.length,
  };
}

function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}
