import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import {
  buildCategory,
  buildLicense,
  buildSubscription,
} from '../support/builders';
import { renderApp } from '../support/renderApp';
import { listRowNames, pressButton } from '../support/screenActions';

const getButton = name => screen.getByRole('button', { name });

const buildPurchase = (price, fields) =>
  buildLicense({ price, currency: 'EUR', ...fields });

const monthlySubscription = buildSubscription({
  name: 'Querybox',
  price: '9.00',
  currency: 'EUR',
  expiryDate: '2026-11-13',
  autoRenews: true,
});

async function openDashboard(library) {
  const { user } = await renderApp(library);
  await pressButton(user, 'Dashboard');
  return user;
}

test('offers to add a license when the library is empty', async () => {
  const user = await openDashboard({});

  await pressButton(user, 'Add a license');

  expect(
    screen.getByRole('heading', { name: 'New license' }),
  ).toBeOnTheScreen();
});

test('still lists deadlines when no license has a price', async () => {
  await openDashboard({
    licenses: [buildLicense({ expiryDate: '2027-05-01' })],
  });

  expect(screen.getByText('No prices yet')).toBeOnTheScreen();
  expect(getButton('Photo Editor, Expires on May 1, 2027')).toBeOnTheScreen();
});

test('shows the sum of one-time and subscription prices as the total', async () => {
  const category = buildCategory();
  await openDashboard({
    categories: [category],
    licenses: [
      buildPurchase('100.00', { categoryId: category.id }),
      monthlySubscription,
    ],
  });

  expect(screen.getByText('€109.00')).toBeOnTheScreen();
});

test('shows the parts of a total and says what each counts', async () => {
  await openDashboard({
    licenses: [buildPurchase('100.00'), monthlySubscription],
  });

  expect(
    screen.getByLabelText('One-time purchases, 1 license, €100.00'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      'Subscriptions, One billing period of 1 subscription, €9.00',
    ),
  ).toBeOnTheScreen();
});

test('shows the yearly cost of subscriptions', async () => {
  await openDashboard({ licenses: [monthlySubscription] });

  expect(
    screen.getByLabelText(/^Subscriptions per year, .*, €108\.00$/),
  ).toBeOnTheScreen();
});

test('shows the yearly cost in the header too', async () => {
  await openDashboard({ licenses: [monthlySubscription] });

  expect(screen.getAllByText('Subscriptions per year')).toHaveLength(2);
});

test('says how many licenses have no price', async () => {
  await openDashboard({ licenses: [buildPurchase('1.00'), buildLicense()] });

  expect(
    screen.getByText('1 license has no price and isn’t counted.'),
  ).toBeOnTheScreen();
});

test('breaks down the chosen currency', async () => {
  const user = await openDashboard({
    licenses: [
      buildPurchase('1.00'),
      buildPurchase('12800', { currency: 'JPY' }),
    ],
  });

  await pressButton(user, 'JPY 12,800');

  expect(screen.getByLabelText('Uncategorized, ¥12,800')).toBeOnTheScreen();
});

test('describes the donut in text, uncategorized included', async () => {
  const category = buildCategory();
  await openDashboard({
    categories: [category],
    licenses: [
      buildPurchase('10.00', { categoryId: category.id }),
      buildPurchase('2.00'),
    ],
  });

  expect(
    screen.getByRole('img', {
      name: /Dev Tools: €10\.00\. Uncategorized: €2\.00\.$/,
    }),
  ).toBeOnTheScreen();
});

test('reveals the smallest of many categories on request', async () => {
  const categories = range(1, 9).map(number =>
    buildCategory({ name: `Team ${number}` }),
  );
  const licenses = categories.map(({ id }, index) =>
    buildPurchase(`${index + 1}.00`, { categoryId: id }),
  );
  const user = await openDashboard({ categories, licenses });
  expect(screen.queryByLabelText('Team 1, €1.00')).toBeNull();

  await pressButton(user, 'Show all categories');

  expect(screen.getByLabelText('Team 1, €1.00')).toBeOnTheScreen();
});

describe('the 30-day counts', () => {
  const licenses = [
    buildLicense({ name: 'Day 30', expiryDate: '2027-02-09' }),
    buildLicense({ name: 'Day 31', expiryDate: '2027-02-10' }),
    buildLicense({ name: 'Lapsed', expiryDate: '2027-01-09' }),
    buildLicense({
      name: 'Updates',
      updateMode: 'untilDate',
      updatesUntil: '2027-02-09',
    }),
    monthlySubscription,
  ];

  test.each([
    ['Expiring within 30 days: 1', ['Day 30']],
    ['Updates ending within 30 days: 1', ['Updates']],
  ])('"%s" opens exactly its licenses', async (label, expected) => {
    const user = await openDashboard({ licenses });

    await pressButton(user, label);

    expect(listRowNames()).toEqual(expected);
  });
});

test('opens a license from its upcoming renewal', async () => {
  const user = await openDashboard({ licenses: [monthlySubscription] });

  await pressButton(user, 'Querybox, Renews on Jan 13, 2027, €9.00');

  expect(screen.getByRole('heading', { name: 'Querybox' })).toBeOnTheScreen();
});

test('describes the bar chart in text', async () => {
  await openDashboard({ licenses: [monthlySubscription] });

  expect(
    screen.getByRole('img', {
      name: /January 2027: €9\.00\..* December 2027: €9\.00\.$/,
    }),
  ).toBeOnTheScreen();
});

test('lists the amount of each month on request', async () => {
  const user = await openDashboard({ licenses: [monthlySubscription] });

  await pressButton(user, 'Show monthly amounts');

  expect(screen.getByLabelText('June 2027, €9.00')).toBeOnTheScreen();
});

test('keeps Back in reach after scrolling', async () => {
  const user = await openDashboard({ licenses: [monthlySubscription] });
  fireEvent.scroll(screen.getByText('Coming up'), {
    nativeEvent: { contentOffset: { y: 600 } },
  });

  await pressButton(user, 'Back');

  expect(getButton('Add license')).toBeOnTheScreen();
});
