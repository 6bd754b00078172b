import { buildLicense, buildSubscription } from '../../test/support/builders';
import { applySortOrder, createNameComparator } from './sort';

const listNames = licenses => licenses.map(license => license.name);
const buildLicenses = names => names.map(name => buildLicense({ name }));

test('names sort in natural order', () => {
  const licenses = buildLicenses(['Editor 10', 'editor 2', 'Écran']);

  expect(listNames(licenses.sort(createNameComparator('en')))).toEqual([
    'Écran',
    'editor 2',
    'Editor 10',
  ]);
});

test('names sort by the rules of the interface language', () => {
  const licenses = buildLicenses(['Ångström', 'Zebra']);

  expect(listNames(licenses.sort(createNameComparator('sv')))).toEqual([
    'Zebra',
    'Ångström',
  ]);
});

test('the earliest expiry is first, and no expiry last', () => {
  const licenses = [
    buildLicense({ name: 'Never' }),
    buildSubscription({
      name: 'Renewing',
      expiryDate: '2020-01-25',
      autoRenews: true,
    }),
    buildLicense({ name: 'Soon', expiryDate: '2027-01-12' }),
  ];

  expect(listNames(applySortOrder(licenses, 'expiry', '2027-01-10'))).toEqual([
    'Soon',
    'Renewing',
    'Never',
  ]);
});

test('the latest purchase is first, and no purchase date last', () => {
  const licenses = [
    buildLicense({ name: 'Undated' }),
    buildLicense({ name: 'Old', purchaseDate: '2020-01-01' }),
    buildLicense({ name: 'New', purchaseDate: '2026-01-01' }),
  ];

  expect(
    listNames(applySortOrder(licenses, 'purchaseDate', '2027-01-10')),
  ).toEqual(['New', 'Old', 'Undated']);
});
