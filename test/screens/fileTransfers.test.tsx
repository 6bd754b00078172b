import { screen } from '@testing-library/react-native';
import { createTestServices, launchApp } from '../support/renderApp';
import { openLicense, pressButton } from '../support/screenActions';
import { addFile, launchDevicePair } from '../sync/syncDevice';

/** Opens a license from another device, whose attachment failed to download. */
async function openFailedDownload() {
  const { cloud, phone } = await launchDevicePair();
  const file = await addFile(phone.services, 'asset', 'ABCD-1234');
  await phone.editLicense({ attachments: [file] });
  await phone.sync();

  const services = createTestServices();
  services.syncStore.signIn(services.fileStore, cloud);
  services.syncStore.failNext('serverError', 'getAsset');
  const { user } = await launchApp(services);
  await openLicense(user, 'Original');
  return user;
}

test('says in the row that a download failed', async () => {
  await openFailedDownload();

  expect(screen.getByText(/Download failed$/)).toBeOnTheScreen();
});

test('retries a failed download from the row', async () => {
  const user = await openFailedDownload();

  await pressButton(user, 'Try again for License file');

  expect(screen.getByText('KEY · 1 byte')).toBeOnTheScreen();
});

test('shows the file in the open preview once a retry succeeds', async () => {
  const user = await openFailedDownload();
  await pressButton(user, /^License file,/);

  await pressButton(user, 'Try again');

  expect(screen.getByLabelText('License file')).toHaveDisplayValue('ABCD-1234');
});
