import { CodedError } from '../domain/errors';

export type AccountStatus =
  { status: 'available'; accountId: string } | { status: 'unavailable' };

/** docs/sync.md lists the CloudKit errors behind each code. */
export type SyncErrorCode =
  | 'offline'
  | 'timeout'
  | 'refused'
  | 'rateLimited'
  | 'quotaExceeded'
  | 'limitExceeded'
  | 'tokenExpired'
  | 'zoneMissing'
  | 'zoneDeleted'
  | 'assetMissing'
  | 'failed';

export interface SyncFailure {
  code: SyncErrorCode;
  /** The server accepts no request before this delay has passed. */
  retryAfterMs?: number;
}

export class SyncStoreError extends CodedError {
  readonly retryAfterMs: number;

  constructor({ code, retryAfterMs = 0 }: SyncFailure) {
    super(code, `The sync store request failed with code ${code}`);
    this.retryAfterMs = retryAfterMs;
  }
}

export interface CloudRecord {
  name: string;
  /** Opaque to the store, which encrypts it. */
  body: string;
  changeTag: string;
}

export interface SyncChange {
  name: string;
  body: string;
  /** The tag of the server's version to replace, or null to create one. */
  changeTag: string | null;
}

export type PushResult =
  | { status: 'saved'; changeTag: string }
  /** Without `serverRecord`, the caller drops its tag and pushes again. */
  | { status: 'conflict'; serverRecord?: CloudRecord }
  | { status: 'failed'; failure: SyncFailure };

/** The latest state of what changed, in no order, own writes included. */
export interface ChangePage {
  records: CloudRecord[];
  storedAssetIds: string[];
  deletedAssetIds: string[];
  changeToken: string;
  hasMore: boolean;
}

/**
 * The user's private cloud database. Methods reject with a SyncStoreError.
 * After the account changes they reject with `refused` until the next
 * `getAccountStatus`, so that no request reaches an unchecked account.
 */
export interface SyncStore {
  getAccountStatus(): Promise<AccountStatus>;
  /** An existing zone is not an error. */
  createZone(): Promise<void>;
  /** `since` is the token of the previous page, or null for everything. */
  pullChanges(since: string | null): Promise<ChangePage>;
  /** Compare-and-swap per record. Results are in the order of `changes`. */
  pushChanges(changes: readonly SyncChange[]): Promise<PushResult[]>;
  /** Uploads the file at `sourcePath`, replacing an existing copy. */
  putAsset(assetId: string, sourcePath: string): Promise<void>;
  /** Writes a new file. Rejects with `assetMissing` if the cloud has none. */
  getAsset(assetId: string, destinationPath: string): Promise<void>;
  /** A missing asset is not an error. */
  deleteAssets(assetIds: readonly string[]): Promise<void>;
}
