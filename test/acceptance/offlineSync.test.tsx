import { screen } from '@testing-library/react-native';
import { createFakeCloud } from '../../dev/fakes/fakeCloud';
import { buildKey, buildLicense, seedLibrary } from '../support/builders';
import {
  advanceTime,
  createTestServices,
  launchApp,
} from '../support/renderApp';
import { openLicense, pressButton } from '../support/screenActions';
import { setConnected } from '../support/syncActions';
import { addFile } from '../sync/syncDevice';

function createSignedInServices(cloud) {
  const services = createTestServices();
  services.syncStore.signIn(services.fileStore, cloud);
  return services;
}

test('acceptance 11: an offline edit shows on the second device within a minute of reconnecting', async () => {
  const cloud = createFakeCloud();
  const phone = createSignedInServices(cloud);
  const tablet = createSignedInServices(cloud);
  await seedLibrary(tablet, { licenses: [buildLicense()] });
  const { app: tabletApp } = await launchApp(tablet);
  const { user } = await launchApp(phone);

  await setConnected(phone, false);
  await openLicense(user, 'Photo Editor');
  await pressButton(user, 'Edit');
  await user.paste(screen.getByLabelText('Name'), 'Photo Editor Pro');
  await pressButton(user, 'Save');
  await advanceTime(phone, 60_000);
  await advanceTime(tablet, 60_000);
  expect(tabletApp.queryByLabelText(/^Photo Editor Pro,/)).toBeNull();
  await setConnected(phone, true);
  await advanceTime(tablet, 59_000);

  expect(tabletApp.getByLabelText(/^Photo Editor Pro,/)).toBeTruthy();
});

test('a key file from one device opens on the other after it goes offline', async () => {
  const cloud = createFakeCloud();
  const phone = createSignedInServices(cloud);
  const tablet = createSignedInServices(cloud);
  await seedLibrary(phone, {});
  const file = await addFile(phone, 'key-file', 'SIGNED-LICENSE');
  await seedLibrary(phone, {
    licenses: [buildLicense({ keys: [buildKey('ABCD', { file })] })],
  });
  await launchApp(phone);
  const { user } = await launchApp(tablet);

  await setConnected(tablet, false);
  await openLicense(user, 'Photo Editor');
  await pressButton(user, file.title);

  expect(screen.getByDisplayValue('SIGNED-LICENSE')).toBeOnTheScreen();
});
