import { strFromU8, unzipSync } from 'fflate';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  buildKey,
  buildLicense,
  queryDatabase,
  readLibrary,
} from '../../../test/support/builders';
import { launchStore } from '../../../test/support/launchStore';
import {
  buildZip,
  exportBytes,
  importContent,
  listStoredPaths,
  readContent,
  reviewContent,
  storeTestFile,
} from '../../../test/support/transfer';
import { getAssetPath } from '../../files/assetPaths';
import { importLicenses, undoImport } from '../../store/thunks/import';
import {
  deleteLicenses,
  recordLicenseAccess,
  updateLicenses,
} from '../../store/thunks/licenses';

const options = { formatId: 'keyfolio', fileName: 'backup.zip' };

async function createBackedUpDevice() {
  const services = createFakeServices();
  const file = await storeTestFile(services, 'Invoice');
  const license = buildLicense({ keys: [buildKey('K1')], attachments: [file] });
  const device = await launchStore({ services, licenses: [license] });
  const backup = await exportBytes(device, 'backup');
  services.clock.advanceTime(60_000);
  const assetPath = getAssetPath(services.fileStore, file.assetId);
  return { ...device, license, assetPath, backup };
}

function editNotes({ store, license }, notes) {
  return store.dispatch(updateLicenses([license.id], () => ({ notes })));
}

async function readUpdatedAt({ services }) {
  const [row] = await queryDatabase(
    services,
    "SELECT updatedAt FROM records WHERE type = 'license'",
  );
  return row.updatedAt;
}

function changeDocument(backup, change) {
  const entries = unzipSync(backup);
  const document = JSON.parse(strFromU8(entries['library.json']));
  change(document);
  return buildZip({ ...entries, 'library.json': JSON.stringify(document) });
}

test('keeps the time of the last edit on an empty device', async () => {
  const source = await createBackedUpDevice();
  const target = await launchStore();
  target.services.clock.advanceTime(3_600_000);

  await importContent(target, source.backup, options);

  expect(await readUpdatedAt(target)).toBe(await readUpdatedAt(source));
});

test('restores when a license was last opened', async () => {
  const source = await createBackedUpDevice();
  await source.store.dispatch(recordLicenseAccess(source.license.id));
  const target = await launchStore();

  await importContent(target, await exportBytes(source, 'backup'), options);

  expect(await readLibrary(target.services)).toEqual(
    await readLibrary(source.services),
  );
});

test('never replaces a newer version', async () => {
  const device = await createBackedUpDevice();
  await editNotes(device, 'Newer');

  await importContent(device, device.backup, options);

  expect((await readLibrary(device.services)).license).toMatchObject([
    { notes: 'Newer' },
  ]);
});

test('revives a deleted license at the current time', async () => {
  const device = await createBackedUpDevice();
  await device.store.dispatch(deleteLicenses([device.license.id]));
  device.services.clock.advanceTime(60_000);

  await importContent(device, device.backup, options);

  expect(await readUpdatedAt(device)).toBe(device.services.clock.getTimeMs());
});

describe('with an older version in the library', () => {
  async function prepareOlderLibrary() {
    const source = await createBackedUpDevice();
    const target = await launchStore();
    await importContent(target, source.backup, options);
    await editNotes(source, 'From the backup');
    const review = await reviewContent(
      target,
      await exportBytes(source, 'backup'),
      options,
    );
    const restoreBackup = () =>
      target.store.dispatch(importLicenses(review, new Set()));
    return { ...target, license: source.license, restoreBackup };
  }

  test('replaces it', async () => {
    const device = await prepareOlderLibrary();

    await device.restoreBackup();

    expect((await readLibrary(device.services)).license).toMatchObject([
      { notes: 'From the backup' },
    ]);
  });

  test('keeps an edit made during the review', async () => {
    const device = await prepareOlderLibrary();
    device.services.clock.advanceTime(3_600_000);
    await editNotes(device, 'Newer');

    await device.restoreBackup();

    expect((await readLibrary(device.services)).license).toMatchObject([
      { notes: 'Newer' },
    ]);
  });

  test('brings it back on undo', async () => {
    const device = await prepareOlderLibrary();
    const result = await device.restoreBackup();

    await device.store.dispatch(undoImport(result));

    expect((await readLibrary(device.services)).license).toEqual([
      device.license,
    ]);
  });
});

