import { MAX_FILE_BYTES } from '../../src/domain/limits';
import {
  SyncStoreError,
  type ChangePage,
  type CloudRecord,
  type PushResult,
  type SyncChange,
} from '../../src/services/SyncStore';

const MAX_RECORD_BYTES = 1_000_000;
const MAX_REQUEST_BYTES = 2_000_000;

export interface FakeCloudOptions {
  accountId?: string;
  pageSize?: number;
  maxBatchSize?: number;
}

type FeedEntry =
  | { sequence: number; record: CloudRecord }
  | { sequence: number; assetId: string };

export type FakeCloud = ReturnType<typeof createFakeCloud>;

function getByteCount({ body }: SyncChange): number {
  return new TextEncoder().encode(body).length;
}

/** One account's private database, with the rules that CloudKit enforces. */
export function createFakeCloud({
  accountId = crypto.randomUUID(),
  pageSize = 200,
  maxBatchSize = 400,
}: FakeCloudOptions = {}) {
  const records = new Map<string, CloudRecord>();
  const assets = new Map<string, Uint8Array>();
  /** The latest change of each record and asset, oldest first. */
  const feed = new Map<string, FeedEntry>();
  let zoneFailure: 'zoneMissing' | 'zoneDeleted' | null = 'zoneMissing';
  let isFull = false;
  let sequence = 0;
  let tokenGeneration = 0;

  function appendToFeed(key: string, entry: FeedEntry) {
    feed.delete(key);
    feed.set(key, entry);
  }

  function assertZoneExists() {
    if (zoneFailure) {
      throw new SyncStoreError({ code: zoneFailure });
    }
  }

  function parseToken(token: string): number {
    const [tokenAccountId, generation, lastSequence] = JSON.parse(token);
    if (tokenAccountId !== accountId || generation !== tokenGeneration) {
      throw new SyncStoreError({ code: 'tokenExpired' });
    }
    return lastSequence;
  }

  function saveRecord(change: SyncChange): PushResult {
    const serverRecord = records.get(change.name);
    if (change.changeTag !== (serverRecord?.changeTag ?? null)) {
      return { status: 'conflict', serverRecord };
    }
    if (getByteCount(change) > MAX_RECORD_BYTES) {
      return { status: 'failed', failure: { code: 'limitExceeded' } };
    }
    if (isFull) {
      return { status: 'failed', failure: { code: 'quotaExceeded' } };
    }
    sequence += 1;
    const record = { ...change, changeTag: `${accountId}:${sequence}` };
    records.set(record.name, record);
    appendToFeed(record.name, { sequence, record });
    return { status: 'saved', changeTag: record.changeTag };
  }

  return {
    accountId,
    records,
    assets,

    createZone() {
      zoneFailure = null;
    },

    /** `zoneDeleted` is the user's deletion of the app's iCloud data. */
    removeZone(failure: 'zoneMissing' | 'zoneDeleted') {
      zoneFailure = failure;
      tokenGeneration += 1;
      [records, assets, feed].forEach(collection => collection.clear());
    },

    expireTokens() {
      tokenGeneration += 1;
    },

    setFull(value: boolean) {
      isFull = value;
    },

    readChanges(since: string | null): ChangePage {
      assertZoneExists();
      const sinceSequence = since === null ? 0 : parseToken(since);
      const entries = [...feed.values()].filter(
        entry => entry.sequence > sinceSequence,
      );
      // Reversed, so that no caller can rely on the order of the writes.
      const page = entries.slice(0, pageSize).reverse();
      const assetIds = page.flatMap(entry =>
        'assetId' in entry ? entry.assetId : [],
      );
      const lastSequence = page[0]?.sequence ?? sinceSequence;
      return {
        records: page.flatMap(entry => ('record' in entry ? entry.record : [])),
        storedAssetIds: assetIds.filter(id => assets.has(id)),
        deletedAssetIds: assetIds.filter(id => !assets.has(id)),
        changeToken: JSON.stringify([accountId, tokenGeneration, lastSequence]),
        hasMore: entries.length > pageSize,
      };
    },

    saveRecords(changes: readonly SyncChange[]): PushResult[] {
      assertZoneExists();
      const byteCount = changes.reduce(
        (total, change) => total + getByteCount(change),
        0,
      );
      if (changes.length > maxBatchSize || byteCount > MAX_REQUEST_BYTES) {
        throw new SyncStoreError({ code: 'limitExceeded' });
      }
      return changes.map(saveRecord);
    },

    saveAsset(assetId: string, bytes: Uint8Array) {
      assertZoneExists();
      if (isFull || bytes.length > MAX_FILE_BYTES) {
        throw new SyncStoreError({
          code: isFull ? 'quotaExceeded' : 'limitExceeded',
        });
      }
      assets.set(assetId, bytes);
      appendToFeed(assetId, { sequence: ++sequence, assetId });
    },

    readAsset(assetId: string): Uint8Array {
      assertZoneExists();
      const bytes = assets.get(assetId);
      if (!bytes) {
        throw new SyncStoreError({ code: 'assetMissing' });
      }
      return bytes;
    },

    deleteAssets(assetIds: readonly string[]) {
      assertZoneExists();
      for (const assetId of assetIds) {
        if (assets.delete(assetId)) {
          appendToFeed(assetId, { sequence: ++sequence, assetId });
        }
      }
    },
  };
}
