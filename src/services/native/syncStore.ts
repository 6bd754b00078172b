import { requireNativeModule } from 'expo';
import { SyncStoreError, type SyncFailure, type SyncStore } from '../SyncStore';

/** A native rejection could not carry `retryAfterMs`, so failures resolve. */
type Reply<Value> = { value: Value } | { failure: SyncFailure };

type CloudSyncModule = {
  [Method in keyof SyncStore]: (
    ...parameters: Parameters<SyncStore[Method]>
  ) => Promise<Reply<Awaited<ReturnType<SyncStore[Method]>>>>;
};

async function callModule<Value>(
  sendRequest: (nativeModule: CloudSyncModule) => Promise<Reply<Value>>,
): Promise<Value> {
  const reply = await sendRequest(requireNativeModule('CloudSync'));
  if ('failure' in reply) {
    throw new SyncStoreError(reply.failure);
  }
  return reply.value;
}

export const syncStore: SyncStore = {
  getAccountStatus: () => callModule(cloud => cloud.getAccountStatus()),
  createZone: () => callModule(cloud => cloud.createZone()),
  pullChanges: since => callModule(cloud => cloud.pullChanges(since)),
  pushChanges: changes => callModule(cloud => cloud.pushChanges(changes)),
  putAsset: (assetId, sourcePath) =>
    callModule(cloud => cloud.putAsset(assetId, sourcePath)),
  getAsset: (assetId, destinationPath) =>
    callModule(cloud => cloud.getAsset(assetId, destinationPath)),
  deleteAssets: assetIds => callModule(cloud => cloud.deleteAssets(assetIds)),
};
