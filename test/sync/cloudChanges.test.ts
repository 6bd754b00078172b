import { createFakeCloud } from '../../dev/fakes/fakeCloud';
import { uploadApproved } from '../../src/store/slices/syncSlice';
import { buildLicense } from '../support/builders';
import {
  flushTasks,
  launchDevice,
  launchDevicePair,
  LICENSE_ID,
  runBeforeRequest,
  syncInOrder,
} from './syncDevice';

test('uploads the library again when the zone is missing', async () => {
  const { cloud, phone } = await launchDevicePair();
  cloud.removeZone('zoneMissing');

  await phone.sync();

  expect((await launchDevice(cloud)).getLicense().name).toBe('Original');
});

test('misses no change when the token has expired', async () => {
  const { cloud, phone, mac } = await launchDevicePair();
  await phone.editLicense({ name: 'Edited' });
  await phone.sync();
  cloud.expireTokens();

  await mac.sync();

  expect(mac.getLicense().name).toBe('Edited');
  expect(await mac.listConflictNames()).toEqual([]);
});

test('deletes nothing on sign-out', async () => {
  const { phone } = await launchDevicePair();
  phone.services.syncStore.signOut();

  await phone.sync();

  expect(phone.getSummary().status).toBe('off');
  expect(phone.getLicense()).toBeDefined();
});

describe.each([
  [
    'zoneDeleted',
    ({ cloud }) => {
      cloud.removeZone('zoneDeleted');
      return cloud;
    },
  ],
  [
    'accountChanged',
    ({ phone: { services } }) => services.syncStore.signIn(services.fileStore),
  ],
])('%s', (status, changeCloud) => {
  test('pauses and uploads nothing', async () => {
    const devices = await launchDevicePair();
    const cloud = changeCloud(devices);

    await syncInOrder(devices.phone, devices.phone);

    expect(devices.phone.getSummary().status).toBe(status);
    expect(cloud.records.size).toBe(0);
  });

  test('uploads the library once the user agrees', async () => {
    const devices = await launchDevicePair();
    const cloud = changeCloud(devices);
    await devices.phone.sync();

    devices.phone.dispatch(uploadApproved());
    await flushTasks();

    expect([...cloud.records.keys()]).toEqual([`license_${LICENSE_ID}`]);
  });
});

test('applies an approval only to the account asked about', async () => {
  const { phone } = await launchDevicePair();
  const { syncStore, fileStore } = phone.services;
  syncStore.signIn(fileStore);
  await phone.sync();
  const thirdCloud = syncStore.signIn(fileStore);

  phone.dispatch(uploadApproved());
  await flushTasks();

  expect(thirdCloud.records.size).toBe(0);
});

test('sends nothing to an account that signs in during a cycle', async () => {
  const { phone } = await launchDevicePair();
  const { syncStore, fileStore } = phone.services;
  const otherCloud = createFakeCloud();
  otherCloud.createZone();
  await phone.addLicenses([buildLicense()]);
  runBeforeRequest(phone, 'pushChanges', () =>
    syncStore.signIn(fileStore, otherCloud),
  );

  await phone.sync();

  expect(otherCloud.records.size).toBe(0);
});
