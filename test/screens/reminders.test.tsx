import { act, screen } from '@testing-library/react-native';
import { buildLicense, readLibrary } from '../support/builders';
import {
  createLockedServices,
  PASSWORD,
  renderLockedApp,
  submitPassword,
} from '../support/lockFixtures';
import {
  createTestServices,
  flushPromises,
  renderApp,
} from '../support/renderApp';
import {
  listRowNames,
  openDestination,
  pressButton,
} from '../support/screenActions';

const querybox = buildLicense({ name: 'Querybox', expiryDate: '2027-01-20' });
const scribe = buildLicense({ name: 'Scribe', expiryDate: '2027-01-21' });
const licenses = [querybox, scribe, buildLicense({ name: 'Wavecut' })];

const queryHeading = name => screen.queryByRole('heading', { name });

async function pressReminder(services, licenseIds) {
  act(() => services.reminders.pressReminder(licenseIds));
  await flushPromises();
}

function renderWithDeniedPermission() {
  const services = createTestServices();
  services.reminders.promptResult = 'denied';
  return renderApp({ services, licenses });
}

describe('pressing a reminder', () => {
  test('opens its license', async () => {
    const { services } = await renderApp({ licenses });

    await pressReminder(services, [querybox.id]);

    expect(queryHeading('Querybox')).toBeOnTheScreen();
  });

  test('lists exactly the licenses that share it', async () => {
    const { services } = await renderApp({ licenses });

    await pressReminder(services, [querybox.id, scribe.id]);

    expect(listRowNames()).toEqual(['Querybox', 'Scribe']);
  });

  test('opens its license from a cold start', async () => {
    const services = createTestServices();
    services.reminders.pressReminder([querybox.id]);

    await renderApp({ services, licenses });

    expect(queryHeading('Querybox')).toBeOnTheScreen();
  });

  test('opens the one license that remains of several', async () => {
    const { services } = await renderApp({ licenses });

    await pressReminder(services, [crypto.randomUUID(), scribe.id]);

    expect(queryHeading('Scribe')).toBeOnTheScreen();
  });

  test('says so when its license has been deleted', async () => {
    const { services } = await renderApp({ licenses });

    await pressReminder(services, [crypto.randomUUID()]);

    expect(
      screen.getByText('The license in this reminder has been deleted.'),
    ).toBeOnTheScreen();
  });
});

describe('while the app is locked', () => {
  test('a reminder that launched the app opens its license after unlock', async () => {
    const services = await createLockedServices();
    services.reminders.pressReminder([querybox.id]);
    const { user } = await renderApp({ services, licenses });

    await submitPassword(user, PASSWORD);

    expect(queryHeading('Querybox')).toBeOnTheScreen();
  });

  test('a pressed reminder does not count as a view of its license', async () => {
    const { services } = await renderLockedApp({ licenses });

    await pressReminder(services, [querybox.id]);

    expect((await readLibrary(services)).licenseAccess).toEqual([]);
  });

  test('the permission prompt waits for the unlock', async () => {
    const { services, user } = await renderLockedApp({ licenses });
    expect(services.reminders.promptCount).toBe(0);

    await submitPassword(user, PASSWORD);

    expect(services.reminders.promptCount).toBe(1);
  });
});

describe('when permission is denied', () => {
  test('Settings leads to the system settings', async () => {
    const { services, user } = await renderWithDeniedPermission();
    await openDestination(user, 'Settings');

    await pressButton(user, 'Open system settings');

    expect(services.urlOpener.openedUrls).toEqual(['app-settings:']);
  });

  test('badges still work', async () => {
    await renderWithDeniedPermission();

    expect(screen.getByLabelText(/^Querybox,.*Expiring$/)).toBeOnTheScreen();
  });

  test('the banner goes once the user returns with permission', async () => {
    const { services, user } = await renderWithDeniedPermission();
    await openDestination(user, 'Settings');

    services.reminders.permissionStatus = 'granted';
    act(() => services.appLifecycle.setState('foreground'));

    expect(await screen.findByText('Allowed')).toBeOnTheScreen();
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });
});

test('Settings says when permission has not been requested', async () => {
  const { user } = await renderApp();

  await openDestination(user, 'Settings');

  expect(screen.getByText('Not asked yet')).toBeOnTheScreen();
});

test('Settings says when reminders could not be scheduled', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.reminders, 'scheduleReminder')
    .mockRejectedValue(new Error());
  const { user } = await renderApp({ services, licenses });

  await openDestination(user, 'Settings');

  expect(screen.getByText(/couldn’t be scheduled/)).toBeOnTheScreen();
});
