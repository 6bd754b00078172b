import { readFileSync } from 'node:fs';
import { SyncStoreError } from '../SyncStore';
import { syncStore } from './syncStore';

const mockNativeMethod = jest.fn();

jest.mock('expo', () => ({
  requireNativeModule: (moduleName: string) =>
    new Proxy(
      {},
      {
        get:
          (_target, method) =>
          (...parameters: unknown[]) =>
            mockNativeMethod(moduleName, method, parameters),
      },
    ),
}));

test.each([
  ['getAccountStatus', []],
  ['createZone', []],
  ['pullChanges', ['token']],
  ['pushChanges', [[{ name: 'license_1', body: '{}', changeTag: null }]]],
  ['putAsset', ['asset-1', '/library/asset-1']],
  ['getAsset', ['asset-1', '/temporary/asset-1']],
  ['deleteAssets', [['asset-1']]],
])(
  '%s resolves to the value of the native reply',
  async (method, parameters) => {
    mockNativeMethod.mockResolvedValue({ value: 'result' });

    const result = await syncStore[method](...parameters);

    expect(result).toBe('result');
    expect(mockNativeMethod).toHaveBeenLastCalledWith(
      'CloudSync',
      method,
      parameters,
    );
  },
);

test('rejects with the code and retry delay of a native failure', async () => {
  const failure = { code: 'rateLimited', retryAfterMs: 3000 };
  mockNativeMethod.mockResolvedValue({ failure });

  const request = syncStore.pullChanges(null);

  await expect(request).rejects.toBeInstanceOf(SyncStoreError);
  await expect(request).rejects.toMatchObject(failure);
});

test('calls exactly the functions that the Swift module defines', () => {
  const source = readFileSync(
    'modules/cloud-sync/ios/CloudSyncModule.swift',
    'utf8',
  );

  const names = [...source.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(
    ([, name]) => name,
  );

  expect(names).toEqual(Object.keys(syncStore));
});
