import { buildLicense, buildSubscription } from '../../test/support/builders';
import { listUpcomingDeadlines } from './deadline';

const TODAY = '2027-01-10';

test('lists renewals and update deadlines by date, from today on', () => {
  const licenses = [
    buildLicense({ expiryDate: '2027-03-01' }),
    buildLicense({ updateMode: 'untilDate', updatesUntil: '2027-02-02' }),
    buildLicense({ expiryDate: TODAY }),
    buildLicense({ expiryDate: '2027-01-09' }),
  ];

  expect(listUpcomingDeadlines(licenses, TODAY, 6)).toMatchObject([
    { kind: 'expiry', date: TODAY },
    { kind: 'updates', date: '2027-02-02' },
    { kind: 'expiry', date: '2027-03-01' },
  ]);
});

test('lists only the next renewal of an auto-renewing subscription', () => {
  const subscription = buildSubscription({
    expiryDate: '2026-06-05',
    autoRenews: true,
  });

  expect(listUpcomingDeadlines([subscription], TODAY, 6)).toMatchObject([
    { date: '2027-02-05' },
  ]);
});

test('keeps the soonest deadlines up to the limit', () => {
  const licenses = ['2027-04-01', '2027-02-01', '2027-02-01', '2027-03-01'].map(
    expiryDate => buildLicense({ expiryDate }),
  );

  const deadlines = listUpcomingDeadlines(licenses, TODAY, 2);

  expect(deadlines.map(({ date }) => date)).toEqual([
    '2027-02-01',
    '2027-02-01',
  ]);
});
