import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  buildLicense,
  queryDatabase,
  seedLibrary,
} from '../../test/support/builders';
import { addFile, readFile } from '../../test/sync/syncDevice';
import { REVISION_RETENTION_MS } from '../database/revisionRepository';
import { insertSkippedRecords } from '../database/skippedRecordRepository';
import { writeSyncState } from '../database/syncStateRepository';
import { getAssetPath } from './assetPaths';
import { cleanUpStorage } from './cleanUpStorage';

const ASSET_ID = 'icon';

/** Stores the file, and one version of a license per entry of `iconIds`. */
async function createLibrary(...iconIds) {
  const services = createFakeServices();
  await seedLibrary(services, {});
  await addFile(services, ASSET_ID);
  for (const iconAssetId of iconIds) {
    const license = buildLicense({ id: 'license', iconAssetId });
    await seedLibrary(services, { licenses: [license] });
  }
  return services;
}

const listRows = services =>
  queryDatabase(services, 'SELECT localPath, syncState FROM assets');

test('keeps a file that a record refers to', async () => {
  const services = await createLibrary(ASSET_ID);

  await cleanUpStorage(services);

  expect(readFile(services, ASSET_ID)).toBeDefined();
});

test('keeps a file that a revision refers to for 30 days', async () => {
  const services = await createLibrary(ASSET_ID, null);
  services.clock.advanceTime(REVISION_RETENTION_MS);

  await cleanUpStorage(services);

  expect(readFile(services, ASSET_ID)).toBeDefined();
});

test('deletes an expired revision and its file', async () => {
  const services = await createLibrary(ASSET_ID, null);
  services.clock.advanceTime(REVISION_RETENTION_MS + 1);

  await cleanUpStorage(services);

  expect(readFile(services, ASSET_ID)).toBeUndefined();
  expect(
    await queryDatabase(services, 'SELECT id FROM license_revisions'),
  ).toEqual([]);
});

test('keeps the file of an unreviewed conflict of any age', async () => {
  const services = await createLibrary(ASSET_ID, null);
  await queryDatabase(
    services,
    `UPDATE license_revisions SET reason = 'conflict'`,
  );
  services.clock.advanceTime(10 * REVISION_RETENTION_MS);

  await cleanUpStorage(services);

  expect(readFile(services, ASSET_ID)).toBeDefined();
});

test('keeps a file that a skipped record refers to', async () => {
  const services = await createLibrary();
  const body = JSON.stringify({ files: [{ assetId: ASSET_ID }] });
  await services.database.runTransaction(transaction =>
    insertSkippedRecords(transaction, [{ name: 'receipt_1', body }]),
  );

  await cleanUpStorage(services);

  expect(readFile(services, ASSET_ID)).toBeDefined();
});

test('deletes the file and row that a cancelled editor left', async () => {
  const services = await createLibrary();

  await cleanUpStorage(services);

  expect(readFile(services, ASSET_ID)).toBeUndefined();
  expect(await listRows(services)).toEqual([]);
});

test('queues a tombstone on a device that has synced', async () => {
  const services = await createLibrary();
  await services.database.runTransaction(transaction =>
    writeSyncState(transaction, 'accountId', 'account'),
  );

  await cleanUpStorage(services);

  expect(await listRows(services)).toEqual([
    { localPath: null, syncState: 'deleted' },
  ]);
});

test('deletes an unreferenced file that has no row', async () => {
  const services = await createLibrary();
  await queryDatabase(services, 'DELETE FROM assets');

  await cleanUpStorage(services);

  expect(readFile(services, ASSET_ID)).toBeUndefined();
});

test('queues the upload of a referenced file that has no row', async () => {
  const services = await createLibrary(ASSET_ID);
  await queryDatabase(services, 'DELETE FROM assets');

  await cleanUpStorage(services);

  expect(await listRows(services)).toEqual([
    { localPath: 'assets/icon.asset', syncState: 'pending' },
  ]);
});

test('queues the download of a synced file that has vanished', async () => {
  const services = await createLibrary(ASSET_ID);
  await queryDatabase(services, `UPDATE assets SET syncState = 'synced'`);
  await services.fileStore.deletePath(
    getAssetPath(services.fileStore, ASSET_ID),
  );

  await cleanUpStorage(services);

  expect(await listRows(services)).toEqual([
    { localPath: null, syncState: 'pending' },
  ]);
});

test('empties the temporary directory past an undeletable entry', async () => {
  const services = await createLibrary(ASSET_ID);
  const { fileStore } = services;
  await fileStore.writeBytes('/temporary/locked/a', Uint8Array.of(1));
  await fileStore.writeBytes('/temporary/export/b', Uint8Array.of(1));
  jest.spyOn(fileStore, 'deletePath').mockRejectedValueOnce(new Error('EPERM'));

  await cleanUpStorage(services);

  expect(await fileStore.listDirectory('/temporary')).toEqual(['locked']);
});
