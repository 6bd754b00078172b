import { screen } from '@testing-library/react-native';
import {
  buildCategory,
  buildKey,
  buildLicense,
  readLibrary,
} from '../support/builders';
import { fillField } from '../support/editorActions';
import { advanceTime, launchApp, renderApp } from '../support/renderApp';
import {
  getLicenseRow,
  listRowNames,
  openLicense,
  pressButton,
  pressChip,
  pressMenuItem,
} from '../support/screenActions';

const design = buildCategory({ name: 'Design' });
const library = {
  categories: [design],
  licenses: [
    buildLicense({
      name: 'Alpha',
      categoryId: design.id,
      expiryDate: '2027-01-20',
      keys: [buildKey('AAAA-7Q2M')],
    }),
    buildLicense({ name: 'Beta', expiryDate: '2027-01-09' }),
    buildLicense({
      name: 'Gamma',
      updateMode: 'untilDate',
      updatesUntil: '2027-01-12',
    }),
  ],
};

test('search finds a license by the middle of its key', async () => {
  const { user } = await renderApp(library);

  await user.type(screen.getByRole('searchbox'), 'a-7q');

  expect(listRowNames()).toEqual(['Alpha']);
});

test('a search without results in a filter offers to search all licenses', async () => {
  const { user } = await renderApp(library);
  await pressButton(user, 'Design');
  await user.paste(screen.getByRole('searchbox'), 'beta');

  await pressButton(user, 'Search all licenses');

  expect(listRowNames()).toEqual(['Beta']);
});

test.each([
  ['Design', ['Alpha']],
  ['Uncategorized', ['Beta', 'Gamma']],
  ['Expiring · 1', ['Alpha']],
  ['Updates ending · 1', ['Gamma']],
  ['Expired · 1', ['Beta']],
])('the chip %s shows %j', async (chipLabel, expectedNames) => {
  const { user } = await renderApp(library);

  await pressChip(user, chipLabel);

  expect(listRowNames()).toEqual(expectedNames);
});

test('the sidebar filters the list', async () => {
  const { user } = await renderApp({ ...library, width: 1280 });

  await pressButton(user, 'Expired, 1');

  expect(listRowNames()).toEqual(['Beta']);
});

test('the sort order survives a relaunch', async () => {
  const { app, services, user } = await renderApp(library);
  await pressButton(user, 'Sort by: Name');
  await pressMenuItem(user, 'Expiry date');
  app.unmount();

  await launchApp(services);

  expect(listRowNames()).toEqual(['Beta', 'Alpha', 'Gamma']);
});

test('the compact view drops the subtitle', async () => {
  const { user } = await renderApp(library);

  await pressButton(user, 'Compact view');

  expect(screen.queryByText('Design · 10 days')).toBeNull();
  expect(screen.getByText('Alpha')).toBeOnTheScreen();
});

test('a license with several keys asks which one to copy', async () => {
  const keys = [buildKey('FIRST'), buildKey('SECOND', { label: 'Laptop' })];
  const { services, user } = await renderApp({
    licenses: [buildLicense({ keys })],
  });

  await pressButton(user, 'Copy key of Photo Editor');
  await pressMenuItem(user, 'Laptop');

  expect(await services.clipboard.getText()).toBe('SECOND');
});

test('a badge changes at midnight', async () => {
  const { services } = await renderApp({
    licenses: [buildLicense({ expiryDate: '2027-01-10' })],
  });
  expect(screen.getByText('Expiring')).toBeOnTheScreen();

  await advanceTime(services, 16 * 3_600_000);

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('a long press enters bulk mode with that row checked', async () => {
  const { user } = await renderApp(library);

  await user.longPress(getLicenseRow('Beta'));

  expect(getLicenseRow('Beta', 'checkbox')).toBeChecked();
});

test('a bulk delete reaches only the rows that the filter shows', async () => {
  const { services, user } = await renderApp(library);
  await pressButton(user, 'Select');
  await pressButton(user, 'Select all');
  await pressChip(user, 'Uncategorized');

  await pressButton(user, 'Delete');
  expect(screen.getByText('Delete 2 licenses?')).toBeOnTheScreen();
  await pressButton(user, 'Delete');

  const { license } = await readLibrary(services);
  expect(license.map(({ name }) => name)).toEqual(['Alpha']);
});

test('a deleted license drops out of Recent', async () => {
  const { user } = await renderApp(library);
  await openLicense(user, 'Alpha');

  await pressButton(user, 'More actions');
  await pressMenuItem(user, 'Delete');
  await pressButton(user, 'Delete');

  expect(listRowNames()).toEqual(['Beta', 'Gamma']);
  expect(screen.queryByLabelText('Recent: Alpha')).toBeNull();
});

describe('after saving a new license', () => {
  async function addLicense(user, name) {
    await pressButton(user, 'Add license');
    await fillField('Name', name);
    await pressButton(user, 'Save');
    await pressButton(user, 'Back');
  }

  test('a search that would hide it is cleared', async () => {
    const { user } = await renderApp(library);
    await user.paste(screen.getByRole('searchbox'), 'alpha');

    await addLicense(user, 'Delta');

    expect(listRowNames()).toEqual(['Alpha', 'Beta', 'Delta', 'Gamma']);
  });

  test('a filter that shows it stays', async () => {
    const { user } = await renderApp(library);
    await pressChip(user, 'Design');

    await addLicense(user, 'Delta');

    expect(listRowNames()).toEqual(['Alpha', 'Delta']);
  });
});
