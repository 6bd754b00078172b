import { range } from 'es-toolkit/math';
import { REVISION_RETENTION_MS } from '../../src/database/revisionRepository';
import { getAssetPath } from '../../src/files/assetPaths';
import { retryAssetTransfer } from '../../src/store/thunks/sync';
import { buildKey, buildLicense } from '../support/builders';
import {
  addFile,
  buildFileReference,
  flushTasks,
  launchDevice,
  launchDevicePair,
  LICENSE_ID,
  readFile,
  runBeforeRequest,
  syncInOrder,
} from './syncDevice';

const ASSET_ID = 'invoice';

async function attachFile(device) {
  const file = await addFile(device.services, ASSET_ID, 'content');
  await device.editLicense({ attachments: [file] });
  await flushTasks();
}

/** Both devices hold the file, and then only a revision refers to it. */
async function detachSyncedFile() {
  const devices = await launchDevicePair();
  const { phone, mac } = devices;
  await attachFile(phone);
  await syncInOrder(phone, mac);
  await phone.editLicense({ attachments: [] });
  await syncInOrder(phone, mac);
  return devices;
}

test('a file downloads without being asked for', async () => {
  const { phone, mac } = await launchDevicePair();
  await attachFile(phone);

  await syncInOrder(phone, mac);

  expect(readFile(mac.services, ASSET_ID)).toBe('content');
  expect(mac.getTransfer(ASSET_ID)).toBeNull();
});

test('a file is downloading when its license reaches the store', async () => {
  const { phone, mac } = await launchDevicePair();
  await attachFile(phone);
  const transfers = [];
  mac.store.subscribe(() => {
    if (mac.getLicense().attachments.length > 0) {
      transfers.push(mac.getTransfer(ASSET_ID));
    }
  });

  await syncInOrder(phone, mac);

  expect(transfers[0]).toBe('downloading');
});

test('a file is uploading until its cycle', async () => {
  const { phone } = await launchDevicePair();

  await attachFile(phone);

  expect(phone.getTransfer(ASSET_ID)).toBe('uploading');
});

test('a file is not uploading while sync is off', async () => {
  const device = await launchDevice(null);
  await device.addLicenses([buildLicense({ id: LICENSE_ID })]);

  await attachFile(device);

  expect(device.getTransfer(ASSET_ID)).toBeNull();
});

test('a file that no record refers to stays on the device', async () => {
  const { cloud, phone } = await launchDevicePair();
  await addFile(phone.services, ASSET_ID);

  await phone.sync();

  expect(cloud.assets.size).toBe(0);
  expect(phone.getTransfer(ASSET_ID)).toBeNull();
});

test('a referenced file without a row uploads', async () => {
  const { cloud, phone } = await launchDevicePair();
  const { fileStore } = phone.services;
  await fileStore.writeBytes(
    getAssetPath(fileStore, ASSET_ID),
    Uint8Array.of(1),
  );
  await phone.editLicense({ iconAssetId: ASSET_ID });

  await phone.sync();

  expect(cloud.assets.has(ASSET_ID)).toBe(true);
});

test('a file that only a revision refers to uploads', async () => {
  const { cloud, phone } = await launchDevicePair();
  await attachFile(phone);
  await phone.editLicense({ attachments: [] });

  await phone.sync();

  expect(cloud.assets.has(ASSET_ID)).toBe(true);
});

test('key files transfer first', async () => {
  const { cloud, phone } = await launchDevicePair();
  await attachFile(phone);
  const file = await addFile(phone.services, 'key-file');
  await phone.addLicenses([buildLicense({ keys: [buildKey('A', { file })] })]);

  await phone.sync();

  expect([...cloud.assets.keys()]).toEqual(['key-file', ASSET_ID]);
});

test('an edit is sent between long transfers', async () => {
  const { cloud, phone } = await launchDevicePair();
  const attachments = await Promise.all(
    range(8).map(index => addFile(phone.services, `file-${index}`)),
  );
  await phone.editLicense({ attachments });
  let uploadCountAtPush;
  runBeforeRequest(phone, 'putAsset', async () => {
    phone.services.clock.advanceTime(20_000);
    await phone.editLicense({ name: 'Edited' });
    runBeforeRequest(phone, 'pushChanges', () => {
      uploadCountAtPush = cloud.assets.size;
    });
  });

  await phone.sync();

  expect(uploadCountAtPush).toBe(4);
  expect(cloud.assets.size).toBe(8);
});

test.each(['serverError', 'slow'])(
  'an upload that fails (%s) does not block its record',
  async failure => {
    const { phone, mac } = await launchDevicePair();
    await attachFile(phone);
    phone.services.syncStore.failNext(failure, 'putAsset');

    await syncInOrder(phone, mac);

    expect(phone.getTransfer(ASSET_ID)).toBe('uploadFailed');
    expect(mac.getLicense().attachments).toHaveLength(1);
  },
);

test('a failed download succeeds on retry', async () => {
  const { phone, mac } = await launchDevicePair();
  await attachFile(phone);
  mac.services.syncStore.failNext('serverError', 'getAsset');
  await syncInOrder(phone, mac);
  expect(mac.getTransfer(ASSET_ID)).toBe('downloadFailed');

  await mac.dispatch(retryAssetTransfer(ASSET_ID));
  await flushTasks();

  expect(readFile(mac.services, ASSET_ID)).toBe('content');
});

test('a file that nobody holds is unavailable', async () => {
  const { phone } = await launchDevicePair();
  await phone.editLicense({ attachments: [buildFileReference(ASSET_ID)] });

  await phone.sync();

  expect(phone.getTransfer(ASSET_ID)).toBe('unavailable');
  expect(phone.getSummary().status).toBe('synced');
});

test('an unavailable file downloads once it is uploaded', async () => {
  const { phone, mac } = await launchDevicePair();
  await attachFile(phone);
  runBeforeRequest(phone, 'putAsset', mac.sync);
  await phone.sync();
  await flushTasks();
  expect(mac.getTransfer(ASSET_ID)).toBe('unavailable');

  await mac.sync();

  expect(readFile(mac.services, ASSET_ID)).toBe('content');
});

test('cleanup deletes the cloud’s copy of a removed file', async () => {
  const { cloud, phone } = await detachSyncedFile();
  phone.shiftClock(REVISION_RETENTION_MS + 1);

  await phone.restart();

  expect(cloud.assets.size).toBe(0);
});

test('a device that still refers to a deleted file uploads it', async () => {
  const { cloud, phone, mac } = await detachSyncedFile();
  phone.shiftClock(REVISION_RETENTION_MS + 1);
  await phone.restart();

  await mac.sync();

  expect(cloud.assets.has(ASSET_ID)).toBe(true);
});

test('a pulled reference drops the file’s tombstone', async () => {
  const { phone, mac } = await detachSyncedFile();
  await mac.editLicense({ attachments: [buildFileReference(ASSET_ID)] });
  await mac.sync();
  phone.shiftClock(REVISION_RETENTION_MS + 1);

  await phone.restart();

  expect(readFile(phone.services, ASSET_ID)).toBe('content');
});

test('files upload again after the zone went missing', async () => {
  const { cloud, phone } = await detachSyncedFile();
  cloud.removeZone('zoneMissing');

  await phone.sync();

  expect(cloud.assets.has(ASSET_ID)).toBe(true);
});
