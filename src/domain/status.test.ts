import { buildLicense, buildSubscription } from '../../test/support/builders';
import {
  buildStatusThresholds,
  getExpiryState,
  getUpdatesState,
} from './status';

const thresholds = buildStatusThresholds('2027-01-10', 14, 30);

test.each([
  [null, 'active'],
  ['2027-01-25', 'active'],
  ['2027-01-24', 'expiring'],
  ['2027-01-10', 'expiring'],
  ['2027-01-09', 'expired'],
])('the expiry date %s is %s', (expiryDate, expectedState) => {
  expect(getExpiryState(buildLicense({ expiryDate }), thresholds)).toBe(
    expectedState,
  );
});

test('an auto-renewing subscription stays active', () => {
  const license = buildSubscription({
    expiryDate: '2026-01-11',
    autoRenews: true,
  });

  expect(getExpiryState(license, thresholds)).toBe('active');
});

test('updates use their own lead time', () => {
  const license = buildLicense({
    updateMode: 'untilDate',
    updatesUntil: '2027-02-09',
  });

  expect(getUpdatesState(license, thresholds)).toBe('expiring');
});
