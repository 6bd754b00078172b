import {
  SyncStoreError,
  type PushResult,
  type SyncChange,
  type SyncFailure,
  type SyncStore,
} from '../../src/services/SyncStore';
import { createFakeCloud, type FakeCloud } from './fakeCloud';
import type { MemoryFileStore } from './memoryFileStore';

export const RATE_LIMIT_MS = 45_000;

const REQUEST_FAILURES = {
  offline: { code: 'offline' },
  refused: { code: 'refused' },
  slow: { code: 'timeout' },
  rateLimited: { code: 'rateLimited', retryAfterMs: RATE_LIMIT_MS },
  serverError: { code: 'failed' },
} satisfies Record<string, SyncFailure>;

/**
 * With `lostAcknowledgment` a request takes effect and then times out. With
 * `partialFailure` the first record of a push fails and the rest are tried.
 */
export type FakeFailure =
  keyof typeof REQUEST_FAILURES | 'lostAcknowledgment' | 'partialFailure';

type Method = Exclude<keyof SyncStore, 'getAccountStatus'>;

interface Session {
  cloud: FakeCloud;
  fileStore: MemoryFileStore;
}

export interface FakeSyncStore extends SyncStore {
  /** Without `cloud`, the account is a new and empty one. */
  signIn(fileStore: MemoryFileStore, cloud?: FakeCloud): FakeCloud;
  signOut(): void;
  /**
   * Fails the next call of `method`. The default is `pushChanges` for a lost
   * acknowledgment or a partial failure, and any request otherwise.
   */
  failNext(failure: FakeFailure, method?: Method): void;
  clearFailures(): void;
}

function savePartially(
  cloud: FakeCloud,
  changes: readonly SyncChange[],
): PushResult[] {
  return [
    { status: 'failed', failure: { code: 'failed' } },
    ...cloud.saveRecords(changes.slice(1)),
  ];
}

/** One device's connection. Without arguments, it has no cloud account. */
export function createFakeSyncStore(initialSession?: Session): FakeSyncStore {
  const plannedFailures: { failure: FakeFailure; method?: Method }[] = [];
  let session = initialSession;
  let isAccountChecked = true;

  function takeFailure(method: Method): FakeFailure | undefined {
    const index = plannedFailures.findIndex(
      planned => (planned.method ?? method) === method,
    );
    return index < 0 ? undefined : plannedFailures.splice(index, 1)[0]?.failure;
  }

  async function sendRequest<Result>(
    method: Method,
    handleRequest: (
      session: Session,
      failure?: FakeFailure,
    ) => Result | Promise<Result>,
  ): Promise<Result> {
    if (!session || !isAccountChecked) {
      throw new SyncStoreError({ code: 'refused' });
    }
    const failure = takeFailure(method);
    if (failure === 'lostAcknowledgment') {
      await handleRequest(session);
      throw new SyncStoreError({ code: 'timeout' });
    }
    if (failure && failure !== 'partialFailure') {
      throw new SyncStoreError(REQUEST_FAILURES[failure]);
    }
    return handleRequest(session, failure);
  }

  return {
    signIn(fileStore, cloud = createFakeCloud()) {
      session = { cloud, fileStore };
      isAccountChecked = false;
      return cloud;
    },
    signOut() {
      session = undefined;
    },
    failNext(failure, method) {
      const defaultMethod =
        failure in REQUEST_FAILURES ? undefined : 'pushChanges';
      plannedFailures.push({ failure, method: method ?? defaultMethod });
    },
    clearFailures() {
      plannedFailures.length = 0;
    },

    async getAccountStatus() {
      isAccountChecked = true;
      return session
        ? { status: 'available', accountId: session.cloud.accountId }
        : { status: 'unavailable' };
    },
    createZone: () =>
      sendRequest('createZone', ({ cloud }) => cloud.createZone()),
    pullChanges: since =>
      sendRequest('pullChanges', ({ cloud }) => cloud.readChanges(since)),
    pushChanges: changes =>
      sendRequest('pushChanges', ({ cloud }, failure) =>
        failure === 'partialFailure'
          ? savePartially(cloud, changes)
          : cloud.saveRecords(changes),
      ),
    putAsset: (assetId, sourcePath) =>
      sendRequest('putAsset', async ({ cloud, fileStore }) =>
        cloud.saveAsset(assetId, await fileStore.readBytes(sourcePath)),
      ),
    getAsset: (assetId, destinationPath) =>
      sendRequest('getAsset', ({ cloud, fileStore }) =>
        fileStore.writeBytes(destinationPath, cloud.readAsset(assetId)),
      ),
    deleteAssets: assetIds =>
      sendRequest('deleteAssets', ({ cloud }) => cloud.deleteAssets(assetIds)),
  };
}
