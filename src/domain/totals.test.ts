import {
  buildCategory,
  buildLicense,
  buildSubscription,
} from '../../test/support/builders';
import { buildStatusThresholds } from './status';
import {
  calculateCategoryTotals,
  calculateCurrencyTotals,
  calculateYearlyCost,
  forecastRenewalCosts,
  sumAmounts,
} from './totals';

const thresholds = buildStatusThresholds('2027-01-10', 14, 14);

const buildPurchase = (price, fields) =>
  buildLicense({ price, currency: 'EUR', ...fields });
const buildPaidSubscription = (price, fields) =>
  buildSubscription({ price, currency: 'EUR', ...fields });

describe('sumAmounts', () => {
  test('adds without floating-point error', () => {
    expect(sumAmounts(['0.10', '0.20'])).toBe('0.3');
  });

  test('stays exact beyond 20 digits', () => {
    expect(sumAmounts(['9999999999999999999.99', '0.02'])).toBe(
      '10000000000000000000.01',
    );
  });
});

describe('calculateCurrencyTotals', () => {
  test('keeps currencies apart, the most used first', () => {
    const totals = calculateCurrencyTotals([
      buildPurchase('900.00'),
      buildPurchase('1.00', { currency: 'USD' }),
      buildPurchase('2.50', { currency: 'USD' }),
    ]);

    expect(totals).toMatchObject([
      { currency: 'USD', amount: '3.5' },
      { currency: 'EUR', amount: '900' },
    ]);
  });

  test('splits a total into its one-time and subscription parts', () => {
    const [total] = calculateCurrencyTotals([
      buildPurchase('100.00'),
      buildPaidSubscription('9.99'),
      buildPaidSubscription('5.00', { expiryDate: '2020-01-01' }),
    ]);

    expect(total).toMatchObject({
      amount: '114.99',
      oneTime: { amount: '100', licenseCount: 1 },
      subscriptions: { amount: '14.99', licenseCount: 2 },
    });
  });

  test('leaves out a license without a price', () => {
    expect(calculateCurrencyTotals([buildPurchase(null)])).toEqual([]);
  });
});

describe('calculateCategoryTotals', () => {
  const category = buildCategory();
  const categoriesById = new Map([[category.id, category]]);

  test('sums by category, the largest first', () => {
    const licenses = [
      buildPurchase('9.00'),
      buildPurchase('10.00', { categoryId: category.id }),
      buildPurchase('5.50', { categoryId: category.id }),
    ];

    expect(calculateCategoryTotals(licenses, categoriesById)).toMatchObject([
      { category, amount: '15.5' },
      { category: undefined, amount: '9' },
    ]);
  });

  test('counts a license of a deleted category as uncategorized', () => {
    const licenses = [
      buildPurchase('1.00'),
      buildPurchase('2.00', { categoryId: crypto.randomUUID() }),
    ];

    expect(calculateCategoryTotals(licenses, categoriesById)).toMatchObject([
      { category: undefined, amount: '3' },
    ]);
  });
});

describe('calculateYearlyCost', () => {
  test.each([
    ['a monthly price twelve times', {}, '119.88'],
    ['a yearly price once', { billingPeriod: 'yearly' }, '9.99'],
    ['a subscription on its last day', { expiryDate: '2027-01-10' }, '119.88'],
    ['nothing for an expired one', { expiryDate: '2027-01-09' }, '0'],
    [
      'an auto-renewing one past its stored expiry',
      { expiryDate: '2025-01-09', autoRenews: true },
      '119.88',
    ],
    ['nothing for a one-time purchase', { licenseType: 'oneTime' }, '0'],
  ])('counts %s', (_description, fields, expected) => {
    const license = buildPaidSubscription('9.99', fields);

    expect(calculateYearlyCost([license], thresholds).amount).toBe(expected);
  });
});

describe('forecastRenewalCosts', () => {
  const listAmounts = licenses =>
    forecastRenewalCosts(licenses, thresholds).months.map(
      ({ amount }) => amount,
    );

  test('covers twelve months from the current one', () => {
    const { months } = forecastRenewalCosts([], thresholds);

    expect([months[0].month, months.at(-1).month]).toEqual([
      '2027-01-01',
      '2027-12-01',
    ]);
  });

  test('adds every renewal to its month', () => {
    const amounts = listAmounts([
      buildPaidSubscription('0.10', { expiryDate: '2027-01-31' }),
      buildPaidSubscription('0.20', { expiryDate: '2027-01-31' }),
      buildPaidSubscription('59.00', {
        billingPeriod: 'yearly',
        expiryDate: '2027-03-05',
      }),
    ]);

    expect(amounts).toEqual(['0.3', '0.3', '59.3', ...Array(9).fill('0.3')]);
  });

  test('leaves out a renewal earlier in the current month', () => {
    const amounts = listAmounts([
      buildPaidSubscription('5.00', {
        expiryDate: '2026-11-05',
        autoRenews: true,
      }),
    ]);

    expect(amounts).toEqual(['0', ...Array(11).fill('5')]);
  });

  test('leaves out an expired subscription', () => {
    const license = buildPaidSubscription('5.00', { expiryDate: '2027-01-09' });

    expect(forecastRenewalCosts([license], thresholds).amount).toBe('0');
  });

  test('reports a subscription without an expiry date as left out', () => {
    expect(
      forecastRenewalCosts([buildPaidSubscription('5.00')], thresholds),
    ).toMatchObject({ amount: '0', undatedCount: 1 });
  });
});
