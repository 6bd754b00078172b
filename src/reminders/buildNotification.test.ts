import {
  buildKey,
  buildLicense,
  buildSubscription,
} from '../../test/support/builders';
import { buildNotification } from './buildNotification';

function buildForLicenses(
  licenses,
  { kind = 'expiry', lockEnabled = false, isLastBeforeLimit = false } = {},
) {
  const deadlines = licenses.map(license => ({
    license,
    kind,
    date: '2027-01-20',
  }));
  return buildNotification(
    { fireDate: '2027-01-10', fireAt: 1, deadlines, isLastBeforeLimit },
    { locale: 'en-US', lockEnabled },
  );
}

const autoRenewing = buildSubscription({
  expiryDate: '2027-01-20',
  autoRenews: true,
});

test.each([
  ['expiry', buildLicense(), 'Photo Editor expires on Jan 20, 2027.'],
  ['expiry', autoRenewing, 'Photo Editor renews on Jan 20, 2027.'],
  ['updates', autoRenewing, 'Updates for Photo Editor end on Jan 20, 2027.'],
])('describes a deadline of kind %s (case %#)', (kind, license, expected) => {
  expect(buildForLicenses([license], { kind }).body).toBe(expected);
});

test('never holds a key', () => {
  const license = buildLicense({ keys: [buildKey('ABCD-1234')] });

  expect(JSON.stringify(buildForLicenses([license]))).not.toContain('ABCD');
});

test.each(['expiry', 'updates'])(
  'holds no name for kind %s while the lock is on',
  kind => {
    const notification = buildForLicenses([buildLicense(), autoRenewing], {
      kind,
      lockEnabled: true,
    });

    expect(JSON.stringify(notification)).not.toContain('Photo Editor');
  },
);

test('names three of many licenses and counts the rest', () => {
  const licenses = ['A', 'B', 'C', 'D', 'E'].map(name =>
    buildLicense({ name }),
  );

  expect(buildForLicenses(licenses)).toMatchObject({
    title: '5 licenses need attention',
    body: expect.stringMatching(
      /^A .*\nB .*\nC .*\n2 more dates are coming up\.$/,
    ),
  });
});

test('refers once to a license with two deadlines', () => {
  expect(buildForLicenses([autoRenewing, autoRenewing]).licenseIds).toEqual([
    autoRenewing.id,
  ]);
});

test('asks to open the app when later reminders did not fit', () => {
  const { body } = buildForLicenses([buildLicense()], {
    isLastBeforeLimit: true,
  });

  expect(body).toContain('Open Keyfolio to keep getting reminders.');
});
