import { buildSubscription } from '../../test/support/builders';
import { getCurrentExpiryDate, getRenewalDate } from './renewal';

test.each([
  ['monthly', '2027-01-31', 1, '2027-02-28'],
  ['monthly', '2027-01-31', 2, '2027-03-31'],
  ['monthly', '2027-12-15', 1, '2028-01-15'],
  ['yearly', '2028-02-29', 1, '2029-02-28'],
  ['yearly', '2028-02-29', 4, '2032-02-29'],
])(
  '%s from %s after %i periods is %s',
  (billingPeriod, expiryDate, periodCount, expectedDate) => {
    expect(
      getRenewalDate(
        buildSubscription({ billingPeriod, expiryDate }),
        periodCount,
      ),
    ).toBe(expectedDate);
  },
);

test.each([
  ['monthly', '2026-03-10', '2027-01-10'],
  ['monthly', '2026-03-09', '2027-02-09'],
  ['monthly', '2027-06-01', '2027-06-01'],
  ['yearly', '2020-01-09', '2028-01-09'],
  ['yearly', '2020-11-30', '2027-11-30'],
])(
  'on 2027-01-10, auto-renewing %s from %s next renews on %s',
  (billingPeriod, expiryDate, expectedDate) => {
    const license = buildSubscription({
      billingPeriod,
      expiryDate,
      autoRenews: true,
    });

    expect(getCurrentExpiryDate(license, '2027-01-10')).toBe(expectedDate);
  },
);