test('restores a missing file of a license that is up to date', async () => {
  const device = await createBackedUpDevice();
  await device.services.fileStore.deletePath(device.assetPath);

  await importContent(device, device.backup, options);

  expect(listStoredPaths(device.services, '/library')).toEqual([
    device.assetPath,
  ]);
});

test('reports a file that the backup lacks', async () => {
  const device = await createBackedUpDevice();
  await device.services.fileStore.deletePath(device.assetPath);

  const { warnings } = await readContent(
    await exportBytes(device, 'backup'),
    options,
  );

  expect(warnings).toEqual([{ code: 'fileNotIncluded', label: 'Invoice' }]);
});

test('restores a backup that was compressed again inside a directory', async () => {
  const { backup, assetPath } = await createBackedUpDevice();
  const entries = Object.entries(unzipSync(backup)).map(([name, bytes]) => [
    `Keyfolio/${name}`,
    bytes,
  ]);
  const target = await launchStore();

  await importContent(target, buildZip(Object.fromEntries(entries)), options);

  expect(listStoredPaths(target.services, '/library')).toEqual([assetPath]);
});

test('extracts no entry that the library does not refer to', async () => {
  const { backup, assetPath } = await createBackedUpDevice();
  const archive = buildZip({
    ...unzipSync(backup),
    '../outside': 'x',
    'files/unused': 'x',
  });
  const target = await launchStore();

  await importContent(target, archive, options);

  expect(
    listStoredPaths(target.services, '/').filter(
      path => !path.startsWith('/external'),
    ),
  ).toEqual([assetPath]);
});

test('skips a license whose asset id is a path', async () => {
  const { backup } = await createBackedUpDevice();
  const archive = changeDocument(backup, document => {
    document.licenses[0].attachments[0].assetId = '../../outside';
  });

  const { failedRows } = await readContent(archive, options);

  expect(failedRows).toEqual([{ rowNumber: 1, reason: 'invalidRecord' }]);
});

test('skips a license whose keys are nested under __proto__', async () => {
  const { backup } = await createBackedUpDevice();
  const archive = changeDocument(backup, document => {
    const json = JSON.stringify(document.licenses[0]);
    document.licenses[0] = JSON.parse(
      json.replace('"keys":', '"__proto__":{"keys":[]},"otherKeys":'),
    );
  });

  const { failedRows } = await readContent(archive, options);

  expect(failedRows).toEqual([{ rowNumber: 1, reason: 'invalidRecord' }]);
});

test('refuses a file that is larger than the archive lists', async () => {
  const { backup } = await createBackedUpDevice();
  const target = await launchStore();
  const { zipArchive } = target.services;
  const { listEntries } = zipArchive;
  zipArchive.listEntries = async path =>
    (await listEntries(path)).map(entry =>
      entry.name.startsWith('files/') ? { ...entry, sizeBytes: 1 } : entry,
    );

  await expect(importContent(target, backup, options)).rejects.toMatchObject({
    code: 'invalidArchive',
  });
});

test('deletes the copied files when the transaction fails', async () => {
  const { backup } = await createBackedUpDevice();
  const target = await launchStore();
  const review = await reviewContent(target, backup, options);
  target.services.database.runTransaction = () =>
    Promise.reject(new Error('Disk failure'));

  await expect(
    target.store.dispatch(importLicenses(review, new Set())),
  ).rejects.toThrow('Disk failure');

  expect(listStoredPaths(target.services, '/library')).toEqual([]);
});

test('refuses a later format version', async () => {
  const { backup } = await createBackedUpDevice();
  const archive = changeDocument(backup, document => {
    document.formatVersion = 2;
  });

  await expect(readContent(archive, options)).rejects.toMatchObject({
    code: 'newerFormat',
  });
});
