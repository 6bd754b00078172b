import { createExternalFile } from '../../dev/fakes/fakeFileServices';
import { queryDatabase } from '../../test/support/builders';
import { launchStore } from '../../test/support/launchStore';
import { CodedError } from '../domain/errors';
import { MAX_FILE_BYTES } from '../domain/limits';
import { getAssetPath } from './assetPaths';
import { stageFile, stageIconFile } from './stageFile';

let services;
let fileStore;

beforeEach(async () => {
  ({ services } = await launchStore());
  ({ fileStore } = services);
});

test('stores a file by asset id, whatever its name', async () => {
  const bytes = Uint8Array.of(0, 255, 13, 10);
  const file = await createExternalFile(fileStore, '../🔑/key', bytes);

  const { assetId } = await stageFile(services, file);

  expect(fileStore.files.get(getAssetPath(fileStore, assetId))).toEqual(bytes);
});

test('records the staged file under a relative path', async () => {
  const file = await createExternalFile(fileStore, 'key.lic', 'ABC');

  const { assetId } = await stageFile(services, file);

  expect(
    await queryDatabase(services, 'SELECT localPath, syncState FROM assets'),
  ).toEqual([{ localPath: `assets/${assetId}.asset`, syncState: 'staged' }]);
});

test('accepts a file of exactly the size limit', async () => {
  const bytes = new Uint8Array(MAX_FILE_BYTES);
  const file = await createExternalFile(fileStore, 'setup.dmg', bytes);

  const { sizeBytes } = await stageFile(services, file);

  expect(sizeBytes).toBe(MAX_FILE_BYTES);
});

test('refuses an oversized file whose size was not reported', async () => {
  const bytes = new Uint8Array(MAX_FILE_BYTES + 1);
  const file = await createExternalFile(fileStore, 'setup.dmg', bytes);

  await expect(
    stageFile(services, { ...file, sizeBytes: 0 }),
  ).rejects.toMatchObject({ code: 'fileTooLarge' });
  expect([...fileStore.files.keys()]).toEqual([file.path]);
});

test('leaves nothing behind when the disk fills during a copy', async () => {
  const file = await createExternalFile(fileStore, 'key.lic', 'ABC');
  fileStore.copyFile = async (_sourcePath, destinationPath) => {
    await fileStore.writeText(destinationPath, 'A');
    throw new CodedError('diskFull', 'The disk is full');
  };

  await expect(stageFile(services, file)).rejects.toMatchObject({
    code: 'diskFull',
  });
  expect([...fileStore.files.keys()]).toEqual([file.path]);
});

test('refuses an icon that is not an image', async () => {
  const file = await createExternalFile(fileStore, 'icon.png', 'text');

  await expect(stageIconFile(services, file)).rejects.toMatchObject({
    code: 'unsupportedFileType',
  });
});
