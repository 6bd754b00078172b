import { screen } from '@testing-library/react-native';
import { writeLocalChanges } from '../../src/database/writeLocalChanges';
import {
  buildKey,
  buildLicense,
  readLibrary,
  seedLibrary,
} from '../support/builders';
import { createTestServices, launchApp, renderApp } from '../support/renderApp';
import { insertConflict } from '../support/revisionFixtures';
import {
  openDestination,
  openLicense,
  pressButton,
  pressMenuItem,
} from '../support/screenActions';

const key = buildKey('OLD-KEY');
const earlier = buildLicense({ keys: [key] });
const current = { ...earlier, keys: [{ ...key, keyValue: 'NEW-KEY' }] };
const other = buildLicense({ name: 'Scribe' });

async function seedDevice({ licenses, deleted = [], conflicts = [] }) {
  const services = createTestServices();
  await seedLibrary(services, { licenses });
  const deletions = deleted.map(({ id }) => ({
    type: 'license',
    id,
    payload: null,
  }));
  await services.database.runTransaction(transaction =>
    writeLocalChanges(transaction, deletions, services),
  );
  for (const license of conflicts) {
    await insertConflict(services, license);
  }
  return services;
}

async function openHistory(user) {
  await openLicense(user, 'Photo Editor');
  await openDestination(user, 'Version history');
}

async function readLicenses(services) {
  return (await readLibrary(services)).license;
}

const queryNotice = () => screen.queryByText(/changed on two devices/);

describe('Version history', () => {
  async function renderHistory() {
    const services = await seedDevice({ licenses: [earlier] });
    const rendered = await renderApp({ services, licenses: [current] });
    await openHistory(rendered.user);
    return rendered;
  }

  test('is empty for a license that never changed', async () => {
    const { user } = await renderApp({ licenses: [current] });

    await openHistory(user);

    expect(screen.getByText('No earlier versions')).toBeOnTheScreen();
  });

  test('shows when and why a version was replaced, and what differs', async () => {
    await renderHistory();

    expect(
      screen.getByRole('heading', { name: /^Jan 10, 2027, 8:00/ }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Replaced by an edit on this device'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Now: NEW-KEY')).toBeOnTheScreen();
  });

  test('copies the key of an earlier version', async () => {
    const { services, user } = await renderHistory();

    await pressButton(user, 'Copy Key 1');

    expect(await services.clipboard.getText()).toBe('OLD-KEY');
  });

  test('after a restore, Detail shows the earlier key', async () => {
    const { user } = await renderHistory();

    await pressButton(user, /^Restore the version/);
    await pressButton(user, 'Back');

    expect(screen.getByText('OLD-KEY')).toBeOnTheScreen();
  });
});

describe('the conflict notice', () => {
  async function renderConflict(options = {}) {
    return launchApp(
      await seedDevice({
        licenses: [current, other],
        conflicts: [earlier],
        ...options,
      }),
    );
  }

  test('leads from the list to the losing version', async () => {
    const { user } = await renderConflict();

    await pressButton(user, 'Review');

    expect(screen.getByText('OLD-KEY')).toBeOnTheScreen();
  });

  test('leads to the losing version of a deleted license', async () => {
    const { user } = await renderConflict({ deleted: [current] });

    await pressButton(user, 'Review');

    expect(screen.getByText('OLD-KEY')).toBeOnTheScreen();
  });

  test.each([
    ['Photo Editor', true],
    ['Scribe', false],
  ])('in the Detail of %s, shown is %s', async (name, expected) => {
    const { user } = await renderConflict();

    await openLicense(user, name);

    expect(queryNotice() !== null).toBe(expected);
  });

  test('stays when the user only looks', async () => {
    const { user } = await renderConflict();

    await pressButton(user, 'Review');
    await pressButton(user, 'Back');

    expect(queryNotice()).toBeOnTheScreen();
  });

  test.each(['Keep current', /^Restore the version/])(
    'goes after %s',
    async buttonName => {
      const { user } = await renderConflict();
      await pressButton(user, 'Review');

      await pressButton(user, buttonName);
      await pressButton(user, 'Back');

      expect(queryNotice()).toBeNull();
    },
  );

  test('can keep the current versions of several licenses at once', async () => {
    const { user } = await renderConflict({
      conflicts: [earlier, { ...other, notes: 'Lost' }],
    });
    await pressButton(user, 'Review');

    await pressMenuItem(user, 'Keep all current versions');

    expect(queryNotice()).toBeNull();
  });
});

describe('Recently deleted', () => {
  async function renderRecentlyDeleted(elapsedDayCount = 0) {
    const licenses = [current, other];
    const services = await seedDevice({ licenses, deleted: licenses });
    services.clock.advanceTime(elapsedDayCount * 86_400_000);
    const rendered = await launchApp(services);
    await openDestination(rendered.user, 'Recently deleted');
    return rendered;
  }

  const queryRow = name =>
    screen.queryByRole('button', { name: new RegExp(`^${name},`) });

  test('shows the days left', async () => {
    await renderRecentlyDeleted(12);

    expect(queryRow('Scribe')).toHaveTextContent(/18 days left/);
  });

  test('restores one license', async () => {
    const { services, user } = await renderRecentlyDeleted();

    await pressButton(user, 'Restore Photo Editor');

    expect(await readLicenses(services)).toEqual([current]);
  });

  test('restores all licenses', async () => {
    const { services, user } = await renderRecentlyDeleted();

    await pressButton(user, 'Restore all');

    expect(await readLicenses(services)).toHaveLength(2);
  });

  test.each([
    ['Delete permanently', false],
    ['Cancel', true],
  ])(
    'after "%s" in the confirmation, listed is %s',
    async (buttonName, expected) => {
      const { user } = await renderRecentlyDeleted();
      await pressButton(user, 'Delete Scribe permanently');

      await pressButton(user, buttonName);

      expect(queryRow('Scribe') !== null).toBe(expected);
    },
  );

  test('is empty after deleting all permanently', async () => {
    const { user } = await renderRecentlyDeleted();
    await pressButton(user, 'Delete all permanently');

    await pressButton(user, 'Delete permanently');

    expect(screen.getByText('Nothing deleted recently')).toBeOnTheScreen();
  });

  test('loads on a retry after a database error', async () => {
    const { services, user } = await renderApp();
    jest
      .spyOn(services.database, 'runTransaction')
      .mockRejectedValueOnce(new Error('injected failure'));
    await openDestination(user, 'Recently deleted');

    await pressButton(user, 'Try again');

    expect(screen.getByText('Nothing deleted recently')).toBeOnTheScreen();
  });
});
