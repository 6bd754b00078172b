import { buildLicense, buildSubscription } from '../../test/support/builders';
import { applyLicenseEdit } from './licenseEdit';

function applyEdit(baseline, remoteFields, editedFields) {
  return applyLicenseEdit(
    { ...baseline, ...remoteFields },
    { baseline, edited: { ...baseline, ...editedFields } },
    '2027-01-10',
  );
}

test('an edit keeps a concurrent change to another field', () => {
  const result = applyEdit(
    buildLicense(),
    { vendor: 'Remote' },
    { notes: 'Local' },
  );

  expect(result).toMatchObject({
    license: { vendor: 'Remote', notes: 'Local' },
    isConflict: false,
  });
});

test('overwriting a concurrent change is a conflict', () => {
  const result = applyEdit(
    buildLicense(),
    { notes: 'Remote' },
    { notes: 'Local' },
  );

  expect(result).toMatchObject({
    license: { notes: 'Local' },
    isConflict: true,
  });
});

test('the same change on both sides is no conflict', () => {
  expect(
    applyEdit(buildLicense(), { notes: 'Same' }, { notes: 'Same' }).isConflict,
  ).toBe(false);
});

test('a field of a later release survives an edit', () => {
  const { license } = applyEdit(
    buildLicense(),
    { seatCount: 5 },
    { name: 'New' },
  );

  expect(license.seatCount).toBe(5);
});

test('editing the expiry date resets the anchor day', () => {
  const baseline = buildSubscription({
    expiryDate: '2027-02-28',
    renewalAnchorDay: 31,
  });

  expect(
    applyEdit(baseline, {}, { expiryDate: '2027-02-20' }).license
      .renewalAnchorDay,
  ).toBeNull();
});

test('turning auto-renewal off fixes the expiry at the end of the current period', () => {
  const baseline = buildSubscription({
    expiryDate: '2026-03-15',
    autoRenews: true,
  });

  expect(
    applyEdit(baseline, {}, { autoRenews: false }).license.expiryDate,
  ).toBe('2027-01-15');
});
