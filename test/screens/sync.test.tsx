import { act, screen } from '@testing-library/react-native';
import { buildLicense } from '../support/builders';
import { saveAndReadLicense } from '../support/editorActions';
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
import { setConnected } from '../support/syncActions';
import { launchDevice, LICENSE_ID } from '../sync/syncDevice';

const SYNC_OFF = "Sync off: sign in to your device's cloud account";
const SIDEBAR_WIDTH = 1280;

async function renderSignedIn({
  width = 393,
  isConnected = true,
  ...fields
} = {}) {
  const services = createTestServices();
  const cloud = services.syncStore.signIn(services.fileStore);
  services.connectivity.setConnected(isConnected);
  const licenses = [buildLicense({ id: LICENSE_ID, ...fields })];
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

    await setConnected(services, true);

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

  test('survives saving an edit of another field', async () => {
    const { cloud, services, user } = await renderSignedIn();
    await openLicense(user, 'Photo Editor');
    await pressButton(user, 'Edit');
    await user.paste(screen.getByLabelText('Name'), 'Typed');
    await editOnOtherDevice(cloud, { notes: 'From the Mac' });
    await advanceTime(services, 30_000);

    const license = await saveAndReadLicense(services);

    expect(license).toMatchObject({ name: 'Typed', notes: 'From the Mac' });
  });

  test('moves a pending reminder to the new date', async () => {
    const { cloud, services } = await renderSignedIn({
      expiryDate: '2027-06-01',
    });
    await editOnOtherDevice(cloud, { expiryDate: '2027-07-15' });

    await advanceTime(services, 30_000);
    await advanceTime(services, 10_000);

    expect(services.reminders.notifications).toMatchObject([
      { fireAt: new Date(2027, 6, 1, 9).getTime() },
    ]);
  });
});

describe('an offline edit that loses to a later edit on another device', () => {
  async function renderConflict() {
    const { cloud, services, user } = await renderSignedIn();
    const mac = await launchDevice(cloud);
    await setConnected(services, false);
    await openLicense(user, 'Photo Editor');
    await pressButton(user, 'Edit');
    await user.paste(screen.getByLabelText('Notes'), 'From the phone');
    await pressButton(user, 'Save');
    await pressButton(user, 'Back');
    mac.shiftClock(60_000);
    await mac.editLicense({ notes: 'From the Mac' });
    await mac.sync();
    await setConnected(services, true);
    return { mac, services, user };
  }

  test('is reported on the list', async () => {
    await renderConflict();

    expect(
      screen.getByText('“Photo Editor” was changed on two devices.'),
    ).toBeOnTheScreen();
  });

  test('shows beside the winning value after Review', async () => {
    const { user } = await renderConflict();

    await pressButton(user, 'Review');

    expect(screen.getByText('From the phone')).toBeOnTheScreen();
    expect(screen.getAllByText('Now: From the Mac')).toHaveLength(1);
  });

  test('reaches the other device after Restore', async () => {
    const { mac, services, user } = await renderConflict();
    await pressButton(user, 'Review');

    const [restoreButton] = screen.getAllByRole('button', {
      name: /^Restore the version/,
    });
    await user.press(restoreButton);
    await advanceTime(services, 30_000);
    await mac.sync();

    expect(mac.getLicense().notes).toBe('From the phone');
    expect(await mac.listConflictNames()).toEqual([]);
  });
});
