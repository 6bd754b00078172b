import { createFakeCloud } from '../../dev/fakes/fakeCloud';
import {
  createCategory,
  updateCategory,
} from '../../src/store/thunks/categories';
import { importLicenses, undoImport } from '../../src/store/thunks/import';
import { buildLicense } from '../support/builders';
import { exportBytes, importContent, reviewContent } from '../support/transfer';
import {
  addFile,
  launchDevice,
  LICENSE_ID,
  readFile,
  syncInOrder,
} from '../sync/syncDevice';

const KEYFOLIO_OPTIONS = { formatId: 'keyfolio' };

/** Returns a Mac with one synced license that has a file, and its backup. */
async function launchBackedUpMac() {
  const cloud = createFakeCloud();
  const mac = await launchDevice(cloud);
  const attachments = [await addFile(mac.services, 'invoice')];
  await mac.addLicenses([buildLicense({ id: LICENSE_ID, attachments })]);
  await mac.sync();
  return { cloud, mac, backup: await exportBytes(mac, 'backup') };
}

/** Returns a new phone that has the license, and whose download has failed. */
async function launchPhoneWithoutFile(cloud) {
  const phone = await launchDevice(null);
  phone.services.syncStore.signIn(phone.services.fileStore, cloud);
  phone.services.syncStore.failNext('slow', 'getAsset');
  await phone.sync();
  return phone;
}

/** Runs `action` once, just before the next call of `service[method]`. */
function runBeforeCall(service, method, action) {
  const callMethod = service[method];
  service[method] = async (...parameters) => {
    service[method] = callMethod;
    await action();
    return callMethod(...parameters);
  };
}

test('restores a backup although sync downloads its file meanwhile', async () => {
  const { cloud, backup } = await launchBackedUpMac();
  const phone = await launchPhoneWithoutFile(cloud);
  const review = await reviewContent(phone, backup, KEYFOLIO_OPTIONS);
  runBeforeCall(phone.services.zipArchive, 'extractEntries', phone.sync);

  await phone.dispatch(importLicenses(review, new Set()));

  expect(readFile(phone.services, 'invoice')).toBe('invoice');
});

test('completes a download although a restore copies the file meanwhile', async () => {
  const { cloud, backup } = await launchBackedUpMac();
  const phone = await launchPhoneWithoutFile(cloud);
  runBeforeCall(phone.services.syncStore, 'getAsset', () =>
    importContent(phone, backup, KEYFOLIO_OPTIONS),
  );

  await phone.sync();

  expect(phone.getSummary().status).toBe('synced');
});

test('keeps a file that sync holds when a restore is cancelled', async () => {
  const { cloud, backup } = await launchBackedUpMac();
  const phone = await launchPhoneWithoutFile(cloud);
  const review = await reviewContent(phone, backup, KEYFOLIO_OPTIONS);
  const controller = new AbortController();
  runBeforeCall(phone.services.fileStore, 'deletePath', async () => {
    await phone.sync();
    controller.abort();
  });

  await expect(
    phone.dispatch(
      importLicenses(review, new Set(), { signal: controller.signal }),
    ),
  ).rejects.toMatchObject({ code: 'cancelled' });
  await phone.sync();

  expect(readFile(phone.services, 'invoice')).toBe('invoice');
});

test('keeps the licenses in the cloud when a restore before the first sync is undone', async () => {
  const { cloud, mac, backup } = await launchBackedUpMac();
  const phone = await launchDevice(null);
  phone.shiftClock(60_000);
  const result = await importContent(phone, backup, KEYFOLIO_OPTIONS);

  await phone.dispatch(undoImport(result));
  phone.services.syncStore.signIn(phone.services.fileStore, cloud);
  await syncInOrder(phone, mac);

  expect(mac.getLicense()).toBeDefined();
});

test('keeps a restored license that sync has also delivered when the restore is undone', async () => {
  const { cloud, mac, backup } = await launchBackedUpMac();
  const phone = await launchDevice(null);
  phone.shiftClock(60_000);
  const result = await importContent(phone, backup, KEYFOLIO_OPTIONS);
  phone.services.syncStore.signIn(phone.services.fileStore, cloud);
  await phone.sync();

  await phone.dispatch(undoImport(result));
  await syncInOrder(phone, mac);

  expect(mac.getLicense()).toBeDefined();
});

test('keeps a later category name when an older JSON export is imported before the first sync', async () => {
  const cloud = createFakeCloud();
  const mac = await launchDevice(cloud);
  const fields = { name: 'Earlier', colorHex: '#32C4DE' };
  const { id } = await mac.dispatch(createCategory(fields));
  const json = await exportBytes(mac, 'json');
  await mac.dispatch(updateCategory(id, { ...fields, name: 'Later' }));
  await mac.sync();
  const phone = await launchDevice(null);
  phone.shiftClock(60_000);

  await importContent(phone, json, KEYFOLIO_OPTIONS);
  phone.services.syncStore.signIn(phone.services.fileStore, cloud);
  await syncInOrder(phone, mac);

  expect(mac.store.getState().library.category).toMatchObject([
    { name: 'Later' },
  ]);
});
