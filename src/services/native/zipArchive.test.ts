import {
  createNativeError,
  nativeZipArchive,
} from '../../../test/native/nativeModuleMocks';
import { zipArchive } from './zipArchive';

let mockFreeSpace: number;

jest.mock('@dr.pogodin/react-native-fs', () => ({
  getFSInfo: async () => ({ freeSpace: mockFreeSpace }),
}));

beforeEach(() => {
  mockFreeSpace = 1e9;
});

test('lists entries with their uncompressed size', async () => {
  nativeZipArchive.listContents.mockResolvedValue([
    { path: 'assets/1', size: 90, compressedSize: 9, isDirectory: false },
  ]);

  expect(await zipArchive.listEntries('/a.zip')).toEqual([
    { name: 'assets/1', sizeBytes: 90, isDirectory: false },
  ]);
});

test.each(['ERR_FILE_NOT_FOUND', 'ERR_CORRUPT_ARCHIVE'])(
  'reports %s from listing as invalidArchive',
  async code => {
    nativeZipArchive.listContents.mockRejectedValue(createNativeError(code));

    await expect(zipArchive.listEntries('/a.zip')).rejects.toMatchObject({
      code: 'invalidArchive',
    });
  },
);

test('extracts only the named entries', async () => {
  await zipArchive.extractEntries('/a.zip', ['assets/1'], '/output');

  expect(nativeZipArchive.unzip).toHaveBeenCalledWith(
    '/a.zip',
    '/output',
    'UTF-8',
    ['assets/1'],
  );
});

test('passes an output directory in /private/var as /var', async () => {
  await zipArchive.extractEntries('/a.zip', ['1'], '/private/var/mobile/tmp');

  const [, outputDirectory] = nativeZipArchive.unzip.mock.lastCall;
  expect(outputDirectory).toBe('/var/mobile/tmp');
});

test('extracts nothing for an empty list of entries', async () => {
  await zipArchive.extractEntries('/a.zip', [], '/output');

  expect(nativeZipArchive.unzip).not.toHaveBeenCalled();
});

test.each([
  [1e9, 'invalidArchive'],
  [0, 'diskFull'],
])(
  'reports a failed extraction with %i free bytes as %s',
  async (freeSpace, code) => {
    mockFreeSpace = freeSpace;
    nativeZipArchive.unzip.mockRejectedValue(createNativeError('ERR_UNZIP'));

    await expect(
      zipArchive.extractEntries('/a.zip', ['1'], '/output'),
    ).rejects.toMatchObject({ code });
  },
);

test('archives the contents of a directory', async () => {
  await zipArchive.createArchive('/source', '/a.zip');

  expect(nativeZipArchive.zipFolder).toHaveBeenCalledWith(
    '/source',
    '/a.zip',
    -1,
  );
});

test('reports a failed archive on a full disk as diskFull', async () => {
  mockFreeSpace = 0;
  nativeZipArchive.zipFolder.mockRejectedValue(createNativeError('ERR_ZIP'));

  await expect(
    zipArchive.createArchive('/source', '/a.zip'),
  ).rejects.toMatchObject({ code: 'diskFull' });
});
