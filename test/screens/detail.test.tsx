import { screen } from '@testing-library/react-native';
import {
  buildKey,
  buildLicense,
  buildSubscription,
  readLibrary,
} from '../support/builders';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  listRowNames,
  openLicense,
  pressButton,
  pressMenuItem,
} from '../support/screenActions';

async function renderDetail(license) {
  const rendered = await renderApp({ licenses: [license] });
  await openLicense(rendered.user, license.name);
  return rendered;
}

async function readExpiryDate(services) {
  return (await readLibrary(services)).license[0].expiryDate;
}

test('a license without an expiry date reads "Never expires"', async () => {
  await renderDetail(buildLicense());

  expect(screen.getByText('Never expires')).toBeOnTheScreen();
});

test('a collapsed key is copied whole', async () => {
  const keyValue = `-----BEGIN-----\n${'0123456789\n'.repeat(10)}-----END-----`;
  const { services, user } = await renderDetail(
    buildLicense({ keys: [buildKey(keyValue)] }),
  );

  await pressButton(user, 'Copy Key 1');

  expect(await services.clipboard.getText()).toBe(keyValue);
});

test.each([
  ['licenseeName', 'Licensed to', 'Robin Okafor'],
  ['licenseeEmail', 'License email', 'robin@example.com'],
  ['orderNumber', 'Order number', '000451'],
])('a press copies %s', async (field, label, value) => {
  const { services, user } = await renderDetail(
    buildLicense({ [field]: value }),
  );

  await pressButton(user, `${label}, ${value}`);

  expect(await services.clipboard.getText()).toBe(value);
});

test('a press on a URL field opens it', async () => {
  const field = {
    id: 'f1',
    label: 'Portal',
    type: 'url',
    value: 'https://example.com/a',
    file: null,
  };
  const { services, user } = await renderDetail(
    buildLicense({ customFields: [field] }),
  );

  await user.press(screen.getByRole('link', { name: /^Portal/ }));

  expect(services.urlOpener.openedUrls).toEqual(['https://example.com/a']);
});

test('the delete confirmation counts the keys and states the 30 days', async () => {
  const { user } = await renderDetail(
    buildLicense({ keys: [buildKey('A'), buildKey('B')] }),
  );

  await pressButton(user, 'More actions');
  await pressMenuItem(user, 'Delete');

  expect(
    screen.getByText(/^2 keys will be deleted too\..*30 days/),
  ).toBeOnTheScreen();
});

test('Undo brings a deleted license back', async () => {
  const { user } = await renderDetail(buildLicense());
  await pressButton(user, 'More actions');
  await pressMenuItem(user, 'Delete');
  await pressButton(user, 'Delete');

  await pressButton(user, 'Undo');

  expect(listRowNames()).toEqual(['Photo Editor']);
});

test('monthly renewals from 31 January give 28 February, then 31 March', async () => {
  const { services, user } = await renderDetail(
    buildSubscription({ expiryDate: '2027-01-31' }),
  );

  await pressButton(user, 'Mark as renewed');
  expect(screen.getByText('Renewed until Feb 28, 2027')).toBeOnTheScreen();
  await advanceTime(services, 1000);
  await pressButton(user, 'Mark as renewed');

  expect(screen.getByText('Mar 31, 2027')).toBeOnTheScreen();
});

test('a double tap renews once', async () => {
  const { services, user } = await renderDetail(
    buildSubscription({ expiryDate: '2027-01-31' }),
  );

  await pressButton(user, 'Mark as renewed');
  await pressButton(user, 'Mark as renewed');

  expect(await readExpiryDate(services)).toBe('2027-02-28');
});

test('Undo takes a renewal back', async () => {
  const { services, user } = await renderDetail(
    buildSubscription({ expiryDate: '2027-01-31' }),
  );
  await pressButton(user, 'Mark as renewed');

  await pressButton(user, 'Undo');

  expect(await readExpiryDate(services)).toBe('2027-01-31');
});

test.each([
  ['From Dec 20, 2026', '2027-01-20'],
  ['From today', '2027-02-10'],
])(
  'a lapsed subscription renewed "%s" expires on %s',
  async (choice, expectedDate) => {
    const { services, user } = await renderDetail(
      buildSubscription({ expiryDate: '2026-12-20' }),
    );

    await pressButton(user, 'Mark as renewed');
    await pressMenuItem(user, choice);

    expect(await readExpiryDate(services)).toBe(expectedDate);
  },
);

test('an auto-renewing subscription shows its next date without a write', async () => {
  const { services } = await renderDetail(
    buildSubscription({ expiryDate: '2026-03-15', autoRenews: true }),
  );

  expect(screen.getByText('Renews on')).toBeOnTheScreen();
  expect(screen.getByText('Jan 15, 2027')).toBeOnTheScreen();
  expect(await readExpiryDate(services)).toBe('2026-03-15');
});
