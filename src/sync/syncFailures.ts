import { getErrorCode } from '../domain/errors';
import { SyncStoreError } from '../services/SyncStore';

const ITEM_FAILURE_CODES = [
  'assetMissing',
  'failed',
  'limitExceeded',
  'quotaExceeded',
];

/** Whether the cycle must end, because further requests would fail too. */
export function isCycleFailure(error: unknown): boolean {
  return (
    error instanceof SyncStoreError && !ITEM_FAILURE_CODES.includes(error.code)
  );
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes(getErrorCode(error));
}
