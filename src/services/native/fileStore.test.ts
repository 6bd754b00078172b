import * as nativeFs from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';
import { createNativeError } from '../../../test/native/nativeModuleMocks';
import { fileStore } from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/container/Library',
  TemporaryDirectoryPath: '/container/tmp/',
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const fs = nativeFs as unknown as Record<keyof typeof nativeFs, jest.Mock>;
const file = { bytes: jest.fn(), write: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(File).mockReturnValue(file as never);
  fs.getFSInfo.mockResolvedValue({ freeSpace: 1e9 });
});

function arrangeMissingPath() {
  fs.exists.mockResolvedValue(false);
  for (const method of [fs.stat, fs.readdir, fs.unlink]) {
    method.mockRejectedValue(createNativeError('ENOENT'));
  }
}

test('has no trailing slash on the temporary directory', () => {
  expect(fileStore.temporaryDirectory).toBe('/container/tmp');
});

test('encodes the space in the URI of a stored file', () => {
  const uri = fileStore.getFileUri(
    `${fileStore.libraryDirectory}/assets/1.asset`,
  );

  expect(uri).toBe(
    'file:///container/Library/Application%20Support/Keyfolio/assets/1.asset',
  );
});

test('describes an existing file', async () => {
  fs.exists.mockResolvedValue(true);
  fs.stat.mockResolvedValue({ size: 12, isDirectory: () => false });

  expect(await fileStore.getFileInfo('/a')).toEqual({
    sizeBytes: 12,
    isDirectory: false,
  });
});

test('describes a missing path as null', async () => {
  arrangeMissingPath();

  expect(await fileStore.getFileInfo('/a')).toBeNull();
});

test('lists the names in a directory', async () => {
  fs.exists.mockResolvedValue(true);
  fs.readdir.mockResolvedValue(['1.asset']);

  expect(await fileStore.listDirectory('/a')).toEqual(['1.asset']);
});

test('lists a missing directory as empty', async () => {
  arrangeMissingPath();

  expect(await fileStore.listDirectory('/a')).toEqual([]);
});

test('deletes an existing path', async () => {
  fs.exists.mockResolvedValue(true);

  await fileStore.deletePath('/a');

  expect(fs.unlink).toHaveBeenCalledWith('/a');
});

test('ignores the deletion of a missing path', async () => {
  arrangeMissingPath();

  await expect(fileStore.deletePath('/a')).resolves.toBeUndefined();
});

test.each(['copyFile', 'moveFile'] as const)(
  '%s passes paths without encoding them',
  async method => {
    await fileStore[method]('/100% a', '/b #1');

    expect(fs[method]).toHaveBeenCalledWith('/100% a', '/b #1');
  },
);

test.each(['NSCocoaErrorDomain:640', 'NSPOSIXErrorDomain:28'])(
  'reports %s as diskFull',
  async code => {
    fs.copyFile.mockRejectedValue(createNativeError(code));

    await expect(fileStore.copyFile('/a', '/b')).rejects.toMatchObject({
      code: 'diskFull',
    });
  },
);

test('passes on the error for an existing destination', async () => {
  const error = createNativeError('NSCocoaErrorDomain:516');
  fs.copyFile.mockRejectedValue(error);

  await expect(fileStore.copyFile('/a', '/b')).rejects.toBe(error);
});

test('reads bytes from the encoded URI', async () => {
  file.bytes.mockResolvedValue(Uint8Array.of(255));

  expect(await fileStore.readBytes('/key #1')).toEqual(Uint8Array.of(255));
  expect(File).toHaveBeenCalledWith('file:///key%20%231');
});

test('writes text as UTF-8 and keeps a byte order mark', async () => {
  await fileStore.writeText('/a', '\uFEFFé');

  expect([...file.write.mock.calls[0][0]]).toEqual([
    0xef, 0xbb, 0xbf, 0xc3, 0xa9,
  ]);
});

test('reports a failed write as diskFull when the text exceeds the free space', async () => {
  fs.getFSInfo.mockResolvedValue({ freeSpace: 1_000_001 });
  file.write.mockImplementation(() => {
    throw createNativeError('ERR_UNEXPECTED');
  });

  await expect(fileStore.writeText('/a', 'text')).rejects.toMatchObject({
    code: 'diskFull',
  });
});
