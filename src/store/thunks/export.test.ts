import { strFromU8 } from 'fflate';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildKey, buildLicense } from '../../../test/support/builders';
import { launchStore } from '../../../test/support/launchStore';
import {
  exportBytes,
  listStoredPaths,
  storeTestFile,
} from '../../../test/support/transfer';
import { EXPORT_FORMATS, exportLibrary } from './export';

const launchWithLicense = (fields = {}) =>
  launchStore({ licenses: [buildLicense(fields)] });

test('starts the CSV with a byte order mark', async () => {
  const bytes = await exportBytes(await launchWithLicense(), 'csv');

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', "'a"])(
  'escapes the CSV cell %s',
  async keyValue => {
    const device = await launchWithLicense({ keys: [buildKey(keyValue)] });

    expect(strFromU8(await exportBytes(device, 'csv'))).toContain(
      `,'${keyValue},`,
    );
  },
);

test('lists an attachment in JSON by its title only', async () => {
  const services = createFakeServices();
  const attachments = [await storeTestFile(services, 'Invoice')];
  const device = await launchStore({
    services,
    licenses: [buildLicense({ attachments })],
  });

  const json = JSON.parse(strFromU8(await exportBytes(device, 'json')));

  expect(json.licenses[0].attachments).toEqual([{ title: 'Invoice' }]);
});

test.each([
  [false, 'share'],
  [true, 'save'],
])('when isMac is %s, uses %s', async (isMac, method) => {
  const device = await launchWithLicense();
  device.services.device.isMac = isMac;

  await exportBytes(device, 'backup');

  expect(device.services.fileShare.sentFiles).toMatchObject([
    { method, fileName: 'Keyfolio-2027-01-10.zip' },
  ]);
});

test.each(EXPORT_FORMATS)('deletes the temporary %s file', async format => {
  const device = await launchWithLicense();

  await exportBytes(device, format);

  expect(listStoredPaths(device.services, '/temporary')).toEqual([]);
});

test('deletes the temporary file when sharing fails', async () => {
  const device = await launchWithLicense();
  device.services.fileShare.shareFile = () =>
    Promise.reject(new Error('No sheet'));

  await expect(exportBytes(device, 'csv')).rejects.toThrow('No sheet');

  expect(listStoredPaths(device.services, '/temporary')).toEqual([]);
});

test('refuses a backup that a restore would refuse', async () => {
  const device = await launchWithLicense({ iconAssetId: 'icon' });
  device.services.fileStore.getFileInfo = async () => ({
    sizeBytes: 21e9,
    isDirectory: false,
  });

  await expect(
    device.store.dispatch(exportLibrary('backup', {})),
  ).rejects.toMatchObject({
    code: 'backupTooLarge',
  });
});

test('quotes a CSV cell in which a formula follows a semicolon', async () => {
  const device = await launchWithLicense({ notes: 'a;=1+1' });

  expect(strFromU8(await exportBytes(device, 'csv'))).toContain(',"a;=1+1",');
});
