import { queryDatabase, readLibrary } from '../../../test/support/builders';
import { launchStore } from '../../../test/support/launchStore';
import {
  exportBytes,
  importContent,
  reviewContent,
} from '../../../test/support/transfer';
import { importLicenses, undoImport } from './import';
import { recordLicenseAccess, updateLicenses } from './licenses';

const CSV = 'Name,Key,Category\nAlpha,A1,Design\nBeta,,Audio';

test('importing the same file again adds nothing', async () => {
  const device = await launchStore();
  await importContent(device, CSV);
  const library = await readLibrary(device.services);

  await importContent(device, CSV);

  expect(await readLibrary(device.services)).toEqual(library);
});

test('an import queues categories, then licenses, then recent views', async () => {
  const source = await launchStore();
  const { rows } = await importContent(source, 'Name,Category\nAlpha,Design');
  await source.store.dispatch(recordLicenseAccess(rows[0].row.license.id));
  const json = await exportBytes(source, 'json');
  const target = await launchStore();

  await importContent(target, json, { formatId: 'keyfolio' });

  expect(
    await queryDatabase(
      target.services,
      'SELECT recordType FROM outbox ORDER BY id',
    ),
  ).toEqual([
    { recordType: 'category' },
    { recordType: 'license' },
    { recordType: 'licenseAccess' },
  ]);
});

test('an import that is cancelled midway stores nothing', async () => {
  const device = await launchStore();
  const rows = Array.from(
    { length: 3000 },
    (_row, index) => `App ${index},K${index}`,
  );
  const review = await reviewContent(device, ['Name,Key', ...rows].join('\n'));
  const controller = new AbortController();
  const task = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };

  const result = device.store.dispatch(importLicenses(review, new Set(), task));

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect((await readLibrary(device.services)).license).toEqual([]);
});

test('Undo keeps a license that was edited since, with its category', async () => {
  const device = await launchStore();
  const result = await importContent(device, CSV);
  const alphaId = result.rows[0].row.license.id;
  await device.store.dispatch(
    updateLicenses([alphaId], () => ({ notes: 'Edited' })),
  );

  await device.store.dispatch(undoImport(result));

  expect(await readLibrary(device.services)).toMatchObject({
    license: [{ name: 'Alpha' }],
    category: [{ name: 'Design' }],
  });
});
