import { act, screen } from '@testing-library/react-native';
import { buildLicense } from '../support/builders';
import {
  advanceTime,
  createTestServices,
  flushPromises,
  renderApp,
} from '../support/renderApp';
import {
  openDestination,
  openLicense,
  pressButton,
} from '../support/screenActions';
import { launchDevice, LICENSE_ID } from '../sync/syncDevice';

const SYNC_OFF = "Sync off: sign in to your device's cloud account";
const SIDEBAR_WIDTH = 1280;

async function renderSignedIn({ width = 393, isConnected = true } = {}) {
  const services = createTestServices();
  const cloud = services.syncStore.signIn(services.fileStore);
  services.connectivity.setConnected(isConnected);
  const licenses = [buildLicense({ id: LICENSE_ID })];
  return { cloud, ...(await renderApp({ services, licenses, width })) };
}

async function openSettings(options) {
  const app = await renderSignedIn(options);
  await openDestination(app.user, 'Settings');
  return app;
}

async function editOnOtherDevice(cloud, fields) {
  const device = await launchDevice(cloud);
  await device.editLicense(fields);
  await device.sync();
}

describe('Settings', () => {
  test('says that sync is off without an account', async () => {
    const { user } = await renderApp();

    await openDestination(user, 'Settings');

    expect(screen.getByText(SYNC_OFF)).toBeOnTheScreen();
  });

  test('says when the library was synced', async () => {
    await openSettings();

    expect(screen.getByText('Synced with iCloud')).toBeOnTheScreen();
    expect(screen.getByText('Just now')).toBeOnTheScreen();
  });

  test('counts the waiting changes without a network', async () => {
    await openSettings({ isConnected: false });

    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  });

  test('says that sync is off when Sync now is refused', async () => {
    const { services, user } = await openSettings();
    services.syncStore.failNext('refused');

    await pressButton(user, 'Sync now');

    expect(screen.getByText(SYNC_OFF)).toBeOnTheScreen();
  });

  test('says that iCloud is full', async () => {
    const { cloud, services } = await openSettings({ isConnected: false });
    cloud.setFull(true);

    act(() => services.connectivity.setConnected(true));
    await flushPromises();

    expect(screen.getByText('iCloud storage is full')).toBeOnTheScreen();
  });

  test.each([
    ['Upload', 'Synced with iCloud', 1],
    ['Keep paused', 'Sync paused', 0],
  ])(
    'after an account switch, %s leads to "%s"',
    async (answer, expectedTitle, expectedRecordCount) => {
      const { services, user } = await openSettings();
      const otherCloud = services.syncStore.signIn(services.fileStore);
      await pressButton(user, 'Sync now');

      await pressButton(user, 'Resume sync');
      await pressButton(user, answer);

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(otherCloud.records.size).toBe(expectedRecordCount);
    },
  );
});

describe('the sidebar', () => {
  test('says that the library was just synced', async () => {
    await renderSignedIn({ width: SIDEBAR_WIDTH });

    expect(screen.getByText('Synced just now')).toBeOnTheScreen();
  });

  test('gives the time of a sync that is a minute old', async () => {
    const { services } = await renderSignedIn({ width: SIDEBAR_WIDTH });
    act(() => services.appLifecycle.setState('background'));
    await flushPromises();

    await advanceTime(services, 60_000);

    expect(screen.getByText(/^Synced Jan 10, 2027/)).toBeOnTheScreen();
  });
});

describe('a remote change', () => {
  test('updates the open license', async () => {
    const { cloud, services, user } = await renderSignedIn();
    await openLicense(user, 'Photo Editor');
    await editOnOtherDevice(cloud, { notes: 'From the Mac' });

    await advanceTime(services, 30_000);

    expect(screen.getByText('From the Mac')).toBeOnTheScreen();
  });

  test('schedules the license’s reminder', async () => {
    const { cloud, services } = await renderSignedIn();
    await editOnOtherDevice(cloud, { expiryDate: '2027-06-01' });

    await advanceTime(services, 30_000);
    await advanceTime(services, 10_000);

    expect(services.reminders.notifications).toHaveLength(1);
  });

  test('keeps what is being typed', async () => {
    const { cloud, services, user } = await renderSignedIn();
    await openLicense(user, 'Photo Editor');
    await pressButton(user, 'Edit');
    await user.paste(screen.getByLabelText('Name'), 'Typed');
    await editOnOtherDevice(cloud, { name: 'Remote' });

    await advanceTime(services, 30_000);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Typed');
  });
});
